import type { ReactNode } from 'react';
import { Path, Svg, Text } from 'react-native-svg';

import { attributesOf, type Mark } from '@/lib/figure/marks';

export type VectorProps = { marks: readonly Mark[]; width: number; height: number; viewBox: string };

export function VectorPicture({ marks, ...frame }: VectorProps): ReactNode {
  return (
    <Svg {...frame}>
      {marks.map((mark, index) =>
        mark.kind === 'path' ? (
          <Path key={index} {...attributesOf(mark)} />
        ) : (
          <Text key={index} {...attributesOf(mark)}>
            {mark.text}
          </Text>
        ),
      )}
    </Svg>
  );
}
