import { transliterate } from 'transliteration';

import { fingerprint } from '@/lib/model/fingerprint';
import type { Project } from '@/lib/model/project';
import { unaccented } from '@/lib/units/letters';

import type { Edition } from './edition';

const LONGEST_PART = 32;

const MIME_TYPES: Record<string, string> = {
  dxf: 'application/dxf',
  png: 'image/png',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

type Words = (string | undefined)[];
type Named = { client: { name: string }; project: Pick<Project, 'id' | 'title'> };
type Revised = Named & { edition: Edition };

const asciiWords = (text: string): string =>
  transliterate(text.normalize('NFKC').replace(/<[^<>]*>/g, ''))
    .replace(/'/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

/** `Rossi_Kitchen-top_Photos.pdf`: plain ASCII, which every mail app, archive and machine keeps as it is. */
export function fileName(parts: Readonly<Words>, extension: string): string {
  const safe = parts.map((part = '') => asciiWords(part).slice(0, LONGEST_PART).replace(/-$/, ''));
  return `${safe.filter(Boolean).join('_') || 'File'}.${extension}`;
}

/** Names in another script, or cut short, can come out alike: 王 and 汪 are both Wang. */
const losesLetters = (name: string): boolean =>
  /[^\t-\u00ff\u2000-\u206f]/.test(unaccented(name)) ||
  asciiWords(name).length > LONGEST_PART ||
  !asciiWords(name);

/** Where the names alone might not tell one job from another, four letters that are the project's own follow them. */
export function packageName({ client, project }: Named, extension: string, ...what: Words): string {
  const names = [client.name, project.title];
  const tag = names.some(losesLetters) ? fingerprint(project.id).slice(-4) : undefined;
  return fileName([...names, tag, ...what], extension);
}

/** `…_Drawing-rev-2-mm.dxf`. An R12 file cannot state its unit, so its name does. */
export function drawingName(drawing: Revised, extension: string, what: string, ...ending: Words): string {
  const { revision } = drawing.edition;
  const name = packageName(
    drawing,
    extension,
    `${what} ${revision ? `rev ${revision}` : 'preview'}`,
    ...ending,
  );
  return name.replace(/\.dxf$/, '-mm.dxf');
}

export const mimeTypeOf = (name: string): string => MIME_TYPES[name.slice(name.lastIndexOf('.') + 1)];

/** In the decimal units that mail services state their limits in. */
export const writeBytes = (bytes: number): string =>
  bytes < 999_500 ? `${Math.max(1, Math.round(bytes / 1000))} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
