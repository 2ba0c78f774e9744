import { expect, test } from '@playwright/test';

import { canvas, enter, pieceState, placeOf, readLengths, retype, touch, touchAt } from './support/drawing';
import { openStep, startProject } from './support/library';
import { button, centre, choose, field, key, slide, tap } from './support/touch';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
});

test('an alcove is drawn true from four sides and a diagonal', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2410, 600, 2417, 607);
  await expect(pieceState(page)).toContainText('Open · gap 9.9 mm');
  await tap(page, 'Validate', 'Measure a diagonal');
  await touch(page, 'Corner D/A');
  await touch(page, 'Corner B/C');
  await expect(field(page, 'Diagonal')).toHaveValue('2483.6');
  await key(page, 2489);
  await tap(page, 'Done');
  await expect(pieceState(page)).toContainText('Closed · 1.457 m²');
  await expect(canvas(page)).toContainText('90.54°');
  expect(await readLengths(page)).toEqual([2410, 600, 2417, 607]);
});

test('the fronts of an L follow a wall corner measured by two legs', async ({ page }) => {
  await tap(page, 'L-shape');
  await enter(page, 3000, 600, null, null, 600, 2000);
  await touch(page, 'Corner F/A');
  await tap(page, 'More for this corner', 'Angle from two legs');
  await enter(page, 1000, 1000);
  await key(page, 1420);
  await tap(page, 'Done');
  await expect(field(page, 'Angle')).toHaveValue('90.47');
  await expect(pieceState(page)).toContainText('Closed · 2.643 m²');
  expect(await readLengths(page)).toEqual([3000, 600, 2404.9, 1404.9, 600, 2000]);
});

test('a window sill gets its ears from two corner notches', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 1300, 220);
  await touch(page, 'Corner A/B');
  await tap(page, 'More for this corner', 'Notch');
  await enter(page, 50);
  await key(page, 180);
  await tap(page, 'Done');
  await touch(page, 'Corner D/A');
  await tap(page, 'More for this corner', 'Notch');
  await enter(page, 180);
  await key(page, 50);
  await tap(page, 'Done');
  await expect(pieceState(page)).toContainText('Closed · 0.268 m²');
  expect(await readLengths(page)).toEqual([1300, 220, 1300, 220]);
  await tap(page, 'More for this side', 'Type the stretches');
  await expect(field(page, 'Length')).toHaveValue('1200');
});

test('14 stair treads are one tread, copied and then measured piece by piece', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 1000, 300);
  await pieceState(page).tap();
  await field(page, 'Name').clear();
  await page.keyboard.type('Tread 1');
  await field(page, 'Copies').fill('13');
  await tap(page, 'Duplicate');
  for (let tread = 2; tread <= 14; tread++) {
    await tap(page, 'Next piece');
    await expect(pieceState(page)).toContainText(`Tread ${tread}`);
    await expect(page.getByText('Side A · derived')).toBeVisible();
    await enter(page, 1000 + tread * 10);
    await tap(page, 'Confirm');
  }
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).not.toContainText('has not been measured');
  await tap(page, 'Close', 'Go back');
  await expect(button(page, 'Tread 2, Closed · 0.306 m²')).toBeVisible();
  await openStep(page, 'Review');
  await expect(page.getByText('4.512', { exact: true })).toBeVisible();
});

test('transposed digits show as a gap of 90 mm, and are mended from Validate', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2340, 600, 2430, 600);
  await expect(canvas(page)).toContainText(/gap 90/i);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).toContainText('the measurements leave a gap of 90 mm');
  await tap(page, 'Re-enter side C');
  await expect(field(page, 'Length')).toHaveValue('2430');
  await enter(page, 2340);
  await expect(pieceState(page)).toContainText('Closed · 1.404 m²');
});

test('a square corner frees the rest, and a corner that moves far must be confirmed', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2340, 600, 2430, 600);
  await tap(page, 'Validate', 'Say which corner is square');
  await touch(page, 'Corner D/A');
  await expect(pieceState(page)).toContainText('Closed · 1 fault');
  await tap(page, 'Validate');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Check for a mistyped length');
  await button(sheet, 'Confirm').tap();
  await expect(sheet).toContainText('The outline is closed and can be cut.');
});

