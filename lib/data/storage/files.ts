import { historySchema } from '@/lib/model/history';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import type { Thunk } from '../store';
import { CACHE, type PhotoSource, type PickedPhoto } from './devices';
import { historyKey, ownerOf } from './records';

const LONG_SIDE_PX = 2048;

/** `uri` is a path for the file store. */
type StoredPhoto = { uri: string; widthPx: number; heightPx: number };

/** Android may shut the app down while the camera is open, so work is saved and the photo's place noted first. */
export const pickPhotos =
  (source: PhotoSource, folder: string, most: number): Thunk<Promise<Outcome<PickedPhoto[]>>> =>
  async (_, __, { photos, repository }) => {
    if (source === 'library') return photos.pick(source, most);
    repository.amendManifest({ cameraFolder: folder });
    await repository.save();
    const picked = await photos.pick(source, most);
    repository.amendManifest({ cameraFolder: undefined });
    return picked;
  };

/** Re-encodes a photo, so that it is an upright JPEG of a known size, and writes it into `folder`. */
export const storePhoto =
  ({ uri: source }: PickedPhoto, folder: string): Thunk<Promise<Outcome<StoredPhoto>>> =>
  async (dispatch, _, { photos, files, newId }) => {
    const jpeg = await photos.encode(source, LONG_SIDE_PX).catch(() => undefined);
    if (!jpeg) return refuse('That file could not be read as a photo. Choose a JPEG or PNG.');
    const uri = `${folder}/${newId()}.jpg`;
    await dispatch(markPending(uri));
    try {
      await files.write(uri, jpeg.bytes);
    } catch {
      await Promise.allSettled([files.remove(uri)]);
      return refuse('The photo could not be saved. Free some space on the device and try again.');
    }
    return accept({ uri, widthPx: jpeg.widthPx, heightPx: jpeg.heightPx });
  };

/** Takes or picks one photo and stores it. Undefined when the user cancels. */
export const importPhoto =
  (source: PhotoSource, folder: string): Thunk<Promise<Outcome<StoredPhoto | undefined>>> =>
  async (dispatch) => {
    const picked = await dispatch(pickPhotos(source, folder, 1));
    const photo = picked.ok ? picked.value.at(0) : undefined;
    return photo ? dispatch(storePhoto(photo, folder)) : andThen(picked, () => accept(undefined));
  };

/** Goes before a file is written for a record, or dropped from one: a stop in between then leaves no stray file. */
export const markPending =
  (...paths: string[]): Thunk<Promise<boolean>> =>
  (_, __, { repository }) => {
    repository.amendManifest({ pendingFiles: [...repository.manifest.pendingFiles, ...paths] });
    return repository.save();
  };

/** Drops a file from its record. The file and its cached copy go once that is stored; failing that, at the next start. */
export const dropFile =
  <T>(path: string, change: Thunk<Outcome<T>>): Thunk<Promise<Outcome<T>>> =>
  async (dispatch, _, { repository, files }) => {
    await dispatch(markPending(path));
    const changed = dispatch(change);
    if (changed.ok && (await repository.save()))
      await Promise.allSettled([files.remove(path), files.remove(CACHE + path)]);
    return changed;
  };

/** Removes the pending files that neither their record nor its history names. When in doubt, a file stays. */
export const removeStrayFiles =
  (paths: string[]): Thunk<Promise<void>> =>
  async (_, __, { repository, files }) => {
    if (paths.length === 0) return;
    for (const path of paths) {
      const owner = ownerOf(path);
      if (!owner) continue;
      const record = await repository.read(owner.collection, owner.id);
      const history = await repository.documents.read(historyKey(owner.id), historySchema);
      const stray = record.ok
        ? (history.ok || history.fault === 'missing') && !JSON.stringify([record, history]).includes(path)
        : record.fault === 'missing';
      if (stray) await Promise.allSettled([files.remove(path)]);
    }
    repository.amendManifest({
      pendingFiles: repository.manifest.pendingFiles.filter((path) => !paths.includes(path)),
    });
    await repository.save();
  };
