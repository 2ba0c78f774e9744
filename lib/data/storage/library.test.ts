import { LIMITS } from '@/constants/limits';
import { accept } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { must, piecesOfJob } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';
import { startTestStore } from '@/testing/test-store';

import { deleteRecord, flushSaves, openRecord, refreshLibrary, takeQuoteNumber } from './library';
import { saveClient } from '../library/clients';
import { changeProject } from '../project/change-project';
import { setTitle } from '../project/project-info';
import { createProject } from '../project/projects';
import { saveSketch } from '../sketch/sketches';

const times = <T>(count: number, item: T): T[] => Array.from({ length: count }, () => item);

test('a start reads the head, the prices and the settings, and sweeps old exports', async () => {
  const { phone } = await phoneInUse();
  await phone.start();
  const { storage, files } = phone.devices;
  storage.reads.length = storage.written.length = 0;
  await phone.start();
  expect(storage.reads).toEqual(['head', 'prices', 'settings']);
  expect(storage.written).toEqual([]);
  expect(files.sweeps.at(-1)?.toISOString()).toMatch(/^2027-01-04/);
  expect(phone.store.getState().library.summary.recent[0]).toMatchObject({
    title: 'Sill',
    clientName: 'Weber',
  });
});

test('the first edit marks the head, further ones write only their document, and leaving writes the row', async () => {
  const { phone, kitchen } = await phoneInUse();
  const { written } = phone.devices.storage;
  written.length = 0;
  for (const title of ['One', 'Two', 'Three']) {
    phone.dispatch(changeProject(kitchen, setTitle(title)));
    await phone.dispatch(flushSaves());
  }
  expect(written.splice(0).map(({ key }) => key)).toEqual(['head', ...times(3, `project:${kitchen}`)]);
  await phone.dispatch(refreshLibrary());
  expect(written.map(({ key }) => key.split(':')[0])).toEqual(['head', 'rows', 'head']);
  expect(Math.min(...[...phone.devices.storage.items.values()].map(({ length }) => length))).toBe(1025);
});

test('quote numbers count up within each year', async () => {
  let year = 2027;
  const { dispatch } = await startTestStore({ now: () => new Date(year, 5, 1) });
  const take = (inYear: number) => ((year = inYear), dispatch(takeQuoteNumber()));
  expect([2027, 2027, 2028, 2027].map(take)).toEqual(['2027-001', '2027-002', '2028-001', '2027-003']);
});

test('nothing can be added to what has been deleted', async () => {
  const { phone, rossi, kitchen } = await phoneInUse();
  const [filed, , loose] = (await wholeContents(phone)).sketches;
  must(await phone.dispatch(deleteRecord('clients', rossi)));
  const attempts = [
    phone.dispatch(createProject(rossi)),
    phone.dispatch(saveClient({ name: 'Rossi' }, rossi)),
    phone.dispatch(changeProject(kitchen, setTitle('Back'))),
    phone.dispatch(saveSketch(filed)),
    phone.dispatch(saveSketch({ ...loose, projectId: kitchen })),
  ];
  expect(attempts.map(({ ok }) => ok)).toEqual(times(5, false));
});

describe('limits', () => {
  const [piece] = piecesOfJob('parts-kitchen');
  const bare = { ...piece, segments: [], diagonals: [], cutouts: [], seams: [], closed: false };
  const open = (sides: number) => ({
    ...bare,
    segments: Array.from({ length: sides }, (_, at) => ({
      ...piece.segments[0],
      id: `${at}`,
      x1: at,
      x2: at + 1,
    })),
  });
  const spread = <T>(count: number, item: T) => [times(count - 1, item), [item]];
  const cases: [string, number, (count: number, project: Project) => Partial<Project>][] = [
    ['100 pieces', 100, (count) => ({ pieces: times(count, bare) })],
    [
      '300 cut-outs',
      300,
      (count) => ({ pieces: spread(count, piece.cutouts[0]).map((cutouts) => ({ ...piece, cutouts })) }),
    ],
    ['1,500 sides', 1500, (count) => ({ pieces: [...times(20, open(74)), open(count - 20 * 74)] })],
    ['100 photos', 100, (count, { photos }) => ({ photos: times(count, photos[0]) })],
    // Three bytes a character: the limit is on bytes.
    [
      '1 MB',
      82,
      (count, { photos }) => ({
        pieces: times(count, { ...bare, note: '台'.repeat(1990) }),
        photos: times(count, { ...photos[0], caption: '台'.repeat(1890) }),
      }),
    ],
  ];

  test.each(cases)('a project holds %s, reads back, and refuses more', async (words, most, fill) => {
    const { phone, kitchen } = await phoneInUse();
    const fillTo = (count: number) =>
      phone.dispatch(changeProject(kitchen, (project) => accept({ ...project, ...fill(count, project) })));
    const full = must(fillTo(most));
    expect(fillTo(most + 1)).toEqual({ ok: false, reason: expect.stringContaining(`up to ${words}`) });
    expect(await phone.dispatch(flushSaves())).toBe(true);
    expect(must(await (await phone.start()).dispatch(openRecord('projects', kitchen)))).toEqual(full);
  });

  test('a value that could not be read back is refused at the edit', async () => {
    const { phone, kitchen } = await phoneInUse();
    const segments = [{ ...piece.segments[0], x1: NaN }];
    for (const change of [{ pieces: [{ ...piece, segments }] }, { thicknessMm: 20.5 }])
      expect(phone.dispatch(changeProject(kitchen, (project) => accept({ ...project, ...change }))).ok).toBe(
        false,
      );
  });

  test('the library holds 5,000 projects and refuses one more', async () => {
    const phone = await new Phone().start();
    const client = must(phone.dispatch(saveClient({ name: 'Rossi' })));
    for (let count = 1; count <= LIMITS.projects; count++) {
      must(phone.dispatch(createProject(client.id)));
      if (count % 100 === 0) await phone.dispatch(refreshLibrary()).then(() => phone.start());
    }
    expect(phone.dispatch(createProject(client.id))).toEqual({
      ok: false,
      reason: expect.stringContaining('5,000'),
    });
    expect(phone.store.getState().library.summary.counts.working).toBe(5000);
  }, 60_000);
});
