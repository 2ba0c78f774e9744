import type { LaserDevices } from '@/lib/data/laser/devices';

export const laserDevices = {} as LaserDevices;
