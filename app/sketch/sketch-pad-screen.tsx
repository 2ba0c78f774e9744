import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { KeyCatcher } from '@/components/measure/key-catcher';
import { NumberPad } from '@/components/measure/number-pad';
import { PadLayout } from '@/components/measure/pad-layout';
import { useKeypad } from '@/components/measure/use-keypad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Unopened } from '@/components/records/unopened';
import { useRecord } from '@/components/records/use-record';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { Choices, type Choice } from '@/components/ui/choices';
import { Page } from '@/components/ui/page';
import { useLatest } from '@/components/ui/queued-events';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { dropUntouched } from '@/lib/data/project/open-project';
import {
  changeStrokes,
  drawToScale,
  fileSketch,
  sendSketch,
  type Filing,
  type StrokeChange,
  type StrokeStep,
} from '@/lib/data/sketch/sketching';
import { addStroke, labelStroke, removeStroke } from '@/lib/data/sketch/strokes';
import { saving, type Step, type Typed } from '@/lib/editor/typing';
import type { Point } from '@/lib/geometry/point';
import { accept, type Outcome } from '@/lib/model/outcome';
import type { Sketch } from '@/lib/model/sketch';

import { FilingSheet, type FilingPurpose } from './filing-sheet';
import { SketchCanvas, type SketchTool } from './sketch-canvas';
import { useFilingName } from './use-filing-name';

type SketchEdits = {
  change: (change: StrokeChange) => Outcome<StrokeStep>;
  /** Missing when there is nothing to undo. */
  undo?: () => Outcome<unknown>;
};

/** Saves each change to the lines, and keeps the way back for as long as the screen is open. */
function useSketchEdits({ id, strokes }: Sketch): SketchEdits {
  const dispatch = useAppDispatch();
  const [steps, setSteps, latest] = useLatest<StrokeStep[]>([]);
  const undo = (): Outcome<unknown> => {
    const last = latest().at(-1);
    setSteps(latest().slice(0, -1));
    return dispatch(
      changeStrokes(id, (now) => accept(last?.after === now.strokes ? last.before : now.strokes)),
    );
  };
  return {
    change: (change) => {
      const step = dispatch(changeStrokes(id, change));
      if (step.ok && step.value.after !== step.value.before) setSteps([...latest(), step.value]);
      return step;
    },
    // The editor can open the same sketch above this screen, and what was drawn there must not be undone from here.
    undo: steps.at(-1)?.after === strokes ? undo : undefined,
  };
}

const TOOLS: Choice<SketchTool>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'freehand', label: 'Freehand' },
  { value: 'pan', label: 'Pan' },
];

type Selection = Typed & { selected?: number };

const selecting =
  (selected?: number): Step<Selection> =>
  () =>
    accept({ selected, typing: {} });

