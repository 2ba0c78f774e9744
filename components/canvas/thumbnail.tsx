import type { ReactNode } from 'react';

import { finishPieces, type Drawing } from '@/lib/parts/cut-list';
import { THUMBNAIL, thumbnailFigure } from '@/lib/figure/core/thumbnail';

import { MarksView } from './marks-view';

export function Thumbnail({ pieces, thicknessMm }: Drawing): ReactNode {
  return (
    <MarksView marks={thumbnailFigure(finishPieces({ pieces, thicknessMm }), THUMBNAIL)} frame={THUMBNAIL} />
  );
}
