import { writeBytes } from '@/lib/documents/file-names';
import { printedHeading } from '@/lib/documents/quote-document';
import { laidOutSlabs, layoutTroubles } from '@/lib/documents/slab';
import { wordFinding } from '@/lib/drawing/checks/findings';
import { unaddedLists } from '@/lib/drawing/lists';
import type { ListKind } from '@/lib/model/list';
import type { Settings } from '@/lib/model/settings';
import { quoteConcerns, type QuoteConcern } from '@/lib/quote/concerns';
import { quoteName } from '@/lib/quote/price-quote';

import { openDoubts } from '../project/doubts';
import type { Thunk } from '../store';
import { contentOfDrawing } from './drawing-content';
import { HEAVY_BYTES } from './items';
import { latestWith, type Source } from './source';

/** A row of the one question that comes before files leave. */
export type Concern = {
  kind: QuoteConcern['kind'] | ListKind | 'outdated' | 'doubt' | 'layout' | 'heavy' | 'no-logo';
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

/** A saved quote's own, unless its PDF has been kept and is not printed again. */
function logoToPrint({ quote, history }: Source): Settings['logo'] {
  const kept = history.some(
    (entry) => entry.files.length > 0 && entry.quote && entry.quote.content === quote?.project.quote?.offer,
  );
  return quote && !kept ? printedHeading(quote, quote.priced).company.logo : undefined;
}

/** `mailedBytes` is 0 for a package that does not go by e-mail. */
export const concernsOf =
  (source: Source, mailedBytes: number): Thunk<Promise<Concern[]>> =>
  async (_, getState, { now, files }) => {
    const { items, drawing, quote, again, settings } = source;
    const cutting = items.some((item) => item.endsWith('dxf')) && drawing?.project;
    // A layout that has lost all its parts is no longer among the items, and would go missing unsaid.
    const emptied = cutting && laidOutSlabs(cutting).length === 0;
    const laidOut = (emptied || items.some((item) => item.startsWith('slab'))) && drawing?.project;
    const doubts = cutting ? openDoubts(cutting, settings, getState().prices) : [];
    const ofQuote = quote && !again ? quoteConcerns(quote, quote.priced, now()) : [];
    const unsaved = ofQuote.some(({ kind }) => kind === 'unsaved');
    const logo = unsaved ? settings.logo : logoToPrint(source);
    const logoLost = logo && !(await files.size(logo.uri));
    return [
      ...outdated(source),
      ...(drawing || quote ? unaddedLists(source.project) : []),
      ...ofQuote,
      ...concerns('no-logo', logoLost && 'The logo’s file is missing, so the quote goes without it.'),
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
