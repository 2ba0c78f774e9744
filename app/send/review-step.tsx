import type { ReactNode } from 'react';

import { WizardPage, type StepProps } from '@/app/project/wizard-page';

export function ReviewStep({ project }: StepProps): ReactNode {
  return (
    <WizardPage project={project} step="review">
      {null}
    </WizardPage>
  );
}
