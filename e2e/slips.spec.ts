import { expect, test } from '@playwright/test';

import { enter, picture, pieceState, placeOf, readLengths, retype, touch } from './support/drawing';
import { openStep, startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { button, centre, choose, doubleTap, field, key, settled, slide, tap } from './support/touch';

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

test('a tap that moves the controls holds its own spot for a moment, and no other', async ({ page }) => {
  const heldAfterTapping = async ({ x, y }) => {
    await page.evaluate(
      ([x, y]) => {
        const isHeld = (across) => document.elementFromPoint(across, y).dataset.testid === 'touch-hold';
        window.held = new Promise((done) =>
          new MutationObserver(() => isHeld(x) && done([true, isHeld(x > 200 ? x - 60 : x + 60)])).observe(
            document,
            { childList: true, subtree: true },
          ),
        );
      },
      [x, y],
    );
    await page.touchscreen.tap(x, y);
    const held = await page.evaluate(() => window.held);
    await settled(page);
    return held;
  };
  expect(await heldAfterTapping(await centre(page.getByRole('radio', { name: 'Seam' })))).toEqual([
    true,
    false,
  ]);
  expect(await heldAfterTapping(await placeOf(page, 'Side A'))).toEqual([true, false]);
  for (const name of ['Validate', 'Close'])
    expect(await heldAfterTapping(await centre(button(page, name)))).toEqual([true, false]);
});

test('Undo goes back to the field of the slip, in whichever piece, so that the correction lands there', async ({
  page,
}) => {
  await tap(page, 'Undo');
  await expect(page.getByText('Side B · derived')).toBeVisible();
  await enter(page, 620);
  await retype(page, 'Angle', 98);
  await tap(page, 'Next', 'Undo');
  await expect(field(page, 'Angle')).toBeFocused();
  await expect(page.getByText('Side C · derived')).toBeVisible();

  await pieceState(page).tap();
  await tap(page, 'Duplicate', 'Next piece');
  await enter(page, null, 260);
  await tap(page, 'Next piece', 'Undo');
  await expect(pieceState(page)).toContainText('Worktop 2');
  await enter(page, 650);
  expect(await readLengths(page)).toEqual([2000, 650, 2000, 650]);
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

test('a notch that was sized is kept without Done, and one that was undone is not', async ({ page }) => {
  await tap(page, 'More for this side', 'Notch');
  await enter(page, 500);
  await tap(page, 'Undo', 'Undo', 'More for this side');
  await tap(page.getByRole('dialog'), 'Notch');
  await enter(page, 500, 200);
  await key(page, 150);
  await tap(page, 'Go back');
  await tap(page, 'Worktop, Closed · 1.17 m²');
  expect(await readLengths(page)).toEqual([2000, 600, 2000, 600]);
});

test('Undo first takes back a half-typed number, and nothing else', async ({ page }) => {
  await key(page, 61);
  await tap(page, 'Undo');
  await expect(field(page, 'Length')).toHaveValue('2000');
  await expect(button(page, 'Redo')).toBeDisabled();
});

test('a length that was being typed when the app was left comes back unfinished', async ({ page }) => {
  const stored = async () => Object.values(await storedDocuments(page)).join();
  await touch(page, 'Side C');
  await key(page, 200);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByRole('alert')).toContainText('unfinished');
  await expect.poll(stored).toContain('"text":"200"');
  await page.reload();
  await tap(page, /^Kitchen top, Rossi/, 'Worktop, Closed · 1.20 m²', 'Go back', 'Worktop, Closed · 1.20 m²');
  await expect(page.getByText('Side C · derived')).toBeVisible();
  await expect(field(page, 'Length')).toHaveValue('200');
  await expect(page.getByRole('alert')).toContainText('unfinished');
  await enter(page, 0);
  await expect(picture(page)).toContainText('C 2000');
  await expect.poll(stored).not.toContain('"text"');
});

test('a mistyped diagonal is named by Validate, and Undo leads back to it', async ({ page }) => {
  await enter(page, 2000, 600);
  await choose(page, 'Dimension');
  await touch(page, 'Corner D/A');
  await touch(page, 'Corner B/C');
  await key(page, 2290);
  await tap(page, 'Done', 'Validate');
  await expect(button(page, 'Re-enter diagonal D/A to B/C')).toContainText('the rest suggest 2088');
  await tap(page, 'Close', 'Undo');
  await expect(field(page, 'Diagonal')).toBeFocused();
  await key(page, 2092);
  await tap(page, 'Done');
  await expect(pieceState(page)).toContainText('Closed · 1.20 m²');
  expect(await readLengths(page)).toEqual([2000, 600, 2000, 600]);
});

test('the sizes of a notch that were never typed are listed as guesses', async ({ page }) => {
  await tap(page, 'More for this side', 'Notch');
  await enter(page, 500);
  await tap(page, 'Confirm', 'Go back', /^Worktop, Closed/, 'Validate');
  await expect(page.getByRole('dialog').getByText(/has not been measured/)).toHaveText([
    'Notch has a size that has not been measured.',
  ]);
});

test('a first tap on a short side that Next has selected keeps it, and a second moves on', async ({
  page,
}) => {
  await touch(page, 'Corner D/A');
  await tap(page, 'More for this corner', 'Notch');
  await enter(page, 100);
  await key(page, 150);
  await tap(page, 'More for this notch', 'Make into ordinary sides', 'Make ordinary sides');
  await touch(page, 'Side E');
  await enter(page, 160);
  await touch(page, 'Side F');
  await expect(page.getByText('Side F · typed')).toBeVisible();
  await touch(page, 'Side F');
  await expect(page.getByText(/^Corner .* · Angle$/)).toBeVisible();
});

test('a double tap confirms a side once, and adds one joint', async ({ page }) => {
  await doubleTap(button(page, 'Confirm'));
  await expect(page.getByText('Side C · typed')).toBeVisible();
  await doubleTap(button(page, 'Clear'));
  await expect(page.getByText('Side C · derived')).toBeVisible();

  await choose(page, 'Splash');
  await choose(page, 'Splash');
  await doubleTap(button(page, 'Add joint'));
  await expect(picture(page)).toContainText('S02');
  await expect(picture(page)).not.toContainText('S03');
});

test('a double tap on Accept leaves the doubt that moves up into its place', async ({ page }) => {
  await choose(page, 'Cut-out');
  await choose(page, 'Hole');
  await touch(page, 'Side C');
  await retype(page, 'Setback', 30);
  await tap(page, 'Go back');
  await openStep(page, 'Review');
  await expect(button(page, 'Accept')).toHaveCount(4);
  await doubleTap(button(page, 'Accept').first());
  await expect(button(page, 'Accept')).toHaveCount(3);
});

test('on its side, a small phone shows every tool and key, and the whole job on Review', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.getByRole('radiogroup', { name: 'Tools' })).toBeInViewport({ ratio: 1 });
  for (const name of ['Redo', 'Next']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Go back');
  await openStep(page, 'Review');
  await expect(page.getByRole('img', { name: 'Rendering of the job' })).toBeInViewport({ ratio: 0.99 });
});
