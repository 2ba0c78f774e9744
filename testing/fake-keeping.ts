import type { KeepingDevices } from '@/lib/data/keeping/devices';

export const fakeKeepingDevices = (): KeepingDevices => ({}) as KeepingDevices;
