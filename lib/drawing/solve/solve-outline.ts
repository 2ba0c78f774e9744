import { LIMITS, TOLERANCE } from '@/constants/limits';
import { bearing, distance, leftOf, times, toRadians, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, pointAt, type Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';

import { auditOutline } from '../checks/audit';
import type { Finding } from '../checks/findings';
import { cornerName, degreesOf, drawnSpans, insideDegrees, letterOf, sweepOf, windingOf } from '../drawn';
import { lengthByStretches } from '../notches/layout';
import type { SolvedOutline, SolvedSide } from '../shapes';
import { sideById } from '../station';
import { facingSides, type Facing } from './facing';
import { freeCorners } from './free-corners';
import { looseCorner } from './loose-corner';
import { drawnToDepths, withDepthsAsLengths } from './run-depths';
import { shareAngles } from './share-angles';
import { fixedByClosing, shareLengths } from './share-lengths';
import { diagonalReading, pointsOf, traverseOf, type Readings, type Traverse } from './traverse';
import { judgeFreeing } from './typos';

const NOTHING_DRAWN: SolvedOutline = {
  sides: [],
  winding: -1,
  closed: false,
  diagonals: [],
  doubts: [],
  faults: [{ kind: 'empty' }],
};

/** The start of an open outline is no corner, and nor are the two points of a circle. */
const isCorner = ({ closed, segments }: Piece, index: number): boolean =>
  closed ? segments.length > 2 : index > 0;

function readingsOf(piece: Piece, winding: 1 | -1): Readings {
  const { segments, closed } = piece;
  return {
    closed,
    lengths: segments.map(({ id, measuredMm }) => measuredMm ?? lengthByStretches(piece, id)),
    turns: segments.map(({ cornerAngle }, index) =>
      cornerAngle && isCorner(piece, index) ? winding * toRadians(180 - degreesOf(cornerAngle)) : undefined,
    ),
    diagonals: piece.diagonals.map((diagonal) => diagonalReading(piece, diagonal)),
  };
}

const freesCorners = ({ closed, diagonals, lengths, turns }: Readings): boolean =>
  diagonals.length > 0 ||
  (closed && !lengths.includes(undefined) && turns.some((turn) => turn !== undefined));

/** Takes off the noise of sines and cosines, so that a rectangle's corners are whole numbers. */
const clean = ({ x, y }: Point): Point => ({
  x: Math.round(x * 1e9) / 1e9 + 0,
  y: Math.round(y * 1e9) / 1e9 + 0,
});

let lastFacing: { key: string; facing: Facing[][] } | undefined;

/** Entering a measurement leaves the drawn outline alone, so the answer for the piece in hand is kept. */
function facingOf(drawn: Span[], winding: 1 | -1): Facing[][] {
  const key = `${winding} ${drawn.map(({ from }) => `${from.x} ${from.y}`).join()}`;
  if (lastFacing?.key !== key) lastFacing = { key, facing: facingSides(drawn, winding) };
  return lastFacing.facing;
}

function sideFaults(side: SolvedSide): Finding[] {
  const { id, curved, radiusMm } = side.segment;
  const chord = chordOf(side);
  const found = {
    name: side.letter,
    mm: chord,
    at: pointAt(side, 0.5),
    feature: { kind: 'side', id },
  } as const;
  if (chord > LIMITS.maxLengthMm + TOLERANCE.closingMm) return [{ kind: 'side-too-long', ...found }];
  if (chord < TOLERANCE.touchMm) return [{ kind: 'side-no-length', ...found }];
  if (curved && radiusMm && chord > 2 * radiusMm + TOLERANCE.chordSlackMm)
    return [{ kind: 'arc-misfit', ...found, radiusMm }];
  return [];
}

function solve(piece: Piece): SolvedOutline {
  if (piece.segments.length === 0) return NOTHING_DRAWN;
  const drawn = drawnSpans(piece);
  const winding = windingOf(drawn);
  const readings = readingsOf(piece, winding);
  const facing = piece.closed ? facingOf(drawn, winding) : [];
  const hold = (start: Traverse): Traverse =>
    shareLengths(shareAngles(start, readings, facing), readings, facing);
  const free = (start: Traverse): ReturnType<typeof freeCorners> =>
    freesCorners(readings) ? freeCorners(start, readings) : undefined;
  const depths = piece.segments.map(({ runDepthMm }) => runDepthMm);
  const walk = drawnToDepths(
    traverseOf(drawn),
    depths,
    winding,
    (tried) => free(hold(tried))?.traverse ?? hold(tried),
  );
  const held = hold(walk);
  const freed = free(held);
  const fixed = fixedByClosing(held, withDepthsAsLengths(readings, depths, held)).map(
    (byClosing, side) => byClosing || freed?.fixed[side] === true,
  );

  const solved = freed?.traverse ?? held;
  const points = pointsOf(solved).map(clean);
  const last = drawn.length;
  const closed = piece.closed && distance(points[0], points[last]) <= TOLERANCE.closingMm + 1e-6;
  // Taken before the ends are joined, so that a millimetre on a short last side is not read as a skew.
  const headings = drawn.map((_, index) => bearing(points[index], points[index + 1]));
  if (closed) points[last] = points[0];

  const sides = piece.segments.map((segment, index): SolvedSide => {
    const [from, to] = [points[index], points[index + 1]];
    const turn = headings[index] - headings[(index || last) - 1];
    return {
      from,
      to,
      sweep: sweepOf(segment, distance(from, to)),
      segment,
      letter: letterOf(index),
      cornerName: cornerName(index, last),
      outward: times(leftOf(towards(from, to)), -winding),
      cornerDeg: isCorner(piece, index) ? insideDegrees(turn, winding) : undefined,
      fixed: fixed[index],
    };
  });
  const gap = closed ? undefined : line(points[last], points[0]);
  const stages = { drawn: walk, held, solved };
  const outline = {
    sides,
    winding,
    closed,
    looseCorner: closed ? looseCorner(piece, stages, readings) : undefined,
    gap,
    diagonals: piece.diagonals.map((diagonal) => {
      const [a, b] = diagonal.cornerIds.map((id) => sideById(sides, id).from);
      return { ...line(a, b), diagonal };
    }),
  };
  const verdict = freed ? judgeFreeing(piece, outline, stages, readings) : { faults: [], doubts: [] };
  return {
    ...outline,
    ...verdict,
    faults: [
      ...(gap
        ? [{ kind: piece.closed ? 'gap' : 'open', mm: chordOf(gap), at: pointAt(gap, 0.5) } as const]
        : []),
      ...sides.flatMap(sideFaults),
      ...auditOutline(piece, outline),
      ...verdict.faults,
    ],
  };
}

const outlines = new WeakMap<Piece, SolvedOutline>();

/** The outline that the measurements give. It always starts from the drawn one, so their order never matters. */
export function solveOutline(piece: Piece): SolvedOutline {
  const outline = outlines.get(piece) ?? solve(piece);
  outlines.set(piece, outline);
  return outline;
}
