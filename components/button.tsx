import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { size, space, tint, type Tint } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { Words } from './words';

export type ButtonLook = 'filled' | 'outline' | 'quiet' | 'danger';

type Props = { label: string; onPress: () => void; disabled?: boolean; style?: StyleProp<ViewStyle> };

const TONES: Record<ButtonLook, Tint> = { filled: 'onInk', outline: 'text', quiet: 'ink', danger: 'fault' };

export function Button({
  look = 'outline',
  icon,
  grow,
  style,
  ...tap
}: Props & { look?: ButtonLook; icon?: IconName; grow?: boolean }): ReactNode {
  return (
    <Tap {...tap} style={[styles.button, styles[look], grow && styles.grow, style]}>
      {icon && <Icon name={icon} tone={look === 'outline' ? 'ink' : TONES[look]} size={17} />}
      <Words as="control" tone={TONES[look]} style={styles.label}>
        {tap.label}
      </Words>
    </Tap>
  );
}

export function IconButton({
  icon,
  tone,
  style,
  ...tap
}: Props & { icon: IconName; tone?: Tint }): ReactNode {
  return (
    <Tap {...tap} style={[styles.icon, style]}>
      <Icon name={icon} tone={tone} size={21} />
    </Tap>
  );
}

const framed = { borderWidth: size.hairline, borderColor: tint.rule, backgroundColor: tint.surface };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.corner,
  },
  filled: { backgroundColor: tint.ink },
  outline: framed,
  danger: framed,
  quiet: { justifyContent: 'flex-start', paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
