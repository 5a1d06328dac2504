import { MAX_IMAGE_EDGE_PX } from '@storytelling/domain';
import { JPEG_QUALITY, type ConvertToJpeg } from './process-photo';

export const convertToJpeg: ConvertToJpeg = async (bytes, mime) => {
  // The browser applies the Exif orientation and the color profile as it decodes.
  const bitmap = await createImageBitmap(new Blob([bytes], { type: mime })).catch(() => null);
  if (!bitmap) return 'undecodable';
  try {
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    // A software canvas has no texture size limit and no GPU context to lose.
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) return 'skipped';
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { source: { blob }, width, height };
  } catch {
    // The canvas could not be allocated or encoded.
    return 'skipped';
  } finally {
    bitmap.close();
  }
};
