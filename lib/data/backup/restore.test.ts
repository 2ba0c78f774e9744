import { chooseType } from '@/lib/quote/edits';
import { priceQuote } from '@/lib/quote/price-quote';
import { backUp, inspect, otherPhone, restore, storedLibrary } from '@/testing/backups';
import { must } from '@/testing/jobs';
import type { Phone } from '@/testing/phone';
import { SendingPhone } from '@/testing/sending-phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';

import { saveClient } from '../library/clients';
import { changeProject } from '../project/change-project';
import { addPhotos, deletePhoto } from '../project/photos';
import { setTitle } from '../project/project-info';
import { saveWorkingType } from '../quote/price-list';
import { editQuote, saveQuote } from '../quote/quoting';
import { settingsChanged, typeSetting } from '../settings';
import { deleteRecord, refreshLibrary, takeQuoteNumber } from '../storage/library';

const TO_THE_SAW = { recipient: 'production', items: ['dxf', 'quote'], route: 'mail' } as const;

const titles = async (phone: Phone) => (await wholeContents(phone)).projects.map(({ title }) => title);
const prices = ({ store }: Phone) => store.getState().prices.map(({ name, price }) => `${name} ${price}`);
const addPrice = ({ dispatch }: Phone, name: string, price: string, appliesTo: 'area' | 'manual' = 'area') =>
  dispatch(saveWorkingType({ name, appliesTo, unit: 'm2', price })).value!;

test.each([
  ['skip', 'Galley'],
  ['replace', 'Kitchen'],
] as const)(
  'what differs is named, “%s” decides it, and what was deleted comes back',
  async (answer, title) => {
    const { phone, kitchen, weber } = await phoneInUse();
    const [zip] = await backUp(phone);
    must(phone.dispatch(changeProject(kitchen, setTitle('Galley'))));
    must(await phone.dispatch(addPhotos(kitchen, 'library')));
    must(await phone.dispatch(deleteRecord('clients', weber)));
    expect(must(await inspect(phone, zip))).toMatchObject({
      counts: { clients: 2, projects: 3, sketches: 3, files: 6, prices: 0 },
      differences: [{ name: 'Kitchen (Rossi)', detail: 'Project, newer on this phone' }],
    });
    must(await restore(phone, zip, answer));
    expect(await titles(phone)).toEqual([title, 'Stairs', 'Sill']);
    expect(await titles(await phone.start())).toEqual([title, 'Stairs', 'Sill']);
  },
);

test('a restore mends a damaged project, damaged settings and a lost photo', async () => {
  const { phone, kitchen, sill } = await phoneInUse();
  phone.dispatch(settingsChanged({ companyName: 'Marmi' }));
  const [[zip], whole] = [await backUp(phone), storedLibrary(phone)];
  for (const key of [`project:${kitchen}`, 'settings']) phone.devices.storage.items.set(key, '{"form');
  await phone.devices.files.remove(`projects/${sill}`);
  must(await restore(await phone.start(), zip, 'replace'));
  expect(storedLibrary(await phone.start())).toEqual(whole);
});

test('replacing a project with an older one gives no revision’s number out twice', async () => {
  const phone = await new SendingPhone().enterJob();
  must(await phone.send(TO_THE_SAW));
  const [zip] = await backUp(phone);
  phone.setLength(2000);
  must(await phone.send(TO_THE_SAW));
  must(await restore(phone, zip, 'replace'));
  await wholeContents(await phone.restart());
  expect(phone.project.pieces[0].segments[0].measuredMm).toBe(3000);
  phone.setLength(2500);
  must(await phone.send(TO_THE_SAW));
  expect((await phone.history()).map(({ drawing, quote }) => [drawing?.revision, quote?.revision])).toEqual([
    [3, 3],
    [2, 2],
    [1, 1],
  ]);
});

