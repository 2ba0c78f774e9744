import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { framed, size, space, tint, type Tint } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { useSinglePress } from './queued-events';
import { Tap } from './tap';
import { useStable } from './use-stable';
import { Words } from './words';

export type ButtonLook = 'filled' | 'outline' | 'quiet' | 'danger';

type Props = { label: string; onPress: () => void; disabled?: boolean; style?: StyleProp<ViewStyle> };

const TONES: Record<ButtonLook, Tint> = { filled: 'onInk', outline: 'text', quiet: 'ink', danger: 'fault' };

type ButtonProps = Props & {
  look?: ButtonLook;
  icon?: IconName;
  grow?: boolean;
  once?: boolean;
  /** Shown in place of a label that its row makes plain. */
  word?: string;
};

export function Button({
  label,
  onPress,
  disabled,
  word,
  look = 'outline',
  icon,
  grow,
  once,
  style,
}: ButtonProps): ReactNode {
  const press = useSinglePress(onPress);
  return (
    <Tap
      label={label}
      onPress={press}
      once={once}
      disabled={disabled}
      style={[styles.button, styles[look], grow && styles.grow, style]}
    >
      {icon && <Icon name={icon} tone={look === 'outline' ? 'ink' : TONES[look]} size={17} />}
      <Words
        as="control"
        tone={TONES[look]}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {word ?? label}
      </Words>
    </Tap>
  );
}

export function IconButton({
  label,
  onPress,
  disabled,
  icon,
  tone,
  style,
}: Props & { icon: IconName; tone?: Tint }): ReactNode {
  const press = useStable(onPress);
  return (
    <Tap label={label} onPress={press} disabled={disabled} style={[styles.icon, style]}>
      <Icon name={icon} tone={tone} size={21} />
    </Tap>
  );
}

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
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
