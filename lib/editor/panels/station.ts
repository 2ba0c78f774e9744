import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { alongSide, endNames, sideById } from '@/lib/drawing/station';
import type { Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { ANY_DISTANCE } from '@/lib/units/length';

import type { Chips, Editor, EditorField, EditorStep } from '../state';
import { edit, propose, select, set } from '../steps';
import { chain, lengthField } from '../typing';
import { choices } from './controls';

/** A finger is no finer than this, and a round number is easier to check. */
export const roundedAlong = (side: SolvedSide, at: Point): number =>
  Math.round(Math.max(0, Math.min(chordOf(side), alongSide(side, at))) / 10) * 10;

/** The side that distances run along. On a stretch between notches, they count from the corners of the whole side. */
export function referenceAt({ notched }: Editor['cut'], sideId: string): SolvedSide {
  const side = sideById(notched.references, sideId);
  return (side.stretch && side.whole) ?? side;
}

const LISTS = { cutout: 'cutouts', seam: 'seams', notch: 'notches' } as const;

/** Makes an edit, and selects the first cut-out, seam or notch that it adds. */
export const addAndSelect =
  (kind: keyof typeof LISTS, add: PieceEdit): EditorStep =>
  (editor) => {
    const count = editor.cut.piece[LISTS[kind]].length;
    return propose(add, `Make the ${kind}`, (now) =>
      select({ kind, id: now.cut.piece[LISTS[kind]][count].id })(now),
    )(editor);
  };

/** Which end of a side a distance is counted from, named as it lies on screen. */
function endChoices(side: SolvedSide, fromEnd: boolean, choose: (fromEnd: boolean) => EditorStep): Chips {
  const names = endNames(side);
  const ends = names[0] === 'left' || names[0] === 'top' ? [false, true] : [true, false];
  const values = Object.fromEntries(ends.map((end) => [`From ${names[Number(end)]}`, end]));
  return choices('Counted from', values, fromEnd, choose);
}

type StationEdits = {
  moveTo: (mm: number) => PieceEdit;
  countFrom: (fromEnd: boolean) => PieceEdit;
  /** Given while the distance is a guess. */
  confirm?: PieceEdit;
};

/** Choosing an end just after typing the distance says where that was taken from. Otherwise nothing moves. */
export function stationControls(
  { cut, tool }: Editor,
  label: string,
  { sideId, alongMm, fromEnd }: Station,
  { moveTo, countFrom, confirm }: StationEdits,
): { distance: EditorField; chips: Chips } {
  const typed = (typedMm?: number): EditorStep => set({ tool: { name: 'select', typedMm } });
  const keepNumber = tool.name === 'select' && tool.typedMm === alongMm ? [moveTo(alongMm)] : [];
  return {
    distance: {
      ...lengthField(label, alongMm, (mm) => chain(edit(moveTo(mm)), typed(mm)), ANY_DISTANCE),
      ...(confirm && { derived: true, spare: { label: 'Confirm', run: edit(confirm) } }),
    },
    chips: endChoices(sideById(cut.notched.references, sideId), fromEnd, (end) =>
      chain(edit(composeEdits(countFrom(end), ...keepNumber)), typed()),
    ),
  };
}
