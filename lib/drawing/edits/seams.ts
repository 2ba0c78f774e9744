import { LIMITS } from '@/constants/limits';
import { around, best } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Seam, Station } from '@/lib/model/piece';
import { ANY_DISTANCE, checkLength } from '@/lib/units/length';

import { notchedOutline } from '../notches/notched-outline';
import type { NotchedOutline, SolvedSide } from '../shapes';
import { isInsideCorner, stationAt, stationPoint, zeroOf } from '../station';
import { onSide, type PieceEdit } from './change';

export const addSeam = (station: Omit<Seam, 'id'>): PieceEdit =>
  onSide(station.sideId, (piece, _, newId) =>
    piece.seams.length >= LIMITS.seamsPerPiece
      ? refuse(`A piece can have up to ${LIMITS.seamsPerPiece} seams.`)
      : andThen(checkLength(station.alongMm, ANY_DISTANCE), () =>
          accept({ ...piece, seams: [...piece.seams, { id: newId(), ...station }] }),
        ),
  );

/** The start of the edge at `index`, or the end of the one before it. Counted from the corner itself, so that it stays there. */
function cornerStation(edges: SolvedSide[], index: number, fromEnd: boolean): Station {
  const [own, other] = (fromEnd ? [-1, 0] : [0, -1]).map((step) => around(edges, index, step));
  const datumId = own.stretch && other.notch && other.segment.id;
  return {
    sideId: own.stretch?.sideId ?? own.segment.id,
    datumId,
    lastSideId: undefined,
    alongMm: 0,
    fromEnd,
  };
}

export const addCornerSeam =
  (cornerId: string): PieceEdit =>
  (piece, newId) => {
    const { edges } = notchedOutline(piece);
    const index = edges.findIndex((edge) => edge.segment.id === cornerId && isInsideCorner(edge));
    return index < 0
      ? refuse('A seam starts from a side or from an inside corner.')
      : addSeam(cornerStation(edges, index, true))(piece, newId);
  };

const onSeam =
  (seamId: string, change: (seam: Seam, notched: NotchedOutline) => Outcome<Station>): PieceEdit =>
  (piece) => {
    const seam = piece.seams.find(({ id }) => id === seamId);
    if (!seam) return refuse('That seam is no longer there.');
    return andThen(change(seam, notchedOutline(piece)), (station) =>
      accept({
        ...piece,
        seams: piece.seams.map((each) => (each === seam ? { ...seam, ...station } : each)),
      }),
    );
  };

export const moveSeam = (seamId: string, mm: number): PieceEdit =>
  onSeam(seamId, (seam) =>
    andThen(checkLength(mm, ANY_DISTANCE), (alongMm) => accept({ ...seam, alongMm, unplaced: undefined })),
  );

export const confirmSeam = (seamId: string): PieceEdit =>
  onSeam(seamId, (seam) => accept({ ...seam, unplaced: undefined }));

export const countSeamFrom = (seamId: string, fromEnd: boolean): PieceEdit =>
  onSeam(seamId, (seam, { references }) =>
    accept(
      fromEnd === seam.fromEnd
        ? seam
        : stationAt(references, { ...seam, datumId: undefined, fromEnd }, stationPoint(references, seam)),
    ),
  );

/** A seam at an inside corner can run square from either of its sides. */
export const turnCornerSeam = (seamId: string): PieceEdit =>
  onSeam(seamId, (seam, { edges, references }) => {
    const corner = best([...edges.keys()], (at) => -distance(edges[at].from, zeroOf(references, seam))) ?? 0;
    return accept(cornerStation(edges, corner, !seam.fromEnd));
  });

export const removeSeam =
  (seamId: string): PieceEdit =>
  (piece) =>
    accept({ ...piece, seams: piece.seams.filter(({ id }) => id !== seamId) });
