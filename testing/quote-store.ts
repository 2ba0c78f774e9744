import type { Devices } from '@/lib/data/devices';
import { editPiece } from '@/lib/data/project/pieces';
import { saveWorkingType } from '@/lib/data/quote/price-list';
import { editQuote, saveQuote } from '@/lib/data/quote/quoting';
import { quoteDocument } from '@/lib/documents/quote-document';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import type { AppliesTo, PricedLine, Quote, WorkingType } from '@/lib/model/quote';
import { quoteConcerns, type QuoteConcern } from '@/lib/quote/concerns';
import type { QuoteEdit } from '@/lib/quote/edits';
import type { PriceEntry } from '@/lib/quote/forms';

import type { Job } from './job-file';
import { startJobStore, type JobStore } from './job-store';
import { must, rectangle } from './jobs';

/** Totals 505.08. */
const PLAIN_JOB: Job = {
  title: 'Kitchen',
  thicknessMm: 20,
  taxPercent: '22',
  prices: { straight: '20', area: '150' },
  pieces: [{ name: 'Top', outline: rectangle(3000, 600) }],
};

type QuoteStore = JobStore & {
  side: (index: number) => string;
  line: (id: string) => PricedLine | undefined;
  /** A kind's lines in a few words each. */
  linesOf: (kind: AppliesTo) => string[];
  type: (name: string) => WorkingType | undefined;
  edit: (edit: QuoteEdit) => void;
  draw: (edit: PieceEdit, piece?: number) => void;
  save: () => Quote | undefined;
  price: (
    kind: AppliesTo,
    name: string,
    price: string,
    more?: Partial<PriceEntry> & { id?: string },
  ) => WorkingType | undefined;
  concerns: () => QuoteConcern[];
  paper: () => string;
};

/** The store with a plain job, changed by these fields, and short ways to work on its quote. */
export async function startQuote(
  job: Partial<Job> = {},
  devices: Partial<Devices> = {},
): Promise<QuoteStore> {
  const store = await startJobStore({ ...PLAIN_JOB, ...job }, devices);
  const { dispatch, projectId, project, priced, getState } = store;
  const now = () => dispatch((_, __, clock) => clock.now());
  const parties = () => ({
    project: project(),
    client: getState().clients[project().clientId]!,
    settings: getState().settings,
  });
  return {
    ...store,
    side: (index: number) => project().pieces[0].segments[index].id,
    line: (id: string) => priced().lines.find((line) => line.id === id),
    linesOf: (kind) =>
      priced()
        .lines.filter(({ appliesTo }) => appliesTo === kind)
        .map(
          ({ description, quantity, unitPrice, lacks, outOfDate }) =>
            `${description}: ${quantity} × ${lacks ?? unitPrice}${outOfDate ? ', outOfDate' : ''}`,
        ),
    type: (name: string) => getState().prices.find((type) => type.name === name),
    edit: (edit: QuoteEdit) => must(dispatch(editQuote(projectId, edit))),
    draw: (edit: PieceEdit, piece = 0) =>
      must(dispatch(editPiece(projectId, project().pieces[piece].id, edit))),
    save: () => must(dispatch(saveQuote(projectId))).quote,
    price: (appliesTo, name, price, { id, ...more } = {}) =>
      dispatch(saveWorkingType({ appliesTo, name, price, unit: 'piece', ...more }, id)).value,
    concerns: () => quoteConcerns(parties(), priced(), now()),
    paper: () => quoteDocument(parties(), priced()).html,
  };
}
