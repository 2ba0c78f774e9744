import type { Delivery, PackedFile } from '@/lib/model/delivery';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';

import { changeProject } from '../project/change-project';
import { flushSaves } from '../storage/library';
import { noteLoose } from '../storage/loose-files';
import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { attempt } from './outbox';

/** What was sent may be older than the project, if it was edited while the question stood open. */
function withDelivery(project: Project, delivery: Delivery, sentQuote?: Quote): Project {
  const { quote, status, drawingRevision, deliveries } = project;
  const raises = status !== 'accepted' && drawingRevision === delivery.drawingRevision;
  return {
    ...project,
    status: raises ? 'sent' : status,
    quote: quote && quote.offer === sentQuote?.offer ? { ...quote, sentAt: delivery.sentAt } : quote,
    deliveries: [delivery, ...deliveries.filter(({ recipient }) => recipient !== delivery.recipient)],
  };
}

/** Marks the project sent, and keeps copies of the files in place of those that this recipient got before. */
export const recordDelivery =
  (projectId: string, sent: Omit<Delivery, 'sentAt'>, sentQuote?: Quote): Thunk<Promise<Outcome<unknown>>> =>
  async (dispatch, getState, { files, newId, now }) => {
    const earlier = getState().projects[projectId]?.deliveries.find(
      ({ recipient }) => recipient === sent.recipient,
    );
    const folder = `${projectFolder(projectId)}/sent/${newId()}`;
    const earlierFolder = earlier?.files.at(0)?.uri.replace(/\/[^/]*$/, '');
    for (const path of [folder, earlierFolder]) if (path) await dispatch(noteLoose(path));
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

    // The earlier files go only once the record that named them has been replaced in storage.
    const replaced = changed.ok && (await dispatch(flushSaves()));
    const unwanted = [replaced && earlierFolder, !(copies.ok && changed.ok) && folder];
    await Promise.allSettled(unwanted.map(async (path) => path && files.remove(path)));
    return changed.ok
      ? copies
      : refuse(`The package was sent, but that could not be noted. ${changed.reason}`);
  };
