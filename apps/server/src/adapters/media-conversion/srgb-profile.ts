/** The X coordinate of each sRGB primary, adapted to D50, by ICC tag. */
const SRGB_PRIMARIES = { rXYZ: 0.4361, gXYZ: 0.3851, bXYZ: 0.1431 };
const TAG_TABLE_OFFSET = 132;
const TOLERANCE = 0.002;

/** Compares the primaries, since some wide-gamut profiles have "sRGB" in their description. */
export function isSrgbProfile(profile: Buffer): boolean {
  return Object.entries(SRGB_PRIMARIES).every(([tag, expectedX]) => {
    const entryOffset = profile.indexOf(tag, TAG_TABLE_OFFSET);
    if (entryOffset === -1 || entryOffset + 8 > profile.length) return false;
    const valueOffset = profile.readUInt32BE(entryOffset + 4) + 8;
    if (valueOffset + 4 > profile.length) return false;
    return Math.abs(profile.readInt32BE(valueOffset) / 0x10000 - expectedX) < TOLERANCE;
  });
}
