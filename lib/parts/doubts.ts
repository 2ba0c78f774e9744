import { wholeOf } from '@/lib/drawing/along';
import { checkDoubts } from '@/lib/drawing/checks/check-measure';
import type { Finding } from '@/lib/drawing/checks/findings';
import { notchLandmark } from '@/lib/drawing/notches/notched-outline';
import type { PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { isCircle } from '@/lib/drawing/templates';
import { chordOf, pointAt, radiusOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';

import { splashesOf, type CutPiece } from './cut-piece';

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
  const { segment, from, cornerName: name, cornerDeg = 0 } = sides[looseCorner];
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
  const { kind, widthMm, depthMm, typed } = cutout;
  const sizeMm = kind === 'hole' ? [widthMm] : [widthMm, depthMm];
  const untyped = typed?.includes('widthMm') ? 'depth' : typed?.includes('depthMm') ? 'width' : 'size';
  return {
    kind: 'starting-size',
    name,
    untyped,
    sizeMm,
    at: centre,
    feature: { kind: 'cutout', id: cutout.id },
  };
}

/** A tap hole is placed with its sink, and a seam by the corner that it snaps to. */
function guessedPlaces(cut: CutPiece): Finding[] {
  const along = ({ sideId, alongMm }: Station): { side: string; mm: number } => ({
    side: sideById(cut.notched.references, sideId).letter,
    mm: alongMm,
  });
  const cutouts = cut.cutouts
    .filter(({ cutout }) => cutout.unplaced && !cutout.tiedToId)
    .map(({ cutout, name, centre }): Finding => ({
      kind: 'guessed-cutout',
      name,
      ...along(cutout),
      setbackMm: cutout.setbackMm,
      at: centre,
      feature: { kind: 'cutout', id: cutout.id },
    }));
  const seams = cut.seams
    .filter(({ seam, corner }) => seam.unplaced && !corner)
    .map(({ seam, from }): Finding => ({
      kind: 'guessed-seam',
      ...along(seam),
      at: from,
      feature: { kind: 'seam', id: seam.id },
    }));
  const walls = new Set(splashesOf(cut).flatMap(({ side }) => (side ? wholeOf(side) : [])));
  const joints = [...walls].flatMap((wall) => {
    const { at, feature } = guess(wall);
    return (wall.segment.splash?.joints ?? [])
      .filter(({ unplaced }) => unplaced)
      .map(({ alongMm }): Finding => ({
        kind: 'guessed-joint',
        side: wall.letter,
        mm: alongMm,
        at,
        feature,
      }));
  });
  return [...cutouts, ...seams, ...joints];
}

const guessedSockets = (cut: CutPiece): Finding[] =>
  splashesOf(cut).flatMap(({ side, copy, cutouts }) => {
    if (!side || copy > 1) return [];
    const whole = wholeOf(side);
    const guessed = whole.segment.splash?.sockets.filter((socket) => socket.guessed?.length);
    const { at, feature } = guess(whole);
    return cutouts
      .filter(({ cutout }) => guessed?.some(({ id }) => id === cutout.id))
      .map(({ name }): Finding => ({ kind: 'guessed-socket', name, side: whole.letter, at, feature }));
  });

/** The doubts about how a piece was measured. Those of the shop rules are in `shopDoubts`. */
export const doubtsOf = (cut: CutPiece): Finding[] => [
  ...(cut.piece.mayHaveChanged ? [{ kind: 'may-have-changed' } as const] : []),
  ...checkDoubts(cut),
  ...guessedCurves(cut),
  ...guessedCorner(cut),
  ...cut.outline.doubts,
  ...cut.notched.notches.flatMap((placed): Finding[] =>
    placed.guessed.length > 0 ? [{ kind: 'guessed-notch', ...notchLandmark(placed) }] : [],
  ),
  ...cut.cutouts.filter(({ cutout }) => !cutout.sized).map(startingSize),
  ...guessedPlaces(cut),
  ...guessedSockets(cut),
  ...cut.outline.sides.filter(({ fixed }) => !fixed).map(guess),
];
