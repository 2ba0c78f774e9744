import type { z } from 'zod';

import { writeMoment } from '@/lib/documents/dates';
import { historySchema, type HistoryEntry } from '@/lib/model/history';
import { revisionSchema } from '@/lib/model/revision';
import { oneLine } from '@/lib/units/text';

import { revisionKey } from '../sending/history';
import type { ReadFault, Reading } from '../storage/documents';
import {
  historyKey,
  keyOf,
  RECORD_KINDS,
  type Collection,
  type RecordRef,
  type Records,
} from '../storage/records';
import type { Rows } from '../storage/rows';

/** The library's documents, or a backup's. */
export type DocumentSource = { read<T>(key: string, schema: z.ZodType<T>): Promise<Reading<T>> };

/** A record with the documents that go wherever it does: a project's revisions and history. */
export type Bundle = {
  record: Records[Collection];
  /** By key, in the order in which to write them. */
  attached: Map<string, unknown>;
  history: HistoryEntry[];
  /** Why one of them is left out. */
  attachedFault?: ReadFault;
};

export async function readBundle(source: DocumentSource, ref: RecordRef): Promise<Reading<Bundle>> {
  const reading = await source.read<Records[Collection]>(keyOf(ref), RECORD_KINDS[ref.collection].schema);
  return reading.ok ? { ok: true, value: await bundleOf(source, reading.value) } : reading;
}

export async function bundleOf(source: DocumentSource, record: Records[Collection]): Promise<Bundle> {
  const bundle: Bundle = { record, attached: new Map(), history: [] };
  const readAttached = async <T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> => {
    const attached = await source.read(key, schema);
    if (attached.ok) return attached.value;
    if (attached.fault !== 'missing') bundle.attachedFault = attached.fault;
  };
  if ('pieces' in record) {
    const history = await readAttached(historyKey(record.id), historySchema);
    bundle.history = [...record.pendingHistory, ...(history?.entries ?? [])];
    const revisionKeys = bundle.history.flatMap((entry) =>
      (['drawing', 'quote'] as const).flatMap((paper) =>
        entry[paper] ? revisionKey(record.id, paper, entry[paper].revision) : [],
      ),
    );
    for (const key of new Set(revisionKeys)) {
      const revision = await readAttached(key, revisionSchema);
      if (revision) bundle.attached.set(key, revision);
    }
    if (history) bundle.attached.set(historyKey(record.id), history);
  }
  return bundle;
}

/** Whatever stands for a file in a document: a photo, a slab, a sketch, a sent file or a logo. */
type FileMention = { path: string; id?: unknown; name?: unknown };

export function fileMentions(value: unknown, found: FileMention[] = []): FileMention[] {
  if (typeof value !== 'object' || value === null) return found;
  const { uri, photoUri, id, name } = value as Record<string, unknown>;
  const path = uri ?? photoUri;
  if (typeof path === 'string') found.push({ path, id, name });
  for (const inner of Object.values(value)) fileMentions(inner, found);
  return found;
}

export const pathsIn = (value: unknown): string[] => [
  ...new Set(fileMentions(value).map(({ path }) => path)),
];

export const documentsOf = ({ record, attached }: Bundle): unknown[] => [record, ...attached.values()];

/** A record as the user knows it. */
export function nameOf(record: Records[Collection] | Rows[Collection], clientName?: string): string {
  if ('name' in record) return oneLine(record.name);
  if ('title' in record) return oneLine(clientName ? `${record.title} (${clientName})` : record.title);
  return `Sketch of ${writeMoment(record.createdAt)}`;
}
