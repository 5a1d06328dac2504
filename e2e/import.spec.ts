import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createHash } from 'node:crypto';
import { declareFile, downloadFile, readFixture } from '@storytelling/server/test';
import sharp from 'sharp';
import { generateAudio, readQuadrantColors } from '../apps/server/test/media-tools';
import { expect, test } from './support';
import { dropFiles } from './support/files';
import {
  chooseFiles,
  createPhotoFiles,
  createStoryFixture,
  getButton,
  openMemoryEditor,
  saveMemory,
} from './support/memory-editor';
import { declineUnload } from './support/unload';

const { files: entries } = JSON.parse(readFixture('manifest.json').toString());
const acceptedEntries = entries.filter(({ expected }) => expected.accepted);
const rejectedEntries = entries.filter(({ expected }) => !expected.accepted);
const REJECTION_TEXTS = { empty: 'the file is empty', corrupt: 'the file is damaged' };

const waitForHeading = (page, name) =>
  expect(page.getByRole('heading', { name })).toBeVisible({ timeout: 90_000 });

test('every fixture gives its expected result, and a second drop adds none', async ({
  server,
  openApp,
}, testInfo) => {
  test.slow();
  const directory = testInfo.outputPath('scans');
  for (const { file } of entries) await cp(`test-fixtures/${file}`, path.join(directory, file));
  await cp('test-fixtures/photos/cmyk.jpg', path.join(directory, 'photos/cmyk2.jpg'));
  for (const name of ['.DS_Store', 'Thumbs.db', 'notes.txt', 'party.MOV']) {
    await writeFile(path.join(directory, name), 'content');
  }
  const { owner, storyId, storyPath, listRows, waitForReadyFiles } =
    await createStoryFixture(server);
  const page = await openApp(owner, storyPath);
  async function importDirectory() {
    await expect(getButton(page, 'Add')).toBeVisible();
    await dropFiles(page, [directory]);
    await getButton(page, `Import ${entries.length + 3} files`).click();
  }

  await importDirectory();
  await declineUnload(page);
  await getButton(page, 'Back').click();
  await expect(
    page.getByText(`${rejectedEntries.length + 2} files could not be imported.`),
  ).toBeVisible({ timeout: 90_000 });
  await getButton(page, 'Review import').click();
  await waitForHeading(page, `${acceptedEntries.length} memories added`);
  await expect(page.getByText('1 duplicate skipped')).toBeVisible();
  await expect(page.getByText("“notes.txt” wasn't added: that kind of file")).toBeVisible();
  await expect(page.getByText("“party.MOV” wasn't added: stories don't hold videos")).toBeVisible();
  for (const { file, expected } of rejectedEntries) {
    const reason = REJECTION_TEXTS[expected.rejectionReason];
    await expect(page.getByText(`“${path.basename(file)}” wasn't added: ${reason}`)).toBeVisible();
  }

  const mediaFiles = await waitForReadyFiles(acceptedEntries.length);
  const memories = await listRows('memory');
  for (const { file, kind, expected } of acceptedEntries) {
    const checksum = createHash('sha256').update(readFixture(file)).digest('hex');
    const mediaFile = mediaFiles.find((row) => (row.sourceSha256 ?? row.sha256) === checksum);
    const memory = memories.find(({ id }) => id === mediaFile.memoryId);
    const { date, datePrecision, caption, colorQuadrants } = expected;
    expect(memory, file).toMatchObject({ date, datePrecision, placeId: null });
    if (kind === 'audio') {
      expect(memory.type, file).toBe('voice');
      expect(Math.abs(mediaFile.durationSec - expected.durationSec), file).toBeLessThan(0.2);
    } else {
      expect(memory, file).toMatchObject({ type: 'photo', title: caption });
      expect(mediaFile.width / mediaFile.height, file).toBeCloseTo(
        expected.width / expected.height,
      );
      const content = await downloadFile(owner, storyId, mediaFile.id);
      expect(await readQuadrantColors(content, colorQuadrants), file).toEqual(colorQuadrants);
    }
  }

  expect(await listRows('place')).toEqual([]);
  await getButton(page, 'Add to the map').click();
  const expectedPositions = acceptedEntries.flatMap(({ expected: { latitude, longitude } }) =>
    latitude ? [`${latitude} ${longitude}`] : [],
  );
  await expect
    .poll(async () =>
      (await listRows('place')).map(({ lat, lng }) => `${lat.toFixed(4)} ${lng.toFixed(4)}`),
    )
    .toEqual(expectedPositions);

  await getButton(page, 'Done').click();
  await importDirectory();
  await waitForHeading(page, 'Nothing new was added');
  await expect(page.getByText(`${acceptedEntries.length + 1} duplicates skipped`)).toBeVisible();
  expect(await listRows('memory')).toHaveLength(acceptedEntries.length);
});

