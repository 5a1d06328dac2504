import { copyFile } from 'node:fs/promises';
import type { AudioConverter } from '../src/adapters/media-conversion';

/** The stand-in for a machine without ffmpeg. The row keeps the duration that the device measured. */
export const passthroughAudioConverter: AudioConverter = {
  async convertAudio({ filePath, outputPath }) {
    await copyFile(filePath, outputPath);
    return {};
  },
};
