import { expect, test, type Page } from '@playwright/test';

import { addPhoto, chooseFiles, heading, openStep, startProject, testPhoto } from './support/library';
import { storedDocuments, storedFiles } from './support/stored';
import { button, choose, field, openTab, tap } from './support/touch';

const NO_CLIENTS = 'No clients yet – add one';

async function expectCounts(page: Page, clients: number, workings: number, contracts: number) {
  for (const name of [`Clients, ${clients}`, `Workings, ${workings}`, `Contracts, ${contracts}`])
    await expect(button(page, name)).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: a fresh install shows the empty states of the Library and the Prices', async ({
  page,
}) => {
  await expect(page.getByText(NO_CLIENTS, { exact: true })).toBeVisible();
  await expect(button(page, 'Add')).toBeVisible();
  await expectCounts(page, 0, 0, 0);
  await openTab(page, 'Prices');
  await expect(page.getByText('Add your first working price.', { exact: true })).toBeVisible();
});

test('acceptance 11: deleting a client removes its projects, photos and files', async ({ page }) => {
  await startProject(page, 'Weber');
  await openStep(page, 'Photos');
  await addPhoto(page);
  await tap(page, 'Go back');
  // A photo and its small copy.
  await expect.poll(() => storedFiles(page)).toHaveLength(2);
  const webersFiles = await storedFiles(page);

  await tap(page, 'Clients, 1', 'Add client');
  await field(page, 'Name').fill('Rossi');
  await tap(page, 'Save client');
  for (const title of ['Rossi kitchen', 'Rossi stairs']) {
    await tap(page, 'New project');
    await field(page, 'Title').fill(title);
    await openStep(page, 'Photos');
    await addPhoto(page);
    await tap(page, 'Go back');
    await expect(button(page, `${title}, draft`)).toBeVisible();
  }
  await expect.poll(() => storedFiles(page)).toHaveLength(6);

  await tap(page, 'Delete client', 'Cancel');
  await expect(button(page, 'Rossi stairs, draft')).toBeVisible();
  await tap(page, 'Delete client', 'Delete');
  await expect(heading(page, 'Clients')).toBeVisible();
  await tap(page, 'Go back');
  await expectCounts(page, 1, 1, 0);
  await expect(page.getByText(/Rossi/)).toHaveCount(0);

  expect(await storedFiles(page)).toEqual(webersFiles);
  const documents = await storedDocuments(page);
  expect(Object.keys(documents).filter((key) => /^(client|project):/.test(key))).toHaveLength(2);
  expect(JSON.stringify(documents)).not.toContain('Rossi');
  await page.reload();
  await expectCounts(page, 1, 1, 0);
});

test('the client form names its faults, and asks before typed text is lost', async ({ page }) => {
  await tap(page, 'Add');
  await field(page, 'E-mail').fill('rossi@');
  await tap(page, 'Save client');
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', /Enter one e-mail address/]);
  await tap(page, 'Go back', 'Cancel');
  await field(page, 'Name').fill(' <b>O’Neil & Söhne</b> ');
  await field(page, 'E-mail').fill('Ann <ann@example.com>');
  await tap(page, 'Save client');
  await expect(heading(page, '<b>O’Neil & Söhne</b>')).toBeVisible();
  await expect(page.getByText('ann@example.com', { exact: true })).toBeVisible();

  await tap(page, 'Edit client');
  await field(page, 'Phone').fill('555');
  await tap(page, 'Go back', 'Discard', 'Edit client');
  await expect(field(page, 'Phone')).toHaveValue('');
  await field(page, 'Phone').fill('+39 055 123');
  await tap(page, 'Save client');
  await expect(page.getByText('+39 055 123')).toBeVisible();
});

test('search ignores case and accents, and finds projects by client, material and address', async ({
  page,
}) => {
  await startProject(page, 'Müller');
  await openStep(page, 'Info');
  await field(page, 'Site address').fill('Große Straße 4');
  await field(page, 'Material').fill('Nero Marquiña');
  await tap(page, 'Go back');
  await startProject(page, 'Rossi');
  await tap(page, 'Go back');

  const search = field(page, 'Search clients and projects');
  await search.fill('MULLER');
  await expect(button(page, /Müller/)).toHaveCount(2);
  await expect(button(page, /Rossi/)).toHaveCount(0);
  await search.fill('strasse marquina');
  await expect(button(page, /Müller/)).toHaveCount(1);
  await search.fill('granite');
  await expect(page.getByText(/Nothing found/)).toBeVisible();
  await tap(page, 'Clear search');
  await expectCounts(page, 2, 2, 0);
});

