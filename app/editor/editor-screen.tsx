import type { ReactNode } from 'react';

export function EditorScreen(): ReactNode {
  return null;
}
