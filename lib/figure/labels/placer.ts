import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { cross } from '@/lib/geometry/point';
import { radiusOf, type Span } from '@/lib/geometry/span';

import { plotAt, plotOfLine, plotsMeet, type Plot } from './plots';
import { divided, holds, stretchesIn } from '../core/screen-spans';
import { LEVEL, type Spot, type Spots } from './label-candidates';
import type { Frame } from '../core/viewport';

/** What a label may lie over when nothing clear is left: dimension lines that run across it, or any line. */
export type Leeway = 'crossing' | 'any';

/** Finds room for labels, first come first served. None leaves the room or covers another. */
export type Placer = {
  /** An outline, which labels keep off and are not parted from their subject by. */
  fence: (span: Span, width?: number) => void;
  /** A thin line, which labels keep off. */
  avoid: (span: Span, width?: number) => void;
  place: (size: Frame, spots: Spots, leeway?: Leeway) => { spot: Spot; plot: Plot } | undefined;
};

/** How far the chords that stand in for an arc may stray from it. */
const STRAY = 0.75;
const RULE_SPACING = 18;

/** The innermost loop of a redraw, so most plots are passed over by their boxes without a call. */
function meetsAny(plot: Plot, others: readonly Plot[]): boolean {
  const { minX, minY, maxX, maxY } = plot.box;
  for (let index = 0; index < others.length; index++) {
    const { box } = others[index];
    if (
      box.minX <= maxX &&
      box.maxX >= minX &&
      box.minY <= maxY &&
      box.maxY >= minY &&
      plotsMeet(plot, others[index])
    )
      return true;
  }
  return false;
}

const parallelTo = ({ along }: Plot, others: readonly Plot[]): Plot[] =>
  others.filter((other) => Math.abs(cross(along, other.along)) < 0.5);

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
  const rules: Plot[] = [];
  const plotsOf = (span: Span, width = 0): Plot[] =>
    stretchesIn(room, span).flatMap((seen) =>
      divided(seen, span.sweep ? Math.sqrt((8 * STRAY) / radiusOf(span)) : 1).map((chord) =>
        plotOfLine(chord, width),
      ),
    );

  const isFree = (plot: Plot): boolean =>
    holds(room, { x: plot.box.minX, y: plot.box.minY }) &&
    holds(room, { x: plot.box.maxX, y: plot.box.maxY }) &&
    !meetsAny(plot, labels) &&
    !meetsAny(plot, buttons);

  function isClear(plot: Plot, { tether, leader, rule }: Spot, crossing: boolean): boolean {
    if (meetsAny(plot, fences) || meetsAny(plot, lines)) return false;
    if (meetsAny(plot, crossing ? parallelTo(plot, rules) : rules)) return false;
    if (tether && meetsAny(plotOfLine(tether), fences)) return false;
    if (leader && meetsAny(plotOfLine(leader), labels)) return false;
    if (!rule) return true;
    const lane = laneOf(rule.line);
    if (meetsAny(lane, parallelTo(lane, rules))) return false;
    return !meetsAny(plotOfLine(rule.line), crossing ? parallelTo(lane, labels) : labels);
  }

  return {
    fence: (span, width) => fences.push(...plotsOf(span, width)),
    avoid: (span, width) => lines.push(...plotsOf(span, width)),
    place: (size, spots, leeway) => {
      for (const spot of spots(size, room)) {
        const plot = plotAt(spot.at, spot.along, size);
        if (!isFree(plot) || !(leeway === 'any' || isClear(plot, spot, leeway === 'crossing'))) continue;
        labels.push(plot);
        if (spot.leader) lines.push(plotOfLine(spot.leader));
        if (spot.rule) rules.push(plotOfLine(spot.rule.line));
        return { spot, plot };
      }
      return undefined;
    },
  };
}
