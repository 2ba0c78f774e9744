import type { Edition } from '@/lib/documents/edition';
import type { Parties } from '@/lib/documents/letterhead';
import { laidOutSlabs } from '@/lib/documents/slab';
import { isChecked } from '@/lib/drawing/checks/check-measure';
import { fingerprint } from '@/lib/model/fingerprint';
import type { Recipient } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import type { PartRecord } from '@/lib/model/revision';
import { partContent } from '@/lib/parts/content';
import { cutList, partsOf } from '@/lib/parts/cut-list';
import { placementOf } from '@/lib/slab/layout';
import { oneLine } from '@/lib/units/text';

export type DrawingContent = { content: string; parts: PartRecord[] };

const partRecords = (project: Project): PartRecord[] =>
  partsOf(project).map((part) => ({
    key: `${part.piece.id}/${part.key}`,
    label: oneLine(`${part.number} ${part.name}`),
    content: fingerprint([partContent(part), part.name]),
    note: part.role === 'top' && part.piece.note ? fingerprint(part.piece.note) : undefined,
  }));

/** All that production cuts from, which is what a revision of the drawing numbers. */
export function contentOfDrawing({ project, client }: Pick<Parties, 'project' | 'client'>): DrawingContent {
  const parts = partRecords(project);
  // A drawing brackets the lengths that were not measured, and says which pieces were checked.
  const certainty = cutList(project).map((cut) => [
    isChecked(cut),
    cut.outline.sides.map(({ fixed }) => fixed),
  ]);
  const placements = partsOf(project).map(placementOf);
  const layout = laidOutSlabs(project).map((slab) => [
    [slab.number, slab.stone, slab.widthMm, slab.heightMm],
    placements.map((placement) => placement?.slabPhotoId === slab.id && placement),
  ]);
  return { parts, content: fingerprint([parts, certainty, layout, client.name, project.title]) };
}

type Changes = Omit<NonNullable<Edition['replaces']>, 'revision'>;

/** Parts are matched by key, since their numbers move up when one goes. A new note changes nothing for the client. */
export function partChanges(
  earlier: readonly PartRecord[],
  later: readonly PartRecord[],
  reader: Recipient,
): Changes {
  const [before, after] = [earlier, later].map(
    (parts) =>
      new Map(
        parts.map(({ key, content, note }) => [key, reader === 'client' ? content : [content, note].join()]),
      ),
  );
  const labels = (parts: PartRecord[]): string[] => parts.map(({ label }) => label);
  const numberOf = ({ label }: PartRecord): string => label.split(' ')[0];
  const numbers = new Map(earlier.map((part) => [part.key, numberOf(part)]));
  return {
    renumbered: later.flatMap((part) => {
      const was = numbers.get(part.key);
      return was && was !== numberOf(part) ? `${numberOf(part)} was ${was}` : [];
    }),
    changed: labels(later.filter(({ key }) => before.has(key) && before.get(key) !== after.get(key))),
    added: labels(later.filter(({ key }) => !before.has(key))),
    removed: labels(earlier.filter(({ key }) => !after.has(key))),
  };
}
