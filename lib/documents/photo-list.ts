import { tint } from '@/constants/theme';
import type { Photo } from '@/lib/model/photo';
import { oneLine } from '@/lib/units/text';

import { writeMoment } from './dates';
import { a4Document, html, type Html, type PrintJob } from './html';
import { RUNNING_HEAD_CSS, runningHead, type Parties } from './letterhead';

export type ListedPhoto = { number: number; photo: Photo; base64: string };

/** Two fit a page, with three lines of caption each. */
const FRAME_MM = { width: 180, height: 100 };
const SHORT_CAPTION = 220;

const CSS = `${RUNNING_HEAD_CSS}
.document .photo { padding-bottom: 4mm; }
.document .photo img { display: block; max-width: 100%; }
.document .legend { display: flex; align-items: baseline; gap: 3mm; padding-top: 1.5mm; }
.document .legend .serif { font-size: 14pt; line-height: 1; font-weight: bold; color: ${tint.ink}; }
.document .legend .words { flex: 1; min-width: 0; }`;

function photoBlock({ number, photo, base64 }: ListedPhoto): Html {
  const mmPerPx = Math.min(FRAME_MM.width / photo.widthPx, FRAME_MM.height / photo.heightPx);
  const [width, height] = [photo.widthPx, photo.heightPx].map((px) => (px * mmPerPx).toFixed(1));
  // Inline, since iOS prints no image from a file. Base64 has nothing to escape.
  const source: Html = { markup: `data:image/jpeg;base64,${base64}` };
  return html`<div class="photo whole">
    <img alt="" style="width: ${width}mm; height: ${height}mm" src="${source}" />
    <div class="legend">
      <p class="serif">${number}</p>
      <p class="words">${oneLine(photo.caption ?? '')}</p>
      <p class="caption">${writeMoment(photo.takenAt)}</p>
    </div>
  </div>`;
}

/** A photo with a long caption has a page to itself. */
function paginate(photos: readonly ListedPhoto[]): ListedPhoto[][] {
  const isBrief = ({ photo }: ListedPhoto): boolean => (photo.caption ?? '').length <= SHORT_CAPTION;
  const pages: ListedPhoto[][] = [];
  for (const photo of photos) {
    const page = pages.at(-1);
    if (page?.length === 1 && isBrief(page[0]) && isBrief(photo)) page.push(photo);
    else pages.push([photo]);
  }
  return pages;
}

export function photoList(parties: Parties, photos: readonly ListedPhoto[]): PrintJob {
  const pages = paginate(photos).map((page) => {
    const numbers = page.map(({ number }) => number).join(', ');
    const caption = `Photo list · ${numbers} of ${parties.project.photos.length}`;
    return html`<div class="leaf">${runningHead(parties, caption)}${page.map(photoBlock)}</div>`;
  });
  return a4Document({ title: 'Photo list', css: CSS, body: html`${pages}` });
}
