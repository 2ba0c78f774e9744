import type { ReactNode } from 'react';

import { Choices, type Choice } from '@/components/ui/choices';
import type { Unit } from '@/lib/model/quote';
import { UNIT_NAMES } from '@/lib/units/money-display';

const UNITS: Choice<Unit>[] = (['piece', 'm', 'm2'] as const).map((value) => ({
  value,
  label: `Per ${UNIT_NAMES[value]}`,
}));

export function UnitChoices(props: { value: Unit; onChoose: (unit: Unit) => void }): ReactNode {
  return <Choices label="Unit" choices={UNITS} {...props} />;
}
