import type { Documents, ReadFault, Reading } from './documents';
import type { Manifest } from './manifest';
import { COLLECTIONS, keyOf, RECORD_KINDS, type Collection, type RecordRef, type Records } from './records';
import { newestFirst, PAGE_SCHEMAS, ROW_OF, storedRow, type RowLists, type Rows } from './rows';

/** Part of the stored format: a row's page follows from its id. */
const PAGE_COUNT = 16;

const pageKey = (collection: Collection, page: number): string => `rows:${collection}:${page}`;

function pageKeyOf({ collection, id }: RecordRef): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return pageKey(collection, hash % PAGE_COUNT);
}

type Page = Map<string, Rows[Collection]>;

/** The list rows of every collection. A page that can be neither read nor rebuilt is never written; its records stay dirty. */
export class RowPages {
  private readonly pages = new Map<string, Page>();
  private readonly loaded = new Set<string>();
  private readonly changed = new Set<string>();
  private lists?: RowLists;
  faults: Partial<Record<Collection, ReadFault>> = {};

  constructor(private readonly documents: Documents) {}

  /** Reads the pages that are not yet in memory, and gives the keys of those that it found. */
  async load({ written, allPagesRead, dirty, trash }: Manifest): Promise<string[]> {
    const faults: RowPages['faults'] = {};
    const found: string[] = [];
    // The app may have stopped between a page's first write and the manifest's.
    const mayExist = new Set([...written, ...[...dirty, ...trash].map(pageKeyOf)]);
    const loadPage = async (collection: Collection, key: string): Promise<void> => {
      if (this.loaded.has(key)) return;
      if (!allPagesRead || mayExist.has(key)) {
        let reading = await this.documents.read<Rows[Collection][]>(key, PAGE_SCHEMAS[collection]);
        if (reading.ok || reading.fault === 'damaged') found.push(key);
        if (
          !reading.ok &&
          (reading.fault === 'damaged' || (reading.fault === 'missing' && written.includes(key)))
        )
          reading = await this.rebuild(collection, key);
        if (reading.ok) {
          const stored = reading.value.map((row) => [row.id, row] as const);
          this.pages.set(key, new Map([...stored, ...this.page(key)]));
          this.lists = undefined;
        } else if (reading.fault !== 'missing') {
          faults[collection] = reading.fault;
          return;
        }
      }
      this.loaded.add(key);
    };
    await Promise.all(
      COLLECTIONS.flatMap((collection) =>
        Array.from({ length: PAGE_COUNT }, (_, page) => loadPage(collection, pageKey(collection, page))),
      ),
    );
    this.faults = faults;
    return found;
  }

  isWritable(ref: RecordRef): boolean {
    return this.loaded.has(pageKeyOf(ref));
  }

  put<C extends Collection>(collection: C, record: Records[C]): void {
    const key = pageKeyOf({ collection, id: record.id });
    const row = ROW_OF[collection](record);
    if (JSON.stringify(this.page(key).get(row.id)) === JSON.stringify(row)) return;
    this.page(key).set(row.id, row);
    this.touch(key);
  }

  drop(ref: RecordRef): void {
    if (this.page(pageKeyOf(ref)).delete(ref.id)) this.touch(pageKeyOf(ref));
  }

  /** Projects and sketches come newest first. The same object until a row changes. */
  rows(): RowLists {
    this.lists ??= {
      clients: this.rowsOf('clients'),
      projects: newestFirst(this.rowsOf('projects'), ({ updatedAt }) => updatedAt),
      sketches: newestFirst(this.rowsOf('sketches'), ({ createdAt }) => createdAt),
    };
    return this.lists;
  }

  async write(onWritten: (key: string) => void): Promise<void> {
    for (const key of [...this.changed].filter((key) => this.loaded.has(key))) {
      await this.documents.write(key, [...this.page(key).values()].map(storedRow));
      this.changed.delete(key);
      onWritten(key);
    }
  }

  /** A lost page's rows, from the records themselves. It waits for any record that may yet be read. */
  private async rebuild<C extends Collection>(collection: C, key: string): Promise<Reading<Rows[C][]>> {
    const ids = await this.documents.endingsOf(keyOf({ collection, id: '' }));
    if (!ids) return { ok: false, fault: 'unread' };
    const rows: Rows[C][] = [];
    for (const ref of ids.map((id) => ({ collection, id })).filter((each) => pageKeyOf(each) === key)) {
      const record = await this.documents.read(keyOf(ref), RECORD_KINDS[collection].schema);
      if (record.ok) rows.push(ROW_OF[collection](record.value));
      else if (record.fault === 'unread' || record.fault === 'newer') return record;
    }
    this.touch(key);
    return { ok: true, value: rows };
  }

  private rowsOf<C extends Collection>(collection: C): Rows[C][] {
    const pages = Array.from({ length: PAGE_COUNT }, (_, page) => this.page(pageKey(collection, page)));
    return pages.flatMap((page) => [...page.values()] as Rows[C][]);
  }

  private page(key: string): Page {
    const page = this.pages.get(key) ?? new Map();
    this.pages.set(key, page);
    return page;
  }

  private touch(key: string): void {
    this.changed.add(key);
    this.lists = undefined;
  }
}
