import { expect, test } from '@playwright/test';

import { drawRectangle, enter } from './support/drawing';
import { openStep, startProject } from './support/library';
import { button, choose, field, key, openTab, tap } from './support/touch';

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => page.goto('/'));

test('two flights share their sizes, and a slip in either is caught', async ({ page }) => {
  await startProject(page, 'Rossi', () => choose(page, '40 mm'));
  await tap(page, 'Stair');
  await enter(page, 260);
  await expect(page.getByRole('alert').last()).toContainText('the tread’s thickness');
  await enter(page, null, null, 35, 3, 950, 260);
  await key(page, 182);
  await tap(page, 'Next step');
  await page.getByRole('checkbox', { name: 'A riser stands on the last tread' }).tap();
  await tap(page, 'Add to the project', 'Stair', 'New step');
  await enter(page, 940, 260);
  await key(page, 181);
  await tap(page, 'Next step');
  await key(page, 94);
  await tap(page, 'Add to the project');
  await expect(page.getByText('Step 2 has a width of 94 mm')).toBeVisible();
  await tap(page, 'Cancel', 'Delete step 2', 'Delete', 'Same', 'Add to the project');
  await expect(button(page, /, Closed · /)).toHaveText([
    /Tread 1950 × 315/,
    /Riser 1950 × 139/,
    /Tread 2940 × 315/,
    /Tread 3940 × 295/,
    /Riser 2940 × 138/,
    /Riser 3940 × 138/,
  ]);
});

test('accepting and exporting ask about a list that was never added', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 900, 600);
  await tap(page, 'List of rectangles');
  await enter(page, 1210, 400);
  await tap(page, 'Go back', /^Quote,/, 'Mark accepted');
  await expect(page.getByRole('dialog')).toContainText('has not been added');
  await tap(page, 'Cancel', 'Go back');
  await openStep(page, 'Review');
  await tap(page, 'Export DXF', /^The list of rectangles has not been added/, 'Add to the project');
  await expect(page.getByRole('group', { name: 'Pieces: 2' })).toBeVisible();
});

test('work per metre, the last kind of price in its list, is offered along an edge and not on a whole piece', async ({
  page,
}) => {
  await openTab(page, 'Prices');
  await tap(page, 'Add a price', /^Applies to/, 'Other work');
  await field(page, 'Name').fill('Drip groove');
  await choose(page, 'Per m');
  await field(page, /^Price/).fill('10');
  await tap(page, 'Save price');
  await openTab(page, 'Library');
  await startProject(page, 'Rossi');
  await tap(page, 'List of rectangles', /name, stone and edges$/);
  const groove = page.getByRole('checkbox', { name: 'Drip groove' });
  await groove.tap();
  await tap(page, 'Close');
  await enter(page, 2400, 300);
  await tap(page, 'Add to the project');
  await expect(button(page, 'Quote, €24.00')).toBeVisible();
  await tap(page, 'More for Worktop 1');
  await expect(page.getByText('Work per metre goes on a side.')).toBeVisible();
  await expect(groove).toBeHidden();
});
