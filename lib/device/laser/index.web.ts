import type { LaserDevices } from '@/lib/data/laser/devices';

import { createSimulatedMeter } from './simulated-meter';

export const laserDevices: LaserDevices = createSimulatedMeter();
