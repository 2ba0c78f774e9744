import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entry, EntryGroup } from '@/components/entry';
import { Icon } from '@/components/icon';
import { finishPieces } from '@/lib/drawing/cut-list';
import { doubtsOf } from '@/lib/drawing/doubts';
import type { Project } from '@/lib/model/project';

/** What deserves a second look, piece by piece. None of it holds the package back. */
export function Doubts({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const doubted = finishPieces(project)
    .filter(({ faults }) => faults.length === 0)
    .map((finished) => ({
      piece: finished.piece,
      messages: doubtsOf(finished).map(({ message }) => message),
    }))
    .filter(({ messages }) => messages.length > 0);
  if (doubted.length === 0) return null;
  return (
    <EntryGroup caption="Worth a second look">
      {doubted.map(({ piece, messages }) => (
        <Entry
          key={piece.id}
          title={messages.length > 1 ? `${piece.name} · ${messages.length} doubts` : piece.name}
          label={`${piece.name}: ${messages.join(' ')}`}
          lead={<Icon name="help-circle" tone="textFaint" />}
          detail={messages.join(' ')}
          trail={<Icon name="chevron-right" tone="textFaint" />}
          onPress={() =>
            navigation.navigate('Editor', { projectId: project.id, pieceId: piece.id, validate: true })
          }
        />
      ))}
    </EntryGroup>
  );
}
