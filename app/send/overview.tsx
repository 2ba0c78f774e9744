import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MarksView } from '@/components/canvas/marks-view';
import { size, tint } from '@/constants/theme';
import { overviewFigure } from '@/lib/figure/sheet/overview';
import { cutList, type Drawing } from '@/lib/parts/cut-list';

const HEIGHT_PER_WIDTH = 0.64;
/** Of the window's height, so that it is seen whole on a phone held sideways. */
const MOST_HEIGHT = 0.52;

/** The whole job, dimensioned, as wide as its parent. */
export function Overview({ drawing }: { drawing: Drawing }): ReactNode {
  const [width, setWidth] = useState(0);
  const window = useWindowDimensions();
  const height = Math.min(window.width * HEIGHT_PER_WIDTH, window.height * MOST_HEIGHT);
  const frame = { width, height };
  return (
    <View
      style={[styles.paper, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <MarksView
          marks={overviewFigure(cutList(drawing), frame)}
          frame={frame}
          label="Rendering of the job"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    backgroundColor: tint.surface,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
});
