import type { KeepingDevices } from '@/lib/data/keeping/devices';

export const keepingDevices = {} as KeepingDevices;
