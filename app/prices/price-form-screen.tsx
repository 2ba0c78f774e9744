import type { ReactNode } from 'react';

export function PriceFormScreen(): ReactNode {
  return null;
}
