const LOCK_NAME = 'active-tab';

/**
 * Resolves once this tab holds the lock, which it keeps until the page unloads. From then on,
 * `onRequested` is called once, when a newer tab waits for the lock.
 */
export async function acquireTabLock(onRequested: () => void): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  const grant = new Promise<void>((resolve, reject) => {
    const holdLock = () => new Promise<never>(() => resolve());
    navigator.locks.request(LOCK_NAME, holdLock).catch(reject);
  });
  // The query orders the message after the request, so that the holder sees the request.
  await navigator.locks.query();
  channel.postMessage('requested');
  await grant;

  async function checkForRequests() {
    const { pending = [] } = await navigator.locks.query();
    if (!channel.onmessage || !pending.some((request) => request.name === LOCK_NAME)) return;
    channel.onmessage = null;
    onRequested();
  }
  channel.onmessage = checkForRequests;
  await checkForRequests();
}
