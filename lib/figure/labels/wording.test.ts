import { cutOf } from '@/testing/cut-jobs';
import { rectangle } from '@/testing/jobs';

import { curveText } from './wording';

test('an arc with an overhang is labelled with the radius that is cut, and as measured with the one typed', () => {
  const [side] = cutOf({
    outline: rectangle(3000, 600),
    sides: { 0: { radiusMm: 5000, allowanceMm: 30 } },
  }).sides;
  expect([curveText(side, side.solved), curveText(side.solved, side.solved)]).toEqual(['R5030', 'R5000']);
});
