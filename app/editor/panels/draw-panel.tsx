import type { ReactNode } from 'react';

import { Choices, type Choice } from '@/components/ui/choices';
import type { Measure } from '@/components/measure/measure-field';
import { drawMeasured } from '@/lib/drawing/edits/outline';
import { bearing, toDegrees } from '@/lib/geometry/point';
import type { Source } from '@/lib/model/fields';
import { andThen } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { readHeading, writeDegrees } from '@/lib/units/angle';

import { afterDrawing, closeDrawing } from '../close-drawing';
import type { Editor, Tool } from '../use-editor';
import { EditorPad } from './editor-pad';
import { lengthMeasure } from './measures';
import { useNumbers } from './use-numbers';

const WAYS: Choice<number>[] = [
  { value: 180, label: 'Left' },
  { value: 90, label: 'Up' },
  { value: 270, label: 'Down' },
  { value: 0, label: 'Right' },
];

const onCompass = (degrees: number): number => (Math.round(degrees * 1e6) / 1e6 + 720) % 360;

/** Length and direction, side after side. Each new side starts as a right turn from the last. */
export function DrawPanel({
  editor,
  tool,
}: {
  editor: Editor;
  tool: Tool & { name: 'line' | 'arc' };
}): ReactNode {
  const { sides } = editor.finished.outline;
  const last = sides.at(-1);
  const turnedRight = last ? onCompass(toDegrees(bearing(last.from, last.to)) - 90) : 0;
  const { numbers, set, latest } = useNumbers<{ mm?: number; source?: Source; heading?: number }>({});
  const heading = numbers.heading ?? turnedRight;
  const direction: Measure = {
    label: 'Direction',
    value: writeDegrees(heading),
    unit: '°',
    signed: true,
    enter: (typed) => andThen(readHeading(typed), (degrees) => set({ heading: onCompass(degrees) })),
  };
  const add = (): Piece | undefined => {
    const { mm, source, heading: way = turnedRight } = latest();
    if (mm === undefined) return void editor.focusField('Length');
    const piece = editor.act(
      drawMeasured(mm, way, { start: tool.start, curved: tool.name === 'arc', source }),
    );
    if (piece) set({ mm: undefined, heading: undefined });
    afterDrawing(editor, piece);
    return piece;
  };
  const close = (): void => {
    const piece = latest().mm === undefined ? editor.finished.piece : add();
    if (piece?.closed === false) void closeDrawing(editor, piece);
  };
  return (
    <EditorPad
      editor={editor}
      subject={`draw ${sides.length}`}
      measures={[
        { ...lengthMeasure('Length', numbers.mm, (mm, source) => set({ mm, source })), caption: 'Next side' },
        direction,
      ]}
      onNext={add}
      onPrevious={() => editor.take({ ...tool, typing: false })}
      more={{
        label: 'Close the outline',
        icon: 'check',
        onPress: close,
      }}
    >
      <Choices
        label="Direction of the next side"
        choices={WAYS}
        value={heading}
        onChoose={(way) => set({ heading: way })}
      />
    </EditorPad>
  );
}
