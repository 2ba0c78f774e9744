import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { fingerprint } from '@/lib/model/fingerprint';
import type { Outcome } from '@/lib/model/outcome';
import { workingTypeSchema } from '@/lib/model/quote';
import { settingsSchema } from '@/lib/model/settings';
import { writeCount } from '@/lib/units/length';

import { attempt } from '../sending/outbox';
import type { ByteSource, PickedFile } from '../storage/devices';
import { explainFault } from '../storage/documents';
import { listFault } from '../storage/library';
import { limitPassedBy } from '../storage/limits';
import { raisedCounter } from '../storage/manifest';
import { COLLECTIONS, folderOf, type RecordRef } from '../storage/records';
import { ZipFault } from '../storage/zip-reader';
import type { Services, Thunk } from '../store';
import { Archive, explainZipFault, outsideLibrary, quoted } from './archive';
import { documentsOf, fileMentions, nameOf, pathsIn, readBundle, type Bundle } from './bundle';
import { countsOf, type Counts, type Index } from './format';
import { counterpartsOf, mergeTariff, type Difference, type FileTariff } from './merge-tariff';
import { countTowards, outcomeOf, RefusalError, type Task } from './task';

type Standing = 'new' | 'same' | 'differing';

/** A backup that has been read to its last byte and found sound, set against the library. */
export type Inspection = Pick<Index, 'madeAt' | 'volume' | 'quoteCounter'> & {
  counts: Counts;
  /** The project's name, if the file is one project. */
  projectName?: string;
  differences: Difference[];
  remarks: string[];
  records: Record<Standing, RecordRef[]>;
  tariff: FileTariff;
  archive: Archive;
  /** A record as it would be stored here. */
  incoming: (ref: RecordRef) => Promise<Bundle>;
  close: () => void;
};

const isPlainName = (name: unknown): boolean => /^\w[\w.-]{0,254}$/.test(String(name));

/** A record may name only files in its own folder, and logos. Ids and names go into paths too. */
async function checkFiles(archive: Archive, value: unknown, folder = 'logos'): Promise<void> {
  for (const { path, id, name } of fileMentions(value)) {
    const inside = [folder, 'logos'].some((each) => path.startsWith(`${each}/`));
    if (!inside || !path.split('/').every(isPlainName)) throw outsideLibrary(path);
    for (const part of [id, name])
      if (part !== undefined && !isPlainName(part)) throw outsideLibrary(String(part));
  }
  for (const path of pathsIn(value)) if (archive.fileSize(path) !== undefined) await archive.file(path);
}

const contentOf = ({ record, history }: Bundle): string =>
  fingerprint([{ ...record, updatedAt: undefined, pendingHistory: undefined }, history]);

function describeDifference({ record: own }: Bundle, { record }: Bundle): string {
  if (!('updatedAt' in own && 'updatedAt' in record)) return 'name' in own ? 'Client' : 'Sketch';
  return own.updatedAt > record.updatedAt ? 'Project, newer on this phone' : 'Project, newer in the file';
}

async function compare(
  { repository }: Services,
  ref: RecordRef,
  bundle: Bundle,
  name: string,
): Promise<[Standing, detail?: string]> {
  const own = await readBundle(repository.documents, ref);
  const fault = own.ok ? own.value.attachedFault : own.fault;
  if (fault === 'missing' || repository.isDeleted(ref)) return ['new'];
  if (fault === 'unread' || fault === 'newer')
    throw new RefusalError(explainFault(`This phone’s copy of ${quoted(name)}`, fault));
  if (!own.ok || fault) return ['differing', 'Damaged on this phone'];
  return contentOf(own.value) === contentOf(bundle)
    ? ['same']
    : ['differing', describeDifference(own.value, bundle)];
}

export const pickBackup =
  (): Thunk<Promise<Outcome<PickedFile | undefined>>> =>
  (_, __, { pickFile }) =>
    attempt('No file could be chosen.', pickFile);

