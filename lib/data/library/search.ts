import { unaccented } from '@/lib/units/letters';
import { tidy } from '@/lib/units/read-number';
import { ascending } from '@/lib/units/text';

import type { ClientRow, ProjectRow } from '../storage/rows';

/** Text without case, accents or apostrophes, which keyboards type in several ways. */
const fold = (text: string): string =>
  unaccented(tidy(text).replace(/ẞ/g, 'ß'))
    .toLowerCase()
    .replace(/['‘’`ʼ]/g, '')
    .replace(/ς/g, 'σ');

const wordsOf = (text: string): string[] =>
  fold(text)
    .split(/[\s,]+/)
    .filter(Boolean);

const PHONE_NUMBER = /[+(]*\d[\d ()./-]{3,}\d/g;

const digitsOf = (phone: string): string => fold(phone).replace(/\(0\)|\D/g, '');

/** The end of a phone number, which is the same with a country code or a leading 0 before it. */
const lineDigits = (phone: string): string =>
  digitsOf(phone)
    .slice(-8)
    .replace(/^0(?=\d{4})/, '');

/** A row is replaced when it changes, so its text is folded once. */
const folded = new WeakMap<object, string>();

function textOf(row: ClientRow | ProjectRow): string {
  const known = folded.get(row);
  if (known !== undefined) return known;
  const listed =
    'name' in row
      ? [row.name, row.company, row.phone, row.email]
      : [row.title, row.material, row.siteAddress, row.quoteNumber];
  const written = fold(row.searchText ?? listed.join(' '));
  const text = [written, ...(written.match(PHONE_NUMBER) ?? []).map(digitsOf)].join(' ');
  folded.set(row, text);
  return text;
}

/** Whether a text has every word of the query, or the query is a phone number that it has with other spacing. */
function matcherOf(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  const digits = words.join('').replace(PHONE_NUMBER, '') ? '' : lineDigits(query);
  return (text) => words.every((word) => text.includes(word)) || (digits !== '' && text.includes(digits));
}

/** The clients that have every word of the query, by name. */
export function findClients(clients: ClientRow[], query: string): ClientRow[] {
  const matches = matcherOf(query);
  return clients
    .map((row) => ({ row, text: textOf(row) }))
    .filter(({ text }) => matches(text))
    .sort((a, b) => ascending(a.text, b.text))
    .map(({ row }) => row);
}

type NamedProjectRow = ProjectRow & { clientName: string };

/** The projects that have every word of the query, in their own text or their client's. */
export function findProjects(projects: ProjectRow[], clients: ClientRow[], query: string): NamedProjectRow[] {
  const matches = matcherOf(query);
  const byId = new Map(clients.map((client) => [client.id, client]));
  return projects.flatMap((row) => {
    const client = byId.get(row.clientId);
    const found = !query || matches(`${textOf(row)} ${client ? textOf(client) : ''}`);
    return found ? { ...row, clientName: client?.name ?? '' } : [];
  });
}

type Contact = Pick<ClientRow, 'name' | 'phone' | 'email'>;

const marksOf = ({ name, phone = '', email = '' }: Contact): string[] => [
  wordsOf(name).sort().join(' '),
  lineDigits(phone),
  fold(email),
];

/** A client with this name in any order of its words, this phone number or this e-mail address. Of several, the closest. */
export function findSameClient(clients: ClientRow[], contact: Contact): ClientRow | undefined {
  const wanted = marksOf(contact);
  const likeness = clients.map(
    (row) => marksOf(row).filter((mark, at) => mark && mark === wanted[at]).length,
  );
  return clients[likeness.indexOf(Math.max(1, ...likeness))];
}
