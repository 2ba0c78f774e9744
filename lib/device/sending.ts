import type { SendingDevices } from '@/lib/data/sending/devices';

export const sendingDevices = {} as SendingDevices;
