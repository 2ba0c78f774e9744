import { migrateDeliveries } from './format-2/deliveries';
import { migratePieces } from './format-2/pieces';
import { migrateLetterhead, migrateQuote } from './format-2/quote';
import { migrateSeams } from './format-2/seams';
import { migrateSlabs } from './format-2/slabs';

type Fields = Record<string, unknown>;

/** Pure conversions to the next format, by kind of document. One that throws marks its document as damaged. */
type Step = Record<string, ((value: never) => unknown) | undefined>;

/** The first step takes format 1 to format 2. Nothing outside this folder knows an old format. */
const STEPS: Step[] = [
  {
    project: (project: Fields) =>
      migrateDeliveries(migrateQuote(migrateSlabs(migrateSeams(migratePieces(project))))),
    settings: migrateLetterhead,
    head: ({ loose, surveyed, ...rest }: Fields) => ({
      ...rest,
      pendingFiles: loose,
      allPagesRead: surveyed,
    }),
  },
];

export const FORMAT = STEPS.length + 1;

/** Brings a document to today's format. Its kind is its key up to the first colon. */
export function migrate(key: string, format: number, value: unknown): unknown {
  const [kind] = key.split(':');
  return STEPS.slice(format - 1).reduce((old, step) => step[kind]?.(old as never) ?? old, value);
}
