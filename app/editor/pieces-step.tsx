import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { UnaddedLists } from '@/app/lists/unadded-lists';
import { WizardPage, type StepProps } from '@/app/project/wizard-page';
import { RunningTotal } from '@/app/quote/running-total';
import { Thumbnail } from '@/components/canvas/thumbnail';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { addPiece } from '@/lib/data/project/pieces';
import type { Template } from '@/lib/drawing/templates';
import type { Piece } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';
import { sameStone, stoneOf, writeStone, type Stone } from '@/lib/parts/stone';
import { sizeOfPiece, stateOfPiece } from '@/lib/parts/summary';
import { joined } from '@/lib/units/text';

import { PieceSheet } from './piece-sheet';
import { TemplateTiles, type ListRoute } from './template-tiles';
import { UndoButtons } from './undo-buttons';

type RowProps = Stone & { piece: Piece; onMore: (pieceId: string) => void };

function PieceEntry({ piece, onMore, ...stone }: RowProps): ReactNode {
  const navigation = useNavigation();
  const cut = cutPiece(piece, stone);
  const state = stateOfPiece(cut);
  const own = stoneOf(piece, stone);
  const facts = joined(
    ' · ',
    piece.closed && sizeOfPiece(cut),
    piece.quantity !== undefined && `quantity ${piece.quantity}`,
    !sameStone(own, stone) && writeStone(own),
  );
  return (
    <Entry
      title={piece.name}
      label={`${piece.name}, ${state}`}
      detail={
        <>
          {facts && `${facts}\n`}
          <Words as="detail" tone={cut.faults.length > 0 ? 'fault' : undefined}>
            {state}
          </Words>
        </>
      }
      lead={<Thumbnail pieces={[piece]} {...stone} />}
      aside={
        <IconButton
          icon="more-horizontal"
          label={`More for ${piece.name}`}
          onPress={() => onMore(piece.id)}
        />
      }
      onPress={() => navigation.navigate('Editor', { projectId: piece.projectId, pieceId: piece.id })}
    />
  );
}

export function PiecesStep({ project }: StepProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const [openId, setOpenId] = useState<string>();
  const opened = project.pieces.find(({ id }) => id === openId);
  const add = (template: Template | ListRoute): void => {
    if (template === 'Stair' || template === 'Rectangles')
      return navigation.navigate(template, { projectId: project.id });
    const added = dispatch(addPiece(project.id, template));
    if (report(added) && added.ok)
      navigation.navigate('Editor', { projectId: project.id, pieceId: added.value.id });
  };
  return (
    <>
      <WizardPage
        project={project}
        step="pieces"
        body="list"
        actions={<UndoButtons projectId={project.id} />}
      >
        <UnaddedLists project={project} />
        <FlatList
          data={project.pieces}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PieceEntry
              piece={item}
              material={project.material}
              thicknessMm={project.thicknessMm}
              onMore={setOpenId}
            />
          )}
          ListFooterComponent={
            <View style={styles.adding}>
              <Words as="caption">{project.pieces.length ? 'Add a piece' : 'Start from a shape'}</Words>
              <TemplateTiles kind={project.kind} onChoose={add} />
            </View>
          }
        />
        {project.pieces.length > 0 && (
          <View style={styles.total}>
            <RunningTotal project={project} />
          </View>
        )}
      </WizardPage>
      {opened && <PieceSheet piece={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  adding: { gap: space.sm, paddingVertical: space.md },
  total: { borderTopWidth: size.hairline, borderColor: tint.rule },
});
