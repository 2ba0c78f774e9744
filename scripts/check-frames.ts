/** Usage: tsx scripts/check-frames.ts FILE.json. Exits non-zero unless every frame in the file decodes as expected. */
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { decodeReading } from '@/lib/laser/decode';
import { PROFILES } from '@/lib/laser/profiles';

const framesSchema = z
  .array(
    z.object({
      /** The format, a colon, then the model. */
      meter: z.string(),
      hex: z.string().regex(/^([0-9a-f]{2})*$/i),
      expectMm: z.number().nullable(),
    }),
  )
  .min(1);

type TestFrame = z.infer<typeof framesSchema>[number];

function faultsOf({ meter, hex, expectMm }: TestFrame): string[] {
  const profiles = Object.values(PROFILES).filter(({ format }) => format === meter.split(':')[0]);
  if (profiles.length === 0) return [`${meter}: no such format`];
  return profiles.flatMap(({ characteristic }) => {
    const mm = decodeReading(characteristic, Buffer.from(hex, 'hex'));
    return mm === expectMm ? [] : [`${meter}: ${hex} on ${characteristic} gave ${mm}, not ${expectMm}`];
  });
}

function readFrames(path: string | undefined): TestFrame[] {
  try {
    if (!path) throw new Error('Usage: tsx scripts/check-frames.ts FILE.json');
    return framesSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    return process.exit(2);
  }
}

const faults = readFrames(process.argv[2]).map(faultsOf);
const right = faults.filter((found) => found.length === 0).length;
for (const fault of faults.flat()) console.error(fault);
console.log(`${right} of ${faults.length} frames decode rightly.`);
process.exitCode = right === faults.length ? 0 : 1;
