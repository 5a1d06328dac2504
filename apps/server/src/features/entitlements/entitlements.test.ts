import { EventEmitter, once } from 'node:events';
import {
  DAY_MS,
  entitlementsApi,
  erasureApi,
  STORE_NAMES,
  toTimestamp,
} from '@storytelling/domain';
import { describe, expect, test } from 'vitest';
import { startServerWithStores } from '../../../test/stores/store-server';

const {
  server,
  mocks,
  interceptResponse,
  createPurchase,
  submitPurchase,
  sendNotification,
  getAccessEndMs,
} = await startServerWithStores();

describe.each(STORE_NAMES)('%s', (store) => {
  const { createNotification, createToken } = mocks[store];

  async function createSubscriber() {
    const user = await server.createUser();
    const purchase = createPurchase(user);
    await submitPurchase(user, store, purchase);
    return { user, purchase };
  }

  test('a purchase gives write access until its end, however often it is submitted', async () => {
    const user = await server.createUser();
    server.clock.offsetMs = 31 * DAY_MS;
    await expect(user.createStory()).rejects.toThrow('402');

    const purchase = createPurchase(user, { endMs: server.clock.now() + 30 * DAY_MS });
    const activeUntil = toTimestamp(purchase.endMs);
    const results = await Promise.all([1, 2, 3].map(() => submitPurchase(user, store, purchase)));
    for (const result of results)
      expect(result).toMatchObject({ activeUntil, subscription: { store, willRenew: true } });
    await user.createStory();

    server.clock.offsetMs = 62 * DAY_MS;
    await expect(user.createStory()).rejects.toThrow('402');
    expect((await user.call(entitlementsApi.getEntitlement, {})).subscription).toBeNull();
  });

  test.each([
    ['active', { willRenew: true }],
    ['grace', { willRenew: true }],
    ['cancelled', { willRenew: false }],
    ['unpaid', null],
    ['expired', null],
    ['refunded', null],
  ] as const)('the state %s survives repeated and outdated messages', async (state, expected) => {
    const { user, purchase } = await createSubscriber();
    const outdatedToken = await createToken(purchase);
    const outdatedNotification = await createNotification(purchase);
    Object.assign(purchase, { state, endMs: purchase.endMs + 16 * DAY_MS });
    const notification = await createNotification(purchase);

    for (const message of [notification, outdatedNotification, notification]) {
      expect(await sendNotification(message)).toBe(204);
      expect(await getAccessEndMs(user)).toBe(expected && purchase.endMs);
    }
    const { subscription, suspendedStore } = await submitPurchase(user, store, outdatedToken);
    expect(suspendedStore).toBe(state === 'unpaid' ? store : null);
    expect(subscription).toEqual(
      expected && { ...expected, store, activeUntil: toTimestamp(purchase.endMs) },
    );
  });

  test('a slow store response does not undo a later refund', async () => {
    const { user, purchase } = await createSubscriber();
    const events = new EventEmitter();
    interceptResponse.mockImplementationOnce(() => {
      events.emit('intercepted');
      return once(events, 'released');
    });
    const slowRequest = sendNotification(createNotification(purchase));
    await once(events, 'intercepted');
    purchase.state = 'refunded';
    await sendNotification(createNotification(purchase));
    events.emit('released');
    expect(await slowRequest).toBe(204);
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test('a notification delivers a purchase that the app never submitted, after a store outage', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user);
    interceptResponse.mockImplementation((reply) => void reply.code(500));
    expect(await sendNotification(createNotification(purchase))).toBe(503);
    interceptResponse.mockReset();
    expect(await sendNotification(createNotification(purchase))).toBe(204);
    expect(await getAccessEndMs(user)).toBe(purchase.endMs);
  });

  test('a test notification is accepted', async () => {
    expect(await sendNotification(createNotification(null))).toBe(204);
  });

  test('another product and an unknown purchase give no access', async () => {
    const user = await server.createUser();
    const otherProduct = createPurchase(user, { productId: 'other' });
    for (const purchase of [otherProduct, { ...createPurchase(user), id: '1' }])
      await expect(submitPurchase(user, store, purchase)).rejects.toMatchObject({
        code: 'invalid',
      });
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test('a purchase belongs to its buyer, whoever submits it first', async () => {
    const [buyer, other] = await Promise.all([server.createUser(), server.createUser()]);
    const purchase = createPurchase(buyer);
    await expect(submitPurchase(other, store, purchase)).rejects.toMatchObject({
      code: 'purchase_in_use',
    });
    expect(await getAccessEndMs(other)).toBeNull();
    expect(await getAccessEndMs(buyer)).toBe(purchase.endMs);
  });

  test('account deletion leaves no row, and exactly one new account can restore the purchase', async () => {
    const { user, purchase } = await createSubscriber();
    await server.runAdminCommand('grant-access', user.email, '5');
    await user.call(erasureApi.deleteAccount, {
      body: { ownedStories: [], keepContributions: false },
    });
    expect(await sendNotification(createNotification(purchase))).toBe(204);
    const { rowCount } = await server.database.pool.query(
      `SELECT FROM purchase WHERE store_purchase_id = $1
       UNION ALL SELECT FROM access_grant WHERE user_id = $2`,
      [purchase.id, user.id],
    );
    expect(rowCount).toBe(0);

    const newUsers = await Promise.all([server.createUser(), server.createUser()]);
    const results = await Promise.allSettled(
      newUsers.map((newUser) => submitPurchase(newUser, store, purchase)),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    purchase.endMs += 30 * DAY_MS;
    await sendNotification(createNotification(purchase));
    expect(await Promise.all(newUsers.map(getAccessEndMs))).toEqual(
      results.map(({ status }) => (status === 'fulfilled' ? purchase.endMs : null)),
    );
  });

  test('a grant and a purchase never overwrite each other', async () => {
    const { user, purchase } = await createSubscriber();
    for (const dayCount of ['5', '0']) {
      await server.runAdminCommand('grant-access', user.email, dayCount);
      expect(await getAccessEndMs(user)).toBe(purchase.endMs);
    }
    await server.runAdminCommand('grant-access', user.email.toUpperCase(), '365');
    const grantEndMs = await getAccessEndMs(user);
    expect((grantEndMs - Date.now()) / DAY_MS).toBeCloseTo(365);

    purchase.state = 'refunded';
    await sendNotification(createNotification(purchase));
    expect(await getAccessEndMs(user)).toBe(grantEndMs);
    await server.runAdminCommand('grant-access', user.email, '0');
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test('the scheduled check finds a renewal whose notification was lost', async () => {
    await server.database.db.deleteFrom('purchase').execute();
    const { user, purchase } = await createSubscriber();
    purchase.endMs += 30 * DAY_MS;
    server.clock.offsetMs = 30 * DAY_MS;
    await server.runJob('schedule-purchase-checks');
    await expect.poll(() => getAccessEndMs(user), { timeout: 20_000 }).toBe(purchase.endMs);
  });
});

test.each([
  [['nobody@example.test', '30'], 'No account has the address nobody@example.test'],
  [['nobody@example.test', ''], 'Usage'],
  [['nobody@example.test', '-1'], 'Usage'],
])('grant-access refuses %j', async (commandArguments, message) => {
  await expect(server.runAdminCommand('grant-access', ...commandArguments)).rejects.toThrow(
    message,
  );
});

test('the production server has no fake store', async () => {
  const user = await server.createUser();
  expect((await user.request('DELETE', '/fake-store/access')).status).toBe(404);
  const token = `fake:${user.id}:${Date.now() + DAY_MS}`;
  await expect(submitPurchase(user, 'appStore', token)).rejects.toMatchObject({ status: 403 });
  await expect(submitPurchase(user, 'googlePlay', token)).rejects.toMatchObject({ status: 422 });
  expect(await getAccessEndMs(user)).toBeNull();
});
