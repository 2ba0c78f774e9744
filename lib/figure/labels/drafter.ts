import type { Feature } from '@/lib/drawing/shapes';
import { boxesMeet, boxOfPoints, type Box } from '@/lib/geometry/box';
import { polygon, sum } from '@/lib/geometry/loop';
import { advance, leftOf, rotate, times, toDegrees, towards, type Point } from '@/lib/geometry/point';
import { line, type Span } from '@/lib/geometry/span';

import type { Mark, TextMark, TextStyle } from '../core/marks';
import { createPen, type Nib, type Pen } from '../core/pen';
import { createPlacer, type Leeway, type Placer } from './placer';
import { passageThrough, type Plot } from './plots';
import { loopPath, stretchOf } from '../core/screen-spans';
import type { Spot, Spots } from './label-candidates';
import { textWidth } from '../core/text-fit';

/** A label's lines, top to bottom. */
export type Wording = readonly (TextStyle & { text: string })[];

export type LabelOptions = {
  feature?: Feature;
  /** Fills the label, as for what is selected. */
  tag?: 'tag' | 'faultTag';
  leeway?: Leeway;
};

export type Labelled = { marks: Mark[]; labels: { feature: Feature; box: Box }[] };

/** A pen and a placer on one sheet. */
export type Drafter = Pick<Placer, 'fence' | 'avoid'> & {
  room: Box;
  pen: Pen;
  /** Says whether there was room. */
  write: (wording: Wording, spots: Spots, options?: LabelOptions) => boolean;
  /** A straight line that breaks for every label, whenever that is placed. */
  thin: (nib: Nib, span: Span) => void;
  /** A dimension line with its end ticks. */
  rule: (nib: Nib, span: Span) => void;
  finish: () => Labelled;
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

function outlineOf({ at, along, width, height }: Plot, inset: number): string {
  const corner = (x: number, y: number): Point =>
    advance(advance(at, along, x * (width / 2 - inset)), leftOf(along), y * (height / 2 - inset));
  return loopPath(polygon([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]));
}

function lettered(wording: Wording, { at, along }: Spot, filled: boolean): TextMark[] {
  const way = readable(along);
  const turnDeg = Math.round(toDegrees(Math.atan2(way.y, way.x)) * 10) / 10;
  let down = -sum(wording, ({ size }) => size * LEADING) / 2;
  return wording.map((row) => {
    down += row.size * LEADING;
    const middle = advance(at, leftOf(way), down - (row.size * LEADING) / 2);
    return { kind: 'text', ...row, ...middle, turnDeg, tone: filled ? 'onInk' : row.tone };
  });
}

/** What is left of a line outside the labels. */
function broken(span: Span, plots: readonly Plot[]): Span[] {
  const box = boxOfPoints([span.from, span.to]);
  const passages = plots
    .filter((plot) => boxesMeet(box, plot.box))
    .map((plot) => passageThrough(plot, span, 1))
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

/** `covered` is ground that something else lies over, such as a button. */
export function createDrafter(room: Box, covered: readonly Box[] = [], weight = 1): Drafter {
  const pen = createPen(room, weight);
  const { fence, avoid, place } = createPlacer(room, covered);
  const plots: Plot[] = [];
  const texts: TextMark[] = [];
  const labels: Labelled['labels'] = [];
  const thinLines: [Nib, Span][] = [];

  const thin: Drafter['thin'] = (nib, span) => thinLines.push([nib, span]);
  const rule: Drafter['rule'] = (nib, span) => {
    thin(nib, span);
    const slant = rotate(readable(towards(span.from, span.to)), -Math.PI / 4);
    for (const end of [span.from, span.to])
      pen.stroke(nib, line(advance(end, slant, -TICK), advance(end, slant, TICK)));
  };

  function drawLines({ leader, rule: ruled }: Spot, nib: Nib): void {
    if (leader) {
      thin(nib, leader);
      pen.ring('dot', leader.from, 1.5);
    }
    if (!ruled) return;
    rule(nib, ruled.line);
    const { of, line: track } = ruled;
    if (of) for (const end of ['from', 'to'] as const) thin('witness', line(of[end], track[end]));
  }

  const write: Drafter['write'] = (wording, spots, { feature, tag, leeway } = {}) => {
    const padding = tag ? TAG_PADDING : 0;
    const width = Math.max(...wording.map((row) => textWidth(row.text, row))) + PADDING + padding;
    const height = sum(wording, ({ size }) => size * LEADING) + padding * 0.75;
    const placed = place({ width, height }, spots, leeway);
    if (!placed) return false;
    const { plot, spot } = placed;
    plots.push(plot);
    texts.push(...lettered(wording, spot, tag !== undefined));
    if (feature) labels.push({ feature, box: plot.box });
    if (tag) pen.add(tag, outlineOf(plot, TAG_RIM));
    else if (leeway === 'any') pen.add('backing', outlineOf(plot, 0));
    drawLines(spot, tag ? 'chosen' : 'dimension');
    return true;
  };

  const finish = (): Labelled => {
    for (const [nib, span] of thinLines.splice(0))
      for (const kept of broken(span, plots)) pen.stroke(nib, kept);
    return { marks: [...pen.marks(), ...texts], labels };
  };
  return { room, pen, fence, avoid, write, thin, rule, finish };
}
