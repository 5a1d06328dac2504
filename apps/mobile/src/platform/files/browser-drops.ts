import { reportError } from '../report-error';
import type { FileDropListener, PickedFile, Unsubscribe } from '../types';
import { createBlobFile } from './blob-file';
import { isUserFile, sortByName } from './file-names';

const listeners: FileDropListener[] = [];

async function listEntries(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const entries: FileSystemEntry[] = [];
  // Chromium returns at most 100 entries per call.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return sortByName(entries.filter(isUserFile));
    entries.push(...batch);
  }
}

async function readEntry(entry: FileSystemEntry): Promise<PickedFile[]> {
  if (entry.isDirectory) {
    const children = await listEntries(entry as FileSystemDirectoryEntry);
    return (await Promise.all(children.map(readEntry))).flat();
  }
  // An unreadable file is passed on as an empty one, so that it is named and the others go on.
  const blob = await new Promise<Blob>((resolve) =>
    (entry as FileSystemFileEntry).file(resolve, () => resolve(new Blob())),
  );
  return [createBlobFile(blob, entry.name)];
}

/** Must be called during the drop event, after which `item` is emptied. */
async function readItem(item: DataTransferItem): Promise<PickedFile[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return readEntry(entry);
  const file = item.getAsFile();
  return file && isUserFile(file) ? [createBlobFile(file, file.name)] : [];
}

export function subscribeToDrops(listener: FileDropListener): Unsubscribe {
  const subscription = new AbortController();
  // `dragenter` and `dragleave` fire for every element that the pointer crosses.
  let enteredElementCount = 0;

  function setEnteredElementCount(count: number) {
    const wasDragging = enteredElementCount > 0;
    enteredElementCount = Math.max(0, count);
    const isDragging = enteredElementCount > 0;
    if (isDragging !== wasDragging) listener.onDragChange(isDragging);
  }

  function handleDragEvent(event: DragEvent) {
    if (listeners.at(-1) !== listener || !event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'dragenter') setEnteredElementCount(enteredElementCount + 1);
    if (event.type === 'dragleave') setEnteredElementCount(enteredElementCount - 1);
    if (event.type !== 'drop') return;
    setEnteredElementCount(0);
    Promise.all([...event.dataTransfer.items].map(readItem))
      .then((files) => listener.onDrop(files.flat()))
      .catch(reportError);
  }

  listeners.push(listener);
  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
    window.addEventListener(type, handleDragEvent, { signal: subscription.signal });
  }
  subscription.signal.onabort = () => listeners.splice(listeners.indexOf(listener), 1);
  return () => subscription.abort();
}
