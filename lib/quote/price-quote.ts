import { fingerprint } from '@/lib/model/fingerprint';
import type { Project } from '@/lib/model/project';
import { figuresOf, type Figures, type PricedLine, type Quote } from '@/lib/model/quote';
import { nameKey } from '@/lib/parts/stone';

import { pricedLines } from './lines';
import { ratesOf, type Rates, type Tariff } from './rates';
import { pricedRows, type PricedRow } from './rows';
import { totalsOf } from './totals';

export type PricedQuote = Figures & {
  unpriced: PricedLine[];
  /** Only a `saved` quote is sent. `stale` follows a drawing change, and `changed` a change to its lines or terms. */
  standing: 'new' | 'saved' | 'stale' | 'changed';
};

export const entriesOf = ({
  quoteLines,
  quoteTerms = {},
}: Pick<Project, 'quoteLines' | 'quoteTerms'>): string => fingerprint([quoteLines, quoteTerms]);

function standingOf(project: Project): PricedQuote['standing'] {
  const { quote } = project;
  if (!quote) return 'new';
  if (quote.stale) return 'stale';
  return quote.repricing || quote.entries !== entriesOf(project) ? 'changed' : 'saved';
}

/** The figures as the drawing stands, with the rows and lines behind all that they print. */
export function workOut(
  project: Project,
  rates: Rates,
): { figures: Figures; rows: PricedRow[]; lines: PricedLine[] } {
  const { quoteLines, quoteTerms } = project;
  const materials = (quoteTerms?.alternatives ?? []).filter(
    (name) => nameKey(name) !== nameKey(project.material),
  );
  const [own, ...others] = [project.material, ...materials].map((material) => {
    const rows = pricedRows({ ...project, material }, rates);
    const lines = pricedLines(rows, quoteLines, rates);
    const flaws = lines.filter(({ lacks, outOfDate }) => lacks ?? outOfDate);
    return { rows, lines, flaws, totals: totalsOf(lines, rates, quoteTerms) };
  });
  const printed = [own, ...others.filter(({ flaws }) => flaws.length === 0)];
  return {
    figures: {
      currency: rates.currency,
      taxRate: rates.taxRate,
      minimum: rates.minimum,
      lines: own.lines,
      ...own.totals,
      alternatives: others.map(({ totals, flaws }, index) => ({
        material: materials[index],
        total: totals.total,
        flaws,
      })),
      hideUnitPrices: quoteTerms?.hideUnitPrices,
    },
    rows: printed.flatMap(({ rows }) => rows),
    lines: printed.flatMap(({ lines }) => lines),
  };
}

/** A saved quote is read from its record, so nothing can alter it until it is stale or the user changes it. */
export function priceQuote(project: Project, tariff: Tariff): PricedQuote {
  const standing = standingOf(project);
  const figures =
    project.quote && standing === 'saved'
      ? figuresOf(project.quote)
      : workOut(project, ratesOf(project, tariff)).figures;
  return { ...figures, standing, unpriced: figures.lines.filter(({ lacks }) => lacks) };
}

const moneyIn = ({ currency, taxRate, total, lines, alternatives }: Figures): string =>
  JSON.stringify([
    [currency, taxRate, total],
    lines.map(({ quantity, unit, unitPrice }) => [quantity, unit, unitPrice].join()).sort(),
    alternatives.map((each) => [each.total, each.flaws.length]),
  ]);

/** The quote at today's prices, minimum, tax rate and currency, if any figure would then be another. */
export function priceAfresh(project: Project, tariff: Tariff): Figures | undefined {
  if (!project.quote) return undefined;
  const updated: Project = { ...project, quote: { ...project.quote, repricing: true } };
  const [own, fresh] = [project, updated].map((each) => workOut(project, ratesOf(each, tariff)).figures);
  // An alternative that was saved with no price takes one as soon as it is worked out again.
  const { alternatives } = standingOf(project) === 'saved' ? project.quote : own;
  return moneyIn({ ...own, alternatives }) === moneyIn(fresh) ? undefined : fresh;
}

/** "2027-014", or "2027-014 rev. 2". */
export const quoteName = ({ number, revision }: Pick<Quote, 'number' | 'revision'>): string =>
  revision > 1 ? `${number} rev. ${revision}` : number;

/** The working types that cannot be deleted while the project is there. */
export const usedTypeIds = ({ quoteLines, quote }: Project): string[] => [
  ...new Set([...quoteLines, ...(quote?.lines ?? [])].flatMap(({ workingTypeId }) => workingTypeId ?? [])),
];
