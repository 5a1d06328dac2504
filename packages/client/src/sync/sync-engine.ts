import { SECOND_MS } from '@storytelling/domain';
import { isExpectedError } from '../errors';
import type { AccountContext } from '../replica';
import { coalesceTask, createBackoffTimer, createRetrySchedule } from '../tasks';
import { createUploadQueue, deleteExpiredFiles } from '../uploads';
import { createFeedbackQueue } from './feedback-queue';
import { fetchAccount } from './fetch-account';
import { createRealtime } from './realtime';
import { createStorySynchronizer } from './story-synchronizer';

const MAX_PROBE_DELAY_MS = 10 * SECOND_MS;

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Decides when the account is fetched, and when stories, files and feedback are synchronized. */
export function createSyncEngine(context: AccountContext) {
  const { services, scope, connection, database, tables, userId } = context;
  const itemRetries = createRetrySchedule(scope);
  const startSync = () => scope.runInBackground(syncAccount());
  const probeTimer = createBackoffTimer(scope, MAX_PROBE_DELAY_MS, startSync);
  const uploadQueue = createUploadQueue(context, syncAccount);
  const { flushFeedback, sendFeedback } = createFeedbackQueue(context, runSyncStep);
  const refreshAccount = coalesceTask(() => fetchAccount(context));
  const syncStory = createStorySynchronizer(context, {
    retries: itemRetries,
    runSyncStep,
    onProgress: uploadQueue.startUploads,
  });
  const realtime = createRealtime(context, {
    onInvalidate: startSync,
    onChange({ storyId, sequence }) {
      if (tables.stories.records.has(storyId))
        scope.runInBackground(syncStory(storyId, { sequence }));
      else startSync();
    },
  });
  let failureCount = 0;

  function scheduleProbe(): void {
    failureCount += 1;
    probeTimer.start();
  }

  /** Resolves to true when `step` succeeded. A failure schedules another sync of the account. */
  async function runSyncStep(step: () => Promise<unknown>): Promise<boolean> {
    if (connection.state.getState().isExpired || scope.isClosed()) return false;
    try {
      await step();
      return true;
    } catch (error) {
      if (!isExpectedError(error) && !scope.isClosed()) services.reportError(error);
      scheduleProbe();
      return false;
    }
  }

  async function syncAccount(): Promise<void> {
    const initialFailureCount = failureCount;
    await runSyncStep(async () => {
      const { memberships, epoch } = await refreshAccount();
      const heads = new Map(
        memberships.map(({ storyId, headSequence }) => [
          storyId,
          { sequence: headSequence, epoch },
        ]),
      );
      uploadQueue.startUploads();
      const storyIds = [...tables.stories.records.keys()];
      const [results] = await Promise.all([
        Promise.all(storyIds.map((storyId) => syncStory(storyId, heads.get(storyId)))),
        flushFeedback(),
      ]);
      if (!results.every(Boolean)) return;
      await database.transact((transaction) => {
        const account = context.getAccount();
        if (account.isStoryListLoaded) return;
        tables.accounts.put(transaction, userId, { ...account, isStoryListLoaded: true });
      });
      await deleteExpiredFiles(context);
    });
    if (failureCount === initialFailureCount) probeTimer.reset();
  }

  function restartRetries(): void {
    itemRetries.resetAll();
    uploadQueue.resetRetries();
    realtime.connect();
  }

  function synchronize(): Promise<void> {
    restartRetries();
    return syncAccount();
  }

  /** While the device is offline, the probe does this instead. */
  function startPush(storyId: string): void {
    if (connection.state.getState().isOnline) scope.runInBackground(syncStory(storyId));
  }

  itemRetries.subscribeToDueKeys(() => [...tables.stories.records.keys()].forEach(startPush));
  connection.state.subscribe(({ isOnline, isExpired }, previous) => {
    if (isExpired) realtime.disconnect();
    else if (previous.isExpired) scope.runInBackground(synchronize());
    else if (!isOnline) scheduleProbe();
    // The probe runs the sync. Starting one here would loop while a single route is unreachable.
    else if (!previous.isOnline) restartRetries();
  });

  return {
    itemRetries,
    uploadQueue,
    synchronize,
    startPush,
    sendFeedback,
    /** Fetches the account and starts to pull `storyId`. Resolves to false when the fetch fails. */
    discoverStory: (storyId: string) =>
      runSyncStep(() => refreshAccount().then(() => startPush(storyId))),
    disconnect: realtime.disconnect,
  };
}
