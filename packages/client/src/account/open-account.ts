import type { User } from '@storytelling/domain';
import { createConnection } from '../api';
import { StorageFullError } from '../errors';
import { createMediaCache } from '../media';
import {
  createReplica,
  listRetainedPaths,
  loadAccountTables,
  type AccountContext,
} from '../replica';
import { MEDIA_CACHE_DIRECTORY_NAME, type ClientServices } from '../services';
import {
  ACCOUNT_MIGRATIONS,
  createDraftStore,
  createFileDirectory,
  loadPreferenceStore,
  openDatabase,
} from '../storage';
import { createSyncEngine, removeStory } from '../sync';
import { createEmitter, createTaskScope } from '../tasks';
import type { AccountClient } from '../types';
import { evictAnswerFiles, retainAnswerFiles } from '../uploads';
import { createAccountStores } from './account-stores';
import { createStoryCommands } from './story-commands';

const getDatabaseName = (storageId: string) => `account-${storageId}.db`;
const getDirectory = (storageId: string) => `accounts/${storageId}`;

interface AccountOptions {
  /** Shown until the first account fetch. */
  user: User;
  /** Names the account's database and directory. */
  storageId: string;
  readToken: () => Promise<string | null>;
}

async function createContext(
  services: ClientServices,
  { user, storageId, readToken }: AccountOptions,
): Promise<AccountContext> {
  const { databaseDriver, fileStore, clock } = services;
  const userId = user.id;
  const scope = createTaskScope(services);
  const database = await openDatabase(
    databaseDriver,
    getDatabaseName(storageId),
    ACCOUNT_MIGRATIONS,
  );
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
    purgedMediaIds: createEmitter(),
    cancelledCommits: new Map(),
    files: createFileDirectory({
      fileStore,
      database,
      directory: `${getDirectory(storageId)}/files`,
      listRetainedPaths: () => listRetainedPaths(tables),
    }),
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

/** Opens the account's database. Sends no request. */
export async function openAccount(services: ClientServices, options: AccountOptions) {
  const context = await createContext(services, options);
  const { scope, connection, database, tables, files } = context;
  const { clock } = services;
  const engine = createSyncEngine(context);
  const cacheDirectory = `${getDirectory(options.storageId)}/${MEDIA_CACHE_DIRECTORY_NAME}`;
  const media = createMediaCache(context, cacheDirectory);

  async function evictDownloads(): Promise<void> {
    await media.evictAllFiles();
    await evictAnswerFiles(context, 0);
  }
  database.isFull.subscribe((isFull) => {
    if (isFull) scope.runInBackground(evictAnswerFiles(context, 0));
  });

  const client: AccountClient = {
    ...createDraftStore({ database, table: tables.drafts, files, clock }),
    ...createAccountStores(context, engine),
    ...createStoryCommands(context, engine),
    api: connection.api,
    preferences: await loadPreferenceStore(database),
    media,
    evictDownloads,
    importFile: (source, mime) =>
      files.importFile(source, mime).catch(async (error: unknown) => {
        if (!(error instanceof StorageFullError)) throw error;
        await evictDownloads();
        return files.importFile(source, mime);
      }),
    getEffectiveTime: () => Math.max(clock.now(), context.getAccount().lastServerTimeMs),
    synchronize: engine.synchronize,
    subscribeToRejections: context.rejections.subscribe,
    sendFeedback: engine.sendFeedback,
  };
  scope.runInBackground(files.deleteOrphanFiles());
  retainAnswerFiles(context, media);

  return {
    client,
    connectionState: connection.state,
    /** Removes every story, and moves the user's own items to "Not saved". */
    removeStories: async (): Promise<void> => {
      for (const storyId of [...tables.stories.records.keys()]) {
        await context.replica.updateStory(storyId, (story) =>
          removeStory(story, 'missingAfterRestore'),
        );
      }
    },
    close: (): Promise<void> => {
      scope.close();
      engine.disconnect();
      return database.close();
    },
  };
}

export async function eraseAccount(
  { databaseDriver, fileStore }: ClientServices,
  storageId: string,
) {
  await fileStore.deleteDirectory(getDirectory(storageId));
  await databaseDriver.deleteDatabase(getDatabaseName(storageId));
}
