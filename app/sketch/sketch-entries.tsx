import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/records/stored-image';
import { useDeleting } from '@/components/records/use-deleting';
import { useRows } from '@/components/records/use-record';
import { IconButton } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { space } from '@/constants/theme';
import type { SketchRow } from '@/lib/data/storage/rows';
import { writeMoment } from '@/lib/documents/dates';
import { joined } from '@/lib/units/text';

export function SketchEntry({ row, filedUnder }: { row: SketchRow; filedUnder?: string }): ReactNode {
  const navigation = useNavigation();
  const askToDelete = useDeleting();
  const taken = writeMoment(row.createdAt);
  return (
    <Entry
      title={taken}
      label={joined(', ', `Sketch of ${taken}`, filedUnder)}
      detail={filedUnder}
      lead={<StoredImage path={row.photoUri} label="Photo" style={styles.photo} />}
      aside={
        <IconButton
          icon="trash-2"
          tone="fault"
          label={`Delete sketch of ${taken}`}
          onPress={() => void askToDelete('sketches', row.id)}
        />
      }
      onPress={() => navigation.navigate('SketchPad', { sketchId: row.id })}
    />
  );
}

/** The sketches that are saved to a project, or to a client alone. */
export function FiledSketches({ ownerId }: { ownerId: string }): ReactNode {
  const { rows = [] } = useRows('sketches');
  const filed = rows.filter(({ projectId, clientId }) => (projectId ?? clientId) === ownerId);
  return (
    filed.length > 0 && (
      <EntryGroup caption="Sketches">
        {filed.map((row) => (
          <SketchEntry key={row.id} row={row} />
        ))}
      </EntryGroup>
    )
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 54, borderRadius: space.xs } });
