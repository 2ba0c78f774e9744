import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { blockage } from '@/lib/parts/cut-list';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';

import { storedLine } from './lines';
import { priceQuote, type PricedQuote, type Tariff } from './price-quote';

/** An accepted quote is an agreement, and no longer runs out. */
export const hasExpired = (quote: Quote, now: Date): boolean =>
  !quote.acceptedAt && endOfDay(quote.validUntil) < now;

export const needsSaving = (project: Project, priced: PricedQuote, now: Date): boolean =>
  !project.quote || priced.standing !== 'saved' || hasExpired(project.quote, now);

/** Fixes the lines and prices as they stand. `takeNumber` is called only for a first save that succeeds. */
export function issueQuote(
  project: Project,
  tariff: Tariff,
  now: Date,
  takeNumber: () => string,
): Outcome<Project> {
  const blocked = blockage(project);
  if (blocked) return refuse(blocked);
  const { lines, currency, taxRate, subtotal, tax, total, offer } = priceQuote(project, tariff);
  if (Number(total) < 0) return refuse('The total is below zero. Make the discount smaller.');

  const old = project.quote;
  const dates = {
    savedAt: now.toISOString(),
    validUntil: addDays(now, tariff.settings.quoteValidDays).toISOString(),
  };
  const seen = Boolean(old?.sentAt ?? old?.acceptedAt);
  const quote: Quote =
    old?.offer === offer
      ? { ...old, ...(hasExpired(old, now) && dates), stale: false }
      : {
          projectId: project.id,
          number: old?.number ?? takeNumber(),
          revision: (old?.revision ?? 1) + (seen ? 1 : 0),
          ...dates,
          ...{ currency, taxRate, subtotal, tax, total, offer },
          stale: false,
        };
  const unquoted = project.status === 'draft' || project.status === 'measured';
  return accept({
    ...project,
    quote,
    quoteLines: lines.map(storedLine),
    status: unquoted ? 'quoted' : project.status,
  });
}
