import * as fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { backUp, inspect, otherPhone, restore, storedLibrary, UNWATCHED } from '@/testing/backups';
import libraries from '@/testing/fixtures/libraries-format-1.json';
import { must } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { SendingPhone } from '@/testing/sending-phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';

import { planBackup, writeBackup } from './back-up';
import { saveClient } from '../library/clients';
import { addPhotos } from '../project/photos';
import { moveProject } from '../project/projects';
import { addSlab } from '../project/slabs';
import { chooseLogo } from '../quote/logo';
import { saveWorkingType } from '../quote/price-list';
import { recordAcceptance } from '../sending/revisions';
import { typeSetting } from '../settings';
import { takeQuoteNumber } from '../storage/library';

type Step = (phone: SendingPhone, text: string, dice: number) => unknown;

const newClient = ({ dispatch }: Phone, text: string) =>
  must(dispatch(saveClient({ name: `C ${text}`, notes: text }))).id;

const STEPS: Step[] = [
  newClient,
  (phone, text) => phone.addProject(newClient(phone, text), text),
  (phone, text) => phone.addProject(phone.project.clientId, text),
  (phone, text) => phone.dispatch(moveProject(phone.projectId, newClient(phone, text))),
  (phone, _, dice) => {
    const { id: projectId, clientId } = phone.project;
    return phone.addSketch([{}, { clientId }, { projectId, clientId }][dice % 3]);
  },
  (phone) => phone.dispatch(addPhotos(phone.projectId, 'camera')),
  (phone) => phone.dispatch(addSlab(phone.projectId, 'library')),
  (phone, _, dice) => phone.setLength(1000 + dice),
  (phone) => phone.send({ recipient: 'production', items: ['dxf', 'rendering'], route: 'mail' }),
  (phone) => phone.send({ recipient: 'client', items: ['quote'], route: 'mail' }),
  (phone) => phone.dispatch(recordAcceptance(phone.projectId, 'accepted')),
  ({ dispatch }) => dispatch(chooseLogo()),
  ({ dispatch }, text) => dispatch(typeSetting('companyName', text)),
  ({ dispatch }, name, dice) =>
    dispatch(saveWorkingType({ name, appliesTo: 'manual', unit: 'm', price: `${dice}` })),
];

/** Bytes with the signatures of a ZIP's every part among them, and a whole ZIP too. */
const photoBytes = fc
  .array(
    fc.oneof(
      fc.uint8Array({ maxLength: 40 }),
      fc
        .constantFrom('\x03\x04', '\x01\x02', '\x05\x06', '\x06\x07', '\x07\x08')
        .map((mark) => strToU8(`PK${mark}`)),
      fc.constant(zipSync({ 'stone-backup.json': strToU8('{}') })),
      fc
        .constantFrom(32_763, 65_535, 70_000)
        .map((length) => new Uint8Array(length).map((_, at) => at % 251)),
    ),
    { maxLength: 6 },
  )
  .map((parts) => Buffer.concat(parts));

test('any library, backed up and restored on an empty phone, has the same records and bytes', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.string({ unit: 'binary' }), fc.nat(2000)), {
    maxLength: 14,
    size: 'max',
  });
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      steps,
      fc.infiniteStream(photoBytes),
      fc.option(fc.nat(100_000)),
      async (run, photos, mostBytes) => {
        const phone = await new SendingPhone().enterJob();
        for (const [step, text, dice] of run) await step(phone, text, dice);
        const { items } = phone.devices.files;
        for (const path of items.keys()) if (path.endsWith('.jpg')) items.set(path, photos.next().value);

        const zips = await backUp(phone, undefined, mostBytes ?? undefined);
        const other = await otherPhone();
        for (const zip of zips.reverse()) {
          expect(must(await inspect(other, zip)).differences).toEqual([]);
          must(await restore(other, zip));
          await wholeContents(other);
        }
        const library = storedLibrary(phone);
        expect(storedLibrary(await other.start())).toEqual(library);
        expect(other.dispatch(takeQuoteNumber())).toBe(phone.dispatch(takeQuoteNumber()));
        for (const name of Object.keys({ ...library.documents, ...library.files }))
          seen.add(name.split(/[:/]/)[0]);
        seen.add(zips.length > 1 ? 'split' : 'whole');
      },
    ),
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(['history', 'revision', 'sketches', 'logos', 'split', 'whole']),
  );
});

