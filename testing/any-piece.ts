import * as fc from 'fast-check';

import type { Piece } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';

import type { JobPiece } from './job-file';
import { pieceOf } from './jobs';

type Corner = [number, number];

const mm = (min: number, max: number): fc.Arbitrary<number> => fc.integer({ min, max });
const maybe = <T>(value: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> =>
  fc.option(value, { nil: undefined, freq: 2 });

const anySide = fc.record({
  edge: fc.constantFrom('plain' as const, 'polished' as const, 'mitre45' as const, 'backsplash' as const),
  splashMm: mm(40, 600),
  allowanceMm: fc.constantFrom(undefined, undefined, -3, 20),
});

/** Corners at any distance round a centre, so that the outline never crosses itself. */
const star = (mostSides: number): fc.Arbitrary<Omit<JobPiece, 'name'>> =>
  fc
    .record({
      reaches: fc.array(mm(500, 1500), { minLength: 3, maxLength: mostSides, size: 'max' }),
      squash: fc.constantFrom(1, 0.3),
      side: anySide,
    })
    .map(({ reaches, squash, side }) => {
      const corners = reaches.map((reach, index): Corner => {
        const angle = (2 * Math.PI * index) / reaches.length;
        return [Math.round(reach * Math.cos(angle)), Math.round(squash * reach * Math.sin(angle))];
      });
      return { outline: [...corners, corners[0]], sides: { 0: side } };
    });

const kitchen: fc.Arbitrary<Omit<JobPiece, 'name'>> = fc
  .record({
    long: mm(2400, 6000),
    short: mm(1400, 3000),
    skew: mm(-30, 30),
    mirror: fc.constantFrom(1, -1),
    sides: fc.record({ 0: anySide, 1: anySide, 2: anySide, 3: anySide, 5: anySide }),
    bow: maybe(
      fc.record({ radiusMm: mm(400, 900_000), bulge: fc.constantFrom('left' as const, 'right' as const) }),
    ),
    corners: fc.record(
      { 2: fc.record({ radiusMm: mm(3, 80) }), 1: fc.record({ chamferMm: mm(3, 80) }) },
      { requiredKeys: [] },
    ),
    sinkMm: maybe(mm(400, 900)),
    seamMm: maybe(mm(1300, 1700)),
  })
  .map(({ long, short, skew, mirror, sides, bow, corners, sinkMm, seamMm }) => {
    const outline: Corner[] = [
      [0, 0],
      [long, 0],
      [long, 620],
      [620, 620],
      [620 + skew, short],
      [skew, short],
      [0, 0],
    ];
    const at = { side: 2, alongMm: sinkMm ?? 0 };
    return {
      outline: outline.map(([x, y]): Corner => [mirror * x, y]),
      sides: bow ? { ...sides, 4: bow } : sides,
      corners,
      cutouts: sinkMm
        ? [
            { ...at, kind: 'sink' as const, setbackMm: 80, widthMm: 500, depthMm: 400, radiusMm: 10 },
            { ...at, kind: 'hole' as const, setbackMm: 540, diameterMm: 35 },
          ]
        : [],
      seams: seamMm ? [{ side: 2, alongMm: seamMm }] : [],
    };
  });

/** Skewed kitchens with every kind of work on them, and jagged outlines, under any name and with no fault. */
export const anySoundPiece = (mostSides = 30): fc.Arbitrary<Piece> =>
  fc
    .tuple(fc.oneof(kitchen, star(mostSides)), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 }))
    .map(([job, name]) => ({ ...pieceOf(job), name }))
    .filter((piece) => cutPiece(piece, { thicknessMm: 20 }).faults.length === 0);
