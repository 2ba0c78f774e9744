import { LIMITS } from '@/constants/limits';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { OwnStone } from '@/lib/model/work';
import { checkLength, type LengthRange } from '@/lib/units/length';
import { oneLine, readText } from '@/lib/units/text';

import type { PieceEdit } from './change';

export const THICKNESS_RANGE: LengthRange = { noun: 'a thickness', minMm: 1, maxMm: 500 };

/** A material, profile or extra work as it is stored. Nothing for a blank. */
export const readWorkName = (typed = ''): Outcome<string | undefined> =>
  andThen(readText(oneLine(typed)), (name) => accept(name || undefined));

/** Changes the fields that the patch has. A blank one is inherited again. */
export function withStone<T extends OwnStone>(owner: T, patch: OwnStone): Outcome<T> {
  const next = { ...owner, ...patch };
  return andThen(checkLength(next.thicknessMm ?? THICKNESS_RANGE.minMm, THICKNESS_RANGE), () =>
    andThen(readWorkName(next.material), (material) => accept({ ...next, material })),
  );
}

export function readExtras(names: readonly string[]): Outcome<string[] | undefined> {
  const extras = [...new Set(names.map(oneLine))].filter(Boolean);
  return andThen(readText(extras.join()), () => accept(extras.length > 0 ? extras : undefined));
}

export const setPieceStone =
  (patch: OwnStone): PieceEdit =>
  (piece) =>
    withStone(piece, patch);

export const setQuantity =
  (count: number): PieceEdit =>
  (piece) =>
    Number.isInteger(count) && count >= 1 && count <= LIMITS.quantity
      ? accept({ ...piece, quantity: count > 1 ? count : undefined })
      : refuse(`Enter a quantity between 1 and ${LIMITS.quantity}.`);

export const setPieceExtras =
  (names: readonly string[]): PieceEdit =>
  (piece) =>
    andThen(readExtras(names), (extras) => accept({ ...piece, extras }));