test.each(libraries)('$name is backed up from format 1', async ({ documents, files }) => {
  const [phone, other] = [new Phone(), await otherPhone()];
  for (const [key, value] of Object.entries(documents))
    phone.devices.storage.items.set(key, JSON.stringify(value));
  for (const path of files) phone.devices.files.items.set(path, strToU8(path));
  must(await restore(other, (await backUp(await phone.start()))[0]));
  expect(await wholeContents(other)).toEqual(await wholeContents(phone));
  expect(storedLibrary(other).files).toEqual(storedLibrary(phone).files);
});

test('a split backup keeps under its size, and each ZIP restores alone with whole projects', async () => {
  const { phone } = await phoneInUse();
  const { items } = phone.devices.files;
  for (const path of items.keys()) items.set(path, new Uint8Array(40_000));
  const zips = await backUp(phone, undefined, 100_000);
  const held = [];
  for (const zip of zips) {
    expect(zip.length).toBeLessThan(100_000);
    const other = await otherPhone();
    must(await restore(other, zip));
    const { projects, sketches } = await wholeContents(other);
    held.push([projects.map(({ title }) => title), sketches.length]);
  }
  expect(held).toEqual([
    [['Stairs', 'Sill'], 0],
    [['Kitchen'], 1],
    [[], 2],
  ]);
});

const JUNK = strToU8('\0\x05\x16\x07');

/** Sizes follow the data, everything lies in a folder, and each file has a twin for its attributes. */
function asOnAMac(files: Record<string, Uint8Array>) {
  const parts: Uint8Array[] = [];
  const zip = new Zip((_, part) => parts.push(part));
  const add = (name: string, content: Uint8Array) => {
    const entry = Object.assign(new ZipDeflate(name), { extra: { 0x5855: new Uint8Array(12) } });
    zip.add(entry);
    entry.push(content, true);
  };
  add('Za\u0301loha 2/', new Uint8Array());
  for (const [name, content] of Object.entries({ '.DS_Store': JUNK, ...files }).reverse()) {
    add(`Za\u0301loha 2/${name}`, content);
    add(`__MACOSX/Za\u0301loha 2/${name.replace(/[^/]*$/, '._$&')}`, JUNK);
  }
  zip.end();
  return Buffer.concat(parts);
}

const renamed = (files: Record<string, Uint8Array>, rename: (name: string) => string) =>
  Object.fromEntries(Object.entries(files).map(([name, content]) => [rename(name), content]));

test.each<[string, (zip: Uint8Array) => Uint8Array]>([
  ['as the Finder does', (zip) => asOnAMac(unzipSync(zip))],
  [
    'as Explorer does',
    (zip) => zipSync({ Backup: { ...unzipSync(zip), 'files/Thumbs.db': JUNK, 'desktop.ini': JUNK } }),
  ],
  [
    'as PowerShell does',
    (zip) => zipSync(renamed(unzipSync(zip), (name) => `Backup/${name}`.replaceAll('/', '\\'))),
  ],
  ['without compression', (zip) => zipSync(unzipSync(zip), { level: 0 })],
])('a backup restores after being unzipped and zipped again %s', async (_, zipAgain) => {
  const [{ phone }, other] = [await phoneInUse(), await otherPhone()];
  must(await restore(other, zipAgain((await backUp(phone))[0])));
  expect(storedLibrary(other)).toEqual(storedLibrary(phone));
});

test('what is damaged or missing is named, and the rest is backed up', async () => {
  const { phone, stairs, sill } = await phoneInUse();
  phone.devices.storage.items.set(`project:${stairs}`, '{"form');
  await phone.devices.files.remove(`projects/${sill}`);
  await phone.start();
  expect(must(await phone.dispatch(planBackup(UNWATCHED))).leftOut).toEqual([
    'A file of Sill (Weber) is missing from this device.',
    expect.stringMatching(/^Stairs \(Rossi\) is damaged/),
  ]);
  const other = await otherPhone();
  must(await restore(other, (await backUp(phone))[0]));
  expect(other.store.getState().library.summary.counts).toEqual({ clients: 2, working: 2, contract: 0 });
});

test('a backup that is cancelled, or finds no room, says so and leaves no file', async () => {
  const { phone } = await phoneInUse();
  const plan = must(await phone.dispatch(planBackup(UNWATCHED)));
  const cancelled = { ...UNWATCHED, signal: { aborted: true } };
  expect(await phone.dispatch(writeBackup(plan, 1, cancelled))).toMatchObject({ reason: 'Cancelled.' });
  phone.devices.disk.full = true;
  expect(await phone.dispatch(writeBackup(plan, 1, UNWATCHED))).toMatchObject({
    reason: expect.stringContaining('Free some space'),
  });
  expect([...phone.devices.files.items.keys()].join()).not.toContain('.zip');
});
