// Draws the icon and the splash into assets/: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test';

import { tint } from '@/constants/theme';

import { launchOptions } from './chromium';

/** An L-shaped worktop with its sink, over a dimension line, on a grid of 100. */
const emblem = (colour: string): string => `
  <path fill="${colour}" fill-rule="evenodd"
    d="M20 18H38a3 3 0 0 1 3 3V42a3 3 0 0 0 3 3H77a3 3 0 0 1 3 3V66H20Z
       M57 50h13a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-13a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2Z"/>
  <path fill="none" stroke="${colour}" stroke-width="2" stroke-linecap="round"
    d="M21 77H79M21 71.5v11M79 71.5v11M17.5 80.5l7-7M75.5 80.5l7-7"/>`;

const PICTURES = [
  { name: 'icon', side: 1024, ground: tint.ink, colour: tint.onInk, scale: 0.95 },
  // Android crops a launcher icon, and its splash, to a circle.
  { name: 'adaptive-icon', side: 1024, colour: tint.onInk, scale: 0.64 },
  { name: 'splash', side: 1024, colour: tint.ink, scale: 0.9 },
  { name: 'favicon', side: 96, ground: tint.ink, colour: tint.onInk, scale: 1.15 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const { name, side, ground, colour, scale } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`
      <body style="margin:0;background:${ground ?? 'none'}">
        <svg viewBox="0 0 100 100" style="display:block">
          <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${emblem(colour)}</g>
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !ground });
  }
  await browser.close();
}

void drawIcons();
