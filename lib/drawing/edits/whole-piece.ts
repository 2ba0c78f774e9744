import type { Point } from '@/lib/geometry/point';
import { accept, andThen } from '@/lib/model/outcome';
import type { Piece, Station } from '@/lib/model/piece';

import { drawnBetween, endOf, startOf, withSegments } from '../drawn';
import { ANGLE_UNMEASURED, UNMEASURED, type PieceEdit } from './change';
import { NOTCH_SIZES, withoutStretches } from './notches';
import { sidesAsShown } from './redraw';

const moved = (piece: Piece, move: (point: Point) => Point): Piece => ({
  ...piece,
  segments: piece.segments.map((each) => drawnBetween(each, move(startOf(each)), move(endOf(each)))),
});

/** Left for right. The sides keep their order, so everything that refers to them stays in place. */
export const mirrorPiece: PieceEdit = (piece) => {
  const mirrored = moved(piece, ({ x, y }) => ({ x: 0 - x, y }));
  const segments = mirrored.segments.map((each) =>
    each.curved ? { ...each, bulge: each.bulge === 'left' ? ('right' as const) : ('left' as const) } : each,
  );
  const quarterTurns = piece.quarterTurns && 4 - piece.quarterTurns;
  return accept({ ...mirrored, segments, mirrored: !piece.mirrored || undefined, quarterTurns });
};

/** A quarter turn clockwise. */
export const turnPiece: PieceEdit = (piece) =>
  accept({
    ...moved(piece, ({ x, y }) => ({ x: y, y: 0 - x })),
    quarterTurns: ((piece.quarterTurns ?? 0) + 1) % 4 || undefined,
  });

/** The same shape as a new piece, with every side derived and every notch a guess: nobody has measured this one yet. */
export const copyPiece =
  (name: string): PieceEdit =>
  (original, newId) =>
    andThen(sidesAsShown(original), (shown) => {
      const piece = withoutStretches(
        original,
        shown.map(({ id }) => id),
      );
      const ids = new Map<string, string>();
      const fresh = (id: string): string => ids.get(id) ?? (ids.set(id, newId()).get(id) as string);
      const renamed = <S extends Station & { id: string }>(station: S): S => ({
        ...station,
        id: fresh(station.id),
        sideId: fresh(station.sideId),
        datumId: station.datumId && fresh(station.datumId),
        lastSideId: station.lastSideId && fresh(station.lastSideId),
      });
      const segments = shown.map((each) => ({
        ...each,
        ...UNMEASURED,
        ...ANGLE_UNMEASURED,
        runDepthMm: undefined,
        id: fresh(each.id),
      }));
      const copy: Piece = {
        ...piece,
        id: newId(),
        name,
        diagonals: [],
        checkMeasure: undefined,
        confirmedGap: undefined,
        mayHaveChanged: undefined,
        notches: piece.notches.map((notch) => ({
          ...notch,
          id: fresh(notch.id),
          sideId: fresh(notch.sideId),
          guessed: [...NOTCH_SIZES[notch.kind]],
          edges: notch.edges.map((edge) => ({ ...edge, id: fresh(edge.id) })),
        })),
        cutouts: piece.cutouts.map((each) => ({
          ...renamed(each),
          tiedToId: each.tiedToId && fresh(each.tiedToId),
        })),
        seams: piece.seams.map(renamed),
        placements: {},
      };
      return accept(withSegments(copy, segments));
    });
