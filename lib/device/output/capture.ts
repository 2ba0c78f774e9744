import { toByteArray } from 'base64-js';
import { PixelRatio, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Scene } from '@/lib/figure/core/marks';

import { createQueue } from './queue';

/** A larger view can come out blank on iOS. A photo makes a heavy PNG, so it is kept smaller. */
const LONG_SIDE_PX = { drawing: 2048, photo: 1400 };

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

const enqueue = createQueue(30_000);
let host: ((request: CaptureRequest | undefined) => void) | undefined;
let requests = 0;

/** Only a mounted view can be captured, so the root keeps one host for all scenes. Returns its undoing. */
export function hostCaptures(show: NonNullable<typeof host>): () => void {
  host = show;
  return () => (host = undefined);
}

export const capturePng = (scene: Scene, photoUri?: string): Promise<Uint8Array> =>
  enqueue(async () => {
    // The view is sized in points for the pixels wanted: view-shot's own sizes differ by platform.
    const pixels = LONG_SIDE_PX[scene.photo ? 'photo' : 'drawing'];
    const zoom = pixels / PixelRatio.get() / Math.max(scene.frame.width, scene.frame.height);
    const id = ++requests;
    try {
      const view = await new Promise<View>((ready, failed) =>
        host?.({ id, scene, photoUri, zoom, ready, failed }),
      );
      return toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
    } finally {
      if (id === requests) host?.(undefined);
    }
  });
