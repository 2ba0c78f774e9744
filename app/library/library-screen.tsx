import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useRows, useSearch } from '@/components/records/use-record';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon, type IconName } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { findClients, findProjects } from '@/lib/data/library/search';
import { refreshLibrary } from '@/lib/data/storage/library';

import { ClientEntry, NoClients, NoMatch, ProjectEntry } from './entries';
import { FOLDER_NAMES } from './folder-screen';
import { ProjectPicture } from './project-picture';
import { RowList } from './row-list';

type FolderProps = { name: string; icon: IconName; count: number; onPress: () => void };

function FolderEntry({ name, icon, count, onPress }: FolderProps): ReactNode {
  return (
    <Entry
      title={name}
      label={`${name}, ${count}`}
      lead={<Icon name={icon} />}
      trail={
        <>
          <Words as="title">{count}</Words>
          <Chevron />
        </>
      }
      onPress={onPress}
    />
  );
}

/** Everything here comes from the library's manifest, so it shows before any list is read. */
function Overview(): ReactNode {
  const navigation = useNavigation();
  const { counts, recent } = useAppSelector((state) => state.library.summary);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.overview}>
      <EntryGroup>
        <FolderEntry
          name="Clients"
          icon="users"
          count={counts.clients}
          onPress={() => navigation.navigate('Clients')}
        />
        {(['working', 'contract'] as const).map((folder) => (
          <FolderEntry
            key={folder}
            name={FOLDER_NAMES[folder]}
            icon={folder === 'working' ? 'edit-3' : 'file-text'}
            count={counts[folder]}
            onPress={() => navigation.navigate('Folder', { folder })}
          />
        ))}
      </EntryGroup>
      {counts.clients === 0 && <NoClients />}
      {recent.length > 0 && (
        <EntryGroup caption="Recent">
          {recent.map((row) => (
            <ProjectEntry key={row.id} row={row} lead={<ProjectPicture projectId={row.id} />} />
          ))}
        </EntryGroup>
      )}
    </ScrollView>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const clients = useRows('clients');
  const projects = useRows('projects');
  const rows = clients.rows &&
    projects.rows && [
      ...findClients(clients.rows, query),
      ...findProjects(projects.rows, clients.rows, query),
    ];
  return (
    <RowList
      rows={rows}
      fault={clients.fault ?? projects.fault}
      empty={<NoMatch />}
      entry={(row) => ('title' in row ? <ProjectEntry row={row} /> : <ClientEntry row={row} />)}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const sought = useSearch(query);
  useFocusEffect(useCallback(() => void dispatch(refreshLibrary()), [dispatch]));
  return (
    <Page
      home
      title="Library"
      body="list"
      actions={
        <Button
          label="New project"
          icon="plus"
          look="filled"
          onPress={() => navigation.navigate('NewProject')}
        />
      }
    >
      <SearchBox label="Search clients and projects" query={query} onChange={setQuery} />
      {sought ? <SearchResults query={sought} /> : <Overview />}
    </Page>
  );
}

const styles = StyleSheet.create({ overview: { gap: space.lg, paddingBottom: space.lg } });
