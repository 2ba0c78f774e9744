import { Platform } from 'react-native';

import { findSimulator, holdLink, openBluetoothSettings, watchRadio } from '@/lib/data/laser/link';
import { noticeOf } from '@/lib/data/laser/notice';
import { DISTO_D2, GLM_50_27, GLM_50_C, SPEAKER } from '@/testing/fake-meters';
import { pass, startLaserPhone } from '@/testing/laser-phone';
import { leica0101Frame } from '@/testing/meter-frames';

const android = Platform.OS === 'android';

test('starting the app leaves Bluetooth alone', async () => {
  const { ble, requests } = await startLaserPhone([GLM_50_C]);
  await pass(1000);
  expect(ble.world.started).toBe(false);
  expect(requests).toEqual([]);
});

test('Bluetooth being off is noticed without a meter or a request, and links to settings', async () => {
  const { ble, store, requests, openedSettings } = await startLaserPhone([]);
  ble.setState('PoweredOff');
  store.dispatch(watchRadio());
  await pass(0);
  expect(noticeOf(store.getState().laser)?.text).toBe('Laser unavailable: Bluetooth is off.');
  expect(requests).toEqual([]);
  store.dispatch(openBluetoothSettings());
  expect(openedSettings).toEqual([android ? 'android.settings.BLUETOOTH_SETTINGS' : 'app']);
});

test('a scan lists meters by name or service, and nothing else', async () => {
  const { ble, scan } = await startLaserPhone([GLM_50_C, SPEAKER, GLM_50_27]);
  const { meters, stop } = await scan();
  expect(meters).toEqual([
    { id: GLM_50_C.id, name: 'Bosch GLM50C x1234', signalDbm: -60 },
    { id: GLM_50_27.id, name: 'Bosch laser', signalDbm: -60 },
  ]);
  stop();
  expect(ble.world.scanning).toBe(false);
});

test('a refusal is shown and not asked about again, and the meter connects once it is lifted', async () => {
  const phone = await startLaserPhone([DISTO_D2], { allows: false });
  const { ble, store } = phone;
  if (!android) ble.setState('Unauthorized');
  await phone.hold(DISTO_D2);
  await pass(60_000);
  expect(noticeOf(store.getState().laser)?.text).toBe('Laser unavailable: Bluetooth is not allowed.');
  expect(phone.requests).toHaveLength(android ? 1 : 0);
  store.dispatch(openBluetoothSettings());
  expect(phone.openedSettings).toEqual(['app']);

  ble.world.permitted = true;
  if (!android) ble.setState('PoweredOn');
  phone.returnToApp();
  await pass(2000);
  expect(store.getState().laser).toMatchObject({ radio: 'on', link: { status: 'connected' } });
});

if (android) {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API %d is asked once for its permissions', async (androidVersion, permissions) => {
    const { store, requests, scan } = await startLaserPhone([DISTO_D2], { androidVersion });
    store.dispatch(holdLink(DISTO_D2.id));
    const { meters } = await scan();
    expect(requests).toEqual([permissions]);
    expect(meters).toHaveLength(1);
  });

  test('a scan that needs Location says so', async () => {
    const { ble, scan } = await startLaserPhone([DISTO_D2], { androidVersion: 30 });
    ble.world.locationOn = false;
    expect((await scan()).faults).toEqual([expect.stringContaining('Switch Location on')]);
  });
}

describe('the simulated meter', () => {
  test('is not in a release build', async () => {
    const { store, scan } = await startLaserPhone([]);
    expect(store.dispatch(findSimulator())).toBeUndefined();
    expect((await scan()).meters).toEqual([]);
  });

  test('works beside real ones in a development build', async () => {
    const { ble, store, filled, scan, hold } = await startLaserPhone([DISTO_D2], { development: true });
    const simulator = store.dispatch(findSimulator())!;
    expect((await scan()).meters.map(({ name }) => name)).toEqual(['Simulated meter', 'DISTO D2 1234']);
    const stop = await hold(simulator.meter);
    simulator.send(2345);
    simulator.set({ bluetoothOn: false, inRange: true });
    expect(store.getState().laser).toMatchObject({ radio: 'off', link: { status: 'disconnected' } });
    store.dispatch(openBluetoothSettings());
    stop();

    await hold(DISTO_D2);
    simulator.send(1);
    ble.press(DISTO_D2, leica0101Frame(0.6));
    expect(filled).toEqual([2345, 600]);
  });
});
