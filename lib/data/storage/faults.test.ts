import { must } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';

import { saveClient } from '../library/clients';
import { changeProject } from '../project/change-project';
import { addPhotos } from '../project/photos';
import { setTitle } from '../project/project-info';
import { createProject } from '../project/projects';
import { saveQuote } from '../quote/quoting';
import { settingsChanged } from '../settings';
import {
  deleteRecord,
  flushSaves,
  listRows,
  locateFile,
  openRecord,
  refreshLibrary,
  takeQuoteNumber,
} from './library';
import { FORMAT } from './migrations/chain';
import { openLibrary, startAfresh } from './start';

const library = ({ store }: Phone) => store.getState().library;
const refusal = (words: string) => ({ ok: false, reason: expect.stringContaining(words) });
const NEWER = JSON.stringify({ format: FORMAT + 1, value: {} });

describe('a full disk', () => {
  test('shows, keeps the work in view, and saves it once there is room', async () => {
    const { phone, kitchen, weber } = await phoneInUse();
    phone.devices.disk.full = true;
    must(phone.dispatch(changeProject(kitchen, setTitle('Island'))));
    must(phone.dispatch(createProject(weber)));
    expect(await phone.dispatch(refreshLibrary())).toBe(false);
    expect(library(phone).saveFailed).toBe(true);
    expect(library(phone).summary.recent.map(({ title }) => title)).toEqual([
      'Kitchen top',
      'Island',
      'Sill',
      'Stairs',
    ]);

    phone.devices.disk.full = false;
    expect(await phone.dispatch(flushSaves())).toBe(true);
    expect(library(phone).saveFailed).toBe(false);
    const { projects } = await wholeContents(await phone.start());
    expect(projects.map(({ title }) => title)).toEqual(['Island', 'Stairs', 'Sill', 'Kitchen top']);
  });

  test('refuses a photo and a deletion, and changes nothing', async () => {
    const { phone, kitchen, rossi } = await phoneInUse();
    const before = await wholeContents(phone);
    phone.devices.disk.full = true;
    expect(await phone.dispatch(addPhotos(kitchen, 'camera'))).toEqual(refusal('Free some space'));
    expect(await phone.dispatch(deleteRecord('clients', rossi))).toEqual(refusal('Nothing was deleted'));
    phone.devices.disk.full = false;
    await phone.dispatch(refreshLibrary());
    expect(await wholeContents(await phone.start())).toEqual(before);
  });
});

describe('a failed read is never taken for an empty one', () => {
  test.each(['head', 'prices', 'settings'])('of %s: nothing opens and nothing is written', async (key) => {
    const { phone } = await phoneInUse();
    const before = await wholeContents(phone);
    const { storage, disk } = phone.devices;
    const { writes } = disk;
    storage.failing.add(key);
    await phone.start();
    // iOS now answers null.
    await phone.dispatch(openLibrary());
    phone.dispatch(settingsChanged({ companyName: 'Lost' }));
    await phone.dispatch(flushSaves());
    expect(library(phone).phase).toBe('unread');
    expect(disk.writes).toBe(writes);
    expect(await wholeContents(await phone.start())).toEqual(before);
  });

  test('of a project: it says so, twice, and opens after a restart', async () => {
    const { phone, kitchen } = await phoneInUse();
    await phone.start();
    await phone.start();
    phone.devices.storage.failing.add(`project:${kitchen}`);
    expect(await phone.dispatch(openRecord('projects', kitchen))).toEqual(refusal('could not be read'));
    expect(await phone.dispatch(openRecord('projects', kitchen))).toEqual(refusal('could not be read'));
    expect((await wholeContents(await phone.start())).projects).toHaveLength(3);
  });

  test('of the rows: work goes on, no row is lost, and no client is half deleted', async () => {
    const { phone, rossi } = await phoneInUse();
    await phone.start();
    for (let page = 0; page < 16; page++) phone.devices.storage.failing.add(`rows:projects:${page}`);
    for (let count = 0; count < 20; count++) must(phone.dispatch(createProject(rossi)));
    expect(await phone.dispatch(listRows('projects'))).toEqual(refusal('could not be read'));
    expect(await phone.dispatch(deleteRecord('clients', rossi))).toEqual(refusal('Nothing was deleted'));
    expect(library(phone).rows?.projects).toHaveLength(20);
    phone.devices.storage.failing.clear();
    await phone.start();
    expect(library(phone).summary.counts.working).toBe(23);
    expect((await wholeContents(phone)).projects).toHaveLength(23);
  });
});

