import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FindingEntry, type FindingAction } from '@/components/records/finding-entry';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { EntryGroup } from '@/components/ui/entry';
import { Words } from '@/components/ui/words';
import { acceptDoubts, mendDoubts, pieceDoubts, reopenDoubt, type Doubt } from '@/lib/data/project/doubts';
import type { Finding } from '@/lib/drawing/checks/findings';
import { placeOfFinding, remedyOfDoubt, type DoubtRemedy } from '@/lib/editor/doubt-remedies';
import { checkMeasureActions, confirmationOf, remediesFor } from '@/lib/editor/remedies';
import type { Editor, EditorStep } from '@/lib/editor/state';
import { edit, set } from '@/lib/editor/steps';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import type { Send } from './use-editor';

/** What Validate says: each fault and doubt with its numbers, a tap from where it is and from mending it. */
export function FindingsSheet({ editor: { cut, project }, send }: { editor: Editor; send: Send }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const settings = useAppSelector((state) => state.settings);
  const prices = useAppSelector((state) => state.prices);
  // The material is the project's, so Review asks for it.
  const doubts = pieceDoubts(cut, project, settings, prices).filter(
    ({ finding }) => finding.kind !== 'no-material',
  );
  const [projectId, pieceId] = [project.id, cut.piece.id];

  const choose = (step?: EditorStep, keepOpen?: boolean): void => send({ type: 'choose', step, keepOpen });
  const mend = (remedy: DoubtRemedy): void => {
    if ('edit' in remedy) report(dispatch(mendDoubts(projectId, [{ pieceId, edit: remedy.edit }])));
    else if ('place' in remedy) choose(set(remedy.place()));
    else {
      choose();
      navigation.navigate('Splash', { projectId, pieceId, sideId: remedy.splashSideId });
    }
  };
  const mending = (finding: Finding): FindingAction[] => {
    const [confirmation, remedy] = [
      confirmationOf(cut, finding),
      remedyOfDoubt(cut, finding, settings.shopRules),
    ];
    if (confirmation) return [{ label: 'Confirm', run: () => choose(edit(confirmation), true) }];
    return remedy ? [{ label: remedy.label, run: () => mend(remedy) }] : [];
  };
  const actionsOf = ({ key, finding, accepted }: Doubt): FindingAction[] => {
    if (accepted) return [{ label: 'Ask again', run: () => dispatch(reopenDoubt(projectId, key)) }];
    const accepting = { label: 'Accept', run: () => report(dispatch(acceptDoubts(projectId, [key]))) };
    return confirmationOf(cut, finding) ? mending(finding) : [...mending(finding), accepting];
  };
  const entry = (finding: Finding, actions: FindingAction[]): ReactNode => (
    <FindingEntry
      finding={finding}
      actions={actions}
      onPress={() => choose(set(placeOfFinding(cut, finding)))}
    />
  );
  const group = (caption: string, listed: Doubt[]): ReactNode =>
    listed.length > 0 && (
      <EntryGroup caption={caption}>
        {listed.map((doubt, at) => (
          <View key={`${at} ${doubt.key}`}>{entry(doubt.finding, actionsOf(doubt))}</View>
        ))}
      </EntryGroup>
    );

  return (
    <Sheet title={stateOfPiece(cut)} onClose={() => choose()}>
      {cut.faults.length > 0 ? (
        <EntryGroup caption="To mend before quoting or sending">
          {cut.faults.map((fault, at) => (
            <View key={at}>
              {entry(fault, mending(fault))}
              <ActionList actions={remediesFor(cut, fault)} onChoose={choose} />
            </View>
          ))}
        </EntryGroup>
      ) : (
        <Words tone="textSoft">The outline is closed and can be cut.</Words>
      )}
      {group(
        'Worth a second look',
        doubts.filter(({ accepted }) => !accepted),
      )}
      <CheckMeasure cut={cut} onChoose={choose} />
      {group(
        'Accepted',
        doubts.filter(({ accepted }) => accepted),
      )}
    </Sheet>
  );
}

function CheckMeasure({ cut, onChoose }: { cut: CutPiece; onChoose: (step: EditorStep) => void }): ReactNode {
  const actions = checkMeasureActions(cut);
  return (
    actions.length > 0 && (
      <EntryGroup caption="Check measure">
        <ActionList actions={actions} onChoose={onChoose} />
      </EntryGroup>
    )
  );
}
