import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { tint } from '@/constants/theme';
import { boxOf } from '@/lib/geometry/box';
import { readDxf } from '@/testing/read-dxf';

import { drawRectangle, enter, touch } from './support/drawing';
import { chooseFiles, heading, openStep, PHOTO_COLOUR, startProject, testPhoto } from './support/library';
import { storedDocuments } from './support/stored';
import { button, centre, choose, field, key, settled, slide, tap } from './support/touch';

const photoOf = (page: Page) =>
  page.getByRole('group', { name: /^Slab/ }).getByRole('img', { name: 'Slab photo' });
const outlineOf = (page: Page) =>
  page.getByRole('group', { name: 'Slab layout' }).locator(`path[stroke="${tint.text}"]`);

async function tapPixel(page: Page, x: number, y: number) {
  await settled(page);
  const photo = (await photoOf(page).boundingBox())!;
  await page.touchscreen.tap(photo.x + (x * photo.width) / 1200, photo.y + (y * photo.height) / 900);
}

/** The piece as it lies on the photo on screen, in millimetres from the slab's lower left corner. */
async function seen(page: Page) {
  const photo = (await photoOf(page).boundingBox())!;
  const piece = await outlineOf(page).evaluate((path) => path.getBoundingClientRect().toJSON());
  const [across, down] = [3840 / photo.width, 2880 / photo.height];
  return {
    minX: (piece.left - photo.x) * across - 320,
    maxX: (piece.right - photo.x) * across - 320,
    minY: 2240 - (piece.bottom - photo.y) * down,
    maxY: 2240 - (piece.top - photo.y) * down,
  };
}

async function exported(page: Page, ...labels: string[]) {
  const download = page.waitForEvent('download');
  await tap(page, ...labels);
  return readFileSync(await (await download).path());
}

const expectAccessible = async (page: Page) =>
  expect((await new AxeBuilder({ page }).include('[role="group"]').analyze()).violations).toEqual([]);

/** A 3000 × 600 top in the middle of a 3200 × 1600 slab. */
async function placeOnSlab(page: Page) {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await openStep(page, 'Slab');
  await chooseFiles(page, 'Take photo', testPhoto(1200, 900));
  await expect(heading(page, 'Calibrate')).toBeVisible();
  await tapPixel(page, 100, 200);
  await expect(page.getByText('Now tap the opposite corner.')).toBeVisible();
  await tapPixel(page, 1100, 700);
  await enter(page, 3200);
  await page.keyboard.insertText('1600');
  await tap(page, 'Done', /^P01 /);
}

test('acceptance 9: a piece lies on a calibrated slab to scale, and stays where it was put', async ({
  page,
}, info) => {
  await placeOnSlab(page);

  // A tap is good to a point, which is about 12 mm here.
  const centred = await seen(page);
  expect(Math.abs(centred.maxX - centred.minX - 3000)).toBeLessThan(25);
  expect(Math.abs(centred.maxY - centred.minY - 600)).toBeLessThan(25);

  await tap(page, 'Turn 90°');
  await expect(page.getByText('P01 leaves the slab.').last()).toBeVisible();
  const middle = await centre(outlineOf(page));
  await slide(page, [
    [
      { x: middle.x - 56, y: middle.y },
      { x: middle.x + 1, y: middle.y - 80 },
    ],
  ]);
  await expect(page.getByText('P01 leaves the slab.')).toHaveCount(0);
  await slide(page, [
    [
      { x: middle.x + 80, y: middle.y },
      { x: middle.x + 80, y: middle.y + 40 },
    ],
  ]);
  await expect.poll(async () => (await seen(page)).minY).toBeLessThan(250);
  const moved = await seen(page);
  await page.screenshot({ path: info.outputPath('layout.png') });
  await expectAccessible(page);

  const { SLAB, ...parts } = readDxf((await exported(page, 'Export DXF', 'Export anyway')).toString());
  expect(boxOf(SLAB)).toEqual({ minX: 0, minY: 0, maxX: 3200, maxY: 1600 });
  const cut = boxOf(Object.values(parts)[0]);
  expect(cut.maxX - cut.minX).toBeCloseTo(3000);
  expect(Math.abs(cut.minY - moved.minY)).toBeLessThan(25);
  const png = PNG.sync.read(await exported(page, 'Export PNG'));
  const row = Math.round(png.height / 4) * png.width;
  const stone = Array.from({ length: png.width }, (_, x) => 4 * (row + x)).filter((at) =>
    PHOTO_COLOUR.every((part, channel) => Math.abs(png.data[at + channel] - part) < 10),
  );
  expect(stone.length).toBeGreaterThan(png.width / 2);

  await expect.poll(async () => JSON.stringify(await storedDocuments(page))).toContain(`:${cut.minY + 300},`);
  await page.setViewportSize({ width: 820, height: 1100 });
  await page.reload();
  await tap(page, /Kitchen top/);
  await openStep(page, 'Slab');
  await tap(page, 'Slab 1');
  await expect(outlineOf(page)).toBeVisible();
  const reopened = await seen(page);
  expect(Math.hypot(reopened.minX - moved.minX, reopened.minY - moved.minY)).toBeLessThan(15);

  await tap(page, 'Go back', 'Delete Slab 1', 'Delete');
  await expect(page.getByText(/^Optional – photograph a slab/)).toBeVisible();
});

