import { must } from '@/testing/jobs';
import type { Phone } from '@/testing/phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';

import { addPhotos, captionPhoto, movePhoto } from './photos';
import { startSketch } from '../sketch/sketching';
import { flushSaves } from '../storage/library';

const photosOf = ({ store }: Phone, id: string) => store.getState().projects[id]!.photos;

test('a photo is stored as re-encoded, with the time at which it was taken', async () => {
  const { phone, kitchen } = await phoneInUse();
  phone.devices.photos.offered = [{ uri: 'file:///a.heic', takenAt: '2026-12-24T10:00:00.000Z' }];
  must(await phone.dispatch(addPhotos(kitchen, 'library')));
  expect(photosOf(phone, kitchen)[1]).toMatchObject({
    uri: expect.stringMatching(`^projects/${kitchen}/.+\\.jpg$`),
    widthPx: 2048,
    heightPx: 1536,
    takenAt: '2026-12-24T10:00:00.000Z',
  });
});

test('with the camera refused, the library still works; cancelling adds nothing', async () => {
  const { phone, kitchen } = await phoneInUse();
  phone.devices.photos.refused.add('camera');
  expect((await phone.dispatch(addPhotos(kitchen, 'camera'))).ok).toBe(false);
  must(await phone.dispatch(addPhotos(kitchen, 'library')));
  phone.devices.photos.offered = [];
  must(await phone.dispatch(addPhotos(kitchen, 'library')));
  expect(photosOf(phone, kitchen)).toHaveLength(2);
});

test('one unreadable file does not stop the others, and the hundredth photo is the last', async () => {
  const { phone, kitchen } = await phoneInUse();
  phone.devices.photos.offered = Array.from({ length: 120 }, (_, at) => ({
    uri: `file:///${at}.${at ? 'jpg' : 'txt'}`,
  }));
  const add = () => phone.dispatch(addPhotos(kitchen, 'library'));
  expect(await add()).toMatchObject({ reason: expect.stringContaining('98 of 99 photos added') });
  phone.devices.photos.offered.shift();
  must(await add());
  expect(await add()).toMatchObject({ reason: expect.stringContaining('up to 100 photos') });
  expect((await wholeContents(phone)).projects[0].photos).toHaveLength(100);
});

test('captions and order change neither the status nor the drawing’s revision', async () => {
  const { phone, kitchen } = await phoneInUse();
  must(await phone.dispatch(addPhotos(kitchen, 'library')));
  const { status, photos } = phone.store.getState().projects[kitchen]!;
  must(phone.dispatch(captionPhoto(kitchen, photos[1].id, ' Sink ')));
  expect(phone.dispatch(captionPhoto(kitchen, photos[1].id, 'x'.repeat(2001))).ok).toBe(false);
  must(phone.dispatch(movePhoto(kitchen, photos[1].id, -1)));
  const after = must(phone.dispatch(movePhoto(kitchen, photos[1].id, -1)));
  expect(after).toMatchObject({ status, photos: [{ caption: 'Sink' }, photos[0]] });
});

describe('when Android shuts the app down behind the camera', () => {
  async function shutDownDuring(phone: Phone, take: () => unknown) {
    const { photos } = phone.devices;
    jest.spyOn(photos, 'pick').mockReturnValueOnce(new Promise(() => {}));
    take();
    await phone.dispatch(flushSaves());
    photos.pending = [{ uri: 'file:///taken.jpg' }];
    await phone.start();
    return wholeContents(await phone.start());
  }

  test('the photo reaches its project, once', async () => {
    const { phone, stairs } = await phoneInUse();
    const { projects } = await shutDownDuring(phone, () => phone.dispatch(addPhotos(stairs, 'camera')));
    expect(projects.map(({ photos }) => photos.length)).toEqual([1, 2, 1]);
  });

  test('a sketch’s photo becomes a sketch', async () => {
    const { phone } = await phoneInUse();
    const { sketches } = await shutDownDuring(phone, () => phone.dispatch(startSketch('camera')));
    expect(sketches).toHaveLength(4);
  });
});
