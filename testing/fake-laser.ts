import type { LaserDevices } from '@/lib/data/laser/devices';

export const fakeLaserDevices = (): LaserDevices => ({}) as LaserDevices;
