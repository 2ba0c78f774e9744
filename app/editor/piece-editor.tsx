import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LaserBanner } from '@/components/laser/laser-banner';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { Sheet } from '@/components/sheets/sheet';
import { Button, IconButton } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useStable } from '@/components/ui/use-stable';
import { size, space, tint } from '@/constants/theme';
import { around } from '@/lib/geometry/loop';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { stateOfPiece } from '@/lib/parts/summary';

import { ActionList } from './action-list';
import { FindingsSheet } from './findings-sheet';
import { moreActions } from './more-actions';
import { Panel } from './panels/panel';
import { PieceCanvas } from './piece-canvas';
import { PieceSheet } from './piece-sheet';
import { ToolRow } from './tool-row';
import { UndoButtons } from './undo-buttons';
import { useEditor, type Editor } from './use-editor';

type Props = {
  project: Project;
  finished: CutPiece;
  sketchId?: string;
  validating: boolean;
  onPiece: (pieceId: string) => void;
};

const PANEL_WIDTH = 380;

/** What changes with every edit reaches its place by context, so that the page around it is not rendered again. */
type Slots = Record<'state' | 'canvas' | 'panel', ReactNode>;
const SlotsContext = createContext<Slots | undefined>(undefined);
const Slot = ({ name }: { name: keyof Slots }): ReactNode => use(SlotsContext)?.[name];

export function PieceEditor({ project, finished, sketchId, validating, onPiece }: Props): ReactNode {
  const navigation = useNavigation();
  const editor = useEditor(finished, validating);
  const { piece, faults } = finished;
  const { commit, open, selected } = editor;
  const next = around(project.pieces, project.pieces.indexOf(piece), 1);
  const [take, discard] = [useStable(editor.take), useStable(editor.discard)];
  const showRestored = useStable((restored: Piece) =>
    restored.id === piece.id ? editor.resume(restored) : onPiece(restored.id),
  );
  const toMenu = useStable(() => commit() && open('piece'));
  const toFindings = useStable(() => commit() && open('findings'));
  const toNext = useStable(() => commit() && onPiece(next.id));
  const toSketch = useStable(
    () => sketchId && commit() && navigation.navigate('SketchPad', { sketchId }, { pop: false }),
  );
  const close = (): void => open(undefined);

  const [several, faulty] = [next !== piece, faults.length > 0 && piece.closed];
  const corner = (
    <CanvasButtons
      onSketch={sketchId ? toSketch : undefined}
      onNext={several ? toNext : undefined}
      faulty={faulty}
      onValidate={toFindings}
    />
  );
  const slots = {
    state: stateOfPiece(finished),
    canvas: <PieceCanvas editor={editor} corner={corner} />,
    panel: <Panel editor={editor} />,
  };
  return (
    <SlotsContext value={slots}>
      <EditorPage
        projectId={project.id}
        name={piece.name}
        inHand={editor.tool.name}
        onTake={take}
        onMenu={toMenu}
        discard={discard}
        onRestored={showRestored}
      />
      {editor.sheet === 'piece' && <PieceSheet piece={piece} onClose={close} />}
      {editor.sheet === 'findings' && <FindingsSheet editor={editor} />}
      {editor.sheet === 'more' && selected && (
        <Sheet title={selected.name} onClose={close}>
          <ActionList actions={moreActions(editor, selected)} onClose={close} />
        </Sheet>
      )}
    </SlotsContext>
  );
}

type ButtonsProps = { faulty: boolean; onValidate: () => void; onSketch?: () => void; onNext?: () => void };

function CanvasButtons({ faulty, onValidate, onSketch, onNext }: ButtonsProps): ReactNode {
  return (
    <>
      {onSketch && <IconButton icon="image" label="Show the sketch" onPress={onSketch} />}
      {onNext && <IconButton icon="skip-forward" label="Next piece" onPress={onNext} />}
      <Button
        label="Validate"
        look={faulty ? 'danger' : 'outline'}
        onPress={onValidate}
        style={styles.validate}
      />
    </>
  );
}

type PageProps = Pick<Editor, 'discard'> & {
  projectId: string;
  name: string;
  inHand: Editor['tool']['name'];
  onTake: Editor['take'];
  onMenu: () => void;
  onRestored: (piece: Piece) => void;
};

function EditorPage({ projectId, name, inHand, onTake, onMenu, discard, onRestored }: PageProps): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const beside = width >= size.wide || width > height;
  return (
    <Page
      title={name}
      caption={<Slot name="state" />}
      menu={{ label: `${name}: name, note and copies`, onPress: onMenu }}
      body="full"
      actions={
        <>
          <LaserIndicator onPress={() => navigation.navigate('Laser')} />
          <UndoButtons projectId={projectId} discard={discard} onChanged={onRestored} />
        </>
      }
    >
      <LaserBanner />
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <Slot name="canvas" />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="always"
          style={[styles.controls, beside ? styles.controlsBeside : styles.controlsBelow]}
        >
          <ToolRow inHand={inHand} onTake={onTake} />
          <View style={styles.panel}>
            <Slot name="panel" />
          </View>
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bodyBeside: { flexDirection: 'row' },
  // Scrolls only on a phone held sideways.
  controls: { flexGrow: 0, flexShrink: 0 },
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
