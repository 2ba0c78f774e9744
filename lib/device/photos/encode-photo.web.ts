import { tint } from '@/constants/theme';
import { JPEG_QUALITY, type PhotoDevice } from '@/lib/data/storage/devices';

/** The manipulator's web version resamples pixel by pixel in JavaScript, which takes seconds a photo. */
export const encodePhoto: PhotoDevice['encode'] = async (uri, longSidePx, format = 'jpeg') => {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, longSidePx / Math.max(bitmap.width, bitmap.height));
  const [widthPx, heightPx] = [bitmap.width, bitmap.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = tint.surface;
  context.fillRect(0, 0, widthPx, heightPx);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, widthPx, heightPx);
  bitmap.close();
  const image = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await image.arrayBuffer()), widthPx, heightPx };
};
