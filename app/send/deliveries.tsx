import type { ReactNode } from 'react';

import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/sheets/sheet';
import { Words } from '@/components/ui/words';
import { writeMoment } from '@/lib/documents/dates';
import type { Delivery } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';

import { FileEntry } from './file-entry';

const titleOf = ({ recipient }: Delivery): string =>
  `Sent to ${recipient === 'client' ? 'the client' : 'production'}`;

/** When the project last went to whom, and whether that still matches the drawing. */
export function Deliveries({
  project,
  onOpen,
}: {
  project: Project;
  onOpen: (sent: Delivery) => void;
}): ReactNode {
  if (project.deliveries.length === 0) return null;
  return (
    <EntryGroup caption="History">
      {project.deliveries.map((delivery) => {
        const last = project.deliveries.find(
          ({ recipient, drawingRevision }) =>
            recipient === delivery.recipient && drawingRevision !== undefined,
        );
        const changed = delivery === last && delivery.drawingRevision !== project.drawingRevision;
        const when = [writeMoment(delivery.sentAt), delivery.address].filter(Boolean).join(' · ');
        const since =
          delivery !== last
            ? ''
            : changed
              ? 'The drawing has changed since.'
              : 'The drawing is as it was sent.';
        return (
          <Entry
            key={delivery.sentAt}
            title={titleOf(delivery)}
            label={`${titleOf(delivery)}, ${when}. ${since}`}
            lead={<Icon name={changed ? 'alert-circle' : 'check'} tone={changed ? 'fault' : 'ink'} />}
            detail={
              <>
                {`${when}\n`}
                <Words as="detail" tone={changed ? 'fault' : 'textSoft'}>
                  {since}
                </Words>
              </>
            }
            trail={<Icon name="chevron-right" tone="textFaint" />}
            onPress={() => onOpen(delivery)}
          />
        );
      })}
    </EntryGroup>
  );
}

export function DeliverySheet({ delivery, onClose }: { delivery: Delivery; onClose: () => void }): ReactNode {
  return (
    <Sheet title={titleOf(delivery)} onClose={onClose}>
      <EntryGroup caption={writeMoment(delivery.sentAt)}>
        {delivery.files.map((file) => (
          <FileEntry key={file.uri} file={file} />
        ))}
      </EntryGroup>
      {delivery.files.length === 0 && <Words tone="textSoft">There was no room to keep these files.</Words>}
    </Sheet>
  );
}
