import { blankProject } from '@/lib/model/project';
import { must } from '@/testing/jobs';
import { phoneInUse } from '@/testing/stored-library';

import { saveClient } from './clients';
import { findClients, findProjects, findSameClient } from './search';
import { changeProject } from '../project/change-project';
import { setSiteAddress } from '../project/project-info';
import { listRows, prepareSearch, refreshLibrary } from '../storage/library';
import { ROW_OF } from '../storage/rows';

const clients = ['Zoë O’Neil', 'Łukasz Großmann', 'émile Søren', 'İpek', '台面 Co'].map((name, at) => ({
  id: `c${at}`,
  name,
  phone: at === 0 ? '+39 055-123 456' : undefined,
}));
const names = (query: string) => findClients(clients, query).map(({ name }) => name);

test.each([
  ["zoe o'neil", 'Zoë O’Neil'],
  ['ONEIL, ZOE\u0308', 'Zoë O’Neil'],
  ['055 123', 'Zoë O’Neil'],
  ['055123456', 'Zoë O’Neil'],
  ['055-123', 'Zoë O’Neil'],
  ['(055) 12.34.56', 'Zoë O’Neil'],
  ['0039 05512 3456', 'Zoë O’Neil'],
  ['+39055123456', 'Zoë O’Neil'],
  ['٠٥٥١٢٣٤٥٦', 'Zoë O’Neil'],
  ['lukasz GROSS', 'Łukasz Großmann'],
  ['  Emile soren ', 'émile Søren'],
  ['ipek', 'İpek'],
  ['台面', '台面 Co'],
])('%s finds %s', (query, name) => expect(names(query)).toEqual([name]));

test('a query is text, not a pattern', () => expect(names('.*')).toEqual([]));

test('clients are listed by name, whatever their case and accents', () =>
  expect(names('')).toEqual(['émile Søren', 'İpek', 'Łukasz Großmann', 'Zoë O’Neil', '台面 Co']));

test('a project is found by its own words together with its client’s', () => {
  const projects = clients.map(({ id }) =>
    ROW_OF.projects({
      ...blankProject(`p${id}`, id, '2027-01-06T09:00:00Z'),
      material: 'Nero Marquiña',
      quote: { number: `2027-01${id[1]}`, lines: [] },
    }),
  );
  const found = (query: string) => findProjects(projects, clients, query).map(({ clientName }) => clientName);
  expect(found('marquina ipek')).toEqual(['İpek']);
  expect(found('2027-013')).toEqual(['İpek']);
  expect(found('kitchen')).toHaveLength(5);
});

test.each(['020 7946 0018', '020 7946', '+442079460018', '7946-0018'])(
  '%s finds +44 (0)20 7946 0018',
  (query) =>
    expect(
      findClients([...clients, { id: 'c', name: 'Ann', phone: '+44 (0)20 7946 0018' }], query),
    ).toMatchObject([{ name: 'Ann' }]),
);

test('the end of the longest note or address is found, and only such records are read for it', async () => {
  const { phone, weber, kitchen } = await phoneInUse();
  const long = (end: string) => `${'台面 '.repeat(660)}${end}`;
  must(phone.dispatch(saveClient({ name: 'Weber', notes: long('call 0171 555 010') }, weber)));
  must(phone.dispatch(changeProject(kitchen, setSiteAddress(long('Fiesole')))));
  await phone.dispatch(refreshLibrary());
  const { dispatch } = await phone.start();
  const { reads, items } = phone.devices.storage;
  reads.length = 0;
  await dispatch(prepareSearch());
  const [people, projects] = [
    must(await dispatch(listRows('clients'))),
    must(await dispatch(listRows('projects'))),
  ];
  expect(findClients(people, '0171555010')).toMatchObject([{ id: weber }]);
  expect(findProjects(projects, people, 'fiesole')).toMatchObject([{ id: kitchen }]);
  expect(reads.filter((key) => !key.startsWith('rows:'))).toEqual([`client:${weber}`, `project:${kitchen}`]);
  expect([...items].filter(([, text]) => text.includes('Fiesole'))).toHaveLength(1);
});

test.each([
  [{ name: ' oneil, ZOE' }, 'c0'],
  [{ name: 'Mrs O', phone: '055 12 34 56' }, 'c0'],
  [{ name: 'Zoë', phone: '', email: '' }, undefined],
])('%j is known as %s', (contact, id) => expect(findSameClient(clients, contact)?.id).toBe(id));
