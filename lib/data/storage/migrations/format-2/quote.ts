import { Big } from 'big.js';

import { fingerprint } from '@/lib/model/fingerprint';
import type { AppliesTo, PricedLine, Quote, QuoteLine, Unit } from '@/lib/model/quote';
import type { Stone } from '@/lib/parts/stone';
import { entriesOf } from '@/lib/quote/price-quote';
import { rowId } from '@/lib/quote/rows';
import { toCents } from '@/lib/quote/totals';

/** Format 1 stored every line of a saved quote, and changed them in place. A kind's own line had the kind as its id. */
type OldLine = Omit<QuoteLine, 'role' | 'rows' | 'otherRows' | 'drawn' | 'currency'> & { material?: string };

/** `offer` was the saved quote as JSON: its currency and tax rate, then its lines. */
type OldQuote = Omit<Quote, 'lines' | 'linesTotal' | 'alternatives' | 'prices' | 'rowTypes' | 'entries'>;
type OfferedLine = [description: string, quantity: string, unit: Unit, unitPrice: string | null];
type Offer = [[currency: string, taxRate: string], ...OfferedLine[]];

type OldProject = Stone & { quoteLines: OldLine[]; quote?: OldQuote };

const KINDS_DRAWN = [
  'area',
  'straight',
  'mitre45',
  'curved',
  'polished',
  'backsplash',
  'cutout',
  'hole',
] as const;

function roleOf({ id, appliesTo }: OldLine): PricedLine['role'] {
  if (appliesTo === 'manual') return 'manual';
  return id === appliesTo ? 'drawn' : 'further';
}

function entriesFrom(old: OldLine, project: OldProject): QuoteLine[] {
  const { material, unitPrice, ...line } = { ...old, rows: [], otherRows: [] };
  const [role, kind] = [roleOf(old), old.appliesTo];
  if (role !== 'drawn')
    return [{ ...line, role, ...(!old.workingTypeId && { unitPrice, currency: project.quote?.currency }) }];

  // A stone's price was settled for the material of that time.
  const settledFor = kind === 'area' ? { ...project, material } : project;
  const entries: QuoteLine[] = [];
  if (old.workingTypeId)
    entries.push({
      ...line,
      id: `${kind} choice`,
      role: 'choice',
      overridden: false,
      rows: [rowId({ kind, stone: settledFor })],
    });
  if (old.overridden) entries.push({ ...line, role: 'override', rows: [rowId({ kind, stone: project })] });
  return entries;
}

const offered = ({ description, quantity, unit, unitPrice }: OldLine): string =>
  [description, quantity, unit, unitPrice].join();

function savedLines(offer: OfferedLine[], project: OldProject): PricedLine[] {
  const left = new Set(project.quoteLines);
  return offer.map((line, index) => {
    const [description, quantity, unit, unitPrice] = line;
    const old =
      [...left].find((each) => offered(each) === line.join()) ??
      [...left].find((each) => each.description === description);
    if (old) left.delete(old);
    const kind: AppliesTo = old?.appliesTo ?? 'manual';
    return {
      id: old?.id ?? `${index}`,
      role: old ? roleOf(old) : 'manual',
      appliesTo: kind,
      workingTypeId: old?.workingTypeId,
      overridden: old?.overridden ?? false,
      rows: kind === 'manual' ? [] : [rowId({ kind, stone: project })],
      description,
      quantity,
      unit,
      ...(unitPrice ? { unitPrice } : { lacks: 'price' }),
      total: toCents(new Big(quantity).times(unitPrice ?? 0)),
    };
  });
}

function savedQuote(old: OldQuote, project: OldProject, quoteLines: QuoteLine[]): Quote {
  const [[currency, taxRate], ...offer] = JSON.parse(old.offer) as Offer;
  const [was, now] = [offer.map((line) => line.join()), project.quoteLines.map(offered)].map((lines) =>
    lines.sort().join(),
  );
  const prices = project.quoteLines.flatMap(
    ({ workingTypeId: id, description: name, unit, appliesTo, unitPrice: price }) =>
      id && price ? { id, name, unit, appliesTo, price } : [],
  );
  return {
    ...old,
    currency,
    taxRate,
    lines: savedLines(offer, project),
    linesTotal: old.subtotal,
    alternatives: [],
    prices: [...new Map(prices.map((type) => [type.id, type])).values()],
    // Its priced lines have become choices, and the others took no price until the quote was stale.
    rowTypes: old.stale
      ? {}
      : Object.fromEntries(KINDS_DRAWN.map((kind) => [rowId({ kind, stone: project }), []])),
    offer: fingerprint(old.offer),
    entries: was === now ? entriesOf({ quoteLines }) : '',
    repricing: currency !== old.currency || taxRate !== old.taxRate || undefined,
    fixedAt: old.sentAt ?? old.acceptedAt,
  };
}

export function migrateQuote(stored: Record<string, unknown>): Record<string, unknown> {
  const project = stored as OldProject;
  const quoteLines = project.quoteLines.flatMap((line) => entriesFrom(line, project));
  return { ...stored, quoteLines, quote: project.quote && savedQuote(project.quote, project, quoteLines) };
}

/** Format 1 printed every quote with these settings, so its saved quotes go on doing so. */
export function migrateLetterhead(settings: Record<string, unknown>): Record<string, unknown> {
  const { companyName, companyAddress, companyPhone, taxNumber, terms } = settings;
  return { ...settings, formerLetterhead: { companyName, companyAddress, companyPhone, taxNumber, terms } };
}
