import type { ReactNode } from 'react';

import { NumberPad } from '@/components/measure/number-pad';
import { useKeypad } from '@/components/measure/use-keypad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Sheet } from '@/components/sheets/sheet';
import { placePart } from '@/lib/data/project/slabs';
import { entering, lengthField, saving, type NumberField, type Step, type Typed } from '@/lib/editor/typing';
import type { Placement } from '@/lib/model/piece';
import { isCalibrated } from '@/lib/model/slab';
import { partsOf } from '@/lib/parts/cut-list';
import { layoutOf, type LaidPart } from '@/lib/slab/layout';
import { readHeading, writeDegrees } from '@/lib/units/angle';
import { ANY_DISTANCE } from '@/lib/units/length';

/** A part's place by numbers: from the slab's left and lower edges to its nearest point, and its angle. */
export function PositionSheet({ part, onClose }: { part: LaidPart; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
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
        saving(() => dispatch(placePart(part, { ...placement, ...patch })));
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
