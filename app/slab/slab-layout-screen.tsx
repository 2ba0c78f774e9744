import type { ReactNode } from 'react';

export function SlabLayoutScreen(): ReactNode {
  return null;
}
