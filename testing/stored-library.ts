import { saveClient } from '@/lib/data/library/clients';
import { readHistory } from '@/lib/data/sending/history';
import { listRows, openRecord, prepareSearch, refreshLibrary } from '@/lib/data/storage/library';
import { COLLECTIONS, keyOf, type Records } from '@/lib/data/storage/records';
import { ROW_OF } from '@/lib/data/storage/rows';

import { must } from './jobs';
import { Phone } from './phone';

export type Ids = Record<'rossi' | 'weber' | 'kitchen' | 'stairs' | 'sill', string>;

/** Rossi with two projects and two sketches, Weber with one project, and a sketch that is nobody's. */
export async function phoneInUse(): Promise<{ phone: Phone } & Ids> {
  const phone = await new Phone().start();
  const [rossi, weber] = ['Rossi', 'Weber'].map((name) => must(phone.dispatch(saveClient({ name }))).id);
  const kitchen = await phone.addProject(rossi, 'Kitchen');
  const stairs = await phone.addProject(rossi, 'Stairs');
  const sill = await phone.addProject(weber, 'Sill');
  for (const filing of [{ projectId: kitchen, clientId: rossi }, { clientId: rossi }, {}])
    await phone.addSketch(filing);
  await phone.dispatch(refreshLibrary());
  return { phone, rossi, weber, kitchen, stairs, sill };
}

export type Contents = { [C in keyof Records]: Records[C][] };

async function openAll<C extends keyof Records>({ dispatch }: Phone, collection: C): Promise<Records[C][]> {
  const records: Records[C][] = [];
  for (const row of must(await dispatch(listRows(collection)))) {
    const record = must(await dispatch(openRecord(collection, row.id)));
    expect(row).toEqual(ROW_OF[collection](record));
    records.push(record);
  }
  return records.sort((a, b) => a.id.localeCompare(b.id));
}

/** Opens every record, and checks that rows, counts, owners, keys and files all agree with them. */
export async function wholeContents(phone: Phone): Promise<Contents> {
  await phone.dispatch(prepareSearch());
  const contents = {
    clients: await openAll(phone, 'clients'),
    projects: await openAll(phone, 'projects'),
    sketches: await openAll(phone, 'sketches'),
  };
  const { clients, projects, sketches } = contents;
  const { storage, files } = phone.devices;

  const keys = COLLECTIONS.flatMap((collection) =>
    contents[collection].map(({ id }) => keyOf({ collection, id })),
  );
  expect([...storage.items.keys()].filter((key) => /^(client|project|sketch):/.test(key)).sort()).toEqual(
    keys.sort(),
  );

  const histories = await Promise.all(projects.map((project) => phone.dispatch(readHistory(project))));
  const named = [
    ...new Set(histories.flatMap(must).flatMap((entry) => entry.files.map(({ uri }) => uri))),
    ...sketches.map(({ photoUri }) => photoUri),
    ...projects.flatMap(({ photos, slabPhotos }) => [
      ...photos.map(({ uri }) => uri),
      ...slabPhotos.map(({ photoUri }) => photoUri),
    ]),
  ];
  expect([...files.items.keys()].filter((path) => !/^(cache|logos)\//.test(path)).sort()).toEqual(
    named.sort(),
  );

  const ids = [...clients, ...projects].map(({ id }) => id);
  const owners = [
    ...projects.map(({ clientId }) => clientId),
    ...sketches.map(({ projectId, clientId }) => projectId ?? clientId),
  ];
  expect(owners.filter((id) => id && !ids.includes(id))).toEqual([]);

  const inFolder = (name: string): number => projects.filter(({ folder }) => folder === name).length;
  expect(phone.store.getState().library.summary.counts).toEqual({
    clients: clients.length,
    working: inFolder('working'),
    contract: inFolder('contract'),
  });
  return contents;
}
