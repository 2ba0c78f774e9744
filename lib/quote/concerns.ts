import type { Project } from '@/lib/model/project';
import { writeMoney } from '@/lib/units/money-display';

import { needsSaving } from './issue';
import type { PricedQuote } from './price-quote';

export type QuoteConcern = { kind: 'unsaved' | 'unpriced' | 'outrun' | 'no-company'; text: string };

/** What the user should hear before the quote is sent. */
export function quoteConcerns(project: Project, priced: PricedQuote, now: Date): QuoteConcern[] {
  const concerns: QuoteConcern[] = [];
  const unpriced = priced.unpriced.map(({ description }) => description).join(', ');
  const total = writeMoney(priced.total, priced.currency);
  if (needsSaving(project, priced, now))
    concerns.push({ kind: 'unsaved', text: `The quote is not saved. Its total is ${total}.` });
  if (unpriced) concerns.push({ kind: 'unpriced', text: `The quote has no price for: ${unpriced}.` });
  return concerns;
}
