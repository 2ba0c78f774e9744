import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { QuoteLine, WorkingType } from '@/lib/model/quote';

import { blankLine, isAutomatic, pricedLines, storedLine, withType } from './lines';
import { priceAfresh, type Tariff } from './price-quote';

export type QuoteEdit = (project: Project, tariff: Tariff) => Outcome<Project>;
export type ManualFields = Pick<QuoteLine, 'description' | 'quantity' | 'unit' | 'workingTypeId'> & {
  unitPrice: string;
};

const MOST_LINES = 200;

function putLine(project: Project, line: QuoteLine): Outcome<Project> {
  const { quoteLines } = project;
  if (quoteLines.some(({ id }) => id === line.id))
    return accept({ ...project, quoteLines: quoteLines.map((old) => (old.id === line.id ? line : old)) });
  return isAutomatic(line) || quoteLines.length < MOST_LINES
    ? accept({ ...project, quoteLines: [...quoteLines, line] })
    : refuse(`A quote holds up to ${MOST_LINES} lines.`);
}

const changeLine =
  (lineId: string, change: (line: QuoteLine, project: Project) => QuoteLine): QuoteEdit =>
  (project, { prices, settings }) => {
    const line = pricedLines(project, prices, settings.currency).find(({ id }) => id === lineId);
    return line
      ? putLine(project, change(storedLine(line), project))
      : refuse('This line is no longer in the quote.');
  };

export const overrideQuantity = (lineId: string, quantity: string): QuoteEdit =>
  changeLine(lineId, (line) => ({ ...line, quantity, overridden: true }));

export const resetQuantity = (lineId: string): QuoteEdit =>
  changeLine(lineId, (line) => ({ ...line, overridden: false }));

/** The price list is in today's currency, so a quote saved in another takes nothing from it. */
const fromPriceList =
  (edit: QuoteEdit): QuoteEdit =>
  (project, tariff) => {
    const [own, listed] = [project.quote?.currency, tariff.settings.currency];
    return own && own !== listed
      ? refuse(`This quote is in ${own} and the price list is in ${listed}. Update the quote first.`)
      : edit(project, tariff);
  };

export const chooseType = (lineId: string, type: WorkingType): QuoteEdit =>
  fromPriceList(changeLine(lineId, (line, { material }) => withType(line, type, material)));

/** A second line on one of the drawing's quantities, such as sealing on top of the material. */
export const addFurtherLine = (lineId: string, type: WorkingType): QuoteEdit =>
  fromPriceList((project) =>
    putLine(project, withType(blankLine(lineId, project.id, type.appliesTo), type, project.material)),
  );

/** A manual line at a price of its own no longer follows its working type. */
export const putManualLine =
  (lineId: string, fields: ManualFields): QuoteEdit =>
  (project, { prices, settings }) => {
    const old = pricedLines(project, prices, settings.currency).find(({ id }) => id === lineId);
    const type = prices.find(({ id }) => id === fields.workingTypeId);
    const follows = type?.unit === fields.unit && (old?.unitPrice ?? type.price) === fields.unitPrice;
    const line = { ...blankLine(lineId, project.id, 'manual'), ...fields };
    const currency = project.quote?.currency ?? settings.currency;
    if (!follows) return putLine(project, { ...line, workingTypeId: undefined, currency });
    return old
      ? putLine(project, line)
      : fromPriceList(() => putLine(project, line))(project, { prices, settings });
  };

export const removeLine =
  (lineId: string): QuoteEdit =>
  (project) =>
    accept({ ...project, quoteLines: project.quoteLines.filter(({ id }) => id !== lineId) });

/** Brings a saved quote up to today's prices, tax rate and currency. It is then to be saved again. */
export const updatePrices: QuoteEdit = (project, tariff) => {
  const { lines, taxRate, currency } = priceAfresh(project, tariff);
  return accept({
    ...project,
    quoteLines: lines.map(storedLine),
    quote: project.quote && { ...project.quote, taxRate, currency },
  });
};
