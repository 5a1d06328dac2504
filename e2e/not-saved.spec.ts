import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { membersApi } from '@storytelling/domain';
import { expect, test } from './support';
import {
  chooseFiles,
  createPhotoFiles,
  createStoryFixture,
  createWrittenMemoryFixture,
  editMemoryBody,
  getButton,
  openMemoryEditor,
  recordAudio,
  saveMemory,
} from './support/memory-editor';

test('an edit to a removed item is kept, and can be copied and discarded', async ({
  server,
  openApp,
}) => {
  const { owner, editor, storyId, entityId, memoryPath } = await createWrittenMemoryFixture(
    server,
    { title: 'The dance', body: 'They met.' },
  );
  const page = await openApp(editor, memoryPath, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText('They met.')).toBeVisible();
  await page.context().setOffline(true);
  await editMemoryBody(page, 'They met in June.');
  await owner.push(storyId, { entity: 'memory', entityId, operation: 'delete' });
  await page.context().setOffline(false);

  const toast = page.getByRole('status').filter({ hasText: 'This item was removed' });
  await toast.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('article', { name: 'The dance' })).toContainText(
    /They met in June.*Someone deleted this item/,
  );
  await getButton(page, 'Copy text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('The dance\n\nThey met in June.');

  await page.reload();
  await getButton(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing is waiting here' })).toBeVisible();
});

test('a recording made offline by a member who is demoted meanwhile is kept whole', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const member = await server.createMember(owner, storyId, 'contributor');
  const setRole = (role) =>
    owner.call(membersApi.setMemberRole, {
      params: { storyId, userId: member.id },
      body: { role },
    });
  const page = await openApp(member, storyPath);
  await openMemoryEditor(page, 'Voice');
  await page.context().setOffline(true);
  await recordAudio(page, 3);
  await getButton(page, 'Stop').click();
  await saveMemory(page);
  await setRole('viewer');
  await page.context().setOffline(false);
  await expect(page.getByText("You don't have permission")).toBeVisible();

  await page.reload();
  await expect(page.getByText("1 of your items wasn't saved.")).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Your role in the story changed')).toBeVisible();
  await getButton(page, 'Play Voice').click();
  await expect(getButton(page, 'Pause Voice')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  const sha256 = createHash('sha256')
    .update(await readFile(await (await download).path()))
    .digest('hex');

  await getButton(page, 'Save to a story').click();
  await expect(page.getByText("You can't add to any story right now.")).toBeVisible();
  await setRole('contributor');
  await getButton(page, 'Rosa Alvarez Contributor').click();
  await expect(page.getByRole('heading', { name: 'Nothing is waiting here' })).toBeVisible();
  const [file] = await waitForReadyFiles(1);
  expect(file).toMatchObject({ sha256, authorId: member.id });
  expect(file.durationSec).toBeGreaterThan(2);
});

test("a removed member's queued photos can all be saved to another story", async ({
  server,
  openApp,
}) => {
  const { owner: member, waitForReadyFiles } = await createStoryFixture(server);
  const owner = await server.createUser('Marco');
  const storyId = await owner.createStory({ subjectName: 'Grandpa' });
  await owner.addMember(storyId, member, 'contributor');
  const page = await openApp(member, `/stories/${storyId}`);
  await openMemoryEditor(page, 'Photo');
  await chooseFiles(page, 'Choose photos', await createPhotoFiles(2));
  await expect(getButton(page, 'Save 2 photos')).toBeEnabled();
  await page.context().setOffline(true);
  await saveMemory(page, 'Save 2 photos');
  await owner.call(membersApi.removeMember, { params: { storyId, userId: member.id } });
  await page.context().setOffline(false);

  await getButton(page, 'Go to my stories').click();
  await expect(page.getByRole('button', { name: /^(Rosa Alvarez|Grandpa)/ })).toHaveCount(1);
  await page.getByRole('button', { name: /^Not saved/ }).click();
  await getButton(page, 'Image 1 of 1').first().click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Image 1 of 1' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Save all to a story').click();
  await getButton(page, 'Rosa Alvarez Owner').click();
  expect((await waitForReadyFiles(2)).map(({ width }) => width).sort()).toEqual([100, 101]);
});
