import type { FileKind, FilePicker } from '../types';
import { createBlobFile } from './blob-file';
import { subscribeToDrops } from './browser-drops';
import { isUserFile, sortByName } from './file-names';

// Extensions cover the formats that some systems have no media type for.
const ACCEPT_BY_KIND: Record<FileKind, string> = {
  image: 'image/*,.heic,.heif,.avif,.tif,.tiff',
  audio: 'audio/*,.m4a,.mp3,.wav,.aac,.opus,.ogg,.amr,.3gp,.webm,.flac,.caf,.wma',
  pdf: 'application/pdf,.pdf',
  gedcom: '.ged,.gedcom',
  zip: 'application/zip,.zip',
};

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

function openFileInput(options: InputOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true }, options);
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFiles(kinds, { multiple }) {
    const accept = kinds.map((kind) => ACCEPT_BY_KIND[kind]).join(',');
    const files = await openFileInput({ accept, multiple });
    return files.map((file) => createBlobFile(file, file.name));
  },
  async pickDirectory() {
    const files = await openFileInput({ webkitdirectory: true });
    return sortByName(files.map((file) => ({ file, name: file.webkitRelativePath })))
      .filter((entry) =>
        entry.name
          .split('/')
          .slice(1)
          .every((name) => isUserFile({ name })),
      )
      .map(({ file }) => createBlobFile(file, file.name));
  },
  subscribeToDrops,
};
