import type { User } from '@storytelling/domain';
import { createConnection } from '../api';
import { createMediaCache } from '../media';
import {
  createReplica,
  listRetainedPaths,
  loadAccountTables,
  type AccountContext,
} from '../replica';
import type { ClientServices } from '../services';
import {
  ACCOUNT_MIGRATIONS,
  createDraftStore,
  createFileDirectory,
  loadPreferenceStore,
  openDatabase,
} from '../storage';
import { createSyncEngine } from '../sync';
import { createEmitter, createTaskScope } from '../tasks';
import type { AccountClient } from '../types';
import { createAccountStores } from './account-stores';
import { createStoryCommands } from './story-commands';

const getDatabaseName = (userId: string) => `account-${userId}.db`;
const getDirectory = (userId: string) => `accounts/${userId}`;

type TokenReader = () => Promise<string | null>;

async function createContext(
  services: ClientServices,
  user: User,
  readToken: TokenReader,
): Promise<AccountContext> {
  const { databaseDriver, fileStore, clock } = services;
  const userId = user.id;
  const scope = createTaskScope(services);
  const database = await openDatabase(databaseDriver, getDatabaseName(userId), ACCOUNT_MIGRATIONS);
  const tables = await loadAccountTables(database);
  const initialAccount = { user, clockOffsetMs: 0, lastServerTimeMs: 0, isStoryListLoaded: false };
  const getAccount = () => tables.accounts.records.get(userId) ?? initialAccount;
  const getServerTime = () =>
    Math.max(clock.now() + getAccount().clockOffsetMs, getAccount().lastServerTimeMs);
  return {
    services,
    scope,
    userId,
    database,
    tables,
    getAccount,
    getServerTime,
    connection: createConnection(services, scope, readToken),
    replica: createReplica({ database, tables, userId, getServerTime }),
    rejections: createEmitter(),
    files: createFileDirectory({
      fileStore,
      database,
      directory: `${getDirectory(userId)}/files`,
      listRetainedPaths: () => listRetainedPaths(tables),
    }),
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

/** Opens the database of `user`, who is shown until the first account fetch. Sends no request. */
export async function openAccount(services: ClientServices, user: User, readToken: TokenReader) {
  const context = await createContext(services, user, readToken);
  const { scope, connection, database, tables, files } = context;
  const { clock } = services;
  const engine = createSyncEngine(context);
  const client: AccountClient = {
    ...createDraftStore({ database, table: tables.drafts, files, clock }),
    ...createAccountStores(context, engine),
    ...createStoryCommands(context, engine),
    api: connection.api,
    preferences: await loadPreferenceStore(database),
    media: createMediaCache(context, `${getDirectory(user.id)}/cache`),
    getEffectiveTime: () => Math.max(clock.now(), context.getAccount().lastServerTimeMs),
    synchronize: engine.synchronize,
    subscribeToRejections: context.rejections.subscribe,
    sendFeedback: engine.sendFeedback,
  };
  scope.runInBackground(files.deleteOrphanFiles());

  return {
    client,
    userId: user.id,
    connectionState: connection.state,
    close: (): Promise<void> => {
      scope.close();
      engine.disconnect();
      return database.close();
    },
  };
}

export async function eraseAccount({ databaseDriver, fileStore }: ClientServices, userId: string) {
  await fileStore.deleteDirectory(getDirectory(userId));
  await databaseDriver.deleteDatabase(getDatabaseName(userId));
}
