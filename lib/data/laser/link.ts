import { settingsChanged } from '../settings';
import type { Thunk } from '../store';
import type { LinkWatcher, Meter, Radio, Simulator, Stop } from './devices';
import {
  cautionChanged,
  linkChanged,
  linkDropped,
  meterReleased,
  radioChanged,
  readingArrived,
} from './slice';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 8000;

export const watchRadio =
  (listener?: (radio: Radio) => void): Thunk<Stop> =>
  (dispatch, _, { laser }) =>
    laser.onRadio((radio) => {
      dispatch(radioChanged(radio));
      listener?.(radio);
    });

/** Keeps a meter connected until stopped: whenever Bluetooth is on and the link is not, it tries again. */
export const holdLink =
  (meterId: string): Thunk<Stop> =>
  (dispatch, getState, { laser }) => {
    let radioOn = false;
    let current: LinkWatcher | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let delayMs = FIRST_RETRY_MS;

    const tryLater = (fault?: string): void => {
      dispatch(linkChanged({ status: 'disconnected', fault }));
      retry = setTimeout(() => void attempt(), delayMs);
      delayMs = Math.min(delayMs * 2, LONGEST_RETRY_MS);
    };
    const attempt = async (): Promise<void> => {
      const watcher: LinkWatcher = {
        onDrop: () => {
          dispatch(linkDropped());
          tryLater();
        },
        onCaution: (caution) => dispatch(cautionChanged(caution)),
      };
      current = watcher;
      dispatch(linkChanged({ ...getState().laser.link, status: 'connecting' }));
      const outcome = await laser.connect(meterId, watcher);
      if (current !== watcher) return;
      if (!outcome.ok) return tryLater(outcome.reason);
      delayMs = FIRST_RETRY_MS;
      dispatch(linkChanged({ status: 'connected' }));
    };
    const letGo = (): void => {
      current = undefined;
      clearTimeout(retry);
      laser.disconnect();
      dispatch(linkChanged({ status: 'disconnected' }));
    };

    const stopReadings = laser.onReading((reading) => dispatch(readingArrived(reading)));
    const stopRadio = dispatch(
      watchRadio((radio) => {
        if (radioOn === (radio === 'on')) return;
        radioOn = !radioOn;
        if (radioOn) void attempt();
        else letGo();
      }),
    );
    return () => {
      stopRadio();
      stopReadings();
      letGo();
      dispatch(meterReleased());
    };
  };

/** The remembered meter is the one that is kept connected. With none, it is forgotten. */
export const rememberMeter =
  (meter: Meter | undefined): Thunk =>
  (dispatch) => {
    dispatch(settingsChanged({ laserDeviceId: meter?.id, laserDeviceName: meter?.name }));
  };

/** Tells each fresh reading once, as it arrives. */
export const watchReadings =
  (listener: (mm: number) => void): Thunk<Stop> =>
  (_, __, { laser }) =>
    laser.onReading(({ distanceMm, stale }) => {
      if (!stale) listener(distanceMm);
    });

export const scanForMeters =
  (onMeter: (meter: Meter) => void, onFault: (reason: string) => void): Thunk<Stop> =>
  (_, __, { laser }) =>
    laser.scan(onMeter, onFault);

export const openBluetoothSettings =
  (): Thunk =>
  (_, __, { laser }) =>
    laser.openSettings();

/** Nothing in a release build for a phone. */
export const findSimulator =
  (): Thunk<Simulator | undefined> =>
  (_, __, { simulator }) =>
    simulator;
