import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import { boxOf, heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { narrowest } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import { distance, toRadians } from '@/lib/geometry/point';
import { smallestRectangle } from '@/lib/geometry/smallest-rectangle';
import { pointAt, radiusOf, turnBetween } from '@/lib/geometry/span';
import type { ShopRules } from '@/lib/model/settings';

import type { CutPiece } from './cut-piece';
import { isSinkOrHob, narrowBesideCutouts, narrowInOutline } from './narrow-stone';
import { byStone, weightKg, type Part } from './part';
import type { Stone } from './stone';

export type Shop = {
  rules: ShopRules;
  kitchen: boolean;
  /** The size that a stone's price gives its slabs. */
  slabSizeOf: (stone: Stone) => readonly number[] | undefined;
};

const under = (mm: number, leastMm: number): boolean => mm < leastMm - TOLERANCE.touchMm;

type Size = { lengthMm: number; widthMm: number };

const sizeOf = (box: Box): Size => ({
  lengthMm: Math.max(widthOf(box), heightOf(box)),
  widthMm: Math.min(widthOf(box), heightOf(box)),
});

/** A corner that a seam runs through is an inside corner of neither part. */
function sharpInsideCorners({ sides }: CutPiece, { role, edges }: Part, leastMm: number): Finding[] {
  const found = new Map<string, Finding>();
  if (role !== 'top') return [];
  edges.forEach((edge, index) => {
    const before = around(edges, index, -1);
    const sharp = turnBetween(before, edge) < -toRadians(TOLERANCE.parallelDeg);
    const radiusMm = sharp ? 0 : edge.sweep < 0 ? radiusOf(edge) : Infinity;
    if (!under(radiusMm, leastMm)) return;
    const treated = [edge, before].find(({ origin }) => origin.kind === 'corner')?.origin.id;
    const corner = best(sides, ({ from, solved }) =>
      solved.segment.id === treated ? 0 : -distance(from, edge.from),
    );
    if (!corner) return;
    const { cornerName: name, segment } = corner.solved;
    const feature = { kind: 'corner', id: segment.id } as const;
    found.set(name, { kind: 'sharp-corner', name, cutout: false, radiusMm, at: corner.from, feature });
  });
  return [...found.values()];
}

function partDoubts(cut: CutPiece, part: Part, { rules, slabSizeOf }: Shop): Finding[] {
  const usual = [rules.slabLengthMm, rules.slabWidthMm];
  const slabMm = [...(slabSizeOf(part.stone) ?? usual)].sort((a, b) => b - a);
  const overSlab = (size: Size): boolean =>
    !usual.includes(0) && (under(slabMm[0], size.lengthMm) || under(slabMm[1], size.widthMm));
  // The smallest rectangle is slow to find, and the upright one clears most parts.
  const upright = sizeOf(part.box);
  const leastWidthMm = part.areaMm2 / Math.hypot(upright.lengthMm, upright.widthMm);
  const { lengthMm, widthMm } =
    overSlab(upright) || leastWidthMm < rules.narrowMm ? smallestRectangle(part.edges) : upright;
  const { role, side, run } = part;
  const subject = { role, side: side?.letter };
  const found = narrowInOutline(part.edges, rules.narrowMm);
  if (found.length === 0 && under(widthMm, rules.narrowMm))
    found.push({ kind: 'narrow', mm: widthMm, at: part.edges[0].from, feature: part.edges[0].origin });
  found.push(...narrowBesideCutouts(part, rules), ...sharpInsideCorners(cut, part, rules.insideRadiusMm));
  if (overSlab({ lengthMm, widthMm }))
    found.push({ kind: 'over-slab', ...subject, sizeMm: [lengthMm, widthMm], slabMm });
  if (rules.heavyKg && weightKg(part) > rules.heavyKg)
    found.push({ kind: 'heavy', ...subject, kg: weightKg(part) });

  if (!side || !run) return found;
  // A splash or an apron has a plane of its own. In the plan, its place is its side.
  const feature = { kind: 'side', id: side.segment.id } as const;
  return found.map((doubt) => ({ ...doubt, role, side: side.letter, at: pointAt(run, 0.5), feature }));
}

function sinkAndHobDoubts({ cutouts, seams }: CutPiece, rules: ShopRules): Finding[] {
  return cutouts.filter(isSinkOrHob).flatMap(({ cutout: { id, radiusMm, oval }, name, loop }) => {
    const found: Finding[] = [];
    if (!oval && under(radiusMm, rules.insideRadiusMm)) {
      const feature = { kind: 'cutout', id } as const;
      found.push({ kind: 'sharp-corner', name, cutout: true, radiusMm, at: loop[0].from, feature });
    }
    for (const placed of rules.seamToCutoutMm ? seams : []) {
      const near = narrowest(loop, [placed], rules.seamToCutoutMm + TOLERANCE.touchMm);
      if (near)
        found.push({
          kind: 'seam-near-cutout',
          name,
          ...near,
          feature: { kind: 'seam', id: placed.seam.id },
        });
    }
    return found;
  });
}

function smallPiece({ edges, outline }: CutPiece, { rules, kitchen }: Shop): Finding[] {
  if (!kitchen || sizeOf(boxOf(edges)).lengthMm > Math.SQRT2 * rules.smallMm) return [];
  const { lengthMm, widthMm } = smallestRectangle(edges);
  if (!under(lengthMm, rules.smallMm)) return [];
  const { segment } = outline.sides.find((side) => side.segment.measuredMm) ?? outline.sides[0];
  return [{ kind: 'small', sizeMm: [lengthMm, widthMm], feature: { kind: 'side', id: segment.id } }];
}

const remembered = new WeakMap<CutPiece, { figures: string; doubts: Finding[] }>();

/** What the shop could not cut, carry or believe. Too slow for each edit, so Validate and Review ask for it. */
export function shopDoubts(cut: CutPiece, shop: Shop): Finding[] {
  if (cut.faults.length > 0) return [];
  const parts = cut.parts.filter(({ copy }) => copy === 1);
  const figures = JSON.stringify([shop, byStone(parts).map(({ stone }) => shop.slabSizeOf(stone))]);
  const known = remembered.get(cut);
  if (known?.figures === figures) return known.doubts;
  const doubts = [
    ...smallPiece(cut, shop),
    ...parts.flatMap((part) => partDoubts(cut, part, shop)),
    ...sinkAndHobDoubts(cut, shop.rules),
  ];
  remembered.set(cut, { figures, doubts });
  return doubts;
}
