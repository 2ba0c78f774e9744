/** Asks a Bosch meter to send what it measures. It is silent until it has had this. */
export const ENABLING_COMMAND = Uint8Array.of(0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a);

const MEASUREMENT_HEADER = [0xc0, 0x55, 0x10];
const ENABLED_HEADER = [0x00, 0x10];
const PAYLOAD_BYTES = 16;
const MODE_BYTE = 3;
const SINGLE_LENGTH = 1;
const REAR_EDGE = 2;

/** CRC-8 with polynomial A6, starting from AA, high bit first. */
export function boschChecksum(bytes: Uint8Array): number {
  let sum = 0xaa;
  for (const byte of bytes) {
    sum ^= byte;
    for (let bit = 0; bit < 8; bit++) sum = ((sum << 1) ^ (sum & 0x80 ? 0xa6 : 0)) & 0xff;
  }
  return sum;
}

const isFrame = (bytes: Uint8Array, header: number[]): boolean =>
  bytes.length === header.length + PAYLOAD_BYTES + 1 &&
  header.every((byte, index) => bytes[index] === byte) &&
  boschChecksum(bytes.subarray(0, -1)) === bytes[bytes.length - 1];

export const isEnabledReply = (bytes: Uint8Array): boolean => isFrame(bytes, ENABLED_HEADER);
export const isMeasurement = (bytes: Uint8Array): boolean => isFrame(bytes, MEASUREMENT_HEADER);

/** Areas, angles, errors and mode changes share the layout, and each holds a plausible number. */
export const isSingleLength = (bytes: Uint8Array): boolean =>
  isMeasurement(bytes) && bytes[MODE_BYTE] >> 2 === SINGLE_LENGTH;

export const isFromRearEdge = (measurement: Uint8Array): boolean =>
  (measurement[MODE_BYTE] & 0b11) === REAR_EDGE;
