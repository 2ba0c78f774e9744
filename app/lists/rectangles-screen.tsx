import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { StoneFields } from '@/components/records/stone-fields';
import { WithProject } from '@/components/records/with-project';
import { Sheet } from '@/components/sheets/sheet';
import { SavingBox } from '@/components/ui/saving-box';
import { LIMITS } from '@/constants/limits';
import { andThen } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { stoneOf, writeStone } from '@/lib/parts/stone';
import { readCount } from '@/lib/units/count';
import { sizeText } from '@/lib/units/length';
import { oneLine, readName } from '@/lib/units/text';

import { describeFinishes, FinishFields } from './finish-fields';
import { ListPage } from './list-page';
import { useList } from './use-list';

export function RectanglesScreen({ route: { params } }: RouteProps<'Rectangles'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>{(project) => <RectangleList project={project} />}</WithProject>
  );
}

function RectangleList({ project }: { project: Project }): ReactNode {
  const { list, latest, change } = useList(project, 'rectangles');
  const [open, setOpen] = useState(false);
  const { rows, name } = list;
  return (
    <>
      <ListPage
        title="List of rectangles"
        projectId={project.id}
        kind="rectangles"
        rows={rows}
        latest={() => ({
          noun: 'row',
          columns: [
            { key: 'lengthMm', label: 'Length' },
            { key: 'widthMm', label: 'Width', kept: true },
            { key: 'quantity', label: 'Quantity', read: (text) => readCount(text, 1, LIMITS.quantity) },
          ],
          blank: { lengthMm: 0, widthMm: 0, quantity: 1 },
          rows: latest().rows,
          save: (changed) => change({ rows: changed }),
        })}
        describe={({ lengthMm, widthMm, quantity }) => ({
          title: sizeText(lengthMm, widthMm),
          detail: `Quantity ${quantity}`,
        })}
        shared={[
          {
            title: `${name}: name, stone and edges`,
            detail: `${writeStone(stoneOf(list, project))} · ${describeFinishes(list)}`,
            open: () => setOpen(true),
          },
        ]}
      />
      {open && (
        <Sheet title="For every row" onClose={() => setOpen(false)}>
          <SavingBox
            label="Name"
            value={name}
            selectTextOnFocus
            save={(typed) => andThen(readName(oneLine(typed)), (read) => change({ name: read }))}
          />
          <FinishFields finishes={list} latest={latest} onChange={change} />
          <StoneFields own={list} inherited={project} save={change} />
        </Sheet>
      )}
    </>
  );
}
