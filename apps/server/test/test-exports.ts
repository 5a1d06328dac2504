import { setTimeout } from 'node:timers/promises';
import { exportsApi, type EndpointInput } from '@storytelling/domain';
import type { TestUser } from './test-user';

const POLL_INTERVAL_MS = 50;

type ExportBody = EndpointInput<typeof exportsApi.createExport>['body'];

async function waitUntilSettled<T extends { status: string }>(getState: () => Promise<T>) {
  for (; ; await setTimeout(POLL_INTERVAL_MS)) {
    const state = await getState();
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
