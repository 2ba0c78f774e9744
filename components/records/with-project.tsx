import type { ReactNode } from 'react';

import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';

import { Unopened } from './unopened';
import { useRecord, useRows } from './use-record';

type Show = (project: Project, client: Client) => ReactNode;

/** Loads a project and its client, and shows its children once both are there. */
export function WithProject({ projectId, children }: { projectId: string; children: Show }): ReactNode {
  const opening = useRecord('projects', projectId);
  const project = opening.record;
  const { record: client, fault } = useRecord('clients', project?.clientId);
  if (project && client) return children(project, client);
  if (project && fault) return <WithClientRow project={project} show={children} />;
  return <Unopened collection="projects" id={projectId} {...opening} />;
}

/** A damaged client must not lock its projects away: its row in the list still has its name and address. */
function WithClientRow({ project, show }: { project: Project; show: Show }): ReactNode {
  const { rows } = useRows('clients');
  const row = rows?.find(({ id }) => id === project.clientId);
  return rows && show(project, { id: project.clientId, name: '', createdAt: project.createdAt, ...row });
}