test('a bad length is refused with its range and the old one stays; a keyboard types any unit', async ({
  page,
}) => {
  await tap(page, 'Rectangle');
  await enter(page, 20001);
  await expect(page.getByRole('alert')).toHaveText('Enter a length between 1 and 20,000 mm.');
  await expect(field(page, 'Length')).toHaveValue('2000');
  await page.keyboard.type('2.345\n');
  await expect(page.getByRole('alert')).toContainText('ambiguous');
  await page.keyboard.type('2,345 m\n61,5 cm\n');
  await touch(page, 'Side D');
  await page.keyboard.type('615\n');
  expect(await readLengths(page)).toEqual([2345, 615, 2345, 615]);
});

test('a length is confirmed, cleared, undone and redone, and survives leaving without Next', async ({
  page,
}) => {
  await tap(page, 'Rectangle', 'Confirm');
  await expect(page.getByText('Side A · typed')).toBeVisible();
  await tap(page, 'Clear');
  await expect(page.getByText('Side A · derived')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('Side A · typed')).toBeVisible();
  await tap(page, 'Redo');
  await key(page, 3000);
  await tap(page, 'Go back');
  await expect(button(page, 'Worktop, Closed · 1.80 m²')).toBeVisible();
});

test('a freeform outline is tapped out roughly and comes out square', async ({ page }) => {
  await tap(page, 'Freeform');
  for (const [across, down] of [
    [0.2, 0.3],
    [0.8, 0.32],
    [0.78, 0.45],
    [0.42, 0.46],
    [0.4, 0.7],
    [0.21, 0.69],
    [0.21, 0.31],
  ]) {
    await touchAt(page, across, down);
  }
  await expect(pieceState(page)).toContainText('Closed');
  await expect(canvas(page)).not.toContainText('°');
  await enter(page, 3000, 600, null, null, 600, 2000);
  await expect(pieceState(page)).toContainText('Closed · 2.64 m²');
});

test('a freeform outline is typed side after side, opened by deleting a side, and closed again', async ({
  page,
}) => {
  await tap(page, 'Freeform', 'Type the sides');
  await enter(page, 3000, 600, 2400);
  await choose(page, 'Down');
  await enter(page, 1400, 600, 2000);
  await expect(pieceState(page)).toContainText('Closed · 2.64 m²');
  await choose(page, 'Delete');
  await touch(page, 'Side F');
  await expect(page.getByRole('dialog')).toContainText('the length of side F, 2000 mm');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(pieceState(page)).toContainText('Open · 5 sides');
  await tap(page, 'Validate', 'Close the outline');
  await expect(pieceState(page)).toContainText('Closed · 2.64 m²');
});

test('typed sides that miss the first corner give a gap to mend, and no extra side unasked', async ({
  page,
}) => {
  await tap(page, 'Freeform', 'Type the sides');
  await enter(page, 2340, 600, 2430);
  await key(page, 600);
  await tap(page, 'Close the outline');
  await expect(page.getByRole('dialog')).toContainText('ends 90 mm from the first corner');
  await tap(page, 'Add a side of 90 mm');
  await expect(pieceState(page)).toContainText('Closed · 1.458 m²');
  await tap(page, 'Undo', 'Validate', 'Close the outline', 'They should meet');
  await expect(page.getByRole('dialog')).toContainText('Entered as 2430 mm; 2340 would close it');
  await tap(page, 'Re-enter side C');
  await enter(page, 2340);
  expect(await readLengths(page)).toEqual([2340, 600, 2340, 600]);
});

test('a triangle drawn by eye is a guess until its three sides are measured', async ({ page }) => {
  await tap(page, 'Freeform');
  for (const [across, down] of [
    [0.2, 0.6],
    [0.8, 0.6],
    [0.68, 0.37],
    [0.2, 0.6],
  ])
    await touchAt(page, across, down);
  await enter(page, 900);
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).toContainText(/Corner .* is still a guess/);
  await tap(page, 'Close');
  await enter(page, 600, 1000);
  await tap(page, 'Validate', 'Let the corners follow');
  await expect(canvas(page)).toContainText('80.94°');
  await tap(page, 'Validate');
  await expect(page.getByRole('dialog')).toHaveText(
    /Closed · 0\.267 m².?The outline is closed and can be cut\.$/,
  );
});

test('dragging a corner or splitting a side first says which measurements it clears', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 2000, 600);
  await touch(page, 'Corner B/C');
  const corner = await placeOf(page, 'Corner B/C');
  await slide(page, [[corner, { x: corner.x - 60, y: corner.y }]]);
  await expect(page.getByRole('dialog')).toContainText('the length of side B, 600 mm');
  await tap(page, 'Cancel');
  await expect(pieceState(page)).toContainText('Closed · 1.20 m²');
  await slide(page, [[corner, { x: corner.x - 60, y: corner.y }]]);
  await tap(page, 'Move the corner');
  await expect(pieceState(page)).toContainText(/Closed · 1\.08\d? m²/);
  await choose(page, 'Line');
  await touch(page, 'Side A');
  await expect(page.getByRole('dialog')).toContainText('the length of side A, 2000 mm');
  await tap(page, 'Split the side');
  await expect(button(page, /^Side [A-Z]$/)).toHaveCount(5);
});

