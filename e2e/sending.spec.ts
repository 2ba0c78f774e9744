import { expect, test } from '@playwright/test';
import Parser from 'dxf-parser';
import { strFromU8, unzipSync } from 'fflate';

import { startJobStore } from '@/testing/job-store';
import { readJob } from '@/testing/jobs';

import { drawRectangle, touch } from './support/drawing';
import { chooseFiles, heading, openStep, PHOTO_COLOUR, startProject, testPhoto } from './support/library';
import { downloaded, lookAt, openJob, readPdf } from './support/package';
import { button, choose, field, tap } from './support/touch';

const STONE = [0xed, 0xf1, 0xec];
const [PORTRAIT, LANDSCAPE] = ['595 × 842', '842 × 595'];

const entitiesOf = (dxf: Uint8Array) => new Parser().parseSync(strFromU8(dxf))!.entities;

test('acceptance 7: an open L-shape blocks the DXF and is listed by name', async ({ page }) => {
  const downloads: unknown[] = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'L-shape', /name, note and copies$/);
  await field(page, 'Name').fill('Corner top');
  await tap(page, 'Close');
  await choose(page, 'Delete');
  await touch(page, 'Side B');
  await tap(page.getByRole('dialog'), 'Delete');
  await tap(page, 'Go back');
  await openStep(page, 'Review');
  await tap(page, 'Export DXF');
  await expect(page.getByRole('dialog')).toContainText(/Corner top: .*not closed/i);
  await tap(page, 'OK', /^Corner top: /);
  await expect(page.getByRole('group', { name: 'Drawing of Corner top' })).toBeVisible();
  expect(downloads).toEqual([]);
});

test('acceptance 8: the DXF has the piece in millimetres, on its own layer', async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await openStep(page, 'Review');
  const { name, bytes } = await downloaded(page, 'Export DXF', 'Export anyway');
  expect(name).toBe('Rossi_Kitchen-top_Drawing-rev-1-mm.dxf');
  const lines = entitiesOf(bytes);
  expect(lines.map(({ type, layer }) => `${type} ${layer}`)).toEqual(
    Array(4).fill(expect.stringMatching(/^LINE P01_/)),
  );
  const lengths = lines.map(({ vertices: [a, b] }) => Math.hypot(a.x - b.x, a.y - b.y));
  expect(lengths.sort((a, b) => a - b)).toEqual([600, 600, 3000, 3000]);
});

test('the kitchen goes to production in five touches, with every file whole', async ({ page }) => {
  await openJob(page, await startJobStore(readJob('parts-kitchen')));
  await openStep(page, 'Photos');
  await chooseFiles(page, 'Take photo', testPhoto(2000, 1500));
  await expect(button(page, 'View photo 1')).toBeVisible();
  await chooseFiles(page, 'Take photo', testPhoto(900, 1200));
  await expect(button(page, 'View photo 2')).toBeVisible();
  await page
    .getByRole('textbox', { name: /caption/i })
    .first()
    .fill('Sink wall <b>');
  await openStep(page, 'Review');

  await tap(page, 'Export / Send');
  await field(page, 'Production e-mail').fill('saw@example.com');
  const zip = await downloaded(page, 'Send', 'Save and send');
  await tap(page, 'Yes, sent');
  await expect(heading(page, 'Review')).toBeVisible();
  await expect(page.getByText('Reference kitchen · sent')).toBeVisible();

  const entries = Object.entries(unzipSync(zip.bytes));
  expect(
    entries.map(([name]) => name.replace('Rossi_Reference-kitchen_', '').replace(/\d{4}/, 'YEAR')),
  ).toEqual([
    'Message.txt',
    'Drawing-rev-1-mm.dxf',
    'Rendering-rev-1.png',
    'Shop-drawings-rev-1.pdf',
    'Photos.pdf',
    'Quote-YEAR-001.pdf',
  ]);
  const [message, dxf, png, ...pdfs] = entries.map(([, bytes]) => bytes);
  const [sheets, photos, quote] = pdfs.map(readPdf);

  expect(strFromU8(message)).toContain('P01 Worktop: 3000 × 2000 overall, 2.715 m²');
  expect(new Set(entitiesOf(dxf).map(({ layer }) => layer))).toEqual(
    new Set(['P01_WORKTOP', 'P02_ISLAND', 'BACKSPLASH']),
  );
  const rendering = await lookAt(page, png, STONE);
  expect(rendering.width).toBe(2048);
  expect(rendering.share).toBeGreaterThan(0.05);

  expect(sheets.pages).toEqual(Array(4).fill(LANDSCAPE));
  for (const text of ['P01_WORKTOP', 'P02_ISLAND', '500 × 400 R10']) expect(sheets.text).toContain(text);
  expect(sheets.filledShapes).toBeGreaterThanOrEqual(2);

  expect([photos.pages, photos.text]).toEqual([[PORTRAIT], expect.stringContaining('1\nSink wall <b>')]);
  const plates = await Promise.all(photos.jpegs.map((jpeg) => lookAt(page, jpeg, PHOTO_COLOUR)));
  expect(plates.map(({ width, height }) => `${width} × ${height}`)).toEqual(['1400 × 1050', '900 × 1200']);
  for (const { share } of plates) expect(share).toBeGreaterThan(0.7);

  expect(quote.pages).toEqual([PORTRAIT, PORTRAIT]);
  for (const text of ['Rossi', 'Area\n4.334 m²\n150.00\n650.10', '1,653.60', 'SIGNATURE'])
    expect(quote.text).toContain(text);
  expect(quote.filledShapes).toBeGreaterThanOrEqual(2);

  await page.reload();
  await tap(page, 'Reference kitchen, Rossi, sent', /^Sent to production, .*saw@example.com/);
  expect(
    (await downloaded(page, 'Open Rossi_Reference-kitchen_Drawing-rev-1-mm.dxf')).bytes.equals(dxf),
  ).toBe(true);
});

