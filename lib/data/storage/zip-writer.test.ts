import { unzipSync } from 'fflate';

import { fakeSendingDevices } from '@/testing/fake-sending';

import { writeZip } from './zip-writer';

const bytesOfLength = (length: number) => Uint8Array.from({ length }, (_, at) => at * 31 + (at >> 8));

afterEach(() => jest.restoreAllMocks());

test('files come back whole, whichever side of a block their size falls on', async () => {
  const devices = fakeSendingDevices();
  const sizes = [0, 1, 65_535, 65_536, 131_070, 200_000];
  const bytes = await writeZip(devices, 'a.zip', async (add) => {
    for (const size of sizes) await add(`${size}.bin`, bytesOfLength(size));
  });
  const zip = Buffer.concat(devices.parts);
  expect(zip).toHaveLength(bytes);
  const entries = unzipSync(zip);
  for (const size of sizes) expect(Buffer.compare(entries[`${size}.bin`], bytesOfLength(size))).toBe(0);
});

test('on a slow phone, other work gets its turn in the middle of a file', async () => {
  const devices = fakeSendingDevices();
  jest.spyOn(Date, 'now').mockImplementation(() => Date.UTC(2027, 0) + devices.parts.length * 20);
  let partsAtTurn = 0;
  await writeZip(devices, 'a.zip', (add) => {
    setTimeout(() => (partsAtTurn = devices.parts.length));
    return add('photo.jpg', bytesOfLength(1_000_000));
  });
  expect(partsAtTurn).toBeGreaterThan(0);
  expect(partsAtTurn).toBeLessThan(5);
});
