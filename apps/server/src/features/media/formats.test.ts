import { MAX_AUDIO_DURATION_SEC } from '@storytelling/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { downloadFile, readFixture, uploadFile, waitUntilConverted } from '../../../test';
import { generateAudio, probeAudio, readPixel } from '../../../test/media-tools';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile();
const owner = await server.createUser();
const storyId = await owner.createStory();

async function convertContent(type, mime, content) {
  const memoryId = await owner.createRow(storyId, 'memory', { type });
  const row = await waitUntilConverted(
    owner,
    storyId,
    await uploadFile(owner, storyId, memoryId, content, mime),
  );
  return { ...row, full: row.status === 'ready' && (await downloadFile(owner, storyId, row.id)) };
}

describe('photos', () => {
  const COLOR = [190, 90, 70];
  const convertPhoto = (content) => convertContent('photo', 'image/jpeg', content);
  const createImage = () =>
    sharp({ create: { width: 64, height: 48, channels: 3, background: `rgb(${COLOR})` } });
  const decodePixels = (content) => sharp(content).raw().toBuffer();

  async function measureColorError(content, expectedColor) {
    const pixel = await readPixel(content, 0.25, 0.75);
    return Math.max(...pixel.map((value, index) => Math.abs(value - expectedColor[index])));
  }

  test.each(['gps-south-west.jpg', 'progressive.jpg'])(
    '%s loses its metadata and trailer, and no pixel changes',
    async (name) => {
      const original = readFixture(`photos/${name}`);
      const { full } = await convertPhoto(
        Buffer.concat([original, readFixture('photos/gps-zero.jpg')]),
      );
      expect(full.includes('Exif')).toBe(false);
      expect((await decodePixels(full)).equals(await decodePixels(original))).toBe(true);
    },
  );

  test('a JPEG with stray bytes between its segments is accepted', async () => {
    const jpeg = readFixture('photos/gps-south-west.jpg');
    const offset = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
    const { full } = await convertPhoto(
      Buffer.concat([jpeg.subarray(0, offset), Buffer.alloc(3), jpeg.subarray(offset)]),
    );
    expect(full.includes('Exif')).toBe(false);
  });

  test.each([
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
    ['a 16-bit PNG with alpha', (image) => image.ensureAlpha().toColorspace('rgb16').png()],
    [
      'a 16-bit PNG with a profile',
      (image) => image.toColorspace('rgb16').withIccProfile('srgb').png(),
    ],
    ['a GIF', (image) => image.gif()],
    ['an AVIF', (image) => image.avif({ effort: 0 })],
  ])('%s keeps its color in sRGB', async (_name, encodeImage) => {
    const { full } = await convertPhoto(await encodeImage(createImage()).toBuffer());
    expect((await sharp(full).metadata()).icc).toBeUndefined();
    expect(await measureColorError(full, COLOR)).toBeLessThan(8);
  });

  test('a CMYK TIFF is converted through its profile', async () => {
    // The press profile does not return the original color, so libvips' conversion is the reference.
    const tiff = await createImage()
      .toColorspace('cmyk')
      .withIccProfile('cmyk')
      .tiff({ compression: 'lzw' })
      .toBuffer();
    const { full } = await convertPhoto(tiff);
    expect(await measureColorError(full, await readPixel(tiff, 0, 0))).toBeLessThan(4);
  });

  test("a HEIC's color profile is applied", async () => {
    const heic = readFixture('photos/heic-content.jpg');
    // With the red and blue primaries swapped, the yellow quadrant converts to cyan.
    const { icc } = await sharp(
      await createImage().withIccProfile('p3').png().toBuffer(),
    ).metadata();
    const [redOffset, blueOffset] = [icc.indexOf('rXYZ'), icc.indexOf('bXYZ')];
    icc.write('b', redOffset);
    icc.write('r', blueOffset);
    const box = Buffer.concat([Buffer.from('\0\0\0\0colrprof'), icc]);
    box.writeUInt32BE(box.length);
    // The box replaces the optional `pixi` property. Its parents' sizes and the data offset grow.
    const start = heic.indexOf('pixi') - 4;
    const end = start + heic.readUInt32BE(start);
    const sizeOffsets = ['meta', 'iprp', 'ipco'].map((type) => heic.indexOf(type) - 4);
    for (const offset of [...sizeOffsets, heic.indexOf('iloc') + 16]) {
      heic.writeUInt32BE(heic.readUInt32BE(offset) + box.length - (end - start), offset);
    }
    const { full } = await convertPhoto(
      Buffer.concat([heic.subarray(0, start), box, heic.subarray(end)]),
    );
    expect(await measureColorError(full, [0, 255, 255])).toBeLessThan(16);
  });

  test.each([
    ['color', (image) => image],
    ['16-bit', (image) => image.toColorspace('rgb16')],
    ['grayscale', (image) => image.toColorspace('b-w')],
  ])('transparency in a %s PNG becomes white', async (_name, encodeImage) => {
    const { full } = await convertPhoto(
      await encodeImage(sharp(readFixture('photos/alpha.png'))).toBuffer(),
    );
    expect(await readPixel(full, 0, 0)).toEqual([255, 255, 255]);
  });

  test.each([
    'alpha.png',
    'lossy.webp',
    'heic-content.jpg',
    'progressive.jpg',
    'panorama.jpg',
    'rgb-16-bit.tif',
  ])('%s is rejected when truncated', async (name) => {
    const content = readFixture(`photos/${name}`);
    for (const fraction of [0.1, 0.7]) {
      const row = await convertPhoto(content.subarray(0, content.length * fraction));
      expect(row).toMatchObject({ status: 'rejected', rejectionReason: 'corrupt' });
    }
  });

  test.each([
    ['orientation-1.jpg', Buffer.from([0xff, 0xc0]), [5, 7]],
    ['heic-content.jpg', 'ispe', [10, 14]],
  ])(
    '%s is rejected from a header that exceeds MAX_IMAGE_PIXELS',
    async (name, marker, sizeOffsets) => {
      const content = readFixture(`photos/${name}`);
      for (const offset of sizeOffsets)
        content.writeUInt16BE(15_000, content.indexOf(marker) + offset);
      expect(await convertPhoto(content)).toMatchObject({ rejectionReason: 'too_large' });
    },
  );
});

