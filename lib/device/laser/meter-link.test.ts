import { holdLink } from '@/lib/data/laser/link';
import { noticeOf } from '@/lib/data/laser/notice';
import { ADVANCED_DISTANCE, DISTO_D2, DISTO_D2G, GLM_50_27, GLM_50_C, SPEAKER } from '@/testing/fake-meters';
import { pass, startLaserPhone } from '@/testing/laser-phone';
import { BOSCH_HEARTBEAT, boschFrame, leica0101Frame, leica010dFrame } from '@/testing/meter-frames';

test.each([
  ['Bosch A', GLM_50_C, boschFrame],
  ['Bosch B', GLM_50_27, boschFrame],
  ['Bosch C', ADVANCED_DISTANCE, boschFrame],
  ['Leica 0101', DISTO_D2, leica0101Frame],
  ['Leica 010d', DISTO_D2G, leica010dFrame],
])('%s connects, and a reading arrives once', async (_, meter, frameOf) => {
  const { ble, store, filled, hold } = await startLaserPhone([meter]);
  await hold(meter);
  ble.press(meter, frameOf(2.345));
  await pass(0);
  expect(filled).toEqual([2345]);
  expect(store.getState().laser).toMatchObject({
    link: { status: 'connected' },
    lastReading: { deviceId: meter.id, distanceMm: 2345 },
  });
  expect(noticeOf(store.getState().laser)).toBeUndefined();
});

test('a meter that drops is told in words until it is back', async () => {
  const { ble, store, hold } = await startLaserPhone([DISTO_D2]);
  await hold(DISTO_D2);
  ble.world.inRange = [];
  ble.drop(DISTO_D2);
  await pass(30_000);
  expect(noticeOf(store.getState().laser)?.text).toMatch(/^The meter has disconnected/);
  ble.world.inRange = [DISTO_D2];
  await pass(10_000);
  expect(noticeOf(store.getState().laser)).toBeUndefined();
});

