import { TOLERANCE } from '@/constants/limits';
import { wholeOf } from '@/lib/drawing/along';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge, PlacedSeam, SolvedSide } from '@/lib/drawing/shapes';
import { alongSide, baseOf, inwardOf, isInsideCorner, stationPoint, type Base } from '@/lib/drawing/station';
import { carrierCrossings, distanceTo, encloses } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import { advance, distance, dot, minus, type Point } from '@/lib/geometry/point';
import { chordOf, line, reverseSpan, type Span } from '@/lib/geometry/span';
import { spanAcross, splitLoop } from '@/lib/geometry/split-loop';
import type { Seam } from '@/lib/model/piece';

type Loop = { key: string; edges: CutEdge[] };

/**
 * Where a seam through `foot` can start, nearest first: where its line leaves the finished side, a notch in it, or
 * the radius or chamfer at either end. Under a neighbour's overhang, where the line leaves the stone.
 */
function startsOn(side: Base, sides: SolvedSide[], edges: CutEdge[], foot: Point): Point[] {
  const square = line(foot, advance(foot, side.outward, 1));
  const crossed = (spans: Span[]): Point[] =>
    spans
      .flatMap((span) =>
        carrierCrossings(square, span).filter((point) => distanceTo(span, point) <= TOLERANCE.touchMm),
      )
      .sort((a, b) => distance(a, foot) - distance(b, foot));
  const own = sides.flatMap((each, index) => {
    if (![each, wholeOf(each)].some(({ segment }) => side.sideIds.includes(segment.id))) return [];
    const nextId = around(sides, index, 1).segment.id;
    return edges.filter(
      ({ origin }) => origin.id === each.segment.id || (origin.kind === 'corner' && origin.id === nextId),
    );
  });
  const starts = crossed(own);
  if (starts.length > 0 || isBeyond(side, foot) || !encloses(edges, foot)) return starts;
  return crossed(edges)
    .filter((point) => dot(minus(point, foot), side.outward) > 0)
    .slice(0, 1);
}

const isBeyond = (side: SolvedSide, foot: Point): boolean =>
  Math.abs(alongSide(side, foot) - chordOf(side) / 2) > chordOf(side) / 2 + TOLERANCE.touchMm;

/** The inside corners that a seam is near as measured, each with where it then runs: the finished corner, or the end of its radius. */
function snapsOf(
  side: SolvedSide,
  sides: SolvedSide[],
  edges: CutEdge[],
  foot: Point,
): { corner: Point; target: Point }[] {
  return sides.flatMap((after, index) => {
    const corner = after.from;
    const awayMm = Math.abs(alongSide(side, corner) - alongSide(side, foot));
    if (!isInsideCorner(after) || awayMm > TOLERANCE.seamSnapMm + TOLERANCE.touchMm) return [];
    const crossed = best([around(sides, index, -1), after], ({ outward }) =>
      Math.abs(dot(outward, side.outward)),
    );
    const run = edges.find(({ origin }) => origin.kind === 'side' && origin.id === crossed?.segment.id);
    const target = run && best([run.from, run.to], (end) => -distance(end, corner));
    return target ? { corner, target } : [];
  });
}

type Cut = { loop: Loop; span: Span; corner?: Point };

function cutAcross(
  side: Base,
  foot: Point,
  sides: SolvedSide[],
  edges: CutEdge[],
  loops: Loop[],
): Cut | undefined {
  const cutThrough = (point: Point): Cut | undefined => {
    for (const start of startsOn(side, sides, edges, point)) {
      for (const loop of loops) {
        const span = spanAcross(loop.edges, start, inwardOf(side));
        if (span) return { loop, span };
      }
    }
    return undefined;
  };
  for (const { corner, target } of snapsOf(side, sides, edges, foot)) {
    const cut = cutThrough(target);
    if (cut && distanceTo(cut.span, target) <= TOLERANCE.touchMm) return { ...cut, corner };
  }
  return cutThrough(foot);
}

/** Parts the finished loop at each seam in turn. A seam that meets an earlier one ends there. */
export function applySeams(
  seams: Seam[],
  measured: SolvedSide[],
  sides: SolvedSide[],
  edges: CutEdge[],
): { loops: Loop[]; seams: PlacedSeam[]; faults: Finding[] } {
  let loops: Loop[] = [{ key: 'whole', edges }];
  const placed: PlacedSeam[] = [];
  const faults: Finding[] = [];
  for (const seam of seams) {
    const origin = { kind: 'seam', id: seam.id } as const;
    const [side, at] = [baseOf(measured, seam), stationPoint(measured, seam)];
    const cut = cutAcross(side, at, sides, edges, loops);
    if (!cut) {
      faults.push({
        kind: isBeyond(side, at) ? 'seam-off-side' : 'seam-along-edge',
        name: side.letter,
        at,
        feature: origin,
      });
      continue;
    }
    const edge: CutEdge = { ...cut.span, finish: 'plain', name: 'seam', origin };
    const [right, left] = splitLoop(cut.loop.edges, cut.span);
    loops = [
      ...loops.filter((loop) => loop !== cut.loop),
      { key: `${seam.id}:left`, edges: [...left, edge] },
      { key: `${seam.id}:right`, edges: [...right, reverseSpan(edge)] },
    ];
    placed.push({ ...cut.span, seam, corner: cut.corner });
  }
  return { loops, seams: placed, faults };
}
