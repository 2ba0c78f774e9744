import { useState, type ComponentType, type ReactNode } from 'react';

import { PiecesStep } from '@/app/editor/pieces-step';
import type { RouteProps, WizardStep } from '@/app/routes';
import { ReviewStep } from '@/app/send/review-step';
import { SlabStep } from '@/app/slab/slab-step';
import { WithProject } from '@/components/records/with-project';
import type { Project } from '@/lib/model/project';

import { InfoStep } from './info-step';
import { PhotosStep } from './photos-step';
import type { StepProps } from './wizard-page';

const PAGES: Record<WizardStep, ComponentType<StepProps>> = {
  info: InfoStep,
  pieces: PiecesStep,
  photos: PhotosStep,
  slab: SlabStep,
  review: ReviewStep,
};

/** A project reopens where its work stands. */
const stepFor = ({ status }: Project): WizardStep =>
  status === 'draft' || status === 'measured' ? 'pieces' : 'review';

type Props = StepProps & { asked?: WizardStep };

function Wizard({ asked, project, client }: Props): ReactNode {
  const [opening] = useState(stepFor(project));
  const StepPage = PAGES[asked ?? opening];
  return <StepPage project={project} client={client} />;
}

export function ProjectScreen({ route }: RouteProps<'Project'>): ReactNode {
  return (
    <WithProject projectId={route.params.projectId}>
      {(project, client) => (
        <Wizard key={project.id} project={project} client={client} asked={route.params.step} />
      )}
    </WithProject>
  );
}
