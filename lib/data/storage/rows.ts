import { z } from 'zod';

import { clientSchema } from '@/lib/model/client';
import { idField } from '@/lib/model/fields';
import { projectSchema } from '@/lib/model/project';
import { usedTypeIds } from '@/lib/quote/price-quote';
import { ascending, oneLine } from '@/lib/units/text';

import type { Collection, Records } from './records';

/** More than a list can show, and little enough for a page of rows to stay readable on Android. */
const ROW_TEXT_LENGTH = 120;
const STORED_SEARCH_LENGTH = 400;

/** What the search looks through. A stored row goes without it if it is long, and the record is then read. */
const searchText = z.string().optional();

const clientRowSchema = clientSchema
  .pick({ id: true, name: true, company: true, phone: true, email: true })
  .extend({ searchText });

export const projectRowSchema = projectSchema
  .pick({
    id: true,
    clientId: true,
    title: true,
    folder: true,
    status: true,
    thicknessMm: true,
    material: true,
    siteAddress: true,
  })
  .extend({
    updatedAt: z.string(),
    workingTypeIds: z.array(idField),
    quoteNumber: z.string().optional(),
    searchText,
  });

const sketchRowSchema = z.object({
  id: idField,
  projectId: idField.optional(),
  clientId: idField.optional(),
  photoUri: z.string(),
  createdAt: z.string(),
});

export type ClientRow = z.infer<typeof clientRowSchema>;
export type ProjectRow = z.infer<typeof projectRowSchema>;
export type SketchRow = z.infer<typeof sketchRowSchema>;
export type Rows = { clients: ClientRow; projects: ProjectRow; sketches: SketchRow };
export type RowLists = { [C in Collection]: Rows[C][] };

export const PAGE_SCHEMAS: { [C in Collection]: z.ZodType<Rows[C][]> } = {
  clients: z.array(clientRowSchema),
  projects: z.array(projectRowSchema),
  sketches: z.array(sketchRowSchema),
};

const clip = (text: string): string => [...oneLine(text)].slice(0, ROW_TEXT_LENGTH).join('');

export const ROW_OF: { [C in Collection]: (record: Records[C]) => Rows[C] } = {
  clients: ({ id, name, company, phone, email, notes }) => ({
    id,
    name: clip(name),
    company: company && clip(company),
    phone: phone && clip(phone),
    email: email && clip(email),
    searchText: oneLine([name, company, phone, email, notes].join(' ')),
  }),
  projects: (project) => ({
    id: project.id,
    clientId: project.clientId,
    title: clip(project.title),
    folder: project.folder,
    status: project.status,
    thicknessMm: project.thicknessMm,
    material: project.material && clip(project.material),
    siteAddress: project.siteAddress && clip(project.siteAddress),
    updatedAt: project.updatedAt,
    workingTypeIds: usedTypeIds(project),
    quoteNumber: project.quote && clip(project.quote.number),
    searchText: oneLine(
      [
        ...[project.title, project.material, project.siteAddress, project.quote?.number],
        ...project.pieces.flatMap(({ material, note }) => [material, note]),
        ...project.photos.map(({ caption }) => caption),
      ].join(' '),
    ),
  }),
  sketches: ({ id, projectId, clientId, photoUri, createdAt }) => ({
    id,
    projectId,
    clientId,
    photoUri,
    createdAt,
  }),
};

export const storedRow = (row: Rows[Collection]): Rows[Collection] =>
  'searchText' in row && (row.searchText ?? '').length > STORED_SEARCH_LENGTH
    ? { ...row, searchText: undefined }
    : row;

/** The id settles ties, so that the order is the same after a restart. */
export const newestFirst = <Row extends { id: string }>(rows: Row[], time: (row: Row) => string): Row[] =>
  [...rows].sort((a, b) => ascending(time(b), time(a)) || ascending(b.id, a.id));
