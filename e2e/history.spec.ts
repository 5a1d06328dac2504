import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_MUTATIONS_PER_REQUEST } from '@storytelling/domain';
import { createPhotoMemory } from '@storytelling/server/test';
import { expect, test } from './support';
import {
  createStoryFixture,
  createWrittenMemoryFixture,
  editMemoryBody,
  getButton,
} from './support/memory-editor';

test('the text that loses a conflict is an earlier version, and can be restored', async ({
  server,
  openApp,
}) => {
  const { owner, editor, storyId, entityId, memoryPath } = await createWrittenMemoryFixture(
    server,
    { body: 'They met at a dance.' },
  );
  const page = await openApp(editor, memoryPath);
  const ownerPage = await openApp(owner, memoryPath);

  await expect(page.getByText('They met at a dance.')).toBeVisible();
  await page.context().setOffline(true);
  await editMemoryBody(page, 'They met in June.');
  await getButton(page, 'Earlier versions').click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await editMemoryBody(ownerPage, 'They met in May.');
  await expect
    .poll(() => owner.pullRow(storyId, entityId))
    .toMatchObject({ body: 'They met in May.' });
  await page.context().setOffline(false);

  const versions = page.getByRole('dialog').getByRole('listitem');
  await expect(versions).toHaveText([/in June/, /at a dance/]);
  await versions.first().getByRole('button', { name: 'Restore this version' }).click();
  await expect(ownerPage.getByText('They met in June.').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Earlier versions').click();
  await expect(versions).toHaveText([/in May/, /in June.*Same as now/, /at a dance/]);
});

test('a contributor without write access restores and purges their own deleted items', async ({
  server,
  openApp,
}) => {
  server.clock.offsetMs = -35 * DAY_MS;
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  const contributor = await server.createMember(owner, storyId, 'contributor');
  server.clock.offsetMs = -10 * DAY_MS;
  for (const [author, body] of [
    [contributor, 'Eat first.'],
    [contributor, 'A mistake.'],
    [owner, 'Not theirs.'],
  ]) {
    const entityId = await author.createRow(storyId, 'memory', { type: 'quote', body });
    await owner.push(storyId, { entity: 'memory', entityId, operation: 'delete' });
  }
  server.clock.offsetMs = 0;

  const page = await openApp(contributor, `${storyPath}/settings`);
  await page.getByRole('button', { name: /^Recently deleted/ }).click();
  await expect(page.getByRole('checkbox')).toHaveText([/A mistake.*20 days left/, /Eat first/]);
  await page.getByRole('checkbox', { name: 'Eat first.' }).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('1 item restored')).toBeVisible();

  await page.getByRole('checkbox', { name: 'A mistake.' }).click();
  await getButton(page, 'Delete forever').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete forever' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing to bring back' })).toBeVisible();
  expect(await listRows('memory')).toMatchObject([{ body: 'Eat first.' }]);
});

test("a relative's mass deletion appears live, and is restored at once", async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, listRows } = await createStoryFixture(server);
  const editor = await server.createMember(owner, storyId, 'editor');
  const page = await openApp(owner, `${storyPath}/deleted`);
  await expect(page.getByRole('heading', { name: 'Nothing to bring back' })).toBeVisible();
  const batches = [MAX_MUTATIONS_PER_REQUEST, 1].map((length) =>
    Array.from({ length }, () => ({ entity: 'memory', entityId: randomUUID() })),
  );
  for (const change of [
    { operation: 'create', fields: { type: 'quote', body: 'Eat first.' } },
    { operation: 'delete' },
  ]) {
    for (const batch of batches)
      await editor.push(storyId, ...batch.map((key) => ({ ...key, ...change })));
  }

  await expect(async () => {
    await getButton(page, 'Select all').click();
    await expect(page.getByText('101 selected')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('101 items restored')).toBeVisible();
  expect(await listRows('memory')).toHaveLength(101);
});

test('Recently deleted shows the copy of a photo that the device holds', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const { memoryId: entityId } = await createPhotoMemory(owner, storyId);
  const page = await openApp(owner, `${storyPath}/memories`);
  const getLargestImageWidth = () =>
    page.evaluate(() => Math.max(...[...document.images].map((image) => image.naturalWidth)));
  await expect.poll(getLargestImageWidth).toBeGreaterThan(100);

  await owner.push(storyId, { entity: 'memory', entityId, operation: 'delete' });
  await page.goto(`${storyPath}/deleted`);
  await expect(page.getByRole('checkbox', { name: '30 days left' })).toBeVisible();
  await expect.poll(getLargestImageWidth).toBeGreaterThan(100);
});
