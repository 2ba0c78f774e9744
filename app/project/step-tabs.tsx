import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WizardStep } from '@/app/routes';
import { Tap } from '@/components/ui/tap';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';

export const STEPS: { step: WizardStep; title: string; tab: string }[] = [
  { step: 'info', title: 'Project info', tab: 'Info' },
  { step: 'pieces', title: 'Pieces', tab: 'Pieces' },
  { step: 'photos', title: 'Photos', tab: 'Photos' },
  { step: 'slab', title: 'Slab layout', tab: 'Slab' },
  { step: 'review', title: 'Review', tab: 'Review' },
];

type Props = { current: number; onStep: (index: number) => void };

/** Shows how far the wizard has come, and jumps to any step. */
export function StepTabs({ current, onStep }: Props): ReactNode {
  return (
    <View role="tablist" aria-label="Steps" style={styles.tabs}>
      {STEPS.map(({ tab }, index) => (
        <Tap
          key={tab}
          role="tab"
          label={tab}
          aria-selected={index === current}
          onPress={() => onStep(index)}
          style={[styles.tab, index === current && styles.current]}
        >
          <Words
            as="caption"
            tone={index === current ? 'ink' : 'textFaint'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {tab}
          </Words>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginTop: -space.xs,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: tint.ink },
});
