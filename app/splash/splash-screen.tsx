import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';

import type { RouteProps } from '@/app/routes';
import { LaserIndicator } from '@/components/laser/laser-indicator';
import { PadLayout } from '@/components/measure/pad-layout';
import { useKeypad } from '@/components/measure/use-keypad';
import { StoneFields } from '@/components/records/stone-fields';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useTypedEdits } from '@/components/records/use-typed-edits';
import { WithProject } from '@/components/records/with-project';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Page } from '@/components/ui/page';
import { editPiece } from '@/lib/data/project/pieces';
import { undoOrRedo } from '@/lib/data/project/undo';
import type { AppState } from '@/lib/data/store';
import { removeFromSplash, setSplashStone } from '@/lib/drawing/edits/splash';
import { selectOnWall, splashPanel, type SplashSource, type SplashState } from '@/lib/editor/splash-panel';
import { saving, type Step } from '@/lib/editor/typing';
import { accept, andThen } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { listedPiece } from '@/lib/parts/cut-list';
import { wallOf, type Wall, type WallEntry } from '@/lib/parts/wall';

import { SplashCanvas } from './splash-canvas';
import { SplashPad, SplashTools } from './splash-controls';
import { UndoButtons } from '../editor/undo-buttons';

type Params = RouteProps<'Splash'>['route']['params'];

export function SplashScreen({ route: { params } }: RouteProps<'Splash'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>
      {(project) => <SplashPage project={project} {...params} />}
    </WithProject>
  );
}

function wallIn(project: Project | undefined, { pieceId, sideId }: Params): Wall | undefined {
  const cut = project && listedPiece(project, pieceId);
  return cut && wallOf(cut, sideId);
}

function SplashPage({ project, ...params }: Params & { project: Project }): ReactNode {
  const { projectId, pieceId, sideId } = params;
  const navigation = useNavigation();
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [choosingStone, setChoosingStone] = useState(false);

  const save: SplashSource['save'] = (edit) =>
    andThen(dispatch(editPiece(projectId, pieceId, edit)), () =>
      accept(wallIn(store.getState().projects[projectId], params)),
    );
  const sourceOf = (stored: Project | undefined): SplashSource | undefined => {
    const wall = wallIn(stored, params);
    return wall && { wall, save, close: navigation.goBack };
  };
  const { state, send, run, update } = useKeypad<SplashState>(
    `${projectId}:splash:${sideId}`,
    { typing: {} },
    (now, app) => {
      const source = sourceOf(app.projects[projectId]);
      return source && splashPanel(source, now).pad;
    },
  );
  // The number that is entered first changes the wall, so a step is made only then.
  const runOnWall = (
    stepFor: (source: SplashSource, state: SplashState) => Step<SplashState> | undefined,
  ): void =>
    void run((now) => {
      const source = sourceOf(store.getState().projects[projectId]);
      return (source && stepFor(source, now)?.(now)) ?? accept(now);
    });

  const source = sourceOf(project);
  const gone = !source;
  useEffect(() => (gone ? navigation.goBack() : undefined), [gone, navigation]);
  if (!source) return null;
  const [{ wall }, panel] = [source, splashPanel(source, state)];
  const { letter, segment } = wall.side;

  const stepBack = (way: 'undo' | 'redo'): void =>
    void update((now) => {
      if (!now.typing.text || way === 'redo') report(dispatch(undoOrRedo(projectId, way)));
      return { ...now, typed: undefined, typing: { label: now.typing.label } };
    });
  const remove = async ({ id, name }: WallEntry): Promise<void> => {
    if (await confirm(`Delete ${name.toLowerCase()}?`)) report(save(removeFromSplash(segment.id, id)));
  };
  return (
    <>
      <Page
        title={`Splash ${letter}`}
        caption="Seen from the room"
        body="full"
        actions={
          <>
            <LaserIndicator onPress={() => navigation.navigate('Laser')} />
            <UndoButtons projectId={projectId} unsaved={Boolean(state.typing.text)} onPress={stepBack} />
          </>
        }
      >
        <PadLayout
          panel={
            <SplashPad
              {...{ wall, panel, state, send }}
              run={runOnWall}
              onStone={() => run(saving(() => setChoosingStone(true)))}
              onDelete={(entry) => run(saving(() => void remove(entry)))}
            />
          }
        >
          <SplashCanvas
            wall={wall}
            selected={panel.counted?.places ?? []}
            onSelect={(id) => run(selectOnWall(id))}
          >
            <SplashTools panel={panel} state={state} run={runOnWall} />
          </SplashCanvas>
        </PadLayout>
      </Page>
      {choosingStone && <StoneSheet wall={wall} onClose={() => setChoosingStone(false)} />}
    </>
  );
}

function StoneSheet({
  wall: { cut, side, splash },
  onClose,
}: {
  wall: Wall;
  onClose: () => void;
}): ReactNode {
  const type = useTypedEdits(cut.piece);
  return (
    <Sheet title={`Stone of splash ${side.letter}`} onClose={onClose}>
      <StoneFields
        own={splash}
        inherited={cut.stone}
        save={(change) => type('stone', setSplashStone(side.segment.id, change))}
      />
    </Sheet>
  );
}
