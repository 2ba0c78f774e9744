// Prints every document of some jobs through Chromium, as Android does, and WebKitGTK, the nearest to iOS.
// Both must give the same pages, with nothing cut off: npm run check:print -- OUT_DIR JOB.json...
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { saveQuote } from '@/lib/data/quote/quoting';
import { createPacker } from '@/lib/data/sending/packer';
import { readSource } from '@/lib/data/sending/source';
import type { PrintJob } from '@/lib/documents/html';
import { forWebKit } from '@/lib/documents/webkit';
import { startJobStore } from '@/testing/job-store';
import { must } from '@/testing/jobs';

import { launchOptions } from '../chromium';

type Document = PrintJob & { path: string; text: string };
type PrintedPage = { width: number; height: number; words: { text: string; box: number[] }[] };

const POINTS_PER_MM = 72 / 25.4;
/** A word's box is its font's full height, which reaches a little past its line. */
const SLACK_POINTS = 4;

async function printJobsOf(file: string, page: Page): Promise<PrintJob[]> {
  const job = await startJobStore(JSON.parse(readFileSync(file, 'utf8')));
  const bytes = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 400, height: 300 } });
  job.stored.photos.encode = async () => ({ bytes, widthPx: 400, heightPx: 300 });
  await job.takePhotos(7);
  must(job.dispatch(saveQuote(job.projectId)));
  const pack = job.dispatch(createPacker(() => {}));
  const items = ['rendering', 'photo-list', 'quote'] as const;
  for (const recipient of ['production', 'client'] as const) {
    const source = must(await job.dispatch(readSource({ projectId: job.projectId, recipient, items })));
    must(await pack(source));
  }
  return job.sending.printed;
}

function readPages(pdf: string): PrintedPage[] {
  const pages = execFileSync('pdftotext', ['-bbox', pdf, '-'], { encoding: 'utf8' }).split('<page ').slice(1);
  const numbersIn = (tag: string): number[] => [...tag.matchAll(/"(-?[\d.]+)"/g)].map(([, n]) => Number(n));
  return pages.map((page) => {
    const [width, height] = numbersIn(page);
    const words = [...page.matchAll(/<word ([^>]*)>(.*)<\/word>/g)].map(([, tag, text]) => ({
      text: text.replace(/&\w+;/g, ''),
      box: numbersIn(tag),
    }));
    return { width, height, words };
  });
}

/** Sorted, because the two engines break words and order columns in their own ways. */
const lettersOf = (text: string): string =>
  (
    text
      .normalize('NFKD')
      .toUpperCase()
      .match(/[A-Z\d]/g) ?? []
  )
    .sort()
    .join('');
const lettersOn = (...pages: PrintedPage[]): string =>
  lettersOf(pages.flatMap(({ words }) => words.map(({ text }) => text)).join(''));

function faultsOf({ path, text, marginMm }: Document): string[] {
  const printed = { chromium: readPages(`${path}.chromium.pdf`), webkit: readPages(`${path}.webkit.pdf`) };
  const margin = marginMm * POINTS_PER_MM - SLACK_POINTS;
  const faults: string[] = [];
  for (const [engine, pages] of Object.entries(printed)) {
    if (lettersOn(...pages).length < lettersOf(text).length) faults.push(`${engine} leaves text out`);
    for (const { width, height, words } of pages) {
      const outside = words.find(
        ({ box }) => Math.min(box[0], box[1], width - box[2], height - box[3]) < margin,
      );
      if (outside) faults.push(`${engine} prints "${outside.text}" in the margin`);
      if (words.length === 0) faults.push(`${engine} prints a blank page`);
    }
  }
  if (printed.chromium.length !== printed.webkit.length)
    return [...faults, `${printed.chromium.length} pages in chromium, ${printed.webkit.length} in webkit`];
  const differs = printed.chromium.findIndex((page, at) => lettersOn(page) !== lettersOn(printed.webkit[at]));
  return differs < 0 ? faults : [...faults, `page ${differs + 1} differs`];
}

async function main([folder, ...files]: string[]): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  const documents: Document[] = [];
  for (const file of files) {
    for (const [index, job] of (await printJobsOf(file, page)).entries()) {
      const path = resolve(folder, `${basename(file, '.json')}.${index + 1}`);
      await page.setContent(job.html);
      await page.pdf({ path: `${path}.chromium.pdf`, preferCSSPageSize: true });
      documents.push({ ...job, path, text: await page.locator('body').innerText() });
    }
  }
  await browser.close();

  execFileSync('xvfb-run', ['-a', '/usr/bin/python3', resolve(__dirname, 'webkit.py')], {
    input: JSON.stringify(
      documents.map((each) => ({ ...each, html: forWebKit(each.html), pdf: `${each.path}.webkit.pdf` })),
    ),
    env: { ...process.env, GTK_PRINT_BACKENDS: 'file', NO_AT_BRIDGE: '1', LC_ALL: 'C.UTF-8' },
    stdio: 'pipe',
    timeout: 600_000,
  });

  const faults = documents.flatMap((each) =>
    faultsOf(each).map((fault) => `${basename(each.path)}: ${fault}`),
  );
  console.log([...faults, `print: ${documents.length} documents, ${faults.length} faults`].join('\n'));
  if (faults.length > 0) process.exitCode = 1;
}

void main(process.argv.slice(2));
