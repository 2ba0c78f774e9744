import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, tint } from '@/constants/theme';
import { watchBackKey } from '@/lib/device/input/back-key';

import { EnclosingSheet, useStackedSheet } from './sheet-stack';
import { IconButton } from '../ui/button';
import { Words } from '../ui/words';

/** `bar` holds buttons that stay in view while the rest scrolls. */
type Props = { title: string; onClose: () => void; bar?: ReactNode; children: ReactNode };

/**
 * Covers its parent from the bottom, so place it after the `Page`. It is no `Modal`, because iOS will not open
 * a picker or the share sheet while one is closing.
 */
export function Sheet({ title, onClose, bar, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const onTop = useStackedSheet(id);
  useEffect(() => (onTop ? watchBackKey(onClose) : undefined), [onTop, onClose]);
  useLayoutEffect(() => {
    // Keyboard avoidance hears only of a keyboard that opens later, so one that is up would hide the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.veil, { paddingTop: top + space.lg }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.head}>
          <Words as="title" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Words>
          <IconButton icon="x" tone="textSoft" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <EnclosingSheet value={id}>{children}</EnclosingSheet>
        </ScrollView>
        {bar && <View style={styles.bar}>{bar}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: tint.veil },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    borderTopLeftRadius: size.corner,
    borderTopRightRadius: size.corner,
    backgroundColor: tint.page,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  title: { flex: 1 },
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderTopWidth: size.hairline,
    borderColor: tint.rule,
  },
  content: { padding: space.md, paddingTop: space.sm, gap: space.sm + space.xs },
});
