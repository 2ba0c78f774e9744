import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { WithProject } from '@/components/records/with-project';
import { Sheet } from '@/components/sheets/sheet';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { FaultText } from '@/components/ui/words';
import { FRONT_POLISHED, oddStep, riserOf, treadOf, type ListedRectangle } from '@/lib/drawing/lists';
import type { ListState } from '@/lib/editor/list';
import { lengthField, saving, type Pad } from '@/lib/editor/typing';
import type { Finishes, Stair } from '@/lib/model/list';
import { accept } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { sizeText, writeMm, type LengthRange } from '@/lib/units/length';

import { describeFinishes, FinishFields } from './finish-fields';
import { ListPage } from './list-page';
import { useList } from './use-list';

// The ranges refuse a going or a rise that is typed under Tread or Riser.
const SIZES: [keyof Stair & `${string}Mm`, string, LengthRange][] = [
  ['treadThicknessMm', 'Tread', { noun: 'the tread’s thickness,', minMm: 1, maxMm: 180 }],
  ['riserThicknessMm', 'Riser', { noun: 'the riser’s thickness,', minMm: 0, maxMm: 100 }],
  ['nosingMm', 'Nosing', { noun: 'a nosing', minMm: 0, maxMm: 200 }],
  ['jointMm', 'Joint', { noun: 'a joint', minMm: 0, maxMm: 50 }],
];

/** Never broken across lines. */
const writeSize = ({ name, lengthMm, widthMm }: ListedRectangle): string =>
  `${name} ${sizeText(lengthMm, widthMm)}`.replaceAll(' ', '\u00a0');

function partsOfStep(stair: Stair, step: number): ReactNode {
  const { widthMm, goingMm, riseMm } = stair.rows[step];
  if (!(widthMm && goingMm && riseMm)) return 'Not complete';
  const [tread, riser] = [writeSize(treadOf(stair, step)), riserOf(stair, step)];
  if (stair.riserThicknessMm === 0) return tread;
  return riser.ok ? `${tread} · ${writeSize(riser.value)}` : <FaultText>{riser.reason}</FaultText>;
}

export function StairScreen({ route: { params } }: RouteProps<'Stair'>): ReactNode {
  return (
    <WithProject projectId={params.projectId}>{(project) => <StairList project={project} />}</WithProject>
  );
}

function StairList({ project }: { project: Project }): ReactNode {
  const { list: stair, latest, change } = useList(project, 'stair');
  const { treads = FRONT_POLISHED, riserOnLastTread = false } = stair;
  const [open, setOpen] = useState(false);
  const latestTreads = (): Finishes => latest().treads ?? FRONT_POLISHED;
  const sizesPad = (): Pad<ListState> => ({
    walk: true,
    even: true,
    fields: SIZES.map(([key, label, range]) =>
      lengthField(label, latest()[key], (mm) => saving(() => change({ [key]: mm })), range),
    ),
    next: () => accept({ at: latest().rows.length, typing: {} }),
  });
  const [tread, riser, nosing, joint] = SIZES.map(([key]) => writeMm(stair[key]));
  return (
    <>
      <ListPage
        title="Stair"
        projectId={project.id}
        kind="stair"
        rows={stair.rows}
        latest={() => ({
          noun: 'step',
          columns: [
            { key: 'widthMm', label: 'Width' },
            { key: 'goingMm', label: 'Going', kept: true },
            { key: 'riseMm', label: 'Rise', kept: true },
          ],
          blank: { widthMm: 0, goingMm: 0, riseMm: 0 },
          rows: latest().rows,
          save: (rows) => change({ rows }),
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
        footer={
          stair.riserThicknessMm > 0 && (
            <Entry
              title="A riser stands on the last tread"
              detail="When a winder or a landing follows"
              ticked={riserOnLastTread}
              lead={<Icon name={riserOnLastTread ? 'check-square' : 'square'} />}
              onPress={() => change({ riserOnLastTread: !riserOnLastTread })}
            />
          )
        }
        doubt={() => oddStep(latest())}
      />
      {open && (
        <Sheet title="For every tread" onClose={() => setOpen(false)}>
          <FinishFields
            finishes={treads}
            latest={latestTreads}
            onChange={(finishes) => change({ treads: { ...latestTreads(), ...finishes } })}
          />
        </Sheet>
      )}
    </>
  );
}
