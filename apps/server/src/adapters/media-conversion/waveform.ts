import { WAVEFORM_PEAK_COUNT } from '@storytelling/domain';

export const WAVEFORM_SAMPLE_RATE = 8_000;
const SAMPLES_PER_BLOCK = 80;
const BYTES_PER_SAMPLE = 2;

/** Measures a stream of mono 16-bit little-endian samples, keeping one peak per 10 ms. */
export function createWaveformMeter() {
  const blockPeaks: number[] = [];
  let blockPeak = 0;
  let sampleCount = 0;
  let remainder: Buffer = Buffer.alloc(0);

  return {
    addSamples(chunk: Uint8Array): void {
      const bytes = Buffer.concat([remainder, chunk]);
      let offset = 0;
      for (; offset + BYTES_PER_SAMPLE <= bytes.length; offset += BYTES_PER_SAMPLE) {
        blockPeak = Math.max(blockPeak, Math.abs(bytes.readInt16LE(offset)));
        sampleCount += 1;
        if (sampleCount % SAMPLES_PER_BLOCK === 0) {
          blockPeaks.push(blockPeak);
          blockPeak = 0;
        }
      }
      remainder = bytes.subarray(offset);
    },

    getDurationSec: () => sampleCount / WAVEFORM_SAMPLE_RATE,

    /** A bar is the mean of its blocks: their maximum would draw a long recording as a flat band. */
    getPeaks(): number[] {
      const blocksPerBar = blockPeaks.length / WAVEFORM_PEAK_COUNT;
      const levels = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_level, index) => {
        const blocks = blockPeaks.slice(
          Math.floor(index * blocksPerBar),
          Math.ceil((index + 1) * blocksPerBar),
        );
        return blocks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, blocks.length);
      });
      const maxLevel = Math.max(1, ...levels);
      return levels.map((level) => Math.round((100 * level) / maxLevel));
    },
  };
}
