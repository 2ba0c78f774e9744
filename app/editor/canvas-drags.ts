import type { Drag } from '@/components/canvas/canvas-gestures';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { moveCutout } from '@/lib/drawing/edits/cutouts';
import { moveCorner } from '@/lib/drawing/edits/outline';
import type { Feature } from '@/lib/drawing/shapes';
import { snapDraggedCorner } from '@/lib/drawing/snap';
import { sideById } from '@/lib/drawing/station';
import { isCircle } from '@/lib/drawing/templates';
import { REACH, sameFeature } from '@/lib/figure/editor/pick';
import { fromScreen, type Viewport } from '@/lib/figure/core/viewport';
import { around } from '@/lib/geometry/loop';
import { distance, minus, plus, type Point } from '@/lib/geometry/point';

import type { Editor } from './use-editor';

/** A corner or a cut-out follows the finger, and is saved when it lifts. Anything else pans the canvas. */
export function grabFeature(
  editor: Editor,
  feature: Feature | undefined,
  start: Point,
  view: Viewport,
): Drag | undefined {
  const { piece, outline } = editor.finished;
  const held = editor.landmarks.find((landmark) => sameFeature(landmark.feature, feature));
  // A cut-out moves without a question, so only the one that is selected does.
  const chosen = sameFeature(feature, editor.selected?.feature);
  const movable = (feature?.kind === 'cutout' && chosen) || (feature?.kind === 'corner' && !isCircle(piece));
  if (!held || !movable || editor.tool.name !== 'select' || !editor.commit()) return undefined;

  const editAt = (touch: Point): PieceEdit => {
    const to = plus(held.at, minus(fromScreen(view, touch), fromScreen(view, start)));
    if (feature.kind === 'cutout') return moveCutout(feature.id, to);
    const side = sideById(outline.sides, feature.id);
    const neighbours = [around(outline.sides, side.segment.order, -1).from, side.to];
    return moveCorner(feature.id, snapDraggedCorner(to, neighbours, REACH / 3 / view.scale));
  };
  const cancel = (): void => editor.tryOut(undefined);
  let farthest = 0;
  editor.select(feature);
  return {
    move: (touch) => {
      farthest = Math.max(farthest, distance(start, touch));
      if (farthest >= REACH) editor.tryOut(editAt(touch));
    },
    // A tap that slipped is no drag.
    drop: (touch) =>
      farthest < REACH ? cancel() : void editor.propose(editAt(touch), 'Move the corner').then(cancel),
    cancel,
  };
}
