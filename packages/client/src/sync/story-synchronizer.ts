import { Semaphore } from 'async-mutex';
import { isStoryCreate } from '../outbox';
import { listEntries, type AccountContext } from '../replica';
import { coalesceTask, type RetrySchedule } from '../tasks';
import { pullChanges } from './pull';
import { pushBatch } from './push';

const MAX_PARALLEL_STORIES = 4;

interface StoryHead {
  sequence: number;
  /** A change notification names no epoch. */
  epoch?: string;
}

interface SynchronizerOptions {
  retries: RetrySchedule;
  runSyncStep: (step: () => Promise<void>) => Promise<boolean>;
  onProgress: () => void;
}

/**
 * Returns a function that pushes a story's outbox, and pulls if the replica is behind `head` or an
 * acknowledgement. It resolves to true on success. Runs for one story never overlap.
 */
export function createStorySynchronizer(
  context: AccountContext,
  { retries, runSyncStep, onProgress }: SynchronizerOptions,
) {
  const { tables, replica } = context;
  const semaphore = new Semaphore(MAX_PARALLEL_STORIES);
  const tasks = new Map<string, (head?: StoryHead) => Promise<boolean>>();

  function needsPull(storyId: string, heads: readonly StoryHead[]): boolean {
    const checkpoint = tables.stories.records.get(storyId)?.checkpoint;
    const entries = listEntries(tables, storyId);
    if (entries.some((entry) => isStoryCreate(entry.mutation) && !entry.acknowledgement))
      return false;
    if (!checkpoint || checkpoint.hasMore) return true;
    const isAhead = ({ sequence, epoch = checkpoint.epoch }: StoryHead) =>
      sequence > checkpoint.sequence || epoch !== checkpoint.epoch;
    return heads.some(isAhead) || entries.some((entry) => entry.acknowledgement);
  }

  /** Resolves to the number of batches sent. */
  async function pushOutbox(storyId: string): Promise<number> {
    let batchCount = 0;
    for (; await pushBatch(context, storyId, retries); batchCount += 1) onProgress();
    return batchCount;
  }

  async function pushAndPull(storyId: string, heads: StoryHead[]): Promise<void> {
    const releaseStory = replica.retainStory(storyId);
    try {
      await pushOutbox(storyId);
      while (tables.stories.records.has(storyId) && needsPull(storyId, heads.splice(0))) {
        await pullChanges(context, storyId);
        onProgress();
        // A pull queues mutations when it finds a rejected file or a new epoch.
        if ((await pushOutbox(storyId)) === 0) break;
      }
    } finally {
      releaseStory();
    }
  }

  function createTask(storyId: string) {
    const heads: StoryHead[] = [];
    const runTask = coalesceTask(() =>
      semaphore.runExclusive(() => runSyncStep(() => pushAndPull(storyId, heads))),
    );
    return (head?: StoryHead) => {
      if (head) heads.push(head);
      return runTask();
    };
  }

  return (storyId: string, head?: StoryHead): Promise<boolean> => {
    const task = tasks.get(storyId) ?? createTask(storyId);
    tasks.set(storyId, task);
    return task(head);
  };
}
