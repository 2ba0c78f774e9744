import { dot, towards } from '@/lib/geometry/point';
import type { Piece } from '@/lib/model/piece';

import type { SolvedSide } from './shapes';
import { solveOutline } from './solve/solve-outline';
import { nearlyParallel } from './solve/traverse';

/** The measured sides in which a wrong number would leave this gap: those that run along it, or failing that, nearest to it. */
export function gapSuspects(piece: Piece): SolvedSide[] {
  const { sides, gap } = solveOutline(piece);
  if (!gap) return [];
  const way = towards(gap.from, gap.to);
  const measured = sides.filter(({ segment }) => segment.measuredMm !== undefined);
  const parallel = measured.filter(({ from, to }) => nearlyParallel(towards(from, to), way));
  const lean = ({ from, to }: SolvedSide): number => Math.abs(dot(towards(from, to), way));
  return parallel.length > 0 ? parallel : measured.sort((a, b) => lean(b) - lean(a));
}
