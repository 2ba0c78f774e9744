import type { ReactNode } from 'react';

import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { openPackedFile } from '@/lib/data/sending/outbox';
import { writeBytes } from '@/lib/documents/file-names';
import type { PackedFile } from '@/lib/model/history';

/** `onExport` takes the place of opening, for a file that would leave the app by it. */
export function FileEntry({ file, onExport }: { file: PackedFile; onExport?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  return (
    <Entry
      title={file.name.split('_').slice(2).join(' ') || file.name}
      label={`${onExport ? 'Export' : 'Open'} ${file.name}`}
      detail={`${writeBytes(file.bytes)} · ${file.name}`}
      trail={<Icon name={onExport ? 'share' : 'external-link'} tone="textFaint" />}
      onPress={onExport ?? (() => void dispatch(openPackedFile(file)).then(report))}
    />
  );
}
