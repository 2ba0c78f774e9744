import type { Source } from '@/lib/model/fields';
import { accept, type Outcome } from '@/lib/model/outcome';
import { readLength, writeMm } from '@/lib/units/length';

import { chain, entering, saving, type NumberField, type Pad, type Step, type Typed } from './typing';

/** Figures by name, and which of them a meter gave. */
export type ListedRow<Key extends string> = Record<Key, number> & { laser?: string[] };

/** A length, unless it has its own reader. A new row starts with the last one's figure if it is `kept`. */
type Column<Key> = { key: Key; label: string; kept?: boolean; read?: (text: string) => Outcome<number> };

export type FigureList<Key extends string> = {
  /** What a row is called: "step". */
  noun: string;
  columns: Column<Key>[];
  /** Where a row starts. A figure of 0 has yet to be entered. */
  blank: ListedRow<Key>;
  rows: ListedRow<Key>[];
  save: (rows: ListedRow<Key>[]) => Outcome<unknown>;
};

/** `at` is one past the last row while a new one is begun. */
export type ListState = Typed & { at: number };

/** The keypad has no key for a unit, so such a text came from a meter in keyboard mode. */
const HAS_UNIT = /[^\p{N}\s.,]/u;

function rowAt<Key extends string>({ columns, blank, rows }: FigureList<Key>, at: number): ListedRow<Key> {
  const last = rows.at(-1) ?? blank;
  return (
    rows[at] ?? columns.reduce((row, { key, kept }) => (kept ? { ...row, [key]: last[key] } : row), blank)
  );
}

/** The state that asks for the first figure that a row lacks, if it lacks one. */
export function askForMissing<Key extends string>(list: FigureList<Key>, at: number): ListState | undefined {
  const label = list.columns.find(({ key }) => !rowAt(list, at)[key])?.label;
  if (!label) return undefined;
  return { at, typing: { label, fault: `Enter the ${label.toLowerCase()} of ${list.noun} ${at + 1}.` } };
}

/** A row is never made without its first figure, so Next once too often adds nothing. */
export function listPad<Key extends string>(
  list: FigureList<Key>,
  { at, typing }: ListState,
): Pad<ListState> {
  const { noun, columns, rows, save } = list;
  const [row, missing, [first]] = [rowAt(list, at), askForMissing(list, at), columns];
  const active = columns.find(({ label }) => label === typing.label) ?? first;
  const canStartRow = at === rows.length - 1 && !missing;

  const put = (index: number, key: Key, value: number, source: Source): Step<ListState> => {
    const old = rowAt(list, index);
    const others = old.laser?.filter((other) => other !== key) ?? [];
    const changed = { ...old, [key]: value, laser: source === 'laser' ? [...others, key] : others };
    return saving(() => save([...rows.slice(0, index), changed, ...rows.slice(index + 1)]));
  };
  const toNextRow: Step<ListState> = () => accept({ at: at + 1, typing: {} });
  // The row stays selected, so that its other figures can follow.
  const startRow = entering<ListState>(readLength, (mm, source) =>
    chain(put(at + 1, first.key, mm, source), () => accept({ at: at + 1, typing: { read: true } })),
  );

  const fieldOf = ({ key, label, read }: Column<Key>, place: number): NumberField<ListState> => {
    const following = at === 0 && columns.slice(place + 1).find((column) => !row[column.key]);
    const enter = entering<ListState>(read ?? readLength, (value, source) =>
      chain(put(at, key, value, source), (state) =>
        accept(source === 'laser' && following ? { at, typing: { label: following.label } } : state),
      ),
    );
    return {
      label,
      value: row[key] ? writeMm(row[key]) : '',
      unit: read ? '' : 'mm',
      derived: at >= rows.length,
      spare:
        at > 0 && !row[key]
          ? { label: 'Same', run: chain(put(at, key, rowAt(list, at - 1)[key], 'manual'), toNextRow) }
          : undefined,
      enter: (text, source) => (read && canStartRow && HAS_UNIT.test(text) ? startRow : enter)(text, source),
    };
  };

  return {
    // Next walks through the first row, but not past a figure that it lacks.
    walk: at === 0 && row[active.key] > 0,
    even: true,
    nextLabel: at === 0 && active !== columns.at(-1) ? 'Next' : `Next ${noun}`,
    fields: columns.map(fieldOf),
    takeReading: canStartRow && (typing.read || active.read) ? startRow : undefined,
    next: missing ? () => accept(missing) : toNextRow,
    previous: () => accept({ at: Math.max(0, at - 1), typing: {} }),
  };
}
