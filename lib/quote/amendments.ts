import type { PricedLine, QuoteLine } from '@/lib/model/quote';

import { workOf, type PricedRow } from './rows';
import { namedLike } from './working-types';

/** A line before its total is worked out. */
export type Line = Omit<PricedLine, 'total'>;

/** The same work in a stone that the job did not have when the entry was made. */
const succeeds = (row: string, { rows, otherRows }: QuoteLine): boolean =>
  !rows.includes(row) && !otherRows.includes(row) && rows.some((own) => workOf(own) === workOf(row));

/** The one line that an override stays with: that with most of its rows, or else that which took their place. */
export function lineOfOverride<T extends Pick<Line, 'rows'>>(override: QuoteLine, lines: T[]): T | undefined {
  const shared = lines.map(({ rows }) => rows.filter((row) => override.rows.includes(row)).length);
  const most = Math.max(0, ...shared);
  return most > 0
    ? lines[shared.indexOf(most)]
    : lines.find(({ rows }) => rows.some((row) => succeeds(row, override)));
}

export const outOfDateFrom = ({ description, quantity, unit, overridden }: QuoteLine): Line['outOfDate'] => ({
  description,
  quantity,
  unit,
  overridden,
});

/** An override counts only in its own unit. Several meet on a line when their lines come to share a price. */
export function withOverrides(line: Line, overrides: QuoteLine[]): Line {
  const applied = overrides.find(({ unit }) => unit === line.unit);
  const outOfDate = overrides.find(
    ({ role, unit, drawn, rows }) =>
      unit !== line.unit || drawn !== line.drawn || (role === 'override' && rows.join() !== line.rows.join()),
  );
  return {
    ...line,
    ...(applied && { quantity: applied.quantity, overridden: true }),
    ...(applied && line.lacks === 'count' && { lacks: undefined }),
    ...(outOfDate && { outOfDate: outOfDateFrom(outOfDate) }),
  };
}

/**
 * A choice never passes to other rows. The row that has taken its place says so, unless it takes the same price by
 * itself, or one made for its material.
 */
export function outOfDateChoice(
  row: PricedRow,
  choices: QuoteLine[],
  present: Set<string>,
): QuoteLine | undefined {
  const { id, type, chosen, stone } = row;
  if (chosen || !type) return undefined;
  return choices.find(
    (choice) =>
      choice.rows.includes(id) ||
      (succeeds(id, choice) &&
        choice.rows.some((own) => !present.has(own)) &&
        choice.workingTypeId !== type.id &&
        !type.material &&
        namedLike([type], stone.material).length === 0),
  );
}
