import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Item } from '@/lib/data/sending/items';
import type { Packed, Packer } from '@/lib/data/sending/packer';
import type { Recipient } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';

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
