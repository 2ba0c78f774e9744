import type { Store } from '@reduxjs/toolkit';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { StorageDevices } from './devices';
import { Documents, explainFault, type Reading } from './documents';
import { eraseRecord } from './erase';
import { FRESH_MANIFEST, MANIFEST_KEY, raisedCounter, summarise, type Manifest } from './manifest';
import { RowPages } from './pages';
import { keyOf, RECORD_KINDS, type Collection, type RecordRef, type Records } from './records';
import type { RowLists } from './rows';
import {
  libraryChanged,
  recordFailed,
  recordOpened,
  recordsDropped,
  type Single,
  type StoredState,
} from './slice';

/** A change is on screen before its document is turned into text. */
const PAINT_FIRST_MS = 50;

/**
 * Writes the store's changes through one queue, in an order that can be cut off anywhere: a record is marked
 * dirty in the manifest before it is written, and listed as trash before any part of it is removed.
 */
export class Repository {
  readonly documents: Documents;
  private readonly pages: RowPages;
  private readonly unsaved = new Map<string, RecordRef | Single>();
  private readonly deleted = new Set<string>();
  private queue: Promise<unknown> = Promise.resolve();
  private storedManifest = FRESH_MANIFEST;
  private saveTimer?: ReturnType<typeof setTimeout>;
  manifest = FRESH_MANIFEST;

  constructor(
    private readonly devices: StorageDevices,
    private readonly store: () => Store<StoredState>,
  ) {
    this.documents = new Documents(devices.storage);
    this.pages = new RowPages(this.documents);
  }

  begin(manifest: Manifest): void {
    this.manifest = this.storedManifest = manifest;
    for (const ref of manifest.trash) this.deleted.add(keyOf(ref));
  }

  /** The manifest is written before the next document is. */
  amendManifest(change: Partial<Manifest>): void {
    this.manifest = { ...this.manifest, ...change };
  }

  isDeleted(ref: RecordRef): boolean {
    return this.deleted.has(keyOf(ref));
  }

  /** Changes made while a write is under way are saved together after it. */
  noteChange(subject: RecordRef | Single): void {
    if (this.store().getState().library.phase !== 'open') return;
    this.unsaved.set(typeof subject === 'string' ? subject : keyOf(subject), subject);
    this.saveTimer ??= setTimeout(() => void this.save(), PAINT_FIRST_MS);
  }

  /** Says whether every change so far is now stored. */
  save(): Promise<boolean> {
    clearTimeout(this.saveTimer);
    return this.attempt(() => {
      this.saveTimer = undefined;
      return this.writeChanges();
    });
  }

  /** A record as it is now, without opening it. */
  async read<C extends Collection>(collection: C, id: string): Promise<Reading<Records[C]>> {
    const value = this.inMemory({ collection, id }) as Records[C] | undefined;
    return value
      ? { ok: true, value }
      : this.documents.read(keyOf({ collection, id }), RECORD_KINDS[collection].schema);
  }

  async open<C extends Collection>(collection: C, id: string): Promise<Outcome<Records[C]>> {
    const ref = { collection, id };
    const { noun } = RECORD_KINDS[collection];
    if (!this.inMemory(ref)) {
      const reading = await this.read(collection, id);
      if (this.isDeleted(ref)) return refuse(`This ${noun} has been deleted.`);
      if (!reading.ok) {
        this.store().dispatch(recordFailed({ ref, fault: reading.fault }));
        return refuse(explainFault(`This ${noun}`, reading.fault));
      }
      this.store().dispatch(recordOpened({ collection, record: reading.value }));
    }
    return accept(this.inMemory(ref) as Records[C]);
  }

  isUpToDate(): boolean {
    return (
      this.manifest.allPagesRead &&
      this.manifest.dirty.length + this.manifest.trash.length + this.unsaved.size === 0
    );
  }

  /** Brings the rows up to date, in memory even if nothing can be written, and empties the trash. */
  refresh(): Promise<boolean> {
    return this.attempt(() => this.writeRows());
  }

  /** Reads the records whose stored rows lack their search text. Other writes get their turn in between. */
  async completeRows(): Promise<void> {
    for (const collection of ['clients', 'projects'] as const) {
      const lacking = this.pages.rows()[collection].filter(({ searchText }) => searchText === undefined);
      for (const { id } of lacking) await this.inQueue(() => this.updateRow({ collection, id }));
      if (lacking.length > 0) this.store().dispatch(libraryChanged({ rows: this.pages.rows() }));
    }
  }

  /** One write of the manifest decides a deletion. What is left of it after a stop is finished at the next start. */
  async delete(choose: (rows: RowLists) => Outcome<RecordRef[]>): Promise<Outcome<undefined>> {
    const outcome = await this.inQueue(async () => {
      await this.refreshRows();
      const chosen = choose(this.pages.rows());
      if (!chosen.ok) return chosen;
      const { trash } = this.manifest;
      const keys = chosen.value.map(keyOf);
      this.amendManifest({ trash: [...trash, ...chosen.value] });
      // Nothing may be added to these records while the manifest is being written.
      for (const key of keys) this.deleted.add(key);
      try {
        await this.writeManifest();
      } catch {
        this.amendManifest({ trash });
        for (const key of keys) this.deleted.delete(key);
        return refuse(
          'Nothing was deleted, because the device would not save. Free some space and try again.',
        );
      }
      for (const key of keys) this.unsaved.delete(key);
      this.store().dispatch(recordsDropped(chosen.value));
      return accept(undefined);
    });
    if (outcome.ok) await this.refresh();
    return outcome;
  }

