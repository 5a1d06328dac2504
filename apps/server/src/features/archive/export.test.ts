import { createHash } from 'node:crypto';
import { readPhotoMetadata } from '@storytelling/domain';
import { listPrompts } from '@storytelling/domain/prompts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createPhotoMemory,
  createVoiceMemory,
  declareFile,
  downloadFile,
  readFixture,
  uploadFile,
} from '../../../test';
import { startServerForFile } from '../../../test/server-for-file';
import { exportArchive } from '../../../test/zip-tools';
import { stripJpegMetadata } from '../../adapters/media-conversion';
import { getVariantKey } from '../media';

const server = await startServerForFile();
const owner = await server.createUser('Elena');
const photo = readFixture('photos/orientation-1.jpg');

const listMediaPaths = (entries) =>
  [...entries.keys()].filter((path) => /\.(jpg|m4a|mp3)$/.test(path));

test('files get readable names that differ by more than case, and correct checksums', async () => {
  const storyId = await owner.createStory();
  const albumId = await owner.createRow(storyId, 'album', { name: 'AUX' });
  const date = { date: '1968-06-01', datePrecision: 'month' };
  for (const title of ['Wedding', 'WEDDING?', 'wedding (2)']) {
    await createPhotoMemory(owner, storyId, { title, ...date });
  }
  await createPhotoMemory(owner, storyId, { albumId, date: '1970-01-01', datePrecision: 'decade' });
  const recording = readFixture('audio/interview.mp3');
  await createVoiceMemory(
    owner,
    storyId,
    { question: 'How did you meet?' },
    recording,
    'audio/mpeg',
  );
  const documentId = await owner.createRow(storyId, 'memory', {
    type: 'document',
    title: 'Letter',
    transcript: 'Dear Rosa',
  });
  await uploadFile(owner, storyId, documentId, photo, 'image/jpeg', { pageIndex: 1 });
  const firstPageId = await uploadFile(owner, storyId, documentId, photo, 'image/jpeg');

  const { entries, manifest, storyExport } = await exportArchive(owner, storyId);

  expect(listMediaPaths(entries)).toEqual([
    'Photos/1968-06 Wedding.jpg',
    'Photos/1968-06 WEDDING (2).jpg',
    'Photos/1968-06 wedding (2) (2).jpg',
    'Photos/AUX_/1970s Photo.jpg',
    'Recordings/How did you meet.m4a',
    'Recordings/How did you meet - original.mp3',
    'Documents/Letter - page 01.jpg',
    'Documents/Letter - page 02.jpg',
  ]);
  expect(storyExport.missingFileCount).toBe(0);
  expect(entries.get('Recordings/How did you meet - original.mp3').equals(recording)).toBe(true);
  expect(manifest.memories.at(-1).files[0].id).toBe(firstPageId);
  const files = manifest.memories.flatMap((memory) => memory.files);
  for (const { path, bytes, sha256 } of files.flatMap((file) =>
    [file.content, file.original ?? []].flat(),
  )) {
    expect(entries.get(path)).toHaveLength(bytes);
    expect(createHash('sha256').update(entries.get(path)).digest('hex')).toBe(sha256);
  }
});

test.each([
  ['1968-06-15', 'day'],
  ['1968-06-01', 'month'],
  ['2000-01-01', 'year'],
])(
  'a JPEG carries the date %s (%s), its caption and its rotation, with no GPS or re-encoding',
  async (date, datePrecision) => {
    const storyId = await owner.createStory();
    const caption = 'Boda de Rosa & José <3 "婚礼" 🎉';
    const content = readFixture('photos/gps-south-west.jpg');
    const { mediaId } = await createPhotoMemory(
      owner,
      storyId,
      { title: caption, date, datePrecision },
      content,
    );
    await owner.push(storyId, {
      entity: 'mediaFile',
      entityId: mediaId,
      operation: 'update',
      fields: { rotationDegrees: 90 },
    });

    const { entries } = await exportArchive(owner, storyId);
    const jpeg = entries.get(listMediaPaths(entries)[0]);

    expect(await readPhotoMetadata(jpeg, 'photo.jpg')).toEqual({
      date,
      datePrecision,
      caption,
      latitude: null,
      longitude: null,
    });
    expect((await sharp(jpeg).metadata()).orientation).toBe(6);
    expect(stripJpegMetadata(jpeg).equals(await downloadFile(owner, storyId, mediaId))).toBe(true);
  },
);

