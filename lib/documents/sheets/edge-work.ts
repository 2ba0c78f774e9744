import type { CutEdge } from '@/lib/drawing/shapes';
import { EDGE_NAMES } from '@/lib/figure/core/edge-marks';
import { lengthOf } from '@/lib/geometry/span';
import type { Part } from '@/lib/parts/part';
import { nameKey } from '@/lib/parts/stone';
import { quantityOf, takeOff } from '@/lib/parts/take-off';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

/** What is done to a part after the saw: "Ogee B, C (2.98 m)", "45° mitre top (2.20 m)", "Drip groove on A". */
export function edgeWorkOf(part: Part): string[] {
  // A leg's end is mitred only as far as the apron beside it.
  const isPartly = (edge: CutEdge): boolean =>
    part.edges.some(({ name, finish }) => name === edge.name && finish !== edge.finish);
  const finishes = takeOff([part]).flatMap((row) => {
    const finish = row.kind === 'splashEdge' ? 'polished' : row.kind;
    if (finish !== 'polished' && finish !== 'mitre45') return [];
    const names = part.edges
      .filter((edge) => edge.finish === finish && edge.origin.kind === 'side')
      .filter(({ profile }) => nameKey(profile) === nameKey(row.profile))
      .map((edge) => joined(' for ', edge.name, isPartly(edge) && writeMm(lengthOf(edge))));
    const metres = quantityOf([row]).replace(/0$/, '');
    return joined(
      ' ',
      row.profile ?? EDGE_NAMES[finish],
      [...new Set(names)].sort().join(', '),
      `(${metres} m)`,
    );
  });
  const cutouts = part.cutouts.flatMap(({ name, loop }) =>
    loop[0].finish === 'polished' ? `${name}: edge polished` : [],
  );
  return [...finishes, ...cutouts, ...part.extras.map(({ name, place }) => joined(' on ', name, place))];
}
