import { json, text } from 'node:stream/consumers';
import { MAX_AUDIO_DURATION_SEC } from '@storytelling/domain';
import { z } from 'zod';
import { InvalidInputError, streamProgramOutput } from './ffmpeg';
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

const DEMUXER_BY_MIME: Record<string, string> = {
  'audio/3gpp': 'mov',
  'audio/aac': 'aac',
  'audio/aiff': 'aiff',
  'audio/amr': 'amr',
  'audio/flac': 'flac',
  'audio/mp4': 'mov',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'matroska',
  'audio/x-caf': 'caf',
  'audio/x-ms-wma': 'asf',
};
const PLAYABLE_AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];
const KBPS_PER_CHANNEL = 64;

const trackSchema = z.object({
  codec_name: z.string().optional(),
  profile: z.string().default(''),
  channels: z.int().default(0),
  sample_rate: z.coerce.number().default(0),
});
const probeSchema = z.object({ streams: z.array(trackSchema).default([]) });
type Track = z.infer<typeof trackSchema>;

function getCodecArguments(
  { codec_name, profile, channels, sample_rate }: Track,
  filter: string[],
) {
  if (codec_name === 'aac' && PLAYABLE_AAC_PROFILES.includes(profile) && channels <= 2) {
    return ['-c:a', 'copy'];
  }
  const channelCount = channels > 1 ? 2 : 1;
  const sampleRate = Math.min(48_000, Math.max(16_000, sample_rate));
  return [
    ...filter,
    ...`-c:a aac -aac_coder fast -ac ${channelCount} -ar ${sampleRate} -b:a ${channelCount * KBPS_PER_CHANNEL}k`.split(
      ' ',
    ),
  ];
}

export const ffmpegAudioConverter: AudioConverter = {
  async convertAudio({ filePath, mime, outputPath, signal }) {
    const demuxer = DEMUXER_BY_MIME[mime];
    if (!demuxer) return { rejectionReason: 'unsupported' };
    // A fixed demuxer keeps an uploaded playlist from naming other files.
    const input = ['-protocol_whitelist', 'file', '-f', demuxer, '-i', filePath];
    const meter = createWaveformMeter();
    let track: Track | undefined;
    let filter: string[];
    try {
      const probeArguments = [...input, ...'-select_streams a:0 -show_streams -of json'.split(' ')];
      [track] = probeSchema.parse(
        await json(streamProgramOutput('ffprobe', probeArguments, signal)),
      ).streams;
      if (!track?.codec_name) return { rejectionReason: 'unsupported' };
      filter = track.codec_name.startsWith('amr')
        ? ['-af', 'aresample=async=1:min_hard_comp=0.01:first_pts=0']
        : [];
      const decodeArguments = [
        ...input,
        ...filter,
        ...`-map 0:a:0 -ac 1 -ar ${WAVEFORM_SAMPLE_RATE} -f s16le -`.split(' '),
      ];
      for await (const chunk of streamProgramOutput('ffmpeg', decodeArguments, signal)) {
        meter.addSamples(chunk);
        if (meter.getDurationSec() > MAX_AUDIO_DURATION_SEC) return { rejectionReason: 'too_long' };
      }
    } catch (error) {
      if (error instanceof InvalidInputError) return { rejectionReason: 'corrupt' };
      throw error;
    }
    if (meter.getDurationSec() === 0) return { rejectionReason: 'corrupt' };
    const output = '-map 0:a:0 -map_metadata -1 -map_chapters -1 -movflags +faststart -f ipod';
    await text(
      streamProgramOutput(
        'ffmpeg',
        [...input, ...getCodecArguments(track, filter), ...output.split(' '), outputPath],
        signal,
      ),
    );
    return { durationSec: meter.getDurationSec(), waveformPeaks: meter.getPeaks() };
  },
};