describe('a Bosch', () => {
  test.each([GLM_50_27, ADVANCED_DISTANCE])(
    'stays on through an idle hour, until it is let go',
    async (meter) => {
      const { ble, filled, hold } = await startLaserPhone([meter]);
      const letGo = await hold(meter);
      // A meter that has switched off cannot be reached again.
      ble.world.inRange = [];
      await pass(3_600_000);
      ble.press(meter, boschFrame(2.345));
      await pass(0);
      expect(filled).toEqual([2345]);
      letGo();
      await pass(1000);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test('is enabled again when the first reply is lost', async () => {
    const { ble, store, hold } = await startLaserPhone([GLM_50_C]);
    ble.world.subscribingMs = 2200;
    await hold(GLM_50_C);
    expect(store.getState().laser.link.status).toBe('connecting');
    await pass(1500);
    expect(store.getState().laser.link.status).toBe('connected');
  });

  test('that never answers is not shown as connected', async () => {
    const { ble, store, hold } = await startLaserPhone([{ ...GLM_50_C, reply: undefined }]);
    await hold(GLM_50_C);
    await pass(4000);
    expect(store.getState().laser.link).toEqual({
      status: 'disconnected',
      fault: 'The meter does not answer. Switch it off and on again.',
    });
    expect(ble.connected()).toEqual([]);
  });

  test('fills nothing with a repeat, a heartbeat, an error or an area', async () => {
    const { ble, filled, hold } = await startLaserPhone([GLM_50_27]);
    await hold(GLM_50_27);
    const frames = [
      boschFrame(0.6),
      BOSCH_HEARTBEAT,
      boschFrame(0.6),
      boschFrame(1, { mode: 63 }),
      boschFrame(1.429, { mode: 4 }),
      boschFrame(0.6, { counter: 2 }),
    ];
    for (const frame of frames) ble.press(GLM_50_27, frame);
    expect(filled).toEqual([600, 600]);
  });

  test('brings up a notice while it measures from another edge', async () => {
    const { ble, store, hold } = await startLaserPhone([GLM_50_27]);
    await hold(GLM_50_27);
    ble.press(GLM_50_27, boschFrame(0.6, { edge: 1 }));
    await pass(0);
    expect(noticeOf(store.getState().laser)?.text).toMatch(/rear edge/);
    ble.press(GLM_50_27, boschFrame(0.7));
    await pass(0);
    expect(noticeOf(store.getState().laser)).toBeUndefined();
  });
});

describe('a Leica', () => {
  test('shows the old value that it resends, and fills no field with it', async () => {
    const { ble, store, filled, hold } = await startLaserPhone([
      { ...DISTO_D2, onSubscribing: leica0101Frame(0.81) },
    ]);
    await hold(DISTO_D2);
    expect(store.getState().laser.lastReading?.distanceMm).toBe(810);
    ble.drop(DISTO_D2);
    await pass(3000);
    expect(filled).toEqual([]);
    ble.press(DISTO_D2, leica0101Frame(0.81));
    ble.press(DISTO_D2, leica0101Frame(0.81));
    expect(filled).toEqual([810, 810]);
  });

  test('brings up a notice when its display is not metric', async () => {
    const { ble, store, hold } = await startLaserPhone([{ ...DISTO_D2, unitCode: 9 }]);
    await hold(DISTO_D2);
    ble.press(DISTO_D2, leica0101Frame(0.81));
    await pass(0);
    expect(noticeOf(store.getState().laser)?.text).toMatch(/in metres/);
  });
});

describe('the link', () => {
  test('is made and enabled again after a drop, however long the meter is away', async () => {
    const { ble, store, filled, hold } = await startLaserPhone([GLM_50_C]);
    await hold(GLM_50_C);
    ble.world.inRange = [];
    ble.drop(GLM_50_C);
    expect(store.getState().laser.link.status).toBe('disconnected');
    await pass(600_000);
    expect(store.getState().laser.link.fault).toMatch(/cannot be reached/);
    ble.world.inRange = [GLM_50_C];
    await pass(10_000);
    ble.press(GLM_50_C, boschFrame(1.2));
    expect(store.getState().laser.link).toEqual({ status: 'connected' });
    expect(filled).toEqual([1200]);
  });

  test('that drops while the meter is being greeted is tried again', async () => {
    const { ble, store } = await startLaserPhone([DISTO_D2]);
    store.dispatch(holdLink(DISTO_D2.id));
    await pass(700);
    ble.drop(DISTO_D2);
    await pass(1000);
    expect(store.getState().laser.link.status).toBe('disconnected');
    await pass(3000);
    expect(store.getState().laser.link.status).toBe('connected');
  });

  test('comes back with Bluetooth', async () => {
    const { ble, store, hold } = await startLaserPhone([DISTO_D2]);
    await hold(DISTO_D2);
    ble.setState('PoweredOff');
    await pass(30_000);
    expect(store.getState().laser.link).toEqual({ status: 'disconnected' });
    ble.setState('PoweredOn');
    await pass(2000);
    expect(store.getState().laser.link.status).toBe('connected');
  });

  test.each([50, 150, 600, 2000])('ends for good when another meter is chosen after %d ms', async (ms) => {
    const { ble, store, filled, hold } = await startLaserPhone([GLM_50_C, DISTO_D2]);
    const stop = store.dispatch(holdLink(GLM_50_C.id));
    await pass(ms);
    stop();
    await hold(DISTO_D2);
    await pass(30_000);
    ble.press(GLM_50_C, boschFrame(1));
    ble.press(DISTO_D2, leica0101Frame(2));
    expect(ble.connected()).toEqual([DISTO_D2.id]);
    expect(filled).toEqual([2000]);
  });

  test('is refused to a device that is no meter', async () => {
    const { ble, store } = await startLaserPhone([SPEAKER]);
    store.dispatch(holdLink(SPEAKER.id));
    await pass(500);
    expect(store.getState().laser.link.fault).toBe('This is not a supported meter.');
    expect(ble.connected()).toEqual([]);
  });
});
