import { addOutline, editPiece } from '@/lib/data/project/pieces';
import type { AppDispatch } from '@/lib/data/store';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { setBulge, setMajor, setRadius } from '@/lib/drawing/edits/curve';
import { setOval } from '@/lib/drawing/edits/cutout-work';
import { addCutout } from '@/lib/drawing/edits/cutouts';
import { setAllowance, setEdge, setTreatment } from '@/lib/drawing/edits/finishes';
import { measureAngle, measureAngleByLegs, measureDiagonal, measureSide } from '@/lib/drawing/edits/measure';
import { addNotch } from '@/lib/drawing/edits/notches';
import { setPieceStone, setQuantity } from '@/lib/drawing/edits/piece-work';
import { addSeam } from '@/lib/drawing/edits/seams';
import { setDrop, setProfile, setSideExtras } from '@/lib/drawing/edits/side-work';
import { addJoint, addSocket, setSplashStone, setStop } from '@/lib/drawing/edits/splash';
import type { Point } from '@/lib/geometry/point';
import { accept, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { FRESH_SETTINGS } from '@/lib/model/settings';

import type { JobPiece, JobSide } from './job-file';

export const outlineOf = ({ outline }: JobPiece): Point[] => outline.map(([x, y]) => ({ x, y }));

/** The edits for a field, if the job has it. */
const given = <T>(field: T | undefined, edits: (value: T) => PieceEdit | PieceEdit[]): PieceEdit[] =>
  field === undefined ? [] : [edits(field)].flat();

function splashEdits(
  id: string,
  { fromMm, toMm, jointsMm = [], sockets = [], ...stone }: NonNullable<JobSide['splash']>,
): PieceEdit[] {
  return [
    setSplashStone(id, stone),
    ...given(fromMm, (alongMm) => setStop(id, 'start', { alongMm, fromEnd: false })),
    ...given(toMm, (alongMm) => setStop(id, 'end', { alongMm, fromEnd: false })),
    ...jointsMm.map((alongMm) => addJoint(id, { alongMm, fromEnd: false })),
    ...sockets.map((socket) => addSocket(id, { ...socket, fromEnd: false })),
  ];
}

const sideEdits = (id: string, side: JobSide): PieceEdit[] => [
  ...given(side.radiusMm, (mm) => [
    setRadius(id, mm),
    setBulge(id, side.bulge ?? 'right'),
    setMajor(id, side.major ?? false),
  ]),
  ...given(side.edge, (edge) => setEdge(id, edge, side.splashMm ?? FRESH_SETTINGS.lastUsed.splashMm)),
  ...given(side.profile, (name) => setProfile(id, name)),
  ...given(side.dropMm, (mm) => setDrop(id, mm)),
  ...given(side.splash, (splash) => splashEdits(id, splash)),
  ...given(side.extras, (names) => setSideExtras(id, names)),
  ...given(side.allowanceMm, (mm) => setAllowance(id, mm)),
];

/** A job's entries for one piece, as the edits that the editor would make. */
export function editsOf(job: JobPiece, { segments }: Piece): PieceEdit[] {
  const id = (index: number | string): string => segments[Number(index)]?.id ?? '';
  return [
    ...given(job.material, (material) => setPieceStone({ material })),
    ...given(job.thicknessMm, (thicknessMm) => setPieceStone({ thicknessMm })),
    ...given(job.quantity, setQuantity),
    ...(job.measure ?? []).map((entry) => {
      if ('side' in entry) return measureSide(id(entry.side), entry.mm);
      if ('diagonal' in entry) return measureDiagonal(id(entry.diagonal[0]), id(entry.diagonal[1]), entry.mm);
      if ('notch' in entry) {
        const { notch, depthMm, farDepthMm, ...place } = entry;
        const sign = Math.sign(depthMm);
        const depths = {
          depthMm: sign * depthMm,
          ...(farDepthMm !== undefined && { farDepthMm: sign * farDepthMm }),
        };
        return addNotch(sign < 0 ? 'bump-out' : 'notch', id(notch), { ...place, ...depths });
      }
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
    ...(job.cutouts ?? []).flatMap(({ kind, side, diameterMm, oval, ...numbers }, place) => [
      addCutout(kind, id(side), diameterMm === undefined ? numbers : { ...numbers, widthMm: diameterMm }),
      ...given(oval, (isOval) => (piece, newId) => setOval(piece.cutouts[place].id, isOval)(piece, newId)),
    ]),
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
