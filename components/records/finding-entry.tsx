import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, tint } from '@/constants/theme';
import { isFault, wordFinding, type Finding } from '@/lib/drawing/checks/findings';

import { Button } from '../ui/button';
import { Chevron, Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Words } from '../ui/words';

export type FindingAction = { label: string; run: () => unknown };

type Props = {
  finding: Finding;
  label?: string;
  detail?: string;
  actions: FindingAction[];
  onPress: () => void;
};

const [ICON, GAP] = [20, 12];

/** A fault or a doubt in words. The row leads to its place, and what can be done about it stands beneath. */
export function FindingEntry({ finding, label, detail, actions, onPress }: Props): ReactNode {
  const sentence = wordFinding(finding);
  return (
    <View role="group" style={styles.entry}>
      <Tap
        label={label ?? sentence}
        onPress={onPress}
        style={[styles.row, actions.length === 0 && styles.alone]}
      >
        <Icon
          size={ICON}
          name={isFault(finding) ? 'alert-circle' : 'help-circle'}
          tone={isFault(finding) ? 'fault' : 'textFaint'}
        />
        <View style={styles.text}>
          <Words>{sentence}</Words>
          {detail ? (
            <Words as="detail" numberOfLines={2}>
              {detail}
            </Words>
          ) : null}
        </View>
        <Chevron />
      </Tap>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} once look="quiet" label={action.label} onPress={action.run} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: size.hairline, borderColor: tint.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingTop: GAP },
  alone: { paddingBottom: GAP },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, paddingLeft: ICON + GAP },
});
