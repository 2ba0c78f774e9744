import { isValid, parse } from 'date-fns';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import {
  CAMERA_REFUSED,
  type PhotoDevice,
  type PhotoSource,
  type PickedPhoto,
} from '@/lib/data/storage/devices';
import { accept, refuse } from '@/lib/model/outcome';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

const FAILED: Record<PhotoSource, string> = {
  camera: 'The camera could not be opened. You can still choose a photo from the library.',
  library: 'No photo could be taken from the library. Choose a JPEG or PNG, or use the camera.',
};

function toPicked({ uri, exif }: ImagePickerAsset): PickedPhoto {
  const taken = parse(String(exif?.DateTimeOriginal), 'yyyy:MM:dd HH:mm:ss', new Date());
  return { uri, takenAt: isValid(taken) ? taken.toISOString() : undefined };
}

/** The library's picker needs no permission. The camera does, and iOS rejects instead of asking for it. */
export const pickPhoto: PhotoDevice['pick'] = async (source, most) => {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return refuse(CAMERA_REFUSED);
    const { assets } = await (source === 'camera'
      ? launchCameraAsync(OPTIONS)
      : launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: most > 1, selectionLimit: most }));
    return accept((assets ?? []).map(toPicked));
  } catch {
    return refuse(FAILED[source]);
  }
};

export const recoverPhotos: PhotoDevice['recover'] = async () => {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(toPicked) : [];
};
