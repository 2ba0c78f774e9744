import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { backUp, inspect, otherPhone, restore, storedLibrary } from '@/testing/backups';
import { must } from '@/testing/jobs';
import type { Phone } from '@/testing/phone';
import { phoneInUse } from '@/testing/stored-library';

import { saveClient } from '../library/clients';
import { refreshLibrary } from '../storage/library';
import { FORMAT } from '../storage/migrations/chain';

type Files = Record<string, Uint8Array>;

let [phone, zip, kitchen] = [] as unknown as [Phone, Uint8Array, string];

beforeAll(async () => {
  ({ phone, kitchen } = await phoneInUse());
  [zip] = await backUp(phone);
});

const INDEX = 'stone-backup.json';
const project = () => `documents/project/${kitchen}.json`;
const photo = () => Object.keys(unzipSync(zip)).find((name) => name.startsWith(`files/projects/${kitchen}`))!;
const withFiles = (more: Files) => zipSync({ ...unzipSync(zip), ...more });
const without = (name: string) =>
  zipSync(Object.fromEntries(Object.entries(unzipSync(zip)).filter(([each]) => each !== name)));
const reworded = (name: string, old: string | RegExp, text: string): Files => ({
  [name]: strToU8(strFromU8(unzipSync(zip)[name]).replace(old, text)),
});

/** The central directory states another unpacked size for the entries whose names have this. */
function stating(archive: Uint8Array, name: string, bytes: number) {
  const changed = Buffer.from(archive);
  for (let at = changed.indexOf(name); at >= 0; at = changed.indexOf(name, at + 1))
    if (changed.toString('latin1', at - 46, at - 42) === 'PK\x01\x02') changed.writeUInt32LE(bytes, at - 22);
  return changed;
}

const times = (count: number, text: (at: number) => string) =>
  Array.from({ length: count }, (_, at) => text(at));

test.each<[string, () => Uint8Array, RegExp]>([
  ['an empty file', () => new Uint8Array(), /not a backup/],
  ['a PDF', () => strToU8('%PDF-1.7'.repeat(99)), /not a backup/],
  ['another ZIP', () => zipSync({ 'Drawing.dxf': strToU8('0') }), /not a backup/],
  ['a ZIP cut in half', () => zip.slice(0, zip.length / 2), /end is missing/],
  ['a ZIP without its last byte', () => zip.slice(0, -1), /end is missing/],
  ['two backups in one', () => zipSync({ a: unzipSync(zip), b: unzipSync(zip) }), /several backups/],
  ['one that lost a photo', () => without(photo()), /lacks “files\/projects\/.*jpg”/],
  ['one that lost a project', () => without(project()), /lacks “documents\/project/],
  [
    'a newer backup',
    () => withFiles({ [INDEX]: strToU8(`{"format":${FORMAT + 1},"value":0}`) }),
    /newer version/,
  ],
  ['a newer project', () => withFiles(reworded(project(), /\d+/, '99')), /newer version/],
  [
    'a project of the wrong shape',
    () => withFiles(reworded(project(), '"pieces"', '"bits"')),
    /damaged at “documents\/project/,
  ],
  [
    'a ../ entry',
    () => withFiles({ 'files/../../evil': strToU8('x') }),
    /outside the library: “files\/..\/..\/evil”/,
  ],
  ['a ..\\ entry', () => withFiles({ '..\\evil': strToU8('x') }), /outside the library/],
  ['an absolute entry', () => withFiles({ '/etc/evil': strToU8('x') }), /outside the library/],
  [
    'a photo at ../',
    () => withFiles(reworded(project(), /[\w-]*\.jpg/, '../../../secret')),
    /outside the library/,
  ],
  [
    'a photo at %2e%2e/',
    () => withFiles(reworded(project(), /[\w-]*\.jpg/, '%2e%2e/secret')),
    /outside the library/,
  ],
  [
    'another project’s photo',
    () => withFiles(reworded(project(), `projects/${kitchen}`, 'projects/other')),
    /outside the library/,
  ],
  [
    'a record named ..',
    () => withFiles(reworded(INDEX, `"id":"${kitchen}"`, '"id":".."')),
    /outside the library/,
  ],
  [
    'a document of 2 MB',
    () => withFiles({ [project()]: new Uint8Array(2e6) }),
    /json” unpacks to more than the limit of 1.0 MB/,
  ],
  ['a file of 3 GB', () => stating(zip, photo(), 3e9), /jpg” unpacks to more than the limit of 100.0 MB/],
  [
    'a file that understates its size',
    () => stating(withFiles({ [photo()]: new Uint8Array(2e7) }), photo(), 20_000),
    /damaged at “files/,
  ],
  [
    'files of 3 GB in all',
    () => {
      const names = times(30, (at) => `files/big${at}`);
      const index = reworded(INDEX, '"entries":[', `"entries":["${names.join('","')}",`);
      return stating(
        withFiles({ ...index, ...Object.fromEntries(names.map((name) => [name, strToU8('x')])) }),
        'files/big',
        1e8,
      );
    },
    /more than the limit of 2 GB/,
  ],
  [
    '5,003 projects',
    () =>
      withFiles(
        reworded(
          INDEX,
          '"records":[',
          `"records":[${times(5000, (at) => `{"collection":"projects","id":"p${at}"}`)},`,
        ),
      ),
    /limit of 5,000 projects/,
  ],
  [
    'a million copies',
    () => withFiles(reworded(project(), '"closed"', '"quantity":1000000,"closed"')),
    /“Kitchen \(Rossi\)” is past the limit of 99 copies/,
  ],
  [
    'an endless title',
    () => withFiles(reworded(project(), '"Kitchen"', `"${'K'.repeat(2001)}"`)),
    /limit of 2,000 characters/,
  ],
])('%s is refused by name, and nothing is written', async (_, make, reason) => {
  const other = await otherPhone();
  await other.addProject(must(other.dispatch(saveClient({ name: 'Okafor' }))).id, 'Bath');
  await other.dispatch(refreshLibrary());
  const { writes } = other.devices.disk;
  expect(await restore(other, make())).toEqual({ ok: false, reason: expect.stringMatching(reason) });
  expect(other.devices.disk.writes).toBe(writes);
});

test('whichever byte is flipped, the file is refused or restores exactly', async () => {
  const small = await otherPhone();
  await small.addSketch({ clientId: must(small.dispatch(saveClient({ name: 'Okafor' }))).id });
  const [sound] = await backUp(small);
  let [other, refused] = [await otherPhone(), 0];
  for (const at of sound.keys()) {
    const { writes } = other.devices.disk;
    const restored = await restore(
      other,
      sound.map((byte, index) => (index === at ? byte ^ (1 << (at % 8)) : byte)),
    );
    if (restored.ok) {
      expect(storedLibrary(other)).toEqual(storedLibrary(small));
      other = await otherPhone();
    } else {
      expect(restored.reason).toMatch(/damaged|lacks|limit|not a backup|end is missing|password|outside/);
      expect(other.devices.disk.writes).toBe(writes);
      refused++;
    }
  }
  expect(refused).toBeGreaterThan(sound.length / 2);
});

test('a record that the phone cannot read just now is not taken for a missing one', async () => {
  await phone.start();
  phone.devices.storage.failing.add(`project:${kitchen}`);
  expect(await inspect(phone, zip)).toMatchObject({
    reason: expect.stringMatching(/“Kitchen \(Rossi\)” could not be read/),
  });
});
