import type { LaserDevices } from '@/lib/data/laser/devices';

import { besideSimulated } from './beside-simulated';
import { createBluetoothLaser } from './bluetooth-laser';

const laser = createBluetoothLaser();

export const laserDevices: LaserDevices = __DEV__ ? besideSimulated(laser) : { laser };
