import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import { ITEM_TITLES, type OfferedItem } from '@/lib/data/sending/items';
import { bytesOf, type Packed } from '@/lib/data/sending/packer';
import { writeBytes } from '@/lib/documents/file-names';

type Props = {
  offered: OfferedItem;
  packed?: Packed;
  ticked: boolean;
  onTick: () => void;
  onPreview: () => void;
};

export function ItemEntry({
  offered: { item, detail, blocked },
  packed,
  ticked,
  onTick,
  onPreview,
}: Props): ReactNode {
  const title = ITEM_TITLES[item];
  const failure = packed?.ok === false ? packed.reason : undefined;
  const fault = blocked ? 'Blocked until every piece is finished' : failure;
  return (
    <Entry
      title={title}
      ticked={ticked}
      lead={<Icon name={ticked ? 'check-square' : 'square'} tone={ticked ? 'ink' : 'textFaint'} />}
      detail={
        fault ? (
          <Words as="detail" tone="fault">
            {fault}
          </Words>
        ) : (
          detail + (packed?.ok ? ` · ${writeBytes(bytesOf(packed.value))}` : '')
        )
      }
      aside={
        !blocked && <IconButton icon="eye" tone="textFaint" label={`Preview ${title}`} onPress={onPreview} />
      }
      onPress={onTick}
    />
  );
}
