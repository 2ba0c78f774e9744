import type { Point } from '@/lib/geometry/point';
import { accept, andThen } from '@/lib/model/outcome';
import type { Piece, Station } from '@/lib/model/piece';

import { drawnBetween, endOf, startOf, withSegments } from '../drawn';
import { ANGLE_UNMEASURED, UNMEASURED, type PieceEdit } from './change';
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
  return accept({ ...mirrored, segments });
};

/** A quarter turn clockwise. */
export const turnPiece: PieceEdit = (piece) => accept(moved(piece, ({ x, y }) => ({ x: y, y: 0 - x })));

/** The same shape as a new piece, with every side derived: nobody has measured this one yet. */
export const copyPiece =
  (name: string): PieceEdit =>
  (piece, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      const ids = new Map([...shown, ...piece.cutouts, ...piece.seams].map(({ id }) => [id, newId()]));
      const fresh = (id: string): string => ids.get(id) ?? id;
      const reckoned = ({ sideId, datumId }: Station): Partial<Station> => ({
        sideId: fresh(sideId),
        datumId: datumId && fresh(datumId),
      });
      const copy: Piece = {
        ...piece,
        id: newId(),
        name,
        diagonals: [],
        cutouts: piece.cutouts.map((each) => ({
          ...each,
          id: fresh(each.id),
          ...reckoned(each),
          tiedToId: each.tiedToId && fresh(each.tiedToId),
        })),
        seams: piece.seams.map((each) => ({ ...each, id: fresh(each.id), ...reckoned(each) })),
        placements: {},
      };
      return accept(
        withSegments(
          copy,
          shown.map((each) => ({
            ...each,
            ...UNMEASURED,
            ...ANGLE_UNMEASURED,
            id: fresh(each.id),
            twinId: each.twinId && fresh(each.twinId),
            followsId: each.followsId && fresh(each.followsId),
          })),
        ),
      );
    });
