import { z } from 'zod';

const projectSchema = z.looseObject({
  drawingRevision: z.number(),
  deliveries: z.array(
    z.object({
      sentAt: z.string(),
      recipient: z.string(),
      address: z.string(),
      drawingRevision: z.number(),
      files: z.array(z.looseObject({ name: z.string() })),
    }),
  ),
});

/** Only its files' names tell what a delivery held. */
const ITEM_NAMES = {
  dxf: /Drawing-mm\.dxf$/,
  rendering: /Rendering\.png$/,
  'photo-list': /Photos[-\d]*\.pdf$/,
  'photo-images': /\.jpg$/,
  quote: /Quote-[^_]*\.pdf$/,
  'slab-dxf': /Slab-\d+-mm\.dxf$/,
  'slab-png': /Slab-\d+\.png$/,
  sketches: /Sketch-\d+\.png$/,
};

/** Deliveries become entries of the history that name no revision. */
export function migrateDeliveries(stored: Record<string, unknown>): Record<string, unknown> {
  const { drawingRevision: current, deliveries, ...project } = projectSchema.parse(stored);
  const pendingHistory = deliveries.map(({ sentAt, drawingRevision, ...delivery }) => ({
    ...delivery,
    id: `unnumbered-${delivery.recipient}`,
    event: 'sent',
    at: sentAt,
    items: Object.entries(ITEM_NAMES).flatMap(([item, pattern]) =>
      delivery.files.some(({ name }) => pattern.test(name)) ? item : [],
    ),
    outdated: drawingRevision !== current,
  }));
  return { ...project, pendingHistory };
}
