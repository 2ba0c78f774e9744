import { expect, test } from '@playwright/test';

import { enter, picture, pieceState, placeOf, retype, touch } from './support/drawing';
import { startProject } from './support/library';
import { button, choose, field, key, slide, tap } from './support/touch';

const tick = (page, name: string) => page.getByRole('checkbox', { name, exact: true }).tap();

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await enter(page, 2400, 700);
  await choose(page, 'Cut-out');
});

test('counting a tap hole from the other end leaves its sink alone, and its typed setback stays', async ({
  page,
}) => {
  await touch(page, 'Side C');
  await key(page, 900);
  await touch(page, 'Hole');
  await enter(page, 1400, 580);
  await choose(page, 'From left');
  await touch(page, 'Sink');
  await expect(field(page, 'Centre')).toHaveValue('900');
  await expect(page.getByRole('radio', { name: 'From right' })).toBeChecked();
  await enter(page, 950, 80, 480, 380);
  await tap(page, 'Tap hole');
  await expect(field(page, 'Centre')).toHaveValue('1350');
  await expect(field(page, 'Setback')).toHaveValue('580');
});

test('a cut-out that has moved since its distance was typed stays there when the other end is chosen', async ({
  page,
}) => {
  await touch(page, 'Side C');
  await enter(page, 800);
  await tap(page, 'Undo');
  await choose(page, 'From left');
  await expect(field(page, 'Centre')).toHaveValue('1200');

  await enter(page, 800);
  const sink = await placeOf(page, 'Sink');
  await slide(page, [[sink, { x: sink.x + 40, y: sink.y }]]);
  await expect(field(page, 'Centre')).not.toHaveValue('800');
  const dragged = Number(await field(page, 'Centre').inputValue());
  await choose(page, 'From right');
  await expect(field(page, 'Centre')).toHaveValue(String(2400 - dragged));
});

test('a hob typed at the size that it started with is sized', async ({ page }) => {
  await choose(page, 'Hob');
  await touch(page, 'Side C');
  await retype(page, 'Width', 560);
  await tap(page, 'Next', 'Validate');
  await expect(page.getByRole('dialog')).toContainText('still at its starting depth');
  await tap(page, 'Close');
  await key(page, 490);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).not.toContainText('starting');
});

test('a second tap hole stands beside the first, and is selected', async ({ page }) => {
  await touch(page, 'Side C');
  await key(page, 900);
  await tap(page, 'More for this cut-out', 'Add a tap hole');
  await expect(field(page, 'Diameter')).toBeVisible();
  await expect(field(page, 'Centre')).toHaveValue('1000');
  await tap(page, 'More for this cut-out', 'Add a tap hole');
  await expect(field(page, 'Centre')).toHaveValue('800');
  await expect(pieceState(page)).toContainText('Closed · 1.68 m²');
});

test('an oval undermount is chosen before the tap, and its size is offered again', async ({ page }) => {
  await choose(page, 'Sink');
  for (const name of ['Undermount', 'Oval']) await tick(page, name);
  await touch(page, 'Side C');
  await enter(page, 600, null, 430);
  await key(page, 350);
  await tap(page, 'Done');

  await choose(page, 'Cut-out');
  await choose(page, 'Sink');
  for (const name of ['Undermount', 'Oval']) await expect(page.getByRole('checkbox', { name })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /×/ })).toHaveText(['430 × 350']);
  await tick(page, '430 × 350');
  await touch(page, 'Side C');
  await key(page, 1800);
  await expect(field(page, 'Width')).toHaveValue('430');
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).not.toContainText('starting');
  await tap(page, 'Close');
  await expect(button(page, 'Undermount sink 2')).toBeVisible();

  await tap(
    page,
    'More for this cut-out',
    'Make it an inset sink',
    'More for this cut-out',
    'Make it a rectangle',
  );
  await expect(field(page, 'Radius')).toHaveValue('10');
  await expect(picture(page)).toContainText('Sink');
});
