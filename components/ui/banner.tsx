import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tint } from '@/constants/theme';

import { Tap } from './tap';
import { Words } from './words';

type Props = { text: string; fault?: boolean; action?: { label: string; onPress: () => void } };

/** A state that the user should know of, with the one thing to do about it. */
export function Banner({ text, fault, action }: Props): ReactNode {
  const tone = fault ? 'fault' : 'ink';
  return (
    <View role={fault ? 'alert' : 'status'} style={[styles.banner, fault && styles.fault]}>
      <Words as="detail" tone={fault ? 'fault' : 'text'} style={styles.text}>
        {text}
      </Words>
      {action && (
        <Tap {...action} once style={styles.action}>
          <Words as="control" tone={tone} style={styles.link}>
            {action.label}
          </Words>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: tint.wash,
  },
  fault: { backgroundColor: tint.faultWash },
  text: { flex: 1, paddingVertical: space.sm },
  action: { justifyContent: 'center', maxWidth: '45%' },
  link: { textDecorationLine: 'underline' },
});
