import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ToolButton, ToolStrip } from '@/components/ui/tool-strip';
import type { Tool } from '@/lib/editor/state';

import { useShownEditor, type Send } from './use-editor';

const TOOLS: { label: string; icon: IconName; tool: Tool }[] = [
  { label: 'Select', icon: 'mouse-pointer', tool: { name: 'select' } },
  { label: 'Line', icon: 'minus', tool: { name: 'line' } },
  { label: 'Arc', icon: 'rotate-cw', tool: { name: 'arc' } },
  { label: 'Dimension', icon: 'maximize-2', tool: { name: 'dimension', cornerIds: [] } },
  { label: 'Cut-out', icon: 'square', tool: { name: 'cutout' } },
  { label: 'Seam', icon: 'scissors', tool: { name: 'seam' } },
  { label: 'Delete', icon: 'trash-2', tool: { name: 'delete' } },
];

/** A phone on its side has no room for the tools above the keypad, but has in its header. */
const SIDEWAYS = { leastWidth: 600, mostHeight: 480 };

type Props = { inHeader?: boolean; send: Send };

/** Placed in both the header and the panel, and shown in one. */
export function ToolRow({ inHeader = false, send }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const { name } = useShownEditor().tool;
  if (inHeader !== (width >= SIDEWAYS.leastWidth && height <= SIDEWAYS.mostHeight)) return null;
  return (
    <Tools
      shown={name === 'legs' || name === 'stretches' ? 'select' : name}
      inHeader={inHeader}
      send={send}
    />
  );
}

const Tools = memo(function Tools({ shown, inHeader, send }: Props & { shown: Tool['name'] }): ReactNode {
  return (
    <ToolStrip role="radiogroup" inHeader={inHeader}>
      {TOOLS.map(({ label, icon, tool }) => (
        <ToolButton
          key={label}
          label={label}
          icon={icon}
          on={tool.name === shown}
          onPress={() => send({ type: 'tool', tool })}
        />
      ))}
    </ToolStrip>
  );
});
