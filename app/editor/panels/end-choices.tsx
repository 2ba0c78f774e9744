import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { endNames } from '@/lib/drawing/station';

type Props = { side: SolvedSide; fromEnd: boolean; onChoose: (fromEnd: boolean) => void };

/** Which end of a side a distance is counted from, named as it lies on screen. */
export function EndChoices({ side, fromEnd, onChoose }: Props): ReactNode {
  const [first, last] = endNames(side);
  const choices = [
    { value: false, label: `From ${first}` },
    { value: true, label: `From ${last}` },
  ];
  return (
    <Choices
      label="Counted from"
      choices={first === 'left' || first === 'top' ? choices : [choices[1], choices[0]]}
      value={fromEnd}
      onChoose={onChoose}
    />
  );
}
