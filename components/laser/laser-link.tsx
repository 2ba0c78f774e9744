import type { ReactNode } from 'react';

export function LaserLink(): ReactNode {
  return null;
}
