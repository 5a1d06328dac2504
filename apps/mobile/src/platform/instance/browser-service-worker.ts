import { HOUR_MS } from '@storytelling/domain';

const SERVICE_WORKER_URL = '/service-worker.js';
const UPDATE_CHECK_INTERVAL_MS = HOUR_MS;
/** A request that meets the old worker while it stops, as the page's icon can, postpones activation. */
const ACTIVATION_DELAY_MS = 500;
const ACTIVATION_TIMEOUT_MS = 3_000;

// Expo's development server serves no service worker, and some private windows allow none.
const hasServiceWorker = process.env.NODE_ENV === 'production' && 'serviceWorker' in navigator;

/**
 * Activates a version that an earlier page load downloaded, and resolves to whether there was one.
 * The page must then reload, even if the activation is still pending: it deletes the running version's
 * files from the cache, and a worker that is loading at that moment never starts.
 */
export async function activateDownloadedUpdate(): Promise<boolean> {
  if (!hasServiceWorker || !navigator.serviceWorker.controller) return false;
  const waitingWorker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waitingWorker) return false;
  return new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(true), ACTIVATION_TIMEOUT_MS);
    setTimeout(() => waitingWorker.postMessage({ type: 'SKIP_WAITING' }), ACTIVATION_DELAY_MS);
  });
}

/** Caches the app for offline use, and downloads new versions in the background. */
export async function registerServiceWorker(onUpdateDownloaded: () => void): Promise<void> {
  if (!hasServiceWorker) return;
  const { serviceWorker } = navigator;

  // A failure means that the server is unreachable. The next trigger tries again.
  async function installLatestVersion() {
    const registration = await serviceWorker.getRegistration();
    await Promise.allSettled([
      registration?.update() ?? serviceWorker.register(SERVICE_WORKER_URL),
    ]);
  }
  const installIfVisible = () => void (document.hidden || installLatestVersion());
  window.addEventListener('online', installIfVisible);
  document.addEventListener('visibilitychange', installIfVisible);
  setInterval(installIfVisible, UPDATE_CHECK_INTERVAL_MS);
  await installLatestVersion();

  const registration = await serviceWorker.ready;
  function checkForDownloadedUpdate() {
    if (registration.waiting) onUpdateDownloaded();
    registration.installing?.addEventListener('statechange', checkForDownloadedUpdate);
  }
  registration.addEventListener('updatefound', checkForDownloadedUpdate);
  checkForDownloadedUpdate();
}
