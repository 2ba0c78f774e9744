import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WizardStep } from '@/app/routes';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Words } from '@/components/words';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';

export type StepProps = { project: Project; client: Client };

const STEPS: { step: WizardStep; title: string }[] = [
  { step: 'info', title: 'Project info' },
  { step: 'pieces', title: 'Pieces' },
  { step: 'photos', title: 'Photos' },
  { step: 'slab', title: 'Slab layout' },
  { step: 'review', title: 'Review' },
];

type Props = {
  project: Project;
  step: WizardStep;
  /** Stands in for Next on the last step. */
  finish?: ReactNode;
  actions?: ReactNode;
  body?: 'scroll' | 'list';
  children: ReactNode;
};

export function WizardPage({ project, step, finish, ...page }: Props): ReactNode {
  const navigation = useNavigation();
  const index = STEPS.findIndex((candidate) => candidate.step === step);
  const go = (by: number): void =>
    navigation.navigate('Project', { projectId: project.id, step: STEPS[index + by].step });
  return (
    <Page
      {...page}
      title={STEPS[index].title}
      caption={`${project.title} · ${project.status}`}
      bar={
        <>
          <Button label="Back" onPress={() => (index === 0 ? navigation.goBack() : go(-1))} />
          <Words as="caption" style={styles.count}>{`Step ${index + 1} of ${STEPS.length}`}</Words>
          {finish ?? <Button label="Next" look="filled" onPress={() => go(1)} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ count: { flex: 1, textAlign: 'center' } });