/** Checks all of a backup and writes nothing of it, so that a file which is refused leaves no trace. */
export const inspectBackup =
  (uri: string, task: Task): Thunk<Promise<Outcome<Inspection>>> =>
  async (_, getState, services) => {
    let source: ByteSource | undefined;
    const close = (): void => source?.close();
    const inspect = async (): Promise<Inspection> => {
      source = await services.openPickedFile(uri);
      const { archive, index } = await Archive.open(source);
      archive.advance = countTowards(archive.bytes, task);
      await services.repository.refresh();
      const state = getState();
      const { rows } = state.library;
      const fault = COLLECTIONS.map((collection) => listFault(state, collection)).find(Boolean);
      if (fault || !rows) throw new RefusalError(fault);
      const projectIds = [
        ...rows.projects,
        ...index.records.filter((ref) => ref.collection === 'projects'),
      ].map(({ id }) => id);
      if (new Set(projectIds).size > LIMITS.projects)
        throw new RefusalError(
          `It would take the library past its limit of ${writeCount(LIMITS.projects)} projects.`,
        );

      const prices = await archive.read('prices', z.array(workingTypeSchema));
      const settings = await archive.read('settings', settingsSchema);
      const { currency } = index;
      const tariff = {
        currency,
        prices: prices.ok ? prices.value : [],
        settings: settings.ok ? settings.value : undefined,
      };
      await checkFiles(archive, tariff);
      const remarks: string[] = [];
      if (!tariff.settings && tariff.prices.length > 0 && currency !== state.settings.currency)
        remarks.push(`Its prices are in ${currency}, so they are not added to your price list.`);

      // A saved quote has its own copy of its prices. The lines of an unsaved one look them up in the price list.
      const counterparts = counterpartsOf(
        currency === state.settings.currency ? state.prices : [],
        tariff.prices,
      );
      const incoming = async (ref: RecordRef): Promise<Bundle> => {
        const bundle = await archive.bundle(ref);
        if ('pieces' in bundle.record && !bundle.record.quote)
          for (const line of bundle.record.quoteLines)
            line.workingTypeId &&= counterparts.get(line.workingTypeId)?.id ?? line.workingTypeId;
        return bundle;
      };

      const records: Inspection['records'] = { new: [], same: [], differing: [] };
      const differences: Difference[] = [];
      const names = new Map<string | undefined, string>();
      const numbered = new Map(rows.projects.map((row) => [row.quoteNumber, row]));
      const quoteNumbers: string[] = [];
      for (const ref of index.records) {
        if (!isPlainName(ref.id)) throw outsideLibrary(folderOf(ref));
        const bundle = await incoming(ref);
        const { record } = bundle;
        const name = nameOf(record, 'title' in record ? names.get(record.clientId) : undefined);
        names.set(ref.id, name);
        const passed = limitPassedBy(record);
        if (passed) throw new RefusalError(`${quoted(name)} is past the limit of ${passed}.`);
        await checkFiles(archive, documentsOf(bundle), folderOf(ref));

        const [standing, detail] = await compare(services, ref, bundle, name);
        records[standing].push(ref);
        if (detail) differences.push({ name, detail });
        const number = 'title' in record && record.quote?.number;
        if (!number) continue;
        quoteNumbers.push(number);
        if (remarks.length < 3 && (numbered.get(number)?.id ?? ref.id) !== ref.id)
          remarks.push(
            `This phone has another quote ${number}. Give each phone its own quote prefix in Settings.`,
          );
      }

      return {
        ...{ archive, incoming, close, records, tariff, remarks },
        madeAt: index.madeAt,
        volume: index.volume,
        quoteCounter: raisedCounter(index.quoteCounter, quoteNumbers),
        counts: countsOf(index, tariff.prices.length),
        projectName: tariff.settings ? undefined : names.get(projectIds.at(-1)),
        differences: [...differences, ...mergeTariff(state, tariff, false).differences],
      };
    };
    const inspected = await outcomeOf(inspect(), (error) =>
      error instanceof ZipFault
        ? explainZipFault(error)
        : 'It could not be read. Check that it is on this device and that there is free space.',
    );
    if (!inspected.ok) close();
    return inspected;
  };
