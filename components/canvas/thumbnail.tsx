import type { ReactNode } from 'react';

import { THUMBNAIL, thumbnailFigure } from '@/lib/figure/core/thumbnail';
import { cutList, type Drawing } from '@/lib/parts/cut-list';

import { MarksView } from './marks-view';

export function Thumbnail({ pieces, material, thicknessMm }: Drawing): ReactNode {
  return (
    <MarksView
      marks={thumbnailFigure(cutList({ pieces, material, thicknessMm }), THUMBNAIL)}
      frame={THUMBNAIL}
    />
  );
}
