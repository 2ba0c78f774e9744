import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, tint } from '@/constants/theme';

import { LaserBanner } from '../laser/laser-banner';

/** What is being measured, with the keypad's panel below it, or beside it on a wide screen. */
export function PadLayout({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const beside = width >= size.wide || width > height;
  return (
    <>
      <LaserBanner />
      <View style={[styles.body, beside && styles.bodyBeside]}>
        {children}
        {panel && (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="always"
            style={[styles.panel, beside ? styles.panelBeside : styles.panelBelow]}
          >
            {panel}
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyBeside: { flexDirection: 'row' },
  // Scrolls only on a phone held sideways, when a message takes room.
  panel: { flexGrow: 0, flexShrink: 0, backgroundColor: tint.surface },
  panelBelow: { borderTopWidth: size.hairline, borderColor: tint.hairline },
  panelBeside: { width: 360, borderLeftWidth: size.hairline, borderColor: tint.rule },
});
