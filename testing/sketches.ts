import type { Sketch, Stroke } from '@/lib/model/sketch';

export const straight = (x1: number, y1: number, x2: number, y2: number, label?: string): Stroke => ({
  points: [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ],
  label,
});

export const sketchOf = (strokes: Stroke[], widthPx = 2048, heightPx = 1536): Sketch => ({
  id: 'sketch',
  photoUri: 'sketches/sketch/photo.jpg',
  widthPx,
  heightPx,
  strokes,
  createdAt: '2027-01-06T09:00:00.000Z',
});
