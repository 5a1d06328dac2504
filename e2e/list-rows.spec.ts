import { createPhotoMemory } from '@storytelling/server/test';
import { expect, test } from './support';
import { getButton, saveMemory } from './support/memory-editor';

let owner;
let storyId;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser();
  storyId = await owner.createStory();
});

test('a photo shows its blurred placeholder until its file has arrived', async ({ openApp }) => {
  await createPhotoMemory(owner, storyId, { title: 'Beach' });
  const page = await openApp(owner, `/stories/${storyId}/albums`);
  const pendingRoute = new Promise((resolve) => void page.route(/signature=/, resolve));
  await page.getByRole('tab', { name: 'Memories' }).click();
  const image = page.getByRole('img', { name: 'Photo' });
  await expect(image).toHaveCSS('background-image', /^url\("data:image\/png/);
  const placeholderBox = await image.boundingBox();

  await (await pendingRoute).continue();
  await expect(image).toHaveAttribute('src', /^blob:/);
  expect(await image.boundingBox()).toEqual(placeholderBox);
  await expect(page.locator('[style*="data:image"]')).toHaveCount(0);
});

test('a collapsed group shows that one of its memories is pending', async ({ openApp }) => {
  const fields = {
    type: 'quote',
    body: 'We had one suitcase.',
    date: '1968-01-01',
    datePrecision: 'year',
  };
  await owner.createRow(storyId, 'memory', fields);
  const memoryId = await owner.createRow(storyId, 'memory', fields);
  const page = await openApp(owner, `/stories/${storyId}/memories/${memoryId}/edit`);
  await page.getByRole('textbox', { name: 'What was said' }).fill('We had two suitcases.');
  await page.context().setOffline(true);
  await saveMemory(page);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: '2 memories', expanded: false })).toBeVisible();
  await expect(page.getByRole('tabpanel')).toContainText('Pending');
});
