import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { LaserBanner } from '@/components/laser/laser-banner';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { Page } from '@/components/page';
import { Sheet } from '@/components/sheet';
import { useStable } from '@/components/use-stable';
import { size, space, tint } from '@/constants/theme';
import type { FinishedPiece } from '@/lib/drawing/shapes';
import { stateOfPiece } from '@/lib/drawing/summary';
import { around } from '@/lib/geometry/loop';
import type { Project } from '@/lib/model/project';

import { ActionList } from './action-list';
import { FindingsSheet } from './findings-sheet';
import { moreActions } from './more-actions';
import { Panel } from './panels/panel';
import { PieceCanvas } from './piece-canvas';
import { PieceSheet } from './piece-sheet';
import { ToolRow } from './tool-row';
import { UndoButtons } from './undo-buttons';
import { useEditor } from './use-editor';

type Props = {
  project: Project;
  finished: FinishedPiece;
  sketchId?: string;
  validating: boolean;
  onPiece: (pieceId: string) => void;
};

const PANEL_WIDTH = 380;

export function PieceEditor({ project, finished, sketchId, validating, onPiece }: Props): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const beside = width >= size.wide || width > height;
  const editor = useEditor(finished, validating);
  const { piece, faults } = finished;
  const { commit, open, selected } = editor;
  const take = useStable(editor.take);
  const next = around(project.pieces, project.pieces.indexOf(piece), 1);
  const close = (): void => open(undefined);

  const corner = (
    <>
      {sketchId && (
        <IconButton
          icon="image"
          label="Show the sketch"
          onPress={() => commit() && navigation.navigate('SketchPad', { sketchId }, { pop: false })}
        />
      )}
      {next !== piece && (
        <IconButton icon="skip-forward" label="Next piece" onPress={() => commit() && onPiece(next.id)} />
      )}
      <Button
        label="Validate"
        look={faults.length > 0 && piece.closed ? 'danger' : 'outline'}
        onPress={() => commit() && open('findings')}
        style={styles.validate}
      />
    </>
  );
  return (
    <>
      <Page
        title={piece.name}
        caption={stateOfPiece(finished)}
        menu={{ label: `${piece.name}: name, note and copies`, onPress: () => commit() && open('piece') }}
        body="full"
        actions={
          <>
            <LaserIndicator onPress={() => navigation.navigate('Laser')} />
            <UndoButtons projectId={project.id} discard={editor.discard} onChanged={onPiece} />
          </>
        }
      >
        <LaserBanner />
        <View style={[styles.body, beside && styles.bodyBeside]}>
          <PieceCanvas editor={editor} thicknessMm={project.thicknessMm} corner={corner} />
          <View style={beside ? styles.controlsBeside : styles.controlsBelow}>
            <ToolRow inHand={editor.tool.name} onTake={take} />
            <View style={styles.panel}>
              <Panel editor={editor} />
            </View>
          </View>
        </View>
      </Page>
      {editor.sheet === 'piece' && <PieceSheet piece={piece} onClose={close} />}
      {editor.sheet === 'findings' && <FindingsSheet editor={editor} />}
      {editor.sheet === 'more' && selected && (
        <Sheet title={selected.name} onClose={close}>
          <ActionList actions={moreActions(editor, selected)} onClose={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyBeside: { flexDirection: 'row' },
  controlsBelow: { backgroundColor: tint.surface, borderTopWidth: size.hairline, borderColor: tint.hairline },
  controlsBeside: {
    width: PANEL_WIDTH,
    backgroundColor: tint.surface,
    borderLeftWidth: size.hairline,
    borderColor: tint.rule,
  },
  panel: { paddingHorizontal: 12, paddingVertical: space.sm },
  validate: { minHeight: size.touch, paddingHorizontal: 12 },
});
