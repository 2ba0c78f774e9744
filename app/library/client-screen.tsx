import type { ReactNode } from 'react';

export function ClientScreen(): ReactNode {
  return null;
}
