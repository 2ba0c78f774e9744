import type { Finding } from '@/lib/drawing/checks/findings';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { accept, type Outcome, type Refusal } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { WorkingType } from '@/lib/model/quote';
import type { Settings } from '@/lib/model/settings';
import { cutPiece, type CutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { shopDoubts } from '@/lib/parts/shop-rules';
import { slabSizeOf } from '@/lib/quote/working-types';
import { writeMm } from '@/lib/units/length';

import type { Thunk } from '../store';
import { changeProject } from './change-project';
import { changePieces } from './undo';

export type Doubt = { key: string; cut: CutPiece; finding: Finding; accepted: boolean };

/** Its subject and its figures. Not its names, which change when another side or sink is added. */
function keyOf(piece: Piece, finding: Finding): string {
  const figures = Object.values(finding)
    .flat()
    .filter((value) => typeof value === 'number');
  return [piece.id, finding.kind, finding.feature?.id, ...figures.map(writeMm)].join(' ');
}

/** Every doubt about one piece, the shop rules' included. */
export function pieceDoubts(
  cut: CutPiece,
  project: Project,
  settings: Settings,
  prices: WorkingType[],
): Doubt[] {
  const shop = shopDoubts(cut, {
    rules: settings.shopRules,
    kitchen: project.kind === 'kitchen',
    slabSizeOf: (stone) => slabSizeOf(prices, stone),
  });
  const accepted = new Set(project.acceptedDoubts);
  const unnamed: Finding[] = cut.stone.material ? [] : [{ kind: 'no-material' }];
  return [...doubtsOf(cut), ...shop, ...unnamed].map((finding) => {
    const key = keyOf(cut.piece, finding);
    return { key, cut, finding, accepted: accepted.has(key) };
  });
}

/** What is still to be asked before a DXF leaves: a row for each kind, however many pieces share it. */
export function openDoubts(project: Project, settings: Settings, prices: WorkingType[]): Doubt[][] {
  const open = project.pieces
    .map((piece) => cutPiece(piece, project))
    .filter(({ faults }) => faults.length === 0)
    .flatMap((cut) => pieceDoubts(cut, project, settings, prices))
    .filter(({ accepted }) => !accepted);
  const kinds = new Set(open.map(({ finding }) => finding.kind));
  return [...kinds].map((kind) => open.filter(({ finding }) => finding.kind === kind));
}

/** Accepts the doubts with these keys, or all that are open. Those whose figures have changed since are forgotten. */
export const acceptDoubts =
  (projectId: string, keys?: string[]): Thunk<Outcome<Project>> =>
  (dispatch, getState) =>
    dispatch(
      changeProject(projectId, (project) => {
        const { settings, prices } = getState();
        const acceptedDoubts = project.pieces.flatMap((piece) => {
          const cut = cutPiece(piece, project);
          // While a piece is at fault its doubts cannot be worked out.
          if (cut.faults.length > 0)
            return project.acceptedDoubts?.filter((key) => key.startsWith(`${piece.id} `)) ?? [];
          return pieceDoubts(cut, project, settings, prices).flatMap(({ key, accepted }) =>
            accepted || !keys || keys.includes(key) ? key : [],
          );
        });
        return accept({ ...project, acceptedDoubts });
      }),
    );

export const reopenDoubt = (projectId: string, key: string): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    accept({ ...project, acceptedDoubts: project.acceptedDoubts?.filter((each) => each !== key) }),
  );

/** The remedies of a whole row, as one step of undo. One that is refused holds no other back. */
export const mendDoubts =
  (projectId: string, remedies: { pieceId: string; edit: PieceEdit }[]): Thunk<Outcome<Project>> =>
  (dispatch, _, { newId }) =>
    dispatch(
      changePieces(projectId, (project) => {
        const pieces = [...project.pieces];
        let refusal: Refusal | undefined;
        for (const { pieceId, edit } of remedies) {
          const at = pieces.findIndex(({ id }) => id === pieceId);
          const mended = edit(pieces[at], newId);
          if (mended.ok) pieces[at] = mended.value;
          else refusal = mended;
        }
        return refusal && pieces.every((piece, at) => piece === project.pieces[at])
          ? refusal
          : accept(pieces);
      }),
    );
