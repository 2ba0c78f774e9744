import { strToU8 } from 'fflate';

import { jobDxfs } from '@/lib/documents/dxf';
import { drawingName, fileName, packageName } from '@/lib/documents/file-names';
import { photoList, type ListedPhoto } from '@/lib/documents/photo-list';
import { printedHeading, quoteDocument } from '@/lib/documents/quote-document';
import { renderingScene } from '@/lib/documents/rendering';
import { shopDrawings } from '@/lib/documents/shop-drawings';
import { laidOutSlabs, slabDxf, slabScene } from '@/lib/documents/slab';
import { sketchScene } from '@/lib/figure/sketch';
import type { Item } from '@/lib/model/history';
import type { Quote } from '@/lib/model/quote';
import { quoteName } from '@/lib/quote/price-quote';
import { slabName } from '@/lib/slab/layout';

import type { Devices } from '../devices';
import { scenePng } from './outbox';
import type { DrawingSource, Source } from './source';
import { readSmallCopy } from '../project/small-photos';

/** A PDF's photos are all in memory while it prints, as base64, and Android refuses a document past 20 MiB. */
const PDF_LIMITS = { photos: 20, base64Length: 8_000_000 };

type Tools = {
  devices: Devices;
  /** Writes a finished file out, so that only one is in memory at a time. */
  put: (name: string, content: Uint8Array) => Promise<void>;
  /** Says what is being made now. */
  tell: (step: string) => void;
};

type Maker<From = Source> = (source: From, tools: Tools) => Promise<void>;

const fromDrawing =
  (make: Maker<DrawingSource>): Maker =>
  async ({ drawing }, tools) =>
    drawing && make(drawing, tools);

/** The client's copy is named apart from production's. */
const copyName = (
  drawing: DrawingSource,
  extension: string,
  what: string,
  forClient = what.toLowerCase(),
): string =>
  drawingName(drawing, extension, drawing.edition.audience === 'client' ? `Client ${forClient}` : what);

/** The saved quote, if its PDF may bear its number. */
export function numberedQuote({ quote, preview }: Source): Quote | undefined {
  const saved = quote?.priced.standing === 'saved' ? quote.project.quote : undefined;
  return preview && !saved?.fixedAt ? undefined : saved;
}

function smallPhoto<Content extends string | Uint8Array>(
  { project: { photos } }: Source,
  { devices, tell }: Tools,
  index: number,
  read: (path: string) => Promise<Content>,
): Promise<Content> {
  tell(`photo ${index + 1} of ${photos.length}`);
  return readSmallCopy(devices, photos[index], read).catch(() => {
    throw new Error(
      `Photo ${index + 1} is missing or damaged. Delete it on the Photos step, or leave the photos out.`,
    );
  });
}

export const MAKERS: Record<Item, Maker> = {
  dxf: fromDrawing(async (drawing, { put }) => {
    const files = jobDxfs(drawing.project);
    for (const [index, { stone, text }] of files.entries()) {
      // "1of2" tells the shop that there is another, and keeps apart stones whose names are cut to the same.
      const ending =
        files.length > 1 ? [`${index + 1}of${files.length}`, stone.material, `${stone.thicknessMm}`] : [];
      await put(drawingName(drawing, 'dxf', 'Drawing', ...ending), strToU8(text));
    }
  }),

  rendering: fromDrawing(async (drawing, { devices, put, tell }) => {
    const { project, client, edition } = drawing;
    const png = await scenePng(devices, renderingScene(project, client, edition));
    await put(copyName(drawing, 'png', 'Rendering'), png);
    tell('drawings');
    const pdf = await devices.printPdf(shopDrawings(project, client, edition));
    await put(copyName(drawing, 'pdf', 'Shop drawings', 'drawings'), pdf);
  }),

  async 'photo-list'(source, tools) {
    const { photos } = source.project;
    let [batch, length]: [ListedPhoto[], number] = [[], 0];
    const print = async (): Promise<void> => {
      tools.tell('photo list');
      const range =
        batch.length < photos.length ? `${batch[0].number}-${batch[batch.length - 1].number}` : '';
      const pdf = await tools.devices.printPdf(photoList(source, batch));
      await tools.put(packageName(source, 'pdf', `Photos ${range}`), pdf);
      [batch, length] = [[], 0];
    };
    for (const [index, photo] of photos.entries()) {
      const base64 = await smallPhoto(source, tools, index, tools.devices.readBase64);
      const full = batch.length === PDF_LIMITS.photos || length + base64.length > PDF_LIMITS.base64Length;
      if (full && batch.length > 0) await print();
      batch.push({ number: index + 1, photo, base64 });
      length += base64.length;
    }
    if (batch.length > 0) await print();
  },

  async 'photo-images'(source, tools) {
    for (const [index, { caption }] of source.project.photos.entries()) {
      const jpeg = await smallPhoto(source, tools, index, (path) => tools.devices.files.read(path));
      await tools.put(fileName([`Photo ${String(index + 1).padStart(2, '0')}`, caption], 'jpg'), jpeg);
    }
  },

  async quote(source, { devices, put }) {
    const [{ quote }, numbered] = [source, numberedQuote(source)];
    if (!quote) return;
    const { logo } = printedHeading(quote, quote.priced).company;
    // A lost logo is asked about before the quote leaves, and does not hold it back.
    const png = logo && (await devices.files.size(logo.uri)) ? await devices.files.read(logo.uri) : undefined;
    const pdf = await devices.printPdf(quoteDocument(quote, quote.priced, { logo: png, preview: !numbered }));
    await put(packageName(quote, 'pdf', `Quote ${numbered ? quoteName(numbered) : 'preview'}`), pdf);
  },

  'slab-dxf': fromDrawing(async (drawing, { put }) => {
    for (const slab of laidOutSlabs(drawing.project))
      await put(drawingName(drawing, 'dxf', slabName(slab)), strToU8(slabDxf(drawing.project, slab)));
  }),

  'slab-png': fromDrawing(async (drawing, { devices, put }) => {
    for (const slab of laidOutSlabs(drawing.project)) {
      const png = await scenePng(devices, slabScene(drawing.project, slab, drawing.edition));
      await put(copyName(drawing, 'png', slabName(slab)), png);
    }
  }),

  async sketches(source, { devices, put, tell }) {
    for (const [index, sketch] of source.sketches.entries()) {
      tell(`sketch ${index + 1} of ${source.sketches.length}`);
      await put(
        packageName(source, 'png', `Sketch ${index + 1}`),
        await scenePng(devices, sketchScene(sketch)),
      );
    }
  },
};
