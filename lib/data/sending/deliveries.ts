import type { Delivery, PackedFile } from '@/lib/model/delivery';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';

import { changeProject } from '../project/change-project';
import { flushSaves } from '../storage/library';
import { markPending } from '../storage/files';
import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { attempt } from './outbox';

/** What was sent may be older than the project, if it was edited while the question stood open. */
function withDelivery(project: Project, delivery: Delivery, sentQuote?: Quote): Project {
  const { quote, status, drawingRevision, deliveries } = project;
  const quoteWent = quote && !quote.stale && quote.offer === sentQuote?.offer;
  const raises = status !== 'accepted' && (quoteWent || drawingRevision === delivery.drawingRevision);
  return {
    ...project,
    status: raises ? 'sent' : status,
    quote: quoteWent ? { ...quote, sentAt: delivery.sentAt } : quote,
    deliveries: [delivery, ...deliveries],
  };
}

/** Keeps copies of the files. The project counts as sent only if they held its drawing or its quote. */
export const recordDelivery =
  (projectId: string, sent: Omit<Delivery, 'sentAt'>, sentQuote?: Quote): Thunk<Promise<Outcome<unknown>>> =>
  async (dispatch, _, { files, newId, now }) => {
    const folder = `${projectFolder(projectId)}/sent/${newId()}`;
    await dispatch(markPending(folder));
    const copies = await attempt('The package was sent, but its files could not be kept here.', async () => {
      const kept: PackedFile[] = [];
      for (const file of sent.files) {
        const uri = `${folder}/${file.name}`;
        await files.write(uri, await files.read(file.uri));
        kept.push({ ...file, uri });
      }
      return kept;
    });
    const delivery = { ...sent, sentAt: now().toISOString(), files: copies.ok ? copies.value : [] };
    const changed = dispatch(
      changeProject(projectId, (project) => accept(withDelivery(project, delivery, sentQuote))),
    );
    await dispatch(flushSaves());
    return changed.ok
      ? copies
      : refuse(`The package was sent, but that could not be noted. ${changed.reason}`);
  };
