import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { rotateJpeg } from '../photos/jpeg-segments';
import { createTemporaryFile, getStoredFile } from '../storage/phone-files';
import { detectStorageFull } from '../storage/storage-full';
import type { SharedFile, SharingService } from '../types';
import { sanitizeFileName } from './file-names';

// The receiving app may read the copy after the sheet has closed, so it stays until the next launch.
async function shareCopy(
  { fileName, mime }: Omit<SharedFile, 'path'>,
  writeCopy: (destination: File) => Promise<unknown>,
): Promise<void> {
  const copy = createTemporaryFile(sanitizeFileName(fileName));
  await detectStorageFull(() => writeCopy(copy));
  await shareAsync(copy.uri, { mimeType: mime });
}

function shareFile(file: SharedFile): Promise<void> {
  return shareCopy(file, async (destination) => {
    const source = getStoredFile(file.path);
    if (!file.rotationDegrees) return source.copy(destination);
    destination.write(rotateJpeg(await source.bytes(), file.rotationDegrees));
  });
}

export const sharing: SharingService = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  shareFile,
  saveFile: shareFile,
  downloadUrl: (url, file) =>
    shareCopy(file, (destination) => File.downloadFileAsync(url, destination)),
};
