import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { DAY_MS, entitlementsApi } from '@storytelling/domain';
import { installFakeStore } from '@storytelling/server/test';
import { expect, test } from './support';
import { getButton } from './support/memory-editor';

const QUOTE = 'Bring a sweater anyway';

let owner;
let storyId;
let memoryId;

const getPaywall = (page) => page.getByRole('heading', { name: 'Keep the story growing' });
const getEntitlement = () => owner.call(entitlementsApi.getEntitlement, {});

test.beforeEach(async ({ server }) => {
  owner = await server.createUser();
  storyId = await owner.createStory();
  memoryId = await owner.createRow(storyId, 'memory', { type: 'quote', body: QUOTE });
});

test('acceptance 6: after 31 days Add opens the paywall, and memories stay viewable', async ({
  server,
  openApp,
}) => {
  const page = await openApp(owner, `/stories/${storyId}/memories`, { isPrivate: true });
  await expect(page.getByText(QUOTE)).toBeVisible();
  server.clock.offsetMs = 31 * DAY_MS;
  await page.clock.setSystemTime(Date.parse(owner.trialStartedAt) + 31 * DAY_MS);

  await getButton(page, 'Add').click();
  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByText('Your free trial has ended')).toBeVisible();
  await getButton(page, 'Close').click();
  await page.getByText(QUOTE).click();
  await expect(page).toHaveURL(new RegExp(memoryId));
  await expect(page.getByRole('main').getByText(QUOTE)).toBeVisible();
});

test('acceptance 6: after 31 days the API refuses a write with 402, and serves memories', async ({
  server,
}) => {
  server.clock.offsetMs = 31 * DAY_MS;
  const fields = { type: 'quote', body: 'Too late' };
  expect(
    await owner.push(storyId, {
      entity: 'memory',
      entityId: randomUUID(),
      operation: 'create',
      fields,
    }),
  ).toMatchObject([{ status: 402, code: 'entitlement_required' }]);
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ body: QUOTE });
});

test('the web app shows the days left, refers to the phone app, and restores', async ({
  server,
  openApp,
}) => {
  server.clock.offsetMs = 27 * DAY_MS;
  const page = await openApp(owner);
  await expect(page.getByText('Your free trial has 3 days left.')).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(page.getByText('3 days left', { exact: true })).toBeVisible();

  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('app on your phone')).toBeVisible();
  await expect(page.getByText(`Sign in there as ${owner.email}`)).toBeVisible();
  await expect(getButton(page, 'Write to us')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeHidden();
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText("We didn't find an active subscription.")).toBeVisible();

  await page.route(
    '**/entitlement',
    async (route) => {
      await server.runAdminCommand('grant-access', owner.email, '365');
      await route.continue();
    },
    { times: 1 },
  );
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await expect(page.getByText(/You can add and edit until/)).toBeVisible();
});

test.describe('with the fake store', () => {
  const WEB_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/dev/dist');
  test.use({ serverOptions: { settings: { WEB_DIRECTORY }, configureApp: installFakeStore } });

  async function answerStoreDialog(page, buttonName, answer: 'accept' | 'dismiss') {
    await Promise.all([
      page.waitForEvent('dialog').then((dialog) => dialog[answer]()),
      getButton(page, buttonName).click(),
    ]);
  }

  test('a cancel changes nothing, a purchase gives access, and Restore brings it back', async ({
    openApp,
  }) => {
    const page = await openApp(owner, '/settings');
    await getButton(page, 'Subscribe').click();
    await page.getByRole('radio', { name: 'Monthly, $4.99 a month' }).click();
    await answerStoreDialog(page, 'Subscribe', 'dismiss');
    await getButton(page, 'Restore purchase').click();
    await expect(page.getByText("We didn't find an active subscription.")).toBeVisible();
    expect((await getEntitlement()).activeUntil).toBeNull();

    await answerStoreDialog(page, 'Subscribe', 'accept');
    await expect(getButton(page, 'Manage subscription')).toBeVisible();
    const { activeUntil } = await getEntitlement();
    expect((Date.parse(activeUntil) - Date.now()) / DAY_MS).toBeCloseTo(30);

    await answerStoreDialog(page, 'Manage subscription', 'accept');
    await expect(page.getByText('Your free trial has ended')).toBeVisible();
    await getButton(page, 'Restore purchase').click();
    await expect(page.getByText('Your subscription is active')).toBeVisible();
    expect(await getEntitlement()).toMatchObject({ activeUntil });
  });

  test('work that a 402 held arrives after the purchase', async ({ server, openApp }) => {
    const listAlbums = async () =>
      (await owner.pull(storyId)).changes.filter(({ entity }) => entity === 'album');
    const page = await openApp(owner, `/stories/${storyId}/albums`);
    // The trial ends while the mutation is on its way.
    await page.route('**/mutations', (route) => {
      server.clock.offsetMs = 31 * DAY_MS;
      return route.continue();
    });
    await getButton(page, 'New album').click();
    await page.getByRole('textbox', { name: 'Album name' }).fill('Summer');
    await getButton(page, 'Save').click();
    const heldNotice = page.getByText('will upload when you subscribe');
    await expect(heldNotice).toBeVisible();
    expect(await listAlbums()).toEqual([]);

    await getButton(page, 'See plans').click();
    await answerStoreDialog(page, 'Subscribe', 'accept');
    await expect(page.getByRole('heading', { name: 'Summer' })).toBeVisible();
    await expect(heldNotice).toBeHidden();
    await expect.poll(listAlbums).toMatchObject([{ row: { name: 'Summer' } }]);
  });
});
