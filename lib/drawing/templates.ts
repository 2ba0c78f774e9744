import { LIMITS } from '@/constants/limits';
import { advance, ORIGIN, unitAt, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { NewId, Source } from '@/lib/model/fields';
import { accept, andThen } from '@/lib/model/outcome';
import type { Piece, Station } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { drawnBetween, plainSegment, withSegments } from './drawn';
import { composeEdits, type PieceEdit } from './edits/change';
import { measureSide } from './edits/measure';
import { redraw } from './edits/redraw';
import { solveOutline } from './solve/solve-outline';

export type Template = 'rectangle' | 'l-shape' | 'u-shape' | 'circle' | 'polygon' | 'freeform';

export const POLYGON_SIDES = { least: 3, most: LIMITS.sidesPerPiece };

/** Reads "x y, x y, …" and returns to the first point. */
const ring = (corners: string): Point[] =>
  [...corners.split(','), corners.split(',')[0]].map((pair) => {
    const [x, y] = pair.trim().split(' ').map(Number);
    return { x, y };
  });

function regularRing(count: number, sideMm: number): Point[] {
  const points = [ORIGIN];
  for (let side = 1; side < count; side++)
    points.push(advance(points[side - 1], unitAt((-2 * Math.PI * (side - 1)) / count), sideMm));
  return [...points, ORIGIN];
}

// Clockwise from the back wall, the way a templater faces the job.
const OUTLINES: Record<Template, Point[]> = {
  rectangle: ring('0 600, 2000 600, 2000 0, 0 0'),
  'l-shape': ring('0 1800, 2400 1800, 2400 1200, 600 1200, 600 0, 0 0'),
  'u-shape': ring('0 1800, 3000 1800, 3000 0, 2400 0, 2400 1200, 600 1200, 600 0, 0 0'),
  circle: ring('0 0, 900 0'),
  polygon: regularRing(6, 500),
  freeform: [],
};

export function pieceFromOutline(projectId: string, name: string, points: Point[], newId: NewId): Piece {
  const piece = {
    id: newId(),
    projectId,
    name,
    closed: false,
    segments: [],
    diagonals: [],
    notches: [],
    stretches: [],
    cutouts: [],
    seams: [],
    placements: {},
  };
  return withSegments(
    piece,
    points.slice(1).map((to, index) => plainSegment(newId(), points[index], to)),
  );
}

export function pieceFromTemplate(projectId: string, name: string, template: Template, newId: NewId): Piece {
  const piece = pieceFromOutline(projectId, name, OUTLINES[template], newId);
  if (template === 'polygon') return { ...piece, regular: true };
  if (template !== 'circle') return piece;
  return {
    ...piece,
    segments: piece.segments.map((each) => ({ ...each, curved: true, bulge: 'left', sweepDeg: 180 })),
  };
}

export const isCircle = ({ closed, segments }: Piece): boolean =>
  closed &&
  segments.length === 2 &&
  segments.every(({ sweepDeg, bulge }) => sweepDeg === 180 && bulge === segments[0].bulge);

/** A circle's diameter, or the side length of a regular polygon. What is cut into a circle keeps its place about the centre. */
export const measureEverySide =
  (mm: number, source: Source): PieceEdit =>
  (piece, newId) => {
    const growth = isCircle(piece) ? (mm - chordOf(solveOutline(piece).sides[0])) / 2 : 0;
    const shifted = <S extends Station>(station: S): S => ({ ...station, alongMm: station.alongMm + growth });
    const centred = { ...piece, cutouts: piece.cutouts.map(shifted), seams: piece.seams.map(shifted) };
    return composeEdits(...piece.segments.map(({ id }) => measureSide(id, mm, source)))(centred, newId);
  };

/** Further sides take the length and finish of the first. */
export const setPolygonSides =
  (count: number, sideMm: number): PieceEdit =>
  (piece, newId) =>
    andThen(checkLength(sideMm), () => {
      const points = regularRing(count, sideMm);
      const segments = points.slice(1).map((to, index) => {
        const segment = piece.segments[index] ?? { ...piece.segments[0], id: newId() };
        return { ...drawnBetween(segment, points[index], to), cornerAngle: undefined };
      });
      return andThen(redraw(piece, segments, { stillTrue: () => false }), (redrawn) =>
        accept({ ...redrawn, regular: true }),
      );
    });

export const freePolygon: PieceEdit = (piece) => accept({ ...piece, regular: undefined });
