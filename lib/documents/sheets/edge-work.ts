import { EDGE_NAMES } from '@/lib/figure/core/edge-marks';
import { joined } from '@/lib/figure/labels/wording';
import type { Part } from '@/lib/parts/part';
import { nameKey } from '@/lib/parts/stone';
import { quantityOf, takeOff } from '@/lib/parts/take-off';

/** What is done to a part after the saw: "Ogee B, C (2.98 m)", "45° mitre top (2.20 m)", "Drip groove on A". */
export function edgeWorkOf(part: Part): string[] {
  const finishes = takeOff([part]).flatMap((row) => {
    const finish = row.kind === 'splashEdge' ? 'polished' : row.kind;
    if (finish !== 'polished' && finish !== 'mitre45') return [];
    const names = part.edges
      .filter((edge) => edge.finish === finish && edge.origin.kind === 'side')
      .filter(({ profile }) => nameKey(profile) === nameKey(row.profile))
      .map(({ name }) => name);
    const metres = quantityOf([row]).replace(/0$/, '');
    return joined(
      ' ',
      row.profile ?? EDGE_NAMES[finish],
      [...new Set(names)].sort().join(', '),
      `(${metres} m)`,
    );
  });
  return [...finishes, ...part.extras.map(({ name, place }) => joined(' on ', name, place))];
}
