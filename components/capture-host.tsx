import type { ReactNode } from 'react';

export function CaptureHost(): ReactNode {
  return null;
}
