import { addOutline, editPiece } from '@/lib/data/project/pieces';
import type { AppDispatch } from '@/lib/data/store';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { setBulge, setMajor, setRadius } from '@/lib/drawing/edits/curve';
import { addCutout } from '@/lib/drawing/edits/cutouts';
import { setAllowance, setEdge, setTreatment } from '@/lib/drawing/edits/finishes';
import { measureAngle, measureAngleByLegs, measureDiagonal, measureSide } from '@/lib/drawing/edits/measure';
import { addSeam } from '@/lib/drawing/edits/seams';
import type { Point } from '@/lib/geometry/point';
import { accept, type Outcome } from '@/lib/model/outcome';
import type { Cutout, EdgeKind, Piece } from '@/lib/model/piece';
import { FRESH_SETTINGS } from '@/lib/model/settings';

type JobSide = {
  edge?: EdgeKind;
  splashMm?: number;
  allowanceMm?: number;
  radiusMm?: number;
  bulge?: 'left' | 'right';
  major?: boolean;
};
type JobMeasure =
  | { side: number; mm: number }
  | { diagonal: [number, number]; mm: number }
  | { corner: number; degrees: number }
  | { corner: number; legsMm: [number, number]; acrossMm: number };
type JobCutout = Pick<Cutout, 'kind' | 'alongMm' | 'setbackMm'> &
  Partial<Pick<Cutout, 'widthMm' | 'depthMm' | 'radiusMm'>> & { side: number; diameterMm?: number };

export type JobPiece = {
  name: string;
  outline: [number, number][];
  measure?: JobMeasure[];
  sides?: Record<string, JobSide>;
  corners?: Record<string, { radiusMm: number } | { chamferMm: number }>;
  cutouts?: JobCutout[];
  seams?: { side: number; alongMm: number }[];
};

export type Job = {
  title: string;
  thicknessMm: number;
  taxPercent: string;
  prices: Record<string, string>;
  pieces: JobPiece[];
};

export const outlineOf = ({ outline }: JobPiece): Point[] => outline.map(([x, y]) => ({ x, y }));

function sideEdits(
  id: string,
  { edge, splashMm, allowanceMm, radiusMm, bulge, major }: JobSide,
): PieceEdit[] {
  return [
    ...(radiusMm === undefined
      ? []
      : [setRadius(id, radiusMm), setBulge(id, bulge ?? 'right'), setMajor(id, major ?? false)]),
    ...(edge === undefined ? [] : [setEdge(id, edge, splashMm ?? FRESH_SETTINGS.lastUsed.splashMm)]),
    ...(allowanceMm === undefined ? [] : [setAllowance(id, allowanceMm)]),
  ];
}

/** A job's entries for one piece, as the edits that the editor would make. */
export function editsOf(job: JobPiece, { segments }: Piece): PieceEdit[] {
  const id = (index: number | string): string => segments[Number(index)]?.id ?? '';
  return [
    ...(job.measure ?? []).map((entry) => {
      if ('side' in entry) return measureSide(id(entry.side), entry.mm);
      if ('diagonal' in entry) return measureDiagonal(id(entry.diagonal[0]), id(entry.diagonal[1]), entry.mm);
      if ('degrees' in entry) return measureAngle(id(entry.corner), entry.degrees);
      return measureAngleByLegs(id(entry.corner), entry.legsMm, entry.acrossMm);
    }),
    ...Object.entries(job.sides ?? {}).flatMap(([index, side]) => sideEdits(id(index), side)),
    ...Object.entries(job.corners ?? {}).map(([index, corner]) =>
      setTreatment(
        id(index),
        'radiusMm' in corner
          ? { kind: 'radius', sizeMm: corner.radiusMm }
          : { kind: 'chamfer', sizeMm: corner.chamferMm },
      ),
    ),
    ...(job.cutouts ?? []).map(({ kind, side, diameterMm, ...numbers }) =>
      addCutout(kind, id(side), diameterMm === undefined ? numbers : { ...numbers, widthMm: diameterMm }),
    ),
    ...(job.seams ?? []).map(({ side, alongMm }) => addSeam({ sideId: id(side), alongMm, fromEnd: false })),
  ];
}

export function replayPieces(dispatch: AppDispatch, projectId: string, pieces: JobPiece[]): Outcome<unknown> {
  for (const job of pieces) {
    const added = dispatch(addOutline(projectId, job.name, outlineOf(job)));
    const edits = added.ok ? editsOf(job, added.value) : [];
    const last = edits.reduce(
      (outcome, edit) => (outcome.ok ? dispatch(editPiece(projectId, outcome.value.id, edit)) : outcome),
      added,
    );
    if (!last.ok) return { ...last, reason: `${job.name}: ${last.reason}` };
  }
  return accept(undefined);
}
