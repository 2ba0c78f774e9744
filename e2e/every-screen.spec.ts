import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { tour } from './support/tour';

test.describe.configure({ timeout: 400_000 });

const photograph = async (page: Page, screen: string) => {
  await page.waitForTimeout(250);
  await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
};

/** Controls and words that reach past the sides of the window, or controls too small for a thumb. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('button, input, textarea, [role], [dir="auto"]')].flatMap(
      (element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const unseen =
          width === 0 ||
          element.closest('[aria-hidden="true"], [aria-busy], svg, [role="group"] [role="img"]');
        if (unseen || scrollsSideways(element)) return [];
        const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
        if (left < -1 || right > innerWidth + 1) return [`${name} leaves the window`];
        const control = element.matches('button, input, [role="radio"], [role="checkbox"], [role="tab"]');
        return control && Math.min(width, height) < 43 ? [`${name} is ${width} × ${height}`] : [];
      },
    );
  });

test('axe finds nothing on any screen', async ({ page }) => {
  await tour(page, { client: 'Rossi', project: 'Kitchen, Via Roma 12', piece: 'Worktop' }, async (screen) => {
    await photograph(page, screen);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)),
        screen,
      )
      .toEqual([]);
  });
});

test('large text and long names break no layout on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const long = (start: string) => `${start} ${'Schwarzenberg-Hohenlohe '.repeat(4)}${'x'.repeat(50)}`;
  // A browser has no system text size, so each text is enlarged as a phone's largest setting would: by its own cap.
  await page.addInitScript(() => {
    const capOf = (fiber) => fiber && (fiber.memoizedProps?.maxFontSizeMultiplier ?? capOf(fiber.return));
    new MutationObserver(() => {
      for (const text of document.querySelectorAll<HTMLElement>(
        '#root :is(div, h1, input, textarea)[dir="auto"]:not([style*="zoom"])',
      )) {
        const fiber = Object.entries(text).find(([name]) => name.startsWith('__reactFiber'))?.[1];
        if (text.matches('input, textarea'))
          text.style.fontSize ||= `${parseFloat(getComputedStyle(text).fontSize) * (capOf(fiber) ?? 1)}px`;
        else text.style.zoom = `${capOf(fiber) ?? 1}`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await tour(
    page,
    { client: long('Rossi'), project: long('Kitchen'), piece: long('Worktop') },
    async (screen) => {
      await photograph(page, screen);
      expect.soft(await layoutFaults(page), screen).toEqual([]);
    },
  );
});
