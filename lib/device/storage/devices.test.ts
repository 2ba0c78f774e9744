import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { saveClient } from '@/lib/data/library/clients';
import { addPhotos } from '@/lib/data/project/photos';
import { createProject } from '@/lib/data/project/projects';
import { CAMERA_REFUSED } from '@/lib/data/storage/devices';
import { deleteRecord, flushSaves, openRecord } from '@/lib/data/storage/library';
import {
  camera,
  fakeImageManipulator as mockManipulator,
  fakeImagePicker as mockPicker,
  pickerResult,
  resetCamera,
} from '@/testing/fake-picker';
import type { FakeStorage } from '@/testing/fake-storage';
import { must } from '@/testing/jobs';
import { startTestStore } from '@/testing/test-store';

import { storageDevices } from './devices';

jest.mock('expo-image-picker', () => mockPicker);
jest.mock('expo-image-manipulator', () => mockManipulator);
jest.mock('@react-native-async-storage/async-storage', () => {
  const { FakeStorage } = jest.requireActual('@/testing/fake-storage');
  return { __esModule: true, default: new FakeStorage() };
});

const { photos } = storageDevices;

beforeEach(resetCamera);

test('the camera is asked for before it is opened, and the time of the photo is kept', async () => {
  expect(must(await photos.pick('camera', 5))).toEqual([
    { uri: expect.any(String), takenAt: new Date(2026, 11, 24, 10, 30).toISOString() },
  ]);
});

test('a refused camera is explained, and the library needs no permission', async () => {
  camera.allowCamera = false;
  expect(await photos.pick('camera', 1)).toEqual({ ok: false, reason: CAMERA_REFUSED });
  const picked = must(await photos.pick('library', 7));
  expect(picked).toHaveLength(7);
  expect(picked[1].takenAt).toBeUndefined();
});

test.each(['camera', 'library'] as const)('cancelling the %s gives no photo and no fault', async (source) => {
  camera.cancel = true;
  expect(await photos.pick(source, 1)).toEqual({ ok: true, value: [] });
});

test('only Android has a pending photo, and gives it once', async () => {
  camera.pending = pickerResult(1);
  expect(await photos.recover()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(await photos.recover()).toEqual([]);
  camera.pending = { code: 'E_FAILED', message: 'No result' };
  expect(await photos.recover()).toEqual([]);
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
])(
  'a photo of %i × %i becomes a JPEG of %i × %i, and leaves nothing behind',
  async (width, height, widthPx, heightPx) => {
    camera.size = { width, height };
    const { bytes, ...size } = await photos.encode('file:///photo.heic', 2048);
    expect(size).toEqual({ widthPx, heightPx });
    expect(Buffer.from(bytes).toString()).toBe(`jpeg ${widthPx}x${heightPx}`);
    expect(camera.held).toBe(0);
    expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
  },
);

test('a file that is no image is rejected, and its memory released', async () => {
  await expect(photos.encode('file:///notes.txt', 2048)).rejects.toThrow();
  expect(camera.held).toBe(0);
});

test('on the phone’s adapters, a project and its photo survive a restart and go with their client', async () => {
  const first = await startTestStore(storageDevices);
  const client = must(first.dispatch(saveClient({ name: 'Rossi' })));
  const { id } = must(first.dispatch(createProject(client.id)));
  must(await first.dispatch(addPhotos(id, 'camera')));
  await first.dispatch(flushSaves());

  const { dispatch } = await startTestStore(storageDevices);
  const file = new File(Paths.document, must(await dispatch(openRecord('projects', id))).photos[0].uri);
  expect(await file.text()).toBe('jpeg 2048x1536');
  must(await dispatch(deleteRecord('clients', client.id)));
  expect(file.parentDirectory.exists).toBe(false);
  expect([...(AsyncStorage as unknown as FakeStorage).items.values()].join()).not.toContain(id);
});
