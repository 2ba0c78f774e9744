import type { ReactNode } from 'react';

export function SketchPadScreen(): ReactNode {
  return null;
}
