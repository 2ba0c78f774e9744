import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClientEntry } from '@/app/library/entries';
import { RowList } from '@/app/library/row-list';
import { useAddingClient } from '@/app/library/use-adding-client';
import type { RouteProps } from '@/app/routes';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { useRows, useSearch } from '@/components/records/use-record';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { TextBox } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { findClients } from '@/lib/data/library/search';
import { createProject, moveProject } from '@/lib/data/project/projects';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import { readName } from '@/lib/units/text';

type Props = {
  title: string;
  /** The button that takes the typed name. */
  action: string;
  draftKey: string;
  notice?: string;
  /** Leaves the screen, or refuses. */
  onChoose: (clientId: string) => Outcome<unknown>;
};

/** Typing a name narrows the list of clients; the button takes the name as a new client's. */
function ClientChoice({ title, action, draftKey, notice, onChoose }: Props): ReactNode {
  const navigation = useNavigation();
  const { report } = useQuestions();
  const { rows, fault } = useRows('clients');
  const draft = useDraft(draftKey, { name: '' });
  const [nameFault, setNameFault] = useState<string>();
  const sought = useSearch(draft.fields.name);
  const matches = rows && findClients(rows, sought);

  const choose = (clientId: string): void => {
    if (navigation.isFocused() && report(onChoose(clientId))) draft.clear();
  };
  const add = useAddingClient(choose);
  const takeName = (): void => {
    const name = readName(draft.latest().name);
    if (name.ok) void add({ name: name.value });
    else setNameFault(name.reason);
  };

  return (
    <Page
      title={title}
      caption="Who is it for?"
      body="list"
      bar={<Button grow label={action} look="filled" onPress={takeName} />}
    >
      <View style={styles.name}>
        {notice && <Banner text={notice} />}
        <TextBox
          label="Client name"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          value={draft.fields.name}
          fault={nameFault}
          onChangeText={(name) => {
            draft.change({ name });
            setNameFault(undefined);
          }}
          onSubmitEditing={takeName}
        />
      </View>
      <RowList
        rows={matches}
        fault={fault}
        header={matches?.length ? <Words as="caption">Or choose a client</Words> : undefined}
        empty={
          <Words as="detail">The client is added to your library. Phone and e-mail can follow later.</Words>
        }
        entry={(row) => <ClientEntry row={row} onPress={() => choose(row.id)} />}
      />
    </Page>
  );
}

export function NewProjectScreen({ navigation }: RouteProps<'NewProject'>): ReactNode {
  const dispatch = useAppDispatch();
  const start = (clientId: string): Outcome<void> =>
    andThen(dispatch(createProject(clientId)), ({ id }) =>
      accept(navigation.replace('Project', { projectId: id, step: 'info' })),
    );
  return <ClientChoice title="New project" action="Next" draftKey="project:new" onChoose={start} />;
}

export function MoveProjectScreen({ navigation, route }: RouteProps<'MoveProject'>): ReactNode {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const acceptedAt = useAppSelector((state) => state.projects[projectId]?.quote?.acceptedAt);
  const move = (clientId: string): Outcome<void> =>
    andThen(dispatch(moveProject(projectId, clientId)), () => accept(navigation.goBack()));
  return (
    <ClientChoice
      title="Move project"
      action="Move"
      draftKey={`move:${projectId}`}
      notice={
        acceptedAt && 'The accepted quote keeps the name that it bears, until you take the acceptance back.'
      }
      onChoose={move}
    />
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: space.md, gap: space.md } });
