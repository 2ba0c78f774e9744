import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { WorkingType } from '@/lib/model/quote';
import { partsOf } from '@/lib/parts/cut-list';
import { nameKey, stoneKey } from '@/lib/parts/stone';
import { quantityOf, takeOff, type TakeOffRow } from '@/lib/parts/take-off';

import { typeIn, type Rates } from './rates';
import { bestFits, typesFitting, type Work } from './working-types';

/** A row of the take-off, the working types that fit it best, and the one that it takes. */
export type PricedRow = TakeOffRow & { id: string; fits: WorkingType[]; type?: WorkingType; chosen: boolean };

/** Quotes store these. A name's key has no line break. */
export const rowId = ({ kind, profile, name, stone }: Work): string =>
  `${kind} ${nameKey(profile ?? name)}\n${stoneKey(stone)}`;

/** The kind of a row and its profile or name, without its stone. */
export const workOf = (id: string): string => id.split('\n')[0];

function fitsOf(row: TakeOffRow, id: string, rates: Rates): WorkingType[] {
  const saved = rates.rowTypes[id]?.flatMap((typeId) => typeIn(rates, typeId) ?? []);
  if (saved && !rates.isToday) return saved;
  const best = bestFits(row, rates.prices);
  if (best.length === 1 || saved?.length !== 1) return best;
  // An update does not cost a row its price because that has been renamed, or has gained an equal.
  const asRenamed = row.name && typesFitting({ ...row, name: saved[0].name }, saved).length > 0;
  return asRenamed || best.includes(saved[0]) ? saved : best;
}

export function pricedRows(project: Project, rates: Rates): PricedRow[] {
  const choices = project.quoteLines.filter(({ role }) => role === 'choice');
  return takeOff(partsOf(project)).flatMap((row) => {
    const id = rowId(row);
    const fits = fitsOf(row, id, rates);
    const choice = choices.find(({ rows }) => rows.includes(id));
    const wanted = choice && typeIn(rates, choice.workingTypeId);
    const chosen = wanted !== undefined && wanted.unit === choice?.unit;
    const type = chosen ? wanted : fits.length === 1 ? fits[0] : undefined;
    // Extra work is taken off in every unit, and its price says which one counts.
    const counts = row.kind !== 'manual' || row.unit === (type?.unit ?? 'piece');
    return counts ? { ...row, id, fits, type, chosen } : [];
  });
}

/** Where the quantity of some rows comes from, piece by piece: "2 × (A 3000 + B 600)". */
export function sourcesOf(rows: PricedRow[]): { piece: Piece; quantity: string; terms: string }[] {
  const all = rows.flatMap(({ sources }) => sources);
  return [...new Set(all.map(({ part }) => part.piece))].map((piece) => {
    const sources = all.filter(({ part }) => part.piece === piece);
    const terms = sources
      .flatMap((source) => (source.part.copy === 1 ? source.terms.map(({ label }) => label()) : []))
      .join(' + ');
    const { quantity: copies = 1 } = piece;
    return { piece, quantity: quantityOf(sources), terms: copies > 1 ? `${copies} × (${terms})` : terms };
  });
}
