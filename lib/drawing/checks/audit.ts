import { LIMITS, TOLERANCE } from '@/constants/limits';
import { crossings } from '@/lib/geometry/contact';
import { around } from '@/lib/geometry/loop';
import { advance, cross, distance, dot, midpoint, minus, toDegrees } from '@/lib/geometry/point';
import { chordOf, line, pointAt, radiusOf, riseOf } from '@/lib/geometry/span';
import type { CornerAngle, Piece } from '@/lib/model/piece';

import type { SolvedOutline, SolvedSide } from '../shapes';
import type { Finding } from './findings';

// The audit takes each entry from the stored piece and measures it again on the result's points. It uses none of the
// code that made them, on purpose: a mistake there must not be able to agree with itself.

type Outline = Pick<SolvedOutline, 'sides' | 'winding' | 'closed'>;

/** Also true when nothing was found. */
export const misses = (entered: number, found: number, tolerance: number): boolean =>
  !(Math.abs(found - entered) <= tolerance + 1e-6);

function auditSide(piece: Piece, side: SolvedSide, index: number): Finding[] {
  const { id, measuredMm, curved, radiusMm, riseMm } = piece.segments[index];
  const chord = chordOf(side);
  const held = (figure: string, entered: number, found: number): Finding[] =>
    misses(entered, found, TOLERANCE.auditMm)
      ? [
          {
            kind: 'missed-size',
            name: `side ${side.letter}`,
            figure,
            entered,
            found,
            at: pointAt(side, 0.5),
            feature: { kind: 'side', id },
          },
        ]
      : [];
  const length = measuredMm ? held('length', measuredMm, chord) : [];
  if (!curved) return length;
  // A chord that has outgrown its radius is a fault of its own.
  if (radiusMm)
    return chord > 2 * radiusMm ? length : [...length, ...held('radius', radiusMm, radiusOf(side))];
  return riseMm ? [...length, ...held('rise', riseMm, riseOf(side))] : length;
}

/** The lengths beside a run may be measured as well, so its depth may miss by as much as a diagonal. */
function auditDepth(piece: Piece, sides: SolvedSide[], index: number): Finding[] {
  const { id, runDepthMm: entered } = piece.segments[index];
  if (!entered) return [];
  const { from, to, outward, letter } = sides[index];
  const at = midpoint(from, to);
  const tape = line(advance(at, outward, -TOLERANCE.auditMm), advance(at, outward, -LIMITS.maxLengthMm));
  const met = sides.flatMap((other) => crossings(tape, line(other.from, other.to)));
  const found = Math.min(LIMITS.maxLengthMm, ...met.map((point) => distance(at, point)));
  if (!misses(entered, found, TOLERANCE.diagonalMissMm)) return [];
  return [
    {
      kind: 'missed-size',
      name: `side ${letter}`,
      figure: 'run depth',
      entered,
      found,
      at,
      feature: { kind: 'side', id },
    },
  ];
}

function enteredDegrees(angle: CornerAngle): number {
  if ('degrees' in angle) return angle.degrees;
  const [[a, b], across] = [angle.legsMm, angle.acrossMm];
  const degrees =
    2 *
    toDegrees(Math.atan(Math.sqrt((across ** 2 - (a - b) ** 2) / Math.max(0, (a + b) ** 2 - across ** 2))));
  return angle.reflex ? 360 - degrees : degrees;
}

function auditCorner(piece: Piece, { sides, winding }: Outline, index: number): Finding[] {
  const { id, cornerAngle } = piece.segments[index];
  const { from: at, to, cornerName: name, cornerDeg } = sides[index];
  if (!cornerAngle || cornerDeg === undefined) return [];
  const before = around(sides, index, -1);
  const [back, onward] = [minus(before.from, before.to), minus(to, at)];
  const found = (toDegrees(Math.atan2(winding * cross(onward, back), dot(onward, back))) + 360) % 360;
  // The last side takes up a gap of a millimetre, which turns a very short one by more than an angle may miss.
  const last = sides.length - 1;
  const closingDeg =
    index === 0 || index === last ? toDegrees(TOLERANCE.closingMm / chordOf(sides[last])) : 0;
  const entered = enteredDegrees(cornerAngle);
  if (!misses(entered, found, Math.max(TOLERANCE.angleMissDeg, closingDeg))) return [];
  return [{ kind: 'missed-angle', name, entered, found, at, feature: { kind: 'corner', id } }];
}

/** A diagonal or a check measure, as entered and as the outline has it. */
export function tapePull(
  { cornerIds, measuredMm }: NonNullable<Piece['checkMeasure']>,
  sides: SolvedSide[],
): Omit<Finding<'missed-check'>, 'kind'> {
  const [a, b] = sides.filter(({ segment }) => cornerIds.includes(segment.id));
  const name = `${a.cornerName} to ${b.cornerName}`;
  return { name, entered: measuredMm, found: distance(a.from, b.from), at: midpoint(a.from, b.from) };
}

/** The lengths, curves, angles and diagonals that the outline misses. */
export function auditOutline(piece: Piece, outline: Outline): Finding[] {
  const { sides, closed } = outline;
  const faults: Finding[] = [];
  for (const diagonal of piece.diagonals) {
    const pull = tapePull(diagonal, sides);
    if (misses(pull.entered, pull.found, TOLERANCE.diagonalMissMm))
      faults.push({ kind: 'missed-diagonal', ...pull, feature: { kind: 'diagonal', id: diagonal.id } });
  }
  sides.forEach((side, index) =>
    faults.push(
      ...auditCorner(piece, outline, index),
      ...auditSide(piece, side, index),
      ...(closed ? auditDepth(piece, sides, index) : []),
    ),
  );
  const check = closed && piece.checkMeasure && tapePull(piece.checkMeasure, sides);
  if (check && misses(check.entered, check.found, TOLERANCE.freedGapMm))
    faults.push({ kind: 'missed-check', ...check });
  return faults;
}
