import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';

import type { PathMark, PathStyle } from './marks';
import { continuation, grown, holds, pointData, ringPath, stretchesIn } from './screen-spans';

/** Every kind of line and fill in a drawing, from the bottom up. */
const LINE_STYLES = {
  face: { fill: 'wash' },
  opening: { fill: 'surface' },
  offcut: { fill: 'surface', opacity: 0.6 },
  halo: { stroke: 'surface', width: 4.5, opacity: 0.9 },
  wideHalo: { stroke: 'surface', width: 8 },
  lightTag: { fill: 'surface', stroke: 'surface', width: 6 },
  glow: { stroke: 'washDeep', width: 12 },
  faultGlow: { stroke: 'fault', width: 8, opacity: 0.25 },
  hatch: { stroke: 'textSoft', width: 0.7 },
  witness: { stroke: 'rule', width: 0.7 },
  dimension: { stroke: 'textFaint', width: 0.7 },
  centreLine: { stroke: 'textFaint', width: 0.7, dash: '8 3 2 3' },
  measured: { stroke: 'textFaint', width: 1, dash: '2 3' },
  mitre: { stroke: 'text', width: 1, dash: '5 3' },
  seam: { stroke: 'ink', width: 1.6, dash: '9 3 2 3' },
  plain: { stroke: 'text', width: 1.1 },
  polished: { stroke: 'ink', width: 3 },
  doubt: { stroke: 'textSoft', width: 1.2, dash: '3 3' },
  chosen: { stroke: 'ink', width: 1.2 },
  fault: { stroke: 'fault', width: 2 },
  misplaced: { stroke: 'fault', width: 3.2 },
  gap: { stroke: 'fault', width: 2, dash: '4 3' },
  corner: { fill: 'surface', stroke: 'textSoft', width: 1 },
  handle: { fill: 'surface', stroke: 'ink', width: 2 },
  dot: { fill: 'textFaint' },
  backing: { fill: 'surface', opacity: 0.9 },
  tag: { fill: 'ink', stroke: 'ink', width: 6 },
  faultTag: { fill: 'fault', stroke: 'fault', width: 6 },
} satisfies Record<string, PathStyle>;

export type LineStyle = keyof typeof LINE_STYLES;

/** Gathers all that one style draws into one path, so that a drawing is a dozen paths however many sides it has. */
export type Pen = {
  /** Lines are cut off here, a little beyond what can be seen. */
  clip: Box;
  /** Thins lines and narrows edge marks for a small picture. */
  weight: number;
  add: (style: LineStyle, d: string) => void;
  stroke: (style: LineStyle, span: Span) => void;
  ring: (style: LineStyle, at: Point, radius: number) => void;
  marks: () => PathMark[];
};

const BLEED = 16;

export function createPen(bounds: Box, weight = 1): Pen {
  const clip = grown(bounds, BLEED);
  const paths: Partial<Record<LineStyle, string>> = {};
  const ends: Partial<Record<LineStyle, Point>> = {};
  const add: Pen['add'] = (style, d) => {
    paths[style] = (paths[style] ?? '') + d;
    ends[style] = undefined;
  };
  // A line that starts where the last one ended carries on from there, which halves an outline's path.
  const stroke: Pen['stroke'] = (style, span) => {
    for (const seen of stretchesIn(clip, span)) {
      const follows = ends[style]?.x === seen.from.x && ends[style].y === seen.from.y;
      add(style, follows ? continuation(seen) : `M${pointData(seen.from)}${continuation(seen)}`);
      ends[style] = seen.to;
    }
  };
  return {
    clip,
    weight,
    add,
    stroke,
    ring: (style, at, radius) => add(style, holds(clip, at) ? ringPath(at, radius) : ''),
    marks: () =>
      (Object.entries(LINE_STYLES) as [LineStyle, PathStyle][]).flatMap(([name, style]) => {
        const d = paths[name];
        const width = style.width && Math.round(style.width * weight * 100) / 100;
        return d ? [{ kind: 'path' as const, ...style, width, d }] : [];
      }),
  };
}
