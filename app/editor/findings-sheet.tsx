import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Entry, EntryGroup } from '@/components/entry';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';
import { doubtsOf } from '@/lib/drawing/doubts';
import { drawnSpans } from '@/lib/drawing/drawn';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { confirmCurve } from '@/lib/drawing/edits/curve';
import { confirmCutoutSize } from '@/lib/drawing/edits/cutouts';
import { clearSide, confirmCorner, confirmSide, removeDiagonal } from '@/lib/drawing/edits/measure';
import { gapSuspects, type Suspect } from '@/lib/drawing/gap-suspects';
import type { Finding } from '@/lib/drawing/shapes';
import { knownLengths } from '@/lib/drawing/solve/overalls';
import { stateOfPiece } from '@/lib/drawing/summary';
import { writeMm } from '@/lib/units/length';

import { ActionList, type Action } from './action-list';
import { closeDrawing } from './close-drawing';
import type { Editor } from './use-editor';

const CONFIRMATIONS: Partial<Record<Finding['kind'], (id: string) => PieceEdit>> = {
  'freed-corner': confirmCorner,
  'starting-size': confirmCutoutSize,
  guess: confirmSide,
  'guessed-curve': confirmCurve,
};

function reentry(editor: Editor, { feature, name, mm, closingMm }: Suspect): Action {
  const clear = feature.kind === 'side' ? clearSide : removeDiagonal;
  return {
    title: `Re-enter ${name}`,
    detail: `Entered as ${writeMm(mm)} mm${closingMm ? `; ${writeMm(closingMm)} would close it` : ''}`,
    icon: 'edit-2',
    run: () => editor.select(feature),
    instead: {
      word: 'Derive',
      label: `Let ${name} be derived`,
      run: () => editor.act(clear(feature.id)) && editor.select(feature),
    },
  };
}

function gapRemedies(editor: Editor): Action[] {
  const { piece, outline } = editor.finished;
  const unmeasured = outline.sides[knownLengths(piece, drawnSpans(piece)).indexOf(undefined)];
  return [
    ...gapSuspects(piece).map((suspect) => reentry(editor, suspect)),
    {
      title: 'Measure a diagonal',
      detail: 'If the walls are out of square',
      icon: 'maximize-2',
      run: () => editor.take({ name: 'dimension', cornerIds: [] }),
    },
    // A square corner frees the others only once every side is known.
    unmeasured
      ? {
          title: `Measure side ${unmeasured.letter}`,
          detail: 'Then one square corner can fix the rest',
          icon: 'edit-2',
          run: () => editor.select({ kind: 'side', id: unmeasured.segment.id }),
        }
      : {
          title: 'Say which corner is square',
          detail: 'The others will give',
          icon: 'corner-down-right',
          run: () => editor.take({ name: 'square' }),
        },
  ];
}

function remediesFor(editor: Editor, { kind }: Finding): Action[] {
  const drawOn: Action = { title: 'Go on drawing', icon: 'edit-3', run: () => editor.take({ name: 'line' }) };
  if (kind === 'open')
    return [{ title: 'Close the outline', icon: 'check', run: () => closeDrawing(editor) }, drawOn];
  return kind === 'empty' ? [drawOn] : kind === 'gap' ? gapRemedies(editor) : [];
}

/** What Validate says: each fault and doubt with its numbers, a tap from where it is and from mending it. */
export function FindingsSheet({ editor }: { editor: Editor }): ReactNode {
  const { finished } = editor;
  const doubts = doubtsOf(finished);
  const close = (): void => editor.open(undefined);
  const row = (finding: Finding, fault: boolean): ReactNode => {
    const { kind, message, feature } = finding;
    const confirmation = feature && CONFIRMATIONS[kind]?.(feature.id);
    const show = (): void => {
      close();
      editor.show(finding);
    };
    return (
      <View key={message}>
        <Entry
          title={message}
          sentence
          lead={<Icon name={fault ? 'alert-circle' : 'help-circle'} tone={fault ? 'fault' : 'textFaint'} />}
          aside={
            confirmation && <Button look="quiet" label="Confirm" onPress={() => editor.act(confirmation)} />
          }
          onPress={finding.at && show}
        />
        <ActionList actions={remediesFor(editor, finding)} onClose={close} />
      </View>
    );
  };
  return (
    <Sheet title={stateOfPiece(finished)} onClose={close}>
      {finished.faults.length > 0 ? (
        <EntryGroup caption="To mend before quoting or sending">
          {finished.faults.map((fault) => row(fault, true))}
        </EntryGroup>
      ) : (
        <Words tone="textSoft">The outline is closed and can be cut.</Words>
      )}
      {doubts.length > 0 && (
        <EntryGroup caption="Worth a second look">{doubts.map((doubt) => row(doubt, false))}</EntryGroup>
      )}
    </Sheet>
  );
}
