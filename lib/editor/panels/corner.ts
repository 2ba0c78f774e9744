import { setTreatment, TREATMENT_RANGE } from '@/lib/drawing/edits/finishes';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import type { Treatment } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Editor, EditorField, EditorStep, Panel } from '../state';
import { edit, remember, select, take } from '../steps';
import { chain, focusOn, lengthField } from '../typing';
import { angleFields, choices, more } from './controls';

const TREATMENTS = { Sharp: undefined, Radius: 'radius', Chamfer: 'chamfer' } as const;

export function cornerPanel({ cut, lastUsed }: Editor, side: SolvedSide, landmark: Landmark): Panel {
  const { id, order, cornerTreatment } = side.segment;
  const sizeField = ({ kind, sizeMm }: Treatment): EditorField => {
    const save = (mm: number): EditorStep =>
      chain(edit(setTreatment(id, { kind, sizeMm: mm })), remember({ [`${kind}Mm`]: mm }));
    return lengthField(kind === 'radius' ? 'Radius' : 'Chamfer', sizeMm, save, TREATMENT_RANGE);
  };
  const [first, ...others] = [...(cornerTreatment ? [sizeField(cornerTreatment)] : []), ...angleFields(side)];
  const fields = [{ ...first, caption: `${landmark.name} · ${first.label}` }, ...others];
  const step = (by: number): EditorStep =>
    select({ kind: 'corner', id: around(cut.piece.segments, order, by).id });
  return {
    pad: { fields, next: step(1), previous: step(-1) },
    chips: choices('Corner', TREATMENTS, cornerTreatment?.kind, (kind) =>
      chain(edit(setTreatment(id, kind && { kind, sizeMm: lastUsed[`${kind}Mm`] })), focusOn()),
    ),
    ...more('corner', landmark, [
      {
        title: 'Angle from two legs',
        detail: 'With a tape, and the distance across',
        icon: 'triangle',
        run: take({ name: 'legs' }),
      },
      {
        title: 'Notch',
        detail: 'For a pillar, or the ears of a sill',
        icon: 'download',
        run: take({ name: 'notch' }),
      },
    ]),
  };
}