test('a notch goes into a side for a pillar', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 3000, 600);
  await touch(page, 'Side A');
  await tap(page, 'More for this side', 'Notch');
  await choose(page, 'From right');
  await enter(page, 800, 400);
  await key(page, 250);
  await tap(page, 'Done', 'More for this side', 'Type the stretches');
  await expect(field(page, 'Length')).toHaveValue('1800');
  await expect(pieceState(page)).toContainText('Closed · 1.70 m²');
});

test('an arc is given by its rise or its radius, and bulges either way', async ({ page }) => {
  await tap(page, 'Rectangle');
  await enter(page, 1200, 600);
  await choose(page, 'Arc');
  await touch(page, 'Side C');
  await expect(field(page, 'Rise')).toBeFocused();
  await key(page, 100);
  await field(page, 'Radius').tap();
  await expect(field(page, 'Radius')).toHaveValue('1850');
  await expect(pieceState(page)).toContainText('Closed · 0.80 m²');
  await tap(page, 'Flip');
  await expect(pieceState(page)).toContainText('Closed · 0.64 m²');
  await tap(page, 'Flip');
  await enter(page, 599);
  await expect(page.getByRole('alert')).toContainText('at least half the chord, between 600 and');
  await key(page, 750);
  await tap(page, 'More for this side', 'Past a half circle');
  await expect(pieceState(page)).toContainText('Closed · 2.235 m²');
});

test('a circle is sized by its diameter, and a polygon by its sides', async ({ page }) => {
  await tap(page, 'Circle');
  await expect(field(page, 'Diameter')).toBeFocused();
  await enter(page, 1200);
  await expect(pieceState(page)).toContainText('Closed · 1.131 m²');
  await tap(page, 'Go back', 'Polygon');
  await enter(page, 400);
  await retype(page, 'Sides', 8);
  await tap(page, 'Next');
  await expect(pieceState(page)).toContainText('Closed · 0.773 m²');
});

test('a piece is mirrored, turned, deleted after asking, and brought back', async ({ page }) => {
  await tap(page, 'L-shape');
  const shortEnd = async () => {
    const [end, middle] = [await placeOf(page, 'Side B'), await centre(canvas(page))];
    return Math.abs(end.x - middle.x) > Math.abs(end.y - middle.y)
      ? end.x > middle.x
        ? 'right'
        : 'left'
      : end.y > middle.y
        ? 'below'
        : 'above';
  };
  await expect.poll(shortEnd).toBe('right');
  await pieceState(page).tap();
  await tap(page, 'Mirror');
  await expect.poll(shortEnd).toBe('left');
  await pieceState(page).tap();
  await tap(page, 'Turn by 90°');
  await expect.poll(shortEnd).toBe('above');
  await pieceState(page).tap();
  await tap(page, 'Delete piece', 'Delete');
  await expect(page.getByText('Start from a shape')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Worktop, Closed/)).toBeVisible();
});

test('the canvas zooms about the fingers and the wheel, pans, and keeps the selected side in view', async ({
  page,
}) => {
  await tap(page, 'U-shape');
  const place = () => placeOf(page, 'Corner C/D');
  const near = async (point) => {
    await expect
      .poll(async () => Math.hypot((await place()).x - point.x, (await place()).y - point.y))
      .toBeLessThan(12);
  };
  const home = await place();
  await slide(
    page,
    [-1, 1].map((way) => [
      { x: home.x + way * 30, y: home.y },
      { x: home.x + way * 90, y: home.y },
    ]),
  );
  await expect(button(page, 'Side H')).toHaveCount(0);
  await near(home);
  await slide(page, [
    [
      { x: 120, y: 300 },
      { x: 60, y: 200 },
    ],
  ]);
  await near({ x: home.x - 55, y: home.y - 92 });
  await tap(page, 'Previous');
  await expect(button(page, 'Side H')).toBeVisible();
  await tap(page, 'Fit to view');
  await page.mouse.move(home.x, home.y);
  await page.mouse.wheel(0, -300);
  await expect(button(page, 'Fit to view')).toBeVisible();
  await near(home);
});
