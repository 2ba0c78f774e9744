import type { ReactNode } from 'react';

import { WizardPage, type StepProps } from '@/app/project/wizard-page';

export function SlabStep({ project }: StepProps): ReactNode {
  return (
    <WizardPage project={project} step="slab">
      {null}
    </WizardPage>
  );
}
