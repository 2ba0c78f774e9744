import type { ReactNode } from 'react';

import { attributesOf } from '@/lib/figure/marks';

import type { VectorProps } from './vector-picture';

/** The browser's own elements. react-native-svg would pass each through its style machinery first. */
export function VectorPicture({ marks, ...frame }: VectorProps): ReactNode {
  return (
    <svg {...frame} textRendering="geometricPrecision">
      {marks.map((mark, index) =>
        mark.kind === 'path' ? (
          <path key={index} {...attributesOf(mark)} />
        ) : (
          <text key={index} {...attributesOf(mark)}>
            {mark.text}
          </text>
        ),
      )}
    </svg>
  );
}
