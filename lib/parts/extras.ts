import { wholeOf } from '@/lib/drawing/along';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { sum } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';

import type { Extra, PartShape } from './part';

/**
 * Writes each extra work on the tops that it is done on. Its length is shared between them; by area or by the piece
 * it counts once, on the first.
 */
export function withExtras(tops: PartShape[], piece: Piece, sides: SolvedSide[]): PartShape[] {
  const m2 = sum(tops, ({ areaMm2 }) => areaMm2) / 1e6;
  const counted = new Set<string>();
  const extra = (name: string, place?: string, metres?: number): Extra => {
    const key = JSON.stringify([name, place]);
    const share = counted.has(key) ? 0 : 1;
    counted.add(key);
    return { name, place, amounts: { m: metres ?? share, m2: m2 * share, piece: share } };
  };
  const onSides = ({ edges }: PartShape): Extra[] => {
    const found: Extra[] = [];
    for (const side of sides) {
      for (const name of side.segment.extras ?? []) {
        const own = edges.filter(({ origin }) => origin.kind === 'side' && origin.id === side.segment.id);
        const [place, metres] = [wholeOf(side).letter, sum(own, lengthOf) / 1000];
        const same = found.find((each) => each.name === name && each.place === place);
        if (same) same.amounts.m += metres;
        else if (own.length > 0) found.push(extra(name, place, metres));
      }
    }
    return found;
  };
  return tops.map((top) => ({
    ...top,
    extras: [
      ...(piece.extras ?? []).map((name) => extra(name)),
      ...onSides(top),
      ...top.cutouts.flatMap(({ cutout, name: place }) =>
        (piece.cutouts.find(({ id }) => id === cutout.id)?.extras ?? []).map((name) => extra(name, place)),
      ),
    ],
  }));
}
