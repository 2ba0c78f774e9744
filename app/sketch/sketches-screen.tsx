import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowList } from '@/app/library/row-list';
import { IconButton } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry } from '@/components/ui/entry';
import { Page } from '@/components/ui/page';
import { PhotoSourceButtons } from '@/components/records/photo-source-buttons';
import { useAppDispatch } from '@/components/records/store-hooks';
import { StoredImage } from '@/components/records/stored-image';
import { useDeleting } from '@/components/records/use-deleting';
import { useRows } from '@/components/records/use-record';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { PhotoSource } from '@/lib/data/storage/devices';
import type { SketchRow } from '@/lib/data/storage/rows';
import { startSketch } from '@/lib/data/sketch/sketching';
import type { Outcome } from '@/lib/model/outcome';

import { useFilingName } from './use-filing-name';

function SketchEntry({ row, filedUnder }: { row: SketchRow; filedUnder?: string }): ReactNode {
  const navigation = useNavigation();
  const askToDelete = useDeleting();
  const taken = format(row.createdAt, 'd MMM yyyy, HH:mm');
  return (
    <Entry
      title={taken}
      label={[`Sketch of ${taken}`, filedUnder].filter(Boolean).join(', ')}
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

export function SketchesScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { rows, fault } = useRows('sketches');
  const nameOf = useFilingName();
  const start = async (source: PhotoSource): Promise<Outcome<unknown>> => {
    const sketch = await dispatch(startSketch(source));
    if (sketch.ok && sketch.value) navigation.navigate('SketchPad', { sketchId: sketch.value.id });
    return sketch;
  };
  return (
    <Page home title="Sketch" body="list">
      <View style={styles.sources}>
        <PhotoSourceButtons onPick={start} />
      </View>
      <RowList
        rows={rows}
        fault={fault}
        header={
          rows?.length ? (
            <View style={styles.caption}>
              <Words as="caption">Past sketches</Words>
            </View>
          ) : undefined
        }
        empty={<EmptyNote text="No sketches yet – take a photo" />}
        entry={(row) => <SketchEntry row={row} filedUnder={nameOf(row)} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sources: { paddingTop: space.sm, paddingBottom: space.md },
  caption: { paddingVertical: space.sm, borderBottomWidth: size.hairline, borderColor: tint.hairline },
  photo: { width: 72, height: 54, borderRadius: space.xs },
});
