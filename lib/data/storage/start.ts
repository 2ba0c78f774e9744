import { z } from 'zod';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { workingTypeSchema } from '@/lib/model/quote';
import { settingsSchema } from '@/lib/model/settings';

import { recoverCameraPhoto } from '../project/photos';
import { pricesChanged } from '../quote/prices';
import { settingsChanged } from '../settings';
import type { Thunk } from '../store';
import type { ReadFault, Reading } from './documents';
import { draftsRead, draftsSchema } from './drafts';
import { removeStrayFiles } from './files';
import { refreshLibrary } from './library';
import { FRESH_MANIFEST, MANIFEST_KEY, manifestSchema } from './manifest';
import { libraryChanged, type Single } from './slice';

/** A mail app on Android holds only a link to an attachment, so an export has to outlive its sending. */
const EXPORT_LIFE_MS = 2 * 24 * 60 * 60 * 1000;

const faultOf = (reading: Reading<unknown>): ReadFault | undefined =>
  reading.ok ? undefined : reading.fault;

/** Reads the manifest, the prices and the settings, which is all that the first screen needs. */
const readLibrary =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { repository }) => {
    const [stored, prices, settings] = await Promise.all([
      repository.documents.read(MANIFEST_KEY, manifestSchema),
      repository.documents.read('prices', z.array(workingTypeSchema)),
      repository.documents.read('settings', settingsSchema),
    ]);
    const shut = [stored, prices, settings]
      .map(faultOf)
      .find((fault) => fault === 'unread' || fault === 'newer');
    if (shut) return void dispatch(libraryChanged({ phase: shut }));

    // A lost manifest is built again from the pages.
    const manifest = stored.ok ? stored.value : FRESH_MANIFEST;
    if (faultOf(stored) === 'damaged')
      await Promise.allSettled([repository.documents.setAside(MANIFEST_KEY)]);
    repository.begin(manifest);
    if (prices.ok) dispatch(pricesChanged(prices.value));
    if (settings.ok) dispatch(settingsChanged(settings.value));
    const lost = (key: Single, reading: Reading<unknown>): ReadFault | undefined =>
      faultOf(reading) === 'missing' && !manifest.written.includes(key) ? undefined : faultOf(reading);
    const singleFaults = { prices: lost('prices', prices), settings: lost('settings', settings) };
    dispatch(libraryChanged({ phase: 'open', summary: manifest.summary, singleFaults }));
  };

/** Finishes whatever the last run left undone. */
const catchUp =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { repository, files, now }) => {
    const { pendingFiles } = repository.manifest;
    if (repository.manifest.written.includes('drafts')) {
      const drafts = await repository.documents.read('drafts', draftsSchema);
      if (drafts.ok && Object.keys(drafts.value).length > 0) dispatch(draftsRead(drafts.value));
    }
    await dispatch(refreshLibrary());
    await dispatch(recoverCameraPhoto());
    await dispatch(removeStrayFiles(pendingFiles));
    // A cache that cannot be swept today is swept another day.
    await Promise.allSettled([files.sweepCache(new Date(now().getTime() - EXPORT_LIFE_MS))]);
  };

/** The library is open before this resolves: what follows the first reads goes on behind the first screen. */
export const openLibrary =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { claimStorage }) => {
    try {
      if (getState().library.phase === 'starting')
        await claimStorage(() => dispatch(libraryChanged({ phase: 'elsewhere' })));
    } catch {
      return void dispatch(libraryChanged({ phase: 'barred' }));
    }
    await dispatch(readLibrary());
    if (getState().library.phase === 'open') await dispatch(catchUp());
  };

/** Gives up on damaged prices or settings, keeping a copy, so that new ones can be saved. */
export const startAfresh =
  (single: Single): Thunk<Promise<Outcome<undefined>>> =>
  async (dispatch, getState, { repository }) => {
    try {
      await repository.documents.setAside(single);
    } catch {
      return refuse('A copy of the damaged data could not be saved. Free some space and try again.');
    }
    dispatch(libraryChanged({ singleFaults: { ...getState().library.singleFaults, [single]: undefined } }));
    repository.noteChange(single);
    return accept(undefined);
  };
