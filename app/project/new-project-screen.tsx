import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClientEntry } from '@/app/library/entries';
import { RowList } from '@/app/library/row-list';
import type { RouteProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { TextBox } from '@/components/ui/text-box';
import { useRows } from '@/components/records/use-record';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { saveClient } from '@/lib/data/library/clients';
import { createProject } from '@/lib/data/project/projects';
import { findClients, fold } from '@/lib/data/library/search';
import { oneLine } from '@/lib/units/text';

/** Typing a name narrows the list of clients; Next takes the name as a new client's. */
export function NewProjectScreen({ navigation }: RouteProps<'NewProject'>): ReactNode {
  const dispatch = useAppDispatch();
  const { ask, report } = useQuestions();
  const { rows, fault } = useRows('clients');
  const draft = useDraft('project:new', { name: '' });
  const { name } = draft.fields;
  const [nameFault, setNameFault] = useState<string>();
  const sought = useDeferredValue(name);
  const matches = rows && findClients(rows, sought);

  const startFor = (clientId: string): void => {
    // A second tap may land before the wizard has replaced this screen.
    if (!navigation.isFocused()) return;
    const project = dispatch(createProject(clientId));
    if (!project.ok) return void report(project);
    draft.clear();
    navigation.replace('Project', { projectId: project.value.id, step: 'info' });
  };
  const addClient = (): void => {
    if (!navigation.isFocused()) return;
    const client = dispatch(saveClient(draft.latest()));
    if (client.ok) startFor(client.value.id);
    else setNameFault(client.reason);
  };
  const next = async (): Promise<void> => {
    const wanted = fold(oneLine(name));
    const namesake = findClients(rows ?? [], name).find((row) => fold(row.name) === wanted);
    if (!namesake) return addClient();
    const answer = await ask({
      title: `${namesake.name} is already a client`,
      message: [namesake.company, namesake.phone, namesake.email].filter(Boolean).join(' · '),
      answers: [
        { label: 'Use this client', value: () => startFor(namesake.id), look: 'filled' },
        { label: 'Add another of that name', value: addClient },
      ],
    });
    answer?.();
  };

  return (
    <Page
      title="New project"
      caption="Who is it for?"
      body="list"
      bar={<Button grow label="Next" look="filled" onPress={() => void next()} />}
    >
      <View style={styles.name}>
        <TextBox
          label="Client name"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          value={name}
          fault={nameFault}
          onChangeText={(text) => {
            draft.change({ name: text });
            setNameFault(undefined);
          }}
          onSubmitEditing={() => void next()}
        />
      </View>
      <RowList
        rows={matches}
        fault={fault}
        header={matches?.length ? <Words as="caption">Or choose a client</Words> : undefined}
        empty={
          <Words as="detail">The client is added to your library. Phone and e-mail can follow later.</Words>
        }
        entry={(row) => <ClientEntry row={row} onPress={() => startFor(row.id)} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: space.md } });
