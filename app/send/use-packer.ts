import { useState } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { createPacker, type Packer } from '@/lib/data/sending/packer';

/** A packer for as long as the screen is open, with what it is doing now. */
export function usePacker(projectId: string): { packer: Packer; progress?: string } {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<string>();
  const [packer] = useState(() => dispatch(createPacker(projectId, setStep)));
  return { packer, progress: step && `Making ${step}…` };
}
