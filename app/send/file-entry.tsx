import type { ReactNode } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { openPackedFile } from '@/lib/data/sending/outbox';
import { writeBytes } from '@/lib/documents/file-names';
import type { PackedFile } from '@/lib/model/history';

/** `onExport` takes the place of opening, for a file that would leave the app by it. */
export function FileEntry({ file, onExport }: { file: PackedFile; onExport?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const [stem, extension] = file.name.split('.');
  return (
    <Entry
      title={(stem.split('_').slice(2).join(' ') || stem).replace(/[-_]/g, ' ')}
      label={`${onExport ? 'Export' : 'Open'} ${file.name}`}
      detail={`${extension.toUpperCase()} · ${writeBytes(file.bytes)}`}
      trail={<Icon name={onExport ? 'share' : 'external-link'} tone="textFaint" />}
      onPress={onExport ?? (() => void dispatch(openPackedFile(file)).then(report))}
    />
  );
}
