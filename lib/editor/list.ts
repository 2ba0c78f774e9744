import type { ListedRow } from '@/lib/drawing/lists';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { readLength, writeMm } from '@/lib/units/length';

import { entering, type Pad, type Typed } from './typing';

/** A length, unless it has its own reader. */
export type Column<Key> = { key: Key; label: string; read?: (text: string) => Outcome<number> };

export type RowList<Key extends string> = {
  /** What a row is called: "step". */
  noun: string;
  columns: Column<Key>[];
  /** Where the first row starts. A figure of 0 has yet to be entered. */
  blank: ListedRow<Key>;
  rows: ListedRow<Key>[];
  save: (rows: ListedRow<Key>[]) => void;
};

/** `at` is one past the last row while a new one is begun. */
export type ListState = Typed & { at: number };

export function checkRow<Key extends string>(
  { noun, columns }: RowList<Key>,
  row: ListedRow<Key>,
  at: number,
): Outcome<unknown> {
  const empty = columns.find(({ key }) => !row[key]);
  return empty ? refuse(`Enter the ${empty.label.toLowerCase()} of ${noun} ${at + 1}.`) : accept(row);
}

/** A new row starts from the one before, so that one key, or one reading, enters it. */
export function listPad<Key extends string>(list: RowList<Key>, at: number): Pad<ListState> {
  const { noun, columns, blank, rows, save } = list;
  const row = rows[at] ?? { ...(rows.at(-1) ?? blank), laser: [] };
  const put = (changed: ListedRow<Key>): void => save([...rows.slice(0, at), changed, ...rows.slice(at + 1)]);
  const nextRow: ListState = { at: at + 1, typing: {} };
  const walk = at === 0;
  return {
    walk,
    even: true,
    nextLabel: `Next ${noun}`,
    fields: columns.map(({ key, label, read }, place) => ({
      label,
      value: row[key] ? writeMm(row[key]) : '',
      unit: read ? '' : 'mm',
      derived: at >= rows.length,
      enter: entering<ListState>(read ?? readLength, (value, source) => (state) => {
        const others = row.laser?.filter((other) => other !== key) ?? [];
        put({ ...row, [key]: value, laser: source === 'laser' ? [...others, key] : others });
        // A reading that corrects an earlier row stays on it.
        if (source !== 'laser' || at < rows.length - 1) return accept(state);
        const following = walk && columns.slice(place + 1).find((column) => !column.read);
        return accept(following ? { at, typing: { label: following.label } } : nextRow);
      }),
    })),
    next: () => {
      const checked = checkRow(list, row, at);
      if (!checked.ok) return checked;
      put(row);
      return accept(nextRow);
    },
    previous: () => accept({ at: Math.max(0, at - 1), typing: {} }),
  };
}
