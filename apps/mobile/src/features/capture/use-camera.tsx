import { useState } from 'react';
import type { PickedFile } from '../../platform';
import { useServices } from '../../shell';
import { BrowserCamera } from './browser-camera';
import { PermissionNotice } from './permission-notice';
import { usePermission } from './use-permission';

/**
 * The system's camera or document scanner on a phone, and the app's own viewfinder in a browser.
 * Render `element`, which also holds the permission notice.
 */
export function useCamera(mode: 'photo' | 'document', onCapture: (files: PickedFile[]) => void) {
  const { camera } = useServices();
  const permission = usePermission('camera');
  const [viewfinder, setViewfinder] = useState<{ maxCaptureCount: number } | null>(null);

  return {
    isDenied: permission.status === 'denied',
    openCamera: async (maxCaptureCount: number): Promise<void> => {
      if (!(await permission.requestAccess())) return;
      if (camera.kind === 'preview') return setViewfinder({ maxCaptureCount });
      if (mode === 'document') return onCapture(await camera.scanDocument(maxCaptureCount));
      const file = await camera.takePhoto();
      if (file) onCapture([file]);
    },
    element: (
      <>
        <PermissionNotice permission={permission} />
        {viewfinder && camera.kind === 'preview' && (
          <BrowserCamera
            Preview={camera.Preview}
            maxCaptureCount={viewfinder.maxCaptureCount}
            onCapture={(file) => onCapture([file])}
            onClose={() => setViewfinder(null)}
            onError={(reason) => {
              setViewfinder(null);
              permission.setStatus(reason);
            }}
          />
        )}
      </>
    ),
  };
}
