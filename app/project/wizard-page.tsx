import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WizardStep } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';

import { STEPS, StepTabs } from './step-tabs';

export type StepProps = { project: Project; client: Client };

type Props = {
  project: Project;
  step: WizardStep;
  /** Stands in for Next on the last step. */
  lastButton?: ReactNode;
  actions?: ReactNode;
  body?: 'scroll' | 'list';
  children: ReactNode;
};

export function WizardPage({ project, step, lastButton, ...page }: Props): ReactNode {
  const navigation = useNavigation();
  const index = STEPS.findIndex((candidate) => candidate.step === step);
  const go = (to: number): void =>
    navigation.navigate('Project', { projectId: project.id, step: STEPS[to].step });
  return (
    <Page
      {...page}
      title={STEPS[index].title}
      caption={`${project.title} · ${project.status}`}
      tabs={<StepTabs current={index} onStep={go} />}
      bar={
        <>
          <Button label="Back" onPress={() => (index === 0 ? navigation.goBack() : go(index - 1))} />
          <Words
            as="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.count}
          >{`Step ${index + 1} of ${STEPS.length}`}</Words>
          {lastButton ?? <Button label="Next" look="filled" onPress={() => go(index + 1)} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ count: { flex: 1, textAlign: 'center', letterSpacing: 0.6 } });
