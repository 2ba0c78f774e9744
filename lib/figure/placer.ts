import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { cross } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';

import { plotAt, plotOfLine, plotsMeet, type Plot } from './plots';
import { divided, holds, stretchesIn } from './screen-spans';
import { LEVEL, type Spot, type Spots } from './spots';
import type { Frame } from './viewport';

/** Finds room for labels, first come first served. None leaves the room or covers another. */
export type Placer = {
  /** An outline, which labels keep off and are not parted from their subject by. */
  fence: (span: Span, width?: number) => void;
  /** A thin line, which labels keep off. */
  avoid: (span: Span, width?: number) => void;
  /** `overLines` gives up keeping off lines. */
  place: (size: Frame, spots: Spots, overLines?: boolean) => { spot: Spot; plot: Plot } | undefined;
};

const CHORD_TURN = 0.3;
const RULE_SPACING = 9;

const meetsAny = (plot: Plot, others: readonly Plot[]): boolean =>
  others.some((other) => plotsMeet(plot, other));

/** Short of its ends, so that dimension lines may follow on from each other. */
function laneOf(rule: Span): Plot {
  const { at, along, width } = plotOfLine(rule);
  return plotAt(at, along, { width: Math.max(0, width - 4), height: RULE_SPACING });
}

export function createPlacer(room: Box, covered: readonly Box[]): Placer {
  const buttons = covered.map((box) =>
    plotAt(middleOf(box), LEVEL, { width: widthOf(box), height: heightOf(box) }),
  );
  const labels: Plot[] = [];
  const fences: Plot[] = [];
  const lines: Plot[] = [];
  const lanes: Plot[] = [];
  const plotsOf = (span: Span, width = 0): Plot[] =>
    stretchesIn(room, span).flatMap((seen) =>
      divided(seen, CHORD_TURN).map((chord) => plotOfLine(chord, width)),
    );

  const isFree = (plot: Plot): boolean =>
    holds(room, { x: plot.box.minX, y: plot.box.minY }) &&
    holds(room, { x: plot.box.maxX, y: plot.box.maxY }) &&
    !meetsAny(plot, labels) &&
    !meetsAny(plot, buttons);

  function isClear(plot: Plot, { tether, leader, rule }: Spot): boolean {
    if (meetsAny(plot, fences) || meetsAny(plot, lines)) return false;
    if (tether && meetsAny(plotOfLine(tether), fences)) return false;
    if (leader && meetsAny(plotOfLine(leader), labels)) return false;
    if (!rule) return true;
    const lane = laneOf(rule.line);
    const shares = (other: Plot): boolean =>
      Math.abs(cross(lane.along, other.along)) < 0.1 && plotsMeet(lane, other);
    return !lanes.some(shares) && !meetsAny(plotOfLine(rule.line), labels);
  }

  return {
    fence: (span, width) => fences.push(...plotsOf(span, width)),
    avoid: (span, width) => lines.push(...plotsOf(span, width)),
    place: (size, spots, overLines) => {
      for (const spot of spots(size, room)) {
        const plot = plotAt(spot.at, spot.along, size);
        if (!isFree(plot) || !(overLines || isClear(plot, spot))) continue;
        labels.push(plot);
        if (spot.leader) lines.push(plotOfLine(spot.leader));
        if (spot.rule) {
          lines.push(plotOfLine(spot.rule.line));
          lanes.push(laneOf(spot.rule.line));
        }
        return { spot, plot };
      }
      return undefined;
    },
  };
}
