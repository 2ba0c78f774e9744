import type { ReactNode } from 'react';
import { Path, Svg, Text } from 'react-native-svg';

import { attributesOf, keyed, type Mark } from '@/lib/figure/marks';

export type VectorProps = { marks: readonly Mark[]; width: number; height: number; viewBox: string };

export function VectorPicture({ marks, ...frame }: VectorProps): ReactNode {
  return (
    <Svg {...frame}>
      {keyed(marks).map(([key, mark]) =>
        mark.kind === 'path' ? (
          <Path key={key} {...attributesOf(mark)} />
        ) : (
          <Text key={key} {...attributesOf(mark)}>
            {mark.text}
          </Text>
        ),
      )}
    </Svg>
  );
}
