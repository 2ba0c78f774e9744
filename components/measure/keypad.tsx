import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, tint } from '@/constants/theme';
import type { PadEvent } from '@/lib/editor/typing';

import { createRollover, type Rollover } from './rollover';
import { Icon, type IconName } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Words } from '../ui/words';

// Columns, top to bottom. On a short phone a row is given back to the drawing.
const TALL = [
  ['7', '4', '1', 'spare'],
  ['8', '5', '2', '0'],
  ['9', '6', '3', '.'],
  ['erase', 'previous', 'next'],
];
const SHORT = [
  ['7', '4', '1'],
  ['8', '5', '2'],
  ['9', '6', '3'],
  ['erase', '0', '.'],
  ['spare', 'previous', 'next'],
];
const SHORT_BELOW = 720;

const NAMED: Record<string, { label: string; icon?: IconName }> = {
  '.': { label: 'Decimal point' },
  erase: { label: 'Backspace', icon: 'delete' },
  previous: { label: 'Previous', icon: 'chevron-left' },
};

export const SIGN_LABEL = 'Plus or minus';

type Props = { nextLabel: string; spareLabel?: string; send: (event: PadEvent) => void };

export const Keypad = memo(function Keypad({ nextLabel, spareLabel, send }: Props): ReactNode {
  const short = useWindowDimensions().height < SHORT_BELOW;
  const words: Record<string, string | undefined> = { next: nextLabel, spare: spareLabel };
  const rollover = useMemo(() => createRollover((key) => send({ type: 'key', key })), [send]);
  return (
    <View {...rollover.touches} style={styles.pad}>
      {(short ? SHORT : TALL).map((column) => (
        <View key={column[0]} style={styles.column}>
          {column.map((name) => (
            <Key key={name} name={name} word={words[name]} short={short} rollover={rollover} />
          ))}
        </View>
      ))}
    </View>
  );
});

type KeyProps = { name: string; word?: string; short: boolean; rollover: Rollover };

const Key = memo(function Key({ name, word, short, rollover }: KeyProps): ReactNode {
  if (name === 'spare' && !word) return <View style={styles.blank} />;
  const next = name === 'next';
  const { label = word ?? name, icon } = NAMED[name] ?? {};
  const face = word === SIGN_LABEL ? '±' : (word ?? name);
  return (
    <Tap
      label={label}
      ref={(key) => rollover.attach(name, key)}
      once={name === 'spare'}
      onPress={() => rollover.press(name)}
      style={[styles.key, !short && styles.tallKey, next && styles.next]}
    >
      {icon ? (
        <Icon name={icon} tone="text" />
      ) : (
        <Words
          as="control"
          tone={next ? 'onInk' : face.length > 1 ? 'ink' : 'text'}
          maxFontSizeMultiplier={1}
          style={face.length === 1 ? styles.digit : (!next || face.length > 5) && styles.word}
        >
          {face}
        </Words>
      )}
    </Tap>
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
  blank: { height: size.touch },
  tallKey: { minHeight: 48 },
  next: { flexGrow: 1, backgroundColor: tint.ink, borderColor: tint.ink },
  word: { fontSize: 14, lineHeight: 17, textAlign: 'center' },
  // Newsreader's numerals sit high on their line.
  digit: { fontSize: 25, lineHeight: 32, paddingTop: 5 },
});
