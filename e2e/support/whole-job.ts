import { expect, type Page } from '@playwright/test';

import { drawWorktop } from './drawing';
import { addPhoto, startProject } from './library';
import { downloaded, enterPrices } from './package';
import { field, tap } from './touch';

/** The reference kitchen's prices, in the order in which the form offers them. */
export const enterKitchenPrices = (page: Page) =>
  enterPrices(page, '22', '150', '20', '45', '60', '22,50', '180', '0', '85', '160', '12');

// Every finger that comes down counts, unless it lands on a digit of the keypad.
const COUNT_TOUCHES = `window.touches = 0;
  addEventListener('touchstart', ({ target }) => {
    if (!/^(\\d|Decimal point)$/.test(target.closest('[aria-label]')?.ariaLabel)) touches++;
  }, true);`;

async function typeInto(page: Page, label: string, text: string) {
  await field(page, label).tap();
  await page.keyboard.insertText(text);
}

type JobSteps = { describe?: (page: Page) => Promise<unknown>; draw: (page: Page) => Promise<unknown> };

/** From the Library to a sent package: a new client, the pieces, a photo and a saved quote. Gives the touches taken. */
export async function sendJob(page: Page, { describe, draw }: JobSteps): Promise<number> {
  await page.evaluate(COUNT_TOUCHES);
  await startProject(page, 'Rossi', describe);
  await draw(page);
  await tap(page, 'Next');
  await addPhoto(page);
  await tap(page, 'Next', 'Next', 'Export / Send');
  await typeInto(page, 'Production e-mail', 'saw@example.com');
  await downloaded(page, 'Send', 'Save and send');
  await tap(page, 'Yes, sent');
  await expect(page.getByText(/ · sent$/)).toBeVisible();
  return page.evaluate<number>('touches');
}

export const sendWorktop = (page: Page) =>
  sendJob(page, { describe: (page) => typeInto(page, 'Material', 'Carrara'), draw: drawWorktop });
