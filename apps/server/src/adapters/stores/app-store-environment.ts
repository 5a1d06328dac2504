import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { AppStoreSettings } from './settings';
import { STORE_TIMEOUT_MS, type StoreTransport } from './store';

/** The library skips signature checks in its other environments, XCODE and LOCAL_TESTING. */
const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreEnvironment {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

export function createAppStoreEnvironment(
  environment: keyof typeof API_URLS,
  settings: AppStoreSettings,
  transport: StoreTransport,
): AppStoreEnvironment {
  type SendRequest = AppStoreServerAPIClient['makeFetchRequest'];

  /** The library's own requests have no timeout. */
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<SendRequest>
    ) {
      const response: Promise<unknown> = transport.fetch(
        `${API_URLS[environment]}${path}?${query.toString()}`,
        { method, body: body?.toString(), headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) },
      );
      // Declared as node-fetch's Response, of which the library reads `ok`, `status` and `json`.
      return response as ReturnType<SendRequest>;
    }
  }

  return {
    verifier: new SignedDataVerifier(
      [settings.APP_STORE_ROOT_CERTIFICATE_FILE],
      transport.hasOnlineChecks,
      environment,
      settings.APP_IDENTIFIER,
      settings.APP_STORE_APP_ID,
    ),
    client: new Client(
      settings.APP_STORE_KEY_FILE,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_IDENTIFIER,
      environment,
    ),
  };
}