describe('a single project', () => {
  test('brings its client, its sketches and the prices it uses, and nothing else', async () => {
    const [phone, other] = [await new SendingPhone().enterJob(), await otherPhone()];
    const { id, clientId } = phone.project;
    addPrice(phone, 'Crane', '99', 'manual');
    await phone.addProject(must(phone.dispatch(saveClient({ name: 'Weber' }))).id, 'Sill');
    for (const filing of [{ projectId: id, clientId }, { clientId }]) await phone.addSketch(filing);
    const [zip] = await backUp(phone, id);
    expect(Buffer.from(zip).toString()).not.toMatch(/Weber|Crane|saw@example/);
    expect(must(await inspect(other, zip)).projectName).toBe(`${phone.project.title} (Rossi)`);
    must(await restore(other, zip));
    const { clients, projects, sketches } = await wholeContents(other);
    expect([clients.length, projects, sketches.length]).toEqual([1, [phone.project], 1]);
    expect(priceQuote(projects[0], other.store.getState()).subtotal).toBe('414.00');
  });

  test('doubles no price that both phones have, and keeps the one that was chosen', async () => {
    const [phone, other] = [await new SendingPhone().enterJob(), await otherPhone()];
    const [nero] = [
      addPrice(phone, 'Nero', '300'),
      addPrice(other, 'nero', '310'),
      addPrice(other, 'Bianco', '1'),
    ];
    const area = priceQuote(phone.project, phone.store.getState()).lines.find(
      (line) => line.appliesTo === 'area',
    )!;
    must(phone.dispatch(editQuote(phone.projectId, chooseType(area.id, nero))));
    const [zip] = await backUp(phone, phone.projectId);
    expect(must(await inspect(other, zip)).differences).toMatchObject([
      { detail: 'Price: €310.00 here, €300.00 in the file' },
    ]);
    must(await restore(other, zip));
    expect(prices(other)).toEqual(['nero 310.00', 'Bianco 1.00', 'Straight cut 20.00']);
    expect(priceQuote((await wholeContents(other)).projects[0], other.store.getState()).subtotal).toBe(
      '702.00',
    );
  });

  test('adds no price in another currency, and its saved quote keeps its own', async () => {
    const [phone, other] = [await new SendingPhone().enterJob(), await otherPhone()];
    other.dispatch(settingsChanged({ currency: 'CZK' }));
    must(phone.dispatch(saveQuote(phone.projectId)));
    const [zip] = await backUp(phone, phone.projectId);
    expect(must(await inspect(other, zip)).remarks).toEqual([expect.stringContaining('in EUR')]);
    must(await restore(other, zip, 'replace'));
    expect(prices(other)).toEqual([]);
    const [project] = (await wholeContents(other)).projects;
    expect(priceQuote(project, other.store.getState())).toMatchObject({ currency: 'EUR', total: '505.08' });
  });

  test('raises the counter past its number, and each phone keeps its prefix', async () => {
    const [phone, other] = [await new SendingPhone().enterJob(), await otherPhone()];
    must(phone.dispatch(typeSetting('quotePrefix', ' 2030- ')));
    must(other.dispatch(typeSetting('quotePrefix', 'jš')));
    expect(other.dispatch(typeSetting('quotePrefix', 'a/b')).ok).toBe(false);
    phone.dispatch(takeQuoteNumber());
    expect(must(phone.dispatch(saveQuote(phone.projectId))).quote?.number).toBe('2030-2027-002');
    must(await restore(other, (await backUp(phone, phone.projectId))[0]));
    expect((await other.start()).dispatch(takeQuoteNumber())).toBe('JS-2027-003');
  });
});

test.each([
  ['skip', 'CZK', ['Žula 4200.00']],
  ['replace', 'EUR', ['Area 150.00', 'Straight cut 20.00']],
] as const)(
  'with “%s”, a library in another currency leaves a price list in %s alone',
  async (answer, currency, list) => {
    const [phone, other] = [await new SendingPhone().enterJob(), await otherPhone()];
    phone.dispatch(settingsChanged({ quotePrefix: 'A', laserDeviceId: 'first' }));
    other.dispatch(settingsChanged({ currency: 'CZK', laserDeviceId: 'second' }));
    addPrice(other, 'Žula', '4200');
    const [zip] = await backUp(phone);
    expect(must(await inspect(other, zip)).differences).toMatchObject([{ name: 'Settings and all prices' }]);
    must(await restore(other, zip, answer));
    expect(prices(other)).toEqual(list);
    expect(other.store.getState().settings).toMatchObject({
      currency,
      laserDeviceId: 'second',
    });
    expect(other.dispatch(takeQuoteNumber())).toBe('2027-001');
  },
);

describe('a restore that adds and replaces, cut off at every write', () => {
  let [older, newer] = [] as Uint8Array[];
  let [before, after] = [] as ReturnType<typeof storedLibrary>[];

  beforeAll(async () => {
    const phone = await new SendingPhone().enterJob();
    must(await phone.dispatch(addPhotos(phone.projectId, 'library')));
    [[older], before] = [await backUp(phone), storedLibrary(phone)];
    must(await phone.dispatch(addPhotos(phone.projectId, 'library')));
    must(await phone.dispatch(deletePhoto(phone.project.photos[0])));
    const clientId = must(phone.dispatch(saveClient({ name: 'Weber' }))).id;
    phone.projectId = await phone.addProject(clientId, 'Sill');
    await phone.addSketch({ projectId: phone.projectId, clientId });
    must(await phone.send(TO_THE_SAW));
    addPrice(phone, 'Nero', '300');
    [[newer], after] = [await backUp(phone), storedLibrary(phone)];
  });

  test.each([
    ['by a kill', /would not save/],
    ['by a full disk', /Free some space/],
    ['by the user', /^Cancelled/],
  ])('%s, leaves each record as it was or as the file has it, and can be finished', async (how, reason) => {
    for (let writes = 0; ; writes++) {
      const phone = await otherPhone();
      must(await restore(phone, older));
      const { disk } = phone.devices;
      const last = disk.writes + writes;
      const due = (cause: string) => how === cause && disk.writes >= last;
      if (how === 'by a kill') disk.writesLeft = writes;
      Object.defineProperty(disk, 'full', { get: () => due('by a full disk') });
      const signal = {
        get aborted() {
          return due('by the user');
        },
      };
      const restored = await restore(phone, newer, 'replace', { signal, onProgress: () => {} });
      if (restored.ok) return expect(writes).toBeGreaterThan(12);
      expect(restored.reason).toMatch(reason);

      Object.defineProperty(disk, 'full', { value: false });
      await wholeContents(await phone.start());
      const left = storedLibrary(phone);
      if (restored.reason.includes('as it was')) expect(left).toEqual(before);
      for (const key of Object.keys(after.documents))
        expect([before.documents[key], after.documents[key]]).toContainEqual(left.documents[key]);
      must(await restore(phone, newer, 'replace'));
      await phone.dispatch(refreshLibrary());
      expect(storedLibrary(phone)).toEqual(after);
    }
  });
});
