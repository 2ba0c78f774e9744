import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyCatcher } from '@/components/measure/key-catcher';
import { NumberPad } from '@/components/measure/number-pad';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import type { IconName } from '@/components/ui/icon';
import { FaultText, Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { panelOf } from '@/lib/editor/reducer';

import { ToolRow } from './tool-row';
import { useShownEditor, type Send } from './use-editor';

/** Every keypad has one row above its keys, so the drawing keeps still. A hint alone gives the drawing the room. */
export function EditorPanel({ send }: { send: Send }): ReactNode {
  const editor = useShownEditor();
  const { pad, hint, chips, button } = panelOf(editor);
  const row = (
    <View style={styles.row}>
      <View
        role={chips?.label ? 'radiogroup' : undefined}
        aria-label={chips?.label}
        style={[styles.row, styles.chips]}
      >
        {chips?.options.map(({ label, on }) => (
          <Control key={label} label={label} on={on} send={send} />
        ))}
        {pad && hint ? (
          <Words as="detail" style={styles.chips}>
            {hint}
          </Words>
        ) : null}
      </View>
      {button && <Control label={button.label} icon={button.icon as IconName} send={send} />}
    </View>
  );
  return (
    <>
      <ToolRow inHand={editor.tool.name} send={send} />
      <View style={styles.panel}>
        {pad ? (
          <NumberPad pad={pad} typing={editor.typing} send={send}>
            {row}
          </NumberPad>
        ) : (
          <>
            <Words tone="textSoft" role="status" maxFontSizeMultiplier={1.2} style={styles.hint}>
              {hint}
            </Words>
            <FaultText>{editor.typing.fault}</FaultText>
            {row}
          </>
        )}
      </View>
      <KeyCatcher hasKeypad={pad !== undefined} />
    </>
  );
}

type ControlProps = { label: string; on?: boolean; icon?: IconName; send: Send };

const Control = memo(function Control({ label, on, icon, send }: ControlProps): ReactNode {
  const press = (): void => send({ type: 'press', label });
  return icon ? (
    <IconButton label={label} icon={icon} onPress={press} style={styles.button} />
  ) : (
    <Chip label={label} role={on === undefined ? 'button' : 'radio'} on={on} onPress={press} />
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingHorizontal: 12, paddingVertical: space.sm },
  hint: { minHeight: size.touch, textAlignVertical: 'center', paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touch },
  chips: { flex: 1 },
  button: { borderWidth: size.hairline, borderColor: tint.rule, borderRadius: size.corner },
});
