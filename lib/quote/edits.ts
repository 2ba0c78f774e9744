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
  (project, { prices }) => {
    const line = pricedLines(project, prices).find(({ id }) => id === lineId);
    return line
      ? putLine(project, change(storedLine(line), project))
      : refuse('This line is no longer in the quote.');
  };

export const overrideQuantity = (lineId: string, quantity: string): QuoteEdit =>
  changeLine(lineId, (line) => ({ ...line, quantity, overridden: true }));

export const resetQuantity = (lineId: string): QuoteEdit =>
  changeLine(lineId, (line) => ({ ...line, overridden: false }));

export const chooseType = (lineId: string, type: WorkingType): QuoteEdit =>
  changeLine(lineId, (line, { material }) => withType(line, type, material));

/** A second line on one of the drawing's quantities, such as sealing on top of the material. */
export const addFurtherLine =
  (lineId: string, type: WorkingType): QuoteEdit =>
  (project) =>
    putLine(project, withType(blankLine(lineId, project.id, type.appliesTo), type, project.material));

/** A manual line at a price of its own no longer follows its working type. */
export const putManualLine =
  (lineId: string, fields: ManualFields): QuoteEdit =>
  (project, { prices }) => {
    const old = pricedLines(project, prices).find(({ id }) => id === lineId);
    const type = prices.find(({ id }) => id === fields.workingTypeId);
    const follows = type?.unit === fields.unit && (old?.unitPrice ?? type.price) === fields.unitPrice;
    const line = { ...blankLine(lineId, project.id, 'manual'), ...fields };
    return putLine(project, follows ? line : { ...line, workingTypeId: undefined });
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
