import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarkedPhoto } from '@/components/canvas/marked-photo';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { NumberPad } from '@/components/measure/number-pad';
import { PadLayout } from '@/components/measure/pad-layout';
import { useKeypad } from '@/components/measure/use-keypad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { Banner } from '@/components/ui/banner';
import { Page } from '@/components/ui/page';
import { size, space } from '@/constants/theme';
import { calibrateSlab } from '@/lib/data/project/slabs';
import { lengthField, saving, type Typed } from '@/lib/editor/typing';
import type { Viewport } from '@/lib/figure/core/viewport';
import { ontoPhoto, photoBounds, pixelAt, pixelOnScreen } from '@/lib/figure/photo';
import { cornersFigure } from '@/lib/figure/slab';
import { best } from '@/lib/geometry/loop';
import { distance, minus, plus, type Point } from '@/lib/geometry/point';
import { refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { isCalibrated, type SlabPhoto } from '@/lib/model/slab';
import { checkCorners } from '@/lib/slab/calibration';
import { slabName } from '@/lib/slab/layout';

type Props = { project: Project; slab: SlabPhoto; onDone: () => void };

const PROMPTS = [
  'Tap one corner of the slab.',
  'Now tap the opposite corner.',
  'Drag a corner to adjust it, and enter the slab’s real size.',
];

const nearest = (corners: Point[], view: Viewport, at: Point): number =>
  best([...corners.keys()], (index) => -distance(pixelOnScreen(view, corners[index]), at)) ?? 0;

export function CalibrationPage({ project, slab, onDone }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useDraft(`calibration:${project.id}:${slab.id}`, {
    corners: isCalibrated(slab) ? [slab.corner1, slab.corner2] : [],
    widthMm: slab.widthMm,
    heightMm: slab.heightMm,
  });
  const { corners } = draft.fields;
  const [fault, setFault] = useState<string>();

  const put = (index: number, pixel: Point): void => {
    const next = Object.assign([...draft.latest().corners], { [index]: ontoPhoto(slab, pixel) });
    const checked = next.length > 1 ? checkCorners(next[0], next[1]) : undefined;
    setFault(checked?.ok === false ? checked.reason : undefined);
    if (checked?.ok !== false) draft.change({ corners: next });
  };
  const tap = (at: Point, view: Viewport): void => {
    const tapped = draft.latest().corners;
    put(tapped.length < 2 ? tapped.length : nearest(tapped, view, at), pixelAt(view, at));
  };
  const grab = (from: Point, view: Viewport): Drag | undefined => {
    const index = nearest(corners, view, from);
    const start = corners.at(index);
    if (!start || distance(pixelOnScreen(view, start), from) > size.touch / 2) return undefined;
    const move = (at: Point): void =>
      put(index, pixelAt(view, plus(pixelOnScreen(view, start), minus(at, from))));
    return { move, drop: move, cancel: () => draft.change({ corners }) };
  };

  const calibrate = (): Outcome<unknown> => {
    const {
      corners: [corner1, corner2],
      widthMm,
      heightMm,
    } = draft.latest();
    if (!widthMm || !heightMm) return refuse('Enter the slab’s real width and height.');
    const saved = dispatch(calibrateSlab(slab, { corner1, corner2, widthMm, heightMm }));
    if (!saved.ok) return saved;
    draft.clear();
    onDone();
    return saved;
  };
  const { pad, state, send } = useKeypad<Typed>(`${project.id}:${slab.id}`, { typing: {} }, () => ({
    fields: [
      lengthField('Slab width', draft.latest().widthMm, (widthMm) => saving(() => draft.change({ widthMm }))),
      lengthField('Slab height', draft.latest().heightMm, (heightMm) =>
        saving(() => draft.change({ heightMm })),
      ),
    ],
    walk: true,
    even: true,
    nextLabel: 'Done',
    next: saving(calibrate),
  }));

  return (
    <Page
      title="Calibrate"
      caption={slabName(slab)}
      body="full"
      onBack={isCalibrated(slab) ? onDone : undefined}
    >
      <Banner fault={fault !== undefined} text={fault ?? PROMPTS[corners.length]} />
      <PadLayout
        panel={
          corners.length > 1 &&
          pad && (
            <View style={styles.panel}>
              <NumberPad pad={pad} typing={state.typing} send={send} />
            </View>
          )
        }
      >
        <ZoomCanvas
          label="Slab calibration"
          bounds={photoBounds(slab)}
          margin={space.md}
          onTap={tap}
          grab={grab}
        >
          {(view) => (
            <MarkedPhoto
              photo={slab}
              label="Slab photo"
              extent={photoBounds(slab)}
              view={view}
              marks={cornersFigure(
                corners.map((corner) => pixelOnScreen(view, corner)),
                view,
              )}
            />
          )}
        </ZoomCanvas>
      </PadLayout>
    </Page>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.sm } });
