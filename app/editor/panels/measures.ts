import type { Measure } from '@/components/measure/measure-field';
import { degreesOf } from '@/lib/drawing/drawn';
import { clearAngle, measureAngle } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import type { Source } from '@/lib/model/fields';
import { andThen, type Outcome } from '@/lib/model/outcome';
import { readCornerAngle, writeDegrees } from '@/lib/units/angle';
import { readLength, writeMm, type LengthRange } from '@/lib/units/length';

import type { Editor } from '../use-editor';

export const lengthMeasure = (
  label: string,
  mm: number | undefined,
  save: (mm: number, source: Source) => Outcome<unknown>,
  range?: LengthRange,
): Measure => ({
  label,
  value: mm === undefined ? '' : writeMm(mm),
  unit: 'mm',
  enter: (typed, source) => andThen(readLength(typed, range), (entered) => save(entered, source)),
});

/** The angle at a side's first corner, if it has one. */
export function angleMeasures(
  editor: Editor,
  { cornerDeg, segment: { id, cornerAngle } }: SolvedSide,
): Measure[] {
  if (cornerDeg === undefined) return [];
  const value = writeDegrees(cornerAngle ? degreesOf(cornerAngle) : cornerDeg);
  return [
    {
      label: 'Angle',
      value,
      unit: '°',
      derived: !cornerAngle,
      spare: cornerAngle
        ? { label: 'Clear', onPress: () => editor.act(clearAngle(id)) }
        : { label: 'Confirm', onPress: () => editor.act(measureAngle(id, cornerDeg)) },
      enter: (typed) => andThen(readCornerAngle(typed), (degrees) => editor.apply(measureAngle(id, degrees))),
    },
  ];
}
