import type { Stop } from '@/lib/data/laser/devices';

type Listeners<T> = { add: (listener: (value: T) => void) => Stop; tell: (value: T) => void };

export function createListeners<T>(): Listeners<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    add: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
