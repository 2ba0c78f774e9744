import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import { wordFinding } from '@/lib/drawing/checks/findings';
import type { Project } from '@/lib/model/project';
import { faultyPieces } from '@/lib/parts/cut-list';

/** The pieces that block the DXF, the rendering and the quote, each a tap away from its fault. */
export function FaultyPieces({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const faulty = faultyPieces(project);
  if (faulty.length === 0) return null;
  return (
    <EntryGroup caption="To finish before quoting or export">
      {faulty.map(({ piece, faults: [fault] }) => (
        <Entry
          key={piece.id}
          title={piece.name}
          label={`${piece.name}: ${wordFinding(fault)}`}
          lead={<Icon name="alert-circle" tone="fault" />}
          detail={
            <Words as="detail" tone="fault">
              {wordFinding(fault)}
            </Words>
          }
          trail={<Chevron />}
          onPress={() =>
            navigation.navigate('Editor', { projectId: project.id, pieceId: piece.id, validate: true })
          }
        />
      ))}
    </EntryGroup>
  );
}
