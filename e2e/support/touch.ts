import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });

export async function tap(scope: Page | Locator, ...names: (string | RegExp)[]) {
  for (const name of names) await button(scope, name).tap();
}

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).tap();

/** Types on the app's own keypad. */
export async function key(page: Page, number: number | string) {
  for (const digit of String(number)) await tap(page, digit === '.' ? 'Decimal point' : digit);
}

/** Waits out the moment after a sheet or a panel has come or gone, in which the spot last touched takes no touch. */
export async function settled(page: Page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50))));
  await page.getByTestId('touch-hold').waitFor({ state: 'detached' });
}

/** Moves one or two fingers, each from its first point to its second. `whileDown` runs before they lift. */
export async function slide(page: Page, fingers: [Point, Point][], whileDown?: () => Promise<void>) {
  await settled(page);
  const session = await page.context().newCDPSession(page);
  const at = (part: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
  }
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(120);
  await whileDown?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function centre(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function doubleTap(control: Locator) {
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  await settled(page);
  await control.scrollIntoViewIfNeeded();
  const touchPoints = [await centre(control)];
  // Sent without waiting for the page, as fingers do.
  const sent = [];
  for (const type of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const) {
    sent.push(
      session.send('Input.dispatchTouchEvent', { type, touchPoints: type === 'touchEnd' ? [] : touchPoints }),
    );
    await new Promise((resolve) => setTimeout(resolve, 45));
  }
  await Promise.all(sent);
  await session.detach();
  await settled(page);
}
