import { authApi, type User } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { sendRequest } from '../api';
import { createId } from '../create-id';
import type { ClientServices } from '../services';
import { loadRecordTable, type Database } from '../storage';
import type { TaskScope } from '../tasks';
import type { Client, SessionState } from '../types';
import { eraseAccount, openAccount, type OpenAccount } from './open-account';
import { createTokenStorage } from './token-storage';

const SIGNED_IN_KEY = 'signedIn';
/** Holds the user during a sign-out, so that the next start completes an interrupted erasure. */
const ERASING_KEY = 'erasing';

/** Restores the session that the device's `database` names, and manages sign-in and sign-out. */
export async function loadSession(services: ClientServices, scope: TaskScope, database: Database) {
  /** Also holds, by id, each user whose database is kept while another is signed in. */
  const users = await loadRecordTable<User>(database, 'session');
  const storageIds = await loadRecordTable<string>(database, 'storage_id');
  const tokens = createTokenStorage(services.secureStorage);
  const session = createStore<SessionState>(() => ({ status: 'signedOut' }));
  const mutex = new Mutex();
  let activeAccount: OpenAccount | null = null;

  async function activateAccount(user: User): Promise<void> {
    const storageId = storageIds.records.get(user.id) ?? createId();
    await database.transact((transaction) => storageIds.put(transaction, user.id, storageId));
    const readToken = () => tokens.readToken(user.id);
    const account = await openAccount(services, { user, storageId, readToken });
    activeAccount = account;
    account.connectionState.subscribe(({ isExpired }, previous) => {
      if (account !== activeAccount || isExpired === previous.isExpired) return;
      session.setState({ status: isExpired ? 'expired' : 'active', account: account.client }, true);
    });
    session.setState({ status: 'active', account: account.client }, true);
    scope.runInBackground(account.client.synchronize());
  }

  async function deactivateAccount(): Promise<void> {
    const account = activeAccount;
    if (!account) return;
    activeAccount = null;
    session.setState({ status: 'signedOut' }, true);
    await account.close();
  }

  async function completeErasure(): Promise<void> {
    const user = users.records.get(ERASING_KEY);
    if (!user) return;
    const storageId = storageIds.records.get(user.id);
    if (storageId !== undefined) await eraseAccount(services, storageId);
    await database.transact((transaction) => {
      users.delete(transaction, ERASING_KEY);
      storageIds.delete(transaction, user.id);
    });
  }

  /**
   * An address has a new user id when a restored backup predates its account. The new account takes
   * over the earlier one's database, which nobody could open again otherwise.
   */
  async function inheritStorage({ id, email }: User): Promise<void> {
    const [, user] =
      [...users.records].find(([key, kept]) => key === kept.id && kept.email === email) ?? [];
    const storageId = user && storageIds.records.get(user.id);
    if (!storageId || storageIds.records.has(id)) return;
    const account = await openAccount(services, {
      user,
      storageId,
      readToken: () => Promise.resolve(null),
    });
    await account.removeStories().finally(account.close);
    await database.transact((transaction) => {
      users.delete(transaction, user.id);
      storageIds.delete(transaction, user.id);
      storageIds.put(transaction, id, storageId);
    });
  }

  const signIn: Client['signIn'] = async (credentials) => {
    const { token, user } = await sendRequest({ services, scope }, authApi.createSession, {
      body: { ...credentials, deviceName: services.deviceName },
    });
    await mutex.runExclusive(async () => {
      await completeErasure();
      const previousUser = activeAccount?.client.user.getState();
      if (previousUser && previousUser.id !== user.id) {
        await database.transact((transaction) =>
          users.put(transaction, previousUser.id, previousUser),
        );
        await deactivateAccount();
      }
      await inheritStorage(user);
      await tokens.writeToken(user.id, token);
      await database.transact((transaction) => {
        users.delete(transaction, user.id);
        users.put(transaction, SIGNED_IN_KEY, user);
      });
      if (!activeAccount) return activateAccount(user);
      activeAccount.connectionState.setState({ isOnline: true, isExpired: false });
    });
  };

  async function signOut(): Promise<void> {
    const token = await mutex.runExclusive(async () => {
      const user = users.records.get(SIGNED_IN_KEY);
      if (!user) return null;
      const sessionToken = await tokens.readToken(user.id).catch(() => null);
      await database.transact((transaction) => {
        users.delete(transaction, SIGNED_IN_KEY);
        users.put(transaction, ERASING_KEY, user);
      });
      await deactivateAccount();
      await Promise.all([tokens.deleteToken(), completeErasure()]);
      return sessionToken;
    });
    if (token === null) return;
    // Offline, the server's session is left to expire: no copy of its token remains.
    await sendRequest({ services, scope }, authApi.deleteCurrentSession, {}, { token }).catch(
      () => undefined,
    );
  }

  await completeErasure().catch(services.reportError);
  const signedInUser = users.records.get(SIGNED_IN_KEY);
  if (signedInUser) await activateAccount(signedInUser);
  // The iOS keychain outlives an uninstall.
  else await tokens.deleteToken().catch(services.reportError);

  return {
    session,
    signIn,
    signOut,
    closeAccount: () => mutex.runExclusive(() => activeAccount?.close()),
  };
}
