import {
  buildMediaFileCommit,
  createId,
  mergeCommits,
  type AccountClient,
  type Client,
  type CommitInput,
  type StoryView,
} from '@storytelling/client';
import { canAddContent } from '@storytelling/domain';
import type { PickedFile, PlatformServices } from '../../platform';
import { createFailureResult } from '../capture';
import { collectChecksums } from './checksums';
import type { ImportRun, ImportStore } from './import-store';
import { prepareFile, type PreparedMemory } from './prepare-file';

/** Bounds the files that are in memory, or stored but not yet committed. */
const MAX_PREPARED_FILE_COUNT = 4;

interface ImportContext {
  services: Pick<PlatformServices, 'photos' | 'fileStore' | 'reportError'>;
  session: Client['session'];
  account: AccountClient;
  storyId: string;
  store: ImportStore;
}

/** Null after a sign-out, or once the story is gone or the user may no longer add to it. */
function getWritableView({ session, account, storyId }: ImportContext): StoryView | null {
  const sessionState = session.getState();
  if (sessionState.status === 'signedOut' || sessionState.account !== account) return null;
  const state = account.getStoryStore(storyId).getState();
  return state.status === 'ready' && canAddContent(state.view.actor) ? state.view : null;
}

function buildMemoryCommit(
  { memoryId, fields, uploads }: PreparedMemory & { memoryId: string },
  albumId: string | null,
): CommitInput {
  return mergeCommits([
    {
      entity: 'memory',
      entityId: memoryId,
      operation: 'create',
      fields: { ...fields, albumId: fields.type === 'photo' ? albumId : null },
    },
    ...uploads.map(({ file, ...details }, pageIndex) =>
      buildMediaFileCommit(file, { ...details, memoryId, pageIndex }),
    ),
  ]);
}

/** Continues the report of `previous`, which the user has not dismissed. */
function createRun(previous: ImportRun | null, fileCount: number, stop: () => void): ImportRun {
  const report = previous ?? { finishedCount: 0, duplicateCount: 0, addedFiles: [], failures: [] };
  return { ...report, stop, isDeviceFull: false, totalCount: report.finishedCount + fileCount };
}

/**
 * Imports the staged files in order, each in its own commit, while the next few are prepared. When
 * it is stopped or the device is full, the files that it has not committed are staged again.
 */
export async function runImport(context: ImportContext): Promise<void> {
  const { services, account, storyId, store } = context;
  const { stagedFiles: files, albumId, run: previousRun } = store.getState();
  const initialView = getWritableView(context);
  if (!initialView || previousRun?.stop) return;

  const knownChecksums = collectChecksums(initialView);
  const controller = new AbortController();
  let run = createRun(previousRun, files.length, () => controller.abort());
  store.setState({ stagedFiles: [], run });

  const handleError = (error: unknown) => createFailureResult(error, services.reportError);
  const startPreparing = (file: PickedFile) =>
    prepareFile({ photos: services.photos, draftStore: account, knownChecksums }, file).catch(
      handleError,
    );
  type Preparation = Awaited<ReturnType<typeof startPreparing>>;

  async function discardFiles(preparation: Preparation): Promise<void> {
    const uploads = preparation.ok ? preparation.memories.flatMap((memory) => memory.uploads) : [];
    for (const { file } of uploads) await services.fileStore.deleteFile(file.path);
  }

  async function commitFile(name: string, preparation: Preparation, view: StoryView) {
    if (!preparation.ok) return preparation;
    const { checksum, position = null } = preparation;
    if (knownChecksums.has(checksum)) {
      await discardFiles(preparation);
      return { ok: true, changes: { duplicateCount: run.duplicateCount + 1 } } as const;
    }
    const liveAlbumId = albumId !== null && view.tables.album.has(albumId) ? albumId : null;
    const memories = preparation.memories.map((memory) => ({ ...memory, memoryId: createId() }));
    await account.commit(
      storyId,
      mergeCommits(memories.map((memory) => buildMemoryCommit(memory, liveAlbumId))),
    );
    knownChecksums.add(checksum);
    const addedFiles = memories.map(({ memoryId }) => ({ name, memoryId, position }));
    return { ok: true, changes: { addedFiles: run.addedFiles.concat(addedFiles) } } as const;
  }

  const releaseStory = account.retainStory(storyId);
  const preparations = files.slice(0, MAX_PREPARED_FILE_COUNT).map(startPreparing);
  let fileIndex = 0;
  try {
    for (const { name } of files) {
      const preparation = await preparations[0];
      const view = getWritableView(context);
      if (!preparation || !view || controller.signal.aborted) break;
      const result = await commitFile(name, preparation, view).catch(handleError);
      const changes = result.ok
        ? result.changes
        : { failures: [...run.failures, { name, reason: result.reason }] };
      if (!result.ok && result.reason === 'storageFull') {
        run = { ...run, isDeviceFull: true };
        break;
      }
      run = { ...run, ...changes, finishedCount: run.finishedCount + 1 };
      store.setState({ run });
      void preparations.shift();
      const nextFile = files[MAX_PREPARED_FILE_COUNT + fileIndex++];
      if (nextFile) preparations.push(startPreparing(nextFile));
    }
  } finally {
    releaseStory();
    store.setState(({ stagedFiles }) => ({
      run: { ...run, stop: null },
      stagedFiles: files.slice(fileIndex).concat(stagedFiles),
    }));
  }
  for (const preparation of preparations) await discardFiles(await preparation);
}
