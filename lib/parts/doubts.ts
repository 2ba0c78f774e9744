import { TOLERANCE } from '@/constants/limits';
import { narrowest } from '@/lib/geometry/contact';
import { chordOf, pointAt, radiusOf } from '@/lib/geometry/span';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { cornerName } from '@/lib/drawing/drawn';
import { STARTING } from '@/lib/drawing/edits/cutouts';
import type { Finding, FinishedPiece, PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { isCircle } from '@/lib/drawing/templates';

const guess = (side: SolvedSide): Finding => ({
  kind: 'guess',
  message: `Side ${side.letter} (${writeMm(chordOf(side))} mm) has not been measured.`,
  at: pointAt(side, 0.5),
  feature: { kind: 'side', id: side.segment.id },
});

const guessedCurves = ({ piece, outline }: FinishedPiece): Finding[] =>
  outline.sides
    .filter(({ segment: { curved, radiusMm, riseMm } }) => curved && !radiusMm && !riseMm && !isCircle(piece))
    .map((side) => ({
      ...guess(side),
      kind: 'guessed-curve',
      message: `The curve of side ${side.letter} (R${writeMm(radiusOf(side))}) has not been measured.`,
    }));

function guessedCorner({ outline: { sides, looseCorner } }: FinishedPiece): Finding[] {
  if (looseCorner === undefined) return [];
  const { segment, from, cornerDeg = 0 } = sides[looseCorner];
  const name = cornerName(looseCorner, sides.length);
  const message = `Corner ${name} (${writeDegrees(cornerDeg)}°) is still a guess. Measure its angle, or a diagonal.`;
  return [{ kind: 'guessed-corner', message, at: from, feature: { kind: 'corner', id: segment.id } }];
}

function startingSize({ cutout, name, centre }: PlacedCutout): Finding {
  const { kind, widthMm, depthMm } = cutout;
  const size = kind === 'hole' ? `Ø${writeMm(widthMm)}` : `${writeMm(widthMm)} × ${writeMm(depthMm)}`;
  const stock =
    widthMm !== STARTING[kind].widthMm ? 'depth' : depthMm !== STARTING[kind].depthMm ? 'width' : 'size';
  const message = `${name} is still at its starting ${stock}, ${size} mm.`;
  return { kind: 'starting-size', message, at: centre, feature: { kind: 'cutout', id: cutout.id } };
}

const narrowStone = ({ parts }: FinishedPiece): Finding[] =>
  parts.flatMap(({ edges, cutouts }) => {
    const large = cutouts.filter(({ cutout }) => cutout.kind !== 'hole');
    return large.flatMap(({ cutout, name, loop }, index): Finding[] => {
      const beside = [...edges, ...large.slice(0, index).flatMap((other) => other.loop)];
      const narrow = narrowest(loop, beside, TOLERANCE.narrowStoneMm - TOLERANCE.touchMm);
      if (!narrow || narrow.mm < TOLERANCE.touchMm) return [];
      const message = `Only ${writeMm(narrow.mm)} mm of stone is left beside the ${name.toLowerCase()}.`;
      return [{ kind: 'narrow', message, at: narrow.at, feature: { kind: 'cutout', id: cutout.id } }];
    });
  });

/** What deserves a second look before the job is sent. None of it blocks. */
export const doubtsOf = (finished: FinishedPiece): Finding[] => [
  ...narrowStone(finished),
  ...guessedCurves(finished),
  ...guessedCorner(finished),
  ...finished.cutouts.filter(({ cutout }) => !cutout.sized).map(startingSize),
  ...finished.outline.sides.filter(({ fixed }) => !fixed).map(guess),
];
