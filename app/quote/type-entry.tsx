import type { ReactNode } from 'react';

import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { useAppSelector } from '@/components/records/store-hooks';
import type { WorkingType } from '@/lib/model/quote';
import { UNIT_NAMES, writeMoney } from '@/lib/units/money-display';

type Props = { type: WorkingType; chosen?: boolean; onPress: () => void };

/** A working type of the price list, to be chosen. */
export function TypeEntry({ type: { name, price, unit }, chosen, onPress }: Props): ReactNode {
  const currency = useAppSelector((state) => state.settings.currency);
  const detail = `${writeMoney(price, currency)} per ${UNIT_NAMES[unit]}`;
  return (
    <Entry
      title={name}
      label={`${name}, ${detail}`}
      detail={detail}
      ticked={chosen}
      trail={chosen && <Icon name="check" />}
      onPress={onPress}
    />
  );
}
