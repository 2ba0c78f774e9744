import { useRows } from '@/components/records/use-rows';
import { offeredItems, type OfferedItem } from '@/lib/data/sending/items';
import type { Project } from '@/lib/model/project';
import type { PricedQuote } from '@/lib/quote/price-quote';

export function useOfferedItems(project: Project, priced: PricedQuote): OfferedItem[] {
  const { rows = [] } = useRows('sketches');
  return offeredItems(project, priced, rows.filter(({ projectId }) => projectId === project.id).length);
}
