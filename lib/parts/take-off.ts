import type { CutEdge } from '@/lib/drawing/shapes';
import { heightOf, widthOf } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import type { Unit } from '@/lib/model/quote';
import { writeMm } from '@/lib/units/length';

import type { Part } from './part';
import { nameKey, stoneKey, type Stone } from './stone';

type EdgeWork = 'straight' | 'mitre45' | 'curved' | 'polished' | 'splashEdge';
export type WorkKind =
  EdgeWork | 'area' | 'backsplash' | 'cutout' | 'undermount' | 'hole' | 'socket' | 'manual';

/** Extra work is `manual` and has a name. It is listed in every unit, since its price says which one counts. */
type Work = { kind: WorkKind; unit: Unit; profile?: string; name?: string };

/** One edge, face or cut-out that counts. Its label is written only when it is asked for. */
type Term = { amount: number; label: () => string };

export type TakeOffRow = Work & {
  /** The same for the same work in the same stone, however their names are spelt. */
  key: string;
  stone: Stone;
  /** In the row's unit, not yet rounded. */
  amount: number;
  sources: { part: Part; amount: number; terms: Term[] }[];
};

/** Far below any measurement, and far above the binary noise that could tip an exact half downwards. */
const NOISE = 1e-6;

/** Summed, then rounded half up to three decimals. */
export const quantityOf = (rows: readonly { amount: number }[]): string =>
  (Math.round(sum(rows, ({ amount }) => amount) * 1000 + NOISE) / 1000).toFixed(3);

/** A splash is priced by its face, so neither it nor the side under it counts as straight cut. */
function workOnEdge({ role }: Part, { sweep, finish }: CutEdge): EdgeWork[] {
  if (role === 'splash') return finish === 'polished' ? ['splashEdge'] : [];
  const kinds: EdgeWork[] = finish === 'polished' || finish === 'mitre45' ? [finish] : [];
  if (sweep) kinds.push('curved');
  else if (finish === 'plain' || finish === 'polished') kinds.push('straight');
  return kinds;
}

type Tally = Map<string, { work: Work; amount: number; terms: Term[] }>;

function tallyOf(part: Part): Tally {
  const { role, run, box, areaMm2 } = part;
  const tally: Tally = new Map();
  const count = (work: Work, amount: number, label: () => string): void => {
    const named = work.profile ?? work.name;
    const key = `${work.kind}|${work.unit}|${named ? nameKey(named) : ''}`;
    const entry = tally.get(key) ?? { work, amount: 0, terms: [] };
    entry.amount += amount;
    entry.terms.push({ amount, label });
    tally.set(key, entry);
  };
  const height = heightOf(box);
  if (role === 'splash' && run) {
    const mm = lengthOf(run);
    count(
      { kind: 'backsplash', unit: 'm2' },
      (mm * height) / 1e6,
      () => `${part.side?.letter} ${writeMm(mm)} × ${writeMm(height)}`,
    );
  } else {
    count(
      { kind: 'area', unit: 'm2' },
      areaMm2 / 1e6,
      () => `${writeMm(widthOf(box))} × ${writeMm(height)} overall`,
    );
  }
  for (const edge of part.edges) {
    const mm = lengthOf(edge);
    for (const kind of workOnEdge(part, edge)) {
      const profile = kind === 'polished' ? edge.profile : undefined;
      count({ kind, unit: 'm', profile }, mm / 1000, () => `${edge.name} ${writeMm(mm)}`);
    }
  }
  for (const { cutout, name } of part.cutouts) {
    const kind = cutout.kind === 'sink' || cutout.kind === 'hob' ? 'cutout' : cutout.kind;
    count({ kind, unit: 'piece' }, 1, () => name);
  }
  for (const { name, place, amounts } of part.extras)
    for (const unit of ['m', 'm2', 'piece'] as const)
      count({ kind: 'manual', unit, name }, amounts[unit], () => place ?? part.name);
  return tally;
}

// An edit changes one piece. The parts of the others, and every copy, keep their edges and are read from here.
const tallies = new WeakMap<Part['edges'], Tally>();
const stoneKeys = new WeakMap<Stone, string>();

/** A row for each kind of work, stone and profile, in the order in which they first occur. */
export function takeOff(parts: readonly Part[]): TakeOffRow[] {
  const rows: TakeOffRow[] = [];
  const rowsByStone = new Map<string, Map<string, TakeOffRow>>();
  for (const part of parts) {
    const stone = stoneKeys.get(part.stone) ?? stoneKey(part.stone);
    stoneKeys.set(part.stone, stone);
    const inStone = rowsByStone.get(stone) ?? new Map<string, TakeOffRow>();
    rowsByStone.set(stone, inStone);
    const tally = tallies.get(part.edges) ?? tallyOf(part);
    tallies.set(part.edges, tally);
    tally.forEach(({ work, amount, terms }, key) => {
      let row = inStone.get(key);
      if (!row) {
        row = { ...work, key: `${key}|${stone}`, stone: part.stone, amount: 0, sources: [] };
        inStone.set(key, row);
        rows.push(row);
      }
      row.amount += amount;
      row.sources.push({ part, amount, terms });
    });
  }
  return rows;
}

/** Square metres as the quote counts and shows them: "1.80", "3.352". */
export const areaOf = (parts: readonly Part[]): string =>
  quantityOf(takeOff(parts).filter(({ kind }) => kind === 'area')).replace(/0$/, '');
