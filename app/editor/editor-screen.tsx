import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { SketchStrip } from '@/app/sketch/sketch-strip';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { PadLayout } from '@/components/measure/pad-layout';
import { WithProject } from '@/components/records/with-project';
import { Sheet } from '@/components/sheets/sheet';
import { Page } from '@/components/ui/page';
import { panelOf, startOn } from '@/lib/editor/reducer';
import { selectedIn } from '@/lib/editor/steps';
import type { Project } from '@/lib/model/project';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import { EditorPanel } from './editor-panel';
import { FindingsSheet } from './findings-sheet';
import { PieceCanvas } from './piece-canvas';
import { PieceSheet } from './piece-sheet';
import { ToolRow } from './tool-row';
import { UndoButtons } from './undo-buttons';
import { EditorContext, useEditor, useShownEditor, type Send } from './use-editor';
import { WorkSheet } from './work-sheet';

type Params = RouteProps<'Editor'>['route']['params'];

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
  const [editor, send] = useEditor(
    project,
    { ...start, ...place, sheet: validate ? 'findings' : undefined },
    !place,
  );
  useEffect(() => (editor ? undefined : navigation.goBack()), [editor, navigation]);
  if (!editor) return null;
  return (
    <EditorContext value={editor}>
      <EditorPage pieceId={editor.pieceId} name={editor.cut.piece.name} sketchId={sketchId} send={send} />
      {editor.sheet && <EditorSheet send={send} />}
    </EditorContext>
  );
}

function EditorSheet({ send }: { send: Send }): ReactNode {
  const editor = useShownEditor();
  const close = (): void => send({ type: 'choose' });
  if (editor.sheet === 'piece') return <PieceSheet piece={editor.cut.piece} onClose={close} />;
  if (editor.sheet === 'findings') return <FindingsSheet editor={editor} send={send} />;
  const { actions = [], work } = panelOf(editor);
  const title = selectedIn(editor)?.name ?? '';
  if (editor.sheet === 'work' && work) return <WorkSheet title={title} work={work} send={send} />;
  return (
    <Sheet title={title} onClose={close}>
      <ActionList actions={actions} onChoose={(step) => send({ type: 'choose', step })} />
    </Sheet>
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
          <ToolRow inHeader send={send} />
          <LaserIndicator onPress={() => navigation.navigate('Laser')} />
          <EditorUndo send={send} />
        </>
      }
    >
      {sketchId && <SketchStrip sketchId={sketchId} />}
      <PadLayout panel={<EditorPanel send={send} />}>
        <PieceCanvas key={pieceId} send={send} />
      </PadLayout>
    </Page>
  );
}
