import type { ReactNode } from 'react';

import type { Measure } from '@/components/measure/measure-field';
import { MeasurePad } from '@/components/measure/measure-pad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Sheet } from '@/components/sheets/sheet';
import { placePart } from '@/lib/data/project/slabs';
import { andThen } from '@/lib/model/outcome';
import type { LaidPart } from '@/lib/slab/layout';
import { readHeading, writeDegrees } from '@/lib/units/angle';
import { ANY_DISTANCE, readLength, writeMm } from '@/lib/units/length';

/** A part's place by numbers: from the slab's left and lower edges to its nearest point, and its angle. */
export function PositionSheet({ part, onClose }: { part: LaidPart; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { placement, box } = part;
  const offset = (label: string, field: 'slabX' | 'slabY', nowMm: number): Measure => ({
    label,
    value: writeMm(nowMm),
    unit: 'mm',
    enter: (typed) =>
      andThen(readLength(typed, ANY_DISTANCE), (mm) =>
        dispatch(placePart(part, { ...placement, [field]: placement[field] + mm - nowMm })),
      ),
  });
  const angle: Measure = {
    label: 'Angle',
    value: writeDegrees(placement.rotationDeg),
    unit: '°',
    enter: (typed) =>
      andThen(readHeading(typed), (rotationDeg) => dispatch(placePart(part, { ...placement, rotationDeg }))),
  };
  return (
    <Sheet title={`Position of ${part.number}`} onClose={onClose}>
      <MeasurePad
        subject={part.number}
        measures={[angle, offset('From left', 'slabX', box.minX), offset('From foot', 'slabY', box.minY)]}
        walk
        nextLabel="Done"
        onNext={onClose}
      />
    </Sheet>
  );
}