describe('a document that will not load', () => {
  test.each([
    ['cut short', '{"format":1,"value":{"id"', 'is damaged'],
    ['of the wrong shape', '{"format":1,"value":{"pieces":7}}', 'is damaged'],
    ['from a newer version', NEWER, 'newer version'],
  ])('a project %s stays listed and untouched, and the rest opens', async (_, text, words) => {
    const { phone, kitchen, stairs } = await phoneInUse();
    const { items } = phone.devices.storage;
    phone.dispatch(changeProject(kitchen, setTitle('Left dirty')));
    await phone.dispatch(flushSaves());
    items.set(`project:${kitchen}`, text);
    await phone.start();

    expect(await phone.dispatch(openRecord('projects', kitchen))).toEqual(refusal(words));
    expect(phone.dispatch(changeProject(kitchen, setTitle('Over it'))).ok).toBe(false);
    must(await phone.dispatch(openRecord('projects', stairs)));
    must(phone.dispatch(changeProject(stairs, setTitle('Steps'))));
    const rows = must(await phone.dispatch(listRows('projects')));
    expect(rows.map(({ title }) => title)).toEqual(['Steps', 'Sill', 'Kitchen']);
    expect(items.get(`project:${kitchen}`)).toBe(text);
    expect(
      [...phone.devices.files.items.keys()].filter((path) => path.startsWith(`projects/${kitchen}`)),
    ).toHaveLength(1);
  });

  test('a library from a newer version stays shut and unwritten', async () => {
    const { phone } = await phoneInUse();
    const { storage, disk } = phone.devices;
    storage.items.set('head', NEWER);
    const { writes } = disk;
    expect(library(await phone.start()).phase).toBe('newer');
    expect(disk.writes).toBe(writes);
  });

  test.each(['lost', 'damaged'])('a %s head is built again, with its quote counter', async (how) => {
    const { phone, kitchen } = await phoneInUse();
    must(phone.dispatch(saveQuote(kitchen)));
    const before = await wholeContents(phone);
    const { items } = phone.devices.storage;
    if (how === 'lost') items.delete('head');
    else items.set('head', '{"form');
    await phone.start();
    expect(library(phone).summary.counts).toEqual({ clients: 2, working: 3, contract: 0 });
    expect(phone.dispatch(takeQuoteNumber())).toBe('2027-002');
    expect(await wholeContents(phone)).toEqual(before);
    expect(items.get('damaged:head')?.trim()).toBe(how === 'lost' ? undefined : '{"form');
  });

  test.each(['lost', 'damaged'])('%s pages of rows are built again from the records, once', async (how) => {
    const { phone } = await phoneInUse();
    const before = await wholeContents(phone);
    const { items, reads } = phone.devices.storage;
    expect(reads).not.toContain('every key');
    for (const key of [...items.keys()].filter((each) => each.startsWith('rows:')))
      if (how === 'lost') items.delete(key);
      else items.set(key, '{"form');
    expect(await wholeContents(await phone.start())).toEqual(before);

    reads.length = 0;
    expect(await wholeContents(await phone.start())).toEqual(before);
    expect(reads).not.toContain('every key');
  });

  test('a page is not built again without a record that could not be read just then', async () => {
    const { phone, kitchen } = await phoneInUse();
    const before = await wholeContents(phone);
    const { items, failing } = phone.devices.storage;
    for (const key of items.keys()) if (key.startsWith('rows:projects:')) items.set(key, '{"form');
    await phone.start();
    failing.add(`project:${kitchen}`);
    expect(await phone.dispatch(listRows('projects'))).toEqual(refusal('could not be read'));
    expect(await wholeContents(await phone.start())).toEqual(before);
  });

  test('damaged settings are not written over until the user says so, and then a copy is kept', async () => {
    const { phone } = await phoneInUse();
    const { items } = phone.devices.storage;
    items.set('settings', '{"form');
    await phone.start();
    phone.dispatch(settingsChanged({ companyName: 'Bianchi' }));
    await phone.dispatch(flushSaves());
    expect(library(phone).singleFaults.settings).toBe('damaged');
    expect(items.get('settings')).toBe('{"form');

    must(await phone.dispatch(startAfresh('settings')));
    await phone.dispatch(flushSaves());
    expect((await phone.start()).store.getState().settings.companyName).toBe('Bianchi');
    expect(items.get('damaged:settings')?.trim()).toBe('{"form');
    items.delete('settings');
    expect(library(await phone.start()).singleFaults.settings).toBe('missing');
  });
});

test('photos are found after the document folder has moved', async () => {
  const { phone } = await phoneInUse();
  const { files, storage } = phone.devices;
  expect([...storage.items.values()].join()).not.toContain('file:');
  files.root = 'file:///moved/';
  const [{ uri }] = (await wholeContents(await phone.start())).projects[0].photos;
  expect(await phone.dispatch(locateFile(uri))).toBe(`file:///moved/${uri}`);
});

test('an edit made while another is being written is saved too, with no call to flush', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const phone = await new Phone().start();
  const { id } = must(phone.dispatch(createProject(must(phone.dispatch(saveClient({ name: 'Rossi' }))).id)));
  for (let ticks = 0; ticks < 60; ticks++) {
    void phone.dispatch(refreshLibrary());
    for (let tick = 0; tick < ticks * 3; tick++) await Promise.resolve();
    must(phone.dispatch(changeProject(id, setTitle(`Edit ${ticks}`))));
    jest.runAllTimers();
    await new Promise(setImmediate);
    expect((await wholeContents(await phone.start())).projects[0].title).toBe(`Edit ${ticks}`);
    must(phone.dispatch(changeProject(id, setTitle('Between'))));
    jest.runAllTimers();
  }
  jest.useRealTimers();
});
