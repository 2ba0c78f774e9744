import { mimeTypeOf } from '@/lib/documents/file-names';
import type { Scene } from '@/lib/figure/core/marks';
import type { PackedFile } from '@/lib/model/history';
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

/** For use inside `attempt`, which turns the throw back into a refusal. */
export function required<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.value;
}

/**
 * Under its record's folder, so that it is deleted with the record. Each file has a fresh folder there: Android hands
 * a mail app a link to it, which may be read much later.
 */
export const outboxPath = ({ newId }: Devices, recordFolder: string, name: string): string =>
  `${CACHE}${recordFolder}/${newId()}/${name}`;

export async function putInOutbox(
  devices: Devices,
  recordFolder: string,
  name: string,
  content: Uint8Array,
): Promise<PackedFile> {
  if (content.length === 0) throw new Error(`${name} came out empty.`);
  const uri = outboxPath(devices, recordFolder, name);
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

export const sharePackedFile =
  (file: PackedFile): Thunk<Promise<Outcome<void>>> =>
  (_, __, devices) =>
    attempt(`${file.name} could not be shared.`, () => openShareSheet(devices, file));

export const openPackedFile =
  (file: PackedFile): Thunk<Promise<Outcome<void>>> =>
  (_, __, devices) =>
    attempt(`${file.name} could not be opened.`, async () =>
      devices.openFile(await forOtherApps(devices, file)),
    );

const busy = new WeakSet<object>();

/** A second call for the same owner while one is under way, as from a double tap, does nothing. */
export async function attemptOnce<T>(
  owner: object,
  failure: string,
  work: () => Promise<T>,
): Promise<Outcome<T | false>> {
  if (busy.has(owner)) return accept(false);
  busy.add(owner);
  const outcome = await attempt(failure, work);
  busy.delete(owner);
  return outcome;
}

/** One PNG to the share sheet, or as a download in the browser. Android throws if one sheet opens over another. */
export const shareScene =
  (scene: Scene, name: string, recordFolder: string): Thunk<Promise<Outcome<unknown>>> =>
  (_, __, devices) =>
    attemptOnce(devices.shareFile, 'The file could not be shared.', async () => {
      const png = await scenePng(devices, scene);
      await openShareSheet(devices, await putInOutbox(devices, recordFolder, name, png));
    });
