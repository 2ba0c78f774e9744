import { tint } from '@/constants/theme';
import type { SendingDevices } from '@/lib/data/sending/devices';
import { toSvg } from '@/lib/documents/svg';
import { heightOf, widthOf } from '@/lib/geometry/box';

import { pixelsPerUnit } from './capture-size';

/** A browser draws a scene without mounting it. view-shot's html2canvas would copy the whole page first. */
export const hostCaptures = (): void => {};

async function loadImage(src: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  return image;
}

export const capturePng: SendingDevices['capturePng'] = async (scene, photoUri) => {
  const { frame, marks, photo } = scene;
  const scale = pixelsPerUnit(scene);
  const canvas = new OffscreenCanvas(Math.round(frame.width * scale), Math.round(frame.height * scale));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = tint.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale, scale);
  if (photo && photoUri) {
    const { box } = photo;
    context.drawImage(await loadImage(photoUri), box.minX, box.minY, widthOf(box), heightOf(box));
  }
  const drawing = await loadImage(`data:image/svg+xml,${encodeURIComponent(toSvg(marks, frame).markup)}`);
  context.drawImage(drawing, 0, 0, frame.width, frame.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
};
