import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import type { Heading, Quote } from '@/lib/model/quote';
import type { Settings } from '@/lib/model/settings';
import { writeMoney } from '@/lib/units/money-display';

import { headingOf, needsSaving, sameHeading, savedHeading } from './issue';
import type { PricedQuote } from './price-quote';
import { describeLack, describeOutOfDate } from './wording';

export type QuoteConcern = { kind: 'unsaved' | 'unpriced' | 'outOfDate' | 'no-company'; text: string };

/** What makes the total doubtful. It is put to the user before the quote is sent or accepted. */
export function lineConcerns({ lines, unpriced }: PricedQuote): QuoteConcern[] {
  const concerns: QuoteConcern[] = [
    { kind: 'unpriced', text: unpriced.map(describeLack).join(' ') },
    {
      kind: 'outOfDate',
      text: lines
        .filter(({ outOfDate }) => outOfDate)
        .map(describeOutOfDate)
        .join(' '),
    },
  ];
  return concerns.filter(({ text }) => text);
}

/** A saved quote keeps its names. Those corrected before anyone has had it, and a company's first name, belong on it. */
function lacksNames({ fixedAt, acceptedAt }: Quote, heading: Heading, today: Heading): boolean {
  if (acceptedAt) return false;
  if (!heading.company.companyName && today.company.companyName) return true;
  // A first e-mail address is entered to send the quote, and corrects nothing on it.
  const client = { ...today.client, email: heading.client.email && today.client.email };
  return !fixedAt && !sameHeading(heading, { ...today, client, company: heading.company });
}

/** Follows the news that a quote has changed. */
export const lapseOf = (quote?: Quote): string =>
  quote?.acceptedAt
    ? ` It was accepted at ${writeMoney(quote.total, quote.currency)}, and once saved it has to be accepted again.`
    : '';

type Subject = { project: Project; client: Client; settings: Settings };

/** What the user should hear before the quote is sent. If there is an `unsaved` row, their yes saves it. */
export function quoteConcerns(
  { project, client, settings }: Subject,
  priced: PricedQuote,
  now: Date,
): QuoteConcern[] {
  const { quote } = project;
  const [concerns, heading] = [lineConcerns(priced), savedHeading(project, client, settings)];
  const unsaved = needsSaving(project, priced, now)
    ? `The quote ${priced.standing === 'saved' ? 'has run out' : 'is not saved'}.`
    : quote &&
      lacksNames(quote, heading, headingOf(project, client, settings)) &&
      'A name or an address has changed since the quote was saved.';
  if (unsaved)
    concerns.unshift({
      kind: 'unsaved',
      text: `${unsaved} Its total is ${writeMoney(priced.total, priced.currency)}.${lapseOf(quote)}`,
    });
  const { companyName } = unsaved ? settings : heading.company;
  if (!companyName) concerns.push({ kind: 'no-company', text: 'The quote has no company name on it.' });
  return concerns;
}
