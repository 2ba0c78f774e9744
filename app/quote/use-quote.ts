import { useAppSelector } from '@/components/records/store-hooks';
import type { Project } from '@/lib/model/project';
import { priceQuote, type PricedQuote, type Tariff } from '@/lib/quote/price-quote';

export function useTariff(): Tariff {
  const prices = useAppSelector((state) => state.prices);
  const settings = useAppSelector((state) => state.settings);
  return { prices, settings };
}

export function useQuote(project: Project): PricedQuote {
  const tariff = useTariff();
  return priceQuote(project, tariff);
}
