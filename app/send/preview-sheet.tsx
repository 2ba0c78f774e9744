import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/records/stored-image';
import { Sheet } from '@/components/sheets/sheet';
import { FaultText, Words } from '@/components/ui/words';
import { tint } from '@/constants/theme';
import { ITEM_TITLES, type Item } from '@/lib/data/sending/items';
import type { Packer } from '@/lib/data/sending/packer';
import { partLayers } from '@/lib/documents/dxf';
import { mimeTypeOf } from '@/lib/documents/file-names';
import type { Recipient } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';
import { partsOf } from '@/lib/parts/cut-list';

import { FileEntry } from './file-entry';
import { Overview } from './overview';
import { usePacked } from './use-package';

/** More would hold too many pictures in memory; each can still be opened. */
const PICTURES_SHOWN = 8;

type Props = {
  project: Project;
  packer: Packer;
  item: Item;
  audience: Recipient;
  progress?: string;
  onClose: () => void;
};

/** An item's files as they would be sent. */
export function PreviewSheet({ project, packer, item, audience, progress, onClose }: Props): ReactNode {
  const packed = usePacked(packer, project, [item], audience)[item];
  return (
    <Sheet title={ITEM_TITLES[item]} onClose={onClose}>
      {!packed && <Words role="status">{progress ?? 'Making the files…'}</Words>}
      {packed?.ok === false && <FaultText>{packed.reason}</FaultText>}
      {packed?.ok && item === 'dxf' && (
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
            <FileEntry file={file} />
          </View>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.41, backgroundColor: tint.surface },
});
