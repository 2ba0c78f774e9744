import type { PrintJob } from '@/lib/documents/html';

import { takingTurns } from './in-turn';
import { layOver, overlaysOf, POINTS_PER_PX, type Pdf } from './print-overlay.web';

/** Whole pixels, so that html2pdf breaks its pages exactly where it cuts its picture. */
const A4_PX = { short: 794, long: 1123 };
const PX_PER_MM = 96 / 25.4;
/** Keeps html2pdf's rounding down of the page height from losing a pixel. */
const HAIR = 0.001;
const SHARPNESS = 2;
/** A browser draws nothing on a canvas past about 16 million pixels. */
const PAGES_PER_CANVAS = 4;

const inTurn = takingTurns(300_000);

function hidePhotos(copy: Document): void {
  for (const image of Array.from(copy.images)) image.style.visibility = 'hidden';
}

/** html2pdf prints a picture of each page. The photos at full size and the words, for searching, are laid over it. */
export const printPdf = ({ html, landscape, marginMm }: PrintJob): Promise<Uint8Array> =>
  inTurn(async () => {
    const { default: html2pdf } = await import('html2pdf.js');
    const [width, height] = landscape ? [A4_PX.long, A4_PX.short] : [A4_PX.short, A4_PX.long];
    const margin = Math.round(marginMm * PX_PER_MM);
    const pageHeight = height - 2 * margin;
    const printer = html2pdf();
    await printer.from(html).set({
      margin: margin * POINTS_PER_PX,
      enableLinks: false,
      image: { type: 'jpeg', quality: 0.8 },
      jsPDF: {
        unit: 'pt',
        format: [width * POINTS_PER_PX, height * POINTS_PER_PX + HAIR],
        orientation: landscape ? 'landscape' : 'portrait',
      },
    });
    const sheet: HTMLElement = await printer.toContainer().get('container');
    const pages = Math.max(1, Math.ceil((sheet.offsetHeight - 1) / pageHeight));
    const overlays = overlaysOf(sheet);

    let pdf: Pdf | undefined;
    for (let page = 0; page < pages; page += PAGES_PER_CANVAS) {
      pdf?.addPage();
      const html2canvas = {
        scale: SHARPNESS,
        y: page * pageHeight,
        width: width - 2 * margin,
        height: Math.min(PAGES_PER_CANVAS, pages - page) * pageHeight,
        logging: false,
        ignoreElements: (element: Element) => element.id === 'root',
        onclone: hidePhotos,
      };
      pdf = await printer.set({ html2canvas }).toCanvas().toPdf().get('pdf');
    }
    if (pdf) layOver(pdf, overlays, pageHeight, margin);
    return new Uint8Array(await printer.outputPdf('arraybuffer'));
  });
