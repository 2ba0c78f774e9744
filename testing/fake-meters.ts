import { BOSCH_ENABLED } from './meter-frames';

/** A Bluetooth device as its owners describe it. The UUIDs are spelt out again, so that a typo in the app's shows. */
export type FakeMeter = {
  id: string;
  name: string | null;
  service: string;
  advertisesService: boolean;
  /** Readings are sent on the first. */
  characteristics: string[];
  /** The one kind of write that it takes. A meter that takes one is silent until it has been enabled. */
  takes?: 'with response' | 'without response';
  /** Its answer to the enabling command. A meter that has hung gives none. */
  reply?: Uint8Array;
  onSubscribing?: Uint8Array;
  unitCode?: number;
};

const leica = (short: string): string => `3ab1${short}-f831-4395-b29d-570977d5bf94`;

export const GLM_50_C: FakeMeter = {
  id: 'AA:00:00:00:00:01',
  name: 'Bosch GLM50C x1234',
  service: '00005301-0000-0041-5253-534f46540000',
  advertisesService: false,
  characteristics: ['00004301-0000-0041-5253-534f46540000'],
  takes: 'with response',
  reply: BOSCH_ENABLED,
};

export const GLM_50_27: FakeMeter = {
  ...GLM_50_C,
  id: 'AA:00:00:00:00:02',
  name: null,
  service: '02a6c0d0-0451-4000-b000-fb3210111989',
  advertisesService: true,
  characteristics: ['02a6c0d1-0451-4000-b000-fb3210111989'],
};

export const ADVANCED_DISTANCE: FakeMeter = {
  id: 'AA:00:00:00:00:03',
  name: 'AD 50C x9115',
  service: '0000fde8-0000-1000-8000-00805f9b34fb',
  advertisesService: true,
  characteristics: ['02a6c0d2-0451-4000-b000-fb3210111989'],
  takes: 'without response',
  reply: BOSCH_ENABLED,
  onSubscribing: new Uint8Array(17).fill(0x40),
};

export const DISTO_D2: FakeMeter = {
  id: 'AA:00:00:00:00:04',
  name: 'DISTO D2 1234',
  service: leica('0100'),
  advertisesService: true,
  characteristics: [leica('0101'), leica('0102')],
  unitCode: 0,
};

export const DISTO_D2G: FakeMeter = {
  ...DISTO_D2,
  id: 'AA:00:00:00:00:05',
  name: 'DISTO D2G 773032',
  characteristics: [leica('010d')],
};

export const SPEAKER: FakeMeter = {
  id: 'AA:00:00:00:00:06',
  name: 'Kitchen speaker',
  service: '0000fff0-0000-1000-8000-00805f9b34fb',
  advertisesService: true,
  characteristics: ['0000fff1-0000-1000-8000-00805f9b34fb'],
};
