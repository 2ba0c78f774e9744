import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { framed, space } from '@/constants/theme';
import { nameKey } from '@/lib/parts/stone';

import { Tap } from './tap';
import { Words } from './words';

const MOST_SHOWN = 6;

type Props = { names: readonly string[]; typed: string; onChoose: (name: string) => void };

/** Under a text field: the known names that have what is typed so far. */
export function Suggestions({ names, typed, onChoose }: Props): ReactNode {
  const sought = nameKey(typed);
  const shown = names.filter((name) => nameKey(name) !== sought && nameKey(name).includes(sought));
  if (shown.length === 0) return null;
  return (
    <View style={styles.names}>
      {shown.slice(0, MOST_SHOWN).map((name) => (
        <Tap key={name} label={name} onPress={() => onChoose(name)} style={styles.name}>
          <Words as="control" numberOfLines={1}>
            {name}
          </Words>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: { ...framed, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 12 },
});
