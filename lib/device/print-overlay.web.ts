export const POINTS_PER_PX = 0.75;

/** The part of jsPDF that is used here. html2pdf hands it over untyped. */
export type Pdf = {
  addPage(): void;
  setPage(page: number): void;
  setFontSize(points: number): void;
  text(text: string, x: number, y: number, options: { renderingMode: 'invisible' }): void;
  addImage(source: string, format: 'JPEG', x: number, y: number, width: number, height: number): void;
};

/** In pixels from the top left of the unbroken document. */
type Overlay = { x: number; y: number; width: number; height: number } & (
  { words: string } | { jpeg: string }
);

/** What a PDF's built-in fonts cannot spell. */
const NOT_LATIN = /[^\u0020-\u007e\u00a0-\u00ff€–’]/g;
const EM_PER_LINE = 0.85;

/** A text as the browser broke it into lines. */
function linesOf(node: Text): { words: string; box: DOMRect }[] {
  const lines: { words: string; box: DOMRect }[] = [];
  const range = document.createRange();
  for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const [box, last] = [range.getBoundingClientRect(), lines.at(-1)];
    if (last?.box.top === box.top) last.words += ` ${word}`;
    else if (box.height > 0) lines.push({ words: word, box });
  }
  return lines;
}

export function overlaysOf(sheet: HTMLElement): Overlay[] {
  const origin = sheet.getBoundingClientRect();
  const placed = ({ x, y, width, height }: DOMRect): Omit<Overlay, 'words' | 'jpeg'> => ({
    x: x - origin.x,
    y: y - origin.y,
    width,
    height,
  });
  const overlays: Overlay[] = Array.from(sheet.querySelectorAll('img'), (image) => ({
    ...placed(image.getBoundingClientRect()),
    jpeg: image.src,
  }));
  const texts = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
  while (texts.nextNode())
    for (const { words, box } of linesOf(texts.currentNode as Text))
      overlays.push({ ...placed(box), words: words.replace(NOT_LATIN, ' ') });
  return overlays;
}

export function layOver(pdf: Pdf, overlays: readonly Overlay[], pageHeight: number, margin: number): void {
  for (const overlay of overlays) {
    const page = Math.floor((overlay.y + overlay.height / 2) / pageHeight);
    const [x, y] = [overlay.x + margin, overlay.y - page * pageHeight + margin].map(
      (px) => px * POINTS_PER_PX,
    );
    const [width, height] = [overlay.width * POINTS_PER_PX, overlay.height * POINTS_PER_PX];
    pdf.setPage(page + 1);
    if ('jpeg' in overlay) pdf.addImage(overlay.jpeg, 'JPEG', x, y, width, height);
    else {
      pdf.setFontSize(height * EM_PER_LINE);
      pdf.text(overlay.words, x, y + height * EM_PER_LINE, { renderingMode: 'invisible' });
    }
  }
}