function SketchPad({ sketch }: { sketch: Sketch }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();

  const nameOf = useFilingName();
  const { change, undo } = useSketchEdits(sketch);
  const keypad = useKeypad<Selection>(sketch.id, { typing: {} }, ({ selected: index }, app) => {
    const strokes = app.sketches[sketch.id]?.strokes ?? [];
    if (index === undefined || !strokes[index]) return undefined;
    const { label = '', source } = strokes[index];
    const enter = (text: string, by: typeof source = 'manual'): Step<Selection> =>
      saving(() => change((now) => labelStroke(now, index, text, by)));
    const caption = `Line ${index + 1}${source === 'laser' ? ' · laser' : ''}`;
    const spare = label ? { label: 'Clear', run: enter('') } : undefined;
    return {
      fields: [{ label: 'Length', caption, value: label, unit: 'mm', spare, enter }],
      nextLabel: 'Done',
      next: selecting(),
      previous: selecting((index || strokes.length) - 1),
    };
  });
  const { selected, typing } = keypad.state;
  const [tool, setTool] = useState<SketchTool>('straight');
  const [asking, setAsking] = useState<FilingPurpose>();
  const [busy, setBusy] = useState(false);

  const committed = (): boolean => !keypad.run(accept).typing.fault;
  const select = (index?: number): void => void keypad.run(selecting(index));
  const draw = (trace: Point[], slackPx: number): void => {
    const labelled = committed();
    const step = change((now) => addStroke(now, trace, slackPx));
    // A refused length keeps the keypad, and its message, on the line that it was meant for.
    if (report(step) && step.ok && labelled) select(step.value.before.length);
  };
  // A half-typed number is the last thing done, so it goes first, and alone.
  const takeBack = (): void =>
    void keypad.update((now) => {
      if (!now.typing.text && undo) report(undo());
      return { ...now, typing: {} };
    });
  const deleteLine = async (index: number): Promise<void> => {
    if (!committed()) return;
    select(undefined);
    if (await confirm(`Delete line ${index + 1}?`)) report(change((now) => removeStroke(now, index)));
    else select(index);
  };
  const send = async (): Promise<void> => {
    setBusy(true);
    report(await dispatch(sendSketch(sketch.id)));
    setBusy(false);
  };
  const openEditor = async (filing: Filing): Promise<void> => {
    setBusy(true);
    const piece = await dispatch(drawToScale(sketch.id, filing));
    setBusy(false);
    if (!report(piece) || !piece.ok) return;
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      dispatch(dropUntouched(piece.value));
    });
    // If the editor opened this screen, this goes back to it.
    navigation.navigate(
      'Editor',
      { projectId: piece.value.projectId, pieceId: piece.value.id, sketchId: sketch.id },
      { pop: true },
    );
  };
  const file = (filing: Filing): void => {
    setAsking(undefined);
    if (asking === 'draw') void openEditor(filing);
    else report(dispatch(fileSketch(sketch.id, filing)));
  };

  return (
    <>
      <Page
        title="Sketch"
        caption={nameOf(sketch)}
        body="full"
        actions={
          <>
            <LaserIndicator onPress={() => navigation.navigate('Laser')} />
            {selected !== undefined && keypad.pad && (
              <IconButton
                icon="trash-2"
                tone="fault"
                label="Delete line"
                onPress={() => void deleteLine(selected)}
              />
            )}
            <IconButton
              icon="corner-up-left"
              label="Undo"
              disabled={!undo && !typing.text}
              onPress={takeBack}
            />
          </>
        }
      >
        <PadLayout
          panel={
            <View style={styles.panel}>
              <Choices label="Tool" choices={TOOLS} value={tool} onChoose={setTool} />
              {keypad.pad ? (
                <NumberPad pad={keypad.pad} typing={typing} send={keypad.send} />
              ) : (
                <>
                  <KeyCatcher />
                  <Words as="detail" style={styles.hint}>
                    {sketch.strokes.length
                      ? 'Drag to draw a line. Tap one to change its length.'
                      : 'Drag across the photo to draw a line.'}
                  </Words>
                  <View style={styles.buttons}>
                    <Button grow label="Save to…" onPress={() => setAsking('save')} />
                    <Button
                      grow
                      label="Draw to scale"
                      disabled={busy}
                      onPress={() => (sketch.projectId ? void openEditor(sketch) : setAsking('draw'))}
                    />
                    <Button grow look="filled" label="Send" disabled={busy} onPress={() => void send()} />
                  </View>
                </>
              )}
            </View>
          }
        >
          <SketchCanvas sketch={sketch} tool={tool} selected={selected} onSelect={select} onTrace={draw} />
        </PadLayout>
      </Page>
      {asking && (
        <FilingSheet purpose={asking} filing={sketch} onChoose={file} onClose={() => setAsking(undefined)} />
      )}
    </>
  );
}

export function SketchPadScreen({ route }: RouteProps<'SketchPad'>): ReactNode {
  const { sketchId } = route.params;
  const opening = useRecord('sketches', sketchId);
  if (!opening.record) return <Unopened collection="sketches" id={sketchId} {...opening} />;
  return <SketchPad sketch={opening.record} />;
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  hint: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 6 },
});
