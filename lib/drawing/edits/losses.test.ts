import { distance } from '@/lib/geometry/point';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { solveOutline } from '../solve/solve-outline';
import { sideById } from '../station';
import { lossesBetween } from './losses';
import { splitSide } from './outline';

test.each([
  [90, []],
  [90.2, [expect.stringMatching(/^the place of corner .*, which moves/)]],
])('a split says whether corners move, when the fourth typed angle is %d°', (last, said) => {
  const measure = [90, 90, 90, last].map((degrees, corner) => ({ corner, degrees }));
  const piece = pieceOf({ outline: rectangle(3000, 600), measure });
  const split = edited(piece, splitSide(piece.segments[2].id, { x: 1000, y: 600 }));
  const [before, after] = [piece, split].map(solveOutline);
  const movedMm = Math.max(
    ...before.sides.map(({ segment, from }) => distance(from, sideById(after.sides, segment.id).from)),
  );
  expect([before.faults, movedMm > 1]).toEqual([[], said.length > 0]);
  expect(lossesBetween(piece, split)).toEqual(said);
});
