import { useEffect, useRef, type ReactNode } from 'react';

import { MarksView } from '@/components/canvas/marks-view';
import { ZoomCanvas, type CanvasHandle } from '@/components/canvas/zoom-canvas';
import type { Feature } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { fromScreen, toScreen, type Viewport } from '@/lib/figure/core/viewport';
import { pickFeature, REACH, sameFeature } from '@/lib/figure/editor/pick';
import type { Labelled } from '@/lib/figure/labels/drafter';
import type { Point } from '@/lib/geometry/point';
import { cutPiece, type CutPiece } from '@/lib/parts/cut-piece';

import { grabFeature } from './canvas-drags';
import { tapCanvas, type Touch } from './canvas-taps';
import { LandmarkTargets } from './landmark-targets';
import { boundsOf, pieceFigure } from './piece-figure';
import type { Editor } from './use-editor';

const MARGIN = 44;

const isDrawing = ({ tool, finished }: Editor): boolean =>
  (tool.name === 'line' || tool.name === 'arc') && !finished.piece.closed;

function shownPiece({ finished, trial }: Editor): CutPiece {
  let count = 0;
  const tried = trial?.(finished.piece, () => `trial-${count++}`);
  return tried?.ok ? cutPiece(tried.value, finished.stone) : finished;
}

function heldPoints({ tool, finished: { outline } }: Editor): Point[] {
  if (tool.name === 'dimension')
    return tool.cornerIds.flatMap((id) => sideById(outline.sides, id)?.from ?? []);
  return 'start' in tool && tool.start && outline.sides.length === 0 ? [tool.start] : [];
}

type Props = { editor: Editor; corner: ReactNode };

export function PieceCanvas({ editor, corner }: Props): ReactNode {
  const canvas = useRef<CanvasHandle>(null);
  const lastTap = useRef<{ on: CutPiece['piece']; hit?: Feature }>(undefined);
  const { finished, tool } = editor;
  const shown = shownPiece(editor);
  const drawing = isDrawing(editor);
  const selected = tool.name === 'select' ? editor.selected : undefined;
  const handling = { selected: selected?.feature, drawing, held: heldPoints(editor) };
  const figureIn = (view: Viewport): Labelled => pieceFigure(shown, view, handling);

  const [x, y] = [selected?.at.x, selected?.at.y];
  useEffect(() => {
    if (x !== undefined && y !== undefined) canvas.current?.reveal({ x, y });
  }, [x, y]);

  const touchAt = (at: Point, view: Viewport, again?: Feature): Touch => ({
    at: fromScreen(view, at),
    reachMm: REACH / view.scale,
    pick: (...kinds) =>
      pickFeature(finished, figureIn(view).labels, view, at, {
        kinds: kinds.length ? kinds : undefined,
        selected: again,
      }),
  });

  // Only a second tap moves on to a neighbour. A first one on what Next has selected means just that.
  const tap = (at: Point, view: Viewport): void => {
    const { on, hit } = lastTap.current ?? {};
    const touch = touchAt(
      at,
      view,
      on === finished.piece && sameFeature(hit, selected?.feature) ? hit : undefined,
    );
    lastTap.current = { on: finished.piece, hit: touch.pick() };
    tapCanvas(editor, touch);
  };

  return (
    <ZoomCanvas
      ref={canvas}
      label={`Drawing of ${finished.piece.name}`}
      bounds={boundsOf(finished, drawing)}
      margin={drawing ? MARGIN / 2 : MARGIN}
      corner={corner}
      onTap={tap}
      grab={(at, view) => grabFeature(editor, pickFeature(finished, [], view, at), at, view)}
    >
      {(view) => (
        <>
          <MarksView marks={figureIn(view).marks} frame={view} />
          <LandmarkTargets
            landmarks={editor.landmarks}
            view={view}
            onActivate={({ feature, at }) =>
              tapCanvas(editor, {
                ...touchAt(toScreen(view, at), view),
                pick: (...kinds) =>
                  kinds.length === 0 || kinds.includes(feature.kind) ? feature : undefined,
              })
            }
          />
        </>
      )}
    </ZoomCanvas>
  );
}
