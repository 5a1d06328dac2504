import type { DatabaseDriver } from '@storytelling/client';
import { createStore } from 'zustand/vanilla';
import { reportError } from '../report-error';
import type { AppInstance, Recorder } from '../types';
import { isFileSystemEmpty, keepFileSystemAlive, replenishFilePool } from './browser-file-system';
import { activateDownloadedUpdate, registerServiceWorker } from './browser-service-worker';
import { acquireTabLock } from './browser-tab-lock';
import { createDatabaseActivity } from './database-activity';

// Keys of sessionStorage, which belongs to one tab and survives its reload.
const SUPERSEDED_KEY = 'isSuperseded';
const RELOAD_COUNT_KEY = 'startReloadCount';

const TAKEOVER_TIMEOUT_MS = 10_000;
const MAX_RELOAD_COUNT = 5;
const OPEN_RETRY_DELAY_MS = 500;

function reloadPage(delayMs = 0): Promise<never> {
  return new Promise(() => setTimeout(() => window.location.reload(), delayMs));
}

/** Returns false once a start has reloaded MAX_RELOAD_COUNT times without opening a database. */
function reserveReload(): boolean {
  const reloadCount = Number(sessionStorage.getItem(RELOAD_COUNT_KEY));
  sessionStorage.setItem(RELOAD_COUNT_KEY, String(reloadCount + 1));
  return reloadCount < MAX_RELOAD_COUNT;
}

/**
 * The previous page's SQLite worker can hold its files for a moment after the lock is released,
 * and expo-sqlite cannot initialize a second time in one page.
 */
function reloadIfFilesLocked(error: unknown): Promise<never> {
  const isLocked = /NoModificationAllowedError|InvalidStateError/.test(String(error));
  if (!isLocked || !reserveReload()) throw error;
  return reloadPage(OPEN_RETRY_DELAY_MS);
}

/** Only one tab can open the database, so the newest tab takes it over from the previous one. */
export function startInstance(driver: DatabaseDriver, recorder: Recorder) {
  const wasSuperseded = sessionStorage.getItem(SUPERSEDED_KEY) !== null;
  sessionStorage.removeItem(SUPERSEDED_KEY);
  const state = createStore<'active' | 'superseded'>(() =>
    wasSuperseded ? 'superseded' : 'active',
  );
  const isUpdateAvailable = createStore(() => false);
  const activity = createDatabaseActivity();
  let hasOpenedDatabase = false;
  let poolCheck: Promise<void> | undefined;

  async function releaseToNewerTab() {
    await Promise.allSettled([recorder.stopRecording('interrupted')]);
    await activity.waitUntilIdle();
    state.setState('superseded');
    // Screens may save as they unmount.
    await activity.waitUntilIdle();
    sessionStorage.setItem(SUPERSEDED_KEY, 'true');
    // Only unloading ends the SQLite worker, which holds the database files open.
    window.location.reload();
  }

  async function reloadIfReachable() {
    const response = await fetch('/', { cache: 'no-store', redirect: 'error' }).catch(() => null);
    if (!response?.ok || recorder.state.getState().status !== 'idle') return;
    await activity.waitUntilIdle();
    window.location.reload();
  }

  async function takeOver() {
    // A tab that the browser has frozen cannot answer, so the user is told about it.
    const timer = setTimeout(() => state.setState('superseded'), TAKEOVER_TIMEOUT_MS);
    await acquireTabLock(() => void releaseToNewerTab()).finally(() => clearTimeout(timer));
    state.setState('active');
    if ((await activateDownloadedUpdate()) && reserveReload()) await reloadPage();
  }

  // Runs after the first open, so that precaching does not compete with the first screen.
  function enableOfflineUse() {
    sessionStorage.removeItem(RELOAD_COUNT_KEY);
    navigator.storage.persist().catch(reportError);
    keepFileSystemAlive();
    registerServiceWorker(() => isUpdateAvailable.setState(true)).catch(reportError);
  }

  const activation = wasSuperseded ? new Promise<never>(() => undefined) : takeOver();
  const instance: AppInstance = {
    state,
    isUpdateAvailable,
    activate: () => void reloadPage(),
    reloadIfReachable,
  };
  const databaseDriver: DatabaseDriver = {
    async openDatabase(name) {
      await activation;
      await (poolCheck ??= replenishFilePool().catch(reportError));
      const connection = await driver.openDatabase(name).catch(reloadIfFilesLocked);
      if (!hasOpenedDatabase) enableOfflineUse();
      hasOpenedDatabase = true;
      return activity.trackConnection(connection);
    },
    deleteDatabase: (name) => activation.then(() => driver.deleteDatabase(name)),
    // The first open downloads SQLite. Under the tab lock, no other tab can create a database.
    isStorageEmpty: () => activation.then(isFileSystemEmpty),
  };
  return { instance, databaseDriver };
}
