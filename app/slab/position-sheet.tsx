import type { ReactNode } from 'react';

import type { Measure } from '@/components/measure/measure-field';
import { MeasurePad } from '@/components/measure/measure-pad';
import { Sheet } from '@/components/sheets/sheet';
import { useAppDispatch } from '@/components/records/store-hooks';
import { placeStone } from '@/lib/data/project/slabs';
import type { LaidStone } from '@/lib/slab/layout';
import { andThen } from '@/lib/model/outcome';
import { readHeading, writeDegrees } from '@/lib/units/angle';
import { ANY_DISTANCE, readLength, writeMm } from '@/lib/units/length';

/** A stone's place by numbers: from the slab's left and lower edges to its nearest point, and its angle. */
export function PositionSheet({ stone, onClose }: { stone: LaidStone; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { placement, box } = stone;
  const offset = (label: string, field: 'slabX' | 'slabY', nowMm: number): Measure => ({
    label,
    value: writeMm(nowMm),
    unit: 'mm',
    enter: (typed) =>
      andThen(readLength(typed, ANY_DISTANCE), (mm) =>
        dispatch(placeStone(stone, { ...placement, [field]: placement[field] + mm - nowMm })),
      ),
  });
  const angle: Measure = {
    label: 'Angle',
    value: writeDegrees(placement.rotationDeg),
    unit: '°',
    enter: (typed) =>
      andThen(readHeading(typed), (rotationDeg) =>
        dispatch(placeStone(stone, { ...placement, rotationDeg })),
      ),
  };
  return (
    <Sheet title={`Position of ${stone.number}`} onClose={onClose}>
      <MeasurePad
        subject={stone.number}
        measures={[angle, offset('From left', 'slabX', box.minX), offset('From foot', 'slabY', box.minY)]}
        walk
        nextLabel="Done"
        onNext={onClose}
      />
    </Sheet>
  );
}
