import { oval } from '@/lib/geometry/oval';
import { advance, leftOf, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, moveSpan, type Span } from '@/lib/geometry/span';
import type { Cutout } from '@/lib/model/piece';

import type { PlacedCutout, SolvedSide } from './shapes';
import { baseOf, inwardOf, stationPoint } from './station';

export const CUTOUT_NAMES: Record<Cutout['kind'], string> = {
  sink: 'Sink',
  undermount: 'Undermount sink',
  hob: 'Hob',
  hole: 'Hole',
};

/** How far a cut-out's centre lies beyond its setback. */
export const centreOffset = ({ kind, depthMm }: Cutout): number => (kind === 'hole' ? 0 : depthMm / 2);

function loopOf(cutout: Cutout, centre: Point, along: Point): Span[] {
  const { kind, widthMm, depthMm, radiusMm } = cutout;
  const at = (x: number, y: number): Point => advance(advance(centre, along, x), leftOf(along), y);
  const [x, y] = [widthMm / 2, depthMm / 2];
  if (cutout.oval) return oval(x, y).map((arc) => moveSpan(arc, (point) => at(point.x, point.y)));
  if (kind === 'hole') {
    return [
      { from: at(x, 0), to: at(-x, 0), sweep: Math.PI },
      { from: at(-x, 0), to: at(x, 0), sweep: Math.PI },
    ];
  }
  const [u, v] = [x - radiusMm, y - radiusMm];
  const points = [at(-u, -y), at(u, -y), at(x, -v), at(x, v), at(u, y), at(-u, y), at(-x, v), at(-x, -v)];
  return points
    .map((from, index) => ({ ...line(from, points[(index + 1) % 8]), sweep: ((index % 2) * Math.PI) / 2 }))
    .filter((span) => chordOf(span) > 1e-6);
}

/** Each cut-out follows its reference side as measured, whatever allowance that side has. */
export function placeCutouts(cutouts: Cutout[], sides: SolvedSide[]): PlacedCutout[] {
  return cutouts.map((cutout) => {
    const side = baseOf(sides, cutout);
    const [along, inward] = [towards(side.from, side.to), inwardOf(side)];
    const centre = advance(stationPoint(sides, cutout), inward, cutout.setbackMm + centreOffset(cutout));
    const alike = cutouts.filter(({ kind }) => kind === cutout.kind);
    const name = CUTOUT_NAMES[cutout.kind] + (alike.length > 1 ? ` ${alike.indexOf(cutout) + 1}` : '');
    const edge = {
      finish: cutout.kind === 'undermount' ? 'polished' : 'plain',
      name,
      origin: { kind: 'cutout', id: cutout.id },
    } as const;
    const loop = loopOf(cutout, centre, along).map((span) => ({ ...span, ...edge }));
    return { cutout, name, centre, along, inward, loop };
  });
}
