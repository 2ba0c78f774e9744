import { oneLine } from '@/lib/units/text';

import { CAPTION_SPACING, type TextStyle } from './marks';

/** Widths in ems, rounded up from Helvetica Bold. Nothing can be measured before it is drawn, or in plain Node. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'|!/ijlI·]/, 0.3],
  [/[()\-ftr°]/, 0.39],
  [/[0-9acekszvxy–]/, 0.56],
  [/[mwMW@%&…ÆŒæœ]/, 0.96],
  [/[ -@[-~×²ß-ÿ]/, 0.62],
  [/[ -\u024f]/, 0.77],
  [/[ -\ud7ff]/, 1.05],
];
const WIDEST = 1.4;
const known = new Map<string, number>();

function emsOf(letter: string): number {
  let ems = known.get(letter);
  if (ems === undefined) {
    ems = WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST;
    known.set(letter, ems);
  }
  return ems;
}

export function textWidth(text: string, { size, face }: TextStyle): number {
  let width = 0;
  for (const letter of text) width += emsOf(letter) * size + (face === 'caption' ? CAPTION_SPACING : 0);
  return width;
}

/** As much of the text as fits, and at least one letter. */
function leading(text: string, style: TextStyle, width: number): string {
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

/** Breaks at line ends and spaces, and within a word only if it is wider than a line. Blank lines are dropped. */
export const wrapText = (text: string, style: TextStyle, width: number): string[] =>
  text.split(/[\r\n]+/).flatMap((paragraph) => {
    const lines: string[] = [];
    for (let rest = oneLine(paragraph); rest;) {
      const fits = leading(rest, style, width);
      const space = fits === rest ? -1 : rest.lastIndexOf(' ', fits.length);
      const line = space > 0 ? rest.slice(0, space) : fits;
      lines.push(line);
      rest = rest.slice(line.length).trimStart();
    }
    return lines;
  });
