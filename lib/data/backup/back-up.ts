import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import { fileName } from '@/lib/documents/file-names';
import { sum } from '@/lib/geometry/loop';
import type { PackedFile } from '@/lib/model/history';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { WorkingType } from '@/lib/model/quote';
import { usedTypeIds, workOut } from '@/lib/quote/price-quote';
import { ratesOf, type Tariff } from '@/lib/quote/rates';

import { CACHE } from '../storage/devices';
import { documentText, explainFault } from '../storage/documents';
import { listFault } from '../storage/library';
import { storedBytes } from '../storage/limits';
import { COLLECTIONS, keyOf, projectFolder, type RecordRef } from '../storage/records';
import type { RowLists } from '../storage/rows';
import { writeZip } from '../storage/zip-writer';
import type { Services, Thunk } from '../store';
import { documentsOf, nameOf, pathsIn, readBundle } from './bundle';
import {
  BACKUP_LIMITS,
  countsOf,
  documentEntry,
  fileEntry,
  INDEX_NAME,
  type Counts,
  type Index,
} from './format';
import { countTowards, outcomeOf, RefusalError, type Task } from './task';

/** An entry's headers and its line in the index, at most. */
const ENTRY_OVERHEAD_BYTES = 1000;

type Entry = { name: string; bytes: number; ref?: RecordRef } & (
  { key: string } | { path: string } | { text: string }
);
type Listed = RecordRef & { name: string };

/** What goes into each ZIP. It names documents and files, and holds none of them. */
export type BackupPlan = {
  volumes: Entry[][];
  counts: Counts;
  /** A sentence for each thing that could not be taken. */
  leftOut: string[];
  title: string[];
  folder: string;
  index: Pick<Index, 'madeAt' | 'currency' | 'quoteCounter'>;
};

/** Records that stay in one ZIP, owners first: a project with its client and sketches, then each of the rest. */
function groupsOf({ clients, projects, sketches }: RowLists, projectId?: string): Listed[][] {
  const owners = new Map(
    clients.map((row): [string, Listed] => [
      row.id,
      { collection: 'clients', id: row.id, name: nameOf(row) },
    ]),
  );
  const ownerOf = (clientId = ''): Listed[] => [owners.get(clientId) ?? []].flat();
  const groups = new Map<string, Listed[]>();
  for (const row of projects) {
    const owner = ownerOf(row.clientId);
    groups.set(row.id, [
      ...owner,
      { collection: 'projects', id: row.id, name: nameOf(row, owner.at(0)?.name) },
    ]);
  }
  for (const row of sketches) {
    const sketch: Listed = { collection: 'sketches', id: row.id, name: nameOf(row) };
    if (!groups.get(row.projectId ?? '')?.push(sketch))
      groups.set(row.id, [...ownerOf(row.clientId), sketch]);
  }
  return projectId
    ? [groups.get(projectId) ?? []]
    : [...groups.values(), ...clients.map(({ id }) => ownerOf(id))];
}

async function fileEntries(
  { files }: Services,
  value: unknown,
  owner: string,
  leftOut: string[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const path of pathsIn(value)) {
    const bytes = await files.size(path);
    if (bytes === undefined) leftOut.push(explainFault(`A file of ${owner}`, 'missing'));
    else if (bytes > BACKUP_LIMITS.fileBytes) leftOut.push(`A file of ${owner} is too large for a backup.`);
    else entries.push({ name: fileEntry(path), bytes, path });
  }
  return entries;
}

async function recordEntries(
  services: Services,
  { name, ...ref }: Listed,
  leftOut: string[],
): Promise<Entry[]> {
  const reading = await readBundle(services.repository.documents, ref);
  if (!reading.ok) {
    leftOut.push(explainFault(name, reading.fault));
    return [];
  }
  const { record, attached, attachedFault } = reading.value;
  if (attachedFault) leftOut.push(explainFault(`Part of the history of ${name}`, attachedFault));
  const entry = (key: string, value: unknown): Entry => ({
    name: documentEntry(key),
    bytes: storedBytes(value),
    key,
  });
  return [
    { ...entry(keyOf(ref), record), ref },
    ...[...attached].map(([key, value]) => entry(key, value)),
    ...(await fileEntries(services, documentsOf(reading.value), name, leftOut)),
  ];
}

const bytesOf = (entries: Entry[]): number => sum(entries, ({ bytes }) => bytes + ENTRY_OVERHEAD_BYTES);

/** Each ZIP has `common` and whole groups, so that it can be restored alone. */
function split(common: Entry[], groups: Entry[][], mostBytes: number): Entry[][] {
  const volumes: Map<string, Entry>[] = [];
  let [volume, bytes] = [new Map<string, Entry>(), Infinity];
  const put = (entries: Entry[]): void => {
    const fresh = entries.filter(({ name }) => !volume.has(name));
    for (const entry of fresh) volume.set(entry.name, entry);
    bytes += bytesOf(fresh);
  };
  const placed = new Set<Entry>();
  for (const group of groups.length > 0 ? groups : [common]) {
    if (volumes.length > 0 && group.every((entry) => placed.has(entry))) continue;
    if (bytes + bytesOf(group) > mostBytes || volume.size + group.length > BACKUP_LIMITS.zipEntries) {
      volumes.push((volume = new Map()));
      bytes = 0;
      put(common);
    }
    put(group);
    for (const entry of group) placed.add(entry);
  }
  return volumes.map((entries) => [...entries.values()]);
}

