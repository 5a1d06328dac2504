import { setTimeout } from 'node:timers/promises';
import {
  archiveImportsApi,
  countArchiveParts,
  exportsApi,
  getArchivePartRange,
  type EndpointInput,
} from '@storytelling/domain';
import type { TestUser } from './test-user';

const POLL_INTERVAL_MS = 50;

type ExportBody = EndpointInput<typeof exportsApi.createExport>['body'];

async function waitUntilSettled<T extends { status: string }>(
  getState: () => Promise<T | undefined>,
) {
  for (; ; await setTimeout(POLL_INTERVAL_MS)) {
    const state = await getState();
    if (!state) throw new Error('The export or import does not exist');
    if (state.status !== 'pending') return state;
  }
}

/** Resolves to the export once it is ready or has failed. */
export function waitForExport(user: TestUser, storyId: string, exportId: string) {
  return waitUntilSettled(() => user.call(exportsApi.getExport, { params: { storyId, exportId } }));
}

/** Exports the story and downloads the file. Rejects if the export fails. */
export async function exportStory(
  user: TestUser,
  storyId: string,
  body: ExportBody = { format: 'zip' },
) {
  const { id } = await user.call(exportsApi.createExport, { params: { storyId }, body });
  const storyExport = await waitForExport(user, storyId, id);
  if (!storyExport.url) throw new Error(`Export failed: ${storyExport.failureReason}`);
  const response = await fetch(storyExport.url);
  return { storyExport, content: Buffer.from(await response.arrayBuffer()) };
}

/** Uploads every part of `archive`, starts its import and resolves to the import's id. */
export async function uploadArchive(user: TestUser, archive: Buffer) {
  const { id, uploadUrl } = await user.call(archiveImportsApi.createImport, {
    body: { bytes: archive.length },
  });
  for (let partIndex = 0; partIndex < countArchiveParts(archive.length); partIndex += 1) {
    const { start, end } = getArchivePartRange(archive.length, partIndex);
    await fetch(`${uploadUrl}&partIndex=${partIndex}`, {
      method: 'PUT',
      body: archive.subarray(start, end) as Buffer<ArrayBuffer>,
    });
  }
  await user.call(archiveImportsApi.completeUpload, { params: { importId: id } });
  return id;
}

/** Resolves to the import once it is ready or has failed. */
export function waitForImport(user: TestUser, importId: string) {
  return waitUntilSettled(async () =>
    (await user.call(archiveImportsApi.listImports, {})).imports.find(({ id }) => id === importId),
  );
}

export async function importArchive(user: TestUser, archive: Buffer) {
  return waitForImport(user, await uploadArchive(user, archive));
}
