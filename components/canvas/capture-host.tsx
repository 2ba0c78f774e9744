import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { tint } from '@/constants/theme';
import { hostCaptures, type CaptureRequest } from '@/lib/device/output/capture';
import { heightOf, widthOf } from '@/lib/geometry/box';

import { MarksView } from './marks-view';

function CaptureView({
  scene: { frame, marks, photo },
  photoUri,
  zoom,
  ready,
  failed,
}: CaptureRequest): ReactNode {
  const view = useRef<View>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [photoIn, setPhotoIn] = useState(!photo);

  useEffect(() => {
    if (!laidOut || !photoIn) return;
    const drawn = requestAnimationFrame(() => view.current && ready(view.current));
    return () => cancelAnimationFrame(drawn);
  }, [laidOut, photoIn, ready]);

  const [width, height] = [frame.width * zoom, frame.height * zoom];
  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      onLayout={() => setLaidOut(true)}
      style={[styles.offScreen, { width, height, left: -2 * width }]}
    >
      {photo && (
        // Not an SVG image, which Android loads only once drawn and the browser's capture loses.
        <Image
          source={{ uri: photoUri }}
          resizeMode="stretch"
          fadeDuration={0}
          onLoad={() => setPhotoIn(true)}
          onError={() => failed(new Error('Its photo could not be loaded.'))}
          style={{
            position: 'absolute',
            left: photo.box.minX * zoom,
            top: photo.box.minY * zoom,
            width: widthOf(photo.box) * zoom,
            height: heightOf(photo.box) * zoom,
          }}
        />
      )}
      <MarksView marks={marks} frame={frame} zoom={zoom} />
    </View>
  );
}

/** Mounts, off screen, whichever scene is being turned into a PNG. */
export function CaptureHost(): ReactNode {
  const [request, setRequest] = useState<CaptureRequest>();
  useEffect(() => hostCaptures(setRequest), []);
  return request && <CaptureView key={request.id} {...request} />;
}

const styles = StyleSheet.create({
  offScreen: {
    position: 'absolute',
    top: 0,
    overflow: 'hidden',
    backgroundColor: tint.surface,
    pointerEvents: 'none',
  },
});