test('project info is checked, a contract is filed under Contracts, and a project can be deleted', async ({
  page,
}) => {
  await startProject(page, 'Rossi');
  await tap(page, 'Back', 'Type: Kitchen top', 'Staircase', 'Folder: Working', 'Contract');
  await expect(field(page, 'Title')).toHaveValue('Staircase');
  await field(page, 'Thickness (mm)').fill('0');
  await field(page, 'Thickness (mm)').blur();
  await expect(page.getByRole('alert')).toHaveText(/between 1 and 500 mm/);
  await field(page, 'Thickness (mm)').fill('3 cm');
  await field(page, 'Thickness (mm)').blur();
  await expect(page.getByRole('radio', { name: '30 mm' })).toBeChecked();
  await choose(page, '40 mm');
  await tap(page, 'Go back');
  await expectCounts(page, 1, 0, 1);

  await tap(page, 'Contracts, 1');
  await expect(button(page, 'Staircase, Rossi, draft')).toContainText('40 mm');
  await tap(page, 'Staircase, Rossi, draft');
  await expect(heading(page, 'Pieces')).toBeVisible();
  await openStep(page, 'Info');
  await tap(page, 'Delete project', 'Delete');
  await expect(page.getByText(/No contracts yet/)).toBeVisible();
  await tap(page, 'Go back');
  await expectCounts(page, 1, 0, 0);
});

test('a new project does not make a second client of one that is known', async ({ page }) => {
  await startProject(page, 'Müller');
  await tap(page, 'Go back', 'New project', 'Next');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Client name').fill('muller ');
  await tap(page, 'Next', 'Use this client');
  await expect(heading(page, 'Project info')).toBeVisible();
  await tap(page, 'Go back', 'New project', 'Müller');
  await expect(heading(page, 'Project info')).toBeVisible();
  await tap(page, 'Go back');
  await expectCounts(page, 1, 3, 0);
});

test('photos are shrunk, captioned, reordered and deleted, and a bad file is refused', async ({ page }) => {
  await startProject(page, 'Rossi');
  await tap(page, 'Next');
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') };
  await chooseFiles(page, 'Choose photo', [testPhoto(1500, 3000), broken, testPhoto(400, 300)]);
  await expect(page.getByRole('alert')).toHaveText(
    /2 of 3 photos added. That file could not be read as a photo/,
  );
  const sizes = () =>
    page
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((i) => [i.naturalWidth, i.naturalHeight]));
  await expect.poll(sizes).toEqual([
    [1024, 2048],
    [400, 300],
  ]);

  await field(page, 'Caption 1').fill('Window wall');
  await field(page, 'Caption 2').fill('Sink base');
  await tap(page, 'Move photo 2 up');
  await expect(field(page, 'Caption 1')).toHaveValue('Sink base');
  await tap(page, 'Delete photo 1', 'Delete');
  await expect.poll(() => storedFiles(page)).toHaveLength(2);

  await page.reload();
  await tap(page, 'Kitchen top, Rossi, draft');
  await openStep(page, 'Photos');
  await expect(field(page, 'Caption 1')).toHaveValue('Window wall');
  await expect.poll(sizes).toEqual([[1024, 2048]]);
});

test('settings take input as typed, keep the old value for a bad one, and survive a reload', async ({
  page,
}) => {
  await openTab(page, 'Settings');
  await field(page, 'Company name').fill('Marmi Bianchi');
  await field(page, 'Default tax (%)').fill('7,7 %');
  await field(page, 'Production e-mail').fill('saw@example.com');
  await field(page, 'Valid for (days)').fill('0');
  await field(page, 'Terms').fill('Half on order.');
  await expect(page.getByRole('alert')).toHaveText(/between 1 and 365/);
  await expect.poll(async () => (await storedDocuments(page)).settings).toContain('Half on order.');
  await page.reload();
  await openTab(page, 'Settings');
  await expect(field(page, 'Company name')).toHaveValue('Marmi Bianchi');
  await expect(field(page, 'Default tax (%)')).toHaveValue('7.7');
  await expect(field(page, 'Production e-mail')).toHaveValue('saw@example.com');
  await expect(field(page, 'Valid for (days)')).toHaveValue('30');
});
