import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useDraft } from '@/components/records/use-draft';
import { Sheet } from '@/components/sheets/sheet';
import { FaultText } from '@/components/ui/words';
import { THICKNESS_RANGE } from '@/lib/drawing/edits/piece-work';
import {
  FRONT_POLISHED,
  riserOf,
  stairRectangles,
  treadOf,
  type ListedRectangle,
  type Stair,
  type StairSizes,
} from '@/lib/drawing/lists';
import type { ListState } from '@/lib/editor/list';
import { lengthField, saving, type Pad } from '@/lib/editor/typing';
import { sizeText } from '@/lib/figure/labels/wording';
import { accept } from '@/lib/model/outcome';
import { writeMm, type LengthRange } from '@/lib/units/length';

import { describeFinishes, FinishFields } from './finish-fields';
import { ListPage } from './list-page';

const USUAL: Stair = { treadThicknessMm: 30, riserThicknessMm: 20, nosingMm: 30, jointMm: 2, rows: [] };

const SIZES: [keyof StairSizes, string, LengthRange][] = [
  ['treadThicknessMm', 'Tread', THICKNESS_RANGE],
  ['riserThicknessMm', 'Riser', { ...THICKNESS_RANGE, minMm: 0 }],
  ['nosingMm', 'Nosing', { noun: 'a nosing', minMm: 0, maxMm: 200 }],
  ['jointMm', 'Joint', { noun: 'a joint', minMm: 0, maxMm: 50 }],
];

const writeSize = ({ name, lengthMm, widthMm }: ListedRectangle): string =>
  `${name} ${sizeText(lengthMm, widthMm)}`;

function partsOfStep(stair: Stair, step: number): ReactNode {
  const { widthMm, goingMm, riseMm } = stair.rows[step];
  if (!(widthMm && goingMm && riseMm)) return 'Not complete';
  const [tread, riser] = [writeSize(treadOf(stair, step)), riserOf(stair, step)];
  if (stair.riserThicknessMm === 0) return tread;
  return riser.ok ? `${tread} · ${writeSize(riser.value)}` : <FaultText>{riser.reason}</FaultText>;
}

export function StairScreen({
  route: {
    name,
    params: { projectId },
  },
}: RouteProps<'Stair'>): ReactNode {
  const draft = useDraft(`${name}:${projectId}`, USUAL);
  const stair = draft.fields;
  const { treads = FRONT_POLISHED } = stair;
  const [open, setOpen] = useState(false);
  const sizesPad = (): Pad<ListState> => ({
    walk: true,
    even: true,
    fields: SIZES.map(([key, label, range]) =>
      lengthField(label, draft.latest()[key], (mm) => saving(() => draft.change({ [key]: mm })), range),
    ),
    next: () => accept({ at: draft.latest().rows.length, typing: {} }),
  });
  const [tread, riser, nosing, joint] = SIZES.map(([key]) => writeMm(stair[key]));
  return (
    <>
      <ListPage
        title="Stair"
        projectId={projectId}
        rows={stair.rows}
        latest={() => ({
          noun: 'step',
          columns: [
            { key: 'widthMm', label: 'Width' },
            { key: 'goingMm', label: 'Going' },
            { key: 'riseMm', label: 'Rise' },
          ],
          blank: { widthMm: 0, goingMm: 0, riseMm: 0 },
          rows: draft.latest().rows,
          save: (rows) => draft.change({ rows }),
        })}
        describe={({ widthMm, goingMm, riseMm }, step) => ({
          title: `${writeMm(widthMm)} · going ${writeMm(goingMm)} · rise ${writeMm(riseMm)}`,
          detail: partsOfStep(stair, step),
        })}
        shared={[
          {
            title: `Treads ${tread} mm thick, ${stair.riserThicknessMm ? `risers ${riser}` : 'no risers'}`,
            detail: `Nosing ${nosing}, joint ${joint}. List the steps from the bottom. The going is from nosing to nosing, the rise from tread top to tread top.`,
            pad: sizesPad,
          },
          { title: 'Edges of the treads', detail: describeFinishes(treads), open: () => setOpen(true) },
        ]}
        rectangles={() => stairRectangles(draft.latest())}
        onAdded={draft.clear}
      />
      {open && (
        <Sheet title="For every tread" onClose={() => setOpen(false)}>
          <FinishFields
            finishes={treads}
            onChange={(change) => draft.change({ treads: { ...treads, ...change } })}
          />
        </Sheet>
      )}
    </>
  );
}
