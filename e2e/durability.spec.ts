import { chromium } from '@playwright/test';
import { expect, signIn, test } from './support';
import { headlessShellOptions } from './support/launch-options';
import {
  chooseFiles,
  createAudioFile,
  createPhotoFiles,
  createStoryFixture,
  getButton,
  getRecordedSeconds,
  openMemoryEditor,
  recordAudio,
  saveMemory,
  waitForStoredDraft,
} from './support/memory-editor';

const API_TIMEOUT_MS = 15_000;

const isUpload = (request) => request.method() === 'PUT';

test('a recording cut off by a reload, and then by a closed tab, is offered and loses under 2 seconds', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/prompts`);
  await openMemoryEditor(page, 'Voice');
  await recordAudio(page, 4);
  const secondsAtReload = await getRecordedSeconds(page);
  await page.reload();
  await expect(page.getByText('Your recording was interrupted, and we kept it.')).toBeVisible();
  await saveMemory(page);
  expect((await waitForReadyFiles(1))[0].durationSec).toBeGreaterThan(secondsAtReload - 2);

  await page.getByRole('tab', { name: 'Prompts' }).click();
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThanOrEqual(4);
  const secondsAtClose = await getRecordedSeconds(page);
  await page.close();
  const nextPage = await page.context().newPage();
  await nextPage.goto('/');
  await nextPage.getByRole('button', { name: "You have a recording that isn't saved yet" }).click();
  await saveMemory(nextPage);
  const files = await waitForReadyFiles(2);
  const answer = (await listRows('memory')).find(({ promptId }) => promptId !== null);
  expect(files.find(({ memoryId }) => memoryId === answer.id).durationSec).toBeGreaterThan(
    secondsAtClose - 2,
  );
});

test('typed text and scanned pages survive a reload, and the story home offers both drafts', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/memories/new?type=written`);
  await page.getByLabel('Your memory').pressSequentially('She kept bees');
  await waitForStoredDraft(page);
  await page.reload();
  await expect(page.getByLabel('Your memory')).toHaveValue('She kept bees');

  await page.goto(`${storyPath}/memories/new?type=document`);
  await page.getByLabel('Title (optional)').fill('Mole recipe');
  await chooseFiles(page, 'Choose images or a PDF', await createPhotoFiles(3));
  await expect(page.getByText('Page 3')).toBeVisible();
  await waitForStoredDraft(page);
  await page.goto(storyPath);
  await page.getByRole('button', { name: 'And 1 more draft' }).click();
  await expect(getButton(page, 'Unfinished: Written She kept bees')).toBeVisible();
  await getButton(page, 'Unfinished: Document Mole recipe').click();
  await saveMemory(page);

  await waitForReadyFiles(3);
  expect(await listRows('memory')).toMatchObject([{ title: 'Mole recipe' }]);
  await expect(getButton(page, 'Unfinished: Written She kept bees')).toBeVisible();
});

test('a draft reopens when the app was loaded at an album before it', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const albumId = await owner.createRow(storyId, 'album', { name: 'Summers' });
  const page = await openApp(owner, `${storyPath}/albums/${albumId}`);
  const heading = page.getByRole('heading', { name: 'Summers' });
  await expect(heading).toBeVisible();
  await page.reload();
  await expect(heading).toBeVisible();
  await getButton(page, 'Back').click();
  await openMemoryEditor(page, 'Quote');
  await page.getByLabel('What was said').fill('Eat first.');
  await expect(page).toHaveURL(`${storyPath}/memories/new?type=quote`);
  await waitForStoredDraft(page);
  await page.goto('/');
  await getButton(page, /^Unfinished: Quote/).click();
  await expect(page.getByLabel('What was said')).toHaveValue('Eat first.');
});

test('an upload restarts after a reload, and finishes over a link that takes longer than 15 seconds', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/memories`);
  const audioFile = await createAudioFile(90);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: audioFile.buffer.length / 18,
  });
  await openMemoryEditor(page, 'Voice');
  await chooseFiles(page, 'Use an audio file', audioFile);
  await Promise.all([page.waitForRequest(isUpload), saveMemory(page)]);

  const [request] = await Promise.all([page.waitForRequest(isUpload), page.reload()]);
  const startTimeMs = Date.now();
  expect((await request.response()).ok()).toBe(true);
  expect(Date.now() - startTimeMs).toBeGreaterThan(API_TIMEOUT_MS);
  expect(await waitForReadyFiles(1)).toMatchObject([{ bytes: audioFile.buffer.length }]);
});

test('20 photos saved offline survive closing the browser, and upload after reconnecting', async ({
  server,
}, testInfo) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  async function runInBrowser({ offline }, runSteps) {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...headlessShellOptions,
      serviceWorkers: 'allow',
      offline,
    });
    try {
      const page = await context.newPage();
      await page.goto(`${server.url}${storyPath}/memories`);
      await runSteps(page);
    } finally {
      await context.close();
    }
  }

  await runInBrowser({ offline: false }, async (page) => {
    await signIn(page, server, owner.email);
    await openMemoryEditor(page, 'Photo');
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    await page.context().setOffline(true);
    await chooseFiles(page, 'Choose photos', await createPhotoFiles(21));
    await expect(
      page.getByText("You can add up to 20 photos at a time. 1 wasn't added."),
    ).toBeVisible();
    await saveMemory(page, 'Save 20 photos');
  });

  await runInBrowser({ offline: true }, async (page) => {
    await expect(page.getByText('Pending', { exact: true }).first()).toBeVisible();
    expect(await listRows('memory')).toEqual([]);
    await page.context().setOffline(false);
    const widths = (await waitForReadyFiles(20)).map(({ width }) => width);
    expect(widths.toSorted()).toEqual(Array.from({ length: 20 }, (_value, index) => 100 + index));
    expect(await listRows('memory')).toHaveLength(20);
  });
});

test('a full device says so, never reports a save, and saves once there is space', async ({
  server,
  page,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const getEditorPath = (type) => `${storyPath}/memories/new?type=${type}`;
  const audioFile = await createAudioFile(20 * 60);
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  // IndexedDB caches the free space, so audioFile must exceed the quota from the first load on.
  await setQuota(audioFile.buffer.length - 1);
  await page.goto(getEditorPath('written'));
  await signIn(page, server, owner.email);
  await page.getByLabel('Your memory').fill('The orchard');
  await waitForStoredDraft(page);
  await setQuota(1);
  // An open file keeps the space that Chromium reserved for it.
  await page.reload();

  await getButton(page, 'Save').click();
  await expect(page.getByText(/This isn't saved yet.+This device is out of space/)).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeHidden();
  await page.goto(getEditorPath('voice'));
  await getButton(page, 'Record').click();
  await expect(page.getByRole('alert')).toContainText('This device is out of space.');
  await expect(getButton(page, 'Stop')).toBeHidden();
  await page.reload();
  await chooseFiles(page, 'Use an audio file', audioFile);
  await expect(page.getByRole('alert')).toContainText('This device is out of space.');
  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await listRows('memory')).toEqual([]);

  await setQuota(undefined);
  await page.goto(getEditorPath('written'));
  await saveMemory(page);
  await expect.poll(() => listRows('memory')).toMatchObject([{ body: 'The orchard' }]);
});
