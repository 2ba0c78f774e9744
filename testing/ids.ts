import type { NewId } from '@/lib/model/fields';

/** As long as real ids, so that sizes are true, but the same on every run. */
export function countingIds(first = 1): NewId {
  let next = first;
  return () => `00000000-0000-4000-8000-${String(next++).padStart(12, '0')}`;
}
