import { expect, test, type Page } from '@playwright/test';

import { canvas, enter, pieceState, readLengths, retype } from './support/drawing';
import { startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { field, key, tap } from './support/touch';

/** Presses keys of the keypad, or types `text` on a keyboard, with no frame painted in between. */
const inOneFrame = (page: Page, ...steps: (string | { text: string })[]) =>
  page.evaluate(async (steps) => {
    for (const step of steps) {
      if (typeof step === 'string')
        [...document.querySelectorAll(`[role=button][aria-label="${step}"]`)].at(-1).click();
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

test('a length is worked on ahead, but only what is entered is shown and stored', async ({ page }) => {
  const stored = async () => Object.values(await storedDocuments(page)).join();
  await key(page, 2340);
  await page.waitForTimeout(300);
  await expect(canvas(page)).not.toContainText('2340');
  expect(await stored()).not.toContain('measuredMm');

  await inOneFrame(page, 'Backspace', '5', 'Next');
  await expect(canvas(page)).toContainText('A 2345');
  await expect(pieceState(page)).toContainText('Closed · 1.407 m²');
  await expect.poll(stored).toContain('"measuredMm":2345');
  expect(await stored()).not.toContain('"measuredMm":2340');
});
