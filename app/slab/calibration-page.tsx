import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { Drag } from '@/components/canvas/canvas-gestures';
import { MarkedPhoto } from '@/components/canvas/marked-photo';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import type { Measure } from '@/components/measure/measure-field';
import { MeasurePad } from '@/components/measure/measure-pad';
import { Page } from '@/components/ui/page';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { size, space } from '@/constants/theme';
import { calibrateSlab } from '@/lib/data/project/slabs';
import { checkCorners } from '@/lib/slab/calibration';
import { slabName } from '@/lib/slab/layout';
import { cornersFigure } from '@/lib/figure/slab';
import type { Viewport } from '@/lib/figure/core/viewport';
import { ontoPhoto, photoBounds, pixelAt, pixelOnScreen } from '@/lib/figure/photo';
import { distance, minus, plus, type Point } from '@/lib/geometry/point';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { isCalibrated, type SlabPhoto } from '@/lib/model/slab';
import { readLength, writeMm } from '@/lib/units/length';

type Props = { project: Project; slab: SlabPhoto; onDone: () => void };
type Size = Pick<SlabPhoto, 'widthMm' | 'heightMm'>;

const PROMPTS = [
  'Tap one corner of the slab.',
  'Now tap the opposite corner.',
  'Drag a corner to adjust it, and enter the slab’s real size.',
];

const written = (mm: number | undefined): string => (mm === undefined ? '' : writeMm(mm));

export function CalibrationPage({ project, slab, onDone }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useDraft(`calibration:${project.id}:${slab.id}`, {
    corners: isCalibrated(slab) ? [slab.corner1, slab.corner2] : [],
    widthMm: slab.widthMm,
    heightMm: slab.heightMm,
  });
  const { corners, ...real } = draft.fields;
  const [fault, setFault] = useState<string>();

  const nearest = (view: Viewport, at: Point): number =>
    corners.length > 1 &&
    distance(pixelOnScreen(view, corners[1]), at) < distance(pixelOnScreen(view, corners[0]), at)
      ? 1
      : 0;
  const put = (index: number, pixel: Point): void => {
    const next = Object.assign([...corners], { [index]: ontoPhoto(slab, pixel) });
    const checked = next.length > 1 ? checkCorners(next[0], next[1]) : undefined;
    setFault(checked?.ok === false ? checked.reason : undefined);
    if (checked?.ok !== false) draft.change({ corners: next });
  };
  const grab = (from: Point, view: Viewport): Drag | undefined => {
    const index = nearest(view, from);
    const start = corners.at(index);
    if (!start || distance(pixelOnScreen(view, start), from) > size.touch / 2) return undefined;
    const move = (at: Point): void =>
      put(index, pixelAt(view, plus(pixelOnScreen(view, start), minus(at, from))));
    return { move, drop: move, cancel: () => draft.change({ corners }) };
  };

  const enter = (field: keyof Size, typed: string): Outcome<number> => {
    const length = readLength(typed);
    if (length.ok) draft.change({ [field]: length.value });
    return length;
  };
  const measures: Measure[] = [
    {
      label: 'Slab width',
      value: written(real.widthMm),
      unit: 'mm',
      enter: (typed) => enter('widthMm', typed),
    },
    {
      label: 'Slab height',
      value: written(real.heightMm),
      unit: 'mm',
      enter: (typed) => enter('heightMm', typed),
    },
  ];
  const calibrate = (): void => {
    const { widthMm, heightMm } = draft.latest();
    if (!widthMm || !heightMm) return setFault('Enter the slab’s real width and height.');
    const saved = dispatch(
      calibrateSlab(slab, { corner1: corners[0], corner2: corners[1], widthMm, heightMm }),
    );
    if (!saved.ok) return setFault(saved.reason);
    draft.clear();
    onDone();
  };

  return (
    <Page
      title="Calibrate"
      caption={slabName(project, slab)}
      body="full"
      onBack={isCalibrated(slab) ? onDone : undefined}
    >
      <Banner fault={fault !== undefined} text={fault ?? PROMPTS[corners.length]} />
      <ZoomCanvas
        label="Slab calibration"
        bounds={photoBounds(slab)}
        margin={space.md}
        onTap={(at, view) => put(corners.length < 2 ? corners.length : nearest(view, at), pixelAt(view, at))}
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
      {corners.length > 1 && (
        <View style={styles.panel}>
          <MeasurePad subject={slab.id} measures={measures} walk even nextLabel="Done" onNext={calibrate} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
