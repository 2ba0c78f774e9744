import { planBackup, writeBackup } from '@/lib/data/backup/back-up';
import { inspectBackup, type Inspection } from '@/lib/data/backup/inspect';
import { restoreBackup } from '@/lib/data/backup/restore';
import type { Task } from '@/lib/data/backup/task';
import type { Outcome } from '@/lib/model/outcome';

import { countingIds } from './ids';
import { must } from './jobs';
import { Phone } from './phone';

export const UNWATCHED: Task = { signal: { aborted: false }, onProgress: () => {} };

/** An empty one, whose ids are not the first phone's. */
export const otherPhone = (): Promise<Phone> => new Phone(countingIds(1e6)).start();

/** The ZIPs of the library, or of one project. */
export async function backUp(phone: Phone, projectId?: string, mostBytes?: number): Promise<Uint8Array[]> {
  const plan = must(await phone.dispatch(planBackup(UNWATCHED, projectId, mostBytes)));
  const zips: Uint8Array[] = [];
  for (const at of plan.volumes.keys()) {
    const { uri } = must(await phone.dispatch(writeBackup(plan, at + 1, UNWATCHED)));
    zips.push(await phone.devices.files.read(uri));
  }
  return zips;
}

export function inspect(phone: Phone, zip: Uint8Array): Promise<Outcome<Inspection>> {
  phone.devices.outside.set('backup.zip', zip);
  return phone.dispatch(inspectBackup('backup.zip', UNWATCHED));
}

export async function restore(
  phone: Phone,
  zip: Uint8Array,
  differing: 'skip' | 'replace' = 'skip',
  task = UNWATCHED,
): Promise<Outcome<void>> {
  const inspected = await inspect(phone, zip);
  return inspected.ok ? phone.dispatch(restoreBackup(inspected.value, differing, task)) : inspected;
}

/** Every stored record and file, without the lists, the cache, and old logos that nothing prints. */
export function storedLibrary({ devices, store }: Phone): {
  documents: Record<string, unknown>;
  files: Record<string, string>;
} {
  const { prices, settings } = store.getState();
  const documents = [...devices.storage.items].filter(([key]) =>
    /^(client|project|sketch|history|revision):/.test(key),
  );
  const text = JSON.stringify([settings, documents]);
  const files = [...devices.files.items].filter(([path]) =>
    path.startsWith('logos/') ? text.includes(path) : !path.startsWith('cache/'),
  );
  return {
    documents: {
      prices,
      settings,
      ...Object.fromEntries(documents.map(([key, text]) => [key, JSON.parse(text).value])),
    },
    files: Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')])),
  };
}
