import { accept } from '@/lib/model/outcome';
import { must } from '@/testing/jobs';
import type { Phone } from '@/testing/phone';
import { phoneInUse, wholeContents, type Contents, type Ids } from '@/testing/stored-library';

import { deleteRecord, refreshLibrary, takeQuoteNumber } from './library';
import { saveClient } from '../library/clients';
import { changeProject } from '../project/change-project';
import { addPhotos, deletePhoto } from '../project/photos';
import { createProject } from '../project/projects';
import { saveQuote } from '../quote/quoting';
import { startSketch } from '../sketch/sketching';

type Work = (phone: Phone, ids: Ids) => unknown;

/** Does the work once for each write that it makes, killing the app there, and gives what each restart finds. */
async function killAtEveryWrite(work: Work, after?: (phone: Phone, found: Contents) => void) {
  const found: Contents[] = [];
  for (let writes = 0; ; writes++) {
    const { phone, ...ids } = await phoneInUse();
    const { disk } = phone.devices;
    disk.writesLeft = writes;
    await work(phone, ids);
    await phone.dispatch(refreshLibrary());
    const finished = disk.writesLeft > 0;
    found.push(await wholeContents(await phone.start()));
    after?.(phone, found[writes]);
    if (finished) return found;
  }
}

/** The different states that were found, in order. */
const states = <T>(found: Contents[], view: (contents: Contents) => T): T[] =>
  found
    .map(view)
    .filter((state, at, all) => at === 0 || JSON.stringify(state) !== JSON.stringify(all[at - 1]));

const counts = ({ clients, projects, sketches }: Contents) => [
  clients.length,
  projects.length,
  sketches.length,
];

describe('killed at every write, the library is whole and has no orphans', () => {
  test('a project is as it was or as it became', async () => {
    const found = await killAtEveryWrite(({ dispatch }, { kitchen }) =>
      dispatch(changeProject(kitchen, (project) => accept({ ...project, folder: 'contract', pieces: [] }))),
    );
    expect(
      states(found, ({ projects: [{ folder, status, pieces }] }) => [folder, status, pieces.length]),
    ).toEqual([
      ['working', 'measured', 1],
      ['contract', 'draft', 0],
    ]);
  });

  test('a new client is stored before its project', async () => {
    const found = await killAtEveryWrite(({ dispatch }) =>
      dispatch(createProject(must(dispatch(saveClient({ name: 'Okafor' }))).id)),
    );
    expect(states(found, counts)).toEqual([
      [2, 3, 3],
      [3, 3, 3],
      [3, 4, 3],
    ]);
  });

  test('a client goes with all its projects, sketches and files, or not at all', async () => {
    const found = await killAtEveryWrite(({ dispatch }, { rossi }) =>
      dispatch(deleteRecord('clients', rossi)),
    );
    expect(found.length).toBeGreaterThan(12);
    expect(states(found, counts)).toEqual([
      [2, 3, 3],
      [1, 1, 1],
    ]);
  });

  test('a project takes its own sketch with it, and not its client’s', async () => {
    const found = await killAtEveryWrite(({ dispatch }, { kitchen }) =>
      dispatch(deleteRecord('projects', kitchen)),
    );
    expect(states(found, counts)).toEqual([
      [2, 3, 3],
      [2, 2, 2],
    ]);
  });

  test('a photo and its file come and go together', async () => {
    const found = await killAtEveryWrite(async ({ dispatch, store }, { kitchen }) => {
      await dispatch(addPhotos(kitchen, 'camera'));
      await dispatch(deletePhoto(store.getState().projects[kitchen]!.photos[0]));
    });
    expect(states(found, ({ projects }) => projects[0].photos.length)).toEqual([1, 2, 1]);
  });

  test('a sketch and its photo come together', async () => {
    const found = await killAtEveryWrite(({ dispatch }) => dispatch(startSketch('camera')));
    expect(states(found, counts)).toEqual([
      [2, 3, 3],
      [2, 3, 4],
    ]);
  });

  test('the number of a stored quote is not given out again', async () => {
    const found = await killAtEveryWrite(
      ({ dispatch }, { kitchen }) => must(dispatch(saveQuote(kitchen))),
      ({ dispatch }, { projects }) => expect(dispatch(takeQuoteNumber())).not.toBe(projects[0].quote?.number),
    );
    expect(states(found, ({ projects }) => projects[0].quote?.number)).toEqual([undefined, '2027-001']);
  });

  test('a deletion ends even if the start that finishes it is killed too', async () => {
    const found = await killAtEveryWrite(async (phone, { rossi }) => {
      const { disk } = phone.devices;
      const { writesLeft } = disk;
      disk.writesLeft = 1;
      await phone.dispatch(deleteRecord('clients', rossi));
      await phone.start(writesLeft);
    });
    expect(states(found, counts)).toEqual([[1, 1, 1]]);
  });
});
