import type { ReactNode } from 'react';

export function LaserScreen(): ReactNode {
  return null;
}
