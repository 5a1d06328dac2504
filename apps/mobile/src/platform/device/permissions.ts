import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import type { DevicePermission, DevicePermissionStatus, PermissionService } from '../types';

type PermissionCalls = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const CALLS_BY_PERMISSION: Record<Exclude<DevicePermission, 'photos'>, PermissionCalls> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

async function resolveStatus(
  permission: DevicePermission,
  call: keyof PermissionCalls,
): Promise<DevicePermissionStatus> {
  // Both systems' photo pickers run outside the app and need no permission.
  if (permission === 'photos') return 'granted';
  return (await CALLS_BY_PERMISSION[permission][call]()).status;
}

export const permissions: PermissionService = {
  getStatus: (permission) => resolveStatus(permission, 'get'),
  requestPermission: (permission) => resolveStatus(permission, 'request'),
  openSettings: () => Linking.openSettings(),
};
