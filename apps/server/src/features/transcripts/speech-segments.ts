import { buffer } from 'node:stream/consumers';
import { getInputArguments, streamProgramOutput } from '../../adapters/media-conversion';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SEC = SAMPLE_RATE * BYTES_PER_SAMPLE;
// Far below the protocol's 25 MB, and short enough for a CPU-only service to answer within 5 minutes.
const MAX_SEGMENT_SEC = 120;
const PAUSE_SEARCH_BYTES = 10 * BYTES_PER_SEC;
const PAUSE_BYTES = BYTES_PER_SEC / 5;
const MAX_SILENT_AMPLITUDE = 32;

function getPeakAmplitude(samples: Buffer): number {
  let peak = 0;
  for (let offset = 0; offset < samples.length; offset += BYTES_PER_SAMPLE) {
    peak = Math.max(peak, Math.abs(samples.readInt16LE(offset)));
  }
  return peak;
}

/** Returns the byte offset of the quietest moment near the end, so that no word is cut in two. */
function findPauseOffset(samples: Buffer): number {
  let quietest = { offset: samples.length, peak: Infinity };
  for (
    let end = samples.length;
    end > samples.length - PAUSE_SEARCH_BYTES;
    end -= PAUSE_BYTES / 2
  ) {
    const peak = getPeakAmplitude(samples.subarray(end - PAUSE_BYTES, end));
    if (peak < quietest.peak) quietest = { offset: end - PAUSE_BYTES / 2, peak };
  }
  return quietest.offset;
}

function encodeWav(samples: Buffer) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(BYTES_PER_SEC, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/**
 * Yields an .m4a recording as 16 kHz mono WAV files, the one format that every service reads.
 * Silent segments are skipped, since speech models invent text for them.
 */
export async function* readSpeechSegments(filePath: string, signal: AbortSignal) {
  for (let offset = 0, isLast = false; !isLast;) {
    const ffmpegArguments = [
      ...['-ss', (offset / BYTES_PER_SEC).toFixed(6), ...getInputArguments(filePath, 'audio/mp4')],
      ...`-t ${MAX_SEGMENT_SEC} -ac 1 -ar ${SAMPLE_RATE} -f s16le -`.split(' '),
    ];
    const decoded = await buffer(streamProgramOutput('ffmpeg', ffmpegArguments, { signal }));
    isLast = decoded.length < (MAX_SEGMENT_SEC - 1) * BYTES_PER_SEC;
    const samples = isLast ? decoded : decoded.subarray(0, findPauseOffset(decoded));
    offset += samples.length;
    if (samples.length >= PAUSE_BYTES && getPeakAmplitude(samples) > MAX_SILENT_AMPLITUDE)
      yield encodeWav(samples);
  }
}
