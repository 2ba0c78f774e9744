import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarksView } from '@/components/canvas/marks-view';
import { size, tint } from '@/constants/theme';
import { cutList, type Drawing } from '@/lib/parts/cut-list';
import { overviewFigure } from '@/lib/figure/sheet/overview';

const HEIGHT_PER_WIDTH = 0.64;

/** The whole job, dimensioned, as wide as its parent. */
export function Overview({ drawing }: { drawing: Drawing }): ReactNode {
  const [width, setWidth] = useState(0);
  const frame = { width, height: width * HEIGHT_PER_WIDTH };
  return (
    <View style={styles.paper} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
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
    aspectRatio: 1 / HEIGHT_PER_WIDTH,
    overflow: 'hidden',
    backgroundColor: tint.surface,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
});
