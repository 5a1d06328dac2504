import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import type { FileKind, FilePicker, PickedFile } from '../types';
import { isUserFile, sortByName } from './file-names';
import { createTemporaryUriFile, createUriFile } from './uri-file';

const MIMES_BY_KIND: Record<FileKind, string[]> = {
  image: ['image/*'],
  // The system files some audio containers under other types.
  audio: ['audio/*', 'application/ogg', 'video/3gpp', 'video/webm'],
  pdf: ['application/pdf'],
  // Neither system has a media type for GEDCOM.
  gedcom: ['*/*'],
  zip: ['application/zip'],
};

function listUserFiles(directory: Directory): PickedFile[] {
  return sortByName(directory.list().filter(isUserFile)).flatMap((entry) =>
    entry instanceof Directory ? listUserFiles(entry) : [createUriFile(entry.uri)],
  );
}

export const filePicker: FilePicker = {
  async pickFiles(kinds, { multiple }) {
    const type = kinds.flatMap((kind) => MIMES_BY_KIND[kind]);
    const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => createTemporaryUriFile(uri, name));
  },
  async pickDirectory() {
    try {
      return listUserFiles(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (/cancell?ed/i.test(String(error))) return [];
      throw error;
    }
  },
  subscribeToDrops: null,
};
