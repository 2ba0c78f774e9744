import type { Outcome } from '@/lib/model/outcome';

export type Stop = () => void;

/** The phone's Bluetooth. `absent` is a device that has none. */
export type Radio = 'unknown' | 'on' | 'off' | 'refused' | 'absent';

export type Meter = { id: string; name: string; signalDbm?: number };

export type LaserReading = {
  deviceId: string;
  distanceMm: number;
  receivedAt: string;
  /** Sent on connecting, so perhaps measured long before. It is shown, but fills no field. */
  stale?: boolean;
};

export type LinkWatcher = {
  /** Called once, when a link that was made ends without `disconnect`. */
  onDrop: () => void;
  /** After a reading: how the meter is set that could make it wrong, or nothing if all is well. */
  onCaution: (caution: string | undefined) => void;
};

export type LaserService = {
  /** Tells the present state and each change. On iOS the first call brings up the permission question. */
  onRadio(listener: (radio: Radio) => void): Stop;
  /** Where the user can switch Bluetooth on or allow it. */
  openSettings(): void;
  scan(onMeter: (meter: Meter) => void, onFault: (reason: string) => void): Stop;
  /** Ends any other link, and resolves once the meter is ready to measure. */
  connect(id: string, watcher: LinkWatcher): Promise<Outcome<unknown>>;
  disconnect(): void;
  onReading(listener: (reading: LaserReading) => void): Stop;
};

export type SimulatorSwitches = { bluetoothOn: boolean; inRange: boolean };

/** The controls of the simulated meter. */
export type Simulator = {
  meter: Meter;
  send(distanceMm: number): void;
  set(switches: SimulatorSwitches): void;
  /** Tells the present switches and each change. */
  onSwitches(listener: (switches: SimulatorSwitches) => void): Stop;
};

export type LaserDevices = { laser: LaserService; simulator?: Simulator };
