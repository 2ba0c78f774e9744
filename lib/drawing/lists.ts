import type { NewId } from '@/lib/model/fields';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { OwnStone } from '@/lib/model/work';
import { writeMm } from '@/lib/units/length';

import { composeEdits } from './edits/change';
import { setEdge } from './edits/finishes';
import { measureSide } from './edits/measure';
import { setPieceStone, setQuantity } from './edits/piece-work';
import { setProfile, setSideExtras } from './edits/side-work';
import { pieceFromOutline } from './templates';

/** A rectangle's sides A to D. */
export const RECTANGLE_SIDES = ['Back', 'Right', 'Front', 'Left'] as const;
type RectangleSide = (typeof RECTANGLE_SIDES)[number];

/** Figures by name, and which of them a meter gave. */
export type ListedRow<Key extends string> = Record<Key, number> & { laser?: string[] };

export type Finishes = {
  polished: RectangleSide[];
  profile?: string;
  /** Along the front. */
  extras?: string[];
};

export const FRONT_POLISHED: Finishes = { polished: ['Front'] };

export type RectangleRow = ListedRow<'lengthMm' | 'widthMm' | 'quantity'>;
export type RectangleWork = OwnStone & Finishes & { name: string };
export type ListedRectangle = RectangleRow & RectangleWork;

export type StairRow = ListedRow<'widthMm' | 'goingMm' | 'riseMm'>;
export type StairSizes = Record<'nosingMm' | 'jointMm' | 'treadThicknessMm' | 'riserThicknessMm', number>;
export type Stair = StairSizes & { treads?: Finishes; rows: StairRow[] };

/** The next riser stands on the back of a tread, so every tread but the last is deeper by its thickness. */
export function treadOf(
  { rows, treads = FRONT_POLISHED, nosingMm, treadThicknessMm, riserThicknessMm }: Stair,
  step: number,
): ListedRectangle {
  const { widthMm, goingMm, laser } = rows[step];
  return {
    name: 'Tread',
    lengthMm: widthMm,
    widthMm: goingMm + nosingMm + (step < rows.length - 1 ? riserThicknessMm : 0),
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
  const idOf = (side: RectangleSide): string => piece.segments[RECTANGLE_SIDES.indexOf(side)].id;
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
