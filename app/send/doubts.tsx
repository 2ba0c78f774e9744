import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { wordFinding } from '@/lib/drawing/checks/findings';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';

/** Several unmeasured sides are one sentence, so that they do not crowd out the rest. */
function messagesOf(finished: CutPiece): string[] {
  const doubts = doubtsOf(finished);
  const guessed = finished.outline.sides.filter(({ fixed }) => !fixed).map(({ letter }) => letter);
  if (guessed.length < 2) return doubts.map(wordFinding);
  const others = doubts.filter(({ kind }) => kind !== 'guess').map(wordFinding);
  return [`Sides ${guessed.join(', ')} have not been measured.`, ...others];
}

/** What deserves a second look, piece by piece. None of it holds the package back. */
export function Doubts({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation<RouteProps<'Send'>['navigation']>();
  const doubted = cutList(project)
    .filter(({ faults }) => faults.length === 0)
    .map((finished) => ({
      piece: finished.piece,
      messages: messagesOf(finished),
    }))
    .filter(({ messages }) => messages.length > 0);
  if (doubted.length === 0 && project.material) return null;
  return (
    <EntryGroup caption="Worth a second look">
      {doubted.map(({ piece, messages }) => (
        <Entry
          key={piece.id}
          sentence
          title={piece.name}
          label={`${piece.name}: ${messages.join(' ')}`}
          lead={<Icon name="help-circle" tone="textFaint" />}
          detail={messages.join(' ')}
          trail={<Icon name="chevron-right" tone="textFaint" />}
          onPress={() =>
            navigation.navigate('Editor', { projectId: project.id, pieceId: piece.id, validate: true })
          }
        />
      ))}
      {!project.material && (
        <Entry
          sentence
          title="No material is given."
          lead={<Icon name="help-circle" tone="textFaint" />}
          trail={<Icon name="chevron-right" tone="textFaint" />}
          onPress={() => navigation.popTo('Project', { projectId: project.id, step: 'info' })}
        />
      )}
    </EntryGroup>
  );
}
