import type { LaserDevices, LaserService, Radio, Stop } from '@/lib/data/laser/devices';

import { createBluetoothLaser } from './bluetooth-laser';
import { createSimulatedMeter } from './simulated-meter';

const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** For development builds: real meters and the simulated one in one list. */
function besideSimulated(real: LaserService): LaserDevices {
  const { laser: simulated, simulator } = createSimulatedMeter();
  const disconnect = stopAll(real.disconnect, simulated.disconnect);
  let simulatedOn = true;
  simulator.onSwitches(({ bluetoothOn }) => {
    simulatedOn = bluetoothOn;
  });

  const laser: LaserService = {
    onRadio: (listener) => {
      let radio: Radio = 'unknown';
      // An emulator has no Bluetooth, and the simulated meter needs none.
      const tell = (): void => listener(!simulatedOn ? 'off' : radio === 'absent' ? 'on' : radio);
      const stopReal = real.onRadio((next) => {
        radio = next;
        tell();
      });
      return stopAll(stopReal, simulator.onSwitches(tell));
    },
    openSettings: () => (simulatedOn ? real : simulated).openSettings(),
    scan: (onMeter, onFault) => stopAll(real.scan(onMeter, onFault), simulated.scan(onMeter, onFault)),
    connect: (id, watcher) => {
      disconnect();
      return (id === simulator.meter.id ? simulated : real).connect(id, watcher);
    },
    disconnect,
    onReading: (listener) => stopAll(real.onReading(listener), simulated.onReading(listener)),
  };
  return { laser, simulator };
}

const laser = createBluetoothLaser();

export const laserDevices: LaserDevices = __DEV__ ? besideSimulated(laser) : { laser };
