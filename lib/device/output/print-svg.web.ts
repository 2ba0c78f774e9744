import svgpath from 'svgpath';

import { scaleOf, type Pdf } from './print-pdf.web';
import { writeLine } from './print-words.web';

/** A PDF has only moves, lines, cubic curves and closes. */
function stepsOf(path: string, { a, b, c, d, e, f }: DOMMatrix): Parameters<Pdf['path']>[0] {
  const steps: ReturnType<typeof stepsOf> = [];
  const onPage = svgpath(path).unarc().matrix([a, b, c, d, e, f]).abs();
  onPage.iterate(([letter, ...to], _, x, y) => {
    if (letter === 'H') steps.push({ op: 'l', c: [...to, y] });
    else if (letter === 'V') steps.push({ op: 'l', c: [x, ...to] });
    else steps.push({ op: letter === 'Z' ? 'h' : letter.toLowerCase(), c: to });
  });
  return steps;
}

function drawPath(pdf: Pdf, path: Element, toPage: DOMMatrix): void {
  const read = (name: string, usual = ''): string => path.getAttribute(name) ?? usual;
  const [steps, fill, stroke] = [
    stepsOf(read('d'), toPage),
    read('fill').replace('none', ''),
    read('stroke'),
  ];
  if (steps.length === 0 || !(fill || stroke)) return;
  const [scale, opacity] = [scaleOf(toPage), Number(read('opacity', '1'))];
  pdf.saveGraphicsState();
  if (opacity < 1) pdf.setGState(new pdf.GState({ opacity, 'stroke-opacity': opacity }));
  if (fill) pdf.setFillColor(fill);
  if (stroke) {
    pdf.setDrawColor(stroke);
    pdf.setLineWidth(Number(read('stroke-width')) * scale);
    pdf.setLineCap(read('stroke-linecap', 'butt'));
    pdf.setLineJoin(read('stroke-linejoin'));
    pdf.setLineDashPattern(
      (read('stroke-dasharray').match(/[\d.]+/g) ?? []).map((length) => Number(length) * scale),
      0,
    );
  }
  pdf.path(steps);
  if (!fill) pdf.stroke();
  else if (stroke) pdf.fillStrokeEvenOdd();
  else pdf.fillEvenOdd();
  pdf.restoreGraphicsState();
}

/** Draws what `toSvg` writes: paths and texts, with no groups. */
export function drawSvg(pdf: Pdf, svg: SVGSVGElement, screenToPage: DOMMatrix): void {
  const matrixOf = (element: SVGGraphicsElement): DOMMatrix =>
    screenToPage.multiply(element.getScreenCTM() as DOMMatrix);
  const toPage = matrixOf(svg);
  for (const mark of Array.from(svg.children)) {
    if (mark instanceof SVGTextElement) {
      const { x, width } = mark.getBBox();
      const line = {
        text: mark.textContent.trim().replace(/\s+/g, ' '),
        x,
        y: Number(mark.getAttribute('y')),
        width,
      };
      const style = getComputedStyle(mark);
      writeLine(pdf, line, style, style.fill, matrixOf(mark));
    } else drawPath(pdf, mark, toPage);
  }
}
