import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/components/records/store-hooks';
import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry } from '@/components/ui/entry';
import { Chevron } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import { keyOf } from '@/lib/data/storage/records';
import type { ClientRow, ProjectRow } from '@/lib/data/storage/rows';
import { writeStone } from '@/lib/parts/stone';
import { joined } from '@/lib/units/text';

export function ClientEntry({ row, onPress }: { row: ClientRow; onPress?: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Entry
      title={row.name}
      detail={joined(' · ', row.company, row.phone ?? row.email)}
      trail={<Chevron />}
      onPress={onPress ?? (() => navigation.navigate('Client', { clientId: row.id }))}
    />
  );
}

type ProjectProps = { row: ProjectRow & { clientName?: string }; lead?: ReactNode; aside?: ReactNode };

export function ProjectEntry({ row, ...sides }: ProjectProps): ReactNode {
  const navigation = useNavigation();
  const key = keyOf({ collection: 'projects', id: row.id });
  const fault = useAppSelector((state) => state.library.recordFaults[key]);
  const status = fault ?? row.status;
  return (
    <Entry
      {...sides}
      title={row.title}
      label={joined(', ', row.title, row.clientName, status)}
      detail={joined(' · ', row.clientName, writeStone(row), row.siteAddress)}
      trail={
        <Words as="caption" tone={fault ? 'fault' : 'ink'} maxFontSizeMultiplier={1.2}>
          {status}
        </Words>
      }
      onPress={() => navigation.navigate('Project', { projectId: row.id })}
    />
  );
}

export function NoClients(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyNote text="No clients yet – add one">
      <Button label="Add" icon="plus" onPress={() => navigation.navigate('ClientForm', {})} />
    </EmptyNote>
  );
}

export function NoMatch(): ReactNode {
  return <EmptyNote text="Nothing found. Try fewer words, or part of a name." />;
}
