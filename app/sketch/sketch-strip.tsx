import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MarksView } from '@/components/canvas/marks-view';
import { StoredImage } from '@/components/records/stored-image';
import { useRecord } from '@/components/records/use-record';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { fitViewport } from '@/lib/figure/core/viewport';
import { clamp, photoBounds } from '@/lib/figure/photo';
import { sketchFigure } from '@/lib/figure/sketch';

/** What the editor needs of the window's height. The picture gets the rest, within its limits. */
const EDITOR_HEIGHT = 620;
const [LOWEST, HIGHEST, WIDEST] = [64, 150, 200];
/** Shrinks the lines and labels with the picture. */
const ZOOM = 0.6;

/** The sketch that a piece is being drawn from, with its lengths. A tap opens it. */
export function SketchStrip({ sketchId }: { sketchId: string }): ReactNode {
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const { record: sketch } = useRecord('sketches', sketchId);
  if (!sketch) return null;
  const scale = Math.min(
    clamp(window.height - EDITOR_HEIGHT, LOWEST, HIGHEST) / sketch.heightPx,
    WIDEST / sketch.widthPx,
  );
  const [width, height] = [sketch.widthPx * scale, sketch.heightPx * scale];
  const view = fitViewport(photoBounds(sketch), { width: width / ZOOM, height: height / ZOOM }, 0);
  const lengths = sketch.strokes.flatMap(({ label }) => label ?? []).join(' · ');
  return (
    <Tap
      label="Show the sketch"
      onPress={() => navigation.navigate('SketchPad', { sketchId }, { pop: false })}
      style={styles.strip}
    >
      <View style={{ width, height }}>
        <StoredImage
          path={sketch.photoUri}
          label="Photo"
          fit="fill"
          style={{ position: 'absolute', width, height }}
        />
        <MarksView marks={sketchFigure(sketch, view).marks} frame={view} zoom={ZOOM} />
      </View>
      <View style={styles.lengths}>
        <Words as="caption">Sketch</Words>
        <Words as="detail" tone="text" numberOfLines={2}>
          {lengths || 'No lengths yet'}
        </Words>
      </View>
      <Icon name="chevron-right" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.md,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
  lengths: { flex: 1 },
});
