import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/choices';
import type { Measure } from '@/components/measure/measure-field';
import { useLeaving } from '@/components/use-leaving';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { notchCorner, notchSide } from '@/lib/drawing/edits/notches';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { chordOf } from '@/lib/geometry/span';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { EndChoices } from './end-choices';
import { lengthMeasure } from './measures';
import { useNumbers } from './use-numbers';

type Props = { editor: Editor; side: SolvedSide };

type FormProps<T> = Props & {
  numbers: T;
  latest: () => T;
  editOf: (numbers: T) => PieceEdit;
  measures: Measure[];
  children: ReactNode;
};

/** Shows the notch on the drawing while it is sized, and makes it on Add or on leaving it sized. */
function NotchForm<T>({
  editor,
  side,
  numbers,
  latest,
  editOf,
  measures,
  children,
}: FormProps<T>): ReactNode {
  const show = useEffectEvent((shown: T | undefined) => editor.tryOut(shown && editOf(shown)));
  useEffect(() => {
    show(numbers);
    return () => show(undefined);
  }, [numbers]);
  const [first] = useState(numbers);
  const decided = useRef(false);
  const make = (): Promise<unknown> => editor.propose(editOf(latest()), 'Make the notch');
  const leave = (): void => {
    decided.current = true;
    editor.select({ kind: 'side', id: side.segment.id });
  };
  const add = async (): Promise<void> => {
    if (decided.current) return;
    decided.current = true;
    if (await make()) leave();
    else decided.current = false;
  };
  return (
    <>
      <EditorPad
        editor={editor}
        subject={`notch ${side.segment.id}`}
        walk
        even
        nextLabel="Add"
        measures={measures}
        onNext={() => void add()}
        more={{ label: 'Cancel', icon: 'x', onPress: leave }}
      >
        {children}
      </EditorPad>
      <OnLeaving run={() => !decided.current && latest() !== first && void make()} />
    </>
  );
}

/** Placed after the keypad, so that it runs once the keypad has given up its last number. */
function OnLeaving({ run }: { run: () => void }): null {
  useLeaving(run);
  return null;
}

export function SideNotchPanel({ editor, side, outward }: Props & { outward: boolean }): ReactNode {
  const third = Math.ceil(chordOf(side) / 30) * 10;
  const { numbers, set, latest } = useNumbers({
    alongMm: third,
    widthMm: Math.min(300, third),
    depthMm: 100,
    fromEnd: false,
  });
  return (
    <NotchForm
      {...{ editor, side, numbers, latest }}
      editOf={(notch) => notchSide(side.segment.id, { ...notch, outward })}
      measures={[
        lengthMeasure('Starts at', numbers.alongMm, (alongMm) => set({ alongMm })),
        lengthMeasure('Width', numbers.widthMm, (widthMm) => set({ widthMm })),
        lengthMeasure('Depth', numbers.depthMm, (depthMm) => set({ depthMm })),
      ]}
    >
      <EndChoices
        side={side}
        fromEnd={numbers.fromEnd}
        onChoose={(fromEnd) => editor.commit() && set({ fromEnd })}
      />
    </NotchForm>
  );
}

export function CornerNotchPanel({ editor, side }: Props): ReactNode {
  const before = around(editor.finished.outline.sides, side.segment.order, -1);
  const start = (of: SolvedSide): number => Math.min(100, Math.ceil(chordOf(of) / 2));
  const { numbers, set, latest } = useNumbers({ beforeMm: start(before), afterMm: start(side) });
  return (
    <NotchForm
      {...{ editor, side, numbers, latest }}
      editOf={({ beforeMm, afterMm }) => notchCorner(side.segment.id, beforeMm, afterMm)}
      measures={[
        lengthMeasure(`Off side ${before.letter}`, numbers.beforeMm, (beforeMm) => set({ beforeMm })),
        lengthMeasure(`Off side ${side.letter}`, numbers.afterMm, (afterMm) => set({ afterMm })),
      ]}
    >
      <ChipRow>
        <Chip
          label="Swap the two"
          onPress={() => editor.commit() && set({ beforeMm: latest().afterMm, afterMm: latest().beforeMm })}
        />
      </ChipRow>
    </NotchForm>
  );
}
