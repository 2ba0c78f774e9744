import type { Feature } from '@/lib/drawing/feature';
import { boxesMeet, boxOfPoints, type Box } from '@/lib/geometry/box';
import { polygon, sum } from '@/lib/geometry/loop';
import { advance, leftOf, rotate, times, toDegrees, towards, type Point } from '@/lib/geometry/point';
import { line, type Span } from '@/lib/geometry/span';

import type { Candidate, Candidates } from './label-candidates';
import { createPlacer, type Overlap, type Placer } from './placer';
import { passageThrough, type RotatedRect } from './rotated-rect';
import type { Mark, TextMark, TextStyle } from '../core/marks';
import { createPen, type LineStyle, type Pen } from '../core/pen';
import { loopPath, stretchOf } from '../core/screen-spans';
import { textWidth } from '../core/text-fit';

/** A label's lines, top to bottom. */
export type LabelText = readonly (TextStyle & { text: string })[];

export type LabelOptions = {
  feature?: Feature;
  /** Fills the label, as for what is selected. */
  tag?: 'tag' | 'faultTag' | 'lightTag';
  /** In place of the text's own. */
  tone?: TextStyle['tone'];
  overlap?: Overlap;
};

export type Labelled = { marks: Mark[]; labels: { feature: Feature; box: Box }[] };

/** Draws lines, and writes labels where they cover nothing. */
export type Labeller = Pick<Placer, 'addOutline' | 'avoid'> & {
  bounds: Box;
  pen: Pen;
  /** Says where it went, if there was room. */
  write: (label: LabelText, candidates: Candidates, options?: LabelOptions) => Box | undefined;
  /** A straight line that breaks for every label, whenever that is placed. */
  thinLine: (style: LineStyle, span: Span) => void;
  /** A dimension line with its end ticks. */
  rule: (style: LineStyle, span: Span) => void;
  result: () => Labelled;
};

const LEADING = 1.1;
const PADDING = 4;
const TAG_PADDING = 8;
/** Half the stroke that rounds a tag's corners. */
const TAG_RIM = 3;
const TICK = 3.5;

/** Reads from the left or, when nearly upright, from below. */
function readable(along: Point): Point {
  const degrees = toDegrees(Math.atan2(along.y, along.x));
  return degrees > 80 || degrees <= -100 ? times(along, -1) : along;
}

function outlineOf({ at, along, width, height }: RotatedRect, inset: number): string {
  const corner = (x: number, y: number): Point =>
    advance(advance(at, along, x * (width / 2 - inset)), leftOf(along), y * (height / 2 - inset));
  return loopPath(polygon([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]));
}

function textMarks(label: LabelText, { at, along }: Candidate, tone?: TextStyle['tone']): TextMark[] {
  const way = readable(along);
  const turnDeg = Math.round(toDegrees(Math.atan2(way.y, way.x)) * 10) / 10;
  let down = -sum(label, ({ size }) => size * LEADING) / 2;
  return label.map((row) => {
    down += row.size * LEADING;
    const middle = advance(at, leftOf(way), down - (row.size * LEADING) / 2);
    return { kind: 'text', ...row, ...middle, turnDeg, tone: tone ?? row.tone };
  });
}

/** What is left of a line outside the labels. */
function outsideLabels(span: Span, rects: readonly RotatedRect[]): Span[] {
  const box = boxOfPoints([span.from, span.to]);
  const passages = rects
    .filter((rect) => boxesMeet(box, rect.box))
    .map((rect) => passageThrough(rect, span, 1))
    .filter((passage) => passage !== undefined)
    .sort((a, b) => a[0] - b[0]);
  if (passages.length === 0) return [span];
  const kept: Span[] = [];
  let start = 0;
  for (const [enter, leave] of [...passages, [1, 1]]) {
    if (enter > start) kept.push(stretchOf(span, start, enter));
    start = Math.max(start, leave);
  }
  return kept;
}

/** `covered` are areas that something else lies over, such as a button. */
export function createLabeller(bounds: Box, covered: readonly Box[] = [], weight = 1): Labeller {
  const pen = createPen(bounds, weight);
  const { addOutline, avoid, place } = createPlacer(bounds, covered);
  const rects: RotatedRect[] = [];
  const texts: TextMark[] = [];
  const labels: Labelled['labels'] = [];
  const thinLines: [LineStyle, Span][] = [];

  const thinLine: Labeller['thinLine'] = (style, span) => thinLines.push([style, span]);
  const rule: Labeller['rule'] = (style, span) => {
    thinLine(style, span);
    const slant = rotate(readable(towards(span.from, span.to)), -Math.PI / 4);
    for (const end of [span.from, span.to])
      pen.stroke(style, line(advance(end, slant, -TICK), advance(end, slant, TICK)));
  };

  function drawLines({ leader, rule: ruled }: Candidate, style: LineStyle): void {
    if (leader) {
      thinLine(style, leader);
      pen.ring('dot', leader.from, 1.5);
    }
    if (!ruled) return;
    rule(style, ruled.line);
    const { of, line: track } = ruled;
    if (of) for (const end of ['from', 'to'] as const) thinLine('witness', line(of[end], track[end]));
  }

  const write: Labeller['write'] = (label, candidates, { feature, tag, tone, overlap } = {}) => {
    const padding = tag ? TAG_PADDING : 0;
    const width = Math.max(...label.map((row) => textWidth(row.text, row))) + PADDING + padding;
    const height = sum(label, ({ size }) => size * LEADING) + padding * 0.75;
    const placed = place({ width, height }, candidates, overlap);
    if (!placed) return undefined;
    const { rect, candidate } = placed;
    rects.push(rect);
    texts.push(...textMarks(label, candidate, tag && tag !== 'lightTag' ? 'onInk' : tone));
    if (feature) labels.push({ feature, box: rect.box });
    if (tag) pen.add(tag, outlineOf(rect, TAG_RIM));
    else if (overlap === 'any') pen.add('backing', outlineOf(rect, 0));
    if (tag === 'lightTag') {
      pen.add('chosen', outlineOf(rect, 0));
      if (candidate.leader) thinLine('halo', candidate.leader);
    }
    drawLines(candidate, tag ? 'chosen' : 'dimension');
    return rect.box;
  };

  const result = (): Labelled => {
    for (const [style, span] of thinLines.splice(0))
      for (const kept of outsideLabels(span, rects)) pen.stroke(style, kept);
    return { marks: [...pen.marks(), ...texts], labels };
  };
  return { bounds, pen, addOutline, avoid, write, thinLine, rule, result };
}
