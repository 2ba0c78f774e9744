import { memo, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ToolButton, ToolStrip } from '@/components/ui/tool-strip';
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
  const shown = inHand === 'legs' || inHand === 'stretches' ? 'select' : inHand;
  return (
    <ToolStrip role="radiogroup">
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
