import { File, Paths } from 'expo-file-system';
import type { ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';

type Size = { width: number; height: number };

const AT_START = {
  /** What the user answers when asked for the camera. */
  allowCamera: true,
  granted: false,
  cancel: false,
  /** The upright size of the next photo. */
  size: { width: 4032, height: 3024 },
  pending: null as ImagePickerResult | { code: string; message: string } | null,
  /** Native images and contexts that have not been released. */
  held: 0,
};

export const camera = { ...AT_START };
export const resetCamera = (): void => void Object.assign(camera, AT_START);

/** The picker reports no size, as it may, and iOS keeps a library photo as HEIC. */
export function pickerResult(count: number): ImagePickerResult {
  const assets = Array.from({ length: count }, (_, at) => ({
    uri: `${Paths.cache.uri}ImagePicker/${at}.${Platform.OS === 'ios' ? 'heic' : 'jpeg'}`,
    width: 0,
    height: 0,
    exif:
      at === 0 ? { DateTimeOriginal: '2026:12:24 10:30:00' } : { DateTimeOriginal: '0000:00:00 00:00:00' },
  }));
  return camera.cancel ? { canceled: true, assets: null } : { canceled: false, assets };
}

export const fakeImagePicker = {
  async requestCameraPermissionsAsync(): Promise<{ granted: boolean }> {
    camera.granted = camera.allowCamera;
    return { granted: camera.granted };
  },
  async launchCameraAsync(): Promise<ImagePickerResult> {
    // Android asks by itself; iOS rejects instead.
    if (!(Platform.OS === 'ios' ? camera.granted : camera.allowCamera))
      throw new Error('Missing camera permission');
    return pickerResult(1);
  },
  /** The user picks 30 if allowed to. */
  launchImageLibraryAsync: async (options: ImagePickerOptions): Promise<ImagePickerResult> =>
    pickerResult(options.allowsMultipleSelection ? Math.min(30, options.selectionLimit || 30) : 1),
  async getPendingResultAsync(): Promise<typeof camera.pending> {
    const { pending } = camera;
    camera.pending = null;
    return Platform.OS === 'android' ? pending : null;
  },
};

function hold(): { release: () => void } {
  camera.held++;
  return { release: () => void camera.held-- };
}

/** Like the real one, it stretches when given both sides, and enlarges a small image. */
function manipulate(uri: string): object {
  let { size } = camera;
  const save =
    (saved: Size) =>
    async ({ format }: { format: string }) => {
      const file = new File(Paths.cache, `ImageManipulator/result.${format}`);
      file.create({ intermediates: true });
      file.write(`${format} ${saved.width}x${saved.height}`);
      return { uri: file.uri, ...saved };
    };
  return {
    ...hold(),
    resize({ width, height }: Partial<Size>) {
      const ratio = size.width / size.height;
      size = {
        width: Math.round(width ?? (height ?? 0) * ratio),
        height: Math.round(height ?? (width ?? 0) / ratio),
      };
    },
    async renderAsync() {
      if (uri.endsWith('.txt')) throw new Error('Could not load the image');
      return { ...hold(), ...size, saveAsync: save(size) };
    },
  };
}

export const fakeImageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
