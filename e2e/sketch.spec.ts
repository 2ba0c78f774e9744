import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { canvas, touchAt } from './support/drawing';
import { pairSimulatedMeter, sendReading } from './support/laser';
import { chooseFiles, PHOTO_COLOUR, startProject } from './support/library';
import { storedDocuments, storedFiles } from './support/stored';
import { button, choose, field, key, openTab, settled, slide, tap } from './support/touch';

/** Across and down, as fractions of the photo. */
type Spot = [number, number];

const lines = (page: Page, labels: string) =>
  page.getByRole('img', { name: `Lines: ${labels}`, exact: true });

async function takePhoto(page: Page) {
  await openTab(page, 'Sketch');
  await chooseFiles(page, 'Take photo');
  await expect(page.getByRole('img', { name: 'No lines yet' })).toBeVisible();
}

async function onScreen(page: Page, [across, down]: Spot) {
  // The photo is fitted again when the keypad comes or goes.
  await settled(page);
  const box = (await page.getByRole('img', { name: 'Photo under the sketch' }).boundingBox())!;
  return { x: box.x + across * box.width, y: box.y + down * box.height };
}

async function drawLine(page: Page, from: Spot, to: Spot, label?: number) {
  await slide(page, [[await onScreen(page, from), await onScreen(page, to)]]);
  await expect(field(page, 'Length')).toBeFocused();
  if (!label) return;
  await key(page, label);
  await tap(page, 'Done');
}

async function touch(page: Page, spot: Spot) {
  const { x, y } = await onScreen(page, spot);
  await page.touchscreen.tap(x, y);
}

const colourAt = (png: PNG, x: number, y: number) => {
  const at = (Math.round(y) * png.width + Math.round(x)) * 4;
  return [...png.data.subarray(at, at + 3)];
};
const isWhite = (colour: number[]) => colour.every((part) => part > 235);
const isInk = ([red, green]: number[]) => red < 110 && green > red + 30;

/** Reads the digits on the plate at a spot by their closed loops: 8 has two, 0 one, and 1, 2 and 5 none. */
function loopsOfDigitsAt(png: PNG, [across, down]: Spot): number[] {
  const [reachX, reachY] = [Math.round(png.width * 0.05), Math.round(png.width * 0.022)];
  const [left, top] = [Math.round(across * png.width) - reachX, Math.round(down * png.height) - reachY];
  const [width, height] = [2 * reachX, 2 * reachY];
  const inked = (cell: number) => isInk(colourAt(png, left + (cell % width), top + Math.floor(cell / width)));
  const seen = new Set<number>();
  const patches: { ink: boolean; from: number; to: number; size: number; free: boolean }[] = [];
  for (let seed = 0; seed < width * height; seed++) {
    if (seen.has(seed)) continue;
    const patch = { ink: inked(seed), from: width, to: 0, size: 0, free: true };
    const cells = [seed];
    seen.add(seed);
    for (const cell of cells) {
      const [x, y] = [cell % width, Math.floor(cell / width)];
      Object.assign(patch, {
        from: Math.min(patch.from, x),
        to: Math.max(patch.to, x),
        size: patch.size + 1,
      });
      const rim = x === 0 || y === 0 || x === width - 1 || y === height - 1;
      patch.free &&= !rim;
      const beside = [
        x > 0 && cell - 1,
        x < width - 1 && cell + 1,
        y > 0 && cell - width,
        y < height - 1 && cell + width,
      ];
      for (const next of beside) {
        if (next === false || seen.has(next) || inked(next) !== patch.ink) continue;
        seen.add(next);
        cells.push(next);
      }
    }
    if (patch.free && patch.size > 10) patches.push(patch);
  }
  const digits = patches.filter(({ ink }) => ink).sort((a, b) => a.from - b.from);
  return digits.map(
    (digit) => patches.filter(({ ink, from, to }) => !ink && from > digit.from && to < digit.to).length,
  );
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 10: a sketch is sent as a PNG with its photo and both labels', async ({ page }) => {
  await takePhoto(page);
  await drawLine(page, [0.2, 0.25], [0.8, 0.25], 850);
  await drawLine(page, [0.3, 0.45], [0.3, 0.95], 1200);
  const downloading = page.waitForEvent('download');
  await tap(page, 'Send');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Sketch_.*\.png$/);

  const png = PNG.sync.read(await readFile(await download.path()));
  expect(png.width / png.height).toBeCloseTo(4 / 3, 2);
  let stone = 0;
  for (let y = 0; y < 100; y++)
    for (let x = 0; x < 100; x++) {
      const colour = colourAt(png, (x * png.width) / 100, (y * png.height) / 100);
      stone += Number(colour.every((part, channel) => Math.abs(part - PHOTO_COLOUR[channel]) < 10));
    }
  expect(stone).toBeGreaterThan(8000);
  expect(isInk(colourAt(png, 0.3 * png.width, 0.25 * png.height))).toBe(true);
  expect(isWhite(colourAt(png, 0.5 * png.width, 0.25 * png.height + 0.014 * png.width))).toBe(true);
  expect(loopsOfDigitsAt(png, [0.5, 0.25])).toEqual([2, 0, 1]);
  expect(loopsOfDigitsAt(png, [0.3, 0.7])).toEqual([0, 0, 1, 1]);
});

