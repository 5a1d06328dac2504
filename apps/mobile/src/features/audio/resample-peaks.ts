export const MAX_PEAK = 100;

/** Returns `count` peaks, each the maximum of its interval of `peaks`. */
export function resamplePeaks(peaks: readonly number[], count: number): number[] {
  const intervalLength = peaks.length / count;
  return Array.from({ length: count }, (_value, index) => {
    const start = Math.floor(index * intervalLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * intervalLength));
    return Math.max(0, ...peaks.slice(start, end));
  });
}
