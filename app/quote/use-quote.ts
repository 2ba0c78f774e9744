import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { editQuote } from '@/lib/data/quote/quoting';
import type { Project } from '@/lib/model/project';
import type { QuoteEdit } from '@/lib/quote/edits';
import { priceQuote, type PricedQuote } from '@/lib/quote/price-quote';
import type { Tariff } from '@/lib/quote/rates';

export function useTariff(): Tariff {
  const prices = useAppSelector((state) => state.prices);
  const settings = useAppSelector((state) => state.settings);
  return { prices, settings };
}

export function useQuote(project: Project): PricedQuote {
  const tariff = useTariff();
  return priceQuote(project, tariff);
}

/** Makes an edit or shows why not, and says whether it was made. */
export function useQuoteEdit(projectId: string): (edit: QuoteEdit) => boolean {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  return (edit) => report(dispatch(editQuote(projectId, edit)));
}
