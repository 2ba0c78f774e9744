import type { Photo } from '@/lib/model/photo';

import type { Devices } from '../devices';
import { CACHE } from '../storage/devices';

const LONG_SIDE_PX = 1400;

/** The copy of a photo that is sent. It is made at import, and again if the cache has lost it. */
export const smallCopyOf = ({ uri }: Pick<Photo, 'uri'>): string => CACHE + uri;

export async function makeSmallCopy({ files, photos }: Devices, photo: Photo): Promise<void> {
  const { bytes } = await photos.encode(await files.locate(photo.uri), LONG_SIDE_PX);
  await files.write(smallCopyOf(photo), bytes);
}

export async function readSmallCopy<Content extends string | Uint8Array>(
  devices: Devices,
  photo: Photo,
  read: (path: string) => Promise<Content>,
): Promise<Content> {
  const cached = await read(smallCopyOf(photo)).catch(() => undefined);
  if (cached?.length) return cached;
  await makeSmallCopy(devices, photo);
  return read(smallCopyOf(photo));
}
