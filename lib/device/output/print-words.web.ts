import { scaleOf, type Pdf } from './print-pdf.web';

/** A line as the browser set it, from the left end of its baseline. */
type Line = { text: string; x: number; y: number; width: number };

/** What a PDF's built-in fonts cannot spell. */
const NOT_LATIN = /[^\u0020-\u007e\u00a0-\u00ff€–—‘’“”„…•ŒœŠšŽžŸ]/gu;
/** Shares of a line's height, in Helvetica and Times alike. */
const ASCENT = 0.81;
/** A picture of words: its pixels to the em, and its room in ems. */
const PICTURE = { em: 48, above: 1.1, below: 0.4 };

function pictureOf(text: string, ems: number, style: CSSStyleDeclaration, colour: string): string {
  const { em, above, below } = PICTURE;
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [Math.ceil(ems * em), (above + below) * em];
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.font = `${style.fontWeight} ${em}px ${style.fontFamily}`;
  context.fillStyle = colour;
  context.fillText(text, 0, above * em, canvas.width);
  return canvas.toDataURL();
}

/** A line in another script goes in as a picture, with its Latin letters hidden behind it for searching. */
export function writeLine(
  pdf: Pdf,
  line: Line,
  style: CSSStyleDeclaration,
  colour: string,
  toPage: DOMMatrix,
): void {
  if (line.width === 0) return;
  const text = line.text.replace(/\s/g, ' ').replace(/−/g, '–');
  const latin = text.replace(NOT_LATIN, ' ');
  const [scale, em] = [scaleOf(toPage), parseFloat(style.fontSize)];
  const [size, width, charSpace] = [em, line.width, parseFloat(style.letterSpacing) || 0].map(
    (px) => px * scale,
  );
  const angle = (-Math.atan2(toPage.b, toPage.a) * 180) / Math.PI;
  if (latin !== text) {
    // jsPDF turns a picture about its lower left corner.
    const foot = toPage.transformPoint({ x: line.x, y: line.y + PICTURE.below * em });
    const height = (PICTURE.above + PICTURE.below) * size;
    const imageData = pictureOf(text, width / size, style, colour);
    pdf.addImage({
      imageData,
      format: 'PNG',
      compression: 'FAST',
      x: foot.x,
      y: foot.y - height,
      width,
      height,
      rotation: angle,
    });
  }
  pdf.setFont(
    style.fontFamily.includes('Times') ? 'times' : 'helvetica',
    Number(style.fontWeight) > 500 ? 'bold' : 'normal',
  );
  pdf.setFontSize(size);
  pdf.setTextColor(colour);
  // Held to the width that was laid out, since the browser's face may be another.
  const natural = pdf.getStringUnitWidth(latin, { doKerning: false }) * size + charSpace * latin.length;
  const { x, y } = toPage.transformPoint({ x: line.x, y: line.y });
  pdf.text(latin, x, y, {
    angle,
    charSpace,
    horizontalScale: width / natural,
    renderingMode: latin === text ? 'fill' : 'invisible',
  });
}

/** A text as the browser broke it into lines, which it may do inside a word. */
export function linesOf(node: Text, { textTransform }: CSSStyleDeclaration): Line[] {
  const range = document.createRange();
  const spans: { start: number; end: number; top: number }[] = [];
  for (const { 0: letter, index } of node.data.matchAll(/\S/gu)) {
    const end = index + letter.length;
    range.setStart(node, index);
    range.setEnd(node, end);
    const [{ top, height }, last] = [range.getBoundingClientRect(), spans.at(-1)];
    if (last && top < last.top + height / 2) last.end = end;
    else if (height > 0) spans.push({ start: index, end, top });
  }
  return spans.map(({ start, end }) => {
    range.setStart(node, start);
    range.setEnd(node, end);
    const { x, y, width, height } = range.getBoundingClientRect();
    const text = node.data.slice(start, end).replace(/\s+/g, ' ');
    return {
      text: textTransform === 'uppercase' ? text.toUpperCase() : text,
      x,
      y: y + ASCENT * height,
      width,
    };
  });
}
