import type { View } from 'react-native';

import type { Point } from '@/lib/geometry/point';

/** Phones zoom by pinching. */
export function watchWheel(_view: View, _onZoom: (factor: number, at: Point) => void): () => void {
  return () => {};
}
