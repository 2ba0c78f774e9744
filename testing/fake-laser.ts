import type { LaserDevices } from '@/lib/data/laser/devices';
import { createSimulatedMeter } from '@/lib/device/laser/simulated-meter';

export const fakeLaserDevices = (): Required<LaserDevices> => createSimulatedMeter();
