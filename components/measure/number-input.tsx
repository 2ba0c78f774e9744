import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, TextInput, View } from 'react-native';

import { serif, size, tint } from '@/constants/theme';
import { SELECT_WHOLE } from '@/lib/device/input/touch-props';
import type { NumberField, PadEvent } from '@/lib/editor/typing';

import { Words } from '../ui/words';

type Props = {
  field: Omit<NumberField<never>, 'enter' | 'spare'>;
  leading: boolean;
  active: boolean;
  /** Active, with nothing lying over it. */
  focused: boolean;
  typed?: string;
  flashing: boolean;
  send: (event: PadEvent) => void;
};

/** Android reports a numeric pad's Enter as it goes down, and again as it comes up. By then one more key may be down. */
const ENTER_ECHO_MS = Platform.OS === 'android' ? 300 : 0;

function changeBetween(before: string, after: string): PadEvent {
  let kept = 0;
  while (kept < before.length && before[kept] === after[kept]) kept++;
  return { type: 'text', erased: before.length - kept, added: after.slice(kept) };
}

/** A real text input, so that a hardware keyboard and a meter in keyboard mode work, with the system keyboard kept down. */
export function NumberInput({ field, leading, active, focused, typed, flashing, send }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const { label, caption, value, placeholder, unit, derived } = field;
  // A phone reports focus late. What was asked for here must not pull the keypad back from where it has gone since.
  const asked = useRef(false);
  useEffect(() => {
    if (focused === input.current?.isFocused()) return;
    if (focused) asked.current = true;
    if (focused) input.current?.focus();
    else input.current?.blur();
  }, [focused, field]);
  const focusChanged = (gained: boolean): void => {
    if (gained && !asked.current) send({ type: 'focus', label });
    asked.current = false;
  };
  const lastEnter = useRef({ time: 0, keysSince: 0 });
  const submit = (): void => {
    const echo = lastEnter.current.keysSince < 2 && Date.now() - lastEnter.current.time < ENTER_ECHO_MS;
    lastEnter.current = { time: echo ? 0 : Date.now(), keysSince: 0 };
    if (!echo) send({ type: 'key', key: 'next' });
  };
  // An input reports its whole text, and keeps an entered number until a render reaches it. So only the change is sent.
  const texts = useRef({ typed: '', reported: '' });
  useLayoutEffect(() => {
    texts.current.typed = typed ?? '';
  });
  const change = (text: string): void => {
    const { typed: known, reported } = texts.current;
    const addedToReported = text.slice(0, -1) === reported && text.length > known.length;
    texts.current = { typed: text, reported: text };
    lastEnter.current.keysSince += 1;
    send(changeBetween(addedToReported ? reported : known, text));
  };
  const shown = typed ?? value;
  const untouched = typed === undefined;
  return (
    <View style={[styles.field, leading && styles.leading]}>
      <Words
        as="caption"
        tone={active ? 'ink' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        aria-hidden
        style={styles.caption}
      >
        {caption ?? label}
      </Words>
      <View style={[styles.line, active && styles.activeLine]}>
        {flashing && <View testID="reading-flash" style={styles.flash} />}
        <TextInput
          {...SELECT_WHOLE}
          ref={input}
          aria-label={label}
          value={shown}
          placeholder={placeholder}
          placeholderTextColor={tint.textFaint}
          selection={active && untouched ? { start: 0, end: value.length } : undefined}
          selectionColor={tint.washDeep}
          showSoftInputOnFocus={false}
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
          contextMenuHidden
          submitBehavior="submit"
          blurOnSubmit={false}
          maxFontSizeMultiplier={1.1}
          onFocus={() => focusChanged(true)}
          onBlur={() => focusChanged(false)}
          onChangeText={change}
          onSubmitEditing={submit}
          style={[
            styles.input,
            styles.number,
            leading && styles.leadingNumber,
            active && styles.activeInput,
            derived && untouched && styles.derived,
          ]}
        />
        {shown !== '' && (leading || unit === '°') && (
          // An unseen copy of the number puts the unit right after it.
          <View aria-hidden style={styles.unit}>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={[styles.number, leading && styles.leadingNumber, styles.unseen]}
            >
              {shown}
            </Text>
            <Words
              as={unit === '°' ? 'item' : 'detail'}
              tone="textSoft"
              maxFontSizeMultiplier={1.1}
              style={unit === 'mm' && styles.mm}
            >
              {unit}
            </Words>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  leading: { flex: 2 },
  caption: { letterSpacing: 0.8 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: size.hairline,
    borderColor: tint.rule,
  },
  activeLine: { borderColor: tint.ink },
  flash: { position: 'absolute', inset: 0, backgroundColor: tint.washDeep },
  input: {
    flex: 1,
    minWidth: 0,
    height: size.touch,
    padding: 0,
    paddingTop: 4,
    color: tint.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Keeps the text above the flash in a browser.
    position: 'relative',
  },
  number: { fontFamily: serif.regular, fontSize: 20 },
  unit: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  unseen: { opacity: 0 },
  mm: { marginLeft: 5, marginTop: 10 },
  leadingNumber: { fontFamily: serif.bold, fontSize: 32 },
  activeInput: { color: tint.ink },
  derived: { color: tint.textFaint },
});
