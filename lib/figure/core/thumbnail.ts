import { heightOf, widthOf } from '@/lib/geometry/box';
import { best } from '@/lib/geometry/loop';
import type { CutPiece } from '@/lib/parts/cut-piece';

import { drawPiece, extentOf } from './draw-piece';
import type { Mark } from './marks';
import { createPen } from './pen';
import { boxOfFrame } from './screen-spans';
import { fitViewport, type Frame } from './viewport';

export const THUMBNAIL: Frame = { width: 72, height: 52 };

const MARGIN = 5;
const WEIGHT = 0.65;

/** The largest piece, by which a job is known at a glance. */
export function thumbnailFigure(pieces: readonly CutPiece[], frame: Frame): Mark[] {
  const largest = best(pieces, (piece) => widthOf(extentOf(piece)) * heightOf(extentOf(piece)));
  if (!largest) return [];
  const pen = createPen(boxOfFrame(frame), WEIGHT);
  drawPiece(pen, fitViewport(extentOf(largest), frame, MARGIN), largest);
  return pen.marks();
}
