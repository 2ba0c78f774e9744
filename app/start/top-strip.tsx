import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = { strip: ReactNode; children: ReactNode };

/**
 * Puts a strip under the status bar. The pages keep the whole screen and take the strip as safe area, because
 * keyboard avoidance misjudges a page that starts lower down.
 */
export function TopStrip({ strip, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [measured, setMeasured] = useState(0);
  const { top, left, right } = insets;
  return (
    <View style={styles.fill}>
      <View
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
        style={[styles.strip, { top, left, right }]}
      >
        {strip}
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: top + measured }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, strip: { position: 'absolute', zIndex: 1 } });
