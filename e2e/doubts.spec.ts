import { expect, test, type Page } from '@playwright/test';

import { L_OUTLINE } from '@/testing/cut-jobs';
import { startJobStore } from '@/testing/job-store';
import { readJob, rectangle } from '@/testing/jobs';
import { readDxf } from '@/testing/read-dxf';

import { enter, pieceState, touch } from './support/drawing';
import { openStep, startProject } from './support/library';
import { downloaded, openJob } from './support/package';
import { button, field, key, openTab, tap } from './support/touch';

test.use({ viewport: { width: 360, height: 640 } });

const sheet = (page: Page) => page.getByRole('dialog');
const lengths = (...all: number[]) => all.flatMap((mm, side) => (mm ? { side, mm } : []));
const run = (name: string, mm: number, more = {}) => ({
  name,
  outline: rectangle(mm, 620),
  measure: lengths(mm, 620),
  ...more,
});
const CORNER = { name: 'Corner', outline: L_OUTLINE, measure: lengths(3000, 620, 0, 0, 620, 1500) };

async function review(page: Page, ...pieces: object[]) {
  await openJob(page, await startJobStore({ ...readJob('core-rectangle'), material: 'Carrara', pieces }));
  await openStep(page, 'Review');
}

test('a length is taken in inches or in other digits, and an ambiguous one says what to type', async ({
  page,
}) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await expect(field(page, 'Length')).toBeFocused();
  await page.keyboard.type('٢٠٠٠\n25 1/2\n');
  await expect(page.getByRole('alert')).toContainText('Type 647.7 if it is inches');
  await key(page, 647.7);
  await tap(page, 'Next');
  await expect(pieceState(page)).toContainText('Closed · 1.295 m²');
  await touch(page, 'Side A');
  await page.keyboard.type(`2' 1 1/2"\n`);
  await expect(pieceState(page)).toContainText('Closed · 0.42 m²');
});

test('a check measure shows a slip that the derived sides took up, and then reads checked', async ({
  page,
}) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await enter(page, 2040, 700);
  await tap(page, 'Validate');
  await expect(sheet(page)).toContainText('a slip in side A or side B');
  await tap(page, 'Measure D/A to B/C');
  await expect(field(page, 'Check measure')).toHaveValue('');
  await key(page, 2500);
  await tap(page, 'Done');
  await expect(sheet(page)).toContainText('is 2500 mm, but the other measurements make it 2156.8 mm');
  await tap(page, 'Re-enter side A');
  await enter(page, 2400);
  await expect(pieceState(page)).toContainText('Checked · 1.68 m²');

  await tap(page, 'Validate', 'Checked, D/A to B/C');
  await key(page, 2509);
  await tap(page, 'Done');
  await tap(page, 'Take as a diagonal', 'Close');
  await touch(page, 'Diagonal D/A to B/C');
  await expect(field(page, 'Diagonal')).toHaveValue('2509');
});

test('a gap that freed corners closed names its suspects, and can be confirmed', async ({ page }) => {
  await review(
    page,
    run('Run', 3000, { measure: [...lengths(3000, 620, 3000, 720), { corner: 0, degrees: 90 }] }),
  );
  await tap(page, /^Run: The corners had to give to close a gap of 100 mm/);
  await expect(button(page, /^Re-enter/)).toHaveText([
    /side B.*620 mm; the rest suggest 720/,
    /side D.*720 mm; the rest suggest 620/,
  ]);
  await tap(page, 'Confirm');
  await expect(sheet(page)).toContainText('can be cut');
});

test('the doubts come before a DXF leaves, and a remedy taken there is in the file', async ({ page }) => {
  await review(page, CORNER, run('Left', 3300), run('Right', 3400));
  await tap(page, 'Export DXF');
  await expect(sheet(page).getByRole('group')).toHaveText([
    /Inside corner C\/D is sharp/,
    /3300 × 620 mm.*Left, and 1 more/,
  ]);
  await sheet(page).getByRole('button', { name: 'Round to R10' }).tap();
  await expect(sheet(page).getByRole('group')).toHaveCount(1);
  const { bytes } = await downloaded(page, 'Export anyway');
  expect(readDxf(bytes.toString()).P01_CORNER.filter(({ sweep }) => sweep)).toHaveLength(1);

  await downloaded(page, 'Export DXF');
  await expect(page.getByText('Worth a second look')).toBeHidden();
});

test('a doubt is a tap from its place and from its remedy, and stays accepted until its figures change', async ({
  page,
}) => {
  const sink = {
    kind: 'sink',
    side: 0,
    alongMm: 700,
    setbackMm: 40,
    widthMm: 500,
    depthMm: 400,
    radiusMm: 10,
  };
  await review(
    page,
    run('Run', 3300, { cutouts: [sink], sides: { 2: { edge: 'backsplash', splashMm: 100 } } }),
  );
  await tap(page, 'Add a seam');
  await touch(page, 'Side A');
  await tap(page, 'Go back', 'Add a joint');
  await expect(page.getByRole('heading', { name: /splash/i })).toBeVisible();
  await tap(page, 'Go back');

  await tap(page, /^Run: Only 40 mm/);
  await expect(field(page, 'Setback')).toHaveValue('40');
  await tap(page, 'Validate');
  await sheet(page)
    .getByRole('group')
    .filter({ hasText: 'Only 40 mm' })
    .getByRole('button', { name: 'Accept' })
    .tap();
  await expect(button(page, 'Ask again')).toBeVisible();
  await tap(page, 'Close');
  await field(page, 'Setback').tap();
  await key(page, 30);
  await tap(page, 'Go back');
  await expect(button(page, /^Run: Only 30 mm/)).toBeVisible();
});

test('the shop’s figures are set in Settings, and 0 turns one off', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await tap(page, 'Shop rules');
  await field(page, 'Smallest kitchen piece (mm)').fill('0');
  await field(page, 'Least stone anywhere else (mm)').fill('7 cm');
  await tap(page, 'Go back');
  await openTab(page, 'Library');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await enter(page, 245, 62);
  await tap(page, 'Validate');
  await expect(sheet(page).getByRole('group')).toHaveText([/The stone is only 62 mm wide/]);
});
