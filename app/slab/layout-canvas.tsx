import { useState, type ReactNode } from 'react';

import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarkedPhoto } from '@/components/canvas/marked-photo';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { size, space } from '@/constants/theme';
import { photoExtent } from '@/lib/slab/calibration';
import { layoutOf, stoneAt, type LaidStone } from '@/lib/slab/layout';
import { rectangleOf, type Stone } from '@/lib/slab/slab-stones';
import { knobOf, slabFigure, turnTowards } from '@/lib/figure/slab';
import { fromScreen, type Viewport } from '@/lib/figure/core/viewport';
import { boxOf } from '@/lib/geometry/box';
import { distance, minus, type Point } from '@/lib/geometry/point';
import type { Placement } from '@/lib/model/piece';
import type { CalibratedSlab } from '@/lib/model/slab';

type Props = {
  slab: CalibratedSlab;
  stones: Stone[];
  selected?: string;
  onSelect: (number: string | undefined) => void;
  onPlace: (stone: Stone, placement: Placement) => void;
};

const REACH = size.touch / 2;

/** Drag a stone to move it, its knob to turn it, and anything else to pan. A place is saved when the finger lifts. */
export function LayoutCanvas({ slab, stones, selected, onSelect, onPlace }: Props): ReactNode {
  const [moving, setMoving] = useState<Pick<LaidStone, 'number' | 'placement'>>();
  const layout = layoutOf(stones, slab, moving);
  const touched = (at: Point, view: Viewport): LaidStone | undefined =>
    stoneAt(layout, fromScreen(view, at), REACH / view.scale, selected);

  const dragging = (stone: LaidStone, change: (at: Point) => Partial<Placement>): Drag => ({
    move: (at) => setMoving({ number: stone.number, placement: { ...stone.placement, ...change(at) } }),
    drop: (at) => {
      onPlace(stone, { ...stone.placement, ...change(at) });
      setMoving(undefined);
    },
    cancel: () => setMoving(undefined),
  });
  const grab = (from: Point, view: Viewport): Drag | undefined => {
    const chosen = layout.find(({ number }) => number === selected);
    if (chosen && distance(knobOf(view, chosen.placement), from) <= REACH)
      return dragging(chosen, (at) => ({ rotationDeg: turnTowards(view, chosen.placement, at) }));
    const stone = touched(from, view);
    if (!stone) return undefined;
    onSelect(stone.number);
    return dragging(stone, (at) => {
      const { x, y } = minus(fromScreen(view, at), fromScreen(view, from));
      return { slabX: Math.round(stone.placement.slabX + x), slabY: Math.round(stone.placement.slabY + y) };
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
