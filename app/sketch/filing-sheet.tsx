import { useState, type ReactNode } from 'react';

import { NoClients, NoMatch } from '@/app/library/entries';
import { useRows, useSearch } from '@/components/records/use-record';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { SearchBox } from '@/components/ui/search-box';
import { FaultText, Words } from '@/components/ui/words';
import { findClients, findProjects } from '@/lib/data/library/search';
import type { Filing } from '@/lib/data/sketch/sketching';
import { joined } from '@/lib/units/text';

export type FilingPurpose = 'save' | 'draw';

const WORDING: Record<FilingPurpose, { title: string; clients: string }> = {
  save: { title: 'Save to a project or client', clients: 'Clients' },
  draw: { title: 'Draw in which project?', clients: 'Start a new project for' },
};

/** Of each kind. The search finds the rest. */
const MOST_SHOWN = 12;

type Props = {
  purpose: FilingPurpose;
  filing: Filing;
  onChoose: (filing: Filing) => void;
  onClose: () => void;
};

export function FilingSheet({ purpose, filing, onChoose, onClose }: Props): ReactNode {
  const allProjects = useRows('projects');
  const allClients = useRows('clients');
  const [query, setQuery] = useState('');
  const sought = useSearch(query);
  const projects = findProjects(allProjects.rows ?? [], allClients.rows ?? [], sought);
  const clients = findClients(allClients.rows ?? [], sought);
  const present = purpose === 'save' ? (filing.projectId ?? filing.clientId) : undefined;
  const tick = (id: string): ReactNode => id === present && <Icon name="check" />;

  return (
    <Sheet title={WORDING[purpose].title} onClose={onClose}>
      <FaultText>{allClients.fault ?? allProjects.fault}</FaultText>
      {allClients.rows?.length === 0 ? (
        <NoClients />
      ) : (
        <SearchBox label="Search projects and clients" query={query} onChange={setQuery} />
      )}
      {projects.length > 0 && (
        <EntryGroup caption="Projects">
          {projects.slice(0, MOST_SHOWN).map(({ id, clientId, title, clientName, siteAddress }) => (
            <Entry
              key={id}
              title={title}
              label={`${title}, ${clientName}`}
              detail={joined(' · ', clientName, siteAddress)}
              trail={tick(id)}
              onPress={() => onChoose({ projectId: id, clientId })}
            />
          ))}
        </EntryGroup>
      )}
      {clients.length > 0 && (
        <EntryGroup caption={WORDING[purpose].clients}>
          {clients.slice(0, MOST_SHOWN).map(({ id, name, company }) => (
            <Entry
              key={id}
              title={name}
              detail={company}
              trail={tick(id)}
              onPress={() => onChoose({ clientId: id })}
            />
          ))}
        </EntryGroup>
      )}
      {sought !== '' && projects.length + clients.length === 0 && <NoMatch />}
      {Math.max(projects.length, clients.length) > MOST_SHOWN && (
        <Words as="detail">Search to find the others.</Words>
      )}
      {present && <Button look="quiet" label="Keep it on its own" onPress={() => onChoose({})} />}
    </Sheet>
  );
}
