import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useQuestions } from '@/components/sheets/questions';
import { SavingBox } from '@/components/ui/saving-box';
import { Sheet } from '@/components/sheets/sheet';
import { useAppDispatch } from '@/components/records/store-hooks';
import { TextBox } from '@/components/ui/text-box';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { deletePiece, duplicatePiece, editPiece, namePiece, notePiece } from '@/lib/data/project/pieces';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { andThen, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { readCount } from '@/lib/units/count';

import { ActionList } from './action-list';

type Props = { piece: Piece; onClose: () => void };

/** What concerns a piece as a whole, from its editor or from the list of pieces. */
export function PieceSheet({ piece: { id, projectId, name, note }, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [copies, setCopies] = useState('1');
  const [copiesFault, setCopiesFault] = useState<string>();
  const apply = (edit: PieceEdit): Outcome<Piece> => dispatch(editPiece(projectId, id, edit));

  const duplicate = (): void => {
    const outcome = andThen(readCount(copies, 1, LIMITS.piecesPerProject - 1), (count) =>
      dispatch(duplicatePiece(projectId, id, count)),
    );
    if (outcome.ok) onClose();
    else setCopiesFault(outcome.reason);
  };
  const remove = async (): Promise<void> => {
    if (await confirm(`Delete ${name}?`, 'Its drawing and measurements go with it.'))
      report(dispatch(deletePiece(projectId, id)));
  };
  return (
    <Sheet title="Piece" onClose={onClose}>
      <SavingBox
        label="Name"
        value={name}
        selectTextOnFocus
        save={(typed) => dispatch(namePiece(projectId, id, typed))}
      />
      <SavingBox
        multiline
        label="Note for production"
        placeholder="Undermount sink, edge profile, drip groove"
        value={note ?? ''}
        save={(typed) => dispatch(notePiece(projectId, id, typed))}
      />
      <View style={styles.copies}>
        <View style={styles.count}>
          <TextBox
            label="Copies"
            value={copies}
            inputMode="numeric"
            selectTextOnFocus
            fault={copiesFault}
            onChangeText={setCopies}
            onSubmitEditing={duplicate}
          />
        </View>
        <Button label="Duplicate" icon="copy" onPress={duplicate} style={styles.duplicate} />
      </View>
      <ActionList<() => unknown>
        onChoose={(run) => {
          onClose();
          run();
        }}
        actions={[
          { title: 'Mirror', icon: 'repeat', run: () => report(apply(mirrorPiece)) },
          { title: 'Turn by 90°', icon: 'rotate-cw', run: () => report(apply(turnPiece)) },
          { title: 'Delete piece', icon: 'trash-2', run: remove },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  copies: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  count: { flex: 1 },
  // Level with the box, below its caption.
  duplicate: { flex: 1, marginTop: 19 },
});
