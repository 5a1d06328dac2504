import { generateKeyPairSync } from 'node:crypto';
import { DAY_MS } from '@storytelling/domain';
import { decodeJwt } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createCertificateChain } from '../../../test/stores/certificate-chain';
import { startServerWithStores } from '../../../test/stores/store-server';
import { parseConfig } from '../../config';
import { createStoreLoaders } from '.';

const {
  server,
  mocks,
  storeSettings,
  interceptResponse,
  createPurchase,
  submitPurchase,
  sendNotification,
  getAccessEndMs,
} = await startServerWithStores();
const POLL_OPTIONS = { timeout: 20_000 };

describe('App Store', () => {
  const { createToken, createNotification } = mocks.appStore;

  test('a transaction from another root is refused, also inside a valid notification', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user);
    const token = await createCertificateChain().signPayload(
      decodeJwt(await createToken(purchase)),
    );
    await expect(submitPurchase(user, 'appStore', token)).rejects.toMatchObject({ status: 403 });
    const notification = createNotification(purchase, { signedTransactionInfo: token });
    expect(await sendNotification(notification)).toBe(403);
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test.each([{ environment: 'Xcode' }, { environment: 'LocalTesting' }, { bundleId: 'other.app' }])(
    'data with %j is refused',
    async (fields) => {
      const user = await server.createUser();
      await expect(
        submitPurchase(user, 'appStore', createPurchase(user, { fields })),
      ).rejects.toMatchObject({ code: 'invalid_signature' });
      expect(await sendNotification(createNotification(createPurchase(user), fields))).toBe(403);
    },
  );

  test('by default a sandbox purchase gives no access', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user, { fields: { environment: 'Sandbox' } });
    await expect(submitPurchase(user, 'appStore', purchase)).rejects.toThrow(
      'APP_STORE_ALLOW_SANDBOX',
    );
    expect(await sendNotification(createNotification(purchase))).toBe(204);
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test('with APP_STORE_ALLOW_SANDBOX a sandbox purchase is checked with the sandbox', async () => {
    const { config } = server.services;
    config.APP_STORE_ALLOW_SANDBOX = true;
    onTestFinished(() => void (config.APP_STORE_ALLOW_SANDBOX = undefined));
    const user = await server.createUser();
    const purchase = createPurchase(user, { fields: { environment: 'Sandbox' } });
    await submitPurchase(user, 'appStore', purchase);
    purchase.endMs += DAY_MS;
    await sendNotification(createNotification(purchase));
    expect(await getAccessEndMs(user)).toBe(purchase.endMs);
  });

  test('a resubscription from another account moves the purchase to that account', async () => {
    const [first, second] = await Promise.all([server.createUser(), server.createUser()]);
    const purchase = createPurchase(first);
    await submitPurchase(first, 'appStore', purchase);
    purchase.accountId = second.id.toUpperCase();
    await submitPurchase(second, 'appStore', purchase);
    expect(await getAccessEndMs(first)).toBeNull();
    expect(await getAccessEndMs(second)).toBe(purchase.endMs);
  });
});

describe('Google Play', () => {
  const { createNotification, acknowledgedTokens } = mocks.googlePlay;

  test('a push needs an unexpired Google token of the push account for this URL', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user);
    const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
    for (const notification of [
      { ...(await createNotification(purchase)), headers: {} },
      createNotification(purchase, {}, otherKey),
      createNotification(purchase, { email: 'other@example.test' }),
      createNotification(purchase, { email_verified: false }),
      createNotification(purchase, { aud: 'https://other.example.test' }),
      createNotification(purchase, { iss: 'https://other.example.test' }),
      createNotification(purchase, { exp: 1 }),
    ]) {
      expect(await sendNotification(notification)).toBe(403);
    }
    expect(await getAccessEndMs(user)).toBeNull();
  });

  test('a pending purchase gives nothing, and is acknowledged once paid', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user, {
      fields: {
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
        lineItems: [{ productId: 'monthly' }],
      },
    });
    expect((await submitPurchase(user, 'googlePlay', purchase)).activeUntil).toBeNull();
    expect(acknowledgedTokens).not.toContain(purchase.id);

    purchase.fields = {};
    await sendNotification(createNotification(purchase));
    expect(await getAccessEndMs(user)).toBe(purchase.endMs);
    await expect.poll(() => acknowledgedTokens, POLL_OPTIONS).toContain(purchase.id);
  });

  test.each([
    ['change of plan', (token) => ({ linkedPurchaseToken: token })],
    ['resubscription', (token) => ({ outOfAppPurchaseContext: { expiredPurchaseToken: token } })],
  ])('a %s keeps the owner and ends the replaced purchase', async (_name, createFields) => {
    const user = await server.createUser();
    const replaced = createPurchase(null, { endMs: Date.now() + 365 * DAY_MS });
    await submitPurchase(user, 'googlePlay', replaced);
    await expect.poll(() => acknowledgedTokens, POLL_OPTIONS).toContain(replaced.id);
    replaced.state = 'expired';
    const purchase = createPurchase(null, { fields: createFields(replaced.id) });
    await sendNotification(createNotification(purchase));
    await expect.poll(() => getAccessEndMs(user), POLL_OPTIONS).toBe(purchase.endMs);
  });

  test('a purchase that Google has discarded gives no access', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(user);
    interceptResponse.mockImplementation((reply, { url }) => {
      if (url.endsWith(purchase.id)) reply.code(410);
    });
    expect((await submitPurchase(user, 'googlePlay', purchase)).activeUntil).toBeNull();
  });
});

describe('settings', () => {
  test('no store is configured by default', () => {
    expect(createStoreLoaders(parseConfig(server.settings))).toEqual({});
  });

  test.each([
    ['APP_STORE_KEY_ID', '', 'Required with APP_STORE_APP_ID'],
    ['GOOGLE_PLAY_PUSH_EMAIL', '', 'Required with GOOGLE_PLAY_KEY_FILE'],
    ['TERMS_URL', '', 'Required with'],
    ['APP_IDENTIFIER', '', 'Required with'],
    ['APP_STORE_KEY_FILE', 'missing.p8', 'missing.p8 is not a readable .p8 key'],
    [
      'APP_STORE_ROOT_CERTIFICATE_FILE',
      'package.json',
      'package.json is not a readable certificate',
    ],
    ['GOOGLE_PLAY_KEY_FILE', 'package.json', 'package.json is not a readable service account key'],
  ])('%s=%j is refused at start', (name, value, message) => {
    expect(() => parseConfig({ ...server.settings, ...storeSettings, [name]: value })).toThrow(
      `${name}: ${message}`,
    );
  });
});
