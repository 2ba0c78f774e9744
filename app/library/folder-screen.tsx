import type { ReactNode } from 'react';

export function FolderScreen(): ReactNode {
  return null;
}
