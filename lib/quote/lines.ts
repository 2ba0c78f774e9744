import { Big } from 'big.js';

import type { Project } from '@/lib/model/project';
import type { AppliesTo, QuoteLine, WorkingType } from '@/lib/model/quote';
import { cutList } from '@/lib/parts/cut-list';

import { DRAWN_KINDS, KINDS } from './kinds';
import { drawnQuantity } from './quantities';
import { automaticType, typesOfKind } from './working-types';

export type PricedLine = QuoteLine & {
  /** The quantity in the drawing; absent on a manual line. */
  drawn?: string;
  total: string;
};

export const toCents = (amount: Big): string => amount.round(2, Big.roundHalfUp).plus(0).toFixed(2);

export const isAutomatic = (line: QuoteLine): boolean => line.id === line.appliesTo;

export const blankLine = (id: string, projectId: string, kind: AppliesTo): QuoteLine => ({
  id,
  projectId,
  appliesTo: kind,
  description: KINDS[kind].name,
  quantity: '1.000',
  unit: KINDS[kind].unit,
  overridden: false,
});

export const withType = (line: QuoteLine, type: WorkingType | undefined, material?: string): QuoteLine => ({
  ...line,
  workingTypeId: type?.id,
  material,
  description: line.appliesTo === 'manual' ? line.description : (type ?? KINDS[line.appliesTo]).name,
  unitPrice: type?.price,
});

/** A saved quote that still matches its drawing takes nothing from the price list. */
const isSettled = ({ quote }: Project): boolean => quote?.stale === false;

function withPrice(
  line: QuoteLine,
  project: Project,
  types: readonly WorkingType[],
  listCurrency: string,
): QuoteLine {
  const currency = project.quote?.currency ?? listCurrency;
  if ((line.currency ?? currency) !== currency) return { ...line, unitPrice: undefined };
  if (isSettled(project) || currency !== listCurrency || (line.appliesTo === 'manual' && !line.workingTypeId))
    return line;
  const type = isAutomatic(line)
    ? automaticType(line, types, project.material)
    : types.find(({ id }) => id === line.workingTypeId);
  const keepsPrice = project.quote && line.unitPrice !== undefined && type?.id === line.workingTypeId;
  return keepsPrice ? { ...line, material: project.material } : withType(line, type, project.material);
}

function withTotal(line: QuoteLine, drawn?: string): PricedLine {
  const quantity = line.overridden ? line.quantity : (drawn ?? line.quantity);
  return { ...line, quantity, drawn, total: toCents(new Big(quantity).times(line.unitPrice ?? 0)) };
}

/** The lines as they stand now: the drawing's quantities, under whatever the user has changed or saved. */
export function pricedLines(
  project: Project,
  prices: readonly WorkingType[],
  listCurrency: string,
): PricedLine[] {
  const pieces = cutList(project);
  const storedOf = (kind: AppliesTo): QuoteLine[] =>
    project.quoteLines.filter(({ appliesTo }) => appliesTo === kind);

  const drawnLines = DRAWN_KINDS.flatMap((kind) => {
    const [stored, types, drawn] = [storedOf(kind), typesOfKind(prices, kind), drawnQuantity(pieces, kind)];
    // Polishing is often part of the cutting price, so its lack of one is no omission.
    const wanted = kind !== 'polished' || (types.length > 0 && !isSettled(project));
    const automatic = stored.find(isAutomatic) ?? (wanted ? blankLine(kind, project.id, kind) : undefined);
    return [...(automatic ? [automatic] : []), ...stored.filter((line) => !isAutomatic(line))]
      .filter(({ overridden }) => overridden || Number(drawn) > 0)
      .map((line) => withTotal(withPrice(line, project, types, listCurrency), drawn));
  });
  const manualTypes = typesOfKind(prices, 'manual');
  return [
    ...drawnLines,
    ...storedOf('manual').map((line) => withTotal(withPrice(line, project, manualTypes, listCurrency))),
  ];
}

export const storedLine = ({ drawn: _drawn, total: _total, ...line }: PricedLine): QuoteLine => line;
