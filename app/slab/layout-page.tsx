import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/choices';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { liftPart, placePart } from '@/lib/data/project/slabs';
import { shareScene, shareText } from '@/lib/data/sending/share-one';
import { dxfName, packageName } from '@/lib/documents/file-names';
import { slabDxf, slabScene } from '@/lib/documents/slab';
import { sizeText } from '@/lib/figure/labels/wording';
import type { Client } from '@/lib/model/client';
import { refuse } from '@/lib/model/outcome';
import type { Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { CalibratedSlab } from '@/lib/model/slab';
import { blockage, partsOf } from '@/lib/parts/cut-list';
import type { Part } from '@/lib/parts/part';
import { scaleDoubt } from '@/lib/slab/calibration';
import { layoutOf, placementOf, slabName, troublesOf } from '@/lib/slab/layout';

import { LayoutCanvas } from './layout-canvas';
import { PositionSheet } from './position-sheet';

type Props = { project: Project; client: Client; slab: CalibratedSlab; onCalibrate: () => void };

export function LayoutPage({ project, client, slab, onCalibrate }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [selected, setSelected] = useState<string>();
  const [positioning, setPositioning] = useState(false);
  const parts = partsOf(project);
  const layout = layoutOf(parts, slab);
  const chosen = layout.find(({ number }) => number === selected);
  const [name, troubles, doubt] = [slabName(project, slab), troublesOf(layout), scaleDoubt(slab)];

  const place = (part: Part, placement: Placement): void => void report(dispatch(placePart(part, placement)));
  const pick = async (part: Part): Promise<void> => {
    const lyingOn = project.slabPhotos.find(({ id }) => id === placementOf(part)?.slabPhotoId);
    if (lyingOn?.id !== slab.id) {
      const question = `Move ${part.number} to ${name}?`;
      if (
        lyingOn &&
        !(await confirm(question, `It leaves its place on ${slabName(project, lyingOn)}.`, 'Move'))
      )
        return;
      place(part, {
        slabPhotoId: slab.id,
        slabX: slab.widthMm / 2,
        slabY: slab.heightMm / 2,
        rotationDeg: 0,
      });
    }
    setSelected(part.number);
  };
  const lift = async (part: Part): Promise<void> => {
    if (await confirm(`Take ${part.number} off the slab?`, 'The piece itself stays.', 'Take off'))
      report(dispatch(liftPart(part)));
  };
  const share = async (extension: 'dxf' | 'png'): Promise<void> => {
    const blocked = blockage(project);
    if (blocked) return void report(refuse(blocked));
    if (troubles && !(await confirm('This layout cannot be cut', troubles, 'Export anyway'))) return;
    const file =
      extension === 'dxf'
        ? dxfName({ client, project }, name)
        : packageName({ client, project }, extension, name);
    report(
      await dispatch(
        extension === 'dxf'
          ? shareText(slabDxf(project, slab), file)
          : shareScene(slabScene(project, slab, 'client'), file),
      ),
    );
  };

  const hint =
    parts.length === 0
      ? 'Draw a closed piece first, on the Pieces step.'
      : 'Tap a part below to lay it on the slab.';
  return (
    <>
      <Page
        title={name}
        caption={`${sizeText(slab.widthMm, slab.heightMm)} mm`}
        body="full"
        actions={<IconButton icon="crop" label="Calibrate again" onPress={onCalibrate} />}
        bar={
          <>
            <Button
              grow
              label="Export PNG"
              disabled={layout.length === 0}
              onPress={() => void share('png')}
            />
            <Button
              grow
              label="Export DXF"
              look="filled"
              disabled={layout.length === 0}
              onPress={() => void share('dxf')}
            />
          </>
        }
      >
        {doubt && <Banner text={doubt} />}
        <LayoutCanvas slab={slab} parts={parts} selected={selected} onSelect={setSelected} onPlace={place} />
        <View style={styles.panel}>
          <View style={styles.content}>
            {/* One line high whatever it says, so that the slab does not move under the finger. */}
            <Words as="detail" tone={troubles ? 'fault' : undefined} role="status" numberOfLines={1}>
              {troubles || (chosen ? `Drag ${chosen.number} to move it, or its handle to turn it.` : hint)}
            </Words>
            <FlatList
              horizontal
              data={parts}
              keyExtractor={({ number }) => number}
              contentContainerStyle={styles.parts}
              renderItem={({ item }) => (
                <Button
                  label={`${item.number} ${item.name}`}
                  icon={
                    placementOf(item)
                      ? placementOf(item)?.slabPhotoId === slab.id
                        ? 'check'
                        : 'layers'
                      : 'plus'
                  }
                  look={item.number === chosen?.number ? 'filled' : 'outline'}
                  onPress={() => void pick(item)}
                  style={styles.part}
                />
              )}
            />
            <View style={styles.tools}>
              {chosen && (
                <ChipRow>
                  <Chip
                    label="Turn 90°"
                    onPress={() =>
                      place(chosen, { ...chosen.placement, rotationDeg: chosen.placement.rotationDeg + 90 })
                    }
                  />
                  <Chip label="Position" onPress={() => setPositioning(true)} />
                  <Chip label="Take off" onPress={() => void lift(chosen)} />
                </ChipRow>
              )}
            </View>
          </View>
        </View>
      </Page>
      {positioning && chosen && <PositionSheet part={chosen} onClose={() => setPositioning(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: size.hairline, borderColor: tint.hairline },
  content: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  parts: { gap: space.sm },
  part: { maxWidth: 220, height: 52, overflow: 'hidden' },
  tools: { minHeight: size.touch },
});
