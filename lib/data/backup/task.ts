import { accept, refuse, type Outcome } from '@/lib/model/outcome';

const LONGEST_HOLD_MS = 50;

/** How a screen follows long work, and stops it. */
export type Task = { signal: { aborted: boolean }; onProgress: (share: number) => void };
export type Advance = (amount: number) => Promise<void>;

/** Ends long work from any depth, with a sentence for the user. */
export class RefusalError extends Error {}

/** Counts work towards `total`. Every so often it reports, gives the screen its turn, and stops if it was cancelled. */
export function countTowards(total: number, { signal, onProgress }: Task): Advance {
  let [done, heldSince] = [0, 0];
  return async (amount) => {
    done += amount;
    if (Date.now() - heldSince >= LONGEST_HOLD_MS) {
      onProgress(Math.min(1, done / total));
      await new Promise((resume) => setTimeout(resume));
      heldSince = Date.now();
    }
    if (signal.aborted) throw new RefusalError('Cancelled.');
  };
}

/** `explain` words whatever else is thrown. */
export const outcomeOf = <T>(work: Promise<T>, explain: (error: unknown) => string): Promise<Outcome<T>> =>
  work.then(accept, (error) => refuse(error instanceof RefusalError ? error.message : explain(error)));
