// Replays job files through the store, and writes each one's DXF and quote: npm run job -- OUT_DIR JOB.json...
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { openDoubts } from '@/lib/data/project/doubts';
import { saveQuote } from '@/lib/data/quote/quoting';
import { createPacker } from '@/lib/data/sending/packer';
import { readSource } from '@/lib/data/sending/source';
import { andThen } from '@/lib/model/outcome';
import { priceQuote } from '@/lib/quote/price-quote';
import { fakeStorageDevices } from '@/testing/fake-storage';
import { parseJob } from '@/testing/job-file';
import { replayJob } from '@/testing/replay-job';
import { startTestStore } from '@/testing/test-store';

async function run(json: unknown, out: string): Promise<object> {
  const devices = fakeStorageDevices();
  const { dispatch, getState } = await startTestStore(devices);
  const entered = andThen(parseJob(json), (job) => replayJob(dispatch, job));
  const quoted = andThen(entered, (projectId) => dispatch(saveQuote(projectId)));
  if (!quoted.ok) return { refused: quoted.reason };

  const source = await dispatch(
    readSource({ projectId: quoted.value.id, recipient: 'production', items: ['quote', 'dxf'] }),
  );
  const packed = source.ok ? await dispatch(createPacker(() => {}))(source.value) : source;
  if (!packed.ok) return { refused: packed.reason };
  const [quote, ...dxfs] = packed.value;
  for (const [index, { uri }] of dxfs.entries())
    writeFileSync(dxfs.length > 1 ? `${out}.${index + 1}.dxf` : `${out}.dxf`, await devices.files.read(uri));
  // The stand-in printer's "PDF" is the HTML that it was given.
  writeFileSync(`${out}.quote.html`, await devices.files.read(quote.uri));

  const { lines, subtotal, tax, total, deposit, alternatives } = priceQuote(quoted.value, getState());
  return {
    lines: lines.map(({ appliesTo, quantity, total }) => ({ appliesTo, quantity, total })),
    doubts: openDoubts(quoted.value, getState().settings, getState().prices).map(
      ([{ finding }]) => finding.kind,
    ),
    subtotal,
    tax,
    total,
    deposit: deposit?.amount ?? '0.00',
    alternatives: Object.fromEntries(
      alternatives.filter(({ flaws }) => flaws.length === 0).map((each) => [each.material, each.total]),
    ),
  };
}

async function main([folder, ...files]: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run job -- OUT_DIR JOB.json...');
  mkdirSync(folder, { recursive: true });
  for (const file of files) {
    const out = join(folder, basename(file, '.json'));
    try {
      writeFileSync(
        `${out}.json`,
        JSON.stringify(await run(JSON.parse(readFileSync(file, 'utf8')), out), null, 2),
      );
    } catch (error) {
      fail(`${file}: ${String(error)}`);
    }
  }
}

function fail(error: unknown): void {
  console.error(String(error));
  process.exitCode = 1;
}

main(process.argv.slice(2)).catch(fail);
