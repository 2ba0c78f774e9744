import { expect, test, type Page } from '@playwright/test';

import { enter, picture, pieceState, placeOf, readLengths, retype, touch } from './support/drawing';
import { openStep, startProject } from './support/library';
import { openWithPrices } from './support/real-jobs';
import { storedDocuments } from './support/stored';
import { button, choose, field, key, slide, tap } from './support/touch';

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).tap();

async function storedSides(page: Page, figure: string) {
  const [, text] = Object.entries(await storedDocuments(page)).find(([name]) => name.startsWith('project:'))!;
  return JSON.parse(text).value.pieces[0]?.segments.map((segment) => segment[figure]);
}

test.beforeEach(async ({ page }) => {
  await openWithPrices(page, 'stone-kitchen');
  await startProject(page, 'Rossi');
});

test('a profile and extra work lie one tap behind Polished, and a drop beside a mitre', async ({ page }) => {
  await tap(page, 'Rectangle');
  await choose(page, 'Polished');
  await enter(page, 2000);
  await choose(page, 'Polished');
  await key(page, 900);
  await choose(page, 'Polished');
  await tick(page, 'Drip groove');
  await tick(page, 'Ogee');
  await tap(page, 'Same on every polished side');
  await expect(picture(page)).toContainText('Ogee');
  await tap(page, 'Next');
  await choose(page, '45° mitre');
  await retype(page, 'Drop', 60);
  await tap(page, 'Next');
  await expect.poll(() => storedSides(page, 'dropMm')).toEqual([undefined, undefined, 60, undefined]);
  expect(await storedSides(page, 'profile')).toEqual(['Ogee', 'Ogee', undefined, undefined]);
  expect(await storedSides(page, 'extras')).toEqual([undefined, ['Drip groove'], undefined, undefined]);
});

test('a bowed front takes an overhang, and a drop on it is refused by name', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
  await tap(page, 'More for this side', 'Curve', 'More for this side', 'Overhang');
  await key(page, 30);
  await choose(page, '45° mitre');
  await retype(page, 'Drop', 60);
  await tap(page, 'Next');
  await expect(page.getByRole('alert')).toContainText(/side C/i);
  await expect.poll(() => storedSides(page, 'allowanceMm')).toEqual([undefined, undefined, 30, undefined]);
});

test('the depth of a U’s back run is typed, and holds when the arms are measured after it', async ({
  page,
}) => {
  await tap(page, 'U-shape');
  await touch(page, 'Side E');
  await retype(page, 'Depth', 650);
  await touch(page, 'Side A');
  await enter(page, 3400, 2100, 620, null, null, null, 635, 1870);
  expect(await readLengths(page)).toEqual([3400, 2100, 620, 1450, 2145, 1220, 635, 1870]);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).not.toContainText('has not been measured');
});

test('a pan that starts on a corner which is not selected only pans', async ({ page }) => {
  await tap(page, 'Rectangle');
  const corner = await placeOf(page, 'Corner B/C');
  await slide(page, [[corner, { x: corner.x - 60, y: corner.y }]]);
  await expect(button(page, 'Fit to view')).toBeVisible();
  await expect(pieceState(page)).toContainText('Closed · 1.20 m²');
  expect((await placeOf(page, 'Corner B/C')).x).toBeLessThan(corner.x - 45);
});

test('Undo among the legs of an angle shows what is stored, and erases no other measurement', async ({
  page,
}) => {
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
  await touch(page, 'Corner D/A');
  await tap(page, 'More for this corner', 'Angle from two legs');
  await enter(page, 600);
  await tap(page, 'Undo');
  await expect(field(page, 'Leg on D')).toHaveValue('1000');
  await expect(picture(page)).toContainText('B 600');

  await enter(page, 500, 500);
  await key(page, 710);
  await retype(page, 'Leg on D', 510);
  await tap(page, 'Next', 'Undo');
  await expect(field(page, 'Leg on D')).toHaveValue('500');
  await expect(field(page, 'Across')).toHaveValue('710');
  await tap(page, 'Undo');
  await expect(field(page, 'Across')).toHaveValue('');
});

test('in Type the sides, a typed length is kept by Back and by Previous', async ({ page }) => {
  await tap(page, 'Freeform', 'Type the sides');
  await key(page, 3000);
  await tap(page, 'Previous', 'Type the sides');
  await key(page, 600);
  await tap(page, 'Go back');
  await expect.poll(() => storedSides(page, 'measuredMm')).toEqual([3000, 600]);
});

test('the keypad can type the remedy for an ambiguous length, and a meter can type inches', async ({
  page,
}) => {
  await tap(page, 'Rectangle');
  await enter(page, 2.345);
  await expect(page.getByRole('alert')).toContainText(/ambiguous.* 2345/);
  await enter(page, 2345);
  await page.keyboard.type('2\' 1 1/2"\n');
  await expect(pieceState(page)).toContainText('Closed · 1.519 m²');
  expect(await readLengths(page)).toEqual([2345, 647.7, 2345, 647.7]);
});

test('exporting a DXF with copies that were never measured asks first', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
  await pieceState(page).tap();
  await tap(page, 'Duplicate', 'Go back');
  await openStep(page, 'Review');
  await tap(page, 'Export DXF');
  await expect(page.getByRole('dialog')).toContainText(/has not been measured.*Worktop 2/);
});
