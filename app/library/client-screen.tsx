import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { FiledSketches } from '@/app/sketch/sketch-entries';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Unopened } from '@/components/records/unopened';
import { useDeleting } from '@/components/records/use-deleting';
import { useRecord, useRows } from '@/components/records/use-record';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Icon, type IconName } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { createProject } from '@/lib/data/project/projects';
import type { Client } from '@/lib/model/client';

import { ProjectEntry } from './entries';
import { ProjectPicture } from './project-picture';
import { RowList } from './row-list';

const DETAILS: [keyof Client, IconName][] = [
  ['phone', 'phone'],
  ['email', 'mail'],
  ['notes', 'align-left'],
];

function ClientDetails({ client }: { client: Client }): ReactNode {
  return (
    <View style={styles.details}>
      {DETAILS.filter(([field]) => client[field]).map(([field, icon]) => (
        <View key={field} style={styles.detail}>
          <Icon name={icon} />
          <Words selectable style={styles.text}>
            {client[field]}
          </Words>
        </View>
      ))}
      <Words as="caption" style={styles.caption}>
        Projects
      </Words>
    </View>
  );
}

export function ClientScreen({ navigation, route }: RouteProps<'Client'>): ReactNode {
  const { clientId } = route.params;
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const askToDelete = useDeleting();
  const opening = useRecord('clients', clientId);
  const { rows, fault } = useRows('projects');
  const client = opening.record;
  if (!client) return <Unopened collection="clients" id={clientId} {...opening} />;

  const start = (): void => {
    // A second tap may land before the wizard covers the button.
    if (!navigation.isFocused()) return;
    const project = dispatch(createProject(clientId));
    if (project.ok) navigation.navigate('Project', { projectId: project.value.id, step: 'info' });
    else report(project);
  };
  const remove = async (): Promise<void> => {
    if (await askToDelete('clients', clientId, client.name)) navigation.goBack();
  };
  return (
    <Page
      title={client.name}
      caption={client.company}
      body="list"
      actions={
        <>
          <IconButton
            icon="edit-2"
            label="Edit client"
            onPress={() => navigation.navigate('ClientForm', { clientId })}
          />
          <IconButton icon="trash-2" tone="fault" label="Delete client" onPress={() => void remove()} />
        </>
      }
      bar={<Button grow label="New project" icon="plus" look="filled" onPress={start} />}
    >
      <RowList
        rows={rows?.filter((row) => row.clientId === clientId)}
        fault={fault}
        header={<ClientDetails client={client} />}
        footer={<FiledSketches ownerId={clientId} />}
        empty={<EmptyNote text="No projects yet – start one below" />}
        entry={(row) => <ProjectEntry row={row} lead={<ProjectPicture projectId={row.id} />} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: space.md,
    paddingTop: space.md,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
  detail: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
  caption: { paddingVertical: space.sm },
});
