import { chordOf } from '@/lib/geometry/span';
import type { Piece, Segment } from '@/lib/model/piece';

import { degreesOf } from '../drawn';
import type { Feature } from '../feature';
import { lengthByStretches } from '../notches/layout';
import type { SolvedOutline } from '../shapes';
import { depthBehind } from '../solve/run-depths';
import { solveOutline } from '../solve/solve-outline';
import { traverseOf } from '../solve/traverse';
import { diagonalName } from '../station';
import { tapePull } from './audit';

/** A length, diagonal or angle that shapes the outline, so that the outline can be tried with another value or none. */
export type Measurement = {
  feature: Feature;
  /** "side A", "diagonal D/A to B/C", "corner A/B". */
  name: string;
  /** Degrees for a corner, otherwise millimetres. */
  value: number;
  /** Of a side: the depth of its run, and not its length. */
  depth?: boolean;
  pieceWith: (value: number | undefined) => Piece;
  valueOn: (outline: SolvedOutline) => number;
};

export function measurementsOf(piece: Piece): Measurement[] {
  const { sides } = solveOutline(piece);
  const patched = (index: number, patch: Partial<Segment>): Piece => ({
    ...piece,
    segments: piece.segments.map((each, at) => (at === index ? { ...each, ...patch } : each)),
  });
  const diagonals = piece.diagonals.map((diagonal): Measurement => ({
    feature: { kind: 'diagonal', id: diagonal.id },
    name: `diagonal ${diagonalName(diagonal.cornerIds, sides)}`,
    value: diagonal.measuredMm,
    pieceWith: (measuredMm) => ({
      ...piece,
      diagonals: piece.diagonals.flatMap((each) =>
        each !== diagonal ? each : measuredMm ? { ...each, measuredMm } : [],
      ),
    }),
    valueOn: (outline) => tapePull(diagonal, outline.sides).found,
  }));
  const lengths = sides.flatMap(({ letter, segment: { id, measuredMm } }, index): Measurement[] => {
    const value = measuredMm ?? lengthByStretches(piece, id);
    if (value === undefined) return [];
    const pieceWith = (mm: number | undefined): Piece => ({
      ...patched(index, { measuredMm: mm }),
      stretches: piece.stretches.filter(({ sideId }) => sideId !== id || (mm && measuredMm)),
    });
    return [
      {
        feature: { kind: 'side', id },
        name: `side ${letter}`,
        value,
        pieceWith,
        valueOn: (outline) => chordOf(outline.sides[index]),
      },
    ];
  });
  const angles = sides.flatMap(({ cornerName, segment: { id, cornerAngle } }, index): Measurement[] =>
    cornerAngle
      ? [
          {
            feature: { kind: 'corner', id },
            name: `corner ${cornerName}`,
            value: degreesOf(cornerAngle),
            pieceWith: (degrees) => patched(index, { cornerAngle: degrees ? { degrees } : undefined }),
            valueOn: (outline) => outline.sides[index].cornerDeg ?? 0,
          },
        ]
      : [],
  );
  const depths = sides.flatMap(({ letter, segment: { id, runDepthMm } }, index): Measurement[] => {
    if (!runDepthMm) return [];
    const pieceWith = (mm: number | undefined): Piece => patched(index, { runDepthMm: mm });
    const valueOn = (outline: SolvedOutline): number =>
      depthBehind(traverseOf(outline.sides), index, outline.winding);
    return [
      {
        feature: { kind: 'side', id },
        name: `the depth at ${letter}`,
        value: runDepthMm,
        depth: true,
        pieceWith,
        valueOn,
      },
    ];
  });
  return [...diagonals, ...depths, ...lengths, ...angles];
}

export const SLIP_MM = 50;
const SLIP_DEG = 2;

/** The piece with a slip in that measurement. */
export const slipped = ({ feature, value, pieceWith }: Measurement): Piece =>
  pieceWith(value + (feature.kind === 'corner' ? SLIP_DEG : SLIP_MM));

/**
 * How often a piece can be solved anew while the user waits. A solution takes time in proportion to the sides and the
 * square of the conditions, so only a piece near the limits has more measurements than tries.
 */
export function triesFor({ segments, diagonals }: Piece): number {
  const conditions = 3 + diagonals.length + segments.filter(({ cornerAngle }) => cornerAngle).length;
  return Math.max(3, Math.floor(300_000 / (segments.length * conditions ** 2)));
}
