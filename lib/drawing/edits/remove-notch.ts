import { chordOf } from '@/lib/geometry/span';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import type { Segment } from '@/lib/model/piece';

import { wholeOf } from '../along';
import { wordFinding } from '../checks/findings';
import { isSquare } from '../drawn';
import { notchedOutline } from '../notches/notched-outline';
import type { PlacedNotch } from '../shapes';
import { neat } from '../station';
import { splashOnPart } from './carry-splash';
import type { PieceEdit } from './change';
import { keepPlaces } from './keep-places';
import { onNotch, withoutStretches } from './notches';
import { redraw, sidesAsShown } from './redraw';

const sidesOf = ({ edges }: PlacedNotch): string[] => edges.map((edge) => wholeOf(edge).segment.id);

export const removeNotch = (notchId: string): PieceEdit =>
  onNotch(notchId, (entered, { notch }) => {
    const ending = entered.stretches.filter(({ fromId, toId }) => fromId === notchId || toId === notchId);
    const piece = withoutStretches(
      entered,
      ending.map(({ sideId }) => sideId),
    );
    // A corner notch's last corner has the id of the corner that comes back, which must not take its radius.
    const segments = piece.segments.map((each) =>
      notch.kind === 'corner' && each.id === notch.sideId ? { ...each, cornerTreatment: undefined } : each,
    );
    const notches = piece.notches.filter(({ id }) => id !== notchId);
    return accept(keepPlaces(piece, { ...piece, segments, notches }, notchId));
  });

/** Its edges become sides, which take angles, diagonals and curves. Lengths that followed from measured ones are measured. */
export const notchToSides = (notchId: string): PieceEdit =>
  onNotch(notchId, (entered, placed) => {
    const [fault] = notchedOutline(entered).faults;
    if (fault) return refuse(`Mend this first. ${wordFinding(fault)}`);
    const piece = withoutStretches(entered, sidesOf(placed));
    return andThen(sidesAsShown(piece), (shown) => {
      const drawnOnly = shown.map((each) => ({ ...each, measuredMm: undefined, cornerAngle: undefined }));
      const notches = piece.notches.filter(({ id }) => id === notchId);
      const { edges } = notchedOutline({
        ...piece,
        segments: drawnOnly,
        diagonals: [],
        stretches: [],
        notches,
      });
      const segments = edges.map((edge): Segment => {
        const { segment, whole, cornerDeg = 0 } = edge;
        const side = shown[segment.order];
        if (!whole) return side;
        const follows = edge.stretch && side.measuredMm && placed.guessed.every((size) => size === 'depthMm');
        const { cornerAngle, cornerConfirmedDeg, cornerDrawnDeg } = side;
        return {
          ...segment,
          ...splashOnPart(whole, edge),
          measuredMm: segment.measuredMm ?? (follows ? neat(chordOf(edge)) : undefined),
          ...(segment.id === side.id
            ? { cornerAngle, cornerConfirmedDeg, cornerDrawnDeg }
            : !isSquare(cornerDeg) && { cornerConfirmedDeg: cornerDeg }),
        };
      });
      const others = piece.notches.filter(({ id }) => id !== notchId);
      // The id of a notched corner now names the point where its side leaves the notch.
      const stillTrue = (cornerIds: string[]): boolean =>
        placed.notch.kind !== 'corner' || !cornerIds.includes(placed.notch.sideId);
      return andThen(
        redraw({ ...piece, notches: others, cutouts: [], seams: [] }, segments, { stillTrue }),
        (redrawn) => accept(keepPlaces(piece, redrawn, notchId)),
      );
    });
  });