test('an offline import fills a new album, and a file waiting on another device is no duplicate', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  const files = await createPhotoFiles(2);
  const waitingId = await owner.createRow(storyId, 'memory', { type: 'photo' });
  await declareFile(owner, storyId, waitingId, files[0].buffer, 'image/jpeg');
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Import photos');
  await chooseFiles(page, 'Choose files', files);
  await page.route('**/api/**', (route) => route.abort());
  await page.getByRole('radio', { name: 'New album' }).click();
  await getButton(page, 'Import 2 files').click();
  await expect(page.getByText('Enter a name for the album.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Album name' }).fill('Attic');
  await getButton(page, 'Import 2 files').click();
  await waitForHeading(page, '2 memories added');

  await page.getByRole('button', { name: /scan-1\.jpg/ }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('On the porch');
  await saveMemory(page);
  await expect(page.getByRole('button', { name: /On the porch/ })).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(async () => {
      const [album] = await listRows('album');
      const photos = (await listRows('memory')).filter(({ albumId }) => albumId === album?.id);
      return [album?.name, ...photos.map(({ title }) => title)];
    })
    .toEqual(['Attic', null, 'On the porch']);
});

test('the photo editor hands the photos past its batch to the import', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Photo');
  await chooseFiles(page, 'Choose photos', await createPhotoFiles(22));
  await getButton(page, 'Import the rest').click();
  await getButton(page, 'Import 2 files').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Save 20 photos')).toBeVisible();
  expect((await waitForReadyFiles(2)).map(({ width }) => width).toSorted()).toEqual([120, 121]);
});

test('voice notes named like videos arrive, a WebP is upright, and no page is lost silently', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const image = sharp({ create: { width: 60, height: 40, channels: 3, background: 'gray' } });
  const png = await image.png().toBuffer();
  const tone = '-f lavfi -i sine=d=1';
  const contentByName = {
    'WhatsApp Audio.mp4': await generateAudio(tone, 'mp4'),
    'WhatsApp Audio.mpeg': readFixture('audio/interview.mp3'),
    'clip.3gp': await generateAudio(`${tone} -f lavfi -i testsrc=d=1:s=qcif -c:a aac`, '3gp'),
    'sideways.webp': await sharp(png).withMetadata({ orientation: 6 }).webp().toBuffer(),
    'letter.tif': await sharp([png, png], { join: { animated: true } })
      .tiff()
      .toBuffer(),
  };
  const page = await openApp(owner, `${storyPath}/import`);
  await chooseFiles(
    page,
    'Choose files',
    Object.entries(contentByName).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
  );
  await getButton(page, 'Import 5 files').click();

  await waitForHeading(page, '3 memories added');
  await expect(page.getByText("“clip.3gp” wasn't added: stories don't hold videos")).toBeVisible();
  await expect(page.getByText("“letter.tif” wasn't added: it holds several pages")).toBeVisible();
  expect(await waitForReadyFiles(3)).toContainEqual(
    expect.objectContaining({ width: 40, height: 60 }),
  );
});
