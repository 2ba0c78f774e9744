import type { ReactNode } from 'react';

import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import type { WorkingType } from '@/lib/model/quote';
import { describeType, describeUnit } from '@/lib/quote/wording';
import { writeMoney } from '@/lib/units/money-display';

type Props = {
  type: WorkingType;
  currency: string;
  /** Makes it one of several to choose from. */
  chosen?: boolean;
  aside?: ReactNode;
  onPress: () => void;
};

export function TypeEntry({ type, currency, chosen, aside, onPress }: Props): ReactNode {
  const [title, money, per] = [describeType(type), writeMoney(type.price, currency), describeUnit(type)];
  return (
    <Entry
      title={title}
      label={`${title}, ${money} ${per}`}
      detail={per}
      ticked={chosen}
      lead={chosen !== undefined && <Icon name={chosen ? 'check-circle' : 'circle'} />}
      trail={<Words as="item">{money}</Words>}
      aside={aside}
      onPress={onPress}
    />
  );
}
