import type { ReactNode } from 'react';

import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { openPackedFile } from '@/lib/data/sending/outbox';
import { writeBytes } from '@/lib/documents/file-names';
import type { PackedFile } from '@/lib/model/delivery';

export function FileEntry({ file }: { file: PackedFile }): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  return (
    <Entry
      title={file.name.slice(file.name.lastIndexOf('_') + 1)}
      label={`Open ${file.name}`}
      detail={`${writeBytes(file.bytes)} · ${file.name}`}
      trail={<Icon name="external-link" tone="textFaint" />}
      onPress={() => void dispatch(openPackedFile(file)).then(report)}
    />
  );
}
