import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VectorPicture } from '@/lib/device/output/vector-picture';
import type { Mark } from '@/lib/figure/core/marks';
import type { Frame } from '@/lib/figure/core/viewport';

type Props = {
  marks: readonly Mark[];
  frame: Frame;
  /** Names the picture to a screen reader. */
  label?: string;
  /** Shows the frame this many times its size. */
  zoom?: number;
};

export function MarksView({ marks, frame: { width, height }, label, zoom = 1 }: Props): ReactNode {
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={styles.untouchable}>
      <VectorPicture
        marks={marks}
        width={width * zoom}
        height={height * zoom}
        viewBox={`0 0 ${width} ${height}`}
      />
    </View>
  );
}

// Touches belong to the canvas beneath, which finds what was hit in tested code.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none', userSelect: 'none' } });
