import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { DAY_MS } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { createCertificateChain } from './certificate-chain';
import { APP_IDENTIFIER, type MockPurchase } from './mock-purchase';

const APP_ID = 1234567890;
const STATUS_BY_STATE = { active: 1, cancelled: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 };
const HOST_BY_ENVIRONMENT = {
  Production: 'api.storekit.apple.com',
  Sandbox: 'api.storekit-sandbox.apple.com',
};

function createTransaction({ id, productId, state, endMs, accountId, fields }: MockPurchase) {
  return {
    originalTransactionId: id,
    transactionId: `${id}${endMs}`,
    bundleId: APP_IDENTIFIER,
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    productId,
    appAccountToken: accountId,
    expiresDate: state === 'grace' ? Date.now() - DAY_MS : endMs,
    revocationDate: state === 'refunded' ? Date.now() : undefined,
    ...fields,
  };
}

/** Serves Get All Subscription Statuses, and signs transactions and version 2 notifications. */
export function registerAppStoreMock(app: FastifyInstance, purchases: Map<string, MockPurchase>) {
  const { rootCertificate, signPayload } = createCertificateChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuer = randomUUID();

  app.get<{ Params: { host: string; id: string } }>(
    '/:host/inApps/v1/subscriptions/:id',
    async ({ headers, params: { host, id } }, reply) => {
      await jwtVerify(headers.authorization.replace('Bearer ', ''), apiKey.publicKey, {
        issuer,
        audience: 'appstoreconnect-v1',
      });
      const purchase = purchases.get(id);
      const transaction = purchase && createTransaction(purchase);
      const environment = transaction?.environment;
      if (HOST_BY_ENVIRONMENT[environment] !== host)
        return reply.code(404).send({ errorCode: 4040010 });
      const item = {
        originalTransactionId: id,
        status: STATUS_BY_STATE[purchase.state],
        signedTransactionInfo: await signPayload(transaction),
        signedRenewalInfo: await signPayload({
          originalTransactionId: id,
          environment,
          autoRenewStatus: purchase.state === 'cancelled' ? 0 : 1,
          gracePeriodExpiresDate: purchase.state === 'grace' ? purchase.endMs : undefined,
        }),
      };
      const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }];
      return { environment, bundleId: APP_IDENTIFIER, appAppleId: APP_ID, data };
    },
  );

  const createToken = (purchase: MockPurchase) => signPayload(createTransaction(purchase));
  return {
    settings: {
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: issuer,
      APP_STORE_KEY_ID: 'ABCDE12345',
    },
    files: {
      APP_STORE_KEY_FILE: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APP_STORE_ROOT_CERTIFICATE_FILE: rootCertificate,
    },
    createToken,
    async createNotification(purchase: MockPurchase | null, dataFields = {}) {
      const signedPayload = await signPayload({
        notificationType: purchase ? 'DID_RENEW' : 'TEST',
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          appAppleId: APP_ID,
          bundleId: APP_IDENTIFIER,
          environment: purchase?.fields?.environment ?? 'Production',
          signedTransactionInfo: purchase ? await createToken(purchase) : undefined,
          ...dataFields,
        },
      });
      return { path: '/store-notifications/app-store', body: { signedPayload }, headers: {} };
    },
  };
}
