import * as fc from 'fast-check';

import { chordOf, pointAt } from '@/lib/geometry/span';
import { countingIds } from '@/testing/ids';
import { must } from '@/testing/jobs';

import { wordFinding } from '../checks/findings';
import { suspectsOf } from '../checks/suspects';
import { composeEdits } from '../edits/change';
import { lossesBetween } from '../edits/losses';
import { measureAngle, measureDiagonal, measureRunDepth, measureSide } from '../edits/measure';
import { splitSide } from '../edits/outline';
import { copyPiece, mirrorPiece } from '../edits/whole-piece';
import { pieceFromTemplate } from '../templates';
import { solveOutline } from './solve-outline';

const newId = countingIds();
const U = pieceFromTemplate('project', 'Worktop', 'u-shape', newId);
const [A, B, C, D, E, , G, H] = U.segments.map(({ id }) => id);
const WALLS = Object.entries({ [A]: 3400, [B]: 2100, [C]: 620, [G]: 635, [H]: 1870 }).map(([id, mm]) =>
  measureSide(id, mm),
);
const DEPTH = measureRunDepth(E, 650);

const edited = (piece, ...edits) => must(composeEdits(...edits)(piece, newId));
const lengthsOf = (piece) => solveOutline(piece).sides.map((side) => Number(chordOf(side).toFixed(3)));
const measured = edited(U, ...WALLS, DEPTH);

test('a U’s walls, ends and back-run depth fix every side, in any order and mirrored', () => {
  const entries = [...WALLS, DEPTH, mirrorPiece];
  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: entries.length }), (edits) => {
      const piece = edited(U, ...edits);
      expect(lengthsOf(piece)).toEqual([3400, 2100, 620, 1450, 2145, 1220, 635, 1870]);
      expect(solveOutline(piece)).toMatchObject({
        faults: [],
        sides: U.segments.map(() => ({ fixed: true })),
      });
    }),
  );
});

test('the depth holds with walls out of square, and with a diagonal', () => {
  for (const entry of [measureAngle(B, 91.5), measureDiagonal(A, C, 4003)]) {
    const { sides, faults } = solveOutline(edited(measured, entry));
    expect(faults).toEqual([]);
    expect(sides[0].from.y - pointAt(sides[4], 0.5).y).toBeCloseTo(650, 2);
  }
});

test('a length that contradicts the depth is a fault, and both are suspects', () => {
  expect(solveOutline(edited(measured, measureSide(D, 1452))).faults).toEqual([]);
  const wrong = edited(measured, measureSide(D, 1540));
  expect(solveOutline(wrong).faults.map(wordFinding)).toEqual([
    'The run depth of side E was entered as 650 mm, but the drawing makes it 560 mm.',
  ]);
  expect(suspectsOf(wrong).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['the depth at E', 'side D']),
  );
});

test('a copy has the shape without the entry, and splitting the front says that it clears it', () => {
  const copy = edited(measured, copyPiece('Copy'));
  expect([lengthsOf(copy), copy.segments[4].runDepthMm]).toEqual([lengthsOf(measured), undefined]);
  const split = (id, index) =>
    edited(measured, splitSide(id, pointAt(solveOutline(measured).sides[index], 0.3)));
  expect(lossesBetween(measured, split(E, 4))).toEqual(['the depth at side E, 650 mm']);
  expect(lossesBetween(measured, split(D, 3))).toEqual([]);
});
