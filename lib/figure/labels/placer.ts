import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { cross } from '@/lib/geometry/point';
import { radiusOf, type Span } from '@/lib/geometry/span';

import { HORIZONTAL, type Candidate, type Candidates } from './label-candidates';
import { rectAt, rectOfLine, rectsOverlap, type RotatedRect } from './rotated-rect';
import { divided, stretchesIn } from '../core/screen-spans';
import type { Frame } from '../core/viewport';

/** What a label may lie over when nothing clear is left: dimension lines that run across it, or any line. */
export type Overlap = 'crossing' | 'any';

/** Finds room for labels, first come first served. None leaves the bounds or covers another. */
export type Placer = {
  /** An outline, which labels keep off and are not parted from their subject by. */
  addOutline: (span: Span, width?: number) => void;
  /** A thin line, which labels keep off. */
  avoid: (span: Span, width?: number) => void;
  place: (
    size: Frame,
    candidates: Candidates,
    overlap?: Overlap,
  ) => { candidate: Candidate; rect: RotatedRect } | undefined;
};

/** How far the chords that stand in for an arc may stray from it. */
const STRAY = 0.75;
const RULE_SPACING = 18;

/** The innermost loop of a redraw, so most rectangles are passed over by their boxes without a call. */
function meetsAny(rect: RotatedRect, others: readonly RotatedRect[], parallelOnly = false): boolean {
  const { minX, minY, maxX, maxY } = rect.box;
  for (let index = 0; index < others.length; index++) {
    const { box } = others[index];
    if (
      box.minX <= maxX &&
      box.maxX >= minX &&
      box.minY <= maxY &&
      box.maxY >= minY &&
      (!parallelOnly || Math.abs(cross(rect.along, others[index].along)) < 0.5) &&
      rectsOverlap(rect, others[index])
    )
      return true;
  }
  return false;
}

/** Short of its ends, so that dimension lines may follow on from each other. */
function laneOf(rule: Span): RotatedRect {
  const { at, along, width } = rectOfLine(rule);
  return rectAt(at, along, { width: Math.max(0, width - 4), height: RULE_SPACING });
}

export function createPlacer(bounds: Box, covered: readonly Box[]): Placer {
  const labels = covered.map((box) =>
    rectAt(middleOf(box), HORIZONTAL, { width: widthOf(box), height: heightOf(box) }),
  );
  const outlines: RotatedRect[] = [];
  const lines: RotatedRect[] = [];
  const rules: RotatedRect[] = [];
  const rectsOf = (span: Span, width = 0): RotatedRect[] =>
    stretchesIn(bounds, span).flatMap((seen) =>
      divided(seen, span.sweep ? Math.sqrt((8 * STRAY) / radiusOf(span)) : 1).map((chord) =>
        rectOfLine(chord, width),
      ),
    );

  const isFree = (rect: RotatedRect): boolean =>
    rect.box.minX >= bounds.minX &&
    rect.box.maxX <= bounds.maxX &&
    rect.box.minY >= bounds.minY &&
    rect.box.maxY <= bounds.maxY &&
    !meetsAny(rect, labels);

  function isClear(rect: RotatedRect, { sightLine, leader, rule }: Candidate, crossing: boolean): boolean {
    if (meetsAny(rect, outlines) || meetsAny(rect, lines)) return false;
    if (meetsAny(rect, rules, crossing)) return false;
    if (sightLine && meetsAny(rectOfLine(sightLine), outlines)) return false;
    if (leader && meetsAny(rectOfLine(leader), labels)) return false;
    if (!rule) return true;
    const lane = laneOf(rule.line);
    if (meetsAny(lane, rules, true)) return false;
    return !meetsAny(rectOfLine(rule.line), labels, crossing);
  }

  return {
    addOutline: (span, width) => outlines.push(...rectsOf(span, width)),
    avoid: (span, width) => lines.push(...rectsOf(span, width)),
    place: (size, candidates, overlap) => {
      for (const candidate of candidates(size, bounds)) {
        const rect = rectAt(candidate.at, candidate.along, size);
        if (!isFree(rect) || !(overlap === 'any' || isClear(rect, candidate, overlap === 'crossing')))
          continue;
        labels.push(rect);
        if (candidate.leader) lines.push(rectOfLine(candidate.leader));
        if (candidate.rule) rules.push(rectOfLine(candidate.rule.line));
        return { candidate, rect };
      }
      return undefined;
    },
  };
}
