import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { useUncovered } from '../sheets/sheet-stack';

/**
 * With no field in focus, Android gives Enter to the first button, so a meter in keyboard mode would press Go back.
 * This holds the focus while no number field does, and drops the keys.
 */
export function KeyCatcher({ hasKeypad }: { hasKeypad: boolean }): ReactNode {
  const input = useRef<TextInput>(null);
  const uncovered = useUncovered();
  const needed = useIsFocused() && !(hasKeypad && uncovered) && Platform.OS === 'android';
  useEffect(() => {
    if (needed) input.current?.focus();
  }, [needed, uncovered]);
  return (
    needed && (
      <TextInput
        ref={input}
        testID="key-catcher"
        aria-hidden
        value=""
        caretHidden
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        style={styles.unseen}
      />
    )
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
