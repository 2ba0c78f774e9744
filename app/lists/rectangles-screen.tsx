import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { StoneFields } from '@/components/records/stone-fields';
import { useDraft } from '@/components/records/use-draft';
import { WithProject } from '@/components/records/with-project';
import { Sheet } from '@/components/sheets/sheet';
import { SavingBox } from '@/components/ui/saving-box';
import { LIMITS } from '@/constants/limits';
import { USUAL_NAMES } from '@/lib/drawing/piece-names';
import { FRONT_POLISHED, type RectangleRow, type RectangleWork } from '@/lib/drawing/lists';
import { sizeText } from '@/lib/figure/labels/wording';
import { accept, andThen } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { stoneOf, writeStone } from '@/lib/parts/stone';
import { readCount } from '@/lib/units/count';
import { oneLine, readName } from '@/lib/units/text';

import { describeFinishes, FinishFields } from './finish-fields';
import { ListPage } from './list-page';

export function RectanglesScreen({ route: { name, params } }: RouteProps<'Rectangles'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>
      {(project) => <RectangleList project={project} draftKey={`${name}:${project.id}`} />}
    </WithProject>
  );
}

function RectangleList({ project, draftKey }: { project: Project; draftKey: string }): ReactNode {
  const draft = useDraft<RectangleWork & { rows: RectangleRow[] }>(draftKey, {
    name: USUAL_NAMES[project.kind],
    ...FRONT_POLISHED,
    rows: [],
  });
  const [open, setOpen] = useState(false);
  const { rows, name } = draft.fields;
  return (
    <>
      <ListPage
        title="List of rectangles"
        projectId={project.id}
        rows={rows}
        latest={() => ({
          noun: 'row',
          columns: [
            { key: 'lengthMm', label: 'Length' },
            { key: 'widthMm', label: 'Width' },
            { key: 'quantity', label: 'Quantity', read: (text) => readCount(text, 1, LIMITS.quantity) },
          ],
          blank: { lengthMm: 0, widthMm: 0, quantity: 1 },
          rows: draft.latest().rows,
          save: (changed) => draft.change({ rows: changed }),
        })}
        describe={({ lengthMm, widthMm, quantity }) => ({
          title: sizeText(lengthMm, widthMm),
          detail: `Quantity ${quantity}`,
        })}
        shared={[
          {
            title: `${name}: name, stone and edges`,
            detail: `${writeStone(stoneOf(draft.fields, project))} · ${describeFinishes(draft.fields)}`,
            open: () => setOpen(true),
          },
        ]}
        rectangles={() => accept(draft.latest().rows.map((row) => ({ ...draft.latest(), ...row })))}
        onAdded={draft.clear}
      />
      {open && (
        <Sheet title="For every row" onClose={() => setOpen(false)}>
          <SavingBox
            label="Name"
            value={name}
            selectTextOnFocus
            save={(typed) =>
              andThen(readName(oneLine(typed)), (read) => accept(draft.change({ name: read })))
            }
          />
          <FinishFields finishes={draft.fields} onChange={draft.change} />
          <StoneFields
            own={draft.fields}
            inherited={project}
            save={(change) => accept(draft.change(change))}
          />
        </Sheet>
      )}
    </>
  );
}
