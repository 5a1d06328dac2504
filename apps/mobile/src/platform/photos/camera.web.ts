import type { Camera } from '../types';
import { BrowserCameraPreview } from './browser-camera-preview';

export const camera: Camera = { kind: 'preview', Preview: BrowserCameraPreview };
