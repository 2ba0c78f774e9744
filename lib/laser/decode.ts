import { isSingleLength } from './bosch';
import { profileAmong, type MeterProfile } from './profiles';

type Layout = { holdsLength: (bytes: Uint8Array) => boolean; metresAt: number };

const LAYOUTS: Record<MeterProfile['format'], Layout> = {
  bosch: { holdsLength: isSingleLength, metresAt: 7 },
  'leica-0101': { holdsLength: (bytes) => bytes.length === 4, metresAt: 0 },
  'leica-010d': { holdsLength: (bytes) => bytes.length === 20, metresAt: 0 },
};

/** The single length in a characteristic's value, in whole millimetres, or null if it holds anything else. */
export function decodeReading(characteristicUuid: string, bytes: Uint8Array): number | null {
  const profile = profileAmong([characteristicUuid]);
  const layout = profile && LAYOUTS[profile.format];
  if (!layout?.holdsLength(bytes)) return null;
  const metres = new DataView(bytes.buffer, bytes.byteOffset).getFloat32(layout.metresAt, true);
  const mm = Math.round(metres * 1000);
  return Number.isFinite(mm) && mm > 0 ? mm : null;
}
