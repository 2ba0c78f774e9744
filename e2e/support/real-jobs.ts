import type { Page } from '@playwright/test';

import { flushSaves } from '@/lib/data/storage/library';
import { startJobStore } from '@/testing/job-store';
import { readJob } from '@/testing/jobs';

import { enter, retype, touch, treatCorner } from './drawing';
import { plantDocuments } from './stored';
import { choose, field, key, tap } from './touch';

/** An empty library, with a reference job's prices and tax rate. */
export async function openWithPrices(page: Page, jobName: string) {
  const { dispatch, stored } = await startJobStore(readJob(jobName));
  await dispatch(flushSaves());
  await plantDocuments(
    page,
    [...stored.storage.items].filter(([name]) => ['prices', 'settings'].includes(name)),
  );
  await page.goto('/');
}

async function drawWorktopWithSplashes(page: Page) {
  await tap(page, 'L-shape');
  await key(page, 3000);
  await addSplash(page, 560, 20);
  await tap(page, 'Add socket');
  await enter(page, 900, 200, 140);
  await key(page, 75);
  await tap(page, 'Add socket');
  await key(page, 2600);
  await tap(page, 'Go back', 'Next');
  for (const mm of [620, null, null]) {
    await choose(page, 'Polished');
    await enter(page, mm);
  }
  await enter(page, 620);
  await key(page, 2000);
  await addSplash(page, 100, 20);
  await tap(page, 'Done');
  await treatCorner(page, 'C/D', 'Radius', 10);

  await choose(page, 'Cut-out');
  await page.getByRole('checkbox', { name: 'Undermount' }).tap();
  await touch(page, 'Side C');
  await enter(page, 1000, 90, 490, 400);
  await tap(page, 'Tap hole');
  await enter(page, null, 555);
  await key(page, 35);
  await choose(page, 'Cut-out');
  await choose(page, 'Hob');
  await touch(page, 'Side D');
  await enter(page, 750, 60, 560, 490);
  await key(page, 10);
  await choose(page, 'Seam');
  await touch(page, 'Side D');
  await key(page, 160);
  await tap(page, 'Go back');
}

/** Gives the selected side a splash, and leaves its screen open. */
async function addSplash(page: Page, height: number, thickness: number) {
  await choose(page, 'Splash');
  await choose(page, 'Splash');
  await enter(page, height);
  await key(page, thickness);
}

async function drawIslandWithLeg(page: Page) {
  await tap(page, 'Rectangle', /name, note and copies$/);
  await field(page, 'Name').tap();
  await field(page, 'Name').fill('Island');
  await tap(page, 'Nero Assoluto');
  await choose(page, '20 mm');
  await tap(page, 'Close');
  for (const [side, [drop, length]] of [[60, 2200], [900, 1000], [60], [60]].entries()) {
    if (side > 0) await tap(page, 'Next');
    if (length) await key(page, length);
    await choose(page, '45° mitre');
    await retype(page, 'Drop', drop);
  }
  await tap(page, 'Go back');
}

/** How a templater enters each reference job by touch, and the most touches that it should take. */
export const REAL_JOBS = {
  'stone-kitchen': {
    mostTouches: 80,
    describe: (page: Page) => tap(page, 'Carrara 30 mm'),
    async draw(page: Page) {
      await drawWorktopWithSplashes(page);
      await drawIslandWithLeg(page);
    },
  },
  'stone-stair': {
    mostTouches: 40,
    describe: (page: Page) => tap(page, /^Type:/, 'Staircase', 'Carrara 20 mm'),
    async draw(page: Page) {
      await tap(page, 'Stair');
      await enter(page, 30, 20, 25, 2, 900, 270);
      await key(page, 182);
      await tap(page, 'Next step');
      await key(page, 904);
      await retype(page, 'Rise', 175);
      for (const width of [908, 912, 916, 905, 909, 913, 917, 921, 910, 914, 918, 922]) {
        await tap(page, 'Next step');
        await key(page, width);
      }
      await tap(page, 'Add to the project');
    },
  },
  'stone-sills': {
    mostTouches: 38,
    describe: (page: Page) => tap(page, /^Type:/, 'Window', 'Carrara 30 mm'),
    async draw(page: Page) {
      await tap(page, 'List of rectangles', 'Sill: name, stone and edges');
      await page.getByRole('checkbox', { name: 'Drip groove' }).tap();
      await tap(page, 'Close');
      await enter(page, 1240, 220);
      await key(page, 3);
      for (const [length, width, quantity] of [
        [940, 0, 2],
        [1835, 250],
        [620, 180],
        [1510, 220],
      ]) {
        await tap(page, 'Next row');
        await key(page, length);
        if (width) await retype(page, 'Width', width);
        if (quantity) await retype(page, 'Quantity', quantity);
      }
      await tap(page, 'Add to the project');
    },
  },
};
