import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

/** Two fields side by side, equally wide. */
export function Pair({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{left}</View>
      <View style={styles.half}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
