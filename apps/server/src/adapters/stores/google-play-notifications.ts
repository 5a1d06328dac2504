import { API_PREFIX, entitlementsApi } from '@storytelling/domain';
import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ProblemError } from '../../http/problem';
import type { GooglePlaySettings } from './settings';
import { createStoreUnavailableError, type Store, type StoreTransport } from './store';

const KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

/** Returns null for a message of another kind, which Pub/Sub would resend after an error status. */
function parseNotification(base64: string) {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    return null;
  }
}

export function createNotificationReader(
  settings: GooglePlaySettings,
  transport: StoreTransport,
): Store['readNotification'] {
  const keySet = createRemoteJWKSet(KEY_SET_URL, { [customFetch]: transport.fetch });
  const findKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      throw error instanceof errors.JWKSNoMatchingKey
        ? error
        : createStoreUnavailableError('googlePlay');
    });

  /** Google signs tokens with any audience for any of its customers, so the sender matters too. */
  async function isFromPushAccount(authorizationHeader = ''): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(authorizationHeader.replace(/^Bearer /i, ''), findKey, {
        algorithms: ['RS256'],
        issuer: TOKEN_ISSUERS,
        audience:
          settings.PUBLIC_URL + API_PREFIX + entitlementsApi.receiveGooglePlayNotification.path,
      });
      return payload.email === settings.GOOGLE_PLAY_PUSH_EMAIL && payload.email_verified === true;
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  }

  return async ({ payload, authorizationHeader }) => {
    if (!(await isFromPushAccount(authorizationHeader))) {
      throw new ProblemError(
        'invalid_signature',
        'Authorization must hold a token of GOOGLE_PLAY_PUSH_EMAIL whose audience is this URL',
      );
    }
    const notification = parseNotification(payload);
    if (notification?.packageName !== settings.APP_IDENTIFIER) return null;
    const { subscriptionNotification, voidedPurchaseNotification } = notification;
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
  };
}
