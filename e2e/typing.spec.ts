import { expect, test, type Page } from '@playwright/test';

import { drawRectangle, enter } from './support/drawing';
import { chooseFiles, heading, openStep, startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { button, field, openTab, settled, tap } from './support/touch';

/** Restarts the app once this text is stored, with no blur and no warning. */
async function restart(page: Page, stored: string) {
  await expect.poll(async () => Object.values(await storedDocuments(page)).join()).toContain(stored);
  await page.reload();
}

async function retype(page: Page, label: string, text: string) {
  await field(page, label).selectText();
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => page.goto('/'));

test('material and thickness are stored while their field still has the focus', async ({ page }) => {
  await startProject(page, 'Rossi');
  await openStep(page, 'Info');
  await retype(page, 'Material', 'Carrara');
  await restart(page, 'Carrara');
  await tap(page, /^Kitchen top/);
  await openStep(page, 'Info');
  await retype(page, 'Thickness (mm)', '35');
  await restart(page, '"thicknessMm":35');
  await expect(button(page, /^Kitchen top/)).toContainText('Carrara 35 mm');
});

test('a thickness of 12.5 is refused, and the field shows what is stored', async ({ page }) => {
  await startProject(page, 'Rossi');
  await openStep(page, 'Info');
  await retype(page, 'Thickness (mm)', '12.5');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('whole millimetres');
  await expect(field(page, 'Thickness (mm)')).toHaveValue('20');
  await tap(page, 'Go back');
  await expect(page.getByRole('dialog')).toContainText('Thickness (mm) was not changed');
  await tap(page, 'OK');
  await expect(button(page, /^Kitchen top/)).toContainText('20 mm');
});

test('backspacing through a name leaves the name, not its first letter', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await tap(page, /^More for/);
  await field(page, 'Name').fill('Island');
  await field(page, 'Name').blur();
  await field(page, 'Name').press('End');
  for (let left = 'Island'.length; left > 0; left--) await page.keyboard.press('Backspace');
  await field(page, 'Note for production').fill('Fragile');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await restart(page, 'Fragile');
  await tap(page, /^Kitchen top/);
  await expect(button(page, /^Island,/)).toBeVisible();
});

test('half-filled forms come back after a restart, and not once saved or discarded', async ({ page }) => {
  await tap(page, 'Add');
  await field(page, 'Name').fill('Weber');
  await field(page, 'E-mail').fill('weber@exa');
  await restart(page, 'weber@exa');
  await tap(page, 'New project');
  await field(page, 'Client name').fill('Ross');
  await restart(page, 'Ross');
  await openTab(page, 'Prices');
  await tap(page, 'Add a price');
  await field(page, /^Price per/).fill('152,');
  await restart(page, '152,');
  await openTab(page, 'Settings');
  await field(page, 'Production e-mail').fill('saw@exa');
  await restart(page, 'saw@exa');

  await openTab(page, 'Settings');
  await expect(field(page, 'Production e-mail')).toHaveValue('saw@exa');
  await expect(page.getByRole('alert')).toContainText('Enter one e-mail address');
  await field(page, 'Production e-mail').fill('saw@example.com');
  await openTab(page, 'Prices');
  await tap(page, 'Add a price');
  await expect(field(page, /^Price per/)).toHaveValue('152,');
  await tap(page, 'Go back', 'Discard');
  await openTab(page, 'Library');
  await tap(page, 'Add');
  await expect(field(page, 'E-mail')).toHaveValue('weber@exa');
  await field(page, 'E-mail').clear();
  await tap(page, 'Save client');
  await expect(heading(page, 'Weber')).toBeVisible();
  await tap(page, 'Go back', 'New project');
  await expect(field(page, 'Client name')).toHaveValue('Ross');
  await tap(page, 'Next');
  await expect.poll(async () => JSON.parse((await storedDocuments(page)).drafts).value).toEqual({});
});

test('a half-typed quote line comes back after a restart', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await tap(page, /^Quote/, 'Add a line');
  await field(page, 'Description').fill('Crane hi');
  await restart(page, 'Crane hi');
  await tap(page, /^Kitchen top/, /^Quote/, 'Add a line');
  await expect(field(page, 'Description')).toHaveValue('Crane hi');
});

test('a half-made slab calibration is still there after Back', async ({ page }) => {
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await openStep(page, 'Slab');
  await chooseFiles(page, 'Take photo');
  await expect(heading(page, 'Calibrate')).toBeVisible();
  for (const part of [0.3, 0.7]) {
    await settled(page);
    const canvas = (await page.getByRole('group', { name: 'Slab calibration' }).boundingBox())!;
    await page.touchscreen.tap(canvas.x + canvas.width * part, canvas.y + canvas.height * part);
  }
  await enter(page, 3200);
  await tap(page, 'Go back', /^Slab 1/);
  await expect(field(page, 'Slab width')).toHaveValue('3200');
});
