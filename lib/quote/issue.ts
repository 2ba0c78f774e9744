import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { Client } from '@/lib/model/client';
import { fingerprint } from '@/lib/model/fingerprint';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Figures, Heading, Quote } from '@/lib/model/quote';
import { letterheadSchema, type Settings } from '@/lib/model/settings';
import { drawingContent } from '@/lib/parts/content';
import { blockage } from '@/lib/parts/cut-list';
import { nameKey } from '@/lib/parts/stone';

import { entriesOf, priceQuote, workOut, type PricedQuote } from './price-quote';
import { ratesOf, type Tariff } from './rates';

/** An accepted quote is an agreement, and no longer runs out. */
export const hasExpired = (quote: Quote, now: Date): boolean =>
  !quote.acceptedAt && endOfDay(quote.validUntil) < now;

export const needsSaving = (project: Project, priced: PricedQuote, now: Date): boolean =>
  !project.quote || priced.standing !== 'saved' || hasExpired(project.quote, now);

export function headingOf(project: Project, client: Client, settings: Settings): Heading {
  const { name, company, phone, email } = client;
  return {
    company: letterheadSchema.parse(settings),
    client: { name, company, phone, email },
    title: project.title,
    siteAddress: project.siteAddress,
    pieceNames: Object.fromEntries(project.pieces.map((piece) => [piece.id, piece.name])),
  };
}

export const savedHeading = (project: Project, client: Client, settings: Settings): Heading =>
  project.quote?.heading ?? {
    ...headingOf(project, client, settings),
    ...(settings.formerLetterhead && { company: settings.formerLetterhead }),
  };

export const sameHeading = (a: Heading, b: Heading): boolean => fingerprint(a) === fingerprint(b);

/** What a client agrees to, besides the sizes. The order of the lines and the case of their letters are not. */
const bargainOf = ({ currency, lines, discount, topUp, taxRate, total, deposit }: Figures): string =>
  fingerprint([
    [currency, discount, topUp, taxRate, total, deposit],
    lines.map((line) => [nameKey(line.description), line.quantity, line.unit, line.unitPrice].join()).sort(),
  ]);

/** What else the paper shows. */
const showingOf = ({ alternatives, hideUnitPrices }: Figures, heading: Heading): string =>
  fingerprint([alternatives.filter(({ flaws }) => flaws.length === 0), hideUnitPrices, heading]);

type Snapshot = Figures & Pick<Quote, 'prices' | 'rowTypes' | 'entries'>;

/** The alternatives' prices are kept too, so that one costs what was printed when it is chosen. */
function snapshotOf(project: Project, tariff: Tariff): Snapshot {
  const rates = ratesOf(project, tariff);
  const { figures, rows, lines } = workOut(project, rates);
  const used = new Set([
    ...rows.flatMap(({ fits }) => fits.map(({ id }) => id)),
    ...lines.map((line) => line.workingTypeId),
  ]);
  return {
    ...figures,
    prices: rates.prices.filter((type) => used.has(type.id) && rates.priceOf(type)),
    rowTypes: Object.fromEntries(rows.map(({ id, fits }) => [id, fits.map((type) => type.id)])),
    entries: entriesOf(project),
  };
}

type Occasion = { client: Client; now: Date; takeNumber: () => string };

/** Saves the quote as it stands. `takeNumber` is called only for a first save that succeeds. */
export function issueQuote(
  project: Project,
  tariff: Tariff,
  { client, now, takeNumber }: Occasion,
): Outcome<Project> {
  const blocked = blockage(project);
  if (blocked) return refuse(blocked);
  const old = project.quote;
  const snapshot =
    old && priceQuote(project, tariff).standing === 'saved' ? old : snapshotOf(project, tariff);
  if (Number(snapshot.linesTotal) < 0) return refuse('The total is below zero. Make the discount smaller.');

  const agreed = old && !old.stale && bargainOf(old) === bargainOf(snapshot) ? old : undefined;
  const kept = savedHeading(project, client, tariff.settings);
  // An accepted quote goes as it was accepted, whatever has changed in Settings or in names.
  const heading = agreed?.acceptedAt ? kept : headingOf(project, client, tariff.settings);
  const [drawing, showing] = [drawingContent(project), showingOf(snapshot, heading)];
  const content = { ...snapshot, heading, drawing, stale: false, repricing: undefined };
  if (agreed && !hasExpired(agreed, now) && showingOf(agreed, kept) === showing)
    return accept({ ...project, quote: { ...agreed, ...content } });

  const validUntil = addDays(now, tariff.settings.quoteValidDays);
  const quote: Quote = {
    ...content,
    projectId: project.id,
    number: old?.number ?? takeNumber(),
    revision: (old?.revision ?? 1) + ((old?.fixedAt ?? old?.sentAt) ? 1 : 0),
    savedAt: now.toISOString(),
    validUntil: validUntil.toISOString(),
    offer: fingerprint([
      drawing,
      bargainOf(snapshot),
      showing,
      [now, validUntil].map((day) => day.toDateString()),
    ]),
    fixedAt: undefined,
    sentAt: undefined,
    acceptedAt: undefined,
  };
  return accept({ ...project, quote, status: project.status === 'sent' ? 'sent' : 'quoted' });
}
