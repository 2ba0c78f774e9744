import type { View } from 'react-native';

import type { Point } from '@/lib/geometry/point';

export function watchWheel(view: View, onZoom: (factor: number, at: Point) => void): () => void {
  const element = view as unknown as HTMLElement;
  const listener = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    onZoom(Math.exp(-event.deltaY / 400), { x: event.clientX - left, y: event.clientY - top });
  };
  element.addEventListener('wheel', listener, { passive: false });
  return () => element.removeEventListener('wheel', listener);
}
