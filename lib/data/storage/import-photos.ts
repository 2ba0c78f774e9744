import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import type { Thunk } from '../store';
import type { PhotoSource, PickedPhoto } from './devices';
import { noteLoose } from './loose-files';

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
    await dispatch(noteLoose(uri));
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
