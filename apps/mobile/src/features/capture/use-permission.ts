import { useEffect, useState } from 'react';
import type { DevicePermission, DevicePermissionStatus } from '../../platform';
import { useServices } from '../../shell';

export type PermissionState = ReturnType<typeof usePermission>;

/** Tracks the permission `name`, also across a visit to the system settings. */
export function usePermission(name: Exclude<DevicePermission, 'location'>) {
  const { permissions, lifecycle, reportError } = useServices();
  const [status, setStatus] = useState<DevicePermissionStatus>('undetermined');

  useEffect(() => {
    const refreshStatus = () => void permissions.getStatus(name).then(setStatus, reportError);
    refreshStatus();
    return lifecycle.subscribeToEvents((event) => {
      if (event === 'foreground') refreshStatus();
    });
  }, [permissions, lifecycle, name, reportError]);

  return {
    name,
    status,
    /** For a device that fails to open although the permission is granted. */
    setStatus,
    /** Resolves to whether the permission is granted. */
    requestAccess: async (): Promise<boolean> => {
      const requestedStatus = await permissions.requestPermission(name);
      setStatus(requestedStatus);
      return requestedStatus === 'granted';
    },
  };
}
