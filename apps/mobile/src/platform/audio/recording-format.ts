import { MAX_RECORDING_DURATION_SEC } from '@storytelling/domain';
import { AudioQuality, IOSOutputFormat, type RecordingOptions } from 'expo-audio';
import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { measureAdtsDuration } from './adts';
import { RECORDING_BITS_PER_SECOND } from './audio-drivers';
import { finalizeWav, readWavHeader } from './wav';

const PCM_SAMPLE_RATE = 24_000;
const PCM_BIT_DEPTH = 16;

/** Unlike `useAudioRecorder`, the constructor reads the platform's options from the top level. */
type RecorderOptions = Pick<RecordingOptions, 'extension' | 'sampleRate' | 'bitRate'> &
  RecordingOptions['ios' | 'android'];

/** A format without an index: any prefix of a file is playable, and audio can be appended to it. */
interface RecordingFormat {
  mime: string;
  recorderOptions: RecorderOptions;
  getHeaderBytes: (file: File) => number;
  /** Makes `file` valid however its writer ended, and returns its duration in seconds. */
  finalizeFile: (file: File) => number | Promise<number>;
}

const ADTS_FORMAT: RecordingFormat = {
  mime: 'audio/aac',
  recorderOptions: {
    extension: '.aac',
    sampleRate: 44_100,
    bitRate: RECORDING_BITS_PER_SECOND,
    outputFormat: 'aac_adts',
    audioEncoder: 'aac',
  },
  getHeaderBytes: () => 0,
  finalizeFile: async (file) => measureAdtsDuration(await file.bytes()),
};

// expo-audio cannot select the container on iOS, and AAC in an unfinished MP4 is not decodable.
const WAV_FORMAT: RecordingFormat = {
  mime: 'audio/wav',
  recorderOptions: {
    extension: '.wav',
    sampleRate: PCM_SAMPLE_RATE,
    bitRate: PCM_SAMPLE_RATE * PCM_BIT_DEPTH,
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.HIGH,
    linearPCMBitDepth: PCM_BIT_DEPTH,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
  getHeaderBytes: (file) => readWavHeader(file)?.dataOffset ?? file.size,
  finalizeFile: finalizeWav,
};

export const RECORDING_FORMAT = Platform.OS === 'ios' ? WAV_FORMAT : ADTS_FORMAT;

/** Earlier versions recorded ADTS on iOS too, and an unfinished recording outlives an app update. */
export function getStoredFormat(path: string): RecordingFormat {
  return path.endsWith(ADTS_FORMAT.recorderOptions.extension) ? ADTS_FORMAT : RECORDING_FORMAT;
}

export const FULL_RECORDING_BYTES =
  (MAX_RECORDING_DURATION_SEC * RECORDING_FORMAT.recorderOptions.bitRate) / 8;
