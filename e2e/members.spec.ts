import { DAY_MS, membersApi } from '@storytelling/domain';
import { expect, test } from './support';
import { createStoryFixture, getButton } from './support/memory-editor';

function getMemberRows(page) {
  return page.getByRole('list', { name: 'Members' }).getByRole('listitem');
}

function createInvite(owner, storyId) {
  return owner.call(membersApi.createInvite, { params: { storyId }, body: { role: 'viewer' } });
}

async function joinWithCode(page, code) {
  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill(code);
  await getButton(page, 'Join').click();
}

test('acceptance 4: a second account joins as a contributor with the invite code', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(page, 'Story menu').click();
  await page.getByRole('menuitem', { name: 'Members' }).click();
  await expect(getMemberRows(page)).toHaveText([/Elena \(you\)Owner/]);
  await getButton(page, 'Invite someone').click();
  await page.getByRole('button', { name: /^Contributor/ }).click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
  await getButton(page, 'Share invite').click();
  await expect(page.getByText('Invite copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${server.url}/join/${code.replace('-', '')}`,
  );
  await getButton(page, 'Close').click();
  await expect(page.getByRole('button', { name: code })).toBeVisible();

  const guestPage = await openApp(await server.createUser('Marco'));
  await joinWithCode(guestPage, code);
  await expect(guestPage.getByRole('heading', { name: 'Rosa Alvarez', level: 1 })).toBeVisible();
  await getButton(guestPage, 'Back').click();
  await expect(guestPage.getByRole('button', { name: /^Rosa Alvarez/ })).toContainText(
    'Contributor',
  );

  await expect(getMemberRows(page)).toHaveText([/Elena/, /MarcoContributor/]);
  await expect(page.getByRole('button', { name: code })).toBeHidden();
});

test('acceptance 8: an invite from 15 days earlier is no longer valid', async ({
  server,
  openApp,
}) => {
  server.clock.offsetMs = -15 * DAY_MS;
  const { owner, storyId } = await createStoryFixture(server);
  const { code } = await createInvite(owner, storyId);
  server.clock.offsetMs = 0;

  const page = await openApp(await server.createUser('Marco'));
  await joinWithCode(page, code);
  await expect(page.getByText('This invite is no longer valid')).toBeVisible();
});

test('the owner revokes an invite, and can invite only while online', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const { code } = await createInvite(owner, storyId);
  const page = await openApp(owner, `${storyPath}/members`);
  await page.getByRole('button', { name: 'Viewer · until' }).click();
  await getButton(page, 'Revoke invite').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('Invites not used yet')).toBeHidden();
  const guest = await server.createUser();
  expect((await guest.request('POST', '/invites/accept', { code })).status).toBe(410);

  await page.context().setOffline(true);
  await expect(
    page.getByText("You can invite people and change roles when you're back online."),
  ).toBeVisible();
  await expect(getButton(page, 'Invite someone')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Invite someone')).toBeEnabled();
});

test('the owner promotes a member, transfers the story to them and leaves', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const member = await server.createMember(owner, storyId, 'viewer');
  const page = await openApp(owner, `${storyPath}/settings`);
  await page.getByRole('button', { name: /^Transfer ownership/ }).click();
  await getButton(page, 'Go to Members').click();
  await page.getByRole('button', { name: /^Marco/ }).click();
  await expect(page.getByRole('button', { name: /^Transfer ownership/ })).toBeDisabled();
  await page.getByRole('radio', { name: /^Editor/ }).click();
  await expect(page.getByText('Role changed')).toBeVisible();
  await page.getByRole('radio', { name: /^Viewer/ }).click();
  await expect(page.getByText('question links they sent will stop working')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('radio', { name: /^Editor/ })).toBeChecked();
  await getButton(page, 'Transfer ownership').click();
  await getButton(page, 'Make owner').click();
  await expect(getMemberRows(page)).toHaveText([/MarcoOwner/, /Elena \(you\)Editor/]);
  await expect(getButton(page, 'Invite someone')).toBeHidden();

  await getButton(page, 'Back').click();
  await expect(
    page.getByText('Only the owner, Marco, can edit or delete this story.'),
  ).toBeVisible();
  await expect(getButton(page, 'Delete story')).toBeHidden();
  await getButton(page, 'Leave story').click();
  await getButton(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'Whose story will you tell?' })).toBeVisible();
  expect(await member.pullRow(storyId, storyId)).toMatchObject({ ownerId: member.id });
});

test("a removed member's story disappears from their open screen", async ({ server, openApp }) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const memberPage = await openApp(await server.createMember(owner, storyId, 'editor'), storyPath);
  await expect(getButton(memberPage, 'Story menu')).toBeVisible();
  const page = await openApp(owner, `${storyPath}/members`);
  await page.getByRole('button', { name: /^Marco/ }).click();
  await getButton(page, 'Remove from story').click();
  await getButton(page, 'Remove').click();
  await expect(getMemberRows(page)).toHaveText([/Elena/]);

  await expect(memberPage.getByRole('heading', { name: 'Story not found' })).toBeVisible();
  await getButton(memberPage, 'Go to my stories').click();
  await expect(
    memberPage.getByRole('heading', { name: 'Whose story will you tell?' }),
  ).toBeVisible();
});

test('deleting a story offers an export and requires its name', async ({ server, openApp }) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const page = await openApp(owner, `${storyPath}/settings`);
  await getButton(page, 'Delete story').click();
  await expect(getButton(page, 'Export the story')).toBeVisible();
  await page.getByLabel('To confirm').fill('Rosa');
  await getButton(page, 'Delete story forever').click();
  await expect(page.getByText("That isn't the name of this story.")).toBeVisible();

  await page.getByLabel('To confirm').fill(' rosa álvarez');
  await getButton(page, 'Delete story forever').click();
  await expect(page.getByRole('heading', { name: 'Whose story will you tell?' })).toBeVisible();
  await expect(owner.pull(storyId)).rejects.toMatchObject({ status: 404 });
});
