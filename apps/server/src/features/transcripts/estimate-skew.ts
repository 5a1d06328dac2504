const MAX_SKEW_DEGREES = 20;
const STEP_DEGREES = 0.25;
const MAX_INK_LEVEL = 170;

/**
 * Returns the clockwise angle of the text lines in a grayscale image with a white background: the
 * angle along which the dark pixels fall into the most sharply separated rows.
 */
export function estimateSkewDegrees(pixels: Uint8Array, width: number): number {
  const inkIndexes: number[] = [];
  pixels.forEach((level, index) => {
    if (level <= MAX_INK_LEVEL) inkIndexes.push(index);
  });

  function computeRowContrast(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Int32Array(pixels.length / width + 2 * width);
    for (const index of inkIndexes) {
      const row = Math.round(Math.floor(index / width) - (index % width) * slope) + width;
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((sum, count, row) => sum + (count - (rowCounts[row - 3] ?? 0)) ** 2, 0);
  }

  let best = { degrees: 0, contrast: computeRowContrast(0) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += STEP_DEGREES) {
    const contrast = computeRowContrast(degrees);
    if (contrast > best.contrast) best = { degrees, contrast };
  }
  return best.degrees;
}
