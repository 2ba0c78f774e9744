import type { Feature } from '@/lib/drawing/feature';
import { sideById } from '@/lib/drawing/station';
import type { Viewport } from '@/lib/figure/core/viewport';
import { editorFigure } from '@/lib/figure/editor/editor-figure';
import { findingMarks, toolMarks } from '@/lib/figure/editor/tool-marks';
import type { Labelled } from '@/lib/figure/labels/labeller';
import { boxOf, heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { line } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';

import type { Tool } from './state';

/** The empty sheet that an outline is tapped out on. It keeps still while the outline fits on it. */
const SHEET = line({ x: -200, y: 200 }, { x: 3200, y: -2200 });

const STEPS_ACROSS = 64;

/** To the nearest step, so that a correction of a few millimetres does not move the whole drawing. */
function steadied(box: Box): Box {
  const step = 2 ** Math.floor(Math.log2(Math.max(widthOf(box), heightOf(box), 1) / STEPS_ACROSS));
  const near = (mm: number): number => Math.round(mm / step) * step;
  return { minX: near(box.minX), minY: near(box.minY), maxX: near(box.maxX), maxY: near(box.maxY) };
}

export const isDrawing = ({ piece }: CutPiece, { name }: Tool): boolean =>
  (name === 'line' || name === 'arc') && !piece.closed;

export function boundsOf(cut: CutPiece, tool: Tool): Box {
  const { outline, sides, cutouts } = cut;
  const sheet = isDrawing(cut, tool) || sides.length === 0 ? [SHEET] : [];
  return steadied(boxOf([...outline.sides, ...sides, ...cutouts.flatMap(({ loop }) => loop), ...sheet]));
}

export function pieceFigure(cut: CutPiece, view: Viewport, tool: Tool, selected?: Feature): Labelled {
  const { sides } = cut.outline;
  // An outline that is still being drawn is not at fault for being open.
  const faults = cut.faults.filter(({ kind }) => kind !== 'open' || !isDrawing(cut, tool));
  const { marks, labels } = editorFigure(cut, view, { selected, findings: faults });
  const start = 'start' in tool && tool.start && sides.length === 0 ? [tool.start] : [];
  const held = 'cornerIds' in tool ? tool.cornerIds.flatMap((id) => sideById(sides, id)?.from ?? []) : start;
  return {
    marks: [
      ...marks,
      ...toolMarks(held, view),
      ...findingMarks('marked' in tool ? tool.marked : undefined, view),
    ],
    labels,
  };
}
