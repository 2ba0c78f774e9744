import { fingerprint } from '@/lib/model/fingerprint';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { PricedLine, QuoteLine, WorkingType } from '@/lib/model/quote';

import { lineOfOverride } from './amendments';
import { pricedLines } from './lines';
import { ratesOf, typeIn, type Rates, type Tariff } from './rates';
import { pricedRows } from './rows';
import { describeType } from './wording';

export type QuoteEdit = (project: Project, tariff: Tariff) => Outcome<Project>;
export type ManualFields = Pick<QuoteLine, 'description' | 'quantity' | 'unit' | 'workingTypeId'> & {
  unitPrice: string;
};

const MOST_LINES = 200;

function putLine(project: Project, line: QuoteLine): Outcome<Project> {
  const { quoteLines } = project;
  if (quoteLines.some(({ id }) => id === line.id))
    return accept({ ...project, quoteLines: quoteLines.map((old) => (old.id === line.id ? line : old)) });
  return quoteLines.length < MOST_LINES
    ? accept({ ...project, quoteLines: [...quoteLines, line] })
    : refuse(`A quote holds up to ${MOST_LINES} lines.`);
}

/** A working type as this quote has it. The price list is in today's currency, which may not be the quote's. */
function ownType(rates: Rates, { settings }: Tariff, typeId: string): Outcome<WorkingType> {
  const type = typeIn(rates, typeId);
  if (!type) return refuse('That price is no longer in the price list.');
  return rates.priceOf(type)
    ? accept(type)
    : refuse(
        `This quote is in ${rates.currency} and the price list is in ${settings.currency}. Update the quote first.`,
      );
}

const entryOf = (project: Project, type: WorkingType): Omit<QuoteLine, 'id' | 'role'> => ({
  projectId: project.id,
  appliesTo: type.appliesTo,
  workingTypeId: type.id,
  description: describeType(type),
  unit: type.unit,
  quantity: '0.000',
  overridden: false,
  rows: [],
  otherRows: [],
});

type Subject = {
  project: Project;
  line: PricedLine;
  /** The entry of a further line. */
  further?: QuoteLine;
  /** The rest of the take-off's rows of the line's kind. */
  otherRows: string[];
  withoutOverrides: Project;
  typeOf: (typeId: string) => Outcome<WorkingType>;
};

const onLine =
  (lineId: string, change: (subject: Subject) => Outcome<Project>): QuoteEdit =>
  (project, tariff) => {
    const rates = ratesOf(project, tariff);
    const rows = pricedRows(project, rates);
    const lines = pricedLines(rows, project.quoteLines, rates);
    const line = lines.find(({ id }) => id === lineId);
    if (!line) return refuse('This line is no longer in the quote.');
    const drawn = lines.filter(({ role }) => role === 'drawn');
    const quoteLines = project.quoteLines.filter(
      (entry) => entry.role !== 'override' || lineOfOverride(entry, drawn) !== line,
    );
    return change({
      project,
      line,
      further: project.quoteLines.find(({ id, role }) => id === lineId && role === 'further'),
      otherRows: rows.flatMap(({ id, kind }) =>
        kind === line.appliesTo && !line.rows.includes(id) ? id : [],
      ),
      withoutOverrides: { ...project, quoteLines },
      typeOf: (typeId) => ownType(rates, tariff, typeId),
    });
  };

export const overrideQuantity = (lineId: string, quantity: string): QuoteEdit =>
  onLine(lineId, ({ project, line, further, otherRows, withoutOverrides }) => {
    const { appliesTo, workingTypeId, description, unit, rows, drawn } = line;
    if (further) return putLine(project, { ...further, quantity, drawn, overridden: true });
    return putLine(withoutOverrides, {
      id: fingerprint(['override', rows]),
      projectId: project.id,
      role: 'override',
      overridden: true,
      appliesTo,
      workingTypeId,
      description,
      quantity,
      unit,
      drawn,
      rows,
      otherRows,
    });
  });

export const resetQuantity = (lineId: string): QuoteEdit =>
  onLine(lineId, ({ project, further, withoutOverrides }) =>
    further
      ? putLine(project, { ...further, quantity: '0.000', drawn: undefined, overridden: false })
      : accept(withoutOverrides),
  );

export const chooseType = (lineId: string, { id: typeId }: WorkingType): QuoteEdit =>
  onLine(lineId, ({ project, line: { rows }, otherRows, typeOf }) =>
    andThen(typeOf(typeId), (type) => {
      const quoteLines = project.quoteLines.flatMap((entry) => {
        if (entry.role !== 'choice') return entry;
        const left = entry.rows.filter((row) => !rows.includes(row));
        return left.length > 0 ? { ...entry, rows: left } : [];
      });
      const choice = { ...entryOf(project, type), id: fingerprint(['choice', rows]), rows, otherRows };
      return putLine({ ...project, quoteLines }, { ...choice, role: 'choice' });
    }),
  );

/** A second price on a line's quantity, such as sealing on top of the stone. On a kind's only line, it follows the whole job. */
export const addFurtherLine = (id: string, lineId: string, { id: typeId }: WorkingType): QuoteEdit =>
  onLine(lineId, ({ project, line, otherRows, typeOf }) =>
    andThen(typeOf(typeId), (type) =>
      putLine(project, {
        ...entryOf(project, type),
        id,
        role: 'further',
        rows: otherRows.length > 0 ? line.rows : [],
      }),
    ),
  );

/** A manual line at a price of its own no longer follows its working type. */
export const putManualLine =
  (id: string, { workingTypeId, unitPrice, ...fields }: ManualFields): QuoteEdit =>
  (project, tariff) => {
    const rates = ratesOf(project, tariff);
    const type = typeIn(rates, workingTypeId);
    const line: QuoteLine = {
      ...fields,
      id,
      projectId: project.id,
      role: 'manual',
      appliesTo: 'manual',
      overridden: false,
      rows: [],
      otherRows: [],
    };
    return type?.unit === fields.unit && type.price === unitPrice
      ? andThen(ownType(rates, tariff, type.id), () => putLine(project, { ...line, workingTypeId }))
      : putLine(project, { ...line, unitPrice, currency: rates.currency });
  };

export const removeLine =
  (lineId: string): QuoteEdit =>
  (project) =>
    accept({ ...project, quoteLines: project.quoteLines.filter(({ id }) => id !== lineId) });

/** Brings a saved quote up to today's prices, minimum, tax rate and currency. It is then to be saved again. */
export const updatePrices: QuoteEdit = ({ quote, ...project }) =>
  accept({ ...project, quote: quote && { ...quote, repricing: true } });

export const undoPriceUpdate: QuoteEdit = ({ quote, ...project }) =>
  accept({ ...project, quote: quote && { ...quote, repricing: undefined } });
