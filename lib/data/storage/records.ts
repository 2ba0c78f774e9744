import type { z } from 'zod';

import { clientSchema, type Client } from '@/lib/model/client';
import { projectSchema, type Project } from '@/lib/model/project';
import { sketchSchema, type Sketch } from '@/lib/model/sketch';

export type Records = { clients: Client; projects: Project; sketches: Sketch };
export type Collection = keyof Records;
export type RecordRef = { collection: Collection; id: string };

export const COLLECTIONS = ['clients', 'projects', 'sketches'] as const;

export const RECORD_KINDS: { [C in Collection]: { noun: string; schema: z.ZodType<Records[C]> } } = {
  clients: { noun: 'client', schema: clientSchema },
  projects: { noun: 'project', schema: projectSchema },
  sketches: { noun: 'sketch', schema: sketchSchema },
};

export const keyOf = ({ collection, id }: RecordRef): string => `${RECORD_KINDS[collection].noun}:${id}`;

/** A project's history and each of its revisions are documents of their own, which go with it. */
export const historyKey = (projectId: string): string => `history:${projectId}`;
export const revisionPrefix = (projectId: string): string => `revision:${projectId}:`;

/** Whatever is stored in a record's folder is removed with the record. */
export const folderOf = ({ collection, id }: RecordRef): string => `${collection}/${id}`;
export function ownerOf(path: string): RecordRef | undefined {
  const [folder, id] = path.split('/');
  const collection = COLLECTIONS.find((name) => name === folder);
  return collection && id ? { collection, id } : undefined;
}

export const projectFolder = (id: string): string => folderOf({ collection: 'projects', id });
export const sketchFolder = (id: string): string => folderOf({ collection: 'sketches', id });
