import type { ReactNode } from 'react';

import type { Sketch } from '@/lib/model/sketch';

import { Unopened } from './unopened';
import { useRecord } from './use-record';

type Props = { sketchId: string; children: (sketch: Sketch) => ReactNode };

export function WithSketch({ sketchId, children }: Props): ReactNode {
  const opening = useRecord('sketches', sketchId);
  return opening.record ? (
    children(opening.record)
  ) : (
    <Unopened collection="sketches" id={sketchId} {...opening} />
  );
}
