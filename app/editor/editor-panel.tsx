import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyCatcher } from '@/components/measure/key-catcher';
import { NumberPad } from '@/components/measure/number-pad';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import type { IconName } from '@/components/ui/icon';
import { FaultText, Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { panelOf } from '@/lib/editor/reducer';
import type { Chips } from '@/lib/editor/state';

import { ToolRow } from './tool-row';
import { useShownEditor, type Send } from './use-editor';

/** Every keypad has one row above its keys, so the drawing keeps still. A hint alone gives the drawing the room. */
export function EditorPanel({ send }: { send: Send }): ReactNode {
  const editor = useShownEditor();
  const { pad, hint, chips, chipsAbove, button } = panelOf(editor);
  const row = (
    <View style={styles.row}>
      {chips && <ChipRow {...chips} send={send} />}
      {pad && hint ? (
        <Words as="detail" style={styles.fill}>
          {hint}
        </Words>
      ) : null}
      {button && <Control label={button.label} icon={button.icon} send={send} />}
    </View>
  );
  return (
    <>
      <ToolRow send={send} />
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
            {chipsAbove?.map(
              (above, index) => above.options.length > 0 && <ChipRow key={index} {...above} send={send} />,
            )}
            {row}
            <KeyCatcher />
          </>
        )}
      </View>
    </>
  );
}

function ChipRow({ label, options, send }: Chips & { send: Send }): ReactNode {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={[styles.row, styles.fill]}>
      {options.map(({ run: _, ...chip }) => (
        <Control
          key={chip.label}
          {...chip}
          role={label ? 'radio' : chip.on === undefined ? 'button' : 'checkbox'}
          send={send}
        />
      ))}
    </View>
  );
}

type ControlProps = Omit<ComponentProps<typeof Chip>, 'onPress'> & { icon?: IconName; send: Send };

const Control = memo(function Control({ icon, send, ...chip }: ControlProps): ReactNode {
  const press = (): void => send({ type: 'press', label: chip.label });
  return icon ? (
    <IconButton label={chip.label} icon={icon} onPress={press} style={styles.button} />
  ) : (
    <Chip {...chip} onPress={press} />
  );
});

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: 12, paddingVertical: space.sm },
  hint: { minHeight: size.touch, textAlignVertical: 'center', paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touch },
  fill: { flexGrow: 1, flexShrink: 1 },
  button: { borderWidth: size.hairline, borderColor: tint.rule, borderRadius: size.corner },
});
