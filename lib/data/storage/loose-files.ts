import type { Thunk } from '../store';
import { keyOf, ownerOf } from './records';

/** Goes before a file is written for a record, or dropped from one: a stop in between then leaves no stray file. */
export const noteLoose =
  (path: string): Thunk<Promise<boolean>> =>
  (_, __, { repository }) => {
    repository.amendManifest({ pendingFiles: [...repository.manifest.pendingFiles, path] });
    return repository.save();
  };

/** Removes those of an earlier run's loose files that their record does not name. When in doubt, a file stays. */
export const sweepLoose =
  (paths: string[]): Thunk<Promise<void>> =>
  async (_, getState, { repository, files }) => {
    if (paths.length === 0) return;
    for (const path of paths) {
      const owner = ownerOf(path);
      if (!owner) continue;
      const opened = await repository.open(owner.collection, owner.id);
      const stray = opened.ok
        ? !JSON.stringify(opened.value).includes(path)
        : getState().library.recordFaults[keyOf(owner)] === 'missing';
      if (stray) await Promise.allSettled([files.remove(path)]);
    }
    repository.amendManifest({
      pendingFiles: repository.manifest.pendingFiles.filter((path) => !paths.includes(path)),
    });
    await repository.save();
  };
