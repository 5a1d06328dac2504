import { MAX_IMAGE_EDGE_PX } from '@storytelling/domain';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import { getStreamFailureReason, stopStream } from '../device/browser-media-streams';
import { createBlobFile } from '../files/blob-file';
import type { CameraPreviewProps, PickedFile } from '../types';

// `preparePhoto` encodes the frame again, so this first encoding is nearly lossless.
const FRAME_QUALITY = 0.95;

// These are preferences: the browser picks the camera's nearest mode.
const CAMERA_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: 'environment',
  width: MAX_IMAGE_EDGE_PX,
  height: (MAX_IMAGE_EDGE_PX * 3) / 4,
};

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

async function captureFrame(video: HTMLVideoElement | null): Promise<PickedFile> {
  if (!video?.videoWidth) throw new Error('capturePhoto was called before onReady');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: FRAME_QUALITY });
  return { ...createBlobFile(blob, 'camera.jpg'), isCameraCapture: true };
}

export function BrowserCameraPreview({
  ref,
  accessibilityLabel,
  style,
  onReady,
  onError,
}: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const notifyError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({ capturePhoto: () => captureFrame(videoRef.current) }), []);

  useEffect(() => {
    const mount = new AbortController();
    async function openCamera() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: CAMERA_CONSTRAINTS });
      if (mount.signal.aborted || !videoRef.current) return stopStream(stream);
      mount.signal.onabort = () => stopStream(stream);
      for (const track of stream.getTracks()) track.onended = () => notifyError('unavailable');
      videoRef.current.srcObject = stream;
    }
    openCamera().catch((error: unknown) => {
      if (!mount.signal.aborted) notifyError(getStreamFailureReason(error));
    });
    return () => mount.abort();
  }, []);

  return (
    <View style={style} role="img" aria-label={accessibilityLabel}>
      <video
        ref={videoRef}
        style={VIDEO_STYLE}
        onLoadedData={() => onReady()}
        autoPlay
        muted
        playsInline
      />
    </View>
  );
}
