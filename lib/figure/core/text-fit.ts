import { oneLine } from '@/lib/units/text';

import { CAPTION_SPACING, type TextMark, type TextStyle } from './marks';

type Ems = { regular: number; bold: number };

/** Helvetica's widths, rounded up. Text cannot be measured before it is drawn, nor in plain Node. */
const WIDTHS: [RegExp, Ems][] = [
  [/[ijl']/, { regular: 0.24, bold: 0.28 }],
  [/[ .,:;|!/ftI·]/, { regular: 0.3, bold: 0.32 }],
  [/[()\-r°]/, { regular: 0.35, bold: 0.4 }],
  [/[0-9acekszvxy_–]/, { regular: 0.56, bold: 0.56 }],
  [/[mwMW@%…ÆŒæœ]/, { regular: 0.95, bold: 0.98 }],
  [/[ -%(-?[-~×²ß-ÿ]/, { regular: 0.58, bold: 0.62 }],
  [/[ -\u024f]/, { regular: 0.73, bold: 0.75 }],
  [/[ -\ud7ff]/, { regular: 1, bold: 1.05 }],
];
const WIDEST: Ems = { regular: 1.4, bold: 1.4 };
const known = new Map<string, Ems>();

function emsOf(letter: string): Ems {
  let ems = known.get(letter);
  if (!ems) {
    ems = WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST;
    known.set(letter, ems);
  }
  return ems;
}

export function textWidth(text: string, { size, bold, face }: TextStyle): number {
  const between = face === 'caption' ? CAPTION_SPACING : 0;
  let width = 0;
  for (const letter of text) width += emsOf(letter)[bold ? 'bold' : 'regular'] * size + between;
  return width;
}

/** As much of the text as fits, and at least one letter. */
function leading(text: string, style: TextStyle, width: number): string {
  if (width === Infinity || textWidth(text, style) <= width) return text;
  let [kept, used] = ['', 0];
  for (const letter of text) {
    used += textWidth(letter, style);
    if (kept && used > width) break;
    kept += letter;
  }
  return kept;
}

/** One line, ending in an ellipsis if it had to be cut. */
export function clipText(text: string, style: TextStyle, width: number): string {
  const whole = oneLine(text);
  if (leading(whole, style, width) === whole) return whole;
  return `${leading(whole, style, width - textWidth('…', style)).trimEnd()}…`;
}

/** One line that starts at `x`, cut short at `width`. */
export function textLine(text: string, style: TextStyle, x: number, y: number, width = Infinity): TextMark {
  return { kind: 'text', ...style, text: clipText(text, style, width), x, y, anchor: 'start' };
}

/**
 * Breaks at line ends and spaces, and within a word only if it is wider than a line. Blank lines are dropped. Past
 * `mostLines`, the last one ends in an ellipsis.
 */
export function wrapText(text: string, style: TextStyle, width: number, mostLines = Infinity): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split(/[\r\n]+/))
    for (let rest = oneLine(paragraph); rest;) {
      if (lines.length === mostLines)
        return [...lines.slice(0, -1), clipText(`${lines.at(-1)}…`, style, width)];
      const fits = leading(rest, style, width);
      const space = fits === rest ? -1 : rest.lastIndexOf(' ', fits.length);
      const line = space > 0 ? rest.slice(0, space) : fits;
      lines.push(line);
      rest = rest.slice(line.length).trimStart();
    }
  return lines;
}
