import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { LaserBanner } from '@/components/laser/laser-banner';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { WithProject } from '@/components/records/with-project';
import { Sheet } from '@/components/sheets/sheet';
import { Page } from '@/components/ui/page';
import { size, tint } from '@/constants/theme';
import { panelOf, startOn } from '@/lib/editor/reducer';
import { selectedIn } from '@/lib/editor/steps';
import type { Project } from '@/lib/model/project';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import { EditorPanel } from './editor-panel';
import { FindingsSheet } from './findings-sheet';
import { PieceCanvas } from './piece-canvas';
import { PieceSheet } from './piece-sheet';
import { UndoButtons } from './undo-buttons';
import { EditorContext, useEditor, useShownEditor, type Send } from './use-editor';

type Params = RouteProps<'Editor'>['route']['params'];

const PANEL_WIDTH = 380;

export function EditorScreen({ route: { params } }: RouteProps<'Editor'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>
      {(project) => <PieceEditor key={params.pieceId} project={project} {...params} />}
    </WithProject>
  );
}

function PieceEditor({
  project,
  pieceId,
  sketchId,
  validate,
  place,
}: Params & { project: Project }): ReactNode {
  const navigation = useNavigation();
  const start = startOn(project.pieces.find(({ id }) => id === pieceId) ?? { id: pieceId, closed: true });
  const [editor, send] = useEditor(project, { ...start, ...place, sheet: validate ? 'findings' : undefined });
  useEffect(() => (editor ? undefined : navigation.goBack()), [editor, navigation]);
  if (!editor) return null;
  const close = (): void => send({ type: 'choose' });
  return (
    <EditorContext value={editor}>
      <EditorPage pieceId={editor.pieceId} name={editor.cut.piece.name} sketchId={sketchId} send={send} />
      {editor.sheet === 'piece' && <PieceSheet piece={editor.cut.piece} onClose={close} />}
      {editor.sheet === 'findings' && <FindingsSheet editor={editor} send={send} />}
      {editor.sheet === 'more' && (
        <Sheet title={selectedIn(editor)?.name ?? ''} onClose={close}>
          <ActionList
            actions={panelOf(editor).actions ?? []}
            onChoose={(step) => send({ type: 'choose', step })}
          />
        </Sheet>
      )}
    </EditorContext>
  );
}

function PieceState(): ReactNode {
  return stateOfPiece(useShownEditor().cut);
}

function EditorUndo({ send }: { send: Send }): ReactNode {
  const { project, typing, tool } = useShownEditor();
  return (
    <UndoButtons
      projectId={project.id}
      unsaved={Boolean(typing.text || tool.earlier)}
      onPress={(type) => send({ type })}
    />
  );
}

type PageProps = { pieceId: string; name: string; sketchId?: string; send: Send };

function EditorPage({ pieceId, name, sketchId, send }: PageProps): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const beside = width >= size.wide || width > height;
  return (
    <Page
      title={name}
      caption={<PieceState />}
      menu={{
        label: `${name}: name, note and copies`,
        onPress: () => send({ type: 'open', sheet: 'piece' }),
      }}
      body="full"
      actions={
        <>
          <LaserIndicator onPress={() => navigation.navigate('Laser')} />
          <EditorUndo send={send} />
        </>
      }
    >
      <LaserBanner />
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <PieceCanvas key={pieceId} sketchId={sketchId} send={send} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="always"
          style={[styles.controls, beside ? styles.controlsBeside : styles.controlsBelow]}
        >
          <EditorPanel send={send} />
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyBeside: { flexDirection: 'row' },
  // Scrolls only on a phone held sideways.
  controls: { flexGrow: 0, flexShrink: 0, backgroundColor: tint.surface },
  controlsBelow: { borderTopWidth: size.hairline, borderColor: tint.hairline },
  controlsBeside: { width: PANEL_WIDTH, borderLeftWidth: size.hairline, borderColor: tint.rule },
});
