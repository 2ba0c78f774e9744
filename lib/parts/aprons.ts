import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge, SolvedSide } from '@/lib/drawing/shapes';
import { alongSide } from '@/lib/drawing/station';
import { around, reverseLoop } from '@/lib/geometry/loop';
import { distance, toRadians, type Point } from '@/lib/geometry/point';
import { chordOf, line, pointAt, turnBetween } from '@/lib/geometry/span';
import type { EdgeKind } from '@/lib/model/piece';

import { outlined, type PartShape } from './part';
import type { SideRun } from './side-runs';
import type { Stone } from './stone';

/** From this drop on, an apron is a leg and stands on the floor. */
const LEG_MM = 300;
/** Sides that turn by less than this run straight on. */
const CORNER = toRadians(TOLERANCE.angleMissDeg);

/** An end of an apron: mitred from the top as far as `mitreMm`, and the rest finished as `rest`. */
type End = { mitreMm: number; rest: EdgeKind; inside?: boolean };

const PLAIN: End = { mitreMm: 0, rest: 'plain' };

const dropOf = ({ segment }: SolvedSide): number => (segment.edge === 'mitre45' && segment.dropMm) || 0;

function endBeside({ side, edge }: SideRun, turn: number): End {
  if (turn <= CORNER) return { ...PLAIN, inside: turn < -CORNER };
  const seen = edge.finish === 'polished' || edge.finish === 'mitre45';
  return { mitreMm: dropOf(side), rest: seen ? 'polished' : 'plain' };
}

/** Seen from outside, an edge of the top runs from left to right. */
function apronUnder(run: CutEdge, side: SolvedSide, left: End, right: End): Omit<PartShape, 'key' | 'stone'> {
  const [width, drop] = [chordOf(run), dropOf(side)];
  const edge = (name: string, finish: EdgeKind, from: Point, to: Point): CutEdge => ({
    ...line(from, to),
    name,
    finish,
    origin: run.origin,
  });
  const upwards = (name: string, x: number, { mitreMm, rest }: End): CutEdge[] => {
    const step = { x, y: Math.max(0, drop - mitreMm) };
    return [edge(name, rest, { x, y: 0 }, step), edge(name, 'mitre45', step, { x, y: drop })].filter(
      (each) => chordOf(each) > 0,
    );
  };
  const leg = drop >= LEG_MM;
  const edges = [
    edge('foot', leg ? 'plain' : 'polished', { x: 0, y: 0 }, { x: width, y: 0 }),
    ...upwards('right end', width, right),
    edge('top', 'mitre45', { x: width, y: drop }, { x: 0, y: drop }),
    ...reverseLoop(upwards('left end', 0, left)),
  ];
  const remarks = Object.entries({ left, right }).flatMap(([name, { inside }]) =>
    inside ? `Inside corner: fit the ${name} end in the shop` : [],
  );
  return {
    ...outlined(edges),
    name: `${leg ? 'leg' : 'apron'} ${side.letter}`,
    role: 'apron',
    side,
    run,
    remarks,
  };
}

function dropFault(side: SolvedSide, next: SolvedSide, { thicknessMm }: Stone): Finding | undefined {
  const mm = dropOf(side);
  if (!mm) return undefined;
  const place = {
    name: side.letter,
    mm,
    at: pointAt(side, 0.5),
    feature: { kind: 'side', id: side.segment.id },
  } as const;
  if (side.sweep) return { kind: 'drop-on-arc', ...place };
  if (side.segment.cornerTreatment || next.segment.cornerTreatment)
    return { kind: 'drop-at-cut-corner', ...place };
  return mm <= thicknessMm ? { kind: 'drop-too-small', thicknessMm, ...place } : undefined;
}

/** An apron or leg under each side with a drop, in the order of the sides, parted where the tops are. */
export function apronParts(
  runs: SideRun[],
  sides: SolvedSide[],
  tops: PartShape[],
  stone: Stone,
): { parts: PartShape[]; faults: Finding[] } {
  const faults = sides.map((side, order) => dropFault(side, around(sides, order, 1), stone));
  const parts = sides.flatMap((side, order) => {
    const run = dropOf(side) && !faults[order] && runs.find((each) => each.order === order);
    if (!run) return [];
    const [before, after] = [-1, 1].map((step) => around(runs, runs.indexOf(run), step));
    const sections = tops
      .flatMap(({ key, edges }) =>
        edges
          .filter(({ origin }) => origin.kind === 'side' && origin.id === side.segment.id)
          .map((edge) => ({ key, edge })),
      )
      .sort((a, b) => alongSide(side, a.edge.from) - alongSide(side, b.edge.from));
    return sections.map(({ key, edge }): PartShape => {
      const reaches = (end: 'from' | 'to'): boolean =>
        distance(edge[end], run.edge[end]) <= TOLERANCE.touchMm;
      const left = reaches('from') ? endBeside(before, turnBetween(before.edge, run.edge)) : PLAIN;
      const right = reaches('to') ? endBeside(after, turnBetween(run.edge, after.edge)) : PLAIN;
      const suffix = sections.length > 1 ? `:${key}` : '';
      return { ...apronUnder(edge, side, left, right), key: `apron:${side.segment.id}${suffix}`, stone };
    });
  });
  return { parts, faults: faults.filter((fault) => fault !== undefined) };
}
