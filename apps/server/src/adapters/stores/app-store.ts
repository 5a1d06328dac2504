import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { ProblemError } from '../../http/problem';
import { createAppStoreEnvironment, type AppStoreEnvironment } from './app-store-environment';
import type { AppStoreSettings } from './settings';
import { createStoreUnavailableError, type Store, type StoreTransport } from './store';

/** Marks the purchase ids of the sandbox, in which App Review and TestFlight buy. */
const SANDBOX_PREFIX = 'sandbox:';
const ENDED_STATUSES: unknown[] = [Status.EXPIRED, Status.REVOKED];
const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

/** Reads unverified data, only to select the verifier, which checks the environment again. */
function isFromSandbox(signedData: string): boolean {
  try {
    const payload = decodeJwt<{ data?: { environment?: unknown } }>(signedData);
    return (payload.data?.environment ?? payload.environment) === Environment.SANDBOX;
  } catch {
    return false;
  }
}

function throwVerificationProblem(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    throw createStoreUnavailableError('appStore');
  throw new ProblemError(
    'invalid_signature',
    `The App Store's signed data was refused with ${VerificationStatus[error.status]}`,
  );
}

async function fetchLatestTransaction({ client, verifier }: AppStoreEnvironment, id: string) {
  const response = await client.getAllSubscriptionStatuses(id).catch((error: unknown) => {
    const exception = error instanceof APIException ? error : undefined;
    if (UNKNOWN_TRANSACTION_ERRORS.includes(exception?.apiError)) return null;
    throw createStoreUnavailableError('appStore', exception?.httpStatusCode);
  });
  const item = response?.data
    ?.flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === id);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;
  const [transaction, renewal] = await Promise.all([
    verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
    verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
  ]).catch(throwVerificationProblem);
  const endMsByStatus = new Map<unknown, number | undefined>([
    [Status.ACTIVE, transaction.expiresDate],
    [Status.BILLING_GRACE_PERIOD, renewal.gracePeriodExpiresDate],
  ]);
  const willRenew =
    renewal.autoRenewStatus === AutoRenewStatus.ON && !ENDED_STATUSES.includes(item.status);
  return { transaction, willRenew, endMs: endMsByStatus.get(item.status) ?? null };
}

export function createAppStore(settings: AppStoreSettings, transport: StoreTransport): Store {
  const production = createAppStoreEnvironment(Environment.PRODUCTION, settings, transport);
  const sandbox = createAppStoreEnvironment(Environment.SANDBOX, settings, transport);
  const selectVerifier = (signedData: string) =>
    (isFromSandbox(signedData) ? sandbox : production).verifier;
  // A sandbox purchase costs nothing.
  const isRefused = (purchaseId: string) =>
    purchaseId.startsWith(SANDBOX_PREFIX) && !settings.APP_STORE_ALLOW_SANDBOX;

  async function verifyTransaction(signedTransaction: string): Promise<string> {
    const { originalTransactionId, environment } = await selectVerifier(signedTransaction)
      .verifyAndDecodeTransaction(signedTransaction)
      .catch(throwVerificationProblem);
    if (!originalTransactionId)
      throw new ProblemError('invalid', 'The transaction has no originalTransactionId');
    return (environment === Environment.SANDBOX ? SANDBOX_PREFIX : '') + originalTransactionId;
  }

  return {
    async readPurchaseId(token) {
      const purchaseId = await verifyTransaction(token);
      if (isRefused(purchaseId))
        throw new ProblemError('invalid', 'A sandbox purchase requires APP_STORE_ALLOW_SANDBOX');
      return purchaseId;
    },

    async readNotification({ payload }) {
      const { data } = await selectVerifier(payload)
        .verifyAndDecodeNotification(payload)
        .catch(throwVerificationProblem);
      return data?.signedTransactionInfo ? verifyTransaction(data.signedTransactionInfo) : null;
    },

    async fetchSubscription(purchaseId) {
      if (isRefused(purchaseId)) return { activeUntilMs: null, willRenew: false };
      const latest = await fetchLatestTransaction(
        purchaseId.startsWith(SANDBOX_PREFIX) ? sandbox : production,
        purchaseId.replace(SANDBOX_PREFIX, ''),
      );
      if (!latest) return null;
      const { productId, revocationDate, inAppOwnershipType, appAccountToken } = latest.transaction;
      if (!settings.SUBSCRIPTION_PRODUCT_IDS.includes(productId ?? '')) return null;
      return {
        activeUntilMs: revocationDate === undefined ? latest.endMs : null,
        willRenew: latest.willRenew,
        // A relative's transaction under Family Sharing does not belong to the buyer's account.
        accountId:
          inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED ? undefined : appAccountToken,
      };
    },
  };
}
