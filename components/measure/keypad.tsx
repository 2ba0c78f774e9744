import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, tint } from '@/constants/theme';

import { Icon, type IconName } from '../icon';
import { Tap } from '../tap';
import { Words } from '../words';

// Columns, top to bottom. On a short phone a row is given back to the drawing.
const TALL = [
  ['7', '4', '1', 'sign'],
  ['8', '5', '2', '0'],
  ['9', '6', '3', '.'],
  ['erase', 'previous', 'next'],
];
const SHORT = [
  ['7', '4', '1'],
  ['8', '5', '2'],
  ['9', '6', '3'],
  ['erase', '0', '.'],
  ['previous', 'next'],
];
const SHORT_BELOW = 720;

const NAMED: Record<string, { label: string; icon?: IconName; face?: string }> = {
  sign: { label: 'Plus or minus', face: '±' },
  '.': { label: 'Decimal point' },
  erase: { label: 'Backspace', icon: 'delete' },
  previous: { label: 'Previous', icon: 'chevron-left' },
};

type Props = { nextLabel: string; onKey: (key: string) => void };

export const Keypad = memo(function Keypad({ nextLabel, onKey }: Props): ReactNode {
  const short = useWindowDimensions().height < SHORT_BELOW;
  return (
    <View style={styles.pad}>
      {(short ? SHORT : TALL).map((column) => (
        <View key={column[0]} style={styles.column}>
          {column.map((key) => {
            const next = key === 'next';
            const { label, icon, face } = NAMED[key] ?? { label: next ? nextLabel : key };
            return (
              <Tap
                key={key}
                label={label}
                onPress={() => onKey(key)}
                style={[styles.key, !short && styles.tallKey, next && styles.next]}
              >
                {icon ? (
                  <Icon name={icon} tone="text" />
                ) : (
                  <Words
                    as="item"
                    tone={next ? 'onInk' : 'text'}
                    maxFontSizeMultiplier={1.2}
                    style={!next && styles.digit}
                  >
                    {face ?? (next ? nextLabel : key)}
                  </Words>
                )}
              </Tap>
            );
          })}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: 6 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.corner,
    borderWidth: size.hairline,
    borderColor: tint.hairline,
    backgroundColor: tint.surface,
  },
  tallKey: { minHeight: 48 },
  next: { flexGrow: 1, backgroundColor: tint.ink, borderColor: tint.ink },
  digit: { fontSize: 25, lineHeight: 32 },
});
