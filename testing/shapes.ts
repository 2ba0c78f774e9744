import type { Client } from '@/lib/model/client';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';

import { pieceOf, projectOfJob } from './jobs';

type Corner = [number, number];

export const ROSSI: Client = { id: 'client', name: 'Rossi', createdAt: '2027-01-06T09:00:00.000Z' };
export const DRAWN_ON = new Date(2027, 0, 6);

export const U_CORNERS: Corner[] = [
  [0, 0],
  [3000, 0],
  [3000, 1800],
  [2400, 1800],
  [2400, 600],
  [600, 600],
  [600, 1800],
  [0, 1800],
];

export const projectWith = (...pieces: Piece[]): Project => ({ ...projectOfJob('core-rectangle'), pieces });

export const sillWithEars = (): Piece =>
  pieceOf({
    name: 'Sill',
    outline: [
      [0, 0],
      [1300, 0],
      [1300, 30],
      [1260, 30],
      [1245, 250],
      [55, 250],
      [40, 30],
      [0, 30],
      [0, 0],
    ],
    measure: [{ side: 0, mm: 1300 }],
    sides: { 0: { edge: 'polished' }, 1: { edge: 'polished' }, 7: { edge: 'polished' } },
    corners: { 0: { radiusMm: 5 }, 1: { chamferMm: 8 } },
  });

/** A long top whose back steps round pillars. `sides` is a multiple of four. */
export function battlement(sides: number): Piece {
  const teeth = sides / 4 - 1;
  const back = Array.from({ length: teeth }, (_, tooth): Corner[] => {
    const [x, depth] = [250 * (teeth - tooth), 520 - 10 * (tooth % 4)];
    return [
      [x, 600],
      [x, depth],
      [x - 70, depth],
      [x - 70, 600],
    ];
  });
  const end = 250 * teeth + 180;
  return pieceOf({
    name: 'Counter',
    outline: [[0, 0], [end, 0], [end, 600], ...back.flat(), [0, 600], [0, 0]],
    sides: { 0: { edge: 'polished' } },
  });
}
