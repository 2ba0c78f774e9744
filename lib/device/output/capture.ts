import { File, Paths } from 'expo-file-system';
import { PixelRatio, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Scene } from '@/lib/figure/core/marks';

import { pixelsPerUnit } from './capture-size';
import { createQueue } from './queue';

/** A scene for the host to mount, off screen, at `zoom` times its frame. */
export type CaptureRequest = {
  id: number;
  scene: Scene;
  photoUri?: string;
  zoom: number;
  /** Called once the view is laid out and its photo is in. */
  ready: (view: View) => void;
  failed: (error: Error) => void;
};

const inQueue = createQueue(30_000);
let host: ((request: CaptureRequest | undefined) => void) | undefined;
let requests = 0;

/** Only a mounted view can be captured, so the root keeps one host for all scenes. Returns its undoing. */
export function hostCaptures(show: NonNullable<typeof host>): () => void {
  host = show;
  return () => (host = undefined);
}

/** By way of a file, since decoding megabytes in JavaScript would freeze the screen. */
async function decodeBase64(base64: string): Promise<Uint8Array> {
  const file = new File(Paths.cache, 'capture.png');
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export const capturePng = (scene: Scene, photoUri?: string): Promise<Uint8Array> =>
  inQueue(async () => {
    // The view is sized in points for the pixels wanted: view-shot's own sizes differ by platform.
    const zoom = pixelsPerUnit(scene) / PixelRatio.get();
    const id = ++requests;
    try {
      const view = await new Promise<View>((ready, failed) =>
        host?.({ id, scene, photoUri, zoom, ready, failed }),
      );
      return await decodeBase64(await captureRef(view, { format: 'png', result: 'base64' }));
    } finally {
      if (id === requests) host?.(undefined);
    }
  });
