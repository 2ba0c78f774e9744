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
import { remediesFor, showFinding } from '@/lib/editor/remedies';
import type { Editor, EditorStep } from '@/lib/editor/state';
import { edit } from '@/lib/editor/steps';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import type { Send } from './use-editor';

const CONFIRMATIONS: Partial<Record<Finding['kind'], (id: string) => PieceEdit>> = {
  'freed-corner': confirmCorner,
  'starting-size': confirmCutoutSize,
  guess: confirmSide,
  'guessed-curve': confirmCurve,
  'guessed-corner': confirmCorner,
};

/** What Validate says: each fault and doubt with its numbers, a tap from where it is and from mending it. */
export function FindingsSheet({ editor: { cut }, send }: { editor: Editor; send: Send }): ReactNode {
  const doubts = doubtsOf(cut);
  const choose = (step?: EditorStep, keepOpen?: boolean): void => send({ type: 'choose', step, keepOpen });
  const row = (finding: Finding, fault: boolean): ReactNode => {
    const { kind, feature } = finding;
    const message = wordFinding(finding);
    const confirmation = feature && CONFIRMATIONS[kind]?.(feature.id);
    return (
      <View key={message}>
        <Entry
          title={message}
          sentence
          lead={<Icon name={fault ? 'alert-circle' : 'help-circle'} tone={fault ? 'fault' : 'textFaint'} />}
          aside={
            confirmation && (
              <Button look="quiet" label="Confirm" onPress={() => choose(edit(confirmation), true)} />
            )
          }
          onPress={finding.at && (() => choose(showFinding(cut, finding)))}
        />
        <ActionList actions={remediesFor(cut, finding)} onChoose={choose} />
      </View>
    );
  };
  return (
    <Sheet title={stateOfPiece(cut)} onClose={() => choose()}>
      {cut.faults.length > 0 ? (
        <EntryGroup caption="To mend before quoting or sending">
          {cut.faults.map((fault) => row(fault, true))}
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
