import { expect, test } from '@playwright/test';

import { drawRectangle } from './support/drawing';
import { chooseFiles, heading, openStep, startProject, testPhoto } from './support/library';
import { storedDocuments } from './support/stored';
import { button, field, openTab, tap } from './support/touch';

test.beforeEach(({ page }) => page.goto('/'));

test('search finds a phone number with other spacing, the end of a long address, and notes', async ({
  page,
}) => {
  await tap(page, 'Add');
  await field(page, 'Name').fill('Rossi');
  await field(page, 'Phone').fill('+39 055 123 4567');
  await field(page, 'Notes').fill('Ring the neighbour first');
  await tap(page, 'Save client', 'New project');
  await field(page, 'Site address').fill(`${'Past the church and up the hill, '.repeat(20)}Fiesole`);
  await tap(page, 'Next');
  await drawRectangle(page, 3000, 600);
  await tap(page, /^More for/);
  await field(page, 'Note for production').fill('Bookmatch the veins');
  await tap(page, 'Close', 'Go back', 'Go back');
  await expect.poll(async () => (await storedDocuments(page)).head).toContain('"dirty":[]');
  await page.reload();

  for (const [query, found] of [
    ['granite', 0],
    ['0551 23-45 67', 2],
    ['fiesole', 1],
    ['neighbour', 2],
    ['bookmatch', 1],
  ] as const) {
    await field(page, 'Search clients and projects').fill(query);
    await expect(button(page, /Rossi/)).toHaveCount(found);
  }
});

test('a sketch is on the page of its client or project, and goes with a project that is moved', async ({
  page,
}) => {
  await startProject(page, 'Rossi');
  await tap(page, 'Go back');
  await openTab(page, 'Sketch');
  for (const owner of ['Rossi', 'Kitchen top, Rossi']) {
    await chooseFiles(page, 'Take photo');
    await tap(page, /^Save to/);
    await tap(page.getByRole('dialog'), owner);
    await tap(page, 'Go back');
  }
  await openTab(page, 'Library');
  await tap(page, 'Clients, 1', 'Rossi');
  await expect(button(page, /^Sketch of/)).toHaveCount(1);
  await tap(page, /^Kitchen top/);
  await openStep(page, 'Info');
  await tap(page, 'Move to another client');
  await field(page, 'Client name').fill('Weber');
  await tap(page, 'Move');
  await expect(button(page, 'Edit client Weber')).toBeVisible();
  await tap(page, 'Go back');
  await expect(page.getByText(/No projects yet/)).toBeVisible();

  await tap(page, 'Delete client', 'Delete', 'Weber', /^Kitchen top/);
  await openStep(page, 'Photos');
  await expect(button(page, /^Sketch of/)).toHaveCount(1);
  await page.reload();
  await openTab(page, 'Sketch');
  await expect(button(page, /^Sketch of/)).toContainText('Weber · Kitchen top');
});

test('a client added twice is offered the one that there is, which gains the new details', async ({
  page,
}) => {
  await startProject(page, 'Anna Rossi');
  await tap(page, 'Go back', 'Clients, 1', 'Add client');
  await field(page, 'Name').fill('rossi, anna');
  await field(page, 'Phone').fill('055 123 4567');
  await tap(page, 'Save client', 'Use this client');
  await expect(heading(page, 'Anna Rossi')).toBeVisible();

  await tap(page, 'Go back', 'Add client');
  await field(page, 'Name').fill('Marco Rossi');
  await field(page, 'Phone').fill('+39 0551234567');
  await tap(page, 'Save client');
  await expect(page.getByRole('dialog')).toContainText('055 123 4567');
  await tap(page, 'Add another client', 'Go back', 'Go back');
  await expect(button(page, 'Clients, 2')).toBeVisible();
});

test('a bad photo is reported even if Photos was left at once', async ({ page }) => {
  await startProject(page, 'Rossi');
  await openStep(page, 'Photos');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose photo');
  await openStep(page, 'Info');
  await (await chooser).setFiles({ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('none') });
  await expect(page.getByRole('dialog')).toContainText('could not be read as a photo');
});

test('a photo added to a long list comes into view', async ({ page }) => {
  await startProject(page, 'Rossi');
  await openStep(page, 'Photos');
  await chooseFiles(page, 'Choose photo', Array(40).fill(testPhoto(40, 30)));
  await expect(button(page, 'View photo 40')).toBeInViewport({ ratio: 0.9, timeout: 60_000 });
  await openStep(page, 'Info');
  await openStep(page, 'Photos');
  await expect(button(page, 'View photo 1')).toBeInViewport();
  await chooseFiles(page, 'Take photo', testPhoto(40, 30));
  await expect(button(page, 'View photo 41')).toBeInViewport({ ratio: 0.9 });
});

test('the project form offers the stones of the price list', async ({ page }) => {
  await openTab(page, 'Prices');
  await tap(page, 'Add a price');
  await field(page, 'For material').fill('Carrara');
  await field(page, /^Thickness/).fill('30');
  await field(page, /^Price per/).fill('210');
  await tap(page, 'Save price');
  await openTab(page, 'Library');
  await startProject(page, 'Rossi');
  await openStep(page, 'Info');
  await field(page, 'Material').fill('car');
  await tap(page, 'Carrara 30 mm');
  await expect(field(page, 'Material')).toHaveValue('Carrara');
  await expect(field(page, 'Thickness (mm)')).toHaveValue('30');
});
