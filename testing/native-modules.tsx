// Stand-ins for every native module, so that the real screens run under the iOS and Android presets.
import 'react-native-gesture-handler/jestSetup';

import type { Component } from 'react';

import {
  fakeMailComposer as mockMailComposer,
  fakePrint as mockPrint,
  fakeSharing as mockSharing,
  fakeViewShot as mockViewShot,
} from './fake-output';
import {
  fakeImageManipulator as mockImageManipulator,
  fakeImagePicker as mockImagePicker,
} from './fake-picker';

type Callbacks = { onLayout?: (event: object) => void; onLoad?: () => void };
type MockModule = { default: new (props: Callbacks) => Component<Callbacks> };

/** React Native's mocks never report a layout or a loaded image, and canvases and captures wait for those. */
function mockReporting(name: string): object {
  const Silent = jest.requireActual<MockModule>(`@react-native/jest-preset/jest/mocks/${name}`).default;
  class Reporting extends Silent {
    componentDidMount(): void {
      const layout = { x: 0, y: 0, width: 390, height: 400 };
      this.props.onLayout?.({ nativeEvent: { layout }, persist: () => {} });
      this.props.onLoad?.();
    }
  }
  return { __esModule: true, default: Reporting };
}

jest.mock('react-native/Libraries/Components/View/View', () => mockReporting('View'));
jest.mock('react-native/Libraries/Image/Image', () => mockReporting('Image'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
  makeMutable: (value: unknown) => ({ get: () => value, set: (next: unknown) => (value = next) }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () => {
  const { FakeStorage } = jest.requireActual('./fake-storage');
  return { __esModule: true, default: new FakeStorage() };
});
jest.mock('expo-image-picker', () => mockImagePicker);
jest.mock('expo-image-manipulator', () => mockImageManipulator);
jest.mock('expo-document-picker', () => jest.requireActual('./fake-document-picker').documentPicker);
jest.mock('expo-mail-composer', () => mockMailComposer);
jest.mock('expo-sharing', () => mockSharing);
jest.mock('expo-print', () => mockPrint);
jest.mock('react-native-view-shot', () => mockViewShot);
jest.mock('react-native-ble-plx', () => {
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  const { createFakeBle } = jest.requireActual('./fake-ble');
  const fake = createFakeBle(Platform.OS, DeviceEventEmitter.emit.bind(DeviceEventEmitter));
  NativeModules.BlePlx = fake.native;
  return { ...jest.requireActual('react-native-ble-plx'), fake };
});
// The dropdown that the app is built on reads a deprecated export, and React Native says so in every test.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: () => {} }));
