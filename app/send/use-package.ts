import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useRows } from '@/components/records/use-record';
import { readHistory } from '@/lib/data/sending/history';
import { offeredItems, type OfferedItem } from '@/lib/data/sending/items';
import type { Packed, Packer } from '@/lib/data/sending/packer';
import { readSource, type Selection } from '@/lib/data/sending/source';
import type { Edition } from '@/lib/documents/edition';
import type { HistoryEntry, Item } from '@/lib/model/history';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { PricedQuote } from '@/lib/quote/price-quote';

type Made = { packed: Partial<Record<Item, Packed>>; edition?: Edition };

/** Makes the items' files ahead of Send, one after another, so that sizes and failures show before it. */
export function usePacked(
  pack: Packer,
  project: Project,
  { items, recipient, again, preview }: Omit<Selection, 'projectId'>,
): Made {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [made, setMade] = useState<Made>({ packed: {} });
  const wanted = items.join();

  useEffect(() => {
    let current = focused;
    const packEach = async (): Promise<void> => {
      for (const item of wanted.split(',').filter(Boolean) as Item[]) {
        if (!current) return;
        const source = await dispatch(
          readSource({ projectId: project.id, items: [item], recipient, again, preview }),
        );
        const files = source.ok ? await pack(source.value) : source;
        const edition = source.ok ? source.value.drawing?.edition : undefined;
        if (current)
          setMade((known) => ({
            packed: { ...known.packed, [item]: files },
            edition: edition ?? known.edition,
          }));
      }
    };
    void packEach();
    return () => {
      current = false;
    };
  }, [dispatch, pack, project, wanted, recipient, again, preview, focused]);
  return made;
}

export function useOfferedItems(project: Project, priced: PricedQuote): OfferedItem[] {
  const { rows = [] } = useRows('sketches');
  return offeredItems(project, priced, rows.filter(({ projectId }) => projectId === project.id).length);
}

/** Undefined until it has been read. */
export function useHistory({ id, pendingHistory }: Project): Outcome<HistoryEntry[]> | undefined {
  const dispatch = useAppDispatch();
  const [history, setHistory] = useState<Outcome<HistoryEntry[]>>();
  useEffect(() => {
    let current = true;
    void dispatch(readHistory({ id, pendingHistory })).then((read) => current && setHistory(read));
    return () => {
      current = false;
    };
  }, [dispatch, id, pendingHistory]);
  return history;
}
