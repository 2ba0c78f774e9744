import type { PrintJob } from '@/lib/documents/html';

import { POINTS_PER_PX, type Pdf } from './print-pdf.web';
import { drawSvg } from './print-svg.web';
import { linesOf, writeLine } from './print-words.web';
import { createQueue } from './queue';

/** Whole pixels, so that html2pdf breaks its pages exactly where they are cut here. */
const A4_PX = { short: 794, long: 1123 };
const PX_PER_MM = 96 / 25.4;
/** Keeps html2pdf's rounding down of the page height from losing a pixel. */
const HAIR = 0.001;
const DRAWING = /(<svg[^>]*>)([^]*?)(?=<\/svg>)/g;

const inQueue = createQueue(300_000);

/** Turns to the page that a height on the screen falls on, and gives the way from the screen to that page. */
type TurnTo = (y: number) => DOMMatrix;

function placed(
  { x, y, width, height }: DOMRect,
  turnTo: TurnTo,
): { x: number; y: number; width: number; height: number } {
  const corner = turnTo(y + height / 2).transformPoint({ x, y });
  return { x: corner.x, y: corner.y, width: width * POINTS_PER_PX, height: height * POINTS_PER_PX };
}

/** The documents are made of words, rules above and below, photos and drawings. Nothing else of CSS is painted. */
function paint(pdf: Pdf, element: Element, turnTo: TurnTo): void {
  const [box, style] = [element.getBoundingClientRect(), getComputedStyle(element)];
  if (style.display === 'none') return;
  if (element instanceof SVGSVGElement) return drawSvg(pdf, element, turnTo(box.y + box.height / 2));
  if (element instanceof HTMLImageElement) {
    // Without a name, jsPDF reads the whole photo to make one.
    const alias = `photo at ${box.x} ${box.y}`;
    return pdf.addImage({ imageData: element.src, format: 'JPEG', alias, ...placed(box, turnTo) });
  }
  for (const side of ['Top', 'Bottom'] as const) {
    const thickness = parseFloat(style[`border${side}Width`]);
    if (!thickness) continue;
    const top = side === 'Top' ? box.top : box.bottom - thickness;
    const { x, y, width, height } = placed(new DOMRect(box.x, top, box.width, thickness), turnTo);
    pdf.setFillColor(style[`border${side}Color`]);
    pdf.rect(x, y, width, height, 'F');
  }
  for (const child of Array.from(element.childNodes)) {
    if (child instanceof Element) paint(pdf, child, turnTo);
    else if (child instanceof Text)
      for (const line of linesOf(child, style)) writeLine(pdf, line, style, style.color, turnTo(line.y));
  }
}

/**
 * html2pdf lays the document out and breaks its pages, which are then drawn as vectors. Its own way, a picture of each
 * page by html2canvas, copies every style of every element of the document for each canvas.
 */
export const printPdf = ({ html, landscape, marginMm }: PrintJob): Promise<Uint8Array> =>
  inQueue(async () => {
    const { default: html2pdf } = await import('html2pdf.js');
    const [width, height] = landscape ? [A4_PX.long, A4_PX.short] : [A4_PX.short, A4_PX.long];
    const margin = Math.round(marginMm * PX_PER_MM);
    const pageHeight = height - 2 * margin;
    const printer = html2pdf();
    const jsPDF = {
      unit: 'pt',
      format: [width * POINTS_PER_PX, height * POINTS_PER_PX + HAIR] as [number, number],
      orientation: landscape ? ('landscape' as const) : ('portrait' as const),
      floatPrecision: 3,
      putOnlyUsedFonts: true,
    };
    await printer.set({ margin: margin * POINTS_PER_PX, enableLinks: false, jsPDF });
    // html2pdf parts with its jsPDF only once that has a picture in it, so it is given a blank strip.
    const blank = Object.assign(document.createElement('canvas'), { width: 16, height: 1 });
    const pdf: Pdf = await printer.from(blank).toPdf().get('pdf');
    // html2pdf copies and measures every element, so the drawings are empty until it has broken the pages.
    const sheet: HTMLElement = await printer.from(html.replace(DRAWING, '$1')).toContainer().get('container');
    try {
      const frames = sheet.querySelectorAll('svg');
      [...html.matchAll(DRAWING)].forEach(([, , marks], index) => (frames[index].innerHTML = marks));
      const origin = sheet.getBoundingClientRect();
      paint(pdf, sheet, (y) => {
        const page = Math.floor((y - origin.y) / pageHeight);
        while (pdf.getNumberOfPages() <= page) pdf.addPage();
        pdf.setPage(page + 1);
        return new DOMMatrix()
          .scale(POINTS_PER_PX)
          .translate(margin - origin.x, margin - origin.y - page * pageHeight);
      });
    } finally {
      sheet.parentElement?.remove();
    }
    return new Uint8Array(pdf.output('arraybuffer'));
  });
