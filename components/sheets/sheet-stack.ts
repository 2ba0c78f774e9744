import { createContext, use, useLayoutEffect, useSyncExternalStore } from 'react';

import { holdTouches } from '../ui/touch-hold';

/** The open sheets, from the bottom up. */
let open: string[] = [];
const watchers = new Set<() => void>();

function restack(next: string[]): void {
  open = next;
  holdTouches();
  watchers.forEach((watcher) => watcher());
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** The sheet that a component lies in, if any. */
export const EnclosingSheet = createContext<string | undefined>(undefined);

const useIsTop = (sheet: string | undefined): boolean =>
  useSyncExternalStore(watch, () => open.at(-1) === sheet);

/** Lays a sheet over all others while it is mounted, and says whether it is still the top one. */
export function useStackedSheet(sheet: string): boolean {
  useLayoutEffect(() => {
    restack([...open, sheet]);
    return () => restack(open.filter((other) => other !== sheet));
  }, [sheet]);
  return useIsTop(sheet);
}

/** False while a sheet lies over this component, which must then take neither keys nor laser readings. */
export const useUncovered = (): boolean => useIsTop(use(EnclosingSheet));