test('a missing or bad address, or a “Not sent” marks nothing', async ({ page }) => {
  await openJob(page, await startJobStore(readJob('core-rectangle')));
  await tap(page, /^Quote, /, 'Send to client');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Rendering/, /Quote/]);
  await tap(page, 'Send');
  await expect(page.getByRole('alert')).toHaveText('Enter the address to send to.');
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'Client’s e-mail').fill('rossi@');
  await tap(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('Enter one e-mail address');
  await field(page, 'Client’s e-mail').fill('rossi@example.com');
  await page.getByRole('checkbox', { name: 'Rendering' }).tap();
  expect((await downloaded(page, 'Share instead', 'Save and send')).name).toMatch(/_Quote-\d+-001\.pdf$/);
  await tap(page, 'Not sent', 'Go back', 'Go back');
  await expect(page.getByText(/ · quoted$/)).toBeVisible();
});

test('a project with no material is a doubt before sending, a tap from its field', async ({ page }) => {
  await openJob(page, await startJobStore(readJob('core-rectangle')));
  await openStep(page, 'Review');
  await tap(page, 'Export / Send', 'Top: No material is given.');
  await field(page, 'Material').fill('Carrara');
  await openStep(page, 'Review');
  await tap(page, 'Export / Send');
  await expect(button(page, /^Top: Side A .* has not been measured/)).toBeVisible();
  await expect(button(page, 'Top: No material is given.')).toHaveCount(0);
});

test('the pages that are laid out for printing never come between a finger and the screen', async ({
  page,
}) => {
  await openJob(page, await startJobStore(readJob('core-rectangle')));
  await openStep(page, 'Review');
  await page.evaluate(`window.reached = [];
    new MutationObserver((changes) => {
      if (changes.some(({ addedNodes }) => addedNodes.length > 0))
        reached.push(document.elementFromPoint(innerWidth / 2, innerHeight / 2).closest('main') !== null);
    }).observe(document.body, { childList: true });`);
  await tap(page, 'Export / Send');
  await expect(page.getByRole('checkbox', { name: 'Quote' })).toContainText('kB');
  const reached = await page.evaluate<boolean[]>('reached');
  expect(reached.length).toBeGreaterThanOrEqual(2);
  expect(reached).not.toContain(false);
});

test('doubts are asked before a DXF leaves by any route, and once accepted are not asked again', async ({
  page,
}) => {
  const downloads: unknown[] = [];
  page.on('download', (download) => downloads.push(download));
  await openJob(page, await startJobStore(readJob('core-rectangle')));
  await openStep(page, 'Review');
  const question = page.getByRole('dialog', { name: /^Before you/ });
  const routes = [
    ['Export DXF'],
    ['Preview CAD drawing', /^Export .*\.dxf$/],
    ['Export / Send', 'Share instead'],
  ];
  for (const route of routes) {
    await tap(page, ...route);
    await expect(question).toContainText('No material');
    await tap(question, 'Cancel');
  }
  expect(downloads).toEqual([]);

  await tap(page, 'Share instead');
  await expect(question).toContainText(/not saved.*no company name.*No material/s);
  await downloaded(page, 'Save and send');
  await tap(page, 'Not sent', 'Go back');
  expect((await downloaded(page, 'Export DXF')).name).toMatch(/rev-1-mm\.dxf$/);
});
