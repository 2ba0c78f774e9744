import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/choices';
import type { Measure } from '@/components/measure/measure-field';
import { useLeaving } from '@/components/records/use-leaving';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import {
  notchCorner,
  notchSide,
  startingCornerNotchMm,
  startingNotch,
  type Notch,
} from '@/lib/drawing/edits/notches';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import type { Outcome } from '@/lib/model/outcome';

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

/** A size that shows its starting value faintly until it is typed or confirmed. */
const sizeMeasure = (
  label: string,
  typedMm: number | undefined,
  startingMm: number,
  save: (mm: number) => Outcome<unknown>,
): Measure => ({
  ...lengthMeasure(label, typedMm ?? startingMm, save),
  derived: typedMm === undefined,
  spare: typedMm === undefined ? { label: 'Confirm', onPress: () => save(startingMm) } : undefined,
});

export function SideNotchPanel({ editor, side, outward }: Props & { outward: boolean }): ReactNode {
  const start = startingNotch(side);
  const { numbers, set, latest } = useNumbers<Omit<Notch, 'outward'>>({ fromEnd: false });
  return (
    <NotchForm
      {...{ editor, side, numbers, latest }}
      editOf={(notch) => notchSide(side.segment.id, { ...notch, outward })}
      measures={[
        sizeMeasure('Starts at', numbers.alongMm, start.alongMm, (alongMm) => set({ alongMm })),
        sizeMeasure('Width', numbers.widthMm, start.widthMm, (widthMm) => set({ widthMm })),
        sizeMeasure('Depth', numbers.depthMm, start.depthMm, (depthMm) => set({ depthMm })),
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
  const { numbers, set, latest } = useNumbers<{ beforeMm?: number; afterMm?: number }>({});
  const offSide = (of: SolvedSide, size: keyof typeof numbers): Measure =>
    sizeMeasure(`Off side ${of.letter}`, numbers[size], startingCornerNotchMm(of), (mm) =>
      set({ [size]: mm }),
    );
  return (
    <NotchForm
      {...{ editor, side, numbers, latest }}
      editOf={({ beforeMm, afterMm }) => notchCorner(side.segment.id, beforeMm, afterMm)}
      measures={[offSide(before, 'beforeMm'), offSide(side, 'afterMm')]}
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
