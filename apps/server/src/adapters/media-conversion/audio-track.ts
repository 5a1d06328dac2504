import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { getInputArguments, streamProgramOutput } from './ffmpeg';

const PLAYABLE_AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];
const AMR_FRAMES_PER_SEC = 50;

const streamSchema = z.object({
  codec_name: z.string().default(''),
  profile: z.string().default(''),
  channels: z.int().default(0),
  sample_rate: z.coerce.number().catch(0),
  duration: z.coerce.number().catch(0),
  nb_read_packets: z.coerce.number().catch(0),
});
const probeSchema = z.object({ streams: z.array(streamSchema).default([]) });

export interface AudioTrack {
  channelCount: number;
  sampleRate: number;
  /** Can be an estimate, or 0. */
  headerDurationSec: number;
  isPlayableAac: boolean;
  /** The ffmpeg output options that select the track and keep all of it that can be decoded. */
  decodeArguments: string[];
}

/** ffmpeg's AMR decoders drop the frames that mark silence. This filter restores the pauses. */
function getPauseFilter({ nb_read_packets, duration }: z.infer<typeof streamSchema>): string {
  const durationSec = nb_read_packets / AMR_FRAMES_PER_SEC || duration;
  return `aresample=async=1:min_hard_comp=0.01:first_pts=0,apad=whole_dur=${durationSec}`;
}

/** Resolves to the first audio track, or to null if the file has none in a known codec. */
export async function probeAudioTrack(
  filePath: string,
  mime: string,
  signal: AbortSignal,
): Promise<AudioTrack | null> {
  const probeArguments = [
    ...getInputArguments(filePath, mime),
    // A bare AMR file states no duration.
    ...(mime === 'audio/amr' ? ['-count_packets'] : []),
    ...'-select_streams a:0 -of json -show_entries'.split(' '),
    `stream=${Object.keys(streamSchema.shape).join(',')}`,
  ];
  const output = await json(streamProgramOutput('ffprobe', probeArguments, { signal }));
  const [stream] = probeSchema.parse(output).streams;
  if (!stream?.codec_name) return null;
  const { codec_name: codec, channels, profile } = stream;
  return {
    channelCount: channels,
    sampleRate: stream.sample_rate,
    headerDurationSec: stream.duration,
    isPlayableAac: codec === 'aac' && channels <= 2 && PLAYABLE_AAC_PROFILES.includes(profile),
    decodeArguments: [
      ...'-map 0:a:0 -max_error_rate 1'.split(' '),
      ...(codec.startsWith('amr') ? ['-af', getPauseFilter(stream)] : []),
    ],
  };
}
