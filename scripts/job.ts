// Replays job files through the store, and writes each one's DXF and quote: npm run job -- OUT_DIR JOB.json...
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { openDoubts } from '@/lib/data/project/doubts';
import { saveQuote } from '@/lib/data/quote/quoting';
import { createPacker, packAll } from '@/lib/data/sending/packer';
import { jobDxfs } from '@/lib/documents/dxf';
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

  const packer = dispatch(createPacker(quoted.value.id, () => {}));
  const packed = await packAll(packer, ['quote'], 'production');
  if (!packed.ok) return { refused: packed.reason };
  // The stand-in printer's "PDF" is the HTML that it was given.
  const [quote] = packed.value;
  const dxfs = jobDxfs(quoted.value);
  dxfs.forEach(({ text }, index) =>
    writeFileSync(dxfs.length > 1 ? `${out}.${index + 1}.dxf` : `${out}.dxf`, text),
  );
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