test('a label is read by laser, changed later, refused out of range, and undone', async ({ page }) => {
  await pairSimulatedMeter(page);
  await takePhoto(page);
  await choose(page, 'Freehand');
  await drawLine(page, [0.1, 0.5], [0.9, 0.5]);
  await sendReading(page, 2345);
  await expect(field(page, 'Length')).toHaveValue('2345');
  await expect(page.getByText('Line 1 · laser')).toBeVisible();
  await tap(page, 'Done');

  await sendReading(page, 999);
  await touch(page, [0.5, 0.5]);
  await expect(field(page, 'Length')).toHaveValue('2345');
  await key(page, 20001);
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText('Enter a length between 1 and 20,000 mm.');
  await key(page, 612.5);
  await tap(page, 'Done');
  await expect(lines(page, '612.5')).toBeVisible();

  await tap(page, 'Undo');
  await expect(lines(page, '2345')).toBeVisible();
  await tap(page, 'Undo', 'Undo');
  await expect(page.getByRole('img', { name: 'No lines yet' })).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a typed label is kept when the next line is drawn, and a line is deleted after asking', async ({
  page,
}) => {
  await takePhoto(page);
  await drawLine(page, [0.2, 0.2], [0.8, 0.2]);
  await key(page, 850);
  await drawLine(page, [0.2, 0.6], [0.8, 0.6], 1200);
  await expect(lines(page, '850, 1200')).toBeVisible();
  await touch(page, [0.25, 0.2]);
  await tap(page, 'Delete line', 'Delete');
  await expect(lines(page, '1200')).toBeVisible();
});

test('a sketch is saved to a project, reopens after a restart, and is deleted with its photo', async ({
  page,
}) => {
  await startProject(page, 'Rossi');
  await expect.poll(async () => Object.keys(await storedDocuments(page)).join()).toContain('project:');
  await page.reload();
  await takePhoto(page);
  await drawLine(page, [0.2, 0.2], [0.8, 0.2], 850);
  await tap(page, 'Save to…', 'Kitchen top, Rossi');
  await expect
    .poll(async () => Object.values(await storedDocuments(page)).join())
    .toMatch(/"projectId".*"850"|"850".*"projectId"/);

  await page.reload();
  await openTab(page, 'Sketch');
  await tap(page, /^Sketch of .*, Rossi · Kitchen top$/);
  await expect(lines(page, '850')).toBeVisible();
  await tap(page, 'Go back', /^Delete sketch of /, 'Delete');
  await expect(page.getByText('No sketches yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('Draw to scale asks for a project, and the sketch is a tap away from the editor', async ({ page }) => {
  await takePhoto(page);
  await drawLine(page, [0.2, 0.2], [0.8, 0.2], 850);
  await tap(page, 'Draw to scale', 'Add');
  await field(page, 'Name').fill('Weber');
  await tap(page, /^Save( client)?$/, 'Go back', 'Weber');
  await expect(canvas(page)).toBeVisible();
  await tap(page, 'Show the sketch');
  await expect(lines(page, '850')).toBeVisible();
  await expect(page.getByText('Weber · Kitchen top').filter({ visible: true })).toBeVisible();
  await tap(page, 'Go back');
  await expect(canvas(page)).toBeVisible();
});

test('Draw to scale reopens one piece, with the sketch in view, and leaves no empty one', async ({
  page,
}) => {
  const sidesOfPieces = async () => {
    const [, project] =
      Object.entries(await storedDocuments(page)).find(([name]) => name.includes('project:')) ?? [];
    return project && JSON.parse(project).value.pieces.map(({ segments }) => segments.length);
  };
  await startProject(page, 'Rossi');
  await expect.poll(sidesOfPieces).toEqual([]);
  await page.reload();
  await takePhoto(page);
  await drawLine(page, [0.2, 0.2], [0.8, 0.2], 850);
  await drawLine(page, [0.2, 0.3], [0.2, 0.9], 1200);
  await tap(page, 'Draw to scale', 'Kitchen top, Rossi');
  await expect(button(page, 'Show the sketch')).toContainText('850 · 1200');
  await tap(page, 'Show the sketch', 'Draw to scale');
  await expect.poll(sidesOfPieces).toEqual([0]);
  await tap(page, 'Go back');
  await expect.poll(sidesOfPieces).toEqual([]);

  await tap(page, 'Draw to scale');
  await touchAt(page, 0.3, 0.3);
  await touchAt(page, 0.7, 0.3);
  await tap(page, 'Go back', 'Draw to scale');
  await expect(button(page, 'Side A')).toBeAttached();
  await expect.poll(sidesOfPieces).toEqual([1]);
});

test('two lines that cross are sent with each label on its own line, clear of the other', async ({
  page,
}) => {
  await takePhoto(page);
  await drawLine(page, [0.1, 0.5], [0.9, 0.5], 850);
  await drawLine(page, [0.5, 0.1], [0.5, 0.9], 1200);
  const downloading = page.waitForEvent('download');
  await tap(page, 'Send');
  const png = PNG.sync.read(await readFile(await (await downloading).path()));
  expect(loopsOfDigitsAt(png, [0.38, 0.5])).toEqual([2, 0, 1]);
  expect(loopsOfDigitsAt(png, [0.5, 0.38])).toEqual([0, 0, 1, 1]);
});

test('Undo takes back a half-typed digit, and nothing else', async ({ page }) => {
  await takePhoto(page);
  await drawLine(page, [0.2, 0.2], [0.8, 0.2], 850);
  await drawLine(page, [0.2, 0.6], [0.8, 0.6], 1200);
  await touch(page, [0.25, 0.2]);
  await key(page, 9);
  await tap(page, 'Undo');
  await expect(field(page, 'Length')).toHaveValue('850');
  await expect(lines(page, '850, 1200')).toBeVisible();
  await tap(page, 'Undo');
  await expect(lines(page, '850, no length')).toBeVisible();
});
