import type { SendingDevices } from '@/lib/data/sending/devices';

export const fakeSendingDevices = (): SendingDevices => ({}) as SendingDevices;
