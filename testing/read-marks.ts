import type { Mark, TextMark } from '@/lib/figure/core/marks';
import { textWidth } from '@/lib/figure/core/text-fit';
import type { Frame } from '@/lib/figure/core/viewport';
import { rectAt, rectsOverlap, type RotatedRect } from '@/lib/figure/labels/rotated-rect';
import { advance, toRadians, unitAt } from '@/lib/geometry/point';

const textMarks = (marks: readonly Mark[]): TextMark[] => marks.filter((mark) => mark.kind === 'text');

export const textsOf = (marks: readonly Mark[]): string[] => textMarks(marks).map(({ text }) => text);

function rectOfText(mark: TextMark): RotatedRect {
  const [width, along] = [textWidth(mark.text, mark), unitAt(toRadians(mark.turnDeg ?? 0))];
  const shift = { start: width / 2, end: -width / 2, middle: 0 }[mark.anchor ?? 'middle'];
  return rectAt(advance(mark, along, shift), along, { width, height: mark.size });
}

/** Each text that covers another or leaves the frame, and each path with a broken number. */
export function layoutFaultsOf(marks: readonly Mark[], { width, height }: Frame): string[] {
  const [texts, rects] = [textsOf(marks), textMarks(marks).map(rectOfText)];
  const misplaced = rects.flatMap((rect, index) => {
    const { minX, minY, maxX, maxY } = rect.box;
    if (!(minX >= 0 && minY >= 0 && maxX <= width && maxY <= height))
      return [`${texts[index]} leaves the frame`];
    const other = rects.findIndex((each, place) => place < index && rectsOverlap(rect, each));
    return other < 0 ? [] : [`${texts[index]} covers ${texts[other]}`];
  });
  return [
    ...misplaced,
    ...marks.flatMap((mark) => (mark.kind === 'path' && /NaN|Infinity/.test(mark.d) ? [mark.d] : [])),
  ];
}
