import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useRows, useSearch } from '@/components/records/use-record';
import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Page } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { findProjects } from '@/lib/data/library/search';
import { counted } from '@/lib/units/count';

import { NoMatch, ProjectEntry } from './entries';
import { RowList } from './row-list';

export const FOLDER_NAMES = { working: 'Workings', contract: 'Contracts' } as const;

export function FolderScreen({ navigation, route }: RouteProps<'Folder'>): ReactNode {
  const { folder } = route.params;
  const projects = useRows('projects');
  const clients = useRows('clients');
  const [query, setQuery] = useState('');
  const sought = useSearch(query);
  const rows = projects.rows?.filter((row) => row.folder === folder);
  const none =
    folder === 'working' ? (
      <EmptyNote text="No workings yet – start a project">
        <Button label="New project" icon="plus" onPress={() => navigation.navigate('NewProject')} />
      </EmptyNote>
    ) : (
      <EmptyNote text="No contracts yet – set a project’s folder to Contract under Project info" />
    );
  return (
    <Page title={FOLDER_NAMES[folder]} caption={rows && counted(rows.length, 'project')} body="list">
      <SearchBox label={`Search ${FOLDER_NAMES[folder].toLowerCase()}`} query={query} onChange={setQuery} />
      <RowList
        rows={rows && findProjects(rows, clients.rows ?? [], sought)}
        fault={projects.fault}
        empty={rows?.length ? <NoMatch /> : none}
        entry={(row) => <ProjectEntry row={row} />}
      />
    </Page>
  );
}
