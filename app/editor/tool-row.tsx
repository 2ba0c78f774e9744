import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { Tool } from '@/lib/editor/state';

import type { Send } from './use-editor';

const TOOLS: { label: string; icon: IconName; tool: Tool }[] = [
  { label: 'Select', icon: 'mouse-pointer', tool: { name: 'select' } },
  { label: 'Line', icon: 'minus', tool: { name: 'line' } },
  { label: 'Arc', icon: 'rotate-cw', tool: { name: 'arc' } },
  { label: 'Dimension', icon: 'maximize-2', tool: { name: 'dimension', cornerIds: [] } },
  { label: 'Cut-out', icon: 'square', tool: { name: 'cutout', kind: 'sink-and-tap' } },
  { label: 'Seam', icon: 'scissors', tool: { name: 'seam' } },
  { label: 'Delete', icon: 'trash-2', tool: { name: 'delete' } },
];

type Props = { inHand: Tool['name']; send: Send };

export const ToolRow = memo(function ToolRow({ inHand, send }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.row}>
      {TOOLS.map(({ label, icon, tool }) => {
        const on = tool.name === (inHand === 'legs' || inHand === 'stretches' ? 'select' : inHand);
        return (
          <Tap
            key={label}
            role="radio"
            label={label}
            aria-checked={on}
            onPress={() => send({ type: 'tool', tool })}
            style={[styles.tool, on && styles.on]}
          >
            <Icon name={icon} size={17} tone={on ? 'onInk' : 'text'} />
            <Words as="detail" tone={on ? 'onInk' : 'text'} maxFontSizeMultiplier={1} style={styles.label}>
              {label}
            </Words>
          </Tap>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: tint.page,
    borderBottomWidth: size.hairline,
    borderColor: tint.rule,
  },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: size.corner - 2,
  },
  on: { backgroundColor: tint.ink },
  label: { fontSize: 11, lineHeight: 13 },
});
