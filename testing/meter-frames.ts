import { boschChecksum } from '@/lib/laser/bosch';

const floatBytes = (value: number): number[] => {
  const view = new DataView(new ArrayBuffer(4));
  view.setFloat32(0, value, true);
  return [...new Uint8Array(view.buffer)];
};

const zeros = (count: number): number[] => Array<number>(count).fill(0);
const sealed = (bytes: number[]): Uint8Array =>
  Uint8Array.of(...bytes, boschChecksum(Uint8Array.from(bytes)));

type BoschFields = { mode?: number; edge?: number; flags?: number; counter?: number };

/** A single length from the rear edge, unless the fields say otherwise. */
export const boschFrame = (
  result: number,
  { mode = 1, edge = 2, flags = 0, counter = 1 }: BoschFields = {},
): Uint8Array =>
  sealed([
    0xc0,
    0x55,
    0x10,
    (mode << 2) | edge,
    flags,
    counter & 0xff,
    counter >> 8,
    ...floatBytes(result),
    ...zeros(8),
  ]);

export const BOSCH_ENABLED = sealed([0x00, 0x10, 0x02, ...zeros(15)]);
export const BOSCH_HEARTBEAT = sealed([0xc0, 0x11, 0x00]);

export const leica0101Frame = (metres: number): Uint8Array => Uint8Array.from(floatBytes(metres));

export const leica010dFrame = (metres: number, tilt = 0): Uint8Array =>
  Uint8Array.of(...floatBytes(metres), ...floatBytes(tilt), ...zeros(4), 9, 0, 24, 0, 0, 0, 1, 0);