test('a piece is positioned by numbers, and keeps its place when the slab is calibrated again', async ({
  page,
}) => {
  const laidOut = async (...answers: string[]) => {
    const { SLAB, ...parts } = readDxf((await exported(page, 'Export DXF', ...answers)).toString());
    return [SLAB, ...Object.values(parts)].map((spans) => Object.values(boxOf(spans)).map(Math.round));
  };
  await placeOnSlab(page);
  await tap(page, 'Position');
  await enter(page, 180, 50);
  await key(page, 120);
  await tap(page, 'Done');
  expect(await laidOut('Export anyway')).toEqual([
    [0, 0, 3200, 1600],
    [50, 120, 3050, 720],
  ]);

  await tap(page, 'Calibrate again');
  await enter(page, 3100);
  await key(page, 1550);
  await tap(page, 'Done');
  expect(await laidOut()).toEqual([
    [0, 0, 3100, 1550],
    [50, 120, 3050, 720],
  ]);
});

test('a part that is dragged, turned or taken off by mistake comes back with Undo', async ({ page }) => {
  await placeOnSlab(page);
  const laid = await seen(page);
  const { x, y } = await centre(outlineOf(page));
  await slide(page, [
    [
      { x: x + 80, y },
      { x: x + 80, y: y + 40 },
    ],
  ]);
  await expect.poll(() => seen(page)).not.toEqual(laid);
  await tap(page, 'Turn 90°', 'Take off', 'Take off');
  await expect(outlineOf(page)).toHaveCount(0);
  await tap(page, 'Undo', 'Undo', 'Undo');
  await expect.poll(() => seen(page)).toEqual(laid);
  await tap(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('an upright slab is offered its sizes the other way round, and keeps its number', async ({ page }) => {
  await placeOnSlab(page);
  await tap(page, 'Go back');
  await chooseFiles(page, 'Take photo', testPhoto(1200, 900));
  await expect(heading(page, 'Calibrate')).toBeVisible();
  await tapPixel(page, 400, 50);
  await tapPixel(page, 800, 850);
  await enter(page, 3200);
  await key(page, 1600);
  await tap(page, 'Done');
  await expect(page.getByText('Are the width and height the wrong way round?')).toBeVisible();
  await tap(page, 'Swap them');
  await expect(page.getByText(/scales across and down/)).toHaveCount(0);
  await tap(page, 'Go back', 'Delete Slab 1', 'Delete');
  await expect(button(page, 'Slab 2')).toContainText('1600 × 3200');
  await expect(button(page, 'Slab 1')).toHaveCount(0);
});

test('a laid piece stays put when it is turned, and says why it leaves when it is mirrored', async ({
  page,
}) => {
  const changePiece = async (action: string) => {
    await tap(page, 'Go back');
    await openStep(page, 'Pieces');
    await tap(page, /^Worktop, Closed/, /name, note and copies$/, action);
  };
  await placeOnSlab(page);
  const laid = await seen(page);
  await changePiece('Turn by 90°');
  await tap(page, 'Go back');
  await openStep(page, 'Slab');
  await tap(page, 'Slab 1');
  await expect.poll(() => seen(page)).toEqual(laid);
  await changePiece('Mirror');
  await expect(
    page.getByText('Worktop is mirrored, and a part cannot lie face down. Lay P01 again'),
  ).toBeVisible();
});

test('a seam takes a laid piece off the slab: the editor says so, and so does sending', async ({ page }) => {
  await placeOnSlab(page);
  await tap(page, 'Go back');
  await openStep(page, 'Pieces');
  await tap(page, /^Worktop, Closed/);
  await choose(page, 'Seam');
  await touch(page, 'Side A');
  await expect(page.getByText('Lay P01, P02 again on the Slab step.')).toBeVisible();
  await tap(page, 'OK', 'Go back');
  await openStep(page, 'Review');
  await tap(page, 'Export DXF');
  await expect(page.getByText('Not on a slab: P01 Worktop, P02 Worktop.')).toBeVisible();
});

test('a part in another stone than its slab is marked, until the slab is said to be that stone', async ({
  page,
}) => {
  await placeOnSlab(page);
  await tap(page, 'Go back');
  await openStep(page, 'Info');
  await field(page, /^Thickness/).fill('30');
  await openStep(page, 'Slab');
  await tap(page, 'Slab 1');
  await expect(page.getByText('P01 is 30 mm, not 20 mm.').last()).toBeVisible();
  await tap(page, 'Same slab');
  await expect(page.getByText('P01 is 30 mm').filter({ visible: true })).toHaveCount(0);
});

test('a small phone on its side still shows the slab large, with every control', async ({ page }) => {
  await placeOnSlab(page);
  await page.setViewportSize({ width: 640, height: 360 });
  await expect
    .poll(async () => (await page.getByRole('group', { name: 'Slab layout' }).boundingBox())!.height)
    .toBeLessThan(360);
  expect((await photoOf(page).boundingBox())!.width).toBeGreaterThan(300);
  for (const name of [/^P01 /, 'Take off', 'Export DXF'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Calibrate again');
  await expect(field(page, 'Slab width')).toBeVisible();
  expect((await photoOf(page).boundingBox())!.width).toBeGreaterThan(200);
});
