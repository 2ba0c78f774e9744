import { BleErrorCode, ScanMode, type BleError, type BleManager } from 'react-native-ble-plx';

import type { LaserReading, LaserService, Stop } from '@/lib/data/laser/devices';
import { meterName } from '@/lib/laser/profiles';
import { refuse } from '@/lib/model/outcome';

import { createBluetoothRadio } from './bluetooth-radio';
import { createListeners } from './listeners';
import { createMeterLink, type MeterLink } from './meter-link';

const scanFault = ({ errorCode }: BleError): string =>
  errorCode === BleErrorCode.LocationServicesDisabled
    ? 'Switch Location on. This version of Android needs it to find Bluetooth meters.'
    : 'The search for meters failed.';

/** The laser service on a phone. */
export function createBluetoothLaser(): LaserService {
  const { onRadio, openSettings, permittedManager } = createBluetoothRadio();
  const readings = createListeners<LaserReading>();
  let link: MeterLink | undefined;

  const scan: LaserService['scan'] = (onMeter, onFault): Stop => {
    let stopped = false;
    let scanner: BleManager | undefined;
    const fail = (error: BleError): void => {
      if (!stopped) onFault(scanFault(error));
    };
    const begin = async (): Promise<void> => {
      const manager = await permittedManager();
      if (stopped) return;
      scanner = manager;
      // No service filter: several meters advertise only their name.
      await scanner?.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) fail(error);
        const name = device && meterName(device.localName ?? device.name, device.serviceUUIDs ?? []);
        if (name) onMeter({ id: device.id, name, signalDbm: device.rssi ?? undefined });
      });
    };
    begin().catch(fail);
    return () => {
      stopped = true;
      scanner?.stopDeviceScan().catch(fail);
    };
  };

  return {
    onRadio,
    openSettings,
    scan,
    connect: async (id, watcher) => {
      link?.close();
      const opening = createMeterLink(id, { ...watcher, onReading: readings.tell });
      link = opening;
      const manager = await permittedManager();
      return manager ? opening.open(manager) : refuse('Bluetooth is not allowed.');
    },
    disconnect: () => link?.close(),
    onReading: readings.add,
  };
}
