import { writeBytes } from '@/lib/documents/file-names';
import { laidOutSlabs, layoutTroubles } from '@/lib/documents/slab';
import { wordFinding } from '@/lib/drawing/checks/findings';
import { unaddedLists } from '@/lib/drawing/lists';
import type { ListKind } from '@/lib/model/list';
import { quoteConcerns, type QuoteConcern } from '@/lib/quote/concerns';
import { quoteName } from '@/lib/quote/price-quote';

import { openDoubts } from '../project/doubts';
import type { Thunk } from '../store';
import { contentOfDrawing } from './drawing-content';
import { HEAVY_BYTES } from './items';
import { latestWith, type Source } from './source';

/** A row of the one question that comes before files leave. */
export type Concern = {
  kind: QuoteConcern['kind'] | ListKind | 'outdated' | 'doubt' | 'layout' | 'heavy';
  text: string;
};

const concerns = (kind: Concern['kind'], ...texts: (string | false | undefined)[]): Concern[] =>
  texts.flatMap((text) => (text ? { kind, text } : []));

function outdated(source: Source): Concern[] {
  const [drawing, quote] = [source.drawing && source.again?.drawing, source.quote && source.again?.quote];
  const saved = source.project.quote;
  const isLatest = drawing?.revision === latestWith(source.history, 'drawing')?.drawing?.revision;
  return concerns(
    'outdated',
    drawing &&
      !(isLatest && drawing.content === contentOfDrawing(source).content) &&
      `The drawing has changed since revision ${drawing.revision}.`,
    quote &&
      (saved?.stale || saved?.revision !== quote.revision) &&
      `The quote has changed since ${quoteName(quote)}.`,
  );
}

/** `mailedBytes` is 0 for a package that does not go by e-mail. */
export const concernsOf =
  (source: Source, mailedBytes: number): Thunk<Concern[]> =>
  (_, getState, { now }) => {
    const { items, drawing, quote, again, settings } = source;
    const cutting = items.some((item) => item.endsWith('dxf')) && drawing?.project;
    // A layout that has lost all its parts is no longer among the items, and would go missing unsaid.
    const emptied = cutting && laidOutSlabs(cutting).length === 0;
    const laidOut = (emptied || items.some((item) => item.startsWith('slab'))) && drawing?.project;
    const doubts = cutting ? openDoubts(cutting, settings, getState().prices) : [];
    return [
      ...outdated(source),
      ...(drawing || quote ? unaddedLists(source.project) : []),
      ...(quote && !again ? quoteConcerns(quote, quote.priced, now()) : []),
      ...concerns(
        'doubt',
        ...doubts.map(([{ cut, finding }]) => `${cut.piece.name}: ${wordFinding(finding)}`),
      ),
      ...(laidOut ? concerns('layout', layoutTroubles(laidOut)) : []),
      ...concerns(
        'heavy',
        mailedBytes > HEAVY_BYTES && `Some mail servers refuse a message of ${writeBytes(mailedBytes)}.`,
      ),
    ];
  };
