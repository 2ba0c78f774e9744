import { LIMITS } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Seam, Station } from '@/lib/model/piece';
import { ANY_DISTANCE, checkLength } from '@/lib/units/length';

import type { SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { isInsideCorner, sideById, stationAt, stationPoint } from '../station';
import { onSide, type PieceEdit } from './change';

export const addSeam = (station: Station): PieceEdit =>
  onSide(station.sideId, (piece, _, newId) =>
    piece.seams.length >= LIMITS.seamsPerPiece
      ? refuse(`A piece can have up to ${LIMITS.seamsPerPiece} seams.`)
      : andThen(checkLength(station.alongMm, ANY_DISTANCE), () =>
          accept({ ...piece, seams: [...piece.seams, { id: newId(), ...station }] }),
        ),
  );

/** Counted from the corner itself, so that it stays there when the piece is resized. */
export const addCornerSeam = (cornerId: string): PieceEdit =>
  onSide(cornerId, (piece, side, newId) =>
    isInsideCorner(side)
      ? addSeam({ sideId: around(piece.segments, side.segment.order, -1).id, alongMm: 0, fromEnd: true })(
          piece,
          newId,
        )
      : refuse('A seam starts from a side or from an inside corner.'),
  );

const onSeam =
  (seamId: string, change: (seam: Seam, sides: SolvedSide[]) => Outcome<Station>): PieceEdit =>
  (piece) => {
    const seam = piece.seams.find(({ id }) => id === seamId);
    if (!seam) return refuse('That seam is no longer there.');
    return andThen(change(seam, solveOutline(piece).sides), (station) =>
      accept({
        ...piece,
        seams: piece.seams.map((each) => (each === seam ? { ...seam, ...station } : each)),
      }),
    );
  };

export const moveSeam = (seamId: string, mm: number): PieceEdit =>
  onSeam(seamId, (seam) => andThen(checkLength(mm, ANY_DISTANCE), (alongMm) => accept({ ...seam, alongMm })));

export const countSeamFrom = (seamId: string, fromEnd: boolean): PieceEdit =>
  onSeam(seamId, (seam, sides) =>
    accept(
      fromEnd === seam.fromEnd
        ? seam
        : stationAt(sides, { sideId: seam.sideId, fromEnd }, stationPoint(sides, seam)),
    ),
  );

/** A seam at an inside corner can run square from either of its sides. */
export const turnCornerSeam = (seamId: string): PieceEdit =>
  onSeam(seamId, ({ sideId, fromEnd }, sides) =>
    accept({
      sideId: around(sides, sideById(sides, sideId).segment.order, fromEnd ? 1 : -1).segment.id,
      datumId: undefined,
      alongMm: 0,
      fromEnd: !fromEnd,
    }),
  );

export const removeSeam =
  (seamId: string): PieceEdit =>
  (piece) =>
    accept({ ...piece, seams: piece.seams.filter(({ id }) => id !== seamId) });
