import type { ReactNode } from 'react';

import { WizardPage, type StepProps } from '@/app/project/wizard-page';

export function PiecesStep({ project }: StepProps): ReactNode {
  return (
    <WizardPage project={project} step="pieces">
      {null}
    </WizardPage>
  );
}
