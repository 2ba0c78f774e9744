import type { TitleCell } from '@/lib/figure/sheet/sheet-frame';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { byStone, type Part } from '@/lib/parts/part';
import { writeStone } from '@/lib/parts/stone';

import { writeDay } from '../dates';
import type { Edition } from '../edition';

export const revisionText = ({ revision }: Edition): string =>
  revision ? `Revision ${revision}` : 'Preview · not issued';

/** The title block's cells that every drawing of a job has. `parts` are those that it shows. */
export function jobCells(
  project: Project,
  client: Client,
  edition: Edition,
  parts: readonly Part[],
  sheet: string,
): TitleCell[] {
  const stones = byStone(parts);
  const stone = stones.length === 1 ? stones[0].stone : undefined;
  return [
    { caption: 'Client', text: client.name, share: 1 },
    { caption: 'Project', text: project.title, share: 1.15 },
    {
      // A long material's name is cut short, and the thickness must not go with it.
      caption: stone ? `Stone · ${writeStone({ thicknessMm: stone.thicknessMm })}` : 'Stones',
      text: stone ? (stone.material ?? 'Not given') : `${stones.length}, as marked`,
      share: 1.1,
    },
    { caption: writeDay(edition.date), text: revisionText(edition), share: 0.9 },
    { caption: sheet, text: 'Face up', share: 0.9 },
  ];
}
