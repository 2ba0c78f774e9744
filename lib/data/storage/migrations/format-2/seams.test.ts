import { cutPiece } from '@/lib/parts/cut-piece';
import { L_OUTLINE } from '@/testing/cut-jobs';
import { pieceOf } from '@/testing/jobs';

import { migrateSeams } from './seams';

test.each([
  [700, 600, 900],
  [904, 600, 900],
  [603, 603, 900],
  [906, 906, 906],
  [590, 590, 590],
])(
  'a seam typed as %d beside a 300 mm overhang is stored as %d, and still cut at %d',
  (alongMm, stored, cutAt) => {
    const pieces = [
      pieceOf({ outline: L_OUTLINE, sides: { 3: { allowanceMm: 300 } }, seams: [{ side: 0, alongMm }] }),
    ];
    const [placed] = cutPiece(migrateSeams({ pieces }).pieces[0], { thicknessMm: 20 }).seams;
    expect([placed.seam.alongMm, placed.from.x]).toEqual([stored, expect.closeTo(cutAt)]);
  },
);
