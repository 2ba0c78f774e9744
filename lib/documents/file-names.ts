import { unaccented } from '@/lib/units/letters';

const LONGEST_PART = 32;

const MIME_TYPES: Record<string, string> = {
  dxf: 'application/dxf',
  png: 'image/png',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

const safePart = (text: string): string =>
  unaccented(text)
    .replace(/<[^<>]*>|['’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/^-/, '')
    .slice(0, LONGEST_PART)
    .replace(/-$/, '');

/** `Rossi_Kitchen-top_Drawing-mm.dxf`: plain ASCII, which every mail app, archive and machine keeps as it is. */
export const fileName = (parts: readonly (string | undefined)[], extension: string): string =>
  `${
    parts
      .map((part) => safePart(part ?? ''))
      .filter(Boolean)
      .join('_') || 'File'
  }.${extension}`;

export type Named = { client: { name: string }; project: { title: string } };

export const packageName = ({ client, project }: Named, extension: string, what: string): string =>
  fileName([client.name, project.title, what], extension);

/** An R12 file cannot state its unit, so its name does. */
export const dxfName = (named: Named, what = 'Drawing'): string => packageName(named, 'dxf', `${what} mm`);

/** The same for a whole name, such as "Sketch 6 Jan.png". */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  return fileName(name.slice(0, dot).split('_'), name.slice(dot + 1));
}

export const mimeTypeOf = (name: string): string => MIME_TYPES[name.slice(name.lastIndexOf('.') + 1)];

/** In the decimal units that mail services state their limits in. */
export const writeBytes = (bytes: number): string =>
  bytes < 999_500 ? `${Math.max(1, Math.round(bytes / 1000))} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
