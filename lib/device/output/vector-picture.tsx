import { memo, type ReactNode } from 'react';
import { Path, Svg, Text } from 'react-native-svg';

import { attributesOf, keyed, type Mark } from '@/lib/figure/core/marks';

export type VectorProps = { marks: readonly Mark[]; width: number; height: number; viewBox: string };

/** react-native-svg parses every attribute again at each render, so a mark that has not changed is passed over. */
const Drawn = memo(function Drawn(mark: Mark): ReactNode {
  // iOS never clears a dash or a transform that is left out later, so a mark that loses one gets a new node.
  return mark.kind === 'path' ? (
    <Path key={mark.dash ? 'dashed' : 'solid'} {...attributesOf(mark)} />
  ) : (
    <Text key={mark.turnDeg ? 'turned' : 'level'} {...attributesOf(mark)}>
      {mark.text}
    </Text>
  );
});

export function VectorPicture({ marks, ...frame }: VectorProps): ReactNode {
  return (
    <Svg {...frame}>
      {keyed(marks).map(([key, mark]) => (
        <Drawn key={key} {...mark} />
      ))}
    </Svg>
  );
}