test('the page shows text as typed, in the chosen language, with no address and nothing deleted', async () => {
  const text = '</title><script>alert("x")</script>';
  const storyId = await owner.createStory({ subjectName: text });
  const relative = await server.createMember(owner, storyId, 'contributor', 'Marco');
  const prompt = listPrompts().find(({ isForRelatives }) => !isForRelatives);
  const { memoryId } = await createPhotoMemory(relative, storyId, {
    title: `#1 100% ${text}`,
    promptId: prompt.id,
    narratorName: 'Tía Lupe',
  });
  await owner.createRow(storyId, 'comment', { memoryId, body: `Comment ${text}` });
  await owner.createRow(storyId, 'event', {
    title: text,
    description: text,
    category: 'other',
    date: '1968-06-01',
    datePrecision: 'month',
  });
  const deleted = await createPhotoMemory(owner, storyId, { title: 'Deleted caption' });
  await owner.push(storyId, { entity: 'memory', entityId: deleted.memoryId, operation: 'delete' });

  const { html, entries } = await exportArchive(owner, storyId, { format: 'zip', language: 'es' });

  expect(html).not.toMatch(/<script|https?:/);
  for (const expected of [
    'Comment &#60;/title&#62;&#60;script&#62;',
    'src="Fotos/%231%20100%25',
    prompt.templates.es,
    'Contado por Tía Lupe',
    'Añadido por Marco',
    'junio de 1968',
  ]) {
    expect(html).toContain(expected);
  }
  expect(listMediaPaths(entries)).toHaveLength(1);
  for (const privateText of ['Deleted caption', '@example.test', owner.id, relative.id]) {
    expect(html + entries.get('story.json')).not.toContain(privateText);
  }
});

test('missing and pending files are reported, and the rest still exports', async () => {
  const storyId = await owner.createStory();
  await createPhotoMemory(owner, storyId, { title: 'Present' });
  const { file } = await createVoiceMemory(owner, storyId, { title: 'Lost' });
  await server.services.mediaStorage.deleteObjects(getVariantKey(file, 'full'));
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'photo', title: 'Pending' });
  await declareFile(owner, storyId, memoryId, photo, 'image/jpeg');

  const { storyExport, entries, manifest, html } = await exportArchive(owner, storyId);

  expect(storyExport.missingFileCount).toBe(2);
  expect(listMediaPaths(entries)).toEqual(['Photos/Present.jpg', 'Recordings/Lost - original.m4a']);
  expect(manifest.memories.map(({ files }) => files[0].missingReason)).toEqual([
    null,
    'not_found',
    'not_uploaded',
  ]);
  expect(entries.get('Missing files.txt').toString()).toMatch(
    /Recordings\/Lost: .*\nPhotos\/Pending: /,
  );
  expect(html).toContain('This file had not arrived from the device');
});

test('the page gives a decade no year, and marks an automatic transcript', async () => {
  const storyId = await owner.createStory();
  const id = await owner.createRow(storyId, 'memory', {
    type: 'document',
    title: 'Letter',
    date: '1950-01-01',
    datePrecision: 'decade',
  });
  await server.database.db
    .updateTable('memory')
    .set({ transcript: 'Dear Rosa', transcriptSource: 'automatic' })
    .where('id', '=', id)
    .execute();

  const html = (await exportArchive(owner, storyId)).entries.get('index.html').toString();
  expect(html).toContain('<p class="date">1950s</p>');
  expect(html).toContain('<summary>Automatic transcript</summary>');
});
