import { Big } from 'big.js';

import type { PricedLine, QuoteLine, WorkingType } from '@/lib/model/quote';
import type { Part } from '@/lib/parts/part';
import { sameStone, type Stone } from '@/lib/parts/stone';
import { quantityOf } from '@/lib/parts/take-off';
import { countSlabs } from '@/lib/slab/count';

import { outOfDateChoice, lineOfOverride, outOfDateFrom, withOverrides, type Line } from './amendments';
import { ALL_KINDS } from './kinds';
import { typeIn, type Rates } from './rates';
import { workOf, type PricedRow } from './rows';
import { percentOf, toCents } from './totals';
import { describeWork } from './wording';
import { typesFitting } from './working-types';

/** Plain polishing is often part of the price of the cut, so its lack of one is no omission. */
const isOptional = ({ kind, profile }: PricedRow): boolean =>
  kind === 'splashEdge' || (kind === 'polished' && !profile);

/** Rows that take one type share a line, as do unpriced rows of one work. Area has a line for each stone. */
function groupRows(rows: PricedRow[]): PricedRow[][] {
  const groups = new Map<string, PricedRow[]>();
  for (const row of rows) {
    if (!row.type && row.fits.length === 0 && isOptional(row)) continue;
    const key = row.kind === 'area' ? row.id : (row.type?.id ?? workOf(row.id));
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return [...groups.values()].filter((group) => Number(quantityOf(group)) > 0);
}

/** Every part that is cut from a stone, splashes too. */
export const partsIn = (stone: Stone, rows: PricedRow[]): Part[] =>
  rows
    .filter((row) => (row.kind === 'area' || row.kind === 'backsplash') && sameStone(row.stone, stone))
    .flatMap(({ sources }) => sources.map(({ part }) => part));

type Measured = Pick<Line, 'unit' | 'waste' | 'slabMm' | 'lacks'> & { quantity: string };

function measure(group: PricedRow[], type: WorkingType | undefined, all: PricedRow[]): Measured {
  const [{ unit, stone }] = group;
  const [{ slabMm, wastePercent: percent }, quantity] = [{ ...type }, quantityOf(group)];
  if (slabMm) {
    const { slabs, tooLarge } = countSlabs(partsIn(stone, all), slabMm);
    return tooLarge.length > 0
      ? { unit: 'piece', slabMm, quantity: '0.000', lacks: 'count' }
      : { unit: 'piece', slabMm, quantity: slabs.length.toFixed(3) };
  }
  if (!percent) return { unit, quantity };
  const gross = percentOf(quantity, percent).plus(quantity).toFixed(3, Big.roundHalfUp);
  return { unit, quantity: gross, waste: { area: quantity, percent } };
}

function inSlabs(splashes: PricedRow[], all: PricedRow[]): Line['inSlabs'] {
  const sold = splashes.filter(({ stone }) =>
    all.some((row) => row.type?.slabMm && sameStone(row.stone, stone)),
  );
  if (sold.length === 0) return undefined;
  return sold.length === splashes.length ? 'all' : 'some';
}

function priceFrom(
  type: WorkingType | undefined,
  rates: Rates,
): Pick<Line, 'workingTypeId' | 'unitPrice' | 'lacks'> {
  if (!type) return { lacks: 'price' };
  const unitPrice = rates.priceOf(type);
  return { workingTypeId: type.id, unitPrice, ...(!unitPrice && { lacks: 'currency' }) };
}

const idsOf = (rows: PricedRow[]): string[] => rows.map(({ id }) => id).sort();

/** An entry's own line, with nothing of the drawing in it. */
function bareLine(entry: QuoteLine, role: Line['role'], rates: Rates): Line {
  const { id, appliesTo, description, unit, rows, workingTypeId } = entry;
  const price = priceFrom(typeIn(rates, workingTypeId), rates);
  return {
    id,
    role,
    appliesTo,
    description,
    unit,
    rows,
    ...price,
    quantity: '0.000',
    drawn: '0.000',
    overridden: false,
  };
}

function drawnLines(rows: PricedRow[], entries: QuoteLine[], rates: Rates): Line[] {
  const [groups, present] = [groupRows(rows), new Set(idsOf(rows))];
  const [choices, overrides] = ['choice', 'override'].map((wanted) =>
    entries.filter(({ role }) => role === wanted),
  );
  const lines = groups.map((group): Line => {
    const [first] = group;
    const measured = measure(group, first.type, rows);
    const hasTwin = groups.some((other) => other !== group && workOf(other[0].id) === workOf(first.id));
    const choice = group.map((row) => outOfDateChoice(row, choices, present)).find(Boolean);
    return {
      id: first.id,
      role: 'drawn',
      appliesTo: first.kind,
      description: describeWork(group, first.type, hasTwin),
      rows: idsOf(group),
      ...measured,
      ...priceFrom(first.type, rates),
      ...(!first.type && group.some(({ fits }) => fits.length > 1) && { lacks: 'choice' }),
      // A count that has to be typed is checked against the area that it was typed for.
      drawn: measured.lacks ? quantityOf(group) : measured.quantity,
      ...(measured.lacks && { uncounted: true }),
      overridden: false,
      outOfDate: choice && outOfDateFrom(choice),
      inSlabs: first.kind === 'backsplash' ? inSlabs(group, rows) : undefined,
    };
  });
  // An override stays until it is reset, even when its work is no longer drawn.
  for (const override of overrides)
    if (!lineOfOverride(override, lines)) lines.push(bareLine(override, 'drawn', rates));
  return lines.map((line) => ({
    ...withOverrides(
      line,
      overrides.filter((override) => lineOfOverride(override, lines) === line),
    ),
    id: lines.some((other) => other !== line && other.appliesTo === line.appliesTo)
      ? line.rows[0]
      : line.appliesTo,
  }));
}

function furtherLine(entry: QuoteLine, rows: PricedRow[], rates: Rates): Line {
  const type = typeIn(rates, entry.workingTypeId);
  const isWholeJob = entry.rows.length === 0;
  const group = rows.filter(
    (row) =>
      type?.unit === entry.unit &&
      (isWholeJob ? typesFitting(row, [type]).length > 0 : entry.rows.includes(row.id)),
  );
  const measured = group.length > 0 ? measure(group, type, rows) : undefined;
  const line: Line = {
    ...bareLine(entry, 'further', rates),
    ...(measured && {
      ...measured,
      drawn: measured.quantity,
      description: describeWork(group, type, !isWholeJob),
    }),
    rows: idsOf(group),
    outOfDate: group.length < Math.max(1, entry.rows.length) ? outOfDateFrom(entry) : undefined,
  };
  return withOverrides(line, entry.overridden ? [entry] : []);
}

/** One at a price of its own has no working type. */
function manualLine(entry: QuoteLine, rates: Rates): Line {
  const { workingTypeId, quantity, unitPrice, currency = rates.currency } = entry;
  const line = { ...bareLine(entry, 'manual', rates), quantity, drawn: undefined };
  if (workingTypeId) return line;
  return currency === rates.currency
    ? { ...line, unitPrice, lacks: undefined }
    : { ...line, lacks: 'currency' };
}

/** The lines as they stand now: the drawing's quantities, under whatever the user has entered. */
export function pricedLines(rows: PricedRow[], entries: QuoteLine[], rates: Rates): PricedLine[] {
  const added = entries.flatMap((entry) => {
    if (entry.role === 'further') return furtherLine(entry, rows, rates);
    return entry.role === 'manual' ? manualLine(entry, rates) : [];
  });
  return [...drawnLines(rows, entries, rates), ...added]
    .sort((a, b) => ALL_KINDS.indexOf(a.appliesTo) - ALL_KINDS.indexOf(b.appliesTo))
    .map((line) => ({ ...line, total: toCents(new Big(line.quantity).times(line.unitPrice ?? 0)) }));
}
