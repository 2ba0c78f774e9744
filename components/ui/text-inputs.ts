import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;
