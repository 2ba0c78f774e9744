import { expect, test, type Page } from '@playwright/test';

import { enter, picture, pieceState, readLengths, retype, touch } from './support/drawing';
import { startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { button, centre, field, key, settled, tap } from './support/touch';

/** Presses controls, or types `text` on a keyboard, with no frame painted in between. */
const inOneFrame = (page: Page, ...steps: (string | { text: string })[]) =>
  page.evaluate(async (steps) => {
    for (const step of steps) {
      if (typeof step === 'string')
        [...document.querySelectorAll(`[role][aria-label="${step}"]`)].at(-1).click();
      else document.execCommand('insertText', false, step.text);
      await Promise.resolve();
    }
  }, steps);

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
});

test('keys pressed before the pad has moved on go to the next side', async ({ page }) => {
  await key(page, 2340);
  await inOneFrame(page, 'Next', '6', '1', '0', 'Next', 'Next', '6', '1');
  await expect(page.getByText('Side D · derived')).toBeVisible();
  await enter(page, 0);
  expect(await readLengths(page)).toEqual([2340, 610, 2340, 610]);
});

test('a keyboard’s digits are not added to the number that Next has just entered', async ({ page }) => {
  await key(page, 600);
  await inOneFrame(page, 'Next', { text: '6' }, { text: '00' }, 'Next', { text: '600' });
  await expect(field(page, 'Length')).toHaveValue('600');
  await expect(page.getByText('Side C · derived')).toBeVisible();

  await retype(page, 'Angle', 90);
  await inOneFrame(page, 'Next', { text: '6' });
  await expect(field(page, 'Length')).toBeFocused();
  await page.keyboard.type('00\n');
  expect(await readLengths(page)).toEqual([600, 600, 600, 600]);
});

test('only what is entered is shown and stored', async ({ page }) => {
  const stored = async () => Object.values(await storedDocuments(page)).join();
  await key(page, 2340);
  await page.waitForTimeout(300);
  await expect(picture(page)).not.toContainText('2340');
  expect(await stored()).not.toContain('measuredMm');

  await inOneFrame(page, 'Backspace', '5', 'Next');
  await expect(picture(page)).toContainText('A 2345');
  await expect(pieceState(page)).toContainText('Closed · 1.407 m²');
  await expect.poll(stored).toContain('"measuredMm":2345');
  expect(await stored()).not.toContain('"measuredMm":2340');

  await key(page, 610);
  await page.waitForTimeout(300);
  await tap(page, 'Next');
  await expect(picture(page)).toContainText('B 610');
  const prepared = await picture(page).innerHTML();
  await tap(page, 'Next', 'Next', 'Previous', 'Previous');
  await expect
    .poll(async () => (await picture(page).innerHTML()).split('><').sort())
    .toEqual(prepared.split('><').sort());
});

test('an edge chosen before the pad has moved on goes to the next side', async ({ page }) => {
  await key(page, 2340);
  await inOneFrame(page, 'Next', 'Polished');
  await expect(page.getByText('Side B · derived')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Polished' })).toBeChecked();
  await touch(page, 'Side A');
  await expect(page.getByRole('radio', { name: 'Plain' })).toBeChecked();
});

test('no digit is lost just after a refusal, a sheet or a change of piece', async ({ page }) => {
  const spots = {};
  for (const name of ['2', '0', '6', 'Next']) spots[name] = await centre(button(page, name));
  // Unlike `tap`, this does not wait for anything that lies over a key to go.
  const drum = async (...names: string[]) => {
    for (const name of names) {
      await page.touchscreen.tap(spots[name].x, spots[name].y);
      await page.waitForTimeout(60);
    }
  };
  await enter(page, 23400);
  await expect(page.getByRole('alert')).toBeVisible();
  await settled(page);
  await drum('2', '2', '0', '0', 'Next');
  await tap(page, 'Validate', 'Close');
  await drum('6', '2', '0', 'Next');
  await expect(picture(page)).toContainText('A 2200');
  await expect(picture(page)).toContainText('B 620');

  await pieceState(page).tap();
  await tap(page, 'Duplicate', 'Next piece');
  await drum('2', '6', '0', '0', 'Next');
  await expect(picture(page)).toContainText('A 2600');
});

test('a quick keyboard overwrites each field whole, however it was reached', async ({ page }) => {
  await field(page, 'Angle').tap();
  await page.keyboard.type('90\n1625\n', { delay: 5 });
  // From 2000 to 1625 the field's text changes, and its length does not.
  await page.keyboard.type('\n1625\n');
  await field(page, 'Length').tap();
  await page.keyboard.type('2410\n');
  expect(await readLengths(page)).toEqual([2410, 1625, 2410, 1625]);

  await touch(page, 'Side A');
  await tap(page, 'More for this side', 'Notch');
  await expect(field(page, 'Starts at')).toBeFocused();
  await page.keyboard.type('1850\n425\n260\n', { delay: 5 });
  await tap(page, 'More for this side', 'Change notch');
  for (const [label, mm] of Object.entries({ 'Starts at': '1850', Width: '425', Depth: '260' }))
    await expect(field(page, label)).toHaveValue(mm);
});

test('two thumbs whose taps overlap lose no key and repeat none', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const overlap = async (names: string[], liftFirst: 0 | 1) => {
    const thumbs = await Promise.all(
      names.map(async (name, id) => ({ id, ...(await centre(button(page, name))) })),
    );
    await send('touchStart', thumbs[0]);
    await send('touchStart', ...thumbs);
    await send('touchEnd', thumbs[liftFirst]);
    await send('touchEnd');
  };
  await key(page, 2);
  await overlap(['3', '4'], 0);
  await key(page, 5);
  await overlap(['Next', '6'], 1);
  await key(page, 1);
  await overlap(['2', 'Next'], 0);
  expect(await readLengths(page)).toEqual([2345, 612, 2345, 612]);
});

test('a text field is selected at once, and never after typing has begun', async ({ page }) => {
  await pieceState(page).tap();
  await field(page, 'Name').evaluate((input) => {
    input.focus();
    document.execCommand('insertText', false, 'Tr');
  });
  await settled(page);
  await page.keyboard.type('ead');
  await expect(field(page, 'Name')).toHaveValue('Tread');

  await field(page, 'Copies').tap();
  await page.keyboard.type('12');
  await expect(field(page, 'Copies')).toHaveValue('12');
});
