import { mimeTypeOf } from '@/lib/documents/file-names';
import type { Scene } from '@/lib/figure/core/marks';
import type { PackedFile } from '@/lib/model/delivery';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { Devices } from '../devices';
import { CACHE } from '../storage/devices';
import type { Thunk } from '../store';
import type { LocatedFile } from './devices';

/** A share sheet that cannot open says so at once. One that did open may never say that it has closed. */
const SHARE_OPENS_MS = 1500;

/** Turns what a device throws into a refusal that starts with `failure`. */
export async function attempt<T>(failure: string, work: () => Promise<T>): Promise<Outcome<T>> {
  try {
    return accept(await work());
  } catch (error) {
    return refuse(`${failure} ${error instanceof Error ? error.message : ''}`.trim());
  }
}

/** Each file has a fresh folder: Android hands a mail app a link to it, which may be read much later. */
export const outboxPath = ({ newId }: Devices, name: string): string => `${CACHE}${newId()}/${name}`;

export async function putInOutbox(devices: Devices, name: string, content: Uint8Array): Promise<PackedFile> {
  if (content.length === 0) throw new Error(`${name} came out empty.`);
  const uri = outboxPath(devices, name);
  await devices.files.write(uri, content);
  return { name, uri, bytes: content.length };
}

const forOtherApps = async ({ files }: Devices, { uri, name }: PackedFile): Promise<LocatedFile> => ({
  uri: await files.locate(uri),
  name,
  mimeType: mimeTypeOf(name),
});

export async function scenePng({ files, capturePng }: Devices, scene: Scene): Promise<Uint8Array> {
  return capturePng(scene, scene.photo && (await files.locate(scene.photo.path)));
}

export async function openShareSheet(devices: Devices, file: PackedFile): Promise<void> {
  const located = await forOtherApps(devices, file);
  await new Promise<void>((opened, failed) => {
    const timer = setTimeout(opened, SHARE_OPENS_MS);
    devices
      .shareFile(located)
      .then(opened, failed)
      .finally(() => clearTimeout(timer));
  });
}

export const openPackedFile =
  (file: PackedFile): Thunk<Promise<Outcome<void>>> =>
  (_, __, devices) =>
    attempt(`${file.name} could not be opened.`, async () =>
      devices.openFile(await forOtherApps(devices, file)),
    );
