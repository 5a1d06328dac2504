import { MAX_IMAGE_EDGE_PX, MEDIA_VARIANTS, WAVEFORM_PEAK_COUNT } from '@storytelling/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createPhotoMemory,
  createVoiceMemory,
  downloadFile,
  readFixture,
  uploadFile,
  waitUntilConverted,
} from '../../../test';
import { probeAudio, readQuadrantColors } from '../../../test/media-tools';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile();
const owner = await server.createUser();
const storyId = await owner.createStory();

const { files } = JSON.parse(readFixture('manifest.json').toString());
const listAccepted = (kind) =>
  files.filter((entry) => entry.kind === kind && entry.expected.accepted);
const listRejected = (reason) =>
  files.filter(({ expected }) => expected.rejectionReason === reason);

async function uploadFixture({ file, kind }) {
  const [type, mime] = kind === 'photo' ? ['photo', 'image/jpeg'] : ['voice', 'audio/mp4'];
  const memoryId = await owner.createRow(storyId, 'memory', { type });
  return uploadFile(owner, storyId, memoryId, readFixture(file), mime);
}

test.each(listAccepted('photo'))(
  '$file becomes upright sRGB JPEGs without metadata',
  async ({ file, expected }) => {
    const { mediaId, file: row } = await createPhotoMemory(owner, storyId, {}, readFixture(file));
    const longEdge = Math.max(expected.width, expected.height);
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / longEdge);
    expect(row).toMatchObject({
      width: Math.round(expected.width * scale),
      height: Math.round(expected.height * scale),
      thumbHash: expect.any(String),
    });
    for (const variant of MEDIA_VARIANTS) {
      const content = await downloadFile(owner, storyId, mediaId, variant);
      const { format, space, width, height, exif, xmp, iptc } = await sharp(content).metadata();
      expect({ format, space, exif, xmp, iptc }).toEqual({ format: 'jpeg', space: 'srgb' });
      const maxEdge = { thumbnail: 400, preview: 1_280, full: MAX_IMAGE_EDGE_PX }[variant];
      expect(Math.max(width, height)).toBe(Math.min(maxEdge, longEdge));
      expect(await readQuadrantColors(content, expected.colorQuadrants)).toEqual(
        expected.colorQuadrants,
      );
    }
  },
);

test.each(listAccepted('audio'))(
  '$file becomes AAC of the same duration',
  async ({ file, expected }) => {
    const { mediaId, file: row } = await createVoiceMemory(owner, storyId, {}, readFixture(file));
    expect(Math.abs(row.durationSec - expected.durationSec)).toBeLessThan(0.2);
    expect(row.waveformPeaks).toHaveLength(WAVEFORM_PEAK_COUNT);
    expect(Math.max(...row.waveformPeaks)).toBe(100);
    const { streams, format } = await probeAudio(await downloadFile(owner, storyId, mediaId));
    expect(streams).toMatchObject([{ codec_name: 'aac' }]);
    expect(Math.abs(format.duration - expected.durationSec)).toBeLessThan(0.2);
  },
);

test.each(listRejected('corrupt'))('$file is rejected as corrupt', async (entry) => {
  const row = await waitUntilConverted(owner, storyId, await uploadFixture(entry));
  expect(row).toMatchObject({ status: 'rejected', rejectionReason: 'corrupt' });
});

test.each(listRejected('empty'))('$file cannot be declared', async (entry) => {
  await expect(uploadFixture(entry)).rejects.toThrow(/422.*bytes/s);
});
