import { partLayers } from '@/lib/documents/dxf';
import { laidOutSlabs } from '@/lib/documents/slab';
import type { Recipient } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';
import { blockage, partsOf } from '@/lib/parts/cut-list';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { counted } from '@/lib/units/count';
import { writeMoney } from '@/lib/units/money-display';

/** What can go into a package, in the order of its files. */
export const ITEM_TITLES = {
  dxf: 'CAD drawing',
  rendering: 'Rendering',
  'photo-list': 'Photo list',
  'photo-images': 'Photo list',
  quote: 'Quote',
  'slab-dxf': 'Slab layout DXF',
  'slab-png': 'Slab layout picture',
  sketches: 'Sketches',
} as const;

export type Item = keyof typeof ITEM_TITLES;
export type OfferedItem = { item: Item; detail: string; blocked: boolean };

export const USUAL_ITEMS: Record<Recipient, Item[]> = {
  production: ['dxf', 'rendering', 'photo-list', 'quote'],
  client: ['rendering', 'quote'],
};

/** Some mail servers refuse more, once encoding has added its third. */
export const HEAVY_BYTES = 14_000_000;

export const needsDrawing = (item: Item): boolean => !item.startsWith('photo') && item !== 'sketches';

/** What this project has to send. */
export function offeredItems(project: Project, priced: PricedQuote, sketchCount: number): OfferedItem[] {
  const { pieces, photos, quote } = project;
  const slabs = laidOutSlabs(project).length;
  const number = quote && priced.standing === 'saved' ? quoteName(quote) : 'Not saved';
  const details: [Item, string | false][] = [
    ['dxf', `DXF R12 · mm · ${counted(partLayers(partsOf(project)).length, 'layer')}`],
    ['rendering', `Overview and ${counted(pieces.length, 'shop drawing')}`],
    ['photo-list', photos.length > 0 && counted(photos.length, 'photo')],
    ['quote', `${number} · ${writeMoney(priced.total, priced.currency)}`],
    ['slab-dxf', slabs > 0 && counted(slabs, 'slab')],
    ['slab-png', slabs > 0 && counted(slabs, 'slab')],
    ['sketches', sketchCount > 0 && `${sketchCount} of this project`],
  ];
  const unsound = blockage(project) !== undefined;
  return details.flatMap(([item, detail]) =>
    detail ? { item, detail, blocked: unsound && needsDrawing(item) } : [],
  );
}
