import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { useUncovered } from '../sheets/sheet-stack';

/**
 * With no field in focus, Android gives Enter to the first button, so a meter in keyboard mode would press Go back.
 * Where a keypad is away or covered, this holds the focus and drops the keys.
 */
export function KeyCatcher(): ReactNode {
  const input = useRef<TextInput>(null);
  const uncovered = useUncovered();
  const needed = useIsFocused() && Platform.OS === 'android';
  useEffect(() => {
    if (needed && !TextInput.State.currentlyFocusedInput()) input.current?.focus();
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
