import { expect, test, type Page } from '@playwright/test';

import { refreshLibrary } from '@/lib/data/storage/library';
import { startJobStore } from '@/testing/job-store';
import { readJob } from '@/testing/jobs';

import { drawRectangle } from './support/drawing';
import { heading, openStep, startProject } from './support/library';
import { plantDocuments, storedDocuments } from './support/stored';
import { button, field, tap } from './support/touch';

const stored = async (page: Page) => JSON.stringify(await storedDocuments(page));

/** Makes the browser refuse every write, as it does when its disk is full. */
const fillDisk = (page: Page, full: boolean) =>
  page.evaluate((full) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & { realPut?: IDBObjectStore['put'] };
    store.realPut ??= store.put;
    store.put = full
      ? () => {
          throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        }
      : store.realPut;
  }, full);

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
});

test('a reload in the middle of the wizard keeps the draft', async ({ page }) => {
  await drawRectangle(page, 3000, 600);
  await openStep(page, 'Info');
  await field(page, 'Title').fill('Utility room');
  await expect.poll(() => stored(page)).toContain('Utility room');
  await page.reload();
  await tap(page, 'Utility room, Rossi, measured');
  await expect(heading(page, 'Pieces')).toBeVisible();
  await expect(page.getByText(/1\.80 m²/i).first()).toBeVisible();
});

test('going to the background in mid-edit stores the edit and its row', async ({ page }) => {
  await openStep(page, 'Info');
  await field(page, 'Title').fill('Half a tit');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect
    .poll(async () => JSON.parse((await storedDocuments(page)).head).value)
    .toMatchObject({ dirty: [], summary: { recent: [{ title: 'Half a tit' }] } });
});

test('a second tab waits, and takes over with the first one’s work', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await expect(button(second, 'New project')).toHaveCount(0);

  await page.bringToFront();
  await openStep(page, 'Info');
  await field(page, 'Title').fill('Made in the first tab');
  await expect.poll(() => stored(page)).toContain('Made in the first tab');
  await page.close();
  await expect(button(second, 'Made in the first tab, Rossi, draft')).toBeVisible();
});

test('a failed write shows an error, keeps the work, and is saved on retry', async ({ page }) => {
  await openStep(page, 'Info');
  await fillDisk(page, true);
  await field(page, 'Title').fill('Island');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await tap(page, 'Go back', 'Try again');
  await expect(button(page, 'Island, Rossi, draft')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  expect(await stored(page)).not.toContain('Island');

  await fillDisk(page, false);
  await tap(page, 'Try again');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Island, Rossi, draft')).toBeVisible();
});

async function damage(page: Page, kind: string) {
  await tap(page, 'Go back');
  await expect.poll(() => stored(page)).toContain('rows:projects');
  const key = Object.keys(await storedDocuments(page)).find((key) => key.startsWith(`${kind}:`))!;
  await plantDocuments(page, [[key, '{"format":1,"val']]);
  await page.goto('/');
  return key;
}

test('a damaged project is shown as damaged and left as it is', async ({ page }) => {
  const key = await damage(page, 'project');
  await tap(page, 'Kitchen top, Rossi, damaged');
  await expect(page.getByText(/This project is damaged/)).toBeVisible();
  await tap(page, 'Go back');
  await startProject(page, 'Weber');
  expect((await storedDocuments(page))[key]).toBe('{"format":1,"val');
});

test('the projects of a damaged client still open', async ({ page }) => {
  await damage(page, 'client');
  await tap(page, 'Kitchen top, Rossi, draft');
  await openStep(page, 'Info');
  await tap(page, 'Edit client Rossi');
  await expect(page.getByText(/This client is damaged/)).toBeVisible();
});

test('a screen that throws shows a way back, and the work is still there', async ({ page }) => {
  await tap(page, 'Go back');
  await page.evaluate(() => {
    Reflect.deleteProperty(String.prototype, 'normalize');
  });
  await field(page, 'Search clients and projects').fill('rossi');
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Back to the Library');
  await expect(button(page, 'Kitchen top, Rossi, draft')).toBeVisible();
});

test('a project is listed again after its page of the list is damaged', async ({ page }) => {
  const job = await startJobStore(readJob('parts-kitchen'));
  await job.dispatch(refreshLibrary());
  const { items } = job.stored.storage;
  const pages = [...items.keys()].filter((name) => name.startsWith('rows:projects:'));
  expect(pages).toHaveLength(1);
  items.set(pages[0], '{"form');
  await plantDocuments(page, items);
  await page.goto('/');
  await tap(page, /^Workings/);
  await expect.poll(async () => (await storedDocuments(page))[pages[0]]).toContain(job.projectId);
  await expect(button(page, /^Reference kitchen/)).toBeVisible();
});
