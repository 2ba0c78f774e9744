import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, tint } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { useSinglePress } from './queued-events';
import { Tap } from './tap';
import { Words } from './words';

type StripProps = { role: 'radiogroup' | 'toolbar'; inHeader?: boolean; children: ReactNode };

/** The row of tools for a canvas. */
export function ToolStrip({ role, inHeader, children }: StripProps): ReactNode {
  return (
    <View role={role} aria-label="Tools" style={[styles.row, !inHeader && styles.strip]}>
      {children}
    </View>
  );
}

type Props = { label: string; icon: IconName; on?: boolean; onPress: () => void };

/** With `on` it is one of several to choose from; without, a plain button. */
export function ToolButton({ label, icon, on, onPress }: Props): ReactNode {
  const pressOnce = useSinglePress(onPress);
  const tone = on ? 'onInk' : 'text';
  return (
    <Tap
      role={on === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={on}
      once={on === undefined}
      onPress={on === undefined ? pressOnce : onPress}
      style={[styles.tool, on && styles.on]}
    >
      <Icon name={icon} size={17} tone={tone} />
      <Words as="detail" tone={tone} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  strip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: tint.page,
    borderBottomWidth: size.hairline,
    borderColor: tint.rule,
  },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: size.corner - 2,
  },
  on: { backgroundColor: tint.ink },
  label: { fontSize: 11, lineHeight: 13 },
});