  /** Records that the library lacks count as trash while `write` stores them. One write of the manifest admits them. */
  add(refs: RecordRef[], write: (ref: RecordRef) => Promise<void>): Promise<void> {
    return this.inQueue(async () => {
      const keys = new Set(refs.map(keyOf));
      const trash = this.manifest.trash.filter((ref) => !keys.has(keyOf(ref)));
      this.amendManifest({ trash: [...trash, ...refs] });
      await this.writeManifest();
      for (const ref of refs) await write(ref);
      this.amendManifest({ trash, dirty: [...this.manifest.dirty, ...refs] });
      for (const key of keys) this.deleted.delete(key);
      this.store().dispatch(recordsDropped(refs));
    });
  }

  /** `write` stores another version of a record, which is then read afresh. */
  replace(ref: RecordRef, write: () => Promise<void>): Promise<void> {
    return this.inQueue(async () => {
      this.amendManifest({ dirty: [...this.manifest.dirty, ref] });
      await this.writeManifest();
      await write();
      this.unsaved.delete(keyOf(ref));
      this.store().dispatch(recordsDropped([ref]));
    });
  }

  /** Runs `work` between other writes. It must not wait for a save. */
  inQueue<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.queue.then(work);
    this.queue = Promise.allSettled([turn]);
    return turn;
  }

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([this.inQueue(work)]);
    const saveFailed = status === 'rejected';
    if (this.store().getState().library.saveFailed !== saveFailed)
      this.store().dispatch(libraryChanged({ saveFailed }));
    return !saveFailed;
  }

  private inMemory({ collection, id }: RecordRef): Records[Collection] | undefined {
    return this.store().getState()[collection][id];
  }

  private noteWritten(key: string): void {
    if (!this.manifest.written.includes(key))
      this.amendManifest({ written: [...this.manifest.written, key] });
  }

  private markDirty(): void {
    const marked = new Set(this.manifest.dirty.map(keyOf));
    const more = [...this.unsaved].flatMap(([key, ref]) =>
      typeof ref === 'string' || marked.has(key) ? [] : ref,
    );
    if (more.length > 0) this.amendManifest({ dirty: [...this.manifest.dirty, ...more] });
  }

  private async writeManifest(): Promise<void> {
    while (this.manifest !== this.storedManifest) {
      const { manifest } = this;
      await this.documents.write(MANIFEST_KEY, manifest);
      this.storedManifest = manifest;
    }
  }

  private async writeChanges(): Promise<void> {
    const refused: string[] = [];
    this.markDirty();
    for (const [key, subject] of [...this.unsaved]) {
      await this.writeManifest();
      const state = this.store().getState();
      const single = typeof subject === 'string';
      this.unsaved.delete(key);
      if (single && state.library.singleFaults[subject]) continue;
      try {
        await this.documents.write(key, single ? state[subject] : this.inMemory(subject));
        if (single) this.noteWritten(key);
      } catch {
        this.unsaved.set(key, subject);
        refused.push(key);
      }
    }
    await this.writeManifest();
    if (refused.length > 0) throw new Error(`Not saved: ${refused.join(', ')}`);
  }

  /** Says whether the row is as true as it can be made. A record that is not open does not stay in memory. */
  private async updateRow(ref: RecordRef): Promise<boolean> {
    if (this.isDeleted(ref)) return true;
    const reading = await this.read(ref.collection, ref.id);
    if (reading.ok) this.pages.put(ref.collection, reading.value);
    else this.store().dispatch(recordFailed({ ref, fault: reading.fault }));
    return reading.ok || reading.fault !== 'unread';
  }

  /** Gives the dirty records whose rows are now true, each with the version that its row shows. */
  private async refreshRows(): Promise<Map<RecordRef, unknown>> {
    for (const key of await this.pages.load(this.manifest)) this.noteWritten(key);
    const shown = new Map<RecordRef, unknown>();
    this.markDirty();
    for (const ref of this.manifest.dirty) {
      const version = this.inMemory(ref);
      if ((await this.updateRow(ref)) && this.pages.isWritable(ref)) shown.set(ref, version);
    }
    for (const ref of this.manifest.trash) this.pages.drop(ref);

    const rows = this.pages.rows();
    const summary = summarise(rows);
    const allPagesRead = Object.keys(this.pages.faults).length === 0;
    // A manifest that was lost takes its counter from the quotes that there are.
    const numbers = rows.projects.map(({ quoteNumber }) => quoteNumber);
    if (!allPagesRead || !this.manifest.allPagesRead)
      this.amendManifest({ allPagesRead, quoteCounter: raisedCounter(this.manifest.quoteCounter, numbers) });
    if (JSON.stringify(summary) !== JSON.stringify(this.manifest.summary)) this.amendManifest({ summary });
    this.store().dispatch(
      libraryChanged({ rows, summary: this.manifest.summary, rowFaults: this.pages.faults }),
    );
    return shown;
  }

  private async writeRows(): Promise<void> {
    const shown = await this.refreshRows();
    // The trash goes first, since that may make room for the rest.
    const trash: RecordRef[] = [];
    for (const ref of this.manifest.trash)
      if (!(await eraseRecord(this.devices.files, this.documents, ref)) || !this.pages.isWritable(ref))
        trash.push(ref);
    await this.writeChanges();
    await this.pages.write((key) => this.noteWritten(key));
    const dirty = this.manifest.dirty.filter(
      (ref) => !shown.has(ref) || shown.get(ref) !== this.inMemory(ref),
    );
    if (dirty.length + trash.length < this.manifest.dirty.length + this.manifest.trash.length)
      this.amendManifest({ dirty, trash });
    await this.writeManifest();
  }
}
