import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoneFields } from '@/components/records/stone-fields';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useTypedEdits } from '@/components/records/use-typed-edits';
import { ExtraWorkChoices, toggled } from '@/components/records/work-choices';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Button, IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { useSinglePress } from '@/components/ui/queued-events';
import { SavingBox } from '@/components/ui/saving-box';
import { TextBox } from '@/components/ui/text-box';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import {
  deletePiece,
  duplicatePiece,
  editPiece,
  movePiece,
  namePiece,
  notePiece,
} from '@/lib/data/project/pieces';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { setPieceExtras, setPieceStone, setQuantity } from '@/lib/drawing/edits/piece-work';
import { mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { andThen, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { readCount } from '@/lib/units/count';

import { ActionList } from './action-list';

type Props = { piece: Piece; onClose: () => void };

/** What concerns a piece as a whole, from its editor or from the list of pieces. */
export function PieceSheet({ piece, onClose }: Props): ReactNode {
  const { id, projectId, name, note, quantity = 1, extras } = piece;
  const project = useAppSelector((state) => state.projects[projectId]) as Project;
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [copies, setCopies] = useState('1');
  const [copiesFault, setCopiesFault] = useState<string>();
  const apply = (edit: PieceEdit): Outcome<Piece> => dispatch(editPiece(projectId, id, edit));
  const type = useTypedEdits(piece);
  const place = project.pieces.findIndex((each) => each.id === id) + 1;
  const move = (by: 1 | -1): boolean => report(dispatch(movePiece(projectId, id, by)));

  // Android can report a numeric pad's Enter twice.
  const duplicate = useSinglePress(() => {
    const outcome = andThen(readCount(copies, 1, LIMITS.piecesPerProject - 1), (count) =>
      dispatch(duplicatePiece(projectId, id, count)),
    );
    if (outcome.ok) onClose();
    else setCopiesFault(outcome.reason);
  });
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
      <StoneFields own={piece} inherited={project} save={(change) => type('stone', setPieceStone(change))} />
      <SavingBox
        label="Quantity, all cut to these sizes"
        value={String(quantity)}
        inputMode="numeric"
        selectTextOnFocus
        save={(typed) =>
          andThen(readCount(typed, 1, LIMITS.quantity), (count) => type('quantity', setQuantity(count)))
        }
      />
      <ExtraWorkChoices
        label="Extra work on the whole piece"
        names={extras}
        onToggle={(extra) =>
          report(apply((now, newId) => setPieceExtras(toggled(now.extras, extra))(now, newId)))
        }
      />
      <SavingBox
        multiline
        label="Note for production"
        placeholder="Grain direction, access, fitting date"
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
      {project.pieces.length > 1 && (
        <Entry
          title={`Piece ${place} of ${project.pieces.length}`}
          detail="Parts are numbered in this order"
          aside={
            <>
              <IconButton icon="arrow-up" label="Move up" disabled={place === 1} onPress={() => move(-1)} />
              <IconButton
                icon="arrow-down"
                label="Move down"
                disabled={place === project.pieces.length}
                onPress={() => move(1)}
              />
            </>
          }
        />
      )}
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
