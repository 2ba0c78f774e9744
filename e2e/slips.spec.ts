import { expect, test } from '@playwright/test';

import { enter, pieceState, placeOf, readLengths, retype, touch } from './support/drawing';
import { startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { button, choose, field, key, slide, tap } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
});

test('a finger that slips does not move a sink, and a typed distance keeps its number when its end is chosen', async ({
  page,
}) => {
  await choose(page, 'Cut-out');
  await touch(page, 'Side C');
  await key(page, 800);
  await choose(page, 'From left');
  await expect(field(page, 'Centre')).toHaveValue('800');
  const sink = await placeOf(page, 'Sink');
  await slide(page, [[sink, { x: sink.x + 14, y: sink.y }]]);
  await expect(field(page, 'Centre')).toHaveValue('800');
  await choose(page, 'From right');
  await expect(field(page, 'Centre')).toHaveValue('1200');
});

test('touches are held for a moment after the canvas moves or a sheet comes or goes', async ({ page }) => {
  await page.evaluate(() => {
    window.holds = 0;
    new MutationObserver((changes) => {
      for (const { addedNodes } of changes)
        for (const node of addedNodes) if (node.dataset?.testid === 'touch-hold') window.holds++;
    }).observe(document, { childList: true, subtree: true });
  });
  const holds = () => page.evaluate(() => window.holds);
  await choose(page, 'Seam');
  await expect.poll(holds).toBe(1);
  await touch(page, 'Side A');
  await expect.poll(holds).toBe(2);
  await tap(page, 'Validate');
  await expect.poll(holds).toBe(3);
  await tap(page, 'Close');
  await expect.poll(holds).toBe(4);
});

test('correcting the legs of an angle works it out again', async ({ page }) => {
  await touch(page, 'Corner D/A');
  await tap(page, 'More for this corner', 'Angle from two legs');
  await enter(page, null, null);
  await key(page, 850);
  await retype(page, 'Leg on D', 600);
  await retype(page, 'Leg on A', 600);
  await tap(page, 'Next', 'Done');
  await expect(field(page, 'Angle')).toHaveValue('90.2');
});

test('a notch that was sized is kept without Add, and one that was cancelled is not', async ({ page }) => {
  await tap(page, 'More for this side', 'Notch');
  await enter(page, 500);
  await tap(page, 'Cancel', 'More for this side', 'Notch');
  await enter(page, 500, 200);
  await key(page, 150);
  await tap(page, 'Go back');
  await tap(page, 'Worktop, Closed · 1.17 m²');
  expect(await readLengths(page)).toEqual([2000, 600, 500, 150, 200, 150, 1300, 600]);
});

test('Undo first takes back a half-typed number, and nothing else', async ({ page }) => {
  await key(page, 61);
  await tap(page, 'Undo');
  await expect(field(page, 'Length')).toHaveValue('2000');
  await expect(button(page, 'Redo')).toBeDisabled();
});

test('a length typed without Next is stored when the app goes out of sight, and can still be finished', async ({
  page,
}) => {
  await touch(page, 'Side A');
  await key(page, 234);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect
    .poll(async () => Object.values(await storedDocuments(page)).join())
    .toContain('"measuredMm":234');
  await enter(page, 5);
  await expect(pieceState(page)).toContainText('Closed · 1.407 m²');
});
