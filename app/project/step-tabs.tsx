import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WizardStep } from '@/app/routes';
import { Tap } from '@/components/tap';
import { Words } from '@/components/words';
import { size, space, tint } from '@/constants/theme';

const TABS: [WizardStep, string][] = [
  ['info', 'Info'],
  ['pieces', 'Pieces'],
  ['photos', 'Photos'],
  ['slab', 'Slab'],
  ['review', 'Review'],
];

/** Shows how far the wizard has come, and jumps to any step. */
export function StepTabs({
  step,
  onStep,
}: {
  step: WizardStep;
  onStep: (step: WizardStep) => void;
}): ReactNode {
  const current = TABS.findIndex(([value]) => value === step);
  return (
    <View role="tablist" aria-label="Steps" style={styles.tabs}>
      {TABS.map(([value, label], index) => (
        <Tap
          key={value}
          role="tab"
          label={label}
          aria-selected={index === current}
          onPress={() => onStep(value)}
          style={styles.tab}
        >
          <Words
            as="caption"
            tone={index === current ? 'ink' : 'textFaint'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Words>
          <View
            style={[styles.rule, index < current && styles.passed, index === current && styles.current]}
          />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: space.xs,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6, paddingBottom: space.xs },
  rule: { alignSelf: 'stretch', height: 3, borderRadius: 2, backgroundColor: tint.hairline },
  passed: { backgroundColor: tint.washDeep },
  current: { backgroundColor: tint.ink },
});
