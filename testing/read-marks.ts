import type { Mark, TextMark } from '@/lib/figure/core/marks';
import { plotAt, plotsMeet, type Plot } from '@/lib/figure/labels/plots';
import { textWidth } from '@/lib/figure/core/text-fit';
import type { Frame } from '@/lib/figure/core/viewport';
import { advance, toRadians, unitAt } from '@/lib/geometry/point';

const textMarks = (marks: readonly Mark[]): TextMark[] => marks.filter((mark) => mark.kind === 'text');

export const textsOf = (marks: readonly Mark[]): string[] => textMarks(marks).map(({ text }) => text);

function plotOfText(mark: TextMark): Plot {
  const [width, along] = [textWidth(mark.text, mark), unitAt(toRadians(mark.turnDeg ?? 0))];
  const shift = { start: width / 2, end: -width / 2, middle: 0 }[mark.anchor ?? 'middle'];
  return plotAt(advance(mark, along, shift), along, { width, height: mark.size });
}

/** Each text that covers another or leaves the frame, and each path with a broken number. */
export function blemishesOf(marks: readonly Mark[], { width, height }: Frame): string[] {
  const [texts, plots] = [textsOf(marks), textMarks(marks).map(plotOfText)];
  const misplaced = plots.flatMap((plot, index) => {
    const { minX, minY, maxX, maxY } = plot.box;
    if (!(minX >= 0 && minY >= 0 && maxX <= width && maxY <= height))
      return [`${texts[index]} leaves the frame`];
    const other = plots.findIndex((each, place) => place < index && plotsMeet(plot, each));
    return other < 0 ? [] : [`${texts[index]} covers ${texts[other]}`];
  });
  return [
    ...misplaced,
    ...marks.flatMap((mark) => (mark.kind === 'path' && /NaN|Infinity/.test(mark.d) ? [mark.d] : [])),
  ];
}
