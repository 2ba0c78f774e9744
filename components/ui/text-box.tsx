import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { framedInput, space, tint } from '@/constants/theme';
import { SELECT_ON_FOCUS } from '@/lib/device/input/touch-props';

import { FaultText, Words } from './words';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'onFocus'> & { label: string; fault?: string };

/** A labelled input with its error beside it. */
export function TextBox({ label, fault, multiline, selectTextOnFocus, ...input }: TextBoxProps): ReactNode {
  return (
    <View style={styles.field}>
      <Words as="caption" aria-hidden>
        {label}
      </Words>
      <TextInput
        aria-label={label}
        multiline={multiline}
        returnKeyType={multiline ? undefined : 'done'}
        placeholderTextColor={tint.textFaint}
        maxFontSizeMultiplier={1.6}
        // Far enough past the limit for its message to show, and little enough for a draft to be stored.
        maxLength={LIMITS.textLength * 5}
        {...(selectTextOnFocus && SELECT_ON_FOCUS)}
        {...input}
        style={[styles.input, multiline && styles.tall, fault !== undefined && styles.wrong]}
      />
      <FaultText>{fault}</FaultText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { ...framedInput, padding: 12 },
  tall: { minHeight: 96, textAlignVertical: 'top' },
  wrong: { borderColor: tint.fault },
});

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;
