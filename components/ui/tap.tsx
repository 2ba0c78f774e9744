import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { size } from '@/constants/theme';
import { tick } from '@/lib/device/input/haptics';

import { holdTouches } from './touch-hold';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  label: string;
  onPress: () => void;
  /** A double tap counts as one: for a control that adds something, or whose place another takes. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: a role, a label, room for a thumb, and a sign that it was pressed. */
export function Tap({
  label,
  onPress,
  once,
  style,
  disabled,
  role = 'button',
  ...pressable
}: Props): ReactNode {
  const still = useReducedMotion();
  const screen = use(NavigationContext);
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        // A screen that has been left stays under the finger while the next one slides in.
        if (screen && !screen.isFocused()) return;
        tick();
        if (once) holdTouches();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.sunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
  sunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.35 },
});
