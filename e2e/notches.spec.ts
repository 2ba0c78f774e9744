import { expect, test, type Page } from '@playwright/test';

import { enter, placeOf, readLengths, retype, touch } from './support/drawing';
import { startProject } from './support/library';
import { button, choose, field, key, tap } from './support/touch';

const sideNames = (page: Page) =>
  button(page, /^Side \w+$/).evaluateAll((sides) => sides.map((side) => side.ariaLabel!.slice(5)).join(' '));

async function notchSideA(page: Page, startsAt: number, width: number, depth: number) {
  await touch(page, 'Side A');
  await tap(page, 'More for this side', 'Notch');
  await enter(page, startsAt, width);
  await key(page, depth);
  await tap(page, 'Done');
}

const expectSizes = async (page: Page, sizes: Record<string, number>) => {
  for (const [label, mm] of Object.entries(sizes)) await expect(field(page, label)).toHaveValue(String(mm));
};

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
});

test('a notch moves no letter, keeps its wall at a skewed corner, and can be reopened and removed', async ({
  page,
}) => {
  await enter(page, 3000, 600);
  await notchSideA(page, 500, 300, 300);
  expect(await sideNames(page)).toBe('A A1 A2 A3 A4 B C D');
  await touch(page, 'Corner B/C');
  await enter(page, 88);
  expect((await readLengths(page))[0]).toBe(3000);

  await touch(page, 'Side A2');
  await expectSizes(page, { 'Starts at': 500, Width: 300, Depth: 300 });
  await tap(page, 'More for this notch', 'Two depths');
  await key(page, 330);
  await choose(page, 'From right');
  await expectSizes(page, { 'Starts at': 2200, Depth: 330, 'Far depth': 300 });

  await tap(page, 'More for this notch', 'Delete');
  await expect(page.getByText('Delete notch?')).toBeVisible();
  await tap(page, 'Delete');
  await expect.poll(() => sideNames(page)).toBe('A B C D');
});

test('Undo with a notch open takes back its last entry, and no other measurement', async ({ page }) => {
  await enter(page, 3000, 600);
  await tap(page, 'More for this side', 'Notch');
  await enter(page, 500, 250);
  await key(page, 12);
  await tap(page, 'Undo');
  await expectSizes(page, { 'Starts at': 500, Width: 250, Depth: 100 });
  await tap(page, 'Undo');
  await expectSizes(page, { 'Starts at': 500, Width: 300 });
  await expect(field(page, 'Width')).toBeFocused();
  await tap(page, 'Undo', 'Undo');
  await expect.poll(() => sideNames(page)).toBe('A B C D');
  expect(await readLengths(page)).toEqual([3000, 600, 3000, 600]);
});

test('the stretches stand in for the wall, and are at fault once it is typed otherwise', async ({ page }) => {
  await notchSideA(page, 500, 300, 100);
  await tap(page, 'More for this side', 'Type the stretches');
  await enter(page, 520);
  await key(page, 2380);
  await tap(page, 'Done');
  await expectSizes(page, { Length: 3200 });
  await enter(page, 3210);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).toContainText(
    'measured as 2380 mm, but the side and its notches make it 2390 mm',
  );
});

test("a notch's edges follow their side until given their own finish, and its corners take radii", async ({
  page,
}) => {
  await enter(page, 1500, 600);
  await notchSideA(page, 500, 400, 250);
  await choose(page, 'Splash');
  await tap(page, 'More for this side', 'Change notch', 'More for this notch', 'Its edges');
  await expect(page.getByText('Edge A1 · Depth')).toBeVisible();
  await choose(page, 'Polished');
  await tap(page, 'Next');
  await expect(page.getByRole('radio', { name: 'Splash' })).toBeChecked();
  await touch(page, 'Corner A1/A2');
  await enter(page, 20);
  await touch(page, 'Corner A1/A2');
  await expectSizes(page, { Radius: 20 });
  await touch(page, 'Side A1');
  await expect(page.getByRole('radio', { name: 'Polished' })).toBeChecked();
});

test('a hole placed from a notch moves with it, and stays when the notch becomes ordinary sides', async ({
  page,
}) => {
  await enter(page, 1500, 600);
  await notchSideA(page, 300, 400, 250);
  await choose(page, 'Cut-out');
  await choose(page, 'Hole');
  await touch(page, 'Side A2');
  await expectSizes(page, { Centre: 200 });
  await touch(page, 'Side A1');
  await retype(page, 'Starts at', 700);
  await tap(page, 'More for this notch', 'Make into ordinary sides');
  await expect(page.getByText('This clears the length of side A, 1500 mm.')).toBeVisible();
  await tap(page, 'Make ordinary sides');
  expect(await readLengths(page)).toEqual([700, 250, 400, 250, 400, 600, 1500, 600]);
  expect((await placeOf(page, 'Hole')).x).toBeCloseTo((await placeOf(page, 'Side C')).x, 0);
});

test('no diagonal is offered to a corner that a notch has taken away', async ({ page }) => {
  await touch(page, 'Corner A/B');
  await tap(page, 'More for this corner', 'Notch');
  await enter(page, 400);
  await key(page, 250);
  await choose(page, 'Dimension');
  await touch(page, 'Corner A2/B');
  await expect(page.getByText('A notch has taken that corner away')).toBeVisible();
});
