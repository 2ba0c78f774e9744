import { expect, test, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { saveClient } from '@/lib/data/library/clients';
import { acceptDoubts } from '@/lib/data/project/doubts';
import { addSlab, calibrateSlab } from '@/lib/data/project/slabs';
import { settingsChanged } from '@/lib/data/settings';
import { startJobStore, type JobStore } from '@/testing/job-store';
import { must, readJob } from '@/testing/jobs';

import { retype, touch } from './support/drawing';
import { openStep } from './support/library';
import { downloaded, openJob, readPdf } from './support/package';
import { storedDocuments, storedFiles } from './support/stored';
import { button, choose, field, openTab, tap } from './support/touch';

const AS_SENT = /^Sent to production, .*as it was sent\.$/;
const CHANGED = /^Sent to production, .*drawing has changed since\.$/;

/** The reference kitchen on its Review step, with nothing to ask but the saving of its quote. */
async function openKitchen(page: Page, prepare?: (job: JobStore) => unknown) {
  const job = await startJobStore(readJob('parts-kitchen'));
  job.dispatch(settingsChanged({ companyName: 'Marmi Bianchi', terms: 'Half on order.' }));
  await prepare?.(job);
  must(job.dispatch(acceptDoubts(job.projectId)));
  await openJob(page, job);
  await openStep(page, 'Review');
}

/** Shares the package that these taps lead to, and says that it was sent. */
async function send(page: Page, ...buttons: (string | RegExp)[]) {
  const { name, bytes } = await downloaded(page, ...(buttons as string[]));
  await tap(page, 'Yes, sent');
  const files = unzipSync(bytes);
  const file = (pattern: RegExp) => files[Object.keys(files).find((each) => pattern.test(each))!];
  return { names: [name, ...Object.keys(files).slice(1)], message: strFromU8(file(/Message/)), file };
}

const sendFirst = (page: Page) => send(page, 'Export / Send', 'Share instead', 'Save and send');

/** From Review and back. It changes no quantity. */
async function moveSink(page: Page) {
  await openStep(page, 'Pieces');
  await tap(page, /^Worktop, /);
  await touch(page, 'Sink');
  await retype(page, 'Setback', 80);
  await tap(page, 'Go back');
  await openStep(page, 'Review');
}

/** The text of a kept PDF, which opens in a tab of its own. */
async function openKept(page: Page, entry: RegExp, file: RegExp) {
  await page.evaluate(
    'HTMLAnchorElement.prototype.click = function () { window.opened = this.href; }; window.opened = ""',
  );
  await tap(page, entry, file);
  await page.waitForFunction('window.opened');
  await tap(page, 'Close');
  const bytes = await page.evaluate<number[]>(
    'fetch(opened).then(async (file) => [...(await file.bytes())])',
  );
  return readPdf(Uint8Array.from(bytes)).text;
}

test('a corrected drawing says what it replaces, and the first can be sent again as it was', async ({
  page,
}) => {
  await openKitchen(page);
  const first = await sendFirst(page);
  await moveSink(page);
  const second = await sendFirst(page);
  expect(second.names[1]).toBe('Rossi_Reference-kitchen_Drawing-rev-2-mm.dxf');
  expect(second.message).toMatch(
    /^Drawing revision 2 \(replaces 1\).*It replaces revision 1\.\s+Changed: P01 Worktop\r/s,
  );
  expect(readPdf(second.file(/Shop-drawings/)).text).toContain(
    'Revision 2 replaces revision 1\nChanged: P01 Worktop',
  );

  await page.reload();
  await tap(
    page,
    /^Reference kitchen/,
    /^Sent to production, .*Drawing revision 1/,
    'Send again',
    'Share instead',
  );
  await expect(page.getByRole('dialog')).toContainText('The drawing has changed since revision 1.');
  const again = await send(page, 'Send anyway');
  for (const kind of [/dxf$/, /png$/, /Shop/, /Quote/])
    expect(Buffer.compare(again.file(kind), first.file(kind))).toBe(0);
  await expect(button(page, CHANGED)).toBeVisible();
});

test('a drawing change that alters no quantity makes a new revision, to be accepted', async ({ page }) => {
  await openKitchen(page);
  await tap(page, /^Quote, /, 'Mark accepted');
  await expect(page.getByText(/^Accepted on /)).toBeVisible();
  await tap(page, 'Go back');
  await moveSink(page);
  await tap(page, /^Quote, /, 'Save quote');
  await expect(page.getByRole('heading', { name: /-001 rev\. 2$/ })).toBeVisible();
  await expect(button(page, 'Mark accepted')).toBeVisible();
  await tap(page, 'Go back');
  await expect(page.getByText('Reference kitchen · quoted')).toBeVisible();
});

test('an accepted quote stays as accepted when the terms are edited in Settings', async ({ page }) => {
  await openKitchen(page);
  await tap(page, /^Quote, /, 'Mark accepted');
  await expect(page.getByText(/^Accepted on /)).toBeVisible();
  await tap(page, 'Go back', 'Go back');
  await openTab(page, 'Settings');
  await field(page, 'Terms').fill('All in advance.');
  await openTab(page, 'Library');
  await tap(page, /^Reference kitchen/);
  await openStep(page, 'Review');
  const { file } = await send(page, /^Quote, /, 'Send to client', 'Share instead');
  const { text } = readPdf(file(/Quote-\d+-001\.pdf/));
  expect(text).toContain('Half on order.');
  expect(text).not.toContain('All in advance.');
  await expect(page.getByText(/^Accepted on /)).toBeVisible();
});

test('an accepted quote and its revision are both kept, until the client is deleted', async ({ page }) => {
  await openKitchen(page);
  await send(page, /^Quote, /, 'Send to client', 'Share instead', 'Save and send');
  await tap(page, 'Mark accepted');
  await expect(page.getByText(/^Accepted on /)).toBeVisible();
  await tap(page, 'Go back');
  await moveSink(page);
  const { message } = await send(page, /^Quote, /, 'Send to client', 'Share instead', 'Save and send');
  expect(message).toMatch(/rev\. 2: .*\s+It replaces quote \d+-001\./);
  await tap(page, 'Go back');
  expect(await openKept(page, /^Quote accepted, /, /^Open .*Quote/)).toMatch(/^Quote \d+-001$/m);
  expect(await openKept(page, /^Sent to the client, .*rev\. 2/, /^Open .*Quote/)).toMatch(
    /^Quote \d+-001 rev\. 2$/m,
  );

  await tap(page, 'Go back', /^Clients/, /^Rossi/, 'Delete client');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await expect
    .poll(async () => Object.keys(await storedDocuments(page)).join())
    .not.toMatch(/history|revision/);
});

test('a note, a piece’s name and the slab layout each change the drawing that was sent', async ({ page }) => {
  await openKitchen(page, async ({ dispatch, projectId }) => {
    const slab = must(await dispatch(addSlab(projectId, 'library')))!;
    const corners = { corner1: { x: 100, y: 100 }, corner2: { x: 1700, y: 1300 } };
    must(dispatch(calibrateSlab(slab, { ...corners, widthMm: 3200, heightMm: 2400 })));
  });
  await sendFirst(page);
  const describe = (label: string, text: string) => async () => {
    await openStep(page, 'Pieces');
    await tap(page, /^Worktop, /, /name, note and copies$/);
    await field(page, label).fill(text);
    await tap(page, 'Close', 'Go back');
  };
  const layOut = async () => {
    await openStep(page, 'Slab');
    await tap(page, /^Slab 1/, /^P02 /, 'Go back');
  };
  const changes = [describe('Note for production', 'Hide the crack'), describe('Name', 'Sink run'), layOut];
  for (const [index, change] of changes.entries()) {
    await expect(button(page, AS_SENT)).toBeVisible();
    await change();
    await openStep(page, 'Review');
    await expect(button(page, CHANGED)).toBeVisible();
    const { message } = await send(page, 'Export / Send', 'Share instead');
    expect(message).toMatch(new RegExp(`^Drawing revision ${index + 2} .*Hide the crack`, 's'));
  }

  await tap(page, 'Export / Send');
  await choose(page, 'Client');
  const { message, file } = await send(page, 'Share instead');
  for (const text of [message, readPdf(file(/Client-drawings-rev-4/)).text, readPdf(file(/Quote/)).text])
    expect(text).not.toContain('Hide the crack');
});

test('the client’s first quote replaces nothing, though production had an earlier one', async ({ page }) => {
  await openKitchen(page);
  await sendFirst(page);
  await moveSink(page);
  const { message, file } = await send(page, /^Quote, /, 'Send to client', 'Share instead', 'Save and send');
  expect(message).toMatch(/^Quote \d+-001 rev\. 2/);
  for (const text of [message, readPdf(file(/Client-drawings/)).text, readPdf(file(/Quote/)).text])
    expect(text).not.toMatch(/replace|changed/i);
});

test('a quote that has run out and is renewed has not been sent', async ({ page }) => {
  await openKitchen(page);
  await send(page, /^Quote, /, 'Send to client', 'Share instead', 'Save and send');
  await expect(page.getByText(/^Sent on /)).toBeVisible();
  await tap(page, 'Go back');
  await page.clock.setSystemTime(Date.now() + 90 * 24 * 60 * 60 * 1000);
  await tap(page, /^Quote, /);
  await expect(page.getByText(/ran out on/)).toBeVisible();
  await tap(page, 'Save quote');
  await expect(page.getByRole('heading', { name: /rev\. 2$/ })).toBeVisible();
  await expect(page.getByText(/^Sent on /)).toBeHidden();
  await tap(page, 'Go back');
  await expect(button(page, /^Sent to the client, .*The quote has changed since\.$/)).toBeVisible();
});

for (const [name, title, start] of [
  ['Παπαδάκης', 'Πάγκος', 'Papadakis_Pagkos'],
  ['Иванов', 'Кухня', 'Ivanov_Kuhnya'],
  ['王伟', '厨房', 'Wang-Wei_Chu-Fang'],
])
  test(`the files of ${name} are named after the job`, async ({ page }) => {
    await openKitchen(page, ({ dispatch, project, amend }) => {
      must(dispatch(saveClient({ name }, project().clientId)));
      amend({ title });
    });
    expect((await downloaded(page, 'Export DXF')).name).toMatch(
      new RegExp(`^${start}_\\w{4}_Drawing-rev-1-mm\\.dxf$`),
    );
    await expect(button(page, /^DXF exported, .*Drawing revision 1/)).toBeVisible();
  });
