// Drives the whole app, on its real screens and device adapters, from a `.test.tsx` file.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { AppState, PermissionsAndroid, Platform, type AppStateStatus } from 'react-native';

import { openStore, Root } from '@/app/root';
import type { AppStore } from '@/lib/data/store';

import type { FakeBle } from './fake-ble';
import { resetOutput } from './fake-output';
import { resetCamera } from './fake-picker';
import type { FakeStorage } from './fake-storage';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

export const bluetooth = jest.requireMock<{ fake: FakeBle }>('react-native-ble-plx').fake;

const SAVED_WITHIN_MS = 300;
const appStateListeners = new Set<(status: AppStateStatus) => void>();

configure({ asyncUtilTimeout: 20_000 });
PermissionsAndroid.check = async () => bluetooth.world.permitted;
jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (asked) => {
  bluetooth.world.permitted = true;
  return Object.fromEntries(asked.map((permission) => [permission, 'granted'])) as never;
});
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const pause = (ms: number): Promise<void> =>
  act(() => new Promise<void>((resolve) => setTimeout(resolve, ms)));

export const button = (name: Name): Element => screen.getByRole('button', { name });

async function launch(): Promise<AppStore> {
  AppState.currentState = 'active';
  const store = openStore();
  render(<Root store={store} />);
  await screen.findByRole('heading', { name: 'Library' });
  return store;
}

/** A fresh install, open on the Library. */
export function startApp(): Promise<AppStore> {
  (AsyncStorage as unknown as FakeStorage).items.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  resetCamera();
  resetOutput();
  return launch();
}

/** Leaves for another app, is shut down there, and starts again on what was stored. */
export async function restartApp(): Promise<AppStore> {
  AppState.currentState = 'background';
  act(() => appStateListeners.forEach((listener) => listener('background')));
  await pause(SAVED_WITHIN_MS);
  screen.unmount();
  return launch();
}

async function press(role: string, name: Name): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function tap(...names: Name[]): Promise<void> {
  for (const name of names) await press('button', name);
}

export const choose = (name: Name): Promise<void> => press('radio', name);
/** A tab is a button on iOS. */
export const openTab = (name: Name): Promise<void> => press(Platform.OS === 'ios' ? 'button' : 'tab', name);
export const openStep = (name: Name): Promise<void> => press('tab', name);

export async function type(name: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(name);
  await act(async () => fireEvent.changeText(input, text));
}

/** From the Library to the Pieces step of a new project for a new client. */
export async function startProject(clientName: string): Promise<void> {
  await tap('New project');
  await type('Client name', clientName);
  await tap('Next');
  await screen.findByRole('heading', { name: 'Project info' });
  await tap('Next');
}
