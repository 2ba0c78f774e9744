import { useState } from 'react';

import type { Simulator } from '@/lib/data/laser/devices';
import { findSimulator } from '@/lib/data/laser/link';

import { useAppDispatch, useAppSelector } from '../records/store-hooks';

/** The simulated meter's controls, where the build has them, and whether it is the remembered meter. */
export function useSimulator(): { simulator?: Simulator; paired: boolean } {
  const dispatch = useAppDispatch();
  const [simulator] = useState(() => dispatch(findSimulator()));
  const meterId = useAppSelector((state) => state.settings.laserDeviceId);
  return { simulator, paired: simulator !== undefined && simulator.meter.id === meterId };
}
