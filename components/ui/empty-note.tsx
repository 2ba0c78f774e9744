import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Words } from './words';

/** What an empty list says, with the button that fills it. */
export function EmptyNote({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.note}>
      <Words as="item" tone="textSoft" style={styles.text}>
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
  text: { textAlign: 'center' },
});
