import { tint, type Tint } from '@/constants/theme';
import type { Box } from '@/lib/geometry/box';

import type { Frame } from './viewport';

export type PathStyle = {
  stroke?: Tint;
  width?: number;
  /** Lengths of dash and gap, such as `5 3`. */
  dash?: string;
  /** Even-odd, so that a loop inside another is a hole. */
  fill?: Tint;
  opacity?: number;
};

export type TextStyle = { size: number; tone: Tint; bold?: boolean; face?: 'serif' | 'caption' };

/** `d` is SVG path data. */
export type PathMark = PathStyle & { kind: 'path'; d: string };

/** One line. `y` is the middle of its height, and `x` its middle unless `anchor` says otherwise. */
export type TextMark = TextStyle & {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'end';
  /** Clockwise, about `x`, `y`. */
  turnDeg?: number;
};

/** An item of the display list that the canvas, thumbnails, PNGs and PDFs all draw. In points, y down. */
export type Mark = PathMark | TextMark;

/** A whole picture. The photo is a stored file, stretched over its box beneath the marks. */
export type Scene = { frame: Frame; marks: Mark[]; photo?: { path: string; box: Box } };

export const CAPTION_SPACING = 1;

// Faces that every phone and browser has, or has a twin of, so that label widths can be known beforehand.
const SANS = 'Helvetica, Arial, sans-serif';
const SERIF = 'Times New Roman, Times, serif';
/** From the middle of a digit's height to its baseline, in ems. */
const BASELINE = 0.35;

export const rounded = (points: number): number => Math.round(points * 10) / 10;

/** Marks with keys that follow a lettering or a pen from one drawing to the next, so that few nodes are made or restyled. */
export function keyed(marks: readonly Mark[]): [key: string, mark: Mark][] {
  const seen = new Map<string, number>();
  return marks.map((mark) => {
    const look =
      mark.kind === 'text'
        ? `${mark.size} ${mark.tone} ${mark.bold} ${mark.face} ${!mark.turnDeg}`
        : `${mark.stroke} ${mark.width} ${mark.fill}`;
    const count = (seen.get(look) ?? 0) + 1;
    seen.set(look, count);
    return [`${mark.kind} ${count} ${look}`, mark];
  });
}

type Attributes = Record<string, string | number | undefined>;

/** A mark's SVG attributes, as React spells them. */
export function attributesOf(mark: Mark): Attributes {
  if (mark.kind === 'path')
    return {
      d: mark.d,
      fill: mark.fill ? tint[mark.fill] : 'none',
      fillRule: mark.fill && 'evenodd',
      opacity: mark.opacity,
      stroke: mark.stroke && tint[mark.stroke],
      strokeWidth: mark.stroke && (mark.width ?? 1),
      strokeDasharray: mark.dash,
      strokeLinecap: mark.stroke && !mark.dash ? 'round' : undefined,
      strokeLinejoin: mark.stroke && 'round',
    };
  const [x, y] = [rounded(mark.x), rounded(mark.y)];
  return {
    x,
    y: rounded(y + mark.size * BASELINE),
    fill: tint[mark.tone],
    fontFamily: mark.face === 'serif' ? SERIF : SANS,
    fontSize: mark.size,
    fontWeight: mark.bold ? 'bold' : undefined,
    letterSpacing: mark.face === 'caption' ? CAPTION_SPACING : undefined,
    textAnchor: mark.anchor ?? 'middle',
    transform: mark.turnDeg ? `rotate(${rounded(mark.turnDeg)} ${x} ${y})` : undefined,
  };
}
