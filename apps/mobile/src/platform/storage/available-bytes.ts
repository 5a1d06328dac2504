import { Paths } from 'expo-file-system';

export function getAvailableBytes(): Promise<number> {
  return Promise.resolve(Paths.availableDiskSpace);
}
