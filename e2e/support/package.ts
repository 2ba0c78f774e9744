import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { refreshLibrary } from '@/lib/data/storage/library';
import type { JobStore } from '@/testing/job-store';

import { plantDocuments } from './stored';
import { field, openTab, tap } from './touch';

/** Opens, in the browser, a job that was entered through the store. */
export async function openJob(page: Page, job: JobStore) {
  await job.dispatch(refreshLibrary());
  await plantDocuments(page, job.stored.storage.items);
  await page.goto('/');
  await page.getByRole('button', { name: job.project().title }).tap();
}

/** From any tab, back to the Library. Prices are taken in the order in which the form offers them. */
export async function enterPrices(page: Page, taxRate: string, ...prices: string[]) {
  await openTab(page, 'Prices');
  await field(page, 'Tax rate, %').fill(taxRate);
  for (const price of prices) {
    await tap(page, 'Add a price');
    await field(page, /^Price per/).fill(price);
    await tap(page, 'Save price');
    await expect(field(page, 'Tax rate, %')).toBeVisible();
  }
  await openTab(page, 'Library');
}

/** The file that these taps download. */
export async function downloaded(page: Page, ...buttons: string[]) {
  const arriving = page.waitForEvent('download', { timeout: 100_000 });
  await tap(page, ...buttons);
  const download = await arriving;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** What a PDF of the browser's holds: its streams are not compressed. */
export function readPdf(bytes: Uint8Array) {
  const source = Buffer.from(bytes).toString('latin1');
  return {
    pages: [...source.matchAll(/\/MediaBox \[0 0 (\d+)\S* (\d+)/g)].map(
      ([, width, height]) => `${width} × ${height}`,
    ),
    text: [...source.matchAll(/^\((.*)\) Tj$/gm)]
      .map(([, words]) => words.replace(/\\(.)/g, '$1'))
      .join('\n'),
    filledShapes: source.match(/^[fB]\*$/gm)?.length ?? 0,
    // The first is the blank strip that every PDF starts with.
    jpegs: [...source.matchAll(/DCTDecode[^]*?stream\n([^]*?)\nendstream/g)]
      .slice(1)
      .map(([, data]) => Buffer.from(data, 'latin1')),
  };
}

/** A picture's size, and the share of its pixels that are near a colour. */
export const lookAt = (page: Page, picture: Uint8Array, colour: readonly number[]) =>
  page.evaluate(
    async ([base64, wanted]) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
      );
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      let near = 0;
      for (let at = 0; at < data.length; at += 4)
        if (wanted.every((part, index) => Math.abs(data[at + index] - part) < 8)) near++;
      return { width, height, share: near / (width * height) };
    },
    [Buffer.from(picture).toString('base64'), colour] as const,
  );
