import type { LocatedFile } from '@/lib/data/sending/devices';

/** Long enough for a tab or a download to have read the file. */
const KEEP_MS = 60_000;

async function follow({ uri, mimeType }: LocatedFile, link: Partial<HTMLAnchorElement>): Promise<void> {
  const stored = await (await fetch(uri)).blob();
  const href = URL.createObjectURL(new Blob([stored], { type: mimeType }));
  Object.assign(document.createElement('a'), link, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

export const shareFile = (file: LocatedFile): Promise<void> => follow(file, { download: file.name });

export const openFile = (file: LocatedFile): Promise<void> =>
  /^(application\/pdf|image\/)/.test(file.mimeType) ? follow(file, { target: '_blank' }) : shareFile(file);
