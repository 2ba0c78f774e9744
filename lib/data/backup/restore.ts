import { refuse, type Outcome } from '@/lib/model/outcome';

import { undoStepsChanged } from '../project/undo-slice';
import { pricesChanged } from '../quote/prices';
import { settingsReplaced } from '../settings';
import { markPending, removeStrayFiles } from '../storage/files';
import { raisedCounter } from '../storage/manifest';
import { keyOf, type RecordRef } from '../storage/records';
import { startAfresh } from '../storage/start';
import type { Services, Thunk } from '../store';
import type { Archive } from './archive';
import { bundleOf, documentsOf, pathsIn, readBundle, type Bundle } from './bundle';
import type { Inspection } from './inspect';
import { mergeTariff } from './merge-tariff';
import { countTowards, outcomeOf, RefusalError, type Task } from './task';

/** The manifest lists the records that are being written, and has to stay small. */
const RECORDS_AT_ONCE = 500;

const inBatches = (refs: RecordRef[]): RecordRef[][] =>
  Array.from({ length: Math.ceil(refs.length / RECORDS_AT_ONCE) }, (_, at) =>
    refs.slice(at * RECORDS_AT_ONCE, (at + 1) * RECORDS_AT_ONCE),
  );

function requireSaved(saved: boolean): void {
  if (!saved) throw new Error('The device would not save.');
}

/** A path never gets other content, so a file that is whole here is left alone: a stop could cut it short. */
async function writeFiles({ files }: Services, archive: Archive, value: unknown): Promise<void> {
  for (const path of pathsIn(value)) {
    const bytes = archive.fileSize(path);
    if (bytes === undefined) continue;
    if (bytes === (await files.size(path))) await archive.advance(bytes);
    else await files.write(path, await archive.file(path));
  }
}

/** Whatever is named comes before what names it. */
async function writeBundle(
  services: Services,
  archive: Archive,
  ref: RecordRef,
  bundle: Bundle,
): Promise<void> {
  await writeFiles(services, archive, documentsOf(bundle));
  for (const [key, value] of bundle.attached) await services.repository.documents.write(key, value);
  await services.repository.documents.write(keyOf(ref), bundle.record);
}

/** What this phone has sent since stays in the history, or a revision's number would be given out twice. */
function withOwnHistory(bundle: Bundle, own: Bundle): Bundle {
  const sentSince = own.history.some((entry) => bundle.history.every(({ id }) => id !== entry.id));
  return sentSince && 'pieces' in own.record
    ? { ...own, record: { ...bundle.record, pendingHistory: own.record.pendingHistory } }
    : bundle;
}

const replaceRecord =
  ({ archive, incoming }: Inspection, ref: RecordRef): Thunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const { repository } = services;
    const { documents } = repository;
    const offered = await incoming(ref);
    let own = await readBundle(documents, ref);
    if (!own.ok && own.fault === 'damaged') {
      await documents.setAside(keyOf(ref));
      own = { ok: true, value: await bundleOf(documents, offered.record) };
    }
    if (!own.ok || own.value.attachedFault === 'unread')
      throw new RefusalError('Part of the library could not be read.');
    const bundle = withOwnHistory(offered, own.value);
    const [had, gets] = [own.value, bundle].map((each) => pathsIn(documentsOf(each)));
    const changing = [...had, ...gets].filter((path) => had.includes(path) !== gets.includes(path));
    try {
      if (changing.length > 0) requireSaved(await dispatch(markPending(...changing)));
      await repository.replace(ref, () => writeBundle(services, archive, ref, bundle));
    } finally {
      await dispatch(removeStrayFiles(changing));
    }
  };

const restoreTariff =
  ({ archive, tariff }: Inspection, replace: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const own = getState();
    const { prices, settings } = mergeTariff(own, tariff, replace);
    if (tariff.settings)
      for (const single of ['prices', 'settings'] as const)
        if (own.library.singleFaults[single]) requireSaved((await dispatch(startAfresh(single))).ok);
    await writeFiles(services, archive, settings);
    // A stop between the writes must not leave prices under another currency than their own.
    const emptying = settings.currency === own.settings.currency ? [] : [pricesChanged([])];
    for (const action of [...emptying, settingsReplaced(settings), pricesChanged(prices)]) {
      dispatch(action);
      requireSaved(await services.repository.save());
    }
  };

/** Adds an inspected backup to the library. Stopped anywhere, it leaves each record as it was or as the file has it. */
export const restoreBackup =
  (inspection: Inspection, differing: 'skip' | 'replace', task: Task): Thunk<Promise<Outcome<void>>> =>
  async (dispatch, _, services) => {
    const { repository } = services;
    const { archive, incoming, records, quoteCounter } = inspection;
    archive.advance = countTowards(archive.bytes, task);
    let begun = false;
    const restore = async (): Promise<void> => {
      const numbers = Object.entries(quoteCounter).map((last) => last.join('-'));
      repository.amendManifest({ quoteCounter: raisedCounter(repository.manifest.quoteCounter, numbers) });
      dispatch(undoStepsChanged({ undo: [], redo: [] }));
      for (const batch of inBatches(records.new)) {
        await repository.add(batch, async (ref) => writeBundle(services, archive, ref, await incoming(ref)));
        // Should the restore be tried again, these are no longer new.
        records.new = records.new.slice(batch.length);
        begun = true;
        requireSaved(await repository.refresh());
      }
      for (const batch of inBatches(differing === 'replace' ? records.differing : [])) {
        for (const ref of batch) {
          await dispatch(replaceRecord(inspection, ref));
          begun = true;
        }
        requireSaved(await repository.refresh());
      }
      // A record that is alike may still have lost a photo.
      for (const ref of records.same) await writeFiles(services, archive, documentsOf(await incoming(ref)));
      await dispatch(restoreTariff(inspection, differing === 'replace'));
    };
    const restored = await outcomeOf(restore(), () => 'The device would not save. Free some space on it.');
    await repository.refresh();
    if (restored.ok) return restored;
    const state = begun
      ? 'Part of the file has been restored. Restore it again for the rest.'
      : 'Your library is as it was.';
    return refuse(`${restored.reason} ${state}`);
  };
