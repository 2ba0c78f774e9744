import { expect, test } from '@playwright/test';

import {
  canvas,
  enter,
  measureCornerTop,
  pieceState,
  placeOf,
  retype,
  touch,
  treatCorner,
} from './support/drawing';
import { startProject } from './support/library';
import { button, choose, field, key, slide, tap } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
});

test('allowances give the finished size beside the measured one, starting from the value last used', async ({
  page,
}) => {
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
  await tap(page, 'More for this side', 'Overhang');
  await expect(field(page, 'Overhang')).toBeFocused();
  await enter(page, 25);
  await tap(page, 'More for this side', 'Fitting gap');
  await enter(page, 4, null);
  await tap(page, 'More for this side', 'Fitting gap');
  await expect(field(page, 'Gap')).toHaveValue('4');
  await expect(pieceState(page)).toContainText('Closed · 1.245 m²');
  for (const size of ['2000', '1992', '600', '625']) await expect(canvas(page)).toContainText(size);
});

test('an upstand’s height and a radius start from the value last used', async ({ page }) => {
  await tap(page, 'Rectangle');
  await choose(page, 'Splash');
  await retype(page, 'Height', 60);
  await tap(page, 'Next');
  await choose(page, 'Splash');
  await expect(field(page, 'Height')).toHaveValue('60');
  await retype(page, 'Height', 620);
  await tap(page, 'Next');
  await choose(page, 'Splash');
  await expect(field(page, 'Height')).toHaveValue('60');
  await treatCorner(page, 'B/C', 'Radius', 35);
  await touch(page, 'Corner C/D');
  await choose(page, 'Radius');
  await expect(field(page, 'Radius')).toHaveValue('35');
});

test('a sink is dragged with its tap hole, counted from either end, and at fault off the edge', async ({
  page,
}) => {
  await tap(page, 'Rectangle');
  await choose(page, 'Cut-out');
  await touch(page, 'Side C');
  await expect(field(page, 'Centre')).toHaveValue('1000');
  const sink = await placeOf(page, 'Sink');
  await slide(page, [[sink, { x: sink.x + 60, y: sink.y }]]);
  await expect(field(page, 'Centre')).toHaveValue('603');
  expect((await placeOf(page, 'Hole')).x).toBeCloseTo(sink.x + 60, 0);
  await choose(page, 'From left');
  await expect(field(page, 'Centre')).toHaveValue('1397');
  await enter(page, 1900);
  await expect(pieceState(page)).toContainText('1 fault');
  await tap(page, 'Validate', 'Sink reaches the edge of the stone.');
  await retype(page, 'Centre', 1500);
  await tap(page, 'Next');
  await expect(pieceState(page)).toContainText('Closed · 1.20 m²');
  await tap(page, 'More for this cut-out', 'Delete');
  await tap(page.getByRole('dialog', { name: 'Delete sink?' }), 'Delete');
  await expect(button(page, /^(Sink|Hole)$/)).toHaveCount(0);
});

test('a seam at the inside corner makes two numbered parts, and can be turned', async ({ page }) => {
  await tap(page, 'L-shape');
  await measureCornerTop(page, 600, 'Plain');
  await choose(page, 'Seam');
  await touch(page, 'Corner C/D');
  await expect(canvas(page)).toContainText(/P01.*2400 × 600/);
  await expect(canvas(page)).toContainText(/P02.*(2000 × 600|600 × 2000)/);
  await tap(page, 'Turn');
  await expect(canvas(page)).toContainText(/P01.*3000 × 600/);
  await key(page, 200);
  await tap(page, 'Done');
  await expect(canvas(page)).toContainText(/P01.*3000 × 800/);
});
