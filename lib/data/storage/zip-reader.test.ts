import { strFromU8 } from 'fflate';

import { fakeStorageDevices } from '@/testing/fake-storage';

import { listZip, readZipEntry } from './zip-reader';

// Made by Info-ZIP: zip -fz -z
const ZIP64_WITH_COMMENT = `
UEsDBC0AAAAIABWrJl6RJRBa//////////8FABQAYS50eHQBABAAkAEAAAAAAAAPAAAAAAAAAHNOLCpKLEpUcB6lBwUNAFBLAQIe
Ay0AAAAIABWrJl6RJRBaDwAAAP////8FAAwAAAAAAAEAAACkgQAAAABhLnR4dAEACACQAQAAAAAAAFBLBgYsAAAAAAAAAB4DLQAA
AAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA/AAAAAAAAAEYAAAAAAAAAUEsGBwAAAACFAAAAAAAAAAEAAABQSwUGAAAAAAEAAQA/AAAA
/////w4ATWFkZSBvbiBGcmlkYXk=`;

test('a ZIP64 archive with a comment is read', async () => {
  const { outside, openPickedFile } = fakeStorageDevices();
  outside.set('z', Buffer.from(ZIP64_WITH_COMMENT, 'base64'));
  const source = await openPickedFile('z');
  const entries = await listZip(source);
  expect(entries).toMatchObject([{ name: 'a.txt', bytes: 400 }]);
  expect(strFromU8(await readZipEntry(source, entries[0], async () => {}))).toBe('Carrara '.repeat(50));
});
