import type { ReactNode } from 'react';

import { attributesOf, keyed } from '@/lib/figure/core/marks';

import type { VectorProps } from './vector-picture';

/** The browser's own elements. react-native-svg would pass each through its style machinery first. */
export function VectorPicture({ marks, ...frame }: VectorProps): ReactNode {
  return (
    <svg {...frame} textRendering="geometricPrecision">
      {keyed(marks).map(([key, mark]) =>
        mark.kind === 'path' ? (
          <path key={key} {...attributesOf(mark)} />
        ) : (
          <text key={key} {...attributesOf(mark)}>
            {mark.text}
          </text>
        ),
      )}
    </svg>
  );
}
