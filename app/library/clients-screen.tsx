import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useRows, useSearch } from '@/components/records/use-record';
import { IconButton } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { findClients } from '@/lib/data/library/search';
import { counted } from '@/lib/units/count';

import { ClientEntry, NoClients, NoMatch } from './entries';
import { RowList } from './row-list';

export function ClientsScreen({ navigation }: RouteProps<'Clients'>): ReactNode {
  const { rows, fault } = useRows('clients');
  const [query, setQuery] = useState('');
  const sought = useSearch(query);
  return (
    <Page
      title="Clients"
      caption={rows && counted(rows.length, 'client')}
      body="list"
      actions={
        <IconButton icon="plus" label="Add client" onPress={() => navigation.navigate('ClientForm', {})} />
      }
    >
      <SearchBox label="Search clients" query={query} onChange={setQuery} />
      <RowList
        rows={rows && findClients(rows, sought)}
        fault={fault}
        empty={rows?.length ? <NoMatch /> : <NoClients />}
        entry={(row) => <ClientEntry row={row} />}
      />
    </Page>
  );
}
