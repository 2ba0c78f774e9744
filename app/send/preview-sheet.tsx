import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/records/stored-image';
import { Sheet } from '@/components/sheets/sheet';
import { FaultText, Words } from '@/components/ui/words';
import { tint } from '@/constants/theme';
import { ITEM_TITLES } from '@/lib/data/sending/items';
import type { Selection } from '@/lib/data/sending/source';
import { partLayers } from '@/lib/documents/dxf';
import { mimeTypeOf } from '@/lib/documents/file-names';
import type { Item } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import { partsOf } from '@/lib/parts/cut-list';

import { FileEntry } from './file-entry';
import { Overview } from './overview';
import { usePacked } from './use-package';
import type { Sender } from './use-sender';

/** More would hold too many pictures in memory; each can still be opened. */
const PICTURES_SHOWN = 8;

type Props = Pick<Selection, 'recipient' | 'again'> & {
  project: Project;
  sender: Sender;
  item: Item;
  onClose: () => void;
};

/** An item's files, with no number fixed. A DXF opens only in another app, so that is an export. */
export function PreviewSheet({ project, sender, item, recipient, again, onClose }: Props): ReactNode {
  const isDxf = item === 'dxf' || item === 'slab-dxf';
  const packed = usePacked(sender.packer, project, { items: [item], recipient, again, preview: !isDxf })
    .packed[item];
  const exportIt = (): void => {
    onClose();
    sender.exportFiles({ items: [item], again });
  };
  return (
    <Sheet title={ITEM_TITLES[item]} onClose={onClose}>
      {!packed && <Words role="status">{sender.progress ?? 'Making the files…'}</Words>}
      {packed?.ok === false && <FaultText>{packed.reason}</FaultText>}
      {packed?.ok && item === 'dxf' && !again && (
        <>
          <Overview drawing={project} />
          <Words as="detail">{`Layers: ${partLayers(partsOf(project))
            .map(({ name }) => name)
            .join(', ')}`}</Words>
        </>
      )}
      {packed?.ok &&
        packed.value.map((file, index) => (
          <View key={file.uri}>
            {index < PICTURES_SHOWN && mimeTypeOf(file.name).startsWith('image/') && (
              <StoredImage path={file.uri} label={file.name} fit="contain" style={styles.picture} />
            )}
            <FileEntry file={file} onExport={isDxf ? exportIt : undefined} />
          </View>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.41, backgroundColor: tint.surface },
});
