import type { ReactNode } from 'react';

import type { Measure } from '@/components/measure/measure-field';
import {
  confirmCutoutSize,
  countCutoutFrom,
  RANGES,
  setCutout,
  type CutoutNumbers,
} from '@/lib/drawing/edits/cutouts';
import type { PlacedCutout } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { EndChoices } from './end-choices';
import { lengthMeasure } from './measures';
import { useTypedDistance } from './use-typed-distance';

export function CutoutPanel({
  editor,
  placed: { cutout },
}: {
  editor: Editor;
  placed: PlacedCutout;
}): ReactNode {
  const { id, kind, sized, sideId, tiedToId } = cutout;
  const { noteTyped, recount } = useTypedDistance(editor, id);
  const distance = (label: string, key: keyof CutoutNumbers): Measure =>
    lengthMeasure(
      label,
      cutout[key],
      (mm) => editor.apply(setCutout(id, { [key]: key === 'alongMm' ? noteTyped(mm) : mm })),
      RANGES[key],
    );
  const side = sideById(editor.finished.outline.sides, sideId);
  const size = (label: string, key: keyof CutoutNumbers): Measure => ({
    ...lengthMeasure(label, cutout[key], (mm) => editor.apply(setCutout(id, { [key]: mm }))),
    derived: !sized,
    spare: sized ? undefined : { label: 'Confirm', onPress: () => editor.act(confirmCutoutSize(id)) },
  });
  const sizes =
    kind === 'hole'
      ? [size('Diameter', 'widthMm')]
      : [size('Width', 'widthMm'), size('Depth', 'depthMm'), distance('Radius', 'radiusMm')];
  const tapHole = editor.finished.piece.cutouts.find((other) => other.tiedToId === id);
  const toSide = (): void => editor.select({ kind: 'side', id: sideId });
  return (
    <EditorPad
      editor={editor}
      subject={id}
      walk
      even
      nextLabel={tapHole ? 'Tap hole' : 'Done'}
      measures={[
        distance('Centre', 'alongMm'),
        { ...distance('Setback', 'setbackMm'), signed: side.sweep !== 0 },
        ...sizes,
      ]}
      onNext={() => (tapHole ? editor.select({ kind: 'cutout', id: tapHole.id }) : toSide())}
      onPrevious={toSide}
      more={{ label: 'More for this cut-out', icon: 'more-horizontal', onPress: () => editor.open('more') }}
    >
      <EndChoices
        side={side}
        fromEnd={cutout.fromEnd}
        onChoose={(fromEnd) =>
          recount(countCutoutFrom(tiedToId ?? id, fromEnd), (alongMm) => setCutout(id, { alongMm }))
        }
      />
    </EditorPad>
  );
}
