import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { FindingEntry, type FindingAction } from '@/components/records/finding-entry';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { EntryGroup } from '@/components/ui/entry';
import { acceptDoubts, mendDoubts, openDoubts, type Doubt } from '@/lib/data/project/doubts';
import { wordFinding } from '@/lib/drawing/checks/findings';
import { placeOfFinding, remedyOfDoubt } from '@/lib/editor/doubt-remedies';
import type { Project } from '@/lib/model/project';
import { isolated } from '@/lib/units/text';

/** `onLeave` is called before a row leads to another screen. */
type Props = { project: Project; onLeave?: () => void };

const SHOWN_AT_ONCE = 20;

/** The doubts that have not been accepted, a row for each kind. None of them holds the package back. */
export function Doubts({ project, onLeave }: Props): ReactNode {
  const settings = useAppSelector((state) => state.settings);
  const prices = useAppSelector((state) => state.prices);
  const rows = openDoubts(project, settings, prices);
  if (rows.length === 0) return null;
  return (
    <EntryGroup caption="Worth a second look">
      {rows.map((doubts) => (
        <DoubtRow key={doubts[0].finding.kind} project={project} doubts={doubts} onLeave={onLeave} />
      ))}
    </EntryGroup>
  );
}

function DoubtRow({ project, doubts, onLeave }: Props & { doubts: Doubt[] }): ReactNode {
  const navigation = useNavigation<RouteProps<'Send'>['navigation']>();
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const rules = useAppSelector((state) => state.settings.shopRules);
  const [unfolded, setUnfolded] = useState(false);
  if (unfolded) {
    const rows = [...doubts.slice(0, SHOWN_AT_ONCE).map((doubt) => [doubt]), doubts.slice(SHOWN_AT_ONCE)];
    return rows.map(
      (row, at) => row.length > 0 && <DoubtRow key={at} project={project} doubts={row} onLeave={onLeave} />,
    );
  }

  const [projectId, { cut, finding }] = [project.id, doubts[0]];
  const show = (): void => {
    onLeave?.();
    if (finding.kind === 'no-material') navigation.popTo('Project', { projectId, step: 'info' });
    else
      navigation.navigate('Editor', {
        projectId,
        pieceId: cut.piece.id,
        place: placeOfFinding(cut, finding),
      });
  };
  const remedies = doubts.flatMap((doubt) => {
    const remedy = remedyOfDoubt(doubt.cut, doubt.finding, rules);
    return remedy ? { ...remedy, pieceId: doubt.cut.piece.id } : [];
  });
  const edits = remedies.filter((remedy) => 'edit' in remedy);
  const mend = (): void => {
    const [{ pieceId, ...remedy }] = remedies;
    if ('edit' in remedy) return void report(dispatch(mendDoubts(projectId, edits)));
    onLeave?.();
    if ('place' in remedy) navigation.navigate('Editor', { projectId, pieceId, place: remedy.place() });
    else navigation.navigate('Splash', { projectId, pieceId, sideId: remedy.splashSideId });
  };

  const several = doubts.length > 1;
  const actions: FindingAction[] = [
    ...remedies
      .slice(0, 1)
      .map(({ label }) => ({ label: edits.length > 1 ? edits[0].labelFor(edits.length) : label, run: mend })),
    {
      label: several ? 'Accept all' : 'Accept',
      run: () =>
        report(
          dispatch(
            acceptDoubts(
              projectId,
              doubts.map(({ key }) => key),
            ),
          ),
        ),
    },
    ...(several ? [{ label: 'Show all', run: () => setUnfolded(true) }] : []),
  ];
  const others = several ? `, and ${doubts.length - 1} more like it` : '';
  return (
    <FindingEntry
      finding={finding}
      label={`${cut.piece.name}: ${wordFinding(finding)}`}
      detail={isolated(cut.piece.name) + others}
      actions={actions}
      onPress={show}
    />
  );
}