describe('recordings', () => {
  const TONE = '-f lavfi -i sine=d=2';
  const PICTURE = '-f lavfi -i color=s=64x64:d=1:r=1';
  const convertRecording = (content) => convertContent('voice', 'audio/mp4', content);

  test.concurrent.each([
    ['a video track', `${PICTURE} ${TONE} -c:v mpeg4 -metadata location=+48.85+002.29/`, 'mp4'],
    ['cover art', `${TONE} ${PICTURE} -map 0 -map 1 -c:v png`, 'mp3'],
    ['six channels at 96 kHz', `${TONE} -ac 6 -ar 96000`, 'flac'],
    ['an unusual sample rate', `${TONE} -ar 22254`, 'aiff'],
    ['lossless compression', `${TONE} -c:a alac`, 'caf'],
    ['Windows Media compression', TONE, 'wma'],
  ])(
    'a file with %s becomes one AAC track without a location',
    async (_name, options, extension) => {
      const { durationSec, full } = await convertRecording(await generateAudio(options, extension));
      expect(Math.abs(durationSec - 2)).toBeLessThan(0.2);
      const { streams, format } = await probeAudio(full);
      expect(streams).toMatchObject([
        { codec_name: 'aac', profile: 'LC', channels: expect.toBeOneOf([1, 2]) },
      ]);
      expect(format.tags.location).toBeUndefined();
    },
  );

  test('a header that overstates the duration does not reject a recording', async () => {
    const flac = await generateAudio(TONE, 'flac');
    const SAMPLE_COUNT_OFFSET = 22;
    flac.writeUInt32BE(2 * MAX_AUDIO_DURATION_SEC * 44_100, SAMPLE_COUNT_OFFSET);
    expect(await convertRecording(flac)).toMatchObject({ status: 'ready', durationSec: 2 });
  });

  test('AAC keeps its frames, with the index moved to the front', async () => {
    const original = readFixture('audio/voice-memo.m4a');
    const { full } = await convertRecording(original);
    const frames = original.subarray(original.indexOf('mdat'), original.indexOf('moov') - 4);
    expect(full.indexOf(frames)).toBeGreaterThan(full.indexOf('moov'));
  });

  test('an AMR file that is mostly silence keeps its pauses', async () => {
    const amr = readFixture('audio/voicemail.amr');
    const [header, speech] = [amr.subarray(0, 6), amr.subarray(6)];
    // 8 s of one comfort noise frame to seven empty frames, at 20 ms each.
    const pause = Buffer.from(`440000000000${'7c'.repeat(7)}`.repeat(50), 'hex');
    const row = await convertRecording(
      Buffer.concat([header, pause, speech, pause, speech, pause]),
    );
    expect(row.durationSec).toBeCloseTo(29.2, 1);
    expect(Number((await probeAudio(row.full)).format.duration)).toBeCloseTo(29.2, 0);
    const isAudibleAt = (timeSec) =>
      row.waveformPeaks[Math.floor((timeSec / 29.2) * row.waveformPeaks.length)] > 0;
    expect([4, 9, 14, 19.6, 25].map(isAudibleAt)).toEqual([false, true, false, true, false]);
  });

  test.concurrent.each([
    ['m4a', `${TONE} -movflags +faststart`],
    ['webm', TONE],
    ['mp3', TONE],
    ['wav', TONE],
  ])('an interrupted .%s recording keeps the part that exists', async (extension, options) => {
    const content = await generateAudio(options, extension);
    const { durationSec, full } = await convertRecording(content.subarray(0, content.length / 2));
    expect(durationSec).toBeCloseTo(1, 0);
    expect(Math.abs((await probeAudio(full)).format.duration - durationSec)).toBeLessThan(0.1);
  });

  test.concurrent.each([
    ['unsupported', `${PICTURE} -c:v mpeg4`, 'mp4'],
    ['too_long', `-f lavfi -i anullsrc=r=100:cl=mono -t ${MAX_AUDIO_DURATION_SEC * 2}`, 'wav'],
  ])('a recording is rejected as %s', async (rejectionReason, options, extension) => {
    const row = await convertRecording(await generateAudio(options, extension));
    expect(row).toMatchObject({ status: 'rejected', rejectionReason });
  });
});
