import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { EntryGroup } from '@/components/ui/entry';
import { FaultText, Words } from '@/components/ui/words';
import type { Packer } from '@/lib/data/sending/packer';
import { settleEntry } from '@/lib/data/sending/revisions';
import type { HistoryEntry } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';

import { FileEntry } from './file-entry';
import { contentsOf, titleOf, whenAndWhere } from './history-list';
import { usePacked } from './use-package';

type Props = { project: Project; entry: HistoryEntry; packer: Packer; onClose: () => void };

/** An entry of the history, with its files as they went. */
export function HistorySheet({ project, entry, packer, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { recipient, quote, drawing, event } = entry;
  // An acceptance has no file of its own, so it shows its revision's.
  const items = quote && entry.files.length === 0 ? entry.items : [];
  const accepted = usePacked(packer, project, { items, recipient, again: entry }).packed.quote;
  const files = accepted?.ok ? accepted.value : entry.files;

  return (
    <Sheet title={titleOf(entry)} onClose={onClose}>
      <Words as="detail">{`${contentsOf(entry)}\n${whenAndWhere(entry)}`}</Words>
      {accepted?.ok === false && <FaultText>{accepted.reason}</FaultText>}
      {files.length > 0 && (
        <EntryGroup>
          {files.map((file) => (
            <FileEntry key={file.uri} file={file} />
          ))}
        </EntryGroup>
      )}
      {(drawing ?? quote) && (
        <Button
          label="Send again"
          icon="send"
          onPress={() => {
            onClose();
            navigation.navigate('Send', { projectId: project.id, recipient, again: entry });
          }}
        />
      )}
      {(event === 'unconfirmed' || event === 'cancelled') && (
        <Button
          label="Mark as sent"
          icon="check"
          onPress={() => {
            onClose();
            void dispatch(settleEntry(project.id, { ...entry, event: 'sent' }));
          }}
        />
      )}
    </Sheet>
  );
}
