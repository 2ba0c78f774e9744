import { expect, test, type Page } from '@playwright/test';

import { boxOf } from '@/lib/geometry/box';
import { readDxf } from '@/testing/read-dxf';

import { enter, picture, retype, touch } from './support/drawing';
import { pairSimulatedMeter, sendReading } from './support/laser';
import { heading, openStep, startProject } from './support/library';
import { downloaded } from './support/package';
import { storedDocuments } from './support/stored';
import { button, choose, field, key, settled, tap } from './support/touch';

/** A 3000 × 620 top with a splash 600 high on its back wall, open on the splash screen. */
async function openSplash(page: Page) {
  await startProject(page, 'Rossi', () => field(page, 'Material').fill('Carrara'));
  await tap(page, 'Rectangle');
  await enter(page, 3000);
  await key(page, 620);
  await tap(page, 'Previous');
  await choose(page, 'Splash');
  await choose(page, 'Splash');
  await expect(heading(page, 'Splash A')).toBeVisible();
  await key(page, 600);
}

async function addSocket(page: Page, ...figures: number[]) {
  await tap(page, 'Add socket');
  await enter(page, ...figures.slice(0, -1));
  await key(page, figures.at(-1)!);
}

/** From the editor. Each rectangle on the splash layer, from the lower left corner of the strip that it belongs to. */
async function exportedSplashes(page: Page) {
  await tap(page, 'Go back');
  await openStep(page, 'Review');
  const { BACKSPLASH } = readDxf((await downloaded(page, 'Export DXF')).bytes.toString());
  let strip = boxOf([]);
  return Array.from({ length: BACKSPLASH.length / 4 }, (_, index) => {
    const box = boxOf(BACKSPLASH.slice(4 * index, 4 * index + 4));
    if (box.maxY - box.minY === 600) strip = box;
    return [box.minX - strip.minX, box.minY - strip.minY, box.maxX - strip.minX, box.maxY - strip.minY];
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('a stop, a joint and sockets reach the DXF as they were seen from the room', async ({ page }) => {
  await openSplash(page);
  await choose(page, 'Stops');
  await key(page, 300);
  await tap(page, 'Add joint');
  await key(page, 1500);
  await addSocket(page, 1100, 250, 75, 75);
  await addSocket(page, 300);
  await choose(page, 'From right');
  await expect(picture(page)).toContainText(/S01\s*1200 × 600\s*S02\s*1500 × 600/);
  await tap(page, 'Go back');
  await expect(field(page, 'Length')).toHaveValue('3000');
  expect(await exportedSplashes(page)).toEqual([
    [0, 0, 1200, 600],
    [762.5, 250, 837.5, 325],
    [0, 0, 1500, 600],
    [1162.5, 250, 1237.5, 325],
  ]);
});

test('a mirrored piece has its socket at the other end, on screen and in the DXF', async ({ page }) => {
  await openSplash(page);
  await addSocket(page, 900, 200, 140, 75);
  await tap(page, 'Go back', /name, .* copies$/, 'Mirror');
  await choose(page, 'Splash');
  await touch(page, 'Socket');
  await expect(page.getByRole('radio', { name: 'From right' })).toBeChecked();
  await expect(field(page, 'Centre')).toHaveValue('900');
  await choose(page, 'From left');
  await expect(field(page, 'Centre')).toHaveValue('2100');
  await tap(page, 'Go back');
  expect(await exportedSplashes(page)).toEqual([
    [0, 0, 3000, 600],
    [2030, 200, 2170, 275],
  ]);
});

test('a socket across a joint is named and kept, and deleting the joint asks first', async ({ page }) => {
  await openSplash(page);
  await tap(page, 'Add joint');
  await key(page, 1500);
  await addSocket(page, 1450, 480, 140, 75);
  const fault = page
    .getByRole('alert')
    .filter({ hasText: 'Socket touches a joint of the back splash on side A.' });
  await expect(fault).toBeVisible();
  await retype(page, 'Width', 0);
  await tap(page, 'Next');
  await expect(page.getByText('Enter a width between 1 and 20,000 mm.')).toBeVisible();
  await expect(field(page, 'Width')).toHaveValue('140');
  await touch(page, 'Joint');
  await tap(page, 'Delete joint', 'Cancel');
  await expect(field(page, 'Joint at')).toHaveValue('1500');
  await tap(page, 'Delete joint', 'Delete');
  await expect(fault).toBeHidden();
  await tap(page, 'Undo');
  await expect(fault).toBeVisible();
});

test('the laser places a socket, and figures that were never entered are a doubt', async ({ page }) => {
  await pairSimulatedMeter(page);
  await openSplash(page);
  await tap(page, 'Add socket');
  await sendReading(page, 845);
  await expect(field(page, 'Centre')).toHaveValue('845');
  await tap(page, 'Go back', 'Validate');
  await expect(
    page.getByText('Socket in the back splash on side A has a figure that has not been measured.'),
  ).toBeVisible();
});

test('a splash takes a stone of its own, and its piece’s thickness again', async ({ page }) => {
  await openSplash(page);
  await retype(page, 'Thickness', 12);
  await tap(page, 'Material: Carrara');
  await expect(field(page, 'Thickness (mm)')).toHaveValue('12');
  await field(page, 'Material').fill('Nero Assoluto');
  await tap(page, 'Close');
  await settled(page);
  await tap(page, 'Clear');
  await expect(field(page, 'Thickness')).toHaveValue('20');
  await expect(button(page, 'Material: Nero Assoluto')).toBeVisible();
});

test('on its side, a small phone shows the wall, the tools and the whole keypad', async ({ page }) => {
  await openSplash(page);
  await page.setViewportSize({ width: 640, height: 360 });
  for (const name of ['Add socket', 'Next']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  expect((await picture(page).boundingBox())!.width).toBeGreaterThan(240);
});

test('a figure that was being typed when the app was shut down comes back unfinished', async ({ page }) => {
  await openSplash(page);
  await addSocket(page, 900, 20);
  await expect.poll(async () => Object.values(await storedDocuments(page)).join()).toContain('"text":"20"');
  await page.reload();
  await tap(page, /^Kitchen top, Rossi/, /^Worktop, Closed/);
  await choose(page, 'Splash');
  await expect(field(page, 'Bottom')).toHaveValue('20');
  await expect(picture(page)).toContainText('263');
  await enter(page, 0);
  await expect(picture(page)).toContainText('200');
});
