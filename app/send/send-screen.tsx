import type { ReactNode } from 'react';

export function SendScreen(): ReactNode {
  return null;
}
