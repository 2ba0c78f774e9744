import type { ReactNode } from 'react';

import { StoredImage } from '@/components/records/stored-image';
import type { Mark } from '@/lib/figure/core/marks';
import { boxOnScreen } from '@/lib/figure/core/screen-spans';
import type { Viewport } from '@/lib/figure/core/viewport';
import type { PhotoSize } from '@/lib/figure/photo';
import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';

import { MarksView } from './marks-view';

type Props = {
  photo: PhotoSize & { photoUri: string };
  label: string;
  extent: Box;
  view: Viewport;
  marks: Mark[];
  marksLabel?: string;
};

/** The photo under the marks. It keeps one size and is scaled, so that zooming never decodes it again. */
export function MarkedPhoto({ photo, label, extent, view, marks, marksLabel }: Props): ReactNode {
  const box = boxOnScreen(view, extent);
  const [width, height] = [photo.widthPx / 2, photo.heightPx / 2];
  const { x, y } = middleOf(box);
  const transform = [{ scaleX: widthOf(box) / width }, { scaleY: heightOf(box) / height }];
  return (
    <>
      <StoredImage
        path={photo.photoUri}
        label={label}
        fit="fill"
        style={{ position: 'absolute', left: x - width / 2, top: y - height / 2, width, height, transform }}
      />
      <MarksView marks={marks} frame={view} label={marksLabel} />
    </>
  );
}
