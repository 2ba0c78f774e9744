import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSender } from '@/app/send/use-sender';
import { NumberPad } from '@/components/measure/number-pad';
import { useKeypad } from '@/components/measure/use-keypad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/choices';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { calibrateSlab, setSlabStone } from '@/lib/data/project/slabs';
import { entering, lengthField, saving, type NumberField, type Step, type Typed } from '@/lib/editor/typing';
import type { Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { isCalibrated, type CalibratedSlab } from '@/lib/model/slab';
import { partsOf } from '@/lib/parts/cut-list';
import { byStone, type Part } from '@/lib/parts/part';
import { sameStone, writeStone } from '@/lib/parts/stone';
import { scaleDoubt, swappedSize } from '@/lib/slab/calibration';
import {
  firstPlacement,
  layoutOf,
  placementOf,
  slabName,
  slabStone,
  troublesOf,
  type LaidPart,
} from '@/lib/slab/layout';
import { readHeading, writeDegrees } from '@/lib/units/angle';
import { ANY_DISTANCE, sizeText } from '@/lib/units/length';

import { LayoutCanvas } from './layout-canvas';
import { usePlacing, type Place } from './use-placing';

type PositionProps = { part: LaidPart; onPlace: Place; onClose: () => void };

/** A part's place by numbers: from the slab's left and lower edges to its nearest point, and its angle. */
function PositionSheet({ part, onPlace, onClose }: PositionProps): ReactNode {
  const { projectId, id } = part.piece;
  const { pad, state, send } = useKeypad<Typed>(
    `${projectId}:${id}:${part.key}`,
    { typing: {} },
    (_, app) => {
      const project = app.projects[projectId];
      const slab = project?.slabPhotos
        .filter(isCalibrated)
        .find((each) => each.id === part.placement.slabPhotoId);
      const now =
        project && slab && layoutOf(partsOf(project), slab).find(({ number }) => number === part.number);
      if (!now) return undefined;
      const { placement, box } = now;
      const place = (patch: Partial<Placement>): Step<Typed> =>
        saving(() => onPlace(now, { ...placement, ...patch }));
      const offset = (label: string, key: 'slabX' | 'slabY', nowMm: number): NumberField<Typed> =>
        lengthField(label, nowMm, (mm) => place({ [key]: placement[key] + mm - nowMm }), ANY_DISTANCE);
      const enter = entering(readHeading, (rotationDeg) => place({ rotationDeg }));
      return {
        fields: [
          { label: 'Angle', value: writeDegrees(placement.rotationDeg), unit: '°', enter },
          offset('From left', 'slabX', box.minX),
          offset('From foot', 'slabY', box.minY),
        ],
        walk: true,
        nextLabel: 'Done',
        next: saving(onClose),
      };
    },
  );
  return (
    <Sheet title={`Position of ${part.number}`} onClose={onClose}>
      {pad && <NumberPad pad={pad} typing={state.typing} send={send} />}
    </Sheet>
  );
}

type Props = { project: Project; slab: CalibratedSlab; onCalibrate: () => void };

export function LayoutPage({ project, slab, onCalibrate }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const [selected, setSelected] = useState<string>();
  const [positioning, setPositioning] = useState(false);
  const sender = useSender(project);
  const placing = usePlacing();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const parts = partsOf(project);
  const layout = layoutOf(parts, slab);
  const chosen = layout.find(({ number }) => number === selected);
  const [name, troubles, doubt] = [slabName(slab), troublesOf(layout), scaleDoubt(slab)];
  const [swapped, stone, stones] = [swappedSize(slab), slabStone(slab, layout), byStone(layout)];
  const newStone = stone && stones.length === 1 && !sameStone(stones[0].stone, stone) && stones[0].stone;

  const place = (part: Part, placement?: Placement): void => void report(placing.place(part, placement));
  const pick = async (part: Part): Promise<void> => {
    const lyingOn = project.slabPhotos.find(({ id }) => id === placementOf(part)?.slabPhotoId);
    if (lyingOn?.id !== slab.id) {
      const question = `Move ${part.number} to ${name}?`;
      if (lyingOn && !(await confirm(question, `It leaves its place on ${slabName(lyingOn)}.`, 'Move')))
        return;
      place(part, firstPlacement(part, slab, layout));
    }
    setSelected(part.number);
  };
  const lift = async (part: Part): Promise<void> => {
    if (await confirm(`Take ${part.number} off the slab?`, 'The piece itself stays.', 'Take off'))
      place(part);
  };

  const exportButtons = (
    <>
      <Button
        grow
        label="Export PNG"
        disabled={layout.length === 0}
        onPress={() => sender.exportFiles({ items: ['slab-png'], recipient: 'client', slab })}
      />
      <Button
        grow
        label="Export DXF"
        look="filled"
        disabled={layout.length === 0}
        onPress={() => sender.exportFiles({ items: ['slab-dxf'], slab })}
      />
    </>
  );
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
        actions={
          <>
            <IconButton icon="crop" label="Calibrate again" onPress={onCalibrate} />
            <IconButton
              icon="corner-up-left"
              label="Undo"
              disabled={!placing.canUndo}
              onPress={() => report(placing.undo())}
            />
          </>
        }
        bar={!sideways && exportButtons}
      >
        {doubt && (
          <Banner
            text={doubt}
            action={
              swapped && { label: 'Swap them', onPress: () => report(dispatch(calibrateSlab(slab, swapped))) }
            }
          />
        )}
        {stone && newStone && (
          <Banner
            text={`${name} was laid as ${writeStone(stone)}, and its parts are now ${writeStone(newStone)}.`}
            action={{ label: 'Same slab', onPress: () => report(dispatch(setSlabStone(slab, newStone))) }}
          />
        )}
        <View style={[styles.body, sideways && styles.row]}>
          <LayoutCanvas
            slab={slab}
            parts={parts}
            selected={selected}
            onSelect={setSelected}
            onPlace={place}
          />
          <View style={sideways ? styles.panelBeside : styles.panelBelow}>
            <View style={[styles.content, sideways && styles.body]}>
              {/* One line high whatever it says, so that the slab does not move under the finger. */}
              <Words as="detail" tone={troubles ? 'fault' : undefined} role="status" numberOfLines={1}>
                {troubles || (chosen ? `Drag ${chosen.number} to move it, or its handle to turn it.` : hint)}
              </Words>
              <FlatList
                key={String(sideways)}
                horizontal={!sideways}
                style={sideways && styles.body}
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
                    style={[styles.part, !sideways && styles.partInRow]}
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
              {sideways && <View style={[styles.row, styles.parts]}>{exportButtons}</View>}
            </View>
          </View>
        </View>
      </Page>
      {positioning && chosen && (
        <PositionSheet part={chosen} onPlace={placing.place} onClose={() => setPositioning(false)} />
      )}
      {sender.question}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  panelBeside: { width: 300, borderLeftWidth: size.hairline, borderColor: tint.rule },
  panelBelow: { borderTopWidth: size.hairline, borderColor: tint.hairline },
  content: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  parts: { gap: space.sm },
  part: { height: 52, overflow: 'hidden' },
  partInRow: { maxWidth: 220 },
  tools: { minHeight: size.touch },
});
