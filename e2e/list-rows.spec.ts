import { createPhotoMemory } from '@storytelling/server/test';
import { expect, test } from './support';
import {
  chooseFiles,
  createAudioFile,
  getButton,
  openMemoryEditor,
  saveMemory,
} from './support/memory-editor';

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

test('a voice memo keeps playing while its row is scrolled out of view', async ({ openApp }) => {
  for (let index = 0; index < 30; index++) {
    await owner.createRow(storyId, 'memory', { type: 'quote', body: `Saying ${index}` });
  }
  const page = await openApp(owner, `/stories/${storyId}/memories`);
  await openMemoryEditor(page, 'Voice');
  await chooseFiles(page, 'Use an audio file', await createAudioFile(120));
  await saveMemory(page);
  await getButton(page, /^Play/).click();
  const pauseButton = getButton(page, /^Pause ./);
  await expect(pauseButton).toBeVisible();

  await page.getByRole('tab', { name: 'Albums' }).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  const [pauseBox, addBox] = await Promise.all(
    ['Pause', 'Add'].map((name) => getButton(page, name).boundingBox()),
  );
  expect(pauseBox.x + pauseBox.width).toBeLessThan(addBox.x);
  expect(pauseBox.y).toBeGreaterThanOrEqual(addBox.y);
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(getButton(page, 'Pause')).toBeHidden();

  await pauseButton.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('Saying 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(pauseButton).toBeAttached();
  await getButton(page, 'Pause').click();
  await expect(pauseButton).not.toBeAttached();
});
