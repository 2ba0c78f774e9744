import type { Radio } from './devices';
import type { LaserState } from './slice';

type Notice = { text: string; fault: boolean; curedInSettings: boolean };

const UNAVAILABLE: Partial<Record<Radio, string>> = {
  off: 'Bluetooth is off.',
  refused: 'Bluetooth is not allowed.',
  absent: 'this device has no Bluetooth.',
};

/** What someone who is about to measure should be told of the laser. */
export function noticeOf({ radio, link, dropped, caution }: LaserState): Notice | undefined {
  const cause = UNAVAILABLE[radio];
  if (cause)
    return { text: `Laser unavailable: ${cause}`, fault: false, curedInSettings: radio !== 'absent' };
  if (dropped)
    return {
      text: 'The meter has disconnected. Switch it on, or type the length.',
      fault: false,
      curedInSettings: false,
    };
  return caution && link.status === 'connected'
    ? { text: caution, fault: true, curedInSettings: false }
    : undefined;
}
