import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/sheets/sheet';
import { Words } from '@/components/ui/words';
import { wordFinding, type Finding } from '@/lib/drawing/checks/findings';
import { doubtsOf } from '@/lib/parts/doubts';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { confirmCurve } from '@/lib/drawing/edits/curve';
import { confirmCutoutSize } from '@/lib/drawing/edits/cutouts';
import { confirmCorner, confirmSide } from '@/lib/drawing/edits/measure';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import { remediesFor } from './remedies';
import type { Editor } from './use-editor';

const CONFIRMATIONS: Partial<Record<Finding['kind'], (id: string) => PieceEdit>> = {
  'freed-corner': confirmCorner,
  'starting-size': confirmCutoutSize,
  guess: confirmSide,
  'guessed-curve': confirmCurve,
  'guessed-corner': confirmCorner,
};

/** What Validate says: each fault and doubt with its numbers, a tap from where it is and from mending it. */
export function FindingsSheet({ editor }: { editor: Editor }): ReactNode {
  const { finished } = editor;
  const doubts = doubtsOf(finished);
  const close = (): void => editor.open(undefined);
  const row = (finding: Finding, fault: boolean): ReactNode => {
    const { kind, feature } = finding;
    const message = wordFinding(finding);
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
