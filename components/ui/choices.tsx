import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { framed, tint } from '@/constants/theme';

import { Icon } from './icon';
import { Tap } from './tap';
import { useStable } from './use-stable';
import { Words } from './words';

export type Choice<T> = { value: T; label: string };

type Props<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChoose: (value: T) => void;
};

/** One of a few, side by side. The chosen one is filled. */
export function Choices<T>({ label, choices, value, onChoose }: Props<T>): ReactNode {
  const choose = useStable(onChoose);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          on={choice.value === value}
          onPress={() => choose(choice.value)}
        />
      ))}
    </View>
  );
}

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  on?: boolean;
  /** Leads on to details. */
  opens?: boolean;
};

export function Chip({ label, onPress, role, on, opens }: ChipProps): ReactNode {
  const press = useStable(onPress);
  return (
    <Tap
      label={label}
      onPress={press}
      role={role}
      aria-checked={on}
      style={[styles.chip, on && styles.on, opens && styles.opens]}
    >
      <Words
        as="control"
        tone={on ? 'onInk' : 'text'}
        maxFontSizeMultiplier={1.05}
        numberOfLines={opens ? 1 : 2}
        style={styles.label}
      >
        {label}
      </Words>
      {opens && <Icon name="chevron-right" size={14} tone={on ? 'onInk' : 'text'} />}
    </Tap>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },

  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    ...framed,
  },
  on: { backgroundColor: tint.ink, borderColor: tint.ink },
  opens: { flexDirection: 'row', alignItems: 'center', paddingLeft: 5 },
  label: { flexShrink: 1, fontSize: 16, lineHeight: 19, textAlign: 'center' },
});
