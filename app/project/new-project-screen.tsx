import type { ReactNode } from 'react';

export function NewProjectScreen(): ReactNode {
  return null;
}
