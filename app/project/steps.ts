import type { WizardStep } from '@/app/routes';

export const STEPS: { step: WizardStep; title: string; tab: string }[] = [
  { step: 'info', title: 'Project info', tab: 'Info' },
  { step: 'pieces', title: 'Pieces', tab: 'Pieces' },
  { step: 'photos', title: 'Photos', tab: 'Photos' },
  { step: 'slab', title: 'Slab layout', tab: 'Slab' },
  { step: 'review', title: 'Review', tab: 'Review' },
];
