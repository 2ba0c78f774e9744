import { Directory, File, Paths } from 'expo-file-system';

import { files, writeInParts } from './files';

const bytes = (...values: number[]) => Uint8Array.from(values);

afterEach(() => jest.restoreAllMocks());

test('a file is written with its folders, replaced, and read back', async () => {
  await files.write('projects/a/sent/1/Top #1 100%.dxf', bytes(1, 2, 3));
  await files.write('projects/a/sent/1/Top #1 100%.dxf', bytes(4));
  expect([...(await files.read('projects/a/sent/1/Top #1 100%.dxf'))]).toEqual([4]);
  await expect(files.read('projects/a/none.jpg')).rejects.toThrow();
});

test('a file written in parts replaces the old one', async () => {
  await files.write('cache/z/job.zip', bytes(9));
  await writeInParts('cache/z/job.zip', async (write) =>
    [bytes(1, 2), bytes(3)].forEach((part) => write(part)),
  );
  expect([...(await files.read('cache/z/job.zip'))]).toEqual([1, 2, 3]);
});

test('exports lie in the cache and the rest in the document folder, wherever that is today', async () => {
  expect(await files.locate('cache/x/job.dxf')).toBe(`${Paths.cache.uri}cache/x/job.dxf`);
  expect(await files.locate('projects/a/1.jpg')).toBe(`${Paths.document.uri}projects/a/1.jpg`);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'));
  expect(await files.locate('projects/a/1.jpg')).toBe('file:///moved/Documents/projects/a/1.jpg');
});

test('a file or a whole folder is removed, and a missing one is no error', async () => {
  const paths = ['projects/b/1.jpg', 'projects/b/sent/2.pdf', 'projects/bb/3.jpg', 'projects/bb/4.jpg'];
  for (const path of paths) await files.write(path, bytes(1));
  for (const path of ['projects/b', 'projects/bb/4.jpg', 'projects/none']) await files.remove(path);
  expect(paths.filter((path) => new File(Paths.document, path).exists)).toEqual(['projects/bb/3.jpg']);
});

test('sweeping takes old exports and picked photos, and leaves newer ones and the documents', async () => {
  const picked = new File(Paths.cache, 'ImagePicker/old.heic');
  picked.create({ intermediates: true });
  for (const path of ['projects/c/1.jpg', 'cache/old/job.dxf', 'cache/new/job.dxf'])
    await files.write(path, bytes(1));
  const newer = new File(await files.locate('cache/new/job.dxf'));
  await files.sweepCache(new Date(newer.lastModified!));
  expect([picked.exists, new Directory(Paths.cache, 'cache/old').exists, newer.exists]).toEqual([
    false,
    false,
    true,
  ]);
  expect(await files.read('projects/c/1.jpg')).toHaveLength(1);
});
