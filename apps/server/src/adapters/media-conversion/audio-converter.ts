import { buffer, text } from 'node:stream/consumers';
import { MAX_AUDIO_DURATION_SEC } from '@storytelling/domain';
import { probeAudioTrack, type AudioTrack } from './audio-track';
import { getInputArguments, InvalidInputError, streamProgramOutput } from './ffmpeg';
import type { Rejection } from './rejection';
import { createWaveformMeter, WAVEFORM_SAMPLE_RATE } from './waveform';

interface AudioRequest {
  filePath: string;
  /** The type of the content, from `detectMediaType`. */
  mime: string;
  outputPath: string;
  signal: AbortSignal;
}

interface AudioMeasurements {
  durationSec?: number;
  waveformPeaks?: number[];
}

export interface AudioConverter {
  /** Writes the recording to `outputPath` in the form that is served. */
  convertAudio: (request: AudioRequest) => Promise<AudioMeasurements | Rejection>;
}

const MAX_SAMPLE_RATE = 48_000;
const SAMPLE_RATES = [16_000, 22_050, 24_000, 32_000, 44_100];
const KBPS_PER_CHANNEL = 64;

/** Decodes the whole track: headers omit or misstate the duration, and do not show damage. */
async function decodeTrack({ filePath, mime, signal }: AudioRequest, track: AudioTrack) {
  const meter = createWaveformMeter();
  let hasErrors = false;
  const chunks = streamProgramOutput(
    'ffmpeg',
    [
      ...getInputArguments(filePath, mime),
      ...track.decodeArguments,
      ...`-ac 1 -ar ${WAVEFORM_SAMPLE_RATE} -flush_packets 0 -f s16le -`.split(' '),
    ],
    { signal, onErrorOutput: () => (hasErrors = true) },
  );
  for await (const chunk of chunks) {
    meter.addSamples(chunk);
    if (meter.getDurationSec() > MAX_AUDIO_DURATION_SEC) break;
  }
  return { hasErrors, durationSec: meter.getDurationSec(), waveformPeaks: meter.getPeaks() };
}

/** Confirms a header's duration with one seek, in place of decoding hours of audio. */
async function hasAudioPastLimit({ filePath, mime, signal }: AudioRequest, track: AudioTrack) {
  if (track.headerDurationSec <= MAX_AUDIO_DURATION_SEC) return false;
  const ffmpegArguments = [
    ...['-ss', String(MAX_AUDIO_DURATION_SEC), ...getInputArguments(filePath, mime)],
    ...`-map 0:a:0 -t 1 -ac 1 -ar ${WAVEFORM_SAMPLE_RATE} -f s16le -`.split(' '),
  ];
  // After a failed seek, the full decode decides.
  const samples = await buffer(streamProgramOutput('ffmpeg', ffmpegArguments, { signal })).catch(
    () => [],
  );
  return samples.length > 0;
}

/** Only reads, so that no failure to write can pass for a corrupt file. */
async function inspectAudio(request: AudioRequest) {
  try {
    const track = await probeAudioTrack(request.filePath, request.mime, request.signal);
    if (!track) return 'unsupported';
    if (await hasAudioPastLimit(request, track)) return 'too_long';
    const decoded = await decodeTrack(request, track);
    if (decoded.durationSec === 0) return 'corrupt';
    return decoded.durationSec > MAX_AUDIO_DURATION_SEC ? 'too_long' : { track, ...decoded };
  } catch (error) {
    if (error instanceof InvalidInputError) return 'corrupt';
    throw error;
  }
}

async function writeM4a(
  { filePath, mime, outputPath, signal }: AudioRequest,
  trackArguments: string[],
) {
  const ffmpegArguments = [
    ...getInputArguments(filePath, mime),
    ...trackArguments,
    ...'-map_metadata -1 -map_chapters -1 -movflags +faststart -f ipod -y'.split(' '),
    outputPath,
  ];
  await text(streamProgramOutput('ffmpeg', ffmpegArguments, { signal }));
}

function encodeTrack(request: AudioRequest, track: AudioTrack): Promise<void> {
  const channelCount = track.channelCount > 1 ? 2 : 1;
  const sampleRate = SAMPLE_RATES.find((rate) => rate >= track.sampleRate) ?? MAX_SAMPLE_RATE;
  return writeM4a(request, [
    ...track.decodeArguments,
    ...`-ac ${channelCount} -ar ${sampleRate}`.split(' '),
    ...`-c:a aac -aac_coder fast -b:a ${channelCount * KBPS_PER_CHANNEL}k`.split(' '),
  ]);
}

export const ffmpegAudioConverter: AudioConverter = {
  async convertAudio(request) {
    const inspection = await inspectAudio(request);
    if (typeof inspection === 'string') return { rejectionReason: inspection };
    const { track, hasErrors, ...measurements } = inspection;
    // A player stops at a damaged frame, so only an intact track is copied.
    if (track.isPlayableAac && !hasErrors) {
      await writeM4a(request, '-map 0:a:0 -c:a copy'.split(' ')).catch((error: unknown) => {
        if (error instanceof InvalidInputError) return encodeTrack(request, track);
        throw error;
      });
    } else {
      await encodeTrack(request, track);
    }
    return measurements;
  },
};
