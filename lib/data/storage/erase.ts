import { CACHE, type FileStore } from './devices';
import type { Documents } from './documents';
import { folderOf, historyKey, keyOf, revisionPrefix, type RecordRef } from './records';

/** Says whether nothing is left of a deleted record. What cannot be removed today loses nobody's work. */
export async function eraseRecord(files: FileStore, documents: Documents, ref: RecordRef): Promise<boolean> {
  try {
    await files.remove(folderOf(ref));
    await files.remove(CACHE + folderOf(ref));
    if (ref.collection === 'projects') {
      const revisions = await documents.endingsOf(revisionPrefix(ref.id));
      if (!revisions) return false;
      for (const name of revisions) await documents.remove(revisionPrefix(ref.id) + name);
      await documents.remove(historyKey(ref.id));
    }
    await documents.remove(keyOf(ref));
    return true;
  } catch {
    return false;
  }
}
