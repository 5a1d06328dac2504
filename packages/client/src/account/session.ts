import { authApi, type User } from '@storytelling/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { sendRequest } from '../api';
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
  const users = await loadRecordTable<User>(database, 'session');
  const tokens = createTokenStorage(services.secureStorage);
  const session = createStore<SessionState>(() => ({ status: 'signedOut' }));
  const mutex = new Mutex();
  let activeAccount: OpenAccount | null = null;

  async function activateAccount(user: User): Promise<void> {
    const account = await openAccount(services, user, () => tokens.readToken(user.id));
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
    await eraseAccount(services, user.id);
    await database.transact((transaction) => users.delete(transaction, ERASING_KEY));
  }

  const signIn: Client['signIn'] = async (credentials) => {
    const { token, user } = await sendRequest({ services, scope }, authApi.createSession, {
      body: { ...credentials, deviceName: services.deviceName },
    });
    await mutex.runExclusive(async () => {
      await completeErasure();
      if (activeAccount?.userId !== user.id) await deactivateAccount();
      await tokens.writeToken(user.id, token);
      await database.transact((transaction) => users.put(transaction, SIGNED_IN_KEY, user));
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
