import { useRows } from '@/components/records/use-record';
import type { Filing } from '@/lib/data/sketch/sketching';
import { joined } from '@/lib/units/text';

/** Says in words where a sketch is filed. Nothing while the lists are being read. */
export function useFilingName(): (filing: Filing) => string | undefined {
  const { rows: projects } = useRows('projects');
  const { rows: clients } = useRows('clients');
  return ({ projectId, clientId }) => {
    if (!clientId) return 'No project or client';
    const project = projects?.find(({ id }) => id === projectId);
    const names = [clients?.find(({ id }) => id === (project?.clientId ?? clientId))?.name, project?.title];
    return joined(' · ', ...names) || undefined;
  };
}
