import type { ReactNode } from 'react';

export function QuoteScreen(): ReactNode {
  return null;
}
