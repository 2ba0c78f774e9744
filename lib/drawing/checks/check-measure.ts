import { LIMITS, TOLERANCE } from '@/constants/limits';
import { crossings, distanceTo, encloses } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { distance, type Point } from '@/lib/geometry/point';
import { line, pointAt, type Span } from '@/lib/geometry/span';
import type { Piece, Segment } from '@/lib/model/piece';

import { misses, tapePull } from './audit';
import type { Finding } from './findings';
import { measurementsOf, SLIP_MM, slipped, triesFor } from './measurements';
import { isSparePull } from '../edits/check-measure';
import { diagonalBetween } from '../edits/measure';
import { isNotchedCorner } from '../edits/notches';
import { notchedOutline } from '../notches/notched-outline';
import type { SolvedOutline, SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';

type Solved = { piece: Piece; outline: SolvedOutline; faults: Finding[] };

/** A check measure that is off, but by no more than walls out of square could explain. Past that it is a fault. */
export function checkDoubts({ piece, outline, faults }: Solved): Finding[] {
  const pull = faults.length === 0 && piece.checkMeasure && tapePull(piece.checkMeasure, outline.sides);
  return pull && misses(pull.entered, pull.found, TOLERANCE.checkedMm)
    ? [{ kind: 'check-off', ...pull }]
    : [];
}

export function isChecked(solved: Solved): boolean {
  const { piece, faults } = solved;
  if (!piece.checkMeasure || !isSparePull(piece, ...piece.checkMeasure.cornerIds)) return false;
  return faults.length === 0 && checkDoubts(solved).length === 0;
}

/** `exposed` names the measurements in which it would show a slip that nothing else does. */
export type CheckOffer = { cornerIds: [string, string]; exposed: string[] };

/** Where the corners would be after a slip in each measurement that no other would contradict. */
function unseenSlips(piece: Piece): { name: string; corners: Point[] }[] {
  const longer = (side: Segment): Segment => ({
    ...side,
    measuredMm: side.measuredMm && side.measuredMm + SLIP_MM,
  });
  // The sides of a regular polygon are one entry.
  const trials = piece.regular
    ? [{ name: 'the sides', piece: { ...piece, segments: piece.segments.map(longer) } }]
    : measurementsOf(piece)
        .slice(0, triesFor(piece))
        .map((each) => ({ name: each.name, piece: slipped(each) }));
  return trials.flatMap(({ name, piece: tried }) => {
    const { sides, faults } = solveOutline(tried);
    const seen = [...faults, ...notchedOutline(tried).faults].some(
      ({ kind }) => kind === 'gap' || kind.startsWith('missed-'),
    );
    return seen ? [] : { name, corners: sides.map(({ from }) => from) };
  });
}

const isWall = ({ notch, segment: { edge, allowanceMm = 0 } }: SolvedSide): boolean =>
  edge === 'backsplash' || allowanceMm < 0 || (notch !== undefined && notch.kind !== 'bump-out');

/** A tape can leave the stone over a front, but not through a wall or a pillar. */
function isClear(pull: Span, edges: SolvedSide[]): boolean {
  const [inner, middle] = [line(pointAt(pull, 0.001), pointAt(pull, 0.999)), pointAt(pull, 0.5)];
  const passed = encloses(edges, middle) ? undefined : best(edges, (edge) => -distanceTo(edge, middle));
  return !edges.some((edge) => isWall(edge) && (edge === passed || crossings(inner, edge).length > 0));
}

/**
 * The one tape pull, corner to corner, that would expose the most measurements. Among equals, the one that shows the
 * least of them best, and then the longest.
 */
export function offeredCheck(entered: Piece): CheckOffer | undefined {
  const piece = { ...entered, checkMeasure: undefined };
  const [{ sides }, { edges }, slips] = [solveOutline(piece), notchedOutline(piece), unseenSlips(piece)];
  const corners = [...sides.keys()].filter((at) => !isNotchedCorner(piece, sides[at].segment.id));
  const pulls = corners.flatMap((a, place) =>
    corners.slice(place + 1).flatMap((b) => {
      const cornerIds: [string, string] = [sides[a].segment.id, sides[b].segment.id];
      const side = b === a + 1 ? sides[a] : b - a === sides.length - 1 ? sides[b] : undefined;
      const mm = distance(sides[a].from, sides[b].from);
      // Only a triangle, which has no diagonal, is checked along a side.
      const spare = side
        ? sides.length === 3 && !side.segment.measuredMm
        : !diagonalBetween(piece, ...cornerIds);
      if (!spare || mm > LIMITS.maxLengthMm) return [];
      const exposed: string[] = [];
      let leastMm = SLIP_MM;
      for (const { name, corners: moved } of slips) {
        const shownMm = Math.abs(distance(moved[a], moved[b]) - mm);
        if (shownMm <= TOLERANCE.checkedMm) continue;
        exposed.push(name);
        leastMm = Math.min(leastMm, Math.round(shownMm));
      }
      return {
        cornerIds,
        exposed,
        leastMm,
        mm: Math.round(mm),
        side,
        span: line(sides[a].from, sides[b].from),
      };
    }),
  );
  const pull = pulls
    .sort((a, b) => b.exposed.length - a.exposed.length || b.leastMm - a.leastMm || b.mm - a.mm)
    .find(({ span, side }) => (side ? !edges.some(({ whole }) => whole === side) : isClear(span, edges)));
  return pull && { cornerIds: pull.cornerIds, exposed: pull.exposed };
}
