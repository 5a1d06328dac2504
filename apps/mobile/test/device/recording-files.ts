import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';
import { readFixture } from './fixtures';

const PCM_BYTES_PER_SEC = 48_000;
/** 16-bit mono PCM at 24 kHz. */
const WAV_FORMAT_FIELDS = Buffer.from('01000100c05d000080bb000002001000', 'hex');
/** Aligns the first sample at 4,096 bytes, as iOS does. */
const WAV_FILLER = Buffer.alloc(4_044);

/** 3.1 s of audio in the platform's encoding, without a file header. */
export const AUDIO_BYTES =
  Platform.OS === 'ios' ? randomBytes(3.1 * PCM_BYTES_PER_SEC) : readFixture('audio/adts.aac');

function buildChunk(chunkId, ...parts) {
  const chunk = Buffer.concat([Buffer.from(chunkId), Buffer.alloc(4), ...parts]);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return chunk;
}

/** Builds the file that the platform's recorder leaves after a regular stop. */
export function buildRecordingFile(audioBytes) {
  if (Platform.OS !== 'ios') return audioBytes;
  return buildChunk(
    'RIFF',
    Buffer.from('WAVE'),
    buildChunk('fmt ', WAV_FORMAT_FIELDS),
    buildChunk('FLLR', WAV_FILLER),
    buildChunk('data', audioBytes),
  );
}
