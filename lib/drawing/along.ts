import type { Point } from '@/lib/geometry/point';
import { fractionAt, lengthOf, type Span } from '@/lib/geometry/span';
import type { Along } from '@/lib/model/work';

import type { SolvedSide } from './shapes';

// A splash is measured along its wall, so on an arc these distances follow the curve and not the chord.

/** The side as measured that an edge belongs to: for the edges of a notched side, the whole of it. */
export const wholeOf = (side: SolvedSide): SolvedSide => side.whole ?? side;

export const fromFirstCorner = (side: Span, { alongMm, fromEnd }: Along): number =>
  fromEnd ? lengthOf(side) - alongMm : alongMm;

/** How far from a side's first corner the foot of a point lies. */
export const alongWall = (side: Span, point: Point): number => fractionAt(side, point) * lengthOf(side);
