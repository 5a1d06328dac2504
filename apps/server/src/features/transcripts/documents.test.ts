import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { readFixture, uploadFile } from '../../../test';
import { waitUntilQueueIsIdle } from '../../../test/job-queue';
import { createPrintedPage } from '../../../test/printed-page';
import { startServerForFile } from '../../../test/server-for-file';

const ENGLISH_TEXT =
  'Dear Rosa, the ship reached Lisbon on Tuesday.\nWe are all well and the children send their love.\nWrite to us before the end of March 1952.';
const SPANISH_TEXT =
  'Querida mamá, el niño cumplió tres años.\nMañana vamos a la estación con José.';

const server = await startServerForFile();
const { database, mediaStorage } = server.services;
const owner = await server.createUser();
const storyId = await owner.createStory();
afterEach(() => void vi.restoreAllMocks());

const updateRow = (entity, entityId, fields, updatedAt?) =>
  owner.push(storyId, {
    entity,
    entityId,
    operation: 'update',
    fields,
    ...(updatedAt && { updatedAt }),
  });

async function createDocument(fields = {}) {
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'document', ...fields });
  return {
    memoryId,
    addPage: (content, pageFields?) =>
      uploadFile(owner, storyId, memoryId, content, 'image/jpeg', pageFields),
    async readTranscript() {
      await waitUntilQueueIsIdle(database);
      const { transcript, transcriptSource } = await owner.pullRow(storyId, memoryId);
      return [transcript, transcriptSource];
    },
  };
}

test.each([7, -12])(
  'a page photographed in shadow at %i degrees is read exactly',
  async (degrees) => {
    const { addPage, readTranscript } = await createDocument();
    await addPage(await createPrintedPage(ENGLISH_TEXT, { degrees, hasShadow: true }));
    expect(await readTranscript()).toEqual([ENGLISH_TEXT, 'automatic']);
  },
);

test('the transcript follows rotation, order and deletion, without reading a page twice', async () => {
  const { addPage, readTranscript } = await createDocument();
  const spanishId = await addPage(await createPrintedPage(SPANISH_TEXT, { degrees: 270 }), {
    pageIndex: 1,
  });
  const englishId = await addPage(await createPrintedPage(ENGLISH_TEXT));
  await readTranscript();
  const withLocalFile = vi.spyOn(mediaStorage, 'withLocalFile');

  await updateRow('mediaFile', spanishId, { rotationDegrees: 90 });
  expect(await readTranscript()).toEqual([`${ENGLISH_TEXT}\n\n${SPANISH_TEXT}`, 'automatic']);
  await updateRow('mediaFile', englishId, { pageIndex: 2 });
  expect(await readTranscript()).toEqual([`${SPANISH_TEXT}\n\n${ENGLISH_TEXT}`, 'automatic']);
  await owner.push(storyId, { entity: 'mediaFile', entityId: spanishId, operation: 'delete' });
  expect(await readTranscript()).toEqual([ENGLISH_TEXT, 'automatic']);
  await owner.push(storyId, { entity: 'mediaFile', entityId: englishId, operation: 'delete' });
  expect(await readTranscript()).toEqual([null, null]);
  expect(withLocalFile).toHaveBeenCalledTimes(1);
});

test('the transcript keeps the text of a page whose file a restore has lost', async () => {
  const { addPage, readTranscript } = await createDocument();
  const lostId = await addPage(await createPrintedPage(ENGLISH_TEXT));
  const otherId = await addPage(await createPrintedPage(SPANISH_TEXT), { pageIndex: 1 });
  await readTranscript();
  await database.db
    .updateTable('mediaFile')
    .set({ status: 'pending', isUploadLost: true })
    .where('id', '=', lostId)
    .execute();

  await updateRow('mediaFile', otherId, { pageIndex: 2 });
  expect(await readTranscript()).toEqual([`${ENGLISH_TEXT}\n\n${SPANISH_TEXT}`, 'automatic']);
});

test('pages without legible print give no transcript', async () => {
  const { addPage, readTranscript } = await createDocument();
  const createNoise = (width) =>
    sharp(
      Buffer.alloc(width * 400).map((_level, index) => 128 + 127 * Math.sin(index ** 2)),
      { raw: { width, height: 400, channels: 1 } },
    )
      .blur(2)
      .normalize()
      .jpeg()
      .toBuffer();
  const mediaIds = [
    await addPage(readFixture('photos/orientation-1.jpg')),
    await addPage(await createNoise(400)),
    await addPage(await createNoise(1)),
    await addPage(
      await sharp(await createPrintedPage(ENGLISH_TEXT))
        .flop()
        .toBuffer(),
    ),
  ];
  expect(await readTranscript()).toEqual([null, null]);
  const rows = await database.db
    .selectFrom('mediaText')
    .select('text')
    .where('mediaId', 'in', mediaIds)
    .execute();
  expect(rows).toEqual(mediaIds.map(() => ({ text: '' })));
});

test("a person's transcript that arrives while a page is being read is kept", async () => {
  const { memoryId, addPage, readTranscript } = await createDocument();
  const { withLocalFile } = mediaStorage;
  vi.spyOn(mediaStorage, 'withLocalFile').mockImplementation(async (key, body) => {
    if (key.includes('.full.'))
      await updateRow('memory', memoryId, { transcript: 'Typed by Elena' });
    return withLocalFile(key, body);
  });
  await addPage(await createPrintedPage(ENGLISH_TEXT));
  expect(await readTranscript()).toEqual(['Typed by Elena', 'person']);
});

test.each(['Typed offline', null])(
  'an earlier edit to %s replaces automatic text for good',
  async (transcript) => {
    const { memoryId, addPage, readTranscript } = await createDocument();
    const editedAt = new Date().toISOString();
    await addPage(await createPrintedPage(SPANISH_TEXT));
    expect(await readTranscript()).toEqual([SPANISH_TEXT, 'automatic']);
    await updateRow('memory', memoryId, { transcript }, editedAt);
    await addPage(await createPrintedPage(ENGLISH_TEXT));
    expect(await readTranscript()).toEqual([transcript, 'person']);
  },
);

test('a photo memory is not read', async () => {
  const { addPage, readTranscript } = await createDocument({ type: 'photo' });
  await addPage(await createPrintedPage(ENGLISH_TEXT));
  expect(await readTranscript()).toEqual([null, null]);
});
