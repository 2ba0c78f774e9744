import type { Page } from '@playwright/test';

import { flushSaves } from '@/lib/data/storage/library';
import { startJobStore } from '@/testing/job-store';
import { readJob } from '@/testing/jobs';

import { enter, retype } from './drawing';
import { plantDocuments } from './stored';
import { key, tap } from './touch';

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

/** How a templater enters each reference job by touch, and the most touches that it should take. */
export const REAL_JOBS = {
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
        [1835, 250, 1],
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
