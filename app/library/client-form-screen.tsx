import type { ReactNode } from 'react';

export function ClientFormScreen(): ReactNode {
  return null;
}
