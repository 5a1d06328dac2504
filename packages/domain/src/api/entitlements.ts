import { z } from 'zod';
import { timestampSchema } from '../scalars';
import { defineEndpoint } from './endpoint';

/** A signed App Store transaction with its certificate chain has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 32_000;

export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];
export const storeNameSchema = z.enum(STORE_NAMES);

const entitlementSchema = z.object({
  /** The latest end among the user's subscriptions and the operator's grant. */
  activeUntil: timestampSchema.nullable(),
  /** The active store subscription that ends last. */
  subscription: z
    .object({ store: storeNameSchema, activeUntil: timestampSchema, willRenew: z.boolean() })
    .nullable(),
  /** The store of a subscription that is paused or awaits a payment, and so can charge again. */
  suspendedStore: storeNameSchema.nullable(),
  /** The stores whose purchases this server can verify. */
  stores: z.array(storeNameSchema),
  productIds: z.array(z.string()),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementsApi = {
  getEntitlement: defineEndpoint({
    method: 'GET',
    path: '/entitlement',
    summary: "Get the user's subscription and the products on sale",
    access: 'session',
    response: entitlementSchema,
  }),
  submitPurchase: defineEndpoint({
    method: 'POST',
    path: '/entitlement/purchases',
    summary: 'Verify a purchase with its store and bind it to the user',
    access: 'session',
    body: z.object({
      store: storeNameSchema,
      /** The App Store's signed transaction, or Google Play's purchase token. */
      token: z
        .string()
        .max(MAX_PURCHASE_TOKEN_LENGTH)
        .regex(/^[\w-][!-~]*$/),
    }),
    response: entitlementSchema,
  }),
  receiveAppStoreNotification: defineEndpoint({
    method: 'POST',
    path: '/store-notifications/app-store',
    summary: 'Receive a signed App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string() }),
  }),
  receiveGooglePlayNotification: defineEndpoint({
    method: 'POST',
    path: '/store-notifications/google-play',
    summary: 'Receive a Google Play notification from an authenticated Pub/Sub push subscription',
    access: 'public',
    body: z.object({ message: z.object({ data: z.string() }) }),
  }),
};
