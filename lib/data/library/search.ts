import { unaccented } from '@/lib/units/letters';

import type { ClientRow, ProjectRow } from '../storage/rows';

/** Text without case, accents or apostrophes, which keyboards type in several ways. */
export const fold = (text: string): string =>
  unaccented(text.replace(/ẞ/g, 'ß'))
    .toLowerCase()
    .replace(/['‘’`ʼ]/g, '')
    .replace(/ς/g, 'σ');

/** A row is replaced when it changes, so its text is folded once. */
const folded = new WeakMap<object, string>();

function textOf(row: ClientRow | ProjectRow): string {
  const known = folded.get(row);
  if (known !== undefined) return known;
  const fields =
    'name' in row
      ? [row.name, row.company, row.email, row.phone, row.phone?.replace(/[^\d+]/g, '')]
      : [row.title, row.material, row.siteAddress, row.quoteNumber];
  const text = fold(fields.join(' '));
  folded.set(row, text);
  return text;
}

const wordsOf = (query: string): string[] =>
  fold(query)
    .split(/[\s,]+/)
    .filter(Boolean);

/** The clients that have every word of the query, by name. */
export function findClients(clients: ClientRow[], query: string): ClientRow[] {
  const words = wordsOf(query);
  return clients
    .filter((row) => words.every((word) => textOf(row).includes(word)))
    .map((row) => ({ row, text: textOf(row) }))
    .sort((a, b) => Number(a.text > b.text) - Number(a.text < b.text))
    .map(({ row }) => row);
}

type NamedProjectRow = ProjectRow & { clientName: string };

/** The projects that have every word of the query, in their own text or their client's. */
export function findProjects(projects: ProjectRow[], clients: ClientRow[], query: string): NamedProjectRow[] {
  const words = wordsOf(query);
  const byId = new Map(clients.map((client) => [client.id, client]));
  return projects.flatMap((row) => {
    const client = byId.get(row.clientId);
    const found = words.every(
      (word) => textOf(row).includes(word) || (client && textOf(client).includes(word)),
    );
    return found ? { ...row, clientName: client?.name ?? '' } : [];
  });
}
