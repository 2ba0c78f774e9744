import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { tint, type Tint } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  tone = 'ink',
  size = 20,
}: {
  name: IconName;
  tone?: Tint;
  size?: number;
}): ReactNode {
  return <Feather name={name} size={size} color={tint[tone]} aria-hidden />;
}

/** Ends a row that leads to another screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-right" tone="textFaint" size={17} />;
}
