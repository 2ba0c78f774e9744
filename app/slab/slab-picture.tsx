import type { ReactNode } from 'react';

import { MarksView } from '@/components/canvas/marks-view';
import { StoredImage } from '@/components/records/stored-image';
import type { Mark } from '@/lib/figure/core/marks';
import { boxOnScreen } from '@/lib/figure/slab';
import type { Viewport } from '@/lib/figure/core/viewport';
import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import type { SlabPhoto } from '@/lib/model/slab';

type Props = { slab: SlabPhoto; extent: Box; view: Viewport; marks: Mark[] };

/** The photo under the marks. It keeps one size and is scaled, so that zooming never decodes it again. */
export function SlabPicture({ slab, extent, view, marks }: Props): ReactNode {
  const box = boxOnScreen(view, extent);
  const [width, height] = [slab.widthPx / 2, slab.heightPx / 2];
  const { x, y } = middleOf(box);
  const transform = [{ scaleX: widthOf(box) / width }, { scaleY: heightOf(box) / height }];
  return (
    <>
      <StoredImage
        path={slab.photoUri}
        label="Slab photo"
        fit="fill"
        style={{ position: 'absolute', left: x - width / 2, top: y - height / 2, width, height, transform }}
      />
      <MarksView marks={marks} frame={view} />
    </>
  );
}
