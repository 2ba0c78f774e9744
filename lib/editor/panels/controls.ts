import { degreesOf } from '@/lib/drawing/drawn';
import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { clearAngle, measureAngle } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { isCircle } from '@/lib/drawing/templates';
import { accept } from '@/lib/model/outcome';
import type { Segment } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';
import { readCornerAngle, writeDegrees } from '@/lib/units/angle';
import { joined } from '@/lib/units/text';

import type { Action, Chips, EditorField, EditorStep, Panel, Work } from '../state';
import { edit, remove, set } from '../steps';
import { entering } from '../typing';

/** One of a few values, by their labels. Choosing the chosen one does nothing. */
export const choices = <T>(
  label: string,
  values: Record<string, T>,
  chosen: T,
  choose: (value: T) => EditorStep,
): Chips => ({
  label,
  options: Object.entries(values).map(([name, value]) => {
    const on = value === chosen;
    return { label: name, on, run: on ? accept : choose(value) };
  }),
});

/** Keeps what a plain rectangle does not need behind one button. */
export const more = (noun: string, landmark: Landmark, actions: Action[]): Panel => ({
  button: { label: `More for this ${noun}`, icon: 'more-horizontal', run: set({ sheet: 'more' }) },
  actions: [...actions, { title: 'Delete', icon: 'trash-2', run: remove(landmark) }],
});

export const workAction = ({ profile, extras = [] }: Work): Action => ({
  title: profile ? 'Profile and extra work' : 'Extra work',
  detail: joined(', ', profile?.name, ...extras),
  icon: 'tool',
  run: set({ sheet: 'work' }),
});

export const editEach = (
  segments: Pick<Segment, 'id'>[],
  change: (sideId: string) => PieceEdit,
  make = edit,
): EditorStep => make(composeEdits(...segments.map(({ id }) => change(id))));

/** An edit of one side, or of both halves of a circle. */
export const editSide =
  (id: string, change: (sideId: string) => PieceEdit, make = edit): EditorStep =>
  (editor) =>
    editEach(isCircle(editor.cut.piece) ? editor.cut.piece.segments : [{ id }], change, make)(editor);

/** The angle at a side's first corner, if it has one. */
export function angleFields({ cornerDeg, segment: { id, cornerAngle } }: SolvedSide): EditorField[] {
  if (cornerDeg === undefined) return [];
  const angle: EditorField = {
    label: 'Angle',
    value: writeDegrees(cornerAngle ? degreesOf(cornerAngle) : cornerDeg),
    unit: '°',
    derived: !cornerAngle,
    spare: cornerAngle
      ? { label: 'Clear', run: edit(clearAngle(id)) }
      : { label: 'Confirm', run: edit(measureAngle(id, cornerDeg)) },
    enter: entering(readCornerAngle, (degrees) => edit(measureAngle(id, degrees))),
  };
  return [angle];
}
