import { expect, test, waitForDatabaseWrites } from './support';

test('acceptance 1: a new user sees the empty Stories list', async ({ openApp }) => {
  const page = await openApp({ email: 'elena@example.test' });
  await page.getByLabel('Your name').fill('Elena');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Whose story will you tell?' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New story' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('acceptance 2: creating a story opens its empty timeline, with the user as owner', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser('Elena'));
  await page.getByRole('button', { name: 'New story' }).click();
  await page.getByLabel('Name').fill('Rosa Alvarez');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Rosa Alvarez', level: 1 })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Timeline', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add the first milestone' })).toBeVisible();
  await page.getByRole('button', { name: 'Story menu' }).click();
  await page.getByRole('menuitem', { name: 'Members' }).click();
  await expect(page.getByRole('list', { name: 'Members' }).getByRole('listitem')).toHaveText([
    /Elena.*Owner/,
  ]);
});

test('a story draft survives Back and a reload, and is saved with its cover', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser();
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'New story' }).click();
  await page.getByLabel('Name').fill('Rosa Alvarez');
  await page.getByRole('button', { name: 'Add details' }).click();
  await page.getByLabel('Birth date').fill('jun. 1944');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles('test-fixtures/photos/orientation-1.jpg');
  await expect(page.getByRole('img', { name: 'Cover photo' })).toBeVisible();

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/stories/new');
  await waitForDatabaseWrites(page);
  await page.reload();
  await expect(page.getByLabel('Name')).toHaveValue('Rosa Alvarez');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('born 1944')).toBeVisible();
  const storyId = page.url().split('/').at(-1);
  await expect(async () => {
    const story = await owner.pullRow(storyId, storyId);
    expect(story).toMatchObject({
      subjectBirthDate: '1944-06-01',
      subjectBirthDatePrecision: 'month',
    });
    expect(await owner.pullRow(storyId, story.coverMediaId)).toMatchObject({ status: 'ready' });
  }).toPass();
});

test('a wide screen opens the editor as a dialog, and Discard deletes its draft', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/', {
    viewport: { width: 1280, height: 800 },
  });
  const nameField = page.getByRole('dialog', { name: 'New story' }).getByLabel('Name');
  for (const leaveEditor of [
    () => page.keyboard.press('Escape'),
    () => page.evaluate(() => history.back()),
  ]) {
    await page.getByRole('button', { name: 'New story' }).click();
    await expect(nameField).toBeFocused();
    await expect(nameField).toHaveValue('');
    await nameField.fill('Rosa');
    await leaveEditor();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(nameField).toBeHidden();
    await expect(page).toHaveURL('/');
  }
});

test('new memories are marked until the story is visited', async ({ server, openApp }) => {
  const owner = await server.createUser('Elena');
  const storyId = await owner.createStory();
  const page = await openApp(
    await server.createMember(owner, storyId, 'viewer'),
    `/stories/${storyId}`,
  );
  const storyCard = page.getByRole('button', { name: /^Rosa Alvarez/ });
  async function leaveStory() {
    await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(storyCard).toContainText('Viewer');
  }

  await leaveStory();
  await owner.createRow(storyId, 'memory', { type: 'quote', body: 'Eat first.' });
  await expect(storyCard).toContainText('1 new');
  await expect(storyCard).toContainText('Elena added a quote');
  await storyCard.click();
  await leaveStory();
  await expect(storyCard).not.toContainText('1 new');
});

test('a non-member sees "Story not found"', async ({ server, openApp }) => {
  const storyId = await (await server.createUser()).createStory();
  const page = await openApp(await server.createUser(), `/stories/${storyId}`);
  await expect(page.getByRole('heading', { name: 'Story not found' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to my stories' }).click();
  await expect(page).toHaveURL('/');
});

test('a phone in landscape shows a story without scrolling', async ({ server, openApp }) => {
  const owner = await server.createUser();
  await owner.createStory();
  const page = await openApp(owner, '/', { viewport: { width: 844, height: 390 } });

  await expect(page.getByText('Rosa Alvarez')).toBeInViewport({ ratio: 1 });
});
