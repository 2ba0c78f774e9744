import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarksView } from '@/components/canvas/marks-view';
import { ZoomCanvas, type CanvasHandle } from '@/components/canvas/zoom-canvas';
import { Button, IconButton } from '@/components/ui/button';
import { size } from '@/constants/theme';
import { boundsOf, isDrawing, pieceFigure } from '@/lib/editor/piece-figure';
import type { Editor, Touch } from '@/lib/editor/state';
import { selectedIn } from '@/lib/editor/steps';
import { canDrag, type DragEvent } from '@/lib/editor/tools/select';
import { fromScreen, type Viewport } from '@/lib/figure/core/viewport';
import { pickFeature, REACH } from '@/lib/figure/editor/pick';
import { distance, minus, type Point } from '@/lib/geometry/point';
import { listedPiece } from '@/lib/parts/cut-list';
import { cutPiece } from '@/lib/parts/cut-piece';
import { landmarksOf } from '@/lib/parts/features';

import { LandmarkTargets } from './landmark-targets';
import { useShownEditor, type Send } from './use-editor';

type Props = { send: Send };

const MARGIN = 44;

export function PieceCanvas(props: Props): ReactNode {
  const { project, cut, tool, selected, dragged } = useShownEditor();
  return <Drawing {...props} {...{ project, cut, tool, selected, dragged }} />;
}

type Shown = Pick<Editor, 'project' | 'cut' | 'tool' | 'selected' | 'dragged'>;

function shownPiece({ project, cut, dragged }: Omit<Shown, 'tool'>): Editor['cut'] {
  let count = 0;
  const tried = dragged?.(cut.piece, () => `dragged-${count++}`);
  return tried?.ok ? cutPiece(tried.value, project) : (listedPiece(project, cut.piece.id) ?? cut);
}

/** Takes only what it shows, so a digit does not draw it again. */
const Drawing = memo(function Drawing({
  project,
  cut,
  tool,
  selected,
  dragged,
  send,
}: Props & Shown): ReactNode {
  const canvas = useRef<CanvasHandle>(null);
  const shown = shownPiece({ project, cut, dragged });
  const landmark = ['select', 'legs', 'stretches'].includes(tool.name)
    ? selectedIn({ cut, selected })
    : undefined;

  const [x, y] = [landmark?.at.x, landmark?.at.y];
  useEffect(() => {
    if (x !== undefined && y !== undefined) canvas.current?.reveal({ x, y });
  }, [x, y]);

  const grab = (start: Point, view: Viewport): Drag | undefined => {
    const feature = pickFeature(cut, [], view, start);
    if (!feature || !canDrag({ tool, selected, cut }, feature)) return undefined;
    let farthest = 0;
    const report = (phase: DragEvent['phase'], at = start): void => {
      farthest = Math.max(farthest, distance(start, at));
      const by = minus(fromScreen(view, at), fromScreen(view, start));
      // A tap that slipped is no drag.
      if (farthest >= REACH) send({ type: 'drag', phase, feature, by, reachMm: REACH / view.scale });
    };
    return {
      move: (at) => report('move', at),
      drop: (at) => report('drop', at),
      cancel: () => report('cancel'),
    };
  };

  return (
    <ZoomCanvas
      ref={canvas}
      label={`Drawing of ${cut.piece.name}`}
      bounds={boundsOf(cut, tool)}
      margin={isDrawing(cut, tool) ? MARGIN / 2 : MARGIN}
      corner={
        <CanvasButtons
          several={project.pieces.length > 1}
          faulty={cut.faults.length > 0 && cut.piece.closed}
          send={send}
        />
      }
      onTap={(at, view) => {
        const { labels } = pieceFigure(shown, view, tool, landmark?.feature);
        const pick: Touch['pick'] = (wanted) => pickFeature(cut, labels, view, at, wanted);
        send({ type: 'tap', touch: { at: fromScreen(view, at), reachMm: REACH / view.scale, pick } });
      }}
      grab={grab}
    >
      {(view) => (
        <>
          <MarksView marks={pieceFigure(shown, view, tool, landmark?.feature).marks} frame={view} />
          <LandmarkTargets landmarks={landmarksOf(cut)} view={view} send={send} />
        </>
      )}
    </ZoomCanvas>
  );
});

function CanvasButtons({ several, faulty, send }: Props & { several: boolean; faulty: boolean }): ReactNode {
  return (
    <>
      {several && (
        <IconButton icon="skip-forward" label="Next piece" onPress={() => send({ type: 'next-piece' })} />
      )}
      <Button
        label="Validate"
        look={faulty ? 'danger' : 'outline'}
        onPress={() => send({ type: 'open', sheet: 'findings' })}
        style={styles.validate}
      />
    </>
  );
}

const styles = StyleSheet.create({ validate: { minHeight: size.touch, paddingHorizontal: 12 } });
