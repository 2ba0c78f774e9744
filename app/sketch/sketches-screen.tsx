import type { ReactNode } from 'react';

export function SketchesScreen(): ReactNode {
  return null;
}
