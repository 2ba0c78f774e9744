import type { NewId } from '@/lib/model/fields';

import type { LaserDevices } from './laser/devices';
import type { SendingDevices } from './sending/devices';
import type { StorageDevices } from './storage/devices';

/** All that the store needs of the outside world. The root hands it the real ones, and tests hand it fakes. */
export type Devices = StorageDevices & SendingDevices & LaserDevices & { newId: NewId; now: () => Date };
