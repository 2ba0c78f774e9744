import { partLayers } from '@/lib/documents/dxf';
import { laidOutSlabs } from '@/lib/documents/slab';
import { PAPER_OF, type HistoryEntry, type Item, type Recipient } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import { blockage, partsOf } from '@/lib/parts/cut-list';
import { byStone } from '@/lib/parts/part';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { counted } from '@/lib/units/count';
import { writeMoney } from '@/lib/units/money-display';

/** What can go into a package, in the order of its files. */
export const ITEM_TITLES: Record<Item, string> = {
  dxf: 'CAD drawing',
  rendering: 'Rendering',
  'photo-list': 'Photo list',
  'photo-images': 'Photo list',
  quote: 'Quote',
  'slab-dxf': 'Slab layout DXF',
  'slab-png': 'Slab layout picture',
  sketches: 'Sketches',
};

export type OfferedItem = { item: Item; detail: string; blocked: boolean };

export const USUAL_ITEMS: Record<Recipient, Item[]> = {
  production: ['dxf', 'rendering', 'photo-list', 'quote'],
  client: ['rendering', 'quote'],
};

/** Some mail servers refuse more, once encoding has added its third. */
export const HEAVY_BYTES = 14_000_000;

/** What this project has to send. */
export function offeredItems(project: Project, priced: PricedQuote, sketchCount: number): OfferedItem[] {
  const { photos, quote } = project;
  const parts = partsOf(project);
  const stones = byStone(parts).length;
  const slabs = laidOutSlabs(project).length;
  const number = quote && priced.standing === 'saved' ? quoteName(quote) : 'Not saved';
  const details: [Item, string | false][] = [
    [
      'dxf',
      `DXF R12 · mm · ${stones > 1 ? `a file for each of ${stones} stones` : counted(partLayers(parts).length, 'layer')}`,
    ],
    ['rendering', 'With cut list and drawings'],
    ['photo-list', photos.length > 0 && counted(photos.length, 'photo')],
    ['quote', `${number} · ${writeMoney(priced.total, priced.currency)}`],
    ['slab-dxf', slabs > 0 && counted(slabs, 'slab')],
    ['slab-png', slabs > 0 && counted(slabs, 'slab')],
    ['sketches', sketchCount > 0 && `${sketchCount} of this project`],
  ];
  const unsound = blockage(project) !== undefined;
  return details.flatMap(([item, detail]) =>
    detail ? { item, detail, blocked: unsound && item in PAPER_OF } : [],
  );
}

/** What can be sent again of an entry's revisions. */
export function offeredAgain({ drawing, quote, items }: HistoryEntry): OfferedItem[] {
  const revision = drawing && `Revision ${drawing.revision}`;
  const details: [Item, string | false | undefined][] = [
    ['dxf', revision],
    ['rendering', revision],
    ['quote', quote && `${quoteName(quote)} · ${writeMoney(quote.total, quote.currency)}`],
    ['slab-dxf', items.includes('slab-dxf') && revision],
    ['slab-png', items.includes('slab-png') && revision],
  ];
  return details.flatMap(([item, detail]) => (detail ? { item, detail, blocked: false } : []));
}
