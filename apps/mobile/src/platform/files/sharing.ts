import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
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
  return shareCopy(file, (destination) => getStoredFile(file.path).copy(destination));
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
