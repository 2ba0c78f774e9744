import { strToU8 } from 'fflate';

import { jobDxf } from '@/lib/documents/dxf';
import { dxfName, fileName, packageName } from '@/lib/documents/file-names';
import type { Parties } from '@/lib/documents/letterhead';
import { photoList, type ListedPhoto } from '@/lib/documents/photo-list';
import { printedHeading, quoteDocument } from '@/lib/documents/quote-document';
import { renderingScene } from '@/lib/documents/rendering';
import { shopDrawings } from '@/lib/documents/shop-drawings';
import { laidOutSlabs, slabDxf, slabScene } from '@/lib/documents/slab';
import { sketchScene } from '@/lib/figure/sketch';
import type { Recipient } from '@/lib/model/delivery';
import type { Outcome } from '@/lib/model/outcome';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';

import type { Devices } from '../devices';
import { listRows } from '../storage/library';
import { openSketch } from '../sketch/sketches';
import type { AppDispatch } from '../store';
import type { Item } from './items';
import { scenePng } from './outbox';

const PHOTO_PX = 1400;
/** A PDF's photos are all in memory while it prints. */
const PHOTOS_PER_PDF = 20;

export type Packing = Parties & {
  priced: PricedQuote;
  audience: Recipient;
  devices: Devices;
  dispatch: AppDispatch;
  /** Writes a finished file out, so that only one is in memory at a time. */
  put: (name: string, content: Uint8Array) => Promise<void>;
  /** Says what is being made now. */
  tell: (step: string) => void;
};

function required<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.value;
}

async function shrunkPhoto(
  { project, devices: { files, photos }, tell }: Packing,
  index: number,
): Promise<ListedPhoto> {
  const [photo, number] = [project.photos[index], index + 1];
  tell(`photo ${number} of ${project.photos.length}`);
  try {
    return { number, photo, jpeg: (await photos.encode(await files.locate(photo.uri), PHOTO_PX)).bytes };
  } catch {
    throw new Error(
      `Photo ${number} is missing or damaged. Delete it on the Photos step, or leave the photos out.`,
    );
  }
}

export const MAKERS: Record<Item, (packing: Packing) => Promise<void>> = {
  dxf: (packing) => packing.put(dxfName(packing), strToU8(jobDxf(packing.project))),

  async rendering(packing) {
    const { project, client, audience, devices, put, tell } = packing;
    const today = devices.now();
    await put(
      packageName(packing, 'png', 'Rendering'),
      await scenePng(devices, renderingScene(project, client, { audience, date: today })),
    );
    tell('shop drawings');
    await put(
      packageName(packing, 'pdf', audience === 'client' ? 'Client drawings' : 'Shop drawings'),
      await devices.printPdf(shopDrawings(project, client, { audience, date: today })),
    );
  },

  async 'photo-list'(packing) {
    const count = packing.project.photos.length;
    for (let first = 0; first < count; first += PHOTOS_PER_PDF) {
      const end = Math.min(count, first + PHOTOS_PER_PDF);
      const photos: ListedPhoto[] = [];
      for (let index = first; index < end; index++) photos.push(await shrunkPhoto(packing, index));
      packing.tell('photo list');
      const name = packageName(
        packing,
        'pdf',
        count > PHOTOS_PER_PDF ? `Photos ${first + 1}-${end}` : 'Photos',
      );
      await packing.put(name, await packing.devices.printPdf(photoList(packing, photos)));
    }
  },

  async 'photo-images'(packing) {
    for (const index of packing.project.photos.keys()) {
      const { number, photo, jpeg } = await shrunkPhoto(packing, index);
      await packing.put(fileName([`Photo ${String(number).padStart(2, '0')}`, photo.caption], 'jpg'), jpeg);
    }
  },

  async quote(packing) {
    const { project, priced, devices, put } = packing;
    const { logo } = printedHeading(packing, priced).company;
    // A lost logo is no reason to hold back the quote.
    const png = logo && (await devices.files.read(logo.uri).catch(() => undefined));
    const number = project.quote && priced.standing === 'saved' ? quoteName(project.quote) : 'draft';
    await put(
      packageName(packing, 'pdf', `Quote ${number}`),
      await devices.printPdf(quoteDocument(packing, priced, { logo: png })),
    );
  },

  async 'slab-dxf'(packing) {
    for (const slab of laidOutSlabs(packing.project)) {
      const number = packing.project.slabPhotos.findIndex(({ id }) => id === slab.id) + 1;
      await packing.put(dxfName(packing, `Slab ${number}`), strToU8(slabDxf(packing.project, slab)));
    }
  },

  async 'slab-png'(packing) {
    for (const slab of laidOutSlabs(packing.project)) {
      const number = packing.project.slabPhotos.findIndex(({ id }) => id === slab.id) + 1;
      const png = await scenePng(
        packing.devices,
        slabScene(packing.project, slab, { audience: packing.audience, date: packing.devices.now() }),
      );
      await packing.put(packageName(packing, 'png', `Slab ${number}`), png);
    }
  },

  async sketches(packing) {
    const { project, devices, dispatch, put, tell } = packing;
    const rows = required(await dispatch(listRows('sketches'))).filter(
      ({ projectId }) => projectId === project.id,
    );
    for (const [index, { id }] of rows.reverse().entries()) {
      tell(`sketch ${index + 1} of ${rows.length}`);
      const scene = sketchScene(required(await dispatch(openSketch(id))));
      await put(packageName(packing, 'png', `Sketch ${index + 1}`), await scenePng(devices, scene));
    }
  },
};
