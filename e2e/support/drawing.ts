import { expect, type Page } from '@playwright/test';

import { button, centre, choose, field, key, settled, tap } from './touch';

export const canvas = (page: Page) => page.getByRole('group', { name: /^Drawing of/ });

export const picture = (page: Page) => canvas(page).locator('svg');

/** Where a side, corner or cut-out is on screen, once the drawing has settled. */
export async function placeOf(page: Page, name: string) {
  await settled(page);
  await canvas(page).locator('[aria-busy="false"]').waitFor();
  return centre(button(page, name));
}

export async function touch(page: Page, name: string) {
  const { x, y } = await placeOf(page, name);
  await page.touchscreen.tap(x, y);
}

/** Types each number and presses Next after it. A null only moves on. */
export async function enter(page: Page, ...numbers: (number | null)[]) {
  for (const number of numbers) {
    if (number !== null) await key(page, number);
    await tap(page, 'Next');
  }
}

export async function retype(page: Page, label: string, number: number) {
  await field(page, label).tap();
  await key(page, number);
}

export async function drawRectangle(page: Page, width: number, depth: number) {
  await tap(page, 'Rectangle');
  await enter(page, width, depth);
  await tap(page, 'Go back');
}

/** The two walls with splashes and the two polished fronts of an L, from its side A. */
export async function measureCornerTop(page: Page, depth: number, end: 'Plain' | 'Polished') {
  await choose(page, 'Splash');
  await enter(page, 3000);
  if (end !== 'Plain') await choose(page, end);
  await enter(page, depth);
  for (let front = 0; front < 2; front++) {
    await choose(page, 'Polished');
    await enter(page, null);
  }
  await enter(page, depth);
  await choose(page, 'Splash');
  await key(page, 2000);
}

export async function treatCorner(page: Page, corner: string, kind: 'Radius' | 'Chamfer', mm: number) {
  await touch(page, `Corner ${corner}`);
  await choose(page, kind);
  await key(page, mm);
}

/** The Worktop of the reference kitchen. */
export async function drawWorktop(page: Page) {
  await tap(page, 'L-shape');
  await measureCornerTop(page, 620, 'Polished');
  await treatCorner(page, 'B/C', 'Radius', 30);
  await treatCorner(page, 'C/D', 'Radius', 10);
  await choose(page, 'Cut-out');
  await touch(page, 'Side C');
  await key(page, 1000);
  await choose(page, 'Cut-out');
  await touch(page, 'Side D');
  await key(page, 750);
  await tap(page, 'Go back');
}

export async function drawKitchen(page: Page) {
  await drawWorktop(page);
  await tap(page, 'Rectangle', /name, note and copies$/);
  await field(page, 'Name').fill('Island');
  await tap(page, 'Close');
  for (const [edge, mm] of [
    ['Polished', 1800],
    ['45° mitre', 900],
    ['Polished', null],
    ['Polished', null],
  ] as const) {
    await choose(page, edge);
    await enter(page, mm);
  }
  await treatCorner(page, 'D/A', 'Radius', 50);
  await treatCorner(page, 'C/D', 'Chamfer', 40);
  await tap(page, 'Go back');
  await expect(button(page, /^Island, Closed/)).toBeVisible();
}

/** The editor's own line on the piece, such as "Closed · 1.80 m²". */
export const pieceState = (page: Page) => button(page, /name, note and copies$/);

/** Taps the canvas at fractions of its width and height. */
export async function touchAt(page: Page, across: number, down: number) {
  await settled(page);
  const box = (await canvas(page).boundingBox())!;
  await page.touchscreen.tap(box.x + box.width * across, box.y + box.height * down);
}

/** Every side's length, read by stepping round the piece from side A. */
export async function readLengths(page: Page) {
  await touch(page, 'Side A');
  const lengths: number[] = [];
  for (let left = await button(page, /^Side [A-Z]+$/).count(); left > 0; left--) {
    lengths.push(Number(await field(page, 'Length').inputValue()));
    await tap(page, 'Next');
  }
  return lengths;
}
