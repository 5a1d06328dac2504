import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './support';
import {
  chooseFiles,
  createAudioFile,
  createStoryFixture,
  denyPermission,
  getButton,
  getRecordedSeconds,
  openMemoryEditor,
  recordAudio,
  saveMemory,
} from './support/memory-editor';

const AUDIO_FIXTURES = JSON.parse(readFileSync('test-fixtures/manifest.json', 'utf8')).files.filter(
  ({ kind }) => kind === 'audio',
);

// The microphone runs for 3 seconds. A second memo, from a file, has the length and size of 2 minutes.
test('acceptance 7: a voice memo saved offline is pending, and synced within a minute of reconnecting', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/memories`);
  await expect(getButton(page, 'Add')).toBeVisible();
  await page.context().setOffline(true);

  await openMemoryEditor(page, 'Voice');
  await recordAudio(page, 3);
  await getButton(page, 'Stop').click();
  await saveMemory(page);
  await openMemoryEditor(page, 'Voice');
  await chooseFiles(page, 'Use an audio file', await createAudioFile(120));
  await saveMemory(page);
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(page.getByText('Synced', { exact: true })).toHaveCount(2, { timeout: 60_000 });
  const durations = (await waitForReadyFiles(2)).map(({ durationSec }) => durationSec);
  expect(Math.min(...durations)).toBeGreaterThan(2);
  expect(Math.max(...durations)).toBeCloseTo(120, 0);
});

test('a recording can be paused, previewed and sought, and is replaced only after a confirmation', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Voice');
  await recordAudio(page, 4);
  await getButton(page, 'Pause').click();
  await expect(page.getByText(/^Paused · 14:\d\d left$/)).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Stop').click();

  const slider = page.getByRole('slider');
  await getButton(page, 'Play recording').click();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await expect(getButton(page, 'Play recording')).toBeVisible();
  await slider.press('End');
  await expect(slider).toHaveAttribute('aria-valuenow', await slider.getAttribute('aria-valuemax'));
  await slider.press('Home');
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await slider.click();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');

  await getButton(page, 'Record again').click();
  await getButton(page, 'Keep this one').click();
  await expect(slider).toBeVisible();
  await getButton(page, 'Record again').click();
  await getButton(page, 'Delete and record again').click();
  await expect(getButton(page, 'Stop')).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Add')).toBeVisible();
  await expect(page.getByText("You have a recording that isn't saved yet")).toBeHidden();
  expect(await listRows('memory')).toEqual([]);
});

// Playwright's clock supplies the 15 minutes, so the stored audio is seconds long.
test('at 15 minutes a recording stops, is kept, and goes on in a second memo', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath, { isPrivate: true });
  await openMemoryEditor(page, 'Voice');
  await page.clock.install();
  await recordAudio(page, 2);
  await page.clock.fastForward('15:00');

  await expect(page.getByText('That was 15 minutes, the most for one memo.')).toBeVisible();
  await getButton(page, 'Add details').click();
  await page.getByLabel('Told by').fill('Rosa');
  await getButton(page, 'Save and record a second memo').click();
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThanOrEqual(2);
  await getButton(page, 'Stop').click();
  await saveMemory(page);

  const files = await waitForReadyFiles(2);
  expect(files[0].sha256).not.toBe(files[1].sha256);
  expect(await listRows('memory')).toMatchObject([
    { narratorName: 'Rosa' },
    { narratorName: 'Rosa' },
  ]);
});

test('with the microphone denied the editor explains why, and every kind of audio file imports', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath, { isFullBrowser: true });
  await denyPermission(page, 'microphone');
  await openMemoryEditor(page, 'Voice');
  await getButton(page, 'Record').click();
  await expect(page.getByRole('alert')).toContainText('needs the microphone to record your voice');
  await expect(getButton(page, 'How to allow it in settings')).toBeVisible();

  for (const { file, expected } of AUDIO_FIXTURES.filter(({ expected }) => !expected.accepted)) {
    await chooseFiles(page, 'Use an audio file', `test-fixtures/${file}`);
    const reason = { empty: 'empty', corrupt: 'damaged or incomplete' }[expected.rejectionReason];
    await expect(
      page.getByText(`“${path.basename(file)}” wasn't added: the file is ${reason}.`),
    ).toBeVisible();
  }
  await getButton(page, 'Close').click();

  const acceptedFixtures = AUDIO_FIXTURES.filter(({ expected }) => expected.accepted);
  for (const { file } of acceptedFixtures) {
    await openMemoryEditor(page, 'Voice');
    await chooseFiles(page, 'Use an audio file', `test-fixtures/${file}`);
    await page.getByLabel('Title (optional)').fill(file);
    await saveMemory(page);
  }
  const files = await waitForReadyFiles(acceptedFixtures.length);
  const memories = await listRows('memory');
  for (const { file, expected } of acceptedFixtures) {
    const memory = memories.find(({ title }) => title === file);
    expect(memory.date, file).toBe(expected.date);
    const { durationSec } = files.find(({ memoryId }) => memoryId === memory.id);
    expect(durationSec, file).toBeCloseTo(expected.durationSec, 0);
  }
});

test('a relative sees whose device a recording is waiting on, and plays it once it arrives', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const viewer = await server.createMember(owner, storyId, 'viewer');
  const page = await openApp(owner, `${storyPath}/memories/new?type=voice`);
  const uploadRoute = new Promise((resolve) => page.route(/signature=/, resolve));
  await chooseFiles(page, 'Use an audio file', 'test-fixtures/audio/feature-phone.3gp');
  await saveMemory(page);

  const viewerPage = await openApp(viewer, `${storyPath}/memories`);
  await expect(viewerPage.getByText("Waiting on Elena's device")).toBeVisible();
  const otherDevicePage = await openApp(owner, `${storyPath}/memories`);
  await expect(otherDevicePage.getByText('Waiting on your other device')).toBeVisible();
  await (await uploadRoute).continue();
  await viewerPage.getByRole('button', { name: /^Play/ }).click();
  await expect(viewerPage.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});
