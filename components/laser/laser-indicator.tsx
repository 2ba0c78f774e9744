import type { ReactNode } from 'react';

export function LaserIndicator(_: { onPress: () => void }): ReactNode {
  return null;
}
