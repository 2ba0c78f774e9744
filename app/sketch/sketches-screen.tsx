import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowList } from '@/app/library/row-list';
import { PhotoSourceButtons } from '@/components/records/photo-source-buttons';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useRows } from '@/components/records/use-record';
import { EmptyNote } from '@/components/ui/empty-note';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { startSketch } from '@/lib/data/sketch/sketching';
import type { PhotoSource } from '@/lib/data/storage/devices';
import type { Outcome } from '@/lib/model/outcome';

import { SketchEntry } from './sketch-entries';
import { useFilingName } from './use-filing-name';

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
});
