import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { MeasurePad, type PadProps } from '@/components/measure/measure-pad';
import { useStable } from '@/components/ui/use-stable';
import { size, tint } from '@/constants/theme';

import type { Editor } from '../use-editor';

type Props = Omit<PadProps, 'ref' | 'startOn'> & {
  editor: Editor;
  /** A last, square control in the row of chips. */
  more?: { label: string; icon: IconName; onPress: () => void };
};

/** The keypad with one row of chips, so that every panel is as tall as the next and the drawing keeps still. */
export function EditorPad({ editor: { attachPad, commit, tool }, more, children, ...pad }: Props): ReactNode {
  const { label, icon } = more ?? {};
  const pressMore = useStable(() => commit() && more?.onPress());
  return (
    <MeasurePad {...pad} ref={attachPad} startOn={tool.name === 'select' ? tool.field : undefined}>
      <View style={styles.row}>
        <View style={styles.chips}>{children}</View>
        {label && icon && <IconButton label={label} icon={icon} onPress={pressMore} style={styles.more} />}
      </View>
    </MeasurePad>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, minHeight: size.touch },
  chips: { flex: 1, justifyContent: 'center' },
  more: { borderWidth: size.hairline, borderColor: tint.rule, borderRadius: size.corner },
});
