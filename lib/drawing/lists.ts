import type { NewId } from '@/lib/model/fields';
import { RECTANGLE_SIDES, type Finishes, type ListKind, type Lists, type Stair } from '@/lib/model/list';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { writeMm } from '@/lib/units/length';

import { composeEdits } from './edits/change';
import { setEdge } from './edits/finishes';
import { measureSide } from './edits/measure';
import { setPieceStone, setQuantity } from './edits/piece-work';
import { setProfile, setSideExtras } from './edits/side-work';
import { USUAL_NAMES } from './piece-names';
import { pieceFromOutline } from './templates';

export const FRONT_POLISHED: Finishes = { polished: ['Front'] };

export type ListedRectangle = Omit<Lists['rectangles'], 'rows'> & Lists['rectangles']['rows'][number];

/** Both lists of a project, begun or not. */
export const listsOf = ({ lists, kind, thicknessMm }: Project): Lists => ({
  stair: { treadThicknessMm: thicknessMm, riserThicknessMm: 20, nosingMm: 30, jointMm: 2, rows: [] },
  rectangles: { name: USUAL_NAMES[kind], ...FRONT_POLISHED, rows: [] },
  ...lists,
});

/** Rows that were measured, and that no drawing or quote holds yet. */
export const unaddedLists = ({ lists }: Project): { kind: ListKind; text: string }[] =>
  (
    [
      { kind: 'stair', text: 'The stair has not been added to the project yet.' },
      { kind: 'rectangles', text: 'The list of rectangles has not been added to the project yet.' },
    ] as const
  ).filter(({ kind }) => lists?.[kind]?.rows.length);

const STEP_FIGURES = [
  ['widthMm', 'width'],
  ['goingMm', 'going'],
  ['riseMm', 'rise'],
] as const;

/** Neighbouring steps seldom differ by this factor. A lost digit, or a figure in the wrong field, does. */
const ODD_RATIO = 1.25;

/** The first step that is unlike the one below it, in words. */
export function oddStep({ rows }: Stair): string | undefined {
  for (let step = 1; step < rows.length; step++)
    for (const [key, name] of STEP_FIGURES) {
      const [below, mm] = [rows[step - 1][key], rows[step][key]];
      if (Math.max(mm / below, below / mm) > ODD_RATIO)
        return `Step ${step + 1} has a ${name} of ${writeMm(mm)} mm, and the one below it ${writeMm(below)} mm.`;
    }
  return undefined;
}

/** The next riser stands on the back of a tread, which is deeper by its thickness. */
export function treadOf(
  { rows, treads = FRONT_POLISHED, nosingMm, treadThicknessMm, riserThicknessMm, riserOnLastTread }: Stair,
  step: number,
): ListedRectangle {
  const { widthMm, goingMm, laser } = rows[step];
  return {
    name: 'Tread',
    lengthMm: widthMm,
    widthMm: goingMm + nosingMm + (step < rows.length - 1 || riserOnLastTread ? riserThicknessMm : 0),
    quantity: 1,
    thicknessMm: treadThicknessMm,
    ...treads,
    laser: laser?.includes('widthMm') ? ['lengthMm'] : [],
  };
}

export function riserOf(stair: Stair, step: number): Outcome<ListedRectangle> {
  const { rows, jointMm, treadThicknessMm, riserThicknessMm: thicknessMm } = stair;
  const widthMm = rows[step].riseMm - treadThicknessMm - jointMm;
  if (widthMm >= 1)
    return accept({ ...treadOf(stair, step), name: 'Riser', widthMm, thicknessMm, polished: [], extras: [] });
  return refuse(
    `Step ${step + 1}: a rise of ${writeMm(rows[step].riseMm)} mm leaves no riser under a ${writeMm(treadThicknessMm)} mm tread and a ${writeMm(jointMm)} mm joint.`,
  );
}

/** Treads, then risers, each from the bottom up. A stair whose risers have no thickness has none. */
export function stairRectangles(stair: Stair): Outcome<ListedRectangle[]> {
  const rectangles = stair.rows.map((_, step) => treadOf(stair, step));
  for (const step of stair.riserThicknessMm > 0 ? stair.rows.keys() : []) {
    const riser = riserOf(stair, step);
    if (!riser.ok) return riser;
    rectangles.push(riser.value);
  }
  return accept(rectangles);
}

/** An ordinary piece, already measured. */
export function pieceFromRectangle(
  projectId: string,
  rectangle: ListedRectangle,
  newId: NewId,
): Outcome<Piece> {
  const { name, lengthMm: x, widthMm: y, laser = [], material, thicknessMm } = rectangle;
  const corners = [
    { x: 0, y },
    { x, y },
    { x, y: 0 },
    { x: 0, y: 0 },
    { x: 0, y },
  ];
  const piece = pieceFromOutline(projectId, name, corners, newId);
  const idOf = (side: (typeof RECTANGLE_SIDES)[number]): string =>
    piece.segments[RECTANGLE_SIDES.indexOf(side)].id;
  const made = composeEdits(
    measureSide(idOf('Back'), x, laser.includes('lengthMm') ? 'laser' : 'manual'),
    measureSide(idOf('Right'), y, laser.includes('widthMm') ? 'laser' : 'manual'),
    ...rectangle.polished
      .map(idOf)
      .flatMap((id) => [setEdge(id, 'polished', 0), setProfile(id, rectangle.profile)]),
    setSideExtras(idOf('Front'), rectangle.extras ?? []),
    setPieceStone({ material, thicknessMm }),
    setQuantity(rectangle.quantity),
  )(piece, newId);
  return made.ok ? made : refuse(`${name}: ${made.reason}`);
}
