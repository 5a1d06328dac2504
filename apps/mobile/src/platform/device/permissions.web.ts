import type { DevicePermission, DevicePermissionStatus, PermissionService } from '../types';
import { getStreamFailureReason, stopStream } from './browser-media-streams';
import { location } from './location';

async function getStatus(permission: DevicePermission): Promise<DevicePermissionStatus> {
  if (permission === 'photos') return 'granted';
  try {
    const name = permission === 'location' ? 'geolocation' : permission;
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'undetermined' : state;
  } catch {
    // Older browsers reject the names `camera` and `microphone`.
    return 'undetermined';
  }
}

// A browser shows its prompt only when the page uses the device.
async function requestPermission(permission: DevicePermission): Promise<DevicePermissionStatus> {
  const status = await getStatus(permission);
  if (status !== 'undetermined') return status;
  if (permission === 'location') {
    if (await location.getCurrentPosition()) return 'granted';
    return (await getStatus(permission)) === 'granted' ? 'granted' : 'denied';
  }
  try {
    const constraints = permission === 'camera' ? { video: true } : { audio: true };
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    return getStreamFailureReason(error);
  }
}

export const permissions: PermissionService = { getStatus, requestPermission, openSettings: null };
