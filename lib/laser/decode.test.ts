import * as fc from 'fast-check';

import {
  BOSCH_ENABLED,
  BOSCH_HEARTBEAT,
  boschFrame,
  leica0101Frame,
  leica010dFrame,
} from '@/testing/meter-frames';

import { boschChecksum, ENABLING_COMMAND } from './bosch';
import { decodeReading } from './decode';
import { LEICA_UNIT_CHARACTERISTIC, PROFILES } from './profiles';

const { boschA, boschB, boschC, leica0101, leica010d } = PROFILES;
const bosch = (bytes: Uint8Array) => decodeReading(boschA.characteristic, bytes);

describe.each([
  ['Bosch A', boschA.characteristic, boschFrame],
  ['Bosch B', boschB.characteristic, boschFrame],
  ['Bosch C', boschC.characteristic, boschFrame],
  ['Leica 0101', leica0101.characteristic, leica0101Frame],
  ['Leica 010d', leica010d.characteristic, leica010dFrame],
])('%s', (_, uuid, frameOf) => {
  test('gives the nearest whole millimetre, also past the longest length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000 }), fc.integer({ min: -4, max: 4 }), (mm, tenths) => {
        expect(decodeReading(uuid, frameOf((mm + tenths / 10) / 1000))).toBe(mm);
      }),
    );
  });

  test.each([0, 0.0004, -1.2, NaN, Infinity])('gives nothing for %d m', (metres) => {
    expect(decodeReading(uuid, frameOf(metres))).toBeNull();
  });

  test('gives nothing for a frame that is cut short or runs on', () => {
    const frame = frameOf(2.345);
    for (let size = 0; size < frame.length; size++)
      expect(decodeReading(uuid, frame.slice(0, size))).toBeNull();
    expect(decodeReading(uuid, Uint8Array.of(...frame, 0))).toBeNull();
  });

  test('reads a view into a larger buffer, under an upper-case UUID', () => {
    const view = Uint8Array.of(7, 7, 7, ...frameOf(2.345), 7).subarray(3, -1);
    expect(decodeReading(uuid.toUpperCase(), view)).toBe(2345);
  });

  test('turns any bytes into a whole length or nothing', () => {
    const size = frameOf(1).length;
    const anyBytes = fc.oneof(
      fc.uint8Array({ maxLength: 40 }),
      fc.uint8Array({ minLength: size, maxLength: size }),
    );
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        const mm = decodeReading(uuid, bytes);
        expect(mm === null || (Number.isInteger(mm) && mm > 0)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('Bosch frames', () => {
  test('the checksum matches its known values', () => {
    expect(boschChecksum(new TextEncoder().encode('123456789'))).toBe(0xf4);
    expect(boschChecksum(ENABLING_COMMAND.subarray(0, -1))).toBe(0x1a);
    expect(Buffer.from(boschFrame(2.345)).toString('hex')).toBe('c05510060001007b1416400000000000000000ae');
  });

  test('only the single-length mode is a length, from any edge and with any flags', () => {
    for (let mode = 0; mode < 64; mode++)
      for (const edge of [0, 1, 2, 3])
        for (const flags of [0, 1, 8, 9])
          expect(bosch(boschFrame(1, { mode, edge, flags, counter: 256 }))).toBe(mode === 1 ? 1000 : null);
  });

  test('a heartbeat and a reply are no lengths', () => {
    expect([BOSCH_HEARTBEAT, BOSCH_ENABLED].map(bosch)).toEqual([null, null]);
  });

  test('any one flipped bit spoils a frame', () => {
    for (let bit = 0; bit < 20 * 8; bit++) {
      const frame = boschFrame(2.345);
      frame[bit >> 3] ^= 1 << (bit & 7);
      expect(bosch(frame)).toBeNull();
    }
  });
});

test('a tilt, a unit code or an unknown characteristic is no length', () => {
  for (const uuid of ['3ab10103-f831-4395-b29d-570977d5bf94', LEICA_UNIT_CHARACTERISTIC, 'constructor', ''])
    expect(decodeReading(uuid, leica0101Frame(1.2))).toBeNull();
  expect(decodeReading(leica010d.characteristic, leica010dFrame(0, 1.2))).toBeNull();
});
