import { randomBytes } from 'node:crypto';
import { StorageFullError } from '@storytelling/client';
import { Platform } from 'react-native';
import { getSha256 } from '../../../test/device/fake-crypto';
import {
  disk,
  File,
  moveContainer,
  network,
  Paths,
  setUpContainer,
  writeCacheFile,
} from '../../../test/device/fake-file-system';
import { createFileStore } from './file-store';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/device/fake-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/device/fake-file-system'));

const PATH = 'account/media/photo.jpg';
const MEDIA_URL = 'http://127.0.0.1/media';
const content = Buffer.from('original content');
const EXPECTED_DIGEST = { bytes: content.length, sha256: getSha256(content) };
const { signal } = new AbortController();

setUpContainer();

test('keeps an imported file through a cache purge and a move of the container', async () => {
  const uri = writeCacheFile('picked photo.jpg', content);
  await createFileStore().importFile({ uri }, PATH);
  expect(new File(uri).exists).toBe(true);
  Paths.cache.delete();
  moveContainer();

  const fileStore = createFileStore();

  expect(await fileStore.digestFile(PATH)).toEqual(EXPECTED_DIGEST);
  expect(new File(await fileStore.getUri(PATH)).textSync()).toBe('original content');
});

test('lists and deletes by directory, and ignores what is missing', async () => {
  const fileStore = createFileStore();
  await fileStore.importFile({ content }, PATH);
  await fileStore.importFile({ content }, 'account-2/photo.jpg');
  expect(await fileStore.listFiles('account')).toEqual([PATH]);

  await fileStore.deleteDirectory('account');
  await fileStore.deleteFile(PATH);

  expect(await fileStore.listFiles('account')).toEqual([]);
  expect(await fileStore.getUri(PATH)).toBeNull();
  expect(await fileStore.digestFile(PATH)).toBeNull();
  expect(await fileStore.listFiles('account-2')).toEqual(['account-2/photo.jpg']);
});

test("keeps downloads out of the iOS backup, and erases them with the account's files", async () => {
  const downloadPath = 'account/cache/photo.jpg';
  const fileStore = createFileStore();
  await fileStore.importFile({ content }, PATH);
  await fileStore.importFile({ content }, downloadPath);
  const expectedRoot = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  expect(await fileStore.getUri(downloadPath)).toContain(expectedRoot.uri);
  expect((await fileStore.listFiles('account')).sort()).toEqual([downloadPath, PATH]);

  await fileStore.deleteDirectory('account');

  expect(await fileStore.getUri(downloadPath)).toBeNull();
});

test('reads and deletes a download that an earlier app version put in the document directory', async () => {
  const downloadPath = 'accounts/1/cache/photo.jpg';
  const file = new File(Paths.document, 'files', downloadPath);
  file.parentDirectory.create();
  file.write(content);
  const fileStore = createFileStore();
  expect(await fileStore.digestFile(downloadPath)).toMatchObject({ sha256: getSha256(content) });

  await fileStore.deleteFile(downloadPath);

  expect(await fileStore.listFiles('accounts')).toEqual([]);
});

test('hashes a large file without reading it whole', async () => {
  const largeContent = randomBytes(48 * 1024 * 1024 + 1);
  const fileStore = createFileStore();
  await fileStore.importFile({ content: largeContent }, PATH);
  const readWholeFile = jest.spyOn(File.prototype, 'bytes');

  expect((await fileStore.digestFile(PATH)).sha256).toBe(getSha256(largeContent));
  expect(readWholeFile).not.toHaveBeenCalled();
}, 60_000);

test.each(['ENOSPC (No space left on device)', 'No hay suficiente espacio.'])(
  'keeps the previous file when a write fails with "%s"',
  async (fullMessage) => {
    const fileStore = createFileStore();
    await fileStore.importFile({ content }, PATH);
    Object.assign(disk, { availableBytes: 4, fullMessage });

    await expect(fileStore.importFile({ content: randomBytes(64) }, PATH)).rejects.toThrow(
      StorageFullError,
    );
    expect(await fileStore.digestFile(PATH)).toEqual(EXPECTED_DIGEST);
  },
);

test('streams an upload as a PUT, with progress and its error status', async () => {
  const fileStore = createFileStore();
  await fileStore.importFile({ content }, PATH);
  network.upload.mockImplementation(async (file, _url, options) => {
    options.onProgress({ bytesSent: file.size });
    return { status: 500, body: `${options.httpMethod} ${options.headers['Content-Type']}` };
  });
  const onProgress = jest.fn();

  const response = await fileStore.uploadFile(PATH, MEDIA_URL, {
    mime: 'image/jpeg',
    signal,
    onProgress,
  });

  expect(response).toEqual({ status: 500, body: 'PUT image/jpeg' });
  expect(onProgress).toHaveBeenCalledWith(content.length);
});

test('stores only a complete download', async () => {
  const fileStore = createFileStore();
  const downloadFile = () => fileStore.downloadFile(MEDIA_URL, PATH, signal);
  network.download
    .mockRejectedValueOnce(new Error('Unable to download a file: response has status 403'))
    .mockRejectedValueOnce(new Error('Unable to download a file: response has status: 404'))
    .mockImplementationOnce(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    })
    .mockImplementationOnce(async (_url, file) => file.write(content));

  expect(await downloadFile()).toEqual({ status: 403, bytes: 0 });
  expect(await downloadFile()).toEqual({ status: 404, bytes: 0 });
  await expect(downloadFile()).rejects.toThrow('Connection reset');
  expect(await fileStore.getUri(PATH)).toBeNull();
  expect(await downloadFile()).toEqual({
    status: 200,
    bytes: content.length,
    headBytes: new Uint8Array(content),
  });
});
