import path from 'node:path';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PX } from '@storytelling/domain';
import { Image, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import sharp from 'sharp';
import { getSha256 } from '../../../test/device/fake-crypto';
import { File, Paths, setUpContainer, writeCacheFile } from '../../../test/device/fake-file-system';
import { readFixture } from '../../../test/device/fixtures';
import { permissions } from '../device/permissions';
import { createUriFile } from '../files/uri-file';
import { deleteTemporaryFiles } from '../storage/phone-files';
import { camera } from './camera';
import { photos } from './photo-service';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/device/fake-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/device/fake-file-system'));
jest.mock('react-native-compressor', () =>
  jest.requireActual('../../../test/device/fake-compressor'),
);
jest.mock('react-native-document-scanner-plugin', () => ({
  scanDocument: jest.fn(),
  ResponseType: {},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../device/permissions', () => ({ permissions: { requestPermission: jest.fn() } }));

const FIXTURES = JSON.parse(readFixture('manifest.json')).files.filter(
  ({ kind }) => kind === 'photo',
);

const createFile = (content, name = 'photo.jpg') => createUriFile(writeCacheFile(name, content));
const prepareFixture = (file) =>
  photos.preparePhoto(createFile(readFixture(file), path.basename(file)));

setUpContainer();
beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'getSize').mockImplementation((uri) => sharp(new File(uri).path).metadata());
  permissions.requestPermission.mockResolvedValue('granted');
});

test.each(FIXTURES)('prepares $file', async ({ file, expected }) => {
  const { ok, reason, photo } = await prepareFixture(file);

  expect({ ok, reason }).toEqual({ ok: expected.accepted, reason: expected.rejectionReason });
  if (!ok) return;
  expect(photo.sourceSha256).toBe(getSha256(readFixture(file)));
  expect(photo.metadata).toMatchObject({
    date: expected.date ?? null,
    caption: expected.caption ?? null,
    latitude: expected.latitude ? expect.closeTo(expected.latitude) : null,
  });
  const isConvertible =
    Platform.OS === 'ios' ? expected.mime !== 'image/heic' : expected.mime === 'image/jpeg';
  if (!isConvertible) {
    expect(photo).toMatchObject({
      mime: expected.mime,
      width: null,
      source: { uri: expect.any(String) },
    });
    return;
  }
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(expected.width, expected.height));
  const size = {
    width: Math.round(expected.width * scale),
    height: Math.round(expected.height * scale),
  };
  const { format, width, height, exif, iptc, xmp } = await sharp(
    Buffer.from(photo.source.content),
  ).metadata();
  expect({ format, width, height, exif, iptc, xmp }).toEqual({ format: 'jpeg', ...size });
  expect(photo).toMatchObject({ mime: 'image/jpeg', ...size });
});

test.each(['progressive.jpg', 'alpha.png', 'lossy.webp', 'phone.heic'])(
  'rejects a truncated copy of %s',
  async (name) => {
    const file = createFile(readFixture(`photos/${name}`).subarray(0, -20));

    expect(await photos.preparePhoto(file)).toEqual({ ok: false, reason: 'corrupt' });
  },
);

test('accepts a motion photo, whose video follows the JPEG', async () => {
  const content = Buffer.concat([
    readFixture('photos/orientation-1.jpg'),
    readFixture('audio/voice-memo.m4a'),
  ]);

  expect((await photos.preparePhoto(createFile(content))).photo.width).toBe(320);
});

test('gives the compressor no file that would crash it', async () => {
  const jpeg = readFixture('photos/orientation-1.jpg');
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  const fillDimensions = (byte) => Buffer.from(jpeg).fill(byte, frameOffset + 5, frameOffset + 9);
  const files = [
    createUriFile(new File(Paths.cache, 'not-downloaded.jpg').uri),
    createFile('plain text', 'text.jpg'),
    createFile(fillDimensions(0), 'no-pixels.jpg'),
    createFile(fillDimensions(0x7f), 'gigapixel.jpg'),
    { ...createFile(jpeg), size: MAX_IMAGE_BYTES + 1 },
  ];

  const results = await Promise.all(files.map(photos.preparePhoto));

  expect(results.map(({ reason }) => reason)).toEqual([
    'empty',
    'unsupported',
    'corrupt',
    'tooLarge',
    'tooLarge',
  ]);
  expect(ImageCompressor.compress).not.toHaveBeenCalled();
});

test('picks original files, and returns a selection over the limit whole', async () => {
  const assets = ['a.jpg', 'b.jpg', 'c.jpg'].map((fileName) => ({
    fileName,
    uri: writeCacheFile(`copy-${fileName}`, ''),
  }));
  launchImageLibrary.mockResolvedValueOnce({ assets }).mockResolvedValueOnce({ didCancel: true });

  expect((await photos.pickPhotos(2)).map(({ name }) => name)).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(await photos.pickPhotos(2)).toEqual([]);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    quality: 1,
    maxWidth: 0,
    maxHeight: 0,
    assetRepresentationMode: 'current',
    includeExtra: false,
    selectionLimit: 2,
  });
});

test("reads no year from the row id that Android's picker uses as a name", async () => {
  const content = await sharp(readFixture('photos/orientation-1.jpg')).toBuffer();
  const assets = ['1968.jpg', 'Wedding 1968.jpg'].map((fileName) => ({
    fileName,
    uri: writeCacheFile(fileName, content),
  }));
  launchImageLibrary.mockResolvedValueOnce({ assets });

  const results = await Promise.all((await photos.pickPhotos(2)).map(photos.preparePhoto));

  expect(results.map(({ photo }) => photo.metadata.date)).toEqual([null, '1968-01-01']);
});

test('gives no date to a photo or a scan from the camera', async () => {
  const content = readFixture('photos/before-unix-epoch.jpg');
  launchCamera.mockResolvedValue({ assets: [{ uri: writeCacheFile('capture.jpg', content) }] });
  DocumentScanner.scanDocument.mockResolvedValue({
    scannedImages: [writeCacheFile('scan.jpg', content)],
  });

  const files = [await camera.takePhoto(), ...(await camera.scanDocument(30))];
  const results = await Promise.all(files.map(photos.preparePhoto));

  expect(results.map(({ photo }) => photo.metadata.date)).toEqual([null, null]);
});

test("the next launch deletes the picker's and the scanner's copies", async () => {
  const scan = new File(Paths.document, 'DOCUMENT_SCAN_0.jpg');
  scan.parentDirectory.create();
  scan.write('scan');
  DocumentScanner.scanDocument.mockResolvedValue({ scannedImages: [scan.uri] });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: writeCacheFile('copy.jpg', 'photo') }] });

  const files = [...(await camera.scanDocument(30)), ...(await photos.pickPhotos(1))];
  expect(files.map(({ size }) => size)).toEqual([4, 5]);
  deleteTemporaryFiles();

  expect([...Paths.document.list(), ...Paths.cache.list()].map(({ name }) => name)).toEqual([]);
});

test('does not open the camera without the permission', async () => {
  permissions.requestPermission.mockResolvedValue('denied');

  await expect(camera.takePhoto()).rejects.toThrow('denied');
  await expect(camera.scanDocument(30)).rejects.toThrow('denied');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(DocumentScanner.scanDocument).not.toHaveBeenCalled();
});