const contentsOf = (entries: Entry[]): Pick<Index, 'records' | 'entries'> => ({
  records: entries.flatMap(({ ref }) => ref ?? []),
  entries: [...new Set(entries.map(({ name }) => name))],
});

/** The working types of its stored lines, and those that it and its alternatives would be priced with today. */
function pricesFor(project: Project, tariff: Tariff): WorkingType[] {
  const unsaved = { ...project, quote: undefined };
  const { lines } = workOut(unsaved, ratesOf(unsaved, tariff));
  const used = new Set([...usedTypeIds(project), ...lines.map(({ workingTypeId }) => workingTypeId)]);
  return tariff.prices.filter(({ id }) => used.has(id));
}

const NO_ROOM = 'The file could not be written. Free some space on the device and try again.';

/** Lists the whole library, or one project with its client and the working types that it uses. */
export const planBackup =
  (task: Task, projectId?: string, mostBytes = BACKUP_LIMITS.zipBytes): Thunk<Promise<Outcome<BackupPlan>>> =>
  (_, getState, services) => {
    const { repository, now } = services;
    const plan = async (): Promise<BackupPlan> => {
      if (!(await repository.refresh())) throw new RefusalError(NO_ROOM);
      const state = getState();
      const { rows, singleFaults } = state.library;
      const fault = COLLECTIONS.map((collection) => listFault(state, collection)).find(Boolean);
      if (fault || !rows) throw new RefusalError(fault);

      const leftOut: string[] = [];
      const listed = groupsOf(rows, projectId);
      const advance = countTowards(listed.length, task);
      const known = new Map<Listed, Entry[]>();
      for (const group of listed) {
        for (const each of group)
          if (!known.has(each)) known.set(each, await recordEntries(services, each, leftOut));
        await advance(1);
      }

      const project = projectId === undefined ? undefined : await repository.read('projects', projectId);
      if (project && !project.ok) throw new RefusalError(explainFault('This project', project.fault));
      const singles = project
        ? { prices: pricesFor(project.value, state) }
        : { prices: state.prices, settings: state.settings };
      const common = await fileEntries(services, singles, 'the settings', leftOut);
      for (const key of ['prices', 'settings'] as const) {
        const text = documentText(singles[key]);
        if (singles[key] && singleFaults[key]) leftOut.push(`The stored ${key} are damaged.`);
        else if (singles[key]) common.push({ name: documentEntry(key), bytes: text.length, text });
      }

      const all = [...common, ...[...known.values()].flat()];
      const clientName = rows.clients.find(({ id }) => id === project?.value.clientId)?.name ?? '';
      return {
        volumes: split(
          common,
          listed.map((group) => group.flatMap((each) => known.get(each) ?? [])),
          mostBytes,
        ),
        counts: countsOf(contentsOf(all), singles.prices.length),
        leftOut: [...new Set(leftOut)],
        title: project ? [clientName, project.value.title, 'Project'] : ['Stone backup'],
        folder: `${CACHE}${projectId ? `${projectFolder(projectId)}/` : ''}backup`,
        index: {
          madeAt: now().toISOString(),
          currency: state.settings.currency,
          quoteCounter: project ? {} : repository.manifest.quoteCounter,
        },
      };
    };
    return outcomeOf(plan(), () => explainFault('The library', 'unread'));
  };

/** Writes one ZIP of the plan into the cache, a document or a file at a time. Volumes count from 1. */
export const writeBackup =
  (plan: BackupPlan, volume: number, task: Task): Thunk<Promise<Outcome<PackedFile>>> =>
  async (_, __, services) => {
    const { files, storage, newId } = services;
    const [entries, volumes] = [plan.volumes[volume - 1], plan.volumes.length];
    const index: Index = { ...plan.index, volume: [volume, volumes], ...contentsOf(entries) };
    const day = format(index.madeAt, 'yyyy-MM-dd');
    const name = fileName([...plan.title, day, volumes > 1 ? `${volume} of ${volumes}` : undefined], 'zip');
    const uri = `${plan.folder}/${newId()}/${name}`;

    const contentOf = async (entry: Entry): Promise<Uint8Array> => {
      if ('path' in entry) return files.read(entry.path);
      const text = 'text' in entry ? entry.text : await storage.getItem(entry.key);
      if (text === null) throw new Error(`${entry.name} is gone.`);
      return strToU8(text.trimEnd());
    };
    const write = async (): Promise<PackedFile> => {
      if (bytesOf(entries) > BACKUP_LIMITS.unpackedBytes)
        throw new RefusalError('One project is too large for a backup.');
      // An earlier backup would take up as much room again.
      if (volume === 1) await files.remove(plan.folder);
      const advance = countTowards(bytesOf(entries), task);
      const bytes = await writeZip(services, uri, async (add) => {
        await add(INDEX_NAME, strToU8(documentText(index)));
        for (const entry of entries) {
          const content = await contentOf(entry).catch(() => undefined);
          if (!content) throw new RefusalError(explainFault('Part of the library', 'unread'));
          await add(entry.name, content);
          await advance(bytesOf([entry]));
        }
      });
      return { name, uri, bytes };
    };
    const written = await outcomeOf(write(), () => NO_ROOM);
    if (!written.ok) await Promise.allSettled([files.remove(uri)]);
    return written;
  };
