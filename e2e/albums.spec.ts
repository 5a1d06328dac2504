import { createPhotoMemory, readFixture, uploadFile } from '@storytelling/server/test';
import sharp from 'sharp';
import { expect, test } from './support';

let owner;
let storyId;

test.beforeEach(async ({ server }) => {
  owner = await server.createUser();
  storyId = await owner.createStory();
});

/** Moves each finger from `[startX, endX]` along one horizontal line. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('an owner creates, fills, renames and deletes an album, and the photos stay', async ({
  openApp,
}) => {
  const { memoryId } = await createPhotoMemory(owner, storyId, { title: 'Beach' });
  await createPhotoMemory(owner, storyId, { title: 'Porch' });
  const page = await openApp(owner, `/stories/${storyId}/albums`);
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await clickButton('New album');
  await page.getByRole('textbox', { name: 'Album name' }).fill('Summer');
  await clickButton('Save');
  await clickButton('From the story');
  await page.getByRole('checkbox', { name: 'Beach' }).click();
  await page.getByRole('checkbox', { name: 'Porch' }).click();
  await clickButton('Done');
  await expect.poll(() => owner.pullRow(storyId, memoryId)).not.toMatchObject({ albumId: null });

  await clickButton('Select');
  await page.getByRole('checkbox', { name: 'Beach' }).click();
  await clickButton('Remove from album');
  await expect.poll(() => owner.pullRow(storyId, memoryId)).toMatchObject({ albumId: null });

  await clickButton('Album options');
  await page.getByRole('menuitem', { name: 'Rename album' }).click();
  await expect(page.getByRole('textbox', { name: 'Album name' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Album name' }).fill('Home');
  await clickButton('Save');
  await clickButton('Back');
  const albumCard = page.getByRole('button', { name: 'Home' });
  // The card extends 2 px beyond its column on each side, for the focus ring.
  await expect.poll(() => albumCard.boundingBox()).toMatchObject({ x: 16 - 2, width: 171 + 4 });
  await albumCard.click();
  await clickButton('Album options');
  await page.getByRole('menuitem', { name: 'Delete album' }).click();
  await expect(page.getByRole('dialog', { name: 'Delete “Home”?' })).toBeVisible();
  await clickButton('Delete');
  await expect(page.getByText('No albums yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Memories' }).click();
  await expect(page.getByText('2 memories')).toBeVisible();
});

test('a contributor adds only their own photos, and cannot manage albums', async ({
  server,
  openApp,
}) => {
  const contributor = await server.createMember(owner, storyId, 'contributor');
  await owner.createRow(storyId, 'album', { name: 'Summer' });
  await createPhotoMemory(owner, storyId, { title: 'Beach' });
  await createPhotoMemory(contributor, storyId, { title: 'Porch' });
  const page = await openApp(contributor, `/stories/${storyId}/albums`);
  await expect(page.getByText('1 album')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New album' })).toBeHidden();
  await page.getByRole('button', { name: 'Summer' }).click();
  await expect(page.getByRole('heading', { name: 'Summer' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Album options' })).toBeHidden();
  await page.getByRole('button', { name: 'From the story' }).click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Porch');
});

test('the viewer swipes, zooms, rotates and saves the photos of an album', async ({ openApp }) => {
  const albumId = await owner.createRow(storyId, 'album', { name: 'Summer' });
  await createPhotoMemory(owner, storyId, { title: 'Beach', albumId });
  const { mediaId } = await createPhotoMemory(owner, storyId, { title: 'Porch', albumId });
  await createPhotoMemory(owner, storyId, { title: 'Garden', albumId });
  const page = await openApp(owner, `/stories/${storyId}/albums/${albumId}`, { hasTouch: true });
  const heading = page.getByRole('heading', { level: 1 });
  const image = page.getByRole('img', { name: 'Porch' }).last();
  const pollImageWidth = () => expect.poll(async () => (await image.boundingBox())?.width);

  await page.getByRole('button', { name: 'Garden' }).click();
  await expect(heading).toHaveText('Photo 3 of 3');
  await page.keyboard.press('ArrowLeft');
  await page.getByRole('button', { name: 'Previous' }).click();
  await expect(heading).toHaveText('Photo 1 of 3');
  // The neighboring slide is rendered once the gesture code has loaded.
  await expect.poll(() => page.getByAltText('Beach').count()).toBeGreaterThan(1);
  const firstImage = page.getByRole('img', { name: 'Beach' }).last();
  await expect.poll(async () => (await firstImage.boundingBox())?.x).toBe(0);
  await firstImage.scrollIntoViewIfNeeded();
  await dragFingers(page, [[340, 60]]);
  await expect(heading).toHaveText('Photo 2 of 3');
  await expect.poll(async () => (await image.boundingBox())?.x).toBe(0);

  await dragFingers(page, [
    [160, 60],
    [230, 330],
  ]);
  await pollImageWidth().toBeGreaterThan(600);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await pollImageWidth().toBe(390);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await pollImageWidth().toBeGreaterThan(600);

  await page.getByRole('button', { name: 'Rotate' }).click();
  await expect.poll(() => owner.pullRow(storyId, mediaId)).toMatchObject({ rotationDegrees: 90 });
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Porch.jpg');
  expect(await sharp(await download.path()).metadata()).toMatchObject({ orientation: 6 });
  await expect(page).toHaveURL(new RegExp(`fileId=${mediaId}`));
  await page.keyboard.press('Escape');
  await expect(heading).toHaveText('Summer');
  await page.goForward();
  await expect(heading).toHaveText('Photo 2 of 3');
  await page.reload();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(heading).toHaveText('Summer');
});

test('a document opens in the reader at the chosen page', async ({ openApp }) => {
  const memoryId = await owner.createRow(storyId, 'memory', {
    type: 'document',
    title: 'Letter home',
    docKind: 'letter',
  });
  for (const pageIndex of [0, 1]) {
    const content = readFixture('photos/orientation-1.jpg');
    await uploadFile(owner, storyId, memoryId, content, 'image/jpeg', { pageIndex });
  }
  const page = await openApp(owner, `/stories/${storyId}/memories/${memoryId}`);
  await page.getByRole('button', { name: 'Open page 2' }).click();
  await expect(page.getByRole('heading', { name: 'Page 2 of 2' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Letter · 2 pages')).toBeVisible();
});
