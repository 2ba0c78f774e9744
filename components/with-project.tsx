import type { ReactNode } from 'react';

import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';

import { useAppSelector } from './store-hooks';

type Props = { projectId: string; children: (project: Project, client: Client) => ReactNode };

/** Loads a project and its client, and shows its children once both are there. */
export function WithProject({ projectId, children }: Props): ReactNode {
  const project = useAppSelector((state) => state.projects[projectId]);
  const client = useAppSelector((state) => project && state.clients[project.clientId]);
  return project && client ? children(project, client) : null;
}
