import { setTreatment, TREATMENT_RANGE } from '@/lib/drawing/edits/finishes';
import { addCornerNotch } from '@/lib/drawing/edits/notches';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';
import type { Treatment } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Action, Editor, EditorField, EditorStep, Panel } from '../state';
import { edit, remember, select, take } from '../steps';
import { chain, focusOn, lengthField } from '../typing';
import { angleFields, choices, more } from './controls';
import { reopenNotch } from './notch';
import { addAndSelect } from './station';

const TREATMENTS = { Sharp: undefined, Radius: 'radius', Chamfer: 'chamfer' } as const;

export function cornerPanel({ cut, lastUsed }: Editor, side: SolvedSide, landmark: Landmark): Panel {
  const { id, cornerTreatment } = side.segment;
  const { edges, notches } = cut.notched;
  const sizeField = (kind: Treatment['kind'], sizeMm?: number): EditorField => {
    const save = (mm: number): EditorStep =>
      chain(edit(setTreatment(id, { kind, sizeMm: mm })), remember({ [`${kind}Mm`]: mm }));
    return {
      ...lengthField(kind === 'radius' ? 'Radius' : 'Chamfer', sizeMm, save, TREATMENT_RANGE),
      placeholder: 'None',
    };
  };
  // A notch's corners have no angle to measure.
  const [first = sizeField('radius'), ...others] = [
    ...(cornerTreatment ? [sizeField(cornerTreatment.kind, cornerTreatment.sizeMm)] : []),
    ...(side.whole ? [] : angleFields(side)),
  ];
  const fields = [{ ...first, caption: `${landmark.name} · ${first.label}` }, ...others];
  const step = (by: number): EditorStep =>
    select({ kind: 'corner', id: around(edges, edges.indexOf(sideById(edges, id)), by).segment.id });
  const placed = notches.find(
    ({ notch }) =>
      (notch.kind === 'corner' && notch.sideId === id) || notch.edges.some((edge) => edge.id === id),
  );
  const legs: Action = {
    title: 'Angle from two legs',
    detail: 'With a tape, and the distance across',
    icon: 'triangle',
    run: take({ name: 'legs' }),
  };
  const notch: Action = placed
    ? reopenNotch(placed)
    : {
        title: 'Notch',
        detail: 'For a pillar, or the ears of a sill',
        icon: 'download',
        run: addAndSelect('notch', addCornerNotch(id)),
      };
  return {
    pad: { fields, next: step(1), previous: step(-1) },
    chips: choices('Corner', TREATMENTS, cornerTreatment?.kind, (kind) =>
      chain(edit(setTreatment(id, kind && { kind, sizeMm: lastUsed[`${kind}Mm`] })), focusOn()),
    ),
    ...more('corner', landmark, side.whole ? [notch] : [legs, notch]),
  };
}
