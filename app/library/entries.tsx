import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { useAppSelector } from '@/components/records/store-hooks';
import { Words } from '@/components/ui/words';
import { keyOf } from '@/lib/data/storage/records';
import type { ClientRow, ProjectRow } from '@/lib/data/storage/rows';

const dotted = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function ClientEntry({ row, onPress }: { row: ClientRow; onPress?: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Entry
      title={row.name}
      detail={dotted(row.company, row.phone ?? row.email)}
      trail={<Icon name="chevron-right" tone="textFaint" size={17} />}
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
      label={[row.title, row.clientName, status].filter(Boolean).join(', ')}
      detail={dotted(row.clientName, `${row.material ?? ''} ${row.thicknessMm} mm`.trim(), row.siteAddress)}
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
