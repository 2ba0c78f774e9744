import { fingerprint } from '@/lib/model/fingerprint';
import type { WorkingType } from '@/lib/model/quote';
import { FRESH_SETTINGS, type Settings } from '@/lib/model/settings';
import { identityOf } from '@/lib/quote/forms';
import { describeType } from '@/lib/quote/wording';
import { writeMoney } from '@/lib/units/money-display';

/** Something that both the phone and the file have, but not alike. */
export type Difference = { name: string; detail: string };

type OwnTariff = { prices: WorkingType[]; settings: Settings };
/** A single project comes without settings. */
export type FileTariff = { prices: WorkingType[]; settings?: Settings; currency: string };

/** What belongs to a phone and not to the business. Two phones with one prefix would give out the same numbers. */
const phoneSettings = ({
  laserDeviceId,
  laserDeviceName,
  quotePrefix,
  backedUpAt,
}: Settings): Partial<Settings> => ({
  laserDeviceId,
  laserDeviceName,
  quotePrefix,
  backedUpAt,
});

const sameSettings = (a: Settings, b: Settings): boolean =>
  fingerprint({ ...a, ...phoneSettings(b), lastUsed: b.lastUsed }) === fingerprint(b);

/** The phone's price for the same work, though it may have been entered there under another id. */
export function counterpartsOf(
  own: readonly WorkingType[],
  incoming: readonly WorkingType[],
): Map<string, WorkingType | undefined> {
  const known = new Map(own.flatMap((type) => [[type.id, type] as const, [identityOf(type), type] as const]));
  return new Map(incoming.map((type) => [type.id, known.get(identityOf(type)) ?? known.get(type.id)]));
}

/** The prices and settings after a restore that skips, or replaces, whatever differs. A price list has one currency. */
export function mergeTariff(
  own: OwnTariff,
  file: FileTariff,
  replace: boolean,
): OwnTariff & { differences: Difference[] } {
  const differences: Difference[] = [];
  const sameCurrency = own.settings.currency === file.currency;
  const blank = sameSettings(own.settings, FRESH_SETTINGS) && (sameCurrency || own.prices.length === 0);
  if (file.settings && !blank && !sameSettings(own.settings, file.settings))
    differences.push(
      sameCurrency
        ? { name: 'Settings', detail: 'Company, tax, terms or shop rules' }
        : {
            name: 'Settings and all prices',
            detail: `${own.settings.currency} here, ${file.currency} in the file`,
          },
    );
  const settings =
    file.settings && (blank || replace) ? { ...file.settings, ...phoneSettings(own.settings) } : own.settings;
  if (!sameCurrency)
    return { settings, prices: settings === own.settings ? own.prices : file.prices, differences };

  const counterparts = counterpartsOf(own.prices, file.prices);
  const prices = new Map(own.prices.map((type) => [type.id, type]));
  for (const type of file.prices) {
    const old = counterparts.get(type.id);
    const next = { ...type, id: old?.id ?? type.id };
    if (old && fingerprint(old) !== fingerprint(next)) {
      const [here, there] = [old, next].map(({ price }) => writeMoney(price, file.currency));
      differences.push({
        name: describeType(old),
        detail: here === there ? 'Price' : `Price: ${here} here, ${there} in the file`,
      });
    }
    if (!old || replace) prices.set(next.id, next);
  }
  return { settings, prices: [...prices.values()], differences };
}
