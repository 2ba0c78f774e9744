import { lruMemoize } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';

import type { Feature } from '@/lib/drawing/shapes';
import type { Viewport } from '@/lib/figure/core/viewport';
import { editorFigure } from '@/lib/figure/editor/editor-figure';
import { toolMarks } from '@/lib/figure/editor/tool-marks';
import type { Labelled } from '@/lib/figure/labels/drafter';
import { boxOf, heightOf, widthOf, type Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { line } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';

/** The empty sheet that an outline is tapped out on. It keeps still while the outline fits on it. */
const SHEET = line({ x: -200, y: 200 }, { x: 3200, y: -2200 });

const STEPS_ACROSS = 64;

/** To the nearest step, so that a correction of a few millimetres does not move the whole drawing. */
function steadied(box: Box): Box {
  const step = 2 ** Math.floor(Math.log2(Math.max(widthOf(box), heightOf(box), 1) / STEPS_ACROSS));
  const near = (mm: number): number => Math.round(mm / step) * step;
  return { minX: near(box.minX), minY: near(box.minY), maxX: near(box.maxX), maxY: near(box.maxY) };
}

export const boundsOf = ({ outline, sides, cutouts }: CutPiece, drawing: boolean): Box =>
  steadied(
    boxOf([
      ...outline.sides,
      ...sides,
      ...cutouts.flatMap(({ loop }) => loop),
      ...(drawing || sides.length === 0 ? [SHEET] : []),
    ]),
  );

/** `held` are the points that the tool in hand has been given. */
type Handling = { selected?: Feature; drawing: boolean; held: Point[] };

function draw(finished: CutPiece, view: Viewport, { selected, drawing, held }: Handling): Labelled {
  // An outline that is still being drawn is not at fault for being open.
  const faults = finished.faults.filter(({ kind }) => kind !== 'open' || !drawing);
  const { marks, labels } = editorFigure(finished, view, {
    selected,
    findings: [...faults, ...doubtsOf(finished)],
  });
  return { marks: [...marks, ...toolMarks(held, view)], labels };
}

/** A tap asks again for the figure on screen, to find its labels. */
export const pieceFigure = lruMemoize(draw, { equalityCheck: equal });
