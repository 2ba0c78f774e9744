import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarkedPhoto } from '@/components/canvas/marked-photo';
import { MarksView } from '@/components/canvas/marks-view';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { space } from '@/constants/theme';
import type { Viewport } from '@/lib/figure/core/viewport';
import { ontoPhoto, photoBounds, pixelAt } from '@/lib/figure/photo';
import { sketchFigure, strokeAt, strokeMarks } from '@/lib/figure/sketch';
import type { Point } from '@/lib/geometry/point';
import type { Sketch } from '@/lib/model/sketch';

export type SketchTool = 'straight' | 'freehand' | 'pan';

type Props = {
  sketch: Sketch;
  tool: SketchTool;
  selected?: number;
  onSelect: (index: number | undefined) => void;
  /** In the photo's pixels, with the number of them that make one point on screen. */
  onTrace: (trace: Point[], slackPx: number) => void;
};

type PictureProps = Pick<Props, 'sketch' | 'selected'> & { view: Viewport };

const describe = ({ strokes }: Sketch): string =>
  strokes.length ? `Lines: ${strokes.map(({ label }) => label ?? 'no length').join(', ')}` : 'No lines yet';

/** A component of its own, so that the line being drawn does not lay out the labels again. */
function Picture({ sketch, view, selected }: PictureProps): ReactNode {
  return (
    <MarkedPhoto
      photo={sketch}
      label="Photo under the sketch"
      extent={photoBounds(sketch)}
      view={view}
      marks={sketchFigure(sketch, view, selected).marks}
      marksLabel={describe(sketch)}
    />
  );
}

export function SketchCanvas({ sketch, tool, selected, onSelect, onTrace }: Props): ReactNode {
  const [drawing, setDrawing] = useState<Point[]>();
  const grab = (start: Point, view: Viewport): Drag => {
    const trace = [pixelAt(view, start)];
    const extend = (at: Point): void => {
      trace[tool === 'straight' ? 1 : trace.length] = pixelAt(view, at);
    };
    return {
      move: (at) => {
        extend(at);
        setDrawing(trace.map((point) => ontoPhoto(sketch, point)));
      },
      drop: (at) => {
        extend(at);
        setDrawing(undefined);
        onTrace(trace, 1 / view.scale);
      },
      cancel: () => setDrawing(undefined),
    };
  };
  return (
    <ZoomCanvas
      label="Sketch"
      bounds={photoBounds(sketch)}
      margin={space.sm + space.xs}
      grab={tool === 'pan' ? undefined : grab}
      onTap={(at, view) => onSelect(strokeAt(sketch, view, at))}
    >
      {(view) => (
        <>
          <Picture sketch={sketch} view={view} selected={selected} />
          {drawing && (
            <View style={styles.drawing}>
              <MarksView marks={strokeMarks({ points: drawing }, view)} frame={view} />
            </View>
          )}
        </>
      )}
    </ZoomCanvas>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
