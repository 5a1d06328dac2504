import { ApiError, type Client } from '@storytelling/client';
import { answerLinksApi, MINUTE_MS, PROBLEM_STATUSES, SECOND_MS } from '@storytelling/domain';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../../platform';
import { listOutboxEntries, type OutboxEntry } from './local-answer';

const RETRY_DELAY_STEP_MS = 3 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface OutboxState {
  /** True from a failed attempt until the server responds again. */
  isWaiting: boolean;
  sentFraction: number;
  /** Permanent failures by entry key. Those entries are tried again on the next visit only. */
  refusals: ReadonlyMap<string, ApiError>;
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.code !== 'rate_limited' && PROBLEM_STATUSES[error.code] < 500
  );
}

/** Keeps the answers to every link as drafts, and deletes each once the server has row and file. */
export function createAnswerOutbox(
  { api, anonymousDrafts }: Pick<Client, 'api' | 'anonymousDrafts'>,
  {
    fileStore,
    lifecycle,
    scheduler,
  }: Pick<PlatformServices, 'fileStore' | 'lifecycle' | 'scheduler'>,
) {
  const state = createStore<OutboxState>(() => ({
    isWaiting: false,
    sentFraction: 0,
    refusals: new Map(),
  }));
  let isStarted = false;
  let attempt: AbortController | null = null;
  let cancelRetry: (() => void) | undefined;
  let retryDelayMs = 0;
  let stallTimeoutMs = MINUTE_MS;

  async function deliverEntry(
    { token, answer }: OutboxEntry,
    controller: AbortController,
  ): Promise<void> {
    const { signal } = controller;
    const { uploadUrl } = await api.call(
      answerLinksApi.addAnswer,
      { params: { token }, body: answer },
      { signal },
    );
    if (uploadUrl === null || answer.type === 'written') return;

    const { path, mime, bytes } = answer.file;
    // The timeout doubles, since a slow connection reports no progress while its buffers drain.
    const startStallTimer = () =>
      scheduler.schedule(() => {
        stallTimeoutMs *= 2;
        controller.abort();
      }, stallTimeoutMs);
    let cancelStallTimer = startStallTimer();
    const onProgress = (sentBytes: number) => {
      cancelStallTimer();
      cancelStallTimer = startStallTimer();
      state.setState({ isWaiting: false, sentFraction: sentBytes / bytes });
    };
    const { status } = await fileStore
      .uploadFile(path, uploadUrl, { mime, signal, onProgress })
      .finally(() => cancelStallTimer());
    // If the failure is permanent, the next addAnswer call reports it.
    if (status !== 204) throw new Error(`The upload answered with status ${status}`);
  }

  async function deliverEntries(): Promise<void> {
    if (attempt) return;
    cancelRetry?.();
    const failedKeys = new Set<string>();
    const findNextEntry = () =>
      listOutboxEntries(anonymousDrafts.drafts.getState()).find(
        ({ key }) => !failedKeys.has(key) && !state.getState().refusals.has(key),
      );
    for (let entry = findNextEntry(); entry && isStarted; entry = findNextEntry()) {
      attempt = new AbortController();
      state.setState({ sentFraction: 0 });
      try {
        await deliverEntry(entry, attempt);
        await anonymousDrafts.deleteDraft(entry.key);
      } catch (error) {
        if (!isRefusal(error)) failedKeys.add(entry.key);
        else state.setState({ refusals: new Map(state.getState().refusals).set(entry.key, error) });
      }
    }
    attempt = null;
    const isWaiting = failedKeys.size > 0;
    state.setState({ isWaiting });
    retryDelayMs = isWaiting ? Math.min(retryDelayMs + RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS) : 0;
    if (isWaiting && isStarted)
      cancelRetry = scheduler.schedule(() => void deliverEntries(), retryDelayMs);
  }

  return {
    state,
    deliverEntries,
    /** Delivers and retries until the returned function is called. */
    startDelivery(): () => void {
      isStarted = true;
      const unsubscribe = lifecycle.subscribeToEvents((event) => {
        // A connection from before an outage can hang silently.
        if (event === 'reconnect') attempt?.abort();
        if (event === 'reconnect' || event === 'foreground') void deliverEntries();
      });
      void deliverEntries();
      return () => {
        isStarted = false;
        unsubscribe();
        cancelRetry?.();
      };
    },
  };
}
