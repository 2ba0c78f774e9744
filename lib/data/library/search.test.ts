import { blankProject } from '@/lib/model/project';

import { ROW_OF } from '../storage/rows';
import { findClients, findProjects } from './search';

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
  ['lukasz GROSS', 'Łukasz Großmann'],
  ['  Emile soren ', 'émile Søren'],
  ['ipek', 'İpek'],
  ['台面', '台面 Co'],
])('%s finds %s', (query, name) => expect(names(query)).toEqual([name]));

test('a query is text, not a pattern', () => expect(names('.*')).toEqual([]));

test('clients are listed by name, whatever their case and accents', () =>
  expect(names('')).toEqual(['émile Søren', 'İpek', 'Łukasz Großmann', 'Zoë O’Neil', '台面 Co']));

test('a project is found by its own words together with its client’s', () => {
  const projects = clients.map(({ id }) => ({
    ...ROW_OF.projects({ ...blankProject(`p${id}`, id, '2027-01-06T09:00:00Z'), material: 'Nero Marquiña' }),
    quoteNumber: `2027-01${id[1]}`,
  }));
  const found = (query: string) => findProjects(projects, clients, query).map(({ clientName }) => clientName);
  expect(found('marquina ipek')).toEqual(['İpek']);
  expect(found('2027-013')).toEqual(['İpek']);
  expect(found('kitchen')).toHaveLength(5);
});
