import { lossesBetween } from '@/lib/drawing/edits/losses';
import { isNotchedCorner } from '@/lib/drawing/edits/notches';
import { stationPoint } from '@/lib/drawing/station';
import { advance, distance, type Point } from '@/lib/geometry/point';
import { pointAt } from '@/lib/geometry/span';
import type { Piece, Station } from '@/lib/model/piece';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import type { EditKind } from './random-pieces';

/** The editor first says what these would clear or rewrite. Any other edit is made at once. */
const ASKED: EditKind[] = [
  'curve',
  'radius',
  'rise',
  'straighten',
  'drag',
  'split',
  'notch',
  'cornerNotch',
  'notchToSides',
  'removeNotch',
  'deleteSide',
  'deleteCorner',
];

/** These change the outline, and what is placed from a side follows it. */
const RESHAPING: EditKind[] = [
  'length',
  'wildLength',
  'angle',
  'wildAngle',
  'legs',
  'diagonal',
  'wildDiagonal',
  'runDepth',
  'confirmSide',
  'clearSide',
  'clearAngle',
  'clearDiagonal',
  'takeCheck',
  'stretch',
  'sizeNotch',
  'drag',
  'deleteSide',
  'deleteCorner',
  'drawTo',
  'drawMeasured',
  'close',
  'join',
  'triangle',
  'mirror',
  'turn',
];

/** Every typed figure, under the id of its record and its path there. */
function figuresOf(value: unknown, key = '', found = new Map<string, number>()): Map<string, number> {
  if (typeof value === 'number' && key.includes('Mm')) found.set(key, value);
  // Opening an outline can change which side the stone is on.
  if (typeof value === 'number' && key.endsWith('degrees')) found.set(key, Math.min(value, 360 - value));
  if (!value || typeof value !== 'object') return found;
  const { id, sideId, fromId, toId } = value as Record<string, string>;
  const owner = id ?? (sideId && [sideId, fromId, toId].join()) ?? key;
  for (const [field, inner] of Object.entries(value)) figuresOf(inner, `${owner} ${field}`, found);
  return found;
}

function placesOf({ piece, outline, notched, cutouts }: CutPiece): Map<string, Point[]> {
  return new Map([
    ...outline.sides.flatMap(({ segment: { id }, from }) =>
      isNotchedCorner(piece, id) ? [] : [[id, [from]]],
    ),
    ...notched.notches.map(({ notch, edges }) => [notch.id, edges.map((edge) => pointAt(edge, 0.5))]),
    ...cutouts.map(({ cutout, centre, along }) => [
      cutout.id,
      cutout.kind === 'hole' ? [centre] : [centre, advance(centre, along, 250)],
    ]),
    ...piece.seams.map((seam) => [seam.id, [stationPoint(notched.references, seam)]]),
  ] as [string, Point[]][]);
}

const placedIn = (
  { notches, cutouts, seams }: Piece,
  id: string,
): (Partial<Station> & { tiedToId?: string }) | undefined =>
  [...notches, ...cutouts, ...seams].find((each) => each.id === id);

/** What an edit did to other entries than its own, and did not say first. */
export function unannounced(kind: EditKind, before: CutPiece, after: CutPiece): string[] {
  const losses = ASKED.includes(kind) ? lossesBetween(before.piece, after.piece) : [];
  const [was, now] = [figuresOf(before.piece), figuresOf(after.piece)];
  // The work along a side passes to the sides that take its place.
  const fieldOf = (key: string): string => key.slice(key.indexOf(' '));
  const passedOn = (key: string, mm: number): boolean =>
    !now.has(key) &&
    /splash|allowance|drop/.test(key) &&
    [...now].some(([other, value]) => fieldOf(other) === fieldOf(key) && Math.abs(value - mm) <= 0.01);
  const changed = [...was].filter(
    ([key, mm]) => !(Math.abs((now.get(key) ?? NaN) - mm) <= 0.01 || passedOn(key, mm)),
  );
  const said = ([key, mm]: [string, number]): boolean =>
    losses.some((loss) => !now.has(key) || loss.includes(writeMm(mm)));
  const recordOf = ([key]: [string, number]): string => key.split(' ')[0];
  const announced = changed.filter(said).map(recordOf);

  // A tap hole goes with its sink, and the sides of a regular polygon or a circle are one entry.
  const uniform = before.piece.regular || before.piece.segments.length === 2;
  const leaderOf = (id: string): string =>
    placedIn(before.piece, id)?.tiedToId ?? (uniform && !placedIn(before.piece, id) ? 'sides' : id);
  const silent = changed.filter((figure) => !announced.includes(recordOf(figure)));
  const own = new Set(silent.map(recordOf).map(leaderOf));
  const mayChangeOne =
    !ASKED.includes(kind) || ['radius', 'rise', 'deleteSide', 'notchToSides'].includes(kind);
  const found =
    own.size > Number(mayChangeOne) ? silent.map(([key, mm]) => `${key}: ${mm} became ${now.get(key)}`) : [];

  const places = placesOf(after);
  const settles = losses.some((loss) => loss.startsWith('the place of corner'));
  for (const [id, points] of placesOf(before)) {
    const [old, fresh] = [placedIn(before.piece, id), placedIn(after.piece, id)];
    const movedMm = Math.max(...points.map((point, at) => distance(point, places.get(id)?.[at] ?? point)));
    const recounted = (['sideId', 'fromEnd', 'datumId'] as const).some(
      (field) => old?.[field] !== fresh?.[field],
    );
    const fromOwnNotch = before.piece.notches.some(
      (notch) =>
        own.has(notch.id) && notch.edges.some((edge) => [old?.sideId, old?.datumId].includes(edge.id)),
    );
    const follows = !recounted && (RESHAPING.includes(kind) || own.has(leaderOf(id)) || fromOwnNotch);
    // A notch that lies off its side has no distance from the other end, so it keeps its figure.
    const offSide = kind === 'notchFromEnd' && before.faults.some(({ feature }) => feature?.id === id);
    // A seam can be counted along another edge and be cut as before.
    const [cut, recut] = [before, after].map(({ seams }) => seams.find(({ seam }) => seam.id === id));
    const sameSeam = cut && recut && distance(cut.from, recut.from) + distance(cut.to, recut.to) <= 0.01;
    // In an open outline the stone can change sides, and what is placed in it goes along.
    const flipped = !after.piece.closed && before.outline.winding !== after.outline.winding;
    if (movedMm > 1 && !settles && !follows && !offSide && !sameSeam && !flipped && !announced.includes(id))
      found.push(`${id} moved ${writeMm(movedMm)} mm`);
  }
  return found;
}
