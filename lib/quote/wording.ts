import type { Alternative, Figures, PricedLine, WorkingType } from '@/lib/model/quote';
import type { OwnStone } from '@/lib/model/work';
import { nameKey } from '@/lib/parts/stone';
import { sizeText, writeMm } from '@/lib/units/length';
import { UNIT_NAMES, writeAmount, writePercent, writeQuantity } from '@/lib/units/money-display';
import { isolated } from '@/lib/units/text';

import { KINDS } from './kinds';
import type { Work } from './working-types';

const joinDistinct = (mark: string, words: (string | false | 0 | undefined)[]): string =>
  [...new Set(words.filter(Boolean))].join(mark);

/** "Carrara 30 mm", or as much of it as is named. */
export const describeStone = ({ material, thicknessMm }: OwnStone): string =>
  joinDistinct(' ', [material && isolated(material), thicknessMm && `${writeMm(thicknessMm)} mm`]);

/** "Polishing · Ogee · 30 mm". An area price that has no name of its own goes by its stone. */
function describe(
  type: Pick<WorkingType, 'name' | 'appliesTo'>,
  profiles: (string | undefined)[],
  stones: OwnStone[],
): string {
  const name = nameKey(type.name);
  const material = type.appliesTo === 'area' && stones.at(0)?.material;
  const isUnnamed = material && [KINDS.area.name, material].some((usual) => nameKey(usual) === name);
  return joinDistinct(' · ', [
    !isUnnamed && isolated(type.name),
    joinDistinct(
      ', ',
      profiles.map((profile) => profile && !name.includes(nameKey(profile)) && isolated(profile)),
    ),
    joinDistinct(', ', stones.map(describeStone)),
  ]);
}

export const describeType = (type: WorkingType): string => describe(type, [type.profile], [type]);

/**
 * A line names its stones when it sells a named material, or when another line has the same work. Of more than two it
 * says only what its price does.
 */
export function describeWork(rows: Work[], type: WorkingType | undefined, hasTwin: boolean): string {
  const [{ kind, name = KINDS[kind].name, stone }] = rows;
  const stones = rows.length > 2 && type ? [type] : rows.map((row) => row.stone);
  const namesStones = hasTwin || (kind === 'area' && (type ?? stone).material);
  return describe(
    type ?? { name, appliesTo: kind },
    rows.map(({ profile }) => profile),
    namesStones ? stones : [],
  );
}

/** "per m² + 20% waste", "per slab of 3200 × 1600". */
export function describeUnit({ unit, slabMm, wastePercent }: WorkingType): string {
  if (slabMm) return `per slab of ${sizeText(...slabMm)}`;
  return `per ${UNIT_NAMES[unit]}${wastePercent ? ` + ${writePercent(wastePercent)} waste` : ''}`;
}

/** What the client is told of how a line is counted. */
export function noteOf({ waste, slabMm, inSlabs, overridden }: PricedLine): string | undefined {
  if (slabMm) return `Whole slabs of ${sizeText(...slabMm)} mm`;
  if (inSlabs) return inSlabs === 'all' ? 'Its stone is in the slabs' : 'Part of its stone is in the slabs';
  return waste && !overridden
    ? `${writeQuantity(waste.area, 'm2')} + ${writePercent(waste.percent)} waste`
    : undefined;
}

export function writeLineQuantity(
  { unit, slabMm }: Pick<PricedLine, 'unit' | 'slabMm'>,
  quantity: string,
): string {
  const figure = writeQuantity(quantity, unit);
  return slabMm ? `${figure} ${Number(quantity) === 1 ? 'slab' : 'slabs'}` : figure;
}

export const writeDrawn = (line: PricedLine): string =>
  writeLineQuantity(line.uncounted ? { unit: 'm2' } : line, line.drawn ?? '0');

const LACKS: Record<NonNullable<PricedLine['lacks']>, string> = {
  price: 'no price yet',
  choice: 'several prices fit, and none is chosen',
  currency: 'no price in the quote’s currency',
  count: 'a part fits no slab, so the slabs are not counted',
};

export const describeLack = ({ description, lacks = 'price' }: PricedLine): string =>
  `${description}: ${LACKS[lacks]}.`;

export function describeOutOfDate(line: PricedLine): string {
  const { description, outOfDate } = line;
  if (!outOfDate?.overridden)
    return `${description}: the price “${outOfDate?.description}” was chosen for work that has changed.`;
  const typed = writeQuantity(outOfDate.quantity, outOfDate.unit);
  const unused = outOfDate.unit === line.unit ? '' : ', which is in another unit and no longer counts';
  return `${description}: you typed ${typed}${unused}. The drawing now gives ${writeDrawn(line)}.`;
}

export const describeFlaws = ({ flaws }: Alternative): string =>
  flaws.map((line) => (line.lacks ? describeLack(line) : describeOutOfDate(line))).join(' ');

export type SumRow = { name: string; amount: string };

/** The rows between the lines and the total, and those under it. */
export function sumRows(figures: Figures): { above: SumRow[]; below: SumRow[] } {
  const { currency, linesTotal, discount, topUp, subtotal, taxRate, tax, deposit } = figures;
  const row = (name: string, amount: string): SumRow[] => [{ name, amount: writeAmount(amount, currency) }];
  return {
    above: [
      ...(discount || topUp ? row('Stone and work', linesTotal) : []),
      ...(discount
        ? row(`Discount ${writePercent(discount.percent)}`, String(-Number(discount.amount)))
        : []),
      ...(topUp ? row('To the minimum charge', topUp) : []),
      ...row('Subtotal', subtotal),
      ...row(`Tax ${writePercent(taxRate)}`, tax),
    ],
    below: deposit
      ? [
          ...row(`Deposit ${writePercent(deposit.percent)}`, deposit.amount),
          ...row('Balance', deposit.balance),
        ]
      : [],
  };
}
