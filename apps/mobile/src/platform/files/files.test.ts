import { shareAsync } from 'expo-sharing';
import {
  Directory,
  File,
  Paths,
  setUpContainer,
  writeCacheFile,
} from '../../../test/device/fake-file-system';
import { createFileStore } from '../storage/file-store';
import { filePicker } from './file-picker';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/device/fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

setUpContainer();

test('lists a directory recursively in natural order, without system files', async () => {
  const paths = [
    'scan 10.jpg',
    'scan 2.jpg',
    '.DS_Store',
    'Thumbs.db',
    '1968/a.jpg',
    '__MACOSX/b.jpg',
  ];
  for (const path of paths) writeCacheFile(`scans/${path}`, '0123456789');
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(Paths.cache, 'scans'));

  const files = await filePicker.pickDirectory();

  expect(files.map(({ name }) => name)).toEqual(['a.jpg', 'scan 2.jpg', 'scan 10.jpg']);
  expect(Buffer.from(await files[0].readBytes(7, 100)).toString()).toBe('789');
});

test('returns no files when the directory picker is cancelled', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(
    new Error('File picking was cancelled by the user'),
  );

  expect(await filePicker.pickDirectory()).toEqual([]);
});

test.each([
  ['Boda de José.jpg', 'Boda de José.jpg'],
  ['../../Who? What: 50/50.m4a', 'Who  What  50 50.m4a'],
  ['???.pdf', 'file.pdf'],
  [`${'😀'.repeat(200)}.jpg`, `${'😀'.repeat(60)}.jpg`],
])('shares a copy under a valid file name (%#)', async (fileName, expectedName) => {
  await createFileStore().importFile({ content: Buffer.from('content') }, 'media/1');

  await sharing.shareFile({ path: 'media/1', mime: 'image/jpeg', fileName });

  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, sharedFile.textSync()]).toEqual([expectedName, 'content']);
});
