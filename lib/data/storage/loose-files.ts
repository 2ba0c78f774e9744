import type { Thunk } from '../store';
import { keyOf, ownerOf } from './records';

/** Goes before a file is written for a record, or dropped from one: a stop in between then leaves no stray file. */
export const noteLoose =
  (path: string): Thunk<Promise<boolean>> =>
  (_, __, { keeper }) => {
    keeper.amendHead({ loose: [...keeper.head.loose, path] });
    return keeper.save();
  };

/** Removes those of an earlier run's loose files that their record does not name. When in doubt, a file stays. */
export const sweepLoose =
  (paths: string[]): Thunk<Promise<void>> =>
  async (_, getState, { keeper, files }) => {
    if (paths.length === 0) return;
    for (const path of paths) {
      const owner = ownerOf(path);
      if (!owner) continue;
      const opened = await keeper.open(owner.collection, owner.id);
      const stray = opened.ok
        ? !JSON.stringify(opened.value).includes(path)
        : getState().library.recordFaults[keyOf(owner)] === 'missing';
      if (stray) await Promise.allSettled([files.remove(path)]);
    }
    keeper.amendHead({ loose: keeper.head.loose.filter((path) => !paths.includes(path)) });
    await keeper.save();
  };
