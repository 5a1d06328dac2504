export const MAX_PEAK = 100;
const LOUD_SPEECH_LEVEL = 0.8;

/** Returns `count` peaks, each the maximum of its interval of `peaks`. */
export function resamplePeaks(peaks: readonly number[], count: number): number[] {
  const intervalLength = peaks.length / count;
  return Array.from({ length: count }, (_value, index) => {
    const start = Math.floor(index * intervalLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * intervalLength));
    return Math.max(0, ...peaks.slice(start, end));
  });
}

/** Converts the recorder's logarithmic `level`. Squaring separates speech from room noise. */
export function convertLevelToPeak(level: number): number {
  return Math.round(MAX_PEAK * Math.min(1, (level / LOUD_SPEECH_LEVEL) ** 2));
}
