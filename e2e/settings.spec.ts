import { accountApi, membersApi } from '@storytelling/domain';
import { expect, signIn, test, waitForDatabaseWrites } from './support';
import { createStoryFixture, getButton } from './support/memory-editor';

const FEEDBACK_MESSAGE = 'Please add a search.';

function openRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

function listFeedback(server) {
  return server.database.db.selectFrom('feedback').selectAll().execute();
}

async function getAccountUser(user) {
  return (await user.call(accountApi.getAccount, {})).user;
}

test('acceptance 12: feedback of 20 characters is confirmed and stored', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await getButton(page, 'Settings').click();
  await openRow(page, 'Send feedback');
  await page.getByLabel('Your message').fill('Too short');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Please write at least 10 characters.')).toBeVisible();
  await expect(page.getByLabel('Your message')).toBeFocused();

  await page.getByRole('radio', { name: 'An idea' }).click();
  await page.getByLabel('Your message').fill(FEEDBACK_MESSAGE);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Thank you. Your feedback was sent.')).toBeVisible();
  expect(await listFeedback(server)).toMatchObject([
    {
      userId: user.id,
      category: 'idea',
      message: FEEDBACK_MESSAGE,
      appVersion: expect.stringMatching(/[1-9]/),
    },
  ]);
});

test('feedback keeps its draft, and is queued while offline', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/settings');
  await openRow(page, 'Send feedback');
  await page.getByLabel('Your message').fill(FEEDBACK_MESSAGE);
  await page.goBack();
  await expect(getButton(page, /^Send feedback/)).toBeFocused();
  await page.context().setOffline(true);
  await openRow(page, 'Send feedback');
  await getButton(page, 'Send').click();
  await expect(page.getByText("Your feedback will be sent when you're back online.")).toBeVisible();
  expect(await listFeedback(server)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => listFeedback(server)).toMatchObject([{ message: FEEDBACK_MESSAGE }]);
  await openRow(page, 'Send feedback');
  await expect(page.getByLabel('Your message')).toHaveValue('');
});

test('a user changes their name, e-mail address, text size and language', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const email = 'elena.new@example.test';
  const page = await openApp(user, '/settings');
  await openRow(page, 'Your name');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Tía Elena');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Your name Tía Elena')).toBeVisible();

  await openRow(page, 'E-mail address');
  await page.getByLabel('New e-mail address').fill(` ${email.toUpperCase()}`);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await waitForDatabaseWrites(page);
  await page.reload();
  const code = server.getSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.getByLabel('6-digit code').fill(code);
  await expect(getButton(page, `E-mail address ${email}`)).toBeVisible();

  await openRow(page, 'Text size');
  await page.getByRole('radio', { name: 'Largest' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Signed-in devices')).toHaveCSS('font-size', '34px');
  await openRow(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect
    .poll(() => getAccountUser(user))
    .toMatchObject({ displayName: 'Tía Elena', email, language: 'es' });
});

test('the device list recovers from being offline, and signs the other devices out', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings');
  await page.context().setOffline(true);
  await openRow(page, 'Signed-in devices');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, 'Sign out all other devices').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Unknown device')).toBeHidden();
  await expect(page.getByText(/^This device/)).toBeVisible();
  await expect(getAccountUser(user)).rejects.toMatchObject({ status: 401 });
});

test('sign-out counts the work that is not on the server, then erases it', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await getButton(page, 'New story').click();
  await page.context().setOffline(true);
  await page.getByLabel('Name').fill('Rosa Alvarez');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await openRow(page, 'Send feedback');
  await page.getByLabel('Your message').fill(FEEDBACK_MESSAGE);
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    '•1 draft',
    "•1 item that hasn't uploaded yet",
  ]);
  await getButton(page, 'Erase and sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await page.context().setOffline(false);
  await signIn(page, server, user.email);
  await expect(page.getByRole('heading', { name: 'Whose story will you tell?' })).toBeVisible();
});

test('account deletion requires a choice for each owned story, and applies it', async ({
  server,
  openApp,
}) => {
  const { owner, storyId } = await createStoryFixture(server);
  const deletedStoryId = await owner.createStory({ subjectName: 'Grandpa' });
  const member = await server.createMember(owner, storyId, 'viewer');
  await owner.addMember(deletedStoryId, member, 'editor');
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'quote', body: 'Eat first.' });
  const page = await openApp(owner, '/settings/delete-account');
  const chooseOption = (groupName, name) =>
    page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();

  await expect(getButton(page, 'Export a copy first: Grandpa')).toBeVisible();
  await expect(page.getByText(/^1 memory · In your stories since /)).toBeVisible();
  await chooseOption('Rosa Alvarez', 'Pass it on to Marco');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Choose what happens to the story of Grandpa.')).toBeInViewport();
  await chooseOption('Grandpa', 'Delete the story');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('The story of Grandpa');
  await expect(page.getByRole('dialog')).not.toContainText('Rosa Alvarez');
  await getButton(page, 'Delete forever').click();

  await expect(page).toHaveURL('/sign-in');
  expect(await member.pullRow(storyId, storyId)).toMatchObject({ ownerId: member.id });
  expect(await member.pullRow(storyId, memoryId)).toMatchObject({
    body: 'Eat first.',
    authorId: null,
  });
  await expect(member.pull(deletedStoryId)).rejects.toMatchObject({ status: 404 });
});

test('a user who has left every story deletes their account with its contributions', async ({
  server,
  openApp,
}) => {
  const { owner, storyId } = await createStoryFixture(server);
  const member = await server.createMember(owner, storyId, 'contributor');
  const memoryId = await member.createRow(storyId, 'memory', { type: 'quote', body: 'Eat first.' });
  await member.call(membersApi.removeMember, { params: { storyId, userId: member.id } });
  const page = await openApp(member, '/settings/delete-account');
  await page.getByRole('radio', { name: 'Delete them' }).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await owner.pullRow(storyId, memoryId))?.body).toBeUndefined();
});
