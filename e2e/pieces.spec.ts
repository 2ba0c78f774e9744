import { expect, test, type Page } from '@playwright/test';

import { drawRectangle, enter, retype } from './support/drawing';
import { pairSimulatedMeter, sendReading } from './support/laser';
import { heading, openStep, startProject } from './support/library';
import { downloaded } from './support/package';
import { storedDocuments } from './support/stored';
import { button, doubleTap, field, key, tap } from './support/touch';

const pieces = (page: Page) => button(page, /, Closed · /);

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => page.goto('/'));

test('copies come in order, numbered on and in brackets, and pieces can be reordered', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 900, 300);
  await tap(page, 'More for Worktop');
  await field(page, 'Name').fill('W1');
  await field(page, 'Copies').fill('2');
  await tap(page, 'Duplicate', 'More for W1', 'Duplicate');
  await expect(pieces(page)).toHaveText([/W1900 × 300/, /W2\(900\) × \(300\)/, /W3\(/, /W4\(/]);
  await tap(page, 'More for W4', 'Move up', 'Move up', 'Close');
  await expect(pieces(page)).toHaveText([/W1/, /W4/, /W2/, /W3/]);
});

test('a copy of a piece with a long name keeps its number in its layer', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 900, 300);
  await tap(page, 'More for Worktop');
  await field(page, 'Name').fill('Main staircase, first flight, tread 11');
  await tap(page, 'Duplicate');
  await openStep(page, 'Review');
  const { bytes } = await downloaded(page, 'Export DXF', 'Export anyway');
  expect(bytes.toString()).toMatch(/P01_MAIN_\w+_TREAD_11\r[^]*P02_MAIN_\w+_TREAD_12\r/);
});

test('backspacing through a name leaves the old name', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 900, 300);
  await tap(page, 'More for Worktop');
  await field(page, 'Name').press('End');
  for (let left = 'Worktop'.length; left > 0; left--) await page.keyboard.press('Backspace');
  await tap(page, 'Close', 'OK');
  await expect(button(page, /^Worktop, Closed/)).toBeVisible();
});

test('a piece takes its own stone and quantity, each one step of undo', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 1000, 500);
  await tap(page, 'More for Worktop');
  await field(page, 'Material').pressSequentially('Nero');
  await field(page, /^Quantity/).tap();
  await page.keyboard.type('12');
  await tap(page, 'Close');
  await expect(pieces(page)).toHaveText(/1000 × 500 · quantity 12 · Nero 20 mm\s+Closed · 6.00 m²/);
  await tap(page, 'Undo', 'Undo');
  await expect(pieces(page)).toHaveText(/1000 × 500\s+Closed · 0.50 m²/);
});

test('a rise under the tread’s thickness is named, and the list outlives a restart', async ({ page }) => {
  await startProject(page, 'Rossi');
  await tap(page, 'Stair');
  await enter(page, 30, null, null, null, 900, 270);
  await key(page, 18);
  await tap(page, 'Add to the project');
  await expect(page.getByRole('alert').last()).toContainText('Step 1: a rise of 18 mm leaves no riser');
  await expect.poll(async () => Object.values(await storedDocuments(page)).join()).toContain('"riseMm":18');
  await page.reload();
  await tap(page, /^Kitchen top/, 'Continue', /^900 · going 270/);
  await retype(page, 'Rise', 180);
  await tap(page, 'Add to the project');
  await expect(pieces(page)).toHaveText([/Tread 1900 × 300 · 30 mm/, /Riser 1900 × 148/]);
  await expect(button(page, 'Continue')).toBeHidden();
});

test('a meter’s reading starts the next row with the other figures kept', async ({ page }) => {
  await pairSimulatedMeter(page);
  await startProject(page, 'Rossi', () => tap(page, /^Type:/, 'Window'));
  await tap(page, 'List of rectangles');
  for (const mm of [1240, 220, 940, 555, 620]) await sendReading(page, mm);
  await tap(page, 'Delete row 3', 'Delete', 'Add to the project');
  await expect(pieces(page)).toHaveText([/Sill 11240 × 220/, /Sill 2940 × 220/, /Sill 3620 × 220/]);
});

test('a double tap on a button that changes the screen is one action', async ({ page }) => {
  const twice = async (name: string, title: string) => {
    await doubleTap(button(page, name));
    await expect(heading(page, title).or(button(page, title))).toBeVisible();
  };
  await twice('New project', 'New project');
  await field(page, 'Client name').fill('Rossi');
  await twice('Next', 'Project info');
  await twice('Next', 'Pieces');
  await twice('Rectangle', 'Validate');
  await twice('Go back', 'Pieces');
  await expect(pieces(page)).toHaveCount(1);
  await twice('Next', 'Photos');
  await twice('Back', 'Pieces');
});
