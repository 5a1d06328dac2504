import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '@storytelling/server/test';
import { execa } from 'execa';
import sharp from 'sharp';

export function getButton(parent: Page | Locator, name: string | RegExp) {
  return parent.getByRole('button', { name, exact: true });
}

/** Creates an owner with an empty story. `listRows` reads its live rows from the server. */
export async function createStoryFixture(server: TestServer) {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const listRows = async (entity: string) =>
    (await owner.pull(storyId)).changes
      .filter((change) => change.entity === entity && change.row)
      .map(({ row }) => row);
  const waitForReadyFiles = async (count: number) => {
    await expect
      .poll(async () => (await listRows('mediaFile')).map(({ status }) => status), {
        timeout: 60_000,
      })
      .toEqual(Array(count).fill('ready'));
    return listRows('mediaFile');
  };
  return { owner, storyId, storyPath: `/stories/${storyId}`, listRows, waitForReadyFiles };
}

/** As `createStoryFixture`, with one written memory of the owner's and an editor. */
export async function createWrittenMemoryFixture(server: TestServer, fields: object) {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const entityId = await owner.createRow(storyId, 'memory', { type: 'written', ...fields });
  const editor = await server.createMember(owner, storyId, 'editor');
  return { owner, editor, storyId, entityId, memoryPath: `${storyPath}/memories/${entityId}` };
}

export async function openMemoryEditor(page: Page, typeLabel: string) {
  await getButton(page, 'Add').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${typeLabel}`) })
    .click();
}

export async function saveMemory(page: Page, label = 'Save') {
  await getButton(page, label).click();
  await expect(page).not.toHaveURL(/\/(new|edit)(\?|$)/);
}

/** Replaces the text of the written memory that `page` shows. */
export async function editMemoryBody(page: Page, body: string) {
  await getButton(page, 'Edit').click();
  await page.getByLabel('Your memory').fill(body);
  await saveMemory(page);
}

export async function waitForStoredDraft(page: Page) {
  await expect(page.getByLabel('Draft kept on this device')).toHaveAttribute('aria-busy', 'false');
}

export async function chooseFiles(page: Page, buttonName: string, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function getRecordedSeconds(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Starts recording Chromium's synthetic microphone, and resolves after `durationSec`. */
export async function recordAudio(page: Page, durationSec: number) {
  await getButton(page, 'Record').click();
  await expect.poll(() => getRecordedSeconds(page)).toBeGreaterThanOrEqual(durationSec);
}

/** Each photo has its own width, `100 + index`, which identifies it on the server. */
export function createPhotoFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_value, index) => ({
      name: `scan-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({
        create: { width: 100 + index, height: 80, channels: 3, background: 'tan' },
      })
        .jpeg()
        .toBuffer(),
    })),
  );
}

/** A tone in a WAV file of 8,000 bytes per second, about the rate of the app's recorder. */
export async function createAudioFile(durationSec: number) {
  const input = `sine=sample_rate=8000:duration=${durationSec}`;
  const { stdout } = await execa({
    encoding: 'buffer',
  })`ffmpeg -nostdin -f lavfi -i ${input} -c:a pcm_u8 -f wav -`;
  return { name: 'cassette.wav', mimeType: 'audio/wav', buffer: Buffer.from(stdout) };
}

/** Blocks the permission `name` as the browser's site settings do. */
export async function denyPermission(page: Page, name: 'camera' | 'microphone') {
  const { targetInfo } = await (
    await page.context().newCDPSession(page)
  ).send('Target.getTargetInfo');
  const session = await page.context().browser().newBrowserCDPSession();
  await session.send('Browser.setPermission', {
    permission: { name },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}
