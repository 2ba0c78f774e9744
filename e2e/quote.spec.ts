import { expect, test, type Page } from '@playwright/test';

import { drawRectangle, touch } from './support/drawing';
import { openStep, startProject } from './support/library';
import { enterPrices } from './support/package';
import { button, choose, field, openTab, tap } from './support/touch';

const totals = (page: Page) => page.getByRole('group', { name: 'Totals' });
const status = (page: Page, name: string) =>
  page.getByText(`Kitchen top · ${name}`).filter({ visible: true });

async function quoteRectangle(page: Page) {
  await enterPrices(page, '22 %', '150', '20');
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await tap(page, 'Quote, €505.08');
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 2: a 3000 × 600 rectangle is closed and reviews as 1.80 m²', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await expect(button(page, /, Closed/)).toBeVisible();
  await openStep(page, 'Review');
  await expect(page.getByRole('group', { name: 'Area m²: 1.80' })).toBeVisible();
});

test('acceptance 3: the rectangle is quoted at 505.08', async ({ page }) => {
  await quoteRectangle(page);
  await expect(button(page, 'Straight cut, 7.20 m × 20.00, 144.00')).toBeVisible();
  await expect(button(page, 'Area, 1.80 m² × 150.00, 270.00')).toBeVisible();
  await expect(totals(page)).toHaveText('Subtotal414.00Tax 22%91.08Total€505.08');
});

test('acceptance 4: a mitre adds a 45° line and takes the status back until the quote is saved', async ({
  page,
}) => {
  await quoteRectangle(page);
  await tap(page, 'Save quote', 'Go back');
  await expect(status(page, 'quoted')).toBeVisible();
  await tap(page, /, Closed/);
  await touch(page, 'Side B');
  await choose(page, '45° mitre');
  await tap(page, 'Go back');
  await expect(status(page, 'measured')).toBeVisible();

  await tap(page, 'Quote, €490.44');
  await expect(page.getByText(/This quote is stale/)).toBeVisible();
  await tap(page, '45° cut, 0.60 m, no price yet, tap to set');
  await field(page, /^Price per m,/).fill('45');
  await tap(page, 'Done');
  await expect(button(page, '45° cut, 0.60 m × 45.00, 27.00')).toBeVisible();
  await tap(page, 'Save quote', 'Go back');
  await expect(status(page, 'quoted')).toBeVisible();
});

test('a quantity is traced, overridden and reset, and a discount added and deleted', async ({ page }) => {
  await quoteRectangle(page);
  await tap(page, /^Straight cut/);
  await expect(page.getByRole('dialog')).toContainText('A 3000');
  await field(page, 'Quantity, m').fill('eight');
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('between 0 and 10,000');
  await field(page, 'Quantity, m').fill('8,5');
  await tap(page, 'Done');
  await expect(button(page, 'Straight cut, 8.50 m × 20.00 · drawn 7.20 m, 170.00')).toBeVisible();
  await tap(page, 'Reset Straight cut', 'Add a line');

  await field(page, 'Description').fill('Discount');
  await field(page, 'Unit price').fill('14');
  await page.getByRole('checkbox', { name: 'Take off as a discount' }).tap();
  await tap(page, 'Save line');
  await expect(totals(page)).toContainText('€488.00');
  await tap(page, /^Discount,/, 'Delete line', 'Delete');
  await expect(totals(page)).toContainText('€505.08');
});

test('an accepted quote keeps its price, and its working type cannot be deleted', async ({ page }) => {
  await quoteRectangle(page);
  await tap(page, 'Mark accepted', 'Go back', 'Go back');
  await openTab(page, 'Prices');
  await tap(page, /^Area/, 'Delete price');
  await expect(page.getByRole('dialog')).toContainText('Kitchen top (Rossi)');
  await tap(page, 'OK');
  await field(page, /^Price per/).fill('200');
  await tap(page, 'Save price');
  await openTab(page, 'Library');
  await tap(page, 'Kitchen top, Rossi, accepted', 'Quote, €505.08', 'Update', 'Update prices');
  await expect(totals(page)).toContainText('€614.88');
});
