import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { nameKey } from '@/lib/parts/stone';
import { offeredExtras, offeredProfiles } from '@/lib/quote/offered';

import { useAppSelector } from './store-hooks';
import { Chip } from '../ui/choices';
import { Words } from '../ui/words';

export const toggled = <Name,>(names: readonly Name[] = [], name: Name): Name[] =>
  names.includes(name) ? names.filter((other) => other !== name) : [...names, name];

type TickProps<Name> = {
  label: string;
  offered: readonly Name[];
  ticked: readonly Name[];
  onToggle: (name: Name) => void;
  /** Said when nothing is offered. */
  empty?: string;
};

/** Any number of names. One that is ticked stays on show when it is no longer offered. */
export function Ticks<Name extends string>({
  label,
  offered,
  ticked,
  onToggle,
  empty,
}: TickProps<Name>): ReactNode {
  const names = [...new Map([...offered, ...ticked].map((name) => [nameKey(name), name])).values()];
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Words as="caption" aria-hidden>
        {label}
      </Words>
      <View style={styles.chips}>
        {names.map((name) => (
          <View key={name} style={styles.chip}>
            <Chip role="checkbox" label={name} on={ticked.includes(name)} onPress={() => onToggle(name)} />
          </View>
        ))}
      </View>
      {names.length === 0 && <Words as="detail">{empty}</Words>}
    </View>
  );
}

type ExtraProps = {
  label?: string;
  names?: readonly string[];
  alongSide?: boolean;
  onToggle: (name: string) => void;
};

export function ExtraWorkChoices({
  label = 'Extra work',
  names = [],
  alongSide = false,
  onToggle,
}: ExtraProps): ReactNode {
  const prices = useAppSelector((state) => state.prices);
  const offered = offeredExtras(prices, alongSide);
  const empty = alongSide
    ? 'Add a price for “Other work”, such as a drip groove, and it is offered here.'
    : '“Other work” priced per piece or per m² is offered here. Work per metre goes on a side.';
  return <Ticks label={label} offered={offered} ticked={names} onToggle={onToggle} empty={empty} />;
}

/** One profile, or none. */
export function ProfileChoices({
  name,
  onChange,
}: {
  name?: string;
  onChange: (name?: string) => void;
}): ReactNode {
  const offered = offeredProfiles(useAppSelector((state) => state.prices));
  return (
    <Ticks
      label="Profile"
      offered={offered}
      ticked={name ? [name] : []}
      onToggle={(tapped) => onChange(tapped === name ? undefined : tapped)}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, minWidth: '22%', maxWidth: '100%' },
});
