import { memo, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarksView } from '@/components/canvas/marks-view';
import type { Mark } from '@/lib/figure/core/marks';
import type { Frame } from '@/lib/figure/core/viewport';

type Marks = readonly Mark[];
type LeafProps = Frame & { marks: Marks };
/** `serial` keys the leaf on show. `next` is only good for as long as `after` is what is shown. */
type Leaves = { serial: number; next?: Marks; after?: Marks };

export type PictureHandle = { prepare: (next: Marks) => void };

const Leaf = memo(function Leaf({ marks, ...frame }: LeafProps): ReactNode {
  return <MarksView marks={marks} frame={frame} />;
});

/** The drawing. One that is expected next is built unseen, and takes this one's place if those very marks come. */
export function PiecePicture({ marks, ref, ...frame }: LeafProps & { ref: Ref<PictureHandle> }): ReactNode {
  const [{ serial, next, after }, setLeaves] = useState<Leaves>({ serial: 0 });
  if (next && after !== marks) setLeaves({ serial: next === marks ? serial + 1 : serial });
  useImperativeHandle(ref, () => ({
    prepare: (coming) => setLeaves((now) => ({ ...now, next: coming, after: marks })),
  }));
  return (next ? [marks, next] : [marks]).map((each, place) => (
    <View key={serial + place} aria-hidden={place > 0} style={[styles.leaf, place > 0 && styles.unseen]}>
      <Leaf marks={each} {...frame} />
    </View>
  ));
}

const styles = StyleSheet.create({
  leaf: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
