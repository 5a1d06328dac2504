import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { API_PREFIX, toTimestamp } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { APP_IDENTIFIER, type MockPurchase } from './mock-purchase';

const PUBLIC_URL = 'https://stories.example.test';
const PUSH_EMAIL = 'push@example.test';
const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases`;
const STATE_NAMES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  unpaid: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

/** Serves OAuth tokens, Google's signing keys and subscriptions, and creates Pub/Sub pushes. */
export function registerGooglePlayMock(app: FastifyInstance, purchases: Map<string, MockPurchase>) {
  const serviceKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const acknowledgedTokens = new Set<string>();

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  );
  app.post<{ Body: URLSearchParams }>('/oauth2.googleapis.com/token', async ({ body }) => {
    await jwtVerify(body.get('assertion'), serviceKey.publicKey);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });
  app.get('/www.googleapis.com/oauth2/v3/certs', () => ({
    keys: [{ ...signingKey.publicKey.export({ format: 'jwk' }), kid: 'key', alg: 'RS256' }],
  }));

  const onRequest = async ({ headers, params }, reply) => {
    if (headers.authorization !== `Bearer ${accessToken}`) await reply.code(401).send({});
    else if (!purchases.has(params.token))
      await reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
  };
  app.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    { onRequest },
    ({ params: { token } }) => {
      const { productId, state, endMs, accountId, fields } = purchases.get(token);
      const autoRenewEnabled = state !== 'cancelled' || undefined;
      return {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: `SUBSCRIPTION_STATE_${STATE_NAMES[state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgedTokens.has(token) ? 'ACKNOWLEDGED' : 'PENDING'}`,
        externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
        lineItems: [
          { productId, expiryTime: toTimestamp(endMs), autoRenewingPlan: { autoRenewEnabled } },
        ],
        ...fields,
      };
    },
  );
  app.post<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^\\d+)::acknowledge`,
    { onRequest },
    ({ params }, reply) => {
      acknowledgedTokens.add(params.token);
      return reply.code(204).send();
    },
  );

  return {
    settings: { PUBLIC_URL, GOOGLE_PLAY_PUSH_EMAIL: PUSH_EMAIL },
    files: {
      GOOGLE_PLAY_KEY_FILE: JSON.stringify({
        type: 'service_account',
        client_email: 'server@example.test',
        private_key: serviceKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      }),
    },
    acknowledgedTokens,
    createToken: async ({ id }: MockPurchase) => id,
    async createNotification(
      purchase: MockPurchase | null,
      claims = {},
      key = signingKey.privateKey,
    ) {
      const path = '/store-notifications/google-play';
      const token = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUBLIC_URL + API_PREFIX + path,
        exp: Math.floor(Date.now() / 1000) + 3600,
        email: PUSH_EMAIL,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'key' })
        .sign(key);
      const kind =
        purchase?.state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const notification = {
        version: '1.0',
        packageName: APP_IDENTIFIER,
        eventTimeMillis: String(Date.now()),
        ...(purchase ? { [kind]: { purchaseToken: purchase.id } } : { testNotification: {} }),
      };
      const message = { data: btoa(JSON.stringify(notification)), messageId: randomUUID() };
      return { path, body: { message }, headers: { authorization: `Bearer ${token}` } };
    },
  };
}
