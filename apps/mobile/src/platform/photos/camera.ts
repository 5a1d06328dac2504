import DocumentScanner, { ResponseType } from 'react-native-document-scanner-plugin';
import { permissions } from '../device/permissions';
import { createTemporaryUriFile } from '../files/uri-file';
import type { Camera } from '../types';
import { openSystemCamera } from './image-picker';

// Without the permission, iOS shows a black viewfinder and reports no error.
async function requireCameraPermission(): Promise<void> {
  const status = await permissions.requestPermission('camera');
  if (status !== 'granted') throw new Error(`The camera permission is ${status}`);
}

export const camera: Camera = {
  kind: 'system',
  async takePhoto() {
    await requireCameraPermission();
    const [file] = await openSystemCamera();
    return file ? { ...file, isCameraCapture: true } : null;
  },
  async scanDocument(maxPageCount) {
    await requireCameraPermission();
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      // Only Android enforces this limit.
      maxNumDocuments: maxPageCount,
      responseType: ResponseType.ImageFilePath,
    });
    return scannedImages.map((uri) => ({ ...createTemporaryUriFile(uri), isCameraCapture: true }));
  },
};
