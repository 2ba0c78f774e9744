import type { ReactNode } from 'react';

import { Choices, type Choice } from '@/components/ui/choices';
import type { Measure } from '@/components/measure/measure-field';
import { setTreatment, TREATMENT_RANGE } from '@/lib/drawing/edits/finishes';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import type { Treatment } from '@/lib/model/piece';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { angleMeasures, lengthMeasure } from './measures';

const TREATMENTS: Choice<Treatment['kind'] | undefined>[] = [
  { value: undefined, label: 'Sharp' },
  { value: 'radius', label: 'Radius' },
  { value: 'chamfer', label: 'Chamfer' },
];

const sizeLabel = (kind: Treatment['kind']): string => (kind === 'radius' ? 'Radius' : 'Chamfer');

export function CornerPanel({ editor, side }: { editor: Editor; side: SolvedSide }): ReactNode {
  const { id, order, cornerTreatment } = side.segment;
  const sizeMeasure = ({ kind, sizeMm }: Treatment): Measure =>
    lengthMeasure(
      sizeLabel(kind),
      sizeMm,
      (mm) => {
        editor.remember({ [`${kind}Mm`]: mm });
        return editor.apply(setTreatment(id, { kind, sizeMm: mm }));
      },
      TREATMENT_RANGE,
    );
  const [first, ...others] = [
    ...(cornerTreatment ? [sizeMeasure(cornerTreatment)] : []),
    ...angleMeasures(editor, side),
  ];
  const treat = (kind: Treatment['kind'] | undefined): void => {
    if (kind === cornerTreatment?.kind) return;
    const treated = editor.act(setTreatment(id, kind && { kind, sizeMm: editor.lastUsed[`${kind}Mm`] }));
    if (treated && kind) editor.focusField(sizeLabel(kind));
  };
  const step = (by: number): void => {
    editor.select({ kind: 'corner', id: around(editor.finished.piece.segments, order, by).id });
  };
  return (
    <EditorPad
      editor={editor}
      subject={`corner ${id}`}
      measures={[{ ...first, caption: `${editor.selected?.name} · ${first.label}` }, ...others]}
      onNext={() => step(1)}
      onPrevious={() => step(-1)}
      more={{ label: 'More for this corner', icon: 'more-horizontal', onPress: () => editor.open('more') }}
    >
      <Choices label="Corner" choices={TREATMENTS} value={cornerTreatment?.kind} onChoose={treat} />
    </EditorPad>
  );
}
