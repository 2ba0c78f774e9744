import { overallText } from '@/lib/figure/labels/wording';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { byStone, type Part, type PartCutout } from '@/lib/parts/part';
import { sameStone } from '@/lib/parts/stone';
import { describeStone } from '@/lib/quote/wording';
import { sizeText, writeMm } from '@/lib/units/length';
import { isolated } from '@/lib/units/text';

/** A piece as the client is told of it. */
export type Included = { numbers: string; name: string; words: string };

const CUTOUTS: Record<PartCutout['cutout']['kind'], string> = {
  sink: 'inset sink cut-out',
  undermount: 'undermount sink cut-out',
  hob: 'hob cut-out',
  hole: 'hole',
  socket: 'socket cut-out',
};

/** Each once, with how often it comes. */
const tallied = (items: string[]): string[] =>
  [...new Set(items)].map((item) => {
    const count = items.filter((other) => other === item).length;
    return count > 1 ? `${item} (${count})` : item;
  });

function finishesOf(parts: Part[]): string[] {
  const edges = parts.flatMap((part) => (part.role === 'splash' ? [] : part.edges));
  const finishes = edges.flatMap(({ finish, profile }) => {
    if (finish === 'polished') return profile ? `polished ${isolated(profile)} edge` : 'polished edge';
    return finish === 'mitre45' ? 'mitred edge' : [];
  });
  return [...new Set(finishes)];
}

export function included({ piece, stone, parts: all }: CutPiece, name: string): Included {
  const parts = all.filter(({ copy }) => copy === 1);
  const tops = parts.filter(({ role }) => role === 'top');
  const numbers = all.filter(({ role }) => role !== 'splash').map(({ number }) => number);
  const sizes = (listed: Part[]): string => tallied(listed.map(overallText)).join(', ');
  const aprons = parts.filter(({ role }) => role === 'apron');
  const splashes = byStone(parts.filter(({ role }) => role === 'splash')).map(
    (group) =>
      `back splash${sameStone(group.stone, stone) ? '' : ` in ${describeStone(group.stone)}:`} ${sizes(group.parts)}`,
  );
  const cutouts = parts
    .flatMap((part) => part.cutouts)
    .map(
      ({ cutout: { kind, widthMm, depthMm, oval } }) =>
        `${oval ? 'oval ' : ''}${CUTOUTS[kind]} ${kind === 'hole' ? `Ø${writeMm(widthMm)}` : sizeText(widthMm, depthMm)}`,
    );
  const extras = parts.flatMap((part) => part.extras).map((extra) => isolated(extra.name));
  const lines = [
    [
      describeStone(stone),
      `${tops.map(overallText).join(' and ')} mm overall${tops.length > 1 ? ', joined' : ''}`,
      ...finishesOf(parts),
      ...tallied(extras),
    ],
    [...(aprons.length > 0 ? [`drop ${sizes(aprons)}`] : []), ...splashes],
    tallied(cutouts),
  ];
  return {
    numbers: numbers.length > 1 ? `${numbers[0]}–${numbers.at(-1)}` : numbers[0],
    name: `${isolated(name)}${(piece.quantity ?? 1) > 1 ? ` × ${piece.quantity}` : ''}`,
    words: lines
      .filter((items) => items.length > 0)
      .map((items) => items.join(' · '))
      .join('\n')
      .replace(/\n./g, (start) => start.toUpperCase()),
  };
}
