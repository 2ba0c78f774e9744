import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, type PhotoDevice } from '@/lib/data/storage/devices';

export const encodePhoto: PhotoDevice['encode'] = async (uri, longSidePx, format) => {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker may report a size of 0, so the decoded image is measured.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > longSidePx) {
      // Given both sides, the manipulator stretches.
      context.resize(image.width >= image.height ? { width: longSidePx } : { height: longSidePx });
      image = await context.renderAsync();
      held.push(image);
    }
    const saved = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, widthPx: saved.width, heightPx: saved.height };
  } finally {
    for (const object of held) object.release();
  }
};
