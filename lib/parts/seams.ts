import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge, PlacedSeam, SolvedSide } from '@/lib/drawing/shapes';
import { alongSide, inwardOf, isInsideCorner, sideById, stationPoint } from '@/lib/drawing/station';
import { carrierCrossings, distanceTo } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import { advance, distance, dot, type Point } from '@/lib/geometry/point';
import { chordOf, line, reverseSpan, type Span } from '@/lib/geometry/span';
import { spanAcross, splitLoop } from '@/lib/geometry/split-loop';
import type { Seam } from '@/lib/model/piece';

type Loop = { key: string; edges: CutEdge[] };

/** Where the square line through `foot` leaves the finished side, or the radius or chamfer at either end of it. */
function startOn(side: SolvedSide, sides: SolvedSide[], edges: CutEdge[], foot: Point): Point | undefined {
  const nextId = around(sides, sides.indexOf(side), 1).segment.id;
  const square = line(foot, advance(foot, side.outward, 1));
  const own = edges.filter(
    ({ origin }) => origin.id === side.segment.id || (origin.kind === 'corner' && origin.id === nextId),
  );
  const starts = own.flatMap((edge) =>
    carrierCrossings(square, edge).filter((point) => distanceTo(edge, point) <= TOLERANCE.touchMm),
  );
  return best(starts, (point) => -distance(point, foot));
}

/** The finished inside corners that a seam comes near to: the corner itself, or where its radius starts. */
function snapTargets(side: SolvedSide, sides: SolvedSide[], edges: CutEdge[], alongMm: number): Point[] {
  return sides.flatMap((after, index) => {
    if (!isInsideCorner(after)) return [];
    const crossed = best([around(sides, index, -1), after], ({ outward }) =>
      Math.abs(dot(outward, side.outward)),
    );
    const run = edges.find(({ origin }) => origin.kind === 'side' && origin.id === crossed?.segment.id);
    const target = run && best([run.from, run.to], (end) => -distance(end, after.from));
    if (!target) return [];
    const ends = [alongSide(side, after.from), alongSide(side, target)];
    const reach = TOLERANCE.seamSnapMm + TOLERANCE.touchMm;
    const near = alongMm >= Math.min(...ends) - reach && alongMm <= Math.max(...ends) + reach;
    return near ? [target] : [];
  });
}

function cutAcross(
  seam: Seam,
  sides: SolvedSide[],
  edges: CutEdge[],
  loops: Loop[],
): { loop: Loop; span: Span } | undefined {
  const side = sideById(sides, seam.sideId);
  const cutThrough = (point: Point): { loop: Loop; span: Span } | undefined => {
    const start = startOn(side, sides, edges, point);
    for (const loop of loops) {
      const span = start && spanAcross(loop.edges, start, inwardOf(side));
      if (span) return { loop, span };
    }
    return undefined;
  };
  const foot = stationPoint(sides, seam);
  for (const target of snapTargets(side, sides, edges, alongSide(side, foot))) {
    const cut = cutThrough(target);
    if (cut && distanceTo(cut.span, target) <= TOLERANCE.touchMm) return cut;
  }
  return cutThrough(foot);
}

/** Parts the finished loop at each seam in turn. A seam that meets an earlier one ends there. */
export function applySeams(
  seams: Seam[],
  sides: SolvedSide[],
  edges: CutEdge[],
): { loops: Loop[]; seams: PlacedSeam[]; faults: Finding[] } {
  let loops: Loop[] = [{ key: 'whole', edges }];
  const placed: PlacedSeam[] = [];
  const faults: Finding[] = [];
  for (const seam of seams) {
    const origin = { kind: 'seam', id: seam.id } as const;
    const cut = cutAcross(seam, sides, edges, loops);
    if (!cut) {
      const side = sideById(sides, seam.sideId);
      const at = stationPoint(sides, seam);
      const beyond =
        Math.abs(alongSide(side, at) - chordOf(side) / 2) > chordOf(side) / 2 + TOLERANCE.touchMm;
      faults.push({
        kind: beyond ? 'seam-off-side' : 'seam-along-edge',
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
    placed.push({ ...cut.span, seam });
  }
  return { loops, seams: placed, faults };
}
