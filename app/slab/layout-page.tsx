import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/choices';
import { Page } from '@/components/ui/page';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { shareScene, shareText } from '@/lib/data/sending/share-one';
import { liftStone, placeStone } from '@/lib/data/project/slabs';
import { dxfName, packageName } from '@/lib/documents/file-names';
import { slabDxf, slabScene } from '@/lib/documents/slab';
import { blockage } from '@/lib/parts/cut-list';
import { scaleDoubt } from '@/lib/slab/calibration';
import { layoutOf, placementOf, slabName, troublesOf } from '@/lib/slab/layout';
import { stonesOf, type Stone } from '@/lib/slab/slab-stones';
import { sizeText } from '@/lib/figure/labels/wording';
import type { Client } from '@/lib/model/client';
import { refuse } from '@/lib/model/outcome';
import type { Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { CalibratedSlab } from '@/lib/model/slab';

import { LayoutCanvas } from './layout-canvas';
import { PositionSheet } from './position-sheet';

type Props = { project: Project; client: Client; slab: CalibratedSlab; onCalibrate: () => void };

const nameOf = ({ number, kind, piece }: Stone): string =>
  `${number} ${kind === 'splash' ? 'Back splash' : piece.name}`;

export function LayoutPage({ project, client, slab, onCalibrate }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [selected, setSelected] = useState<string>();
  const [positioning, setPositioning] = useState(false);
  const stones = stonesOf(project);
  const layout = layoutOf(stones, slab);
  const chosen = layout.find(({ number }) => number === selected);
  const [name, troubles, doubt] = [slabName(project, slab), troublesOf(layout), scaleDoubt(slab)];

  const place = (stone: Stone, placement: Placement): void =>
    void report(dispatch(placeStone(stone, placement)));
  const pick = async (stone: Stone): Promise<void> => {
    const lyingOn = project.slabPhotos.find(({ id }) => id === placementOf(stone)?.slabPhotoId);
    if (lyingOn?.id !== slab.id) {
      const question = `Move ${stone.number} to ${name}?`;
      if (
        lyingOn &&
        !(await confirm(question, `It leaves its place on ${slabName(project, lyingOn)}.`, 'Move'))
      )
        return;
      place(stone, {
        slabPhotoId: slab.id,
        slabX: slab.widthMm / 2,
        slabY: slab.heightMm / 2,
        rotationDeg: 0,
      });
    }
    setSelected(stone.number);
  };
  const lift = async (stone: Stone): Promise<void> => {
    if (await confirm(`Take ${stone.number} off the slab?`, 'The piece itself stays.', 'Take off'))
      report(dispatch(liftStone(stone)));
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
    stones.length === 0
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
        <LayoutCanvas
          slab={slab}
          stones={stones}
          selected={selected}
          onSelect={setSelected}
          onPlace={place}
        />
        <View style={styles.panel}>
          <View style={styles.content}>
            {/* One line high whatever it says, so that the slab does not move under the finger. */}
            <Words as="detail" tone={troubles ? 'fault' : undefined} role="status" numberOfLines={1}>
              {troubles || (chosen ? `Drag ${chosen.number} to move it, or its knob to turn it.` : hint)}
            </Words>
            <FlatList
              horizontal
              data={stones}
              keyExtractor={({ number }) => number}
              contentContainerStyle={styles.stones}
              renderItem={({ item }) => (
                <Button
                  label={nameOf(item)}
                  icon={
                    placementOf(item)
                      ? placementOf(item)?.slabPhotoId === slab.id
                        ? 'check'
                        : 'layers'
                      : 'plus'
                  }
                  look={item.number === chosen?.number ? 'filled' : 'outline'}
                  onPress={() => void pick(item)}
                  style={styles.stone}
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
      {positioning && chosen && <PositionSheet stone={chosen} onClose={() => setPositioning(false)} />}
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
  stones: { gap: space.sm },
  stone: { maxWidth: 220, height: 52, overflow: 'hidden' },
  tools: { minHeight: size.touch },
});
