import { stopStream } from '../device/browser-media-streams';
import { readChunks } from '../storage/browser-blobs';
import { addChunk } from '../storage/browser-files';
import type { RecordingStopReason } from '../types';
import { RECORDING_BITS_PER_SECOND, type AudioCapture, type CaptureSession } from './audio-drivers';

const CHUNK_INTERVAL_MS = 1_000;

// Processing that is tuned for calls clips the quiet ends of words.
const MICROPHONE_CONSTRAINTS = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
};

function createLevelMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4_096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    getLevelDb() {
      analyser.getFloatTimeDomainData(samples);
      const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
      return 10 * Math.log10(energy / samples.length);
    },
    close: () => void context.close(),
  };
}

function recordStream(
  stream: MediaStream,
  { path, mime }: { path: string; mime: string },
  onEnd: (reason: RecordingStopReason) => void,
): CaptureSession {
  const recorder = new MediaRecorder(stream, {
    mimeType: mime,
    audioBitsPerSecond: RECORDING_BITS_PER_SECOND,
  });
  const levelMeter = createLevelMeter(stream);
  const stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.start(CHUNK_INTERVAL_MS);

  let resumedAtMs: number | null = performance.now();
  let durationAtPauseSec = 0;
  let chunkCount = 0;
  let pendingWrites = Promise.resolve();

  function getDurationSec() {
    const elapsedMs = resumedAtMs === null ? 0 : performance.now() - resumedAtMs;
    return durationAtPauseSec + elapsedMs / 1_000;
  }

  function pause() {
    if (recorder.state !== 'recording') return;
    recorder.pause();
    recorder.requestData();
    durationAtPauseSec = getDurationSec();
    resumedAtMs = null;
  }

  function resume() {
    if (recorder.state !== 'paused' || stream.getTracks().some((track) => track.muted)) return;
    recorder.resume();
    resumedAtMs = performance.now();
  }

  recorder.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    const chunk = { blob: data, durationSec: getDurationSec() };
    // A rejection skips every later write, so the file is always a playable prefix of the stream.
    pendingWrites = pendingWrites.then(() => addChunk(path, chunkCount++, chunk));
    pendingWrites.catch(() => onEnd('writeFailed'));
  };
  // The recorder also stops on an error, and when the microphone is unplugged or revoked.
  recorder.onstop = () => onEnd('interrupted');
  // A phone's browser mutes the track during a call.
  for (const track of stream.getTracks()) Object.assign(track, { onmute: pause, onunmute: resume });

  return {
    getStatus: () => ({
      isCapturing: recorder.state === 'recording',
      durationSec: getDurationSec(),
      levelDb: levelMeter.getLevelDb(),
    }),
    pause,
    resume,
    async stop() {
      recorder.stop();
      await stopEvent;
      stopStream(stream);
      levelMeter.close();
      await pendingWrites;
    },
  };
}

export function createAudioCapture(): AudioCapture {
  const mime = MediaRecorder.isTypeSupported('audio/webm') ? 'audio/webm' : 'audio/mp4';
  return {
    mime,
    getFileMime: () => mime,
    async startCapture(path, onEnd) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: MICROPHONE_CONSTRAINTS });
      try {
        return recordStream(stream, { path, mime }, onEnd);
      } catch (error) {
        stopStream(stream);
        throw error;
      }
    },
    finalizeRecording: async (path) => (await readChunks(path)).at(-1)?.durationSec ?? 0,
  };
}
