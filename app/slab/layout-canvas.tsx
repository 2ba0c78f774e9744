import { useState, type ReactNode } from 'react';

import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarkedPhoto } from '@/components/canvas/marked-photo';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { size, space } from '@/constants/theme';
import { fromScreen, type Viewport } from '@/lib/figure/core/viewport';
import { turnHandleOf, slabFigure, turnTowards } from '@/lib/figure/slab';
import { boxOf } from '@/lib/geometry/box';
import { rectangleOf } from '@/lib/geometry/loop';
import { distance, minus, type Point } from '@/lib/geometry/point';
import type { Placement } from '@/lib/model/piece';
import type { CalibratedSlab } from '@/lib/model/slab';
import type { Part } from '@/lib/parts/part';
import { photoExtent } from '@/lib/slab/calibration';
import { layoutOf, partAt, type LaidPart } from '@/lib/slab/layout';

type Props = {
  slab: CalibratedSlab;
  parts: Part[];
  selected?: string;
  onSelect: (number: string | undefined) => void;
  onPlace: (part: Part, placement: Placement) => void;
};

const REACH = size.touch / 2;

/** Drag a part to move it, its handle to turn it, and anything else to pan. A place is saved when the finger lifts. */
export function LayoutCanvas({ slab, parts, selected, onSelect, onPlace }: Props): ReactNode {
  const [moving, setMoving] = useState<Pick<LaidPart, 'number' | 'placement'>>();
  const layout = layoutOf(parts, slab, moving);
  const touched = (at: Point, view: Viewport): LaidPart | undefined =>
    partAt(layout, fromScreen(view, at), REACH / view.scale, selected);

  const dragging = (part: LaidPart, change: (at: Point) => Partial<Placement>): Drag => ({
    move: (at) => setMoving({ number: part.number, placement: { ...part.placement, ...change(at) } }),
    drop: (at) => {
      onPlace(part, { ...part.placement, ...change(at) });
      setMoving(undefined);
    },
    cancel: () => setMoving(undefined),
  });
  const grab = (from: Point, view: Viewport): Drag | undefined => {
    const chosen = layout.find(({ number }) => number === selected);
    if (chosen && distance(turnHandleOf(view, chosen.placement), from) <= REACH)
      return dragging(chosen, (at) => ({ rotationDeg: turnTowards(view, chosen.placement, at) }));
    const part = touched(from, view);
    if (!part) return undefined;
    onSelect(part.number);
    return dragging(part, (at) => {
      const { x, y } = minus(fromScreen(view, at), fromScreen(view, from));
      return { slabX: Math.round(part.placement.slabX + x), slabY: Math.round(part.placement.slabY + y) };
    });
  };

  return (
    <ZoomCanvas
      label="Slab layout"
      bounds={boxOf(rectangleOf(slab.widthMm, slab.heightMm))}
      margin={space.md}
      onTap={(at, view) => onSelect(touched(at, view)?.number)}
      grab={grab}
    >
      {(view) => (
        <MarkedPhoto
          photo={slab}
          label="Slab photo"
          extent={photoExtent(slab)}
          view={view}
          marks={slabFigure(slab, layout, view, selected)}
        />
      )}
    </ZoomCanvas>
  );
}
