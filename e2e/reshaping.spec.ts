import { expect, test, type Page } from '@playwright/test';

import { enter, pieceState, placeOf, readLengths, retype, touch, touchAt } from './support/drawing';
import { startProject } from './support/library';
import { choose, field, key, tap } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
});

async function sinkAndSeamOnSideC(page: Page) {
  await choose(page, 'Cut-out');
  await touch(page, 'Side C');
  await key(page, 2300);
  await choose(page, 'Seam');
  await touch(page, 'Side C');
  await key(page, 1700);
  await tap(page, 'Done');
}

/** A sink that turned would swing its tap hole. */
async function places(page: Page) {
  const points = [];
  for (const name of ['Sink', 'Hole', 'Seam 1']) points.push(await placeOf(page, name));
  return points.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]);
}

for (const front of ['straight', 'bowed']) {
  test(`a sink and a seam stay when their ${front} side is split, and when that corner is deleted`, async ({
    page,
  }) => {
    await tap(page, 'Rectangle');
    await enter(page, 3000, 700);
    if (front === 'bowed') await tap(page, 'More for this side', 'Curve');
    await sinkAndSeamOnSideC(page);
    const before = await places(page);
    await tap(page, 'More for this side', 'Split in two');
    expect(await places(page)).toEqual(before);

    await touch(page, 'Corner C/D');
    await tap(page, 'More for this corner', 'Delete');
    await expect(page.getByRole('dialog')).not.toContainText('clears');
    await tap(page, 'Delete');
    expect(await places(page)).toEqual(before);
    await touch(page, 'Seam 1');
    await expect(field(page, 'Distance')).toHaveValue('1700');
  });
}

async function sketch(page: Page, ...corners: [number, number][]) {
  await tap(page, 'Freeform');
  for (const [across, down] of corners) await touchAt(page, across, down);
  await touch(page, 'First point');
}

test('135 at an inside corner of 225° means 225', async ({ page }) => {
  await sketch(
    page,
    [0.15, 0.15],
    [0.85, 0.15],
    [0.85, 0.4],
    [0.6, 0.4],
    [0.4, 0.525],
    [0.4, 0.85],
    [0.15, 0.85],
  );
  await touch(page, 'Corner C/D');
  await expect(field(page, 'Angle')).toHaveValue('225');
  const before = await pieceState(page).textContent();
  await enter(page, 135);
  await touch(page, 'Corner C/D');
  await expect(field(page, 'Angle')).toHaveValue('225');
  await expect(pieceState(page)).toHaveText(before!);
});

test('a finger-drawn kite takes its shape from four sides and a diagonal', async ({ page }) => {
  await sketch(page, [0.1, 0.5], [0.25, 0.18], [0.9, 0.42], [0.3, 0.85]);
  await touch(page, 'Side A');
  await enter(page, 1300, 2000, 2000, 1300);
  await choose(page, 'Dimension');
  await touch(page, 'Corner D/A');
  await touch(page, 'Corner B/C');
  await key(page, 2100);
  await tap(page, 'Done');
  await expect(pieceState(page)).toContainText('Closed · 2.52 m²');
  expect(await readLengths(page)).toEqual([1300, 2000, 2000, 1300]);
});

test('one square corner does not hide 720 typed for 620', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 3000, 620, 3000, 720);
  await retype(page, 'Angle', 90);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).toContainText('a gap of 100 mm');
  await tap(page, /^Re-enter side D/);
  await enter(page, 620);
  await expect(pieceState(page)).toContainText('Closed · 1.86 m²');
});
