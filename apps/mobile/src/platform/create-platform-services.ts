import { systemScheduler } from '@storytelling/client';
import { systemClock } from '@storytelling/domain';
import { createAudioCapture } from './audio/audio-capture';
import { openPlayback } from './audio/playback';
import { createPlayer } from './audio/player';
import { createRecorder } from './audio/recorder';
import { speech } from './audio/speech';
import { clipboard } from './device/clipboard';
import { getDeviceName, getServerUrl } from './device/environment';
import { createLifecycle } from './device/lifecycle';
import { location } from './device/location';
import { permissions } from './device/permissions';
import { filePicker } from './files/file-picker';
import { sharing } from './files/sharing';
import { startInstance } from './instance/start-instance';
import { createServerPlaceSearch } from './map/place-search';
import { camera } from './photos/camera';
import { photos } from './photos/photo-service';
import { createEntitlementService } from './purchases';
import { storeClient } from './purchases/store-client';
import { reportError } from './report-error';
import { createDatabaseDriver } from './storage/database-driver';
import { createFileStore } from './storage/file-store';
import { secureStorage } from './storage/secure-storage';
import type { PlatformServices } from './types';

/** Call once, outside React: the recorder must outlive every screen. */
export function createPlatformServices(): PlatformServices {
  const serverUrl = getServerUrl();
  const lifecycle = createLifecycle(serverUrl);
  const fileStore = createFileStore();
  const player = createPlayer(openPlayback);
  const recorder = createRecorder(createAudioCapture(), fileStore);
  const { instance, databaseDriver } = startInstance(createDatabaseDriver(), recorder);

  // The microphone would pick up the app's own output.
  recorder.state.subscribe(({ status }, previous) => {
    if (status !== previous.status && (status === 'starting' || status === 'recording')) {
      player.pausePlayback();
      speech.stopSpeaking();
    }
  });

  return {
    serverUrl,
    deviceName: getDeviceName(),
    clock: systemClock,
    scheduler: systemScheduler,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    databaseDriver,
    fileStore,
    secureStorage,
    reportError,
    recorder,
    player,
    photos,
    camera,
    filePicker,
    permissions,
    location,
    sharing,
    clipboard,
    speech,
    lifecycle,
    instance,
    entitlements: createEntitlementService(storeClient, { lifecycle, reportError }),
    createPlaceSearch: createServerPlaceSearch,
  };
}
