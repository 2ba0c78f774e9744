import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import { cornerName } from '@/lib/drawing/drawn';
import { STARTING } from '@/lib/drawing/edits/cutouts';
import type { PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { notchLandmark } from '@/lib/drawing/notches/notched-outline';
import { isCircle } from '@/lib/drawing/templates';
import { narrowest } from '@/lib/geometry/contact';
import { chordOf, pointAt, radiusOf } from '@/lib/geometry/span';

import { topsOf, type CutPiece } from './cut-piece';

const guess = (side: SolvedSide): Finding<'guess'> => ({
  kind: 'guess',
  name: side.letter,
  mm: chordOf(side),
  at: pointAt(side, 0.5),
  feature: { kind: 'side', id: side.segment.id },
});

const guessedCurves = ({ piece, outline }: CutPiece): Finding[] =>
  outline.sides
    .filter(({ segment: { curved, radiusMm, riseMm } }) => curved && !radiusMm && !riseMm && !isCircle(piece))
    .map((side) => ({
      ...guess(side),
      kind: 'guessed-curve',
      radiusMm: radiusOf(side),
    }));

function guessedCorner({ outline: { sides, looseCorner } }: CutPiece): Finding[] {
  if (looseCorner === undefined) return [];
  const { segment, from, cornerDeg = 0 } = sides[looseCorner];
  const name = cornerName(looseCorner, sides.length);
  return [
    {
      kind: 'guessed-corner',
      name,
      degrees: cornerDeg,
      at: from,
      feature: { kind: 'corner', id: segment.id },
    },
  ];
}

function startingSize({ cutout, name, centre }: PlacedCutout): Finding {
  const { kind, widthMm, depthMm } = cutout;
  const sizeMm = kind === 'hole' ? [widthMm] : [widthMm, depthMm];
  const untyped =
    widthMm !== STARTING[kind].widthMm ? 'depth' : depthMm !== STARTING[kind].depthMm ? 'width' : 'size';
  return {
    kind: 'starting-size',
    name,
    untyped,
    sizeMm,
    at: centre,
    feature: { kind: 'cutout', id: cutout.id },
  };
}

const narrowStone = (cut: CutPiece): Finding[] =>
  topsOf(cut).flatMap(({ edges, cutouts }) => {
    const large = cutouts.filter(({ cutout }) => cutout.kind !== 'hole');
    return large.flatMap(({ cutout, name, loop }, index): Finding[] => {
      const beside = [...edges, ...large.slice(0, index).flatMap((other) => other.loop)];
      const narrow = narrowest(loop, beside, TOLERANCE.narrowStoneMm - TOLERANCE.touchMm);
      if (!narrow || narrow.mm < TOLERANCE.touchMm) return [];
      return [
        { kind: 'narrow', name, mm: narrow.mm, at: narrow.at, feature: { kind: 'cutout', id: cutout.id } },
      ];
    });
  });

/** What deserves a second look before the job is sent. None of it blocks. */
export const doubtsOf = (finished: CutPiece): Finding[] => [
  ...narrowStone(finished),
  ...guessedCurves(finished),
  ...guessedCorner(finished),
  ...finished.outline.doubts,
  ...finished.notched.notches.flatMap((placed): Finding[] =>
    placed.guessed.length > 0 ? [{ kind: 'guessed-notch', ...notchLandmark(placed) }] : [],
  ),
  ...finished.cutouts.filter(({ cutout }) => !cutout.sized).map(startingSize),
  ...finished.outline.sides.filter(({ fixed }) => !fixed).map(guess),
];
