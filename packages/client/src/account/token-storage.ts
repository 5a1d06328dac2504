import { NetworkError } from '../errors';
import type { SecureStorage } from '../services';

const CREDENTIAL_KEY = 'session';

/** `userId` prevents a token from being used with another account's database. */
interface Credential {
  userId: string;
  token: string;
}

export function createTokenStorage(secureStorage: SecureStorage) {
  let credential: Credential | null | undefined;

  return {
    /** A locked keychain is no sign-out: it rejects with `NetworkError`, and is read again later. */
    readToken: async (userId: string): Promise<string | null> => {
      if (credential === undefined) {
        const json = await secureStorage.getItem(CREDENTIAL_KEY).catch((cause: unknown) => {
          throw new NetworkError('Secure storage is not readable', { cause });
        });
        credential ??= JSON.parse(json ?? 'null') as Credential | null;
      }
      return credential?.userId === userId ? credential.token : null;
    },
    writeToken: async (userId: string, token: string): Promise<void> => {
      await secureStorage.setItem(CREDENTIAL_KEY, JSON.stringify({ userId, token }));
      credential = { userId, token };
    },
    deleteToken: (): Promise<void> => {
      credential = null;
      return secureStorage.deleteItem(CREDENTIAL_KEY);
    },
  };
}
