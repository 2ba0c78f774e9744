import type { ReactNode } from 'react';

export function LaserBanner(): ReactNode {
  return null;
}
