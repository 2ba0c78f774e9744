import { useAppDispatch } from '@/components/records/store-hooks';
import { useLatest } from '@/components/ui/queued-events';
import { liftPart, placePart } from '@/lib/data/project/slabs';
import { accept, type Outcome } from '@/lib/model/outcome';
import type { Placement } from '@/lib/model/piece';
import type { Part } from '@/lib/parts/part';
import { placementOf } from '@/lib/slab/layout';

/** With no placement, takes the part off its slab. */
export type Place = (part: Part, placement?: Placement) => Outcome<unknown>;

type Placing = { place: Place; canUndo: boolean; undo: () => Outcome<unknown> };

/** Saves each move of a part, and keeps the way back for as long as the screen is open. */
export function usePlacing(): Placing {
  const dispatch = useAppDispatch();
  const [earlier, setEarlier, latest] = useLatest<Parameters<Place>[]>([]);
  const save: Place = (part, placement) => dispatch(placement ? placePart(part, placement) : liftPart(part));
  return {
    canUndo: earlier.length > 0,
    place: (part, placement) => {
      const saved = save(part, placement);
      if (saved.ok) setEarlier([...latest(), [part, placementOf(part)]]);
      return saved;
    },
    undo: () => {
      const last = latest().at(-1);
      setEarlier(latest().slice(0, -1));
      return last ? save(...last) : accept(undefined);
    },
  };
}
