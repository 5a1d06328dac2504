import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DAY_MS } from '@storytelling/domain';
import { createPhotoMemory, createVoiceMemory, readZip } from '@storytelling/server/test';
import { expect, test } from './support';
import { declineUnload } from './support/unload';

test('a viewer exports after the trial, the archive opens from disk, and a new user imports it', async ({
  server,
  openApp,
  browser,
}, testInfo) => {
  const owner = await server.createUser('Elena');
  const storyId = await owner.createStory();
  const viewer = await server.createMember(owner, storyId, 'viewer');
  await createPhotoMemory(owner, storyId, { title: 'Día #1, 100%', date: '1968-06-15' });
  await createVoiceMemory(owner, storyId, { title: 'Her lullaby' });
  server.clock.offsetMs = 31 * DAY_MS;

  const exportPage = await openApp(viewer, `/stories/${storyId}`);
  await exportPage.getByRole('button', { name: 'Story menu' }).click();
  await exportPage.getByRole('menuitem', { name: 'Export' }).click();
  await exportPage.getByRole('button', { name: 'Create archive' }).click();
  const downloadEvent = exportPage.waitForEvent('download');
  await exportPage.getByRole('button', { name: 'Download' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^Rosa Alvarez [\d-]+\.zip$/);
  const archive = await readFile(await download.path());

  for (const [entryPath, content] of await readZip(archive)) {
    await mkdir(path.dirname(testInfo.outputPath(entryPath)), { recursive: true });
    await writeFile(testInfo.outputPath(entryPath), content);
  }
  const site = await browser.newPage({ offline: true });
  await site.goto(pathToFileURL(testInfo.outputPath('index.html')).href);
  await expect(site.getByRole('heading', { name: 'Rosa Alvarez' })).toBeVisible();
  await expect(site.getByRole('img', { name: 'Día #1, 100%' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  const player = site.getByLabel('Her lullaby');
  await player.press('Space');
  await expect(player).not.toHaveJSProperty('currentTime', 0);
  await site.close();

  const page = await openApp(await server.createUser('Lucia'));
  await page.getByRole('button', { name: 'Import an archive' }).click();
  async function chooseFile(buffer) {
    const chooserEvent = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a ZIP file' }).click();
    await (await chooserEvent).setFiles({ name: 'Rosa.zip', mimeType: 'application/zip', buffer });
  }
  await chooseFile(archive.subarray(0, 5_000));
  await expect(page.getByText('That archive is damaged or incomplete')).toBeVisible();

  await page.route('**/import-parts/**', (route) => route.abort());
  await chooseFile(archive);
  await expect(page.getByText('The connection dropped')).toBeVisible();
  await declineUnload(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep uploading' }).click();
  await page.unroute('**/import-parts/**');
  await page.getByRole('button', { name: 'Open the story' }).click();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByText('Her lullaby').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Elena').filter({ visible: true }).first()).toBeVisible();
  expect(page.url()).not.toContain(storyId);
});
