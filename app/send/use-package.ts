import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useRows } from '@/components/records/use-record';
import { offeredItems, type Item, type OfferedItem } from '@/lib/data/sending/items';
import { createPacker, type Packed, type Packer } from '@/lib/data/sending/packer';
import type { Recipient } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';
import type { PricedQuote } from '@/lib/quote/price-quote';

/** Makes the items' files ahead of Send, one after another, so that sizes and failures show before it. */
export function usePacked(
  packer: Packer,
  project: Project,
  items: readonly Item[],
  audience: Recipient,
): Partial<Record<Item, Packed>> {
  const focused = useIsFocused();
  const [packed, setPacked] = useState<Partial<Record<Item, Packed>>>({});
  const wanted = items.join();

  useEffect(() => {
    let current = focused;
    const packEach = async (): Promise<void> => {
      for (const item of wanted.split(',').filter(Boolean) as Item[]) {
        if (!current) return;
        const files = await packer.pack(item, audience);
        if (current) setPacked((known) => ({ ...known, [item]: files }));
      }
    };
    void packEach();
    return () => {
      current = false;
    };
  }, [packer, project, wanted, audience, focused]);
  return packed;
}

/** A packer for as long as the screen is open, with what it is doing now. */
export function usePacker(projectId: string): { packer: Packer; progress?: string } {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<string>();
  const [packer] = useState(() => dispatch(createPacker(projectId, setStep)));
  return { packer, progress: step && `Making ${step}…` };
}

export function useOfferedItems(project: Project, priced: PricedQuote): OfferedItem[] {
  const { rows = [] } = useRows('sketches');
  return offeredItems(project, priced, rows.filter(({ projectId }) => projectId === project.id).length);
}
