import type { CreateFields, MutationInput } from '@storytelling/domain';
import { createId } from './create-id';
import type { CommitInput, LocalFile } from './types';

export type MediaFileDetails = Omit<CreateFields<'mediaFile'>, keyof LocalFile>;

/** Builds the `mediaFile` create of `file`, with the `filePaths` entry that uploads it. */
export function buildMediaFileCommit(
  { path, mime, bytes, sha256 }: LocalFile,
  details: MediaFileDetails,
  mediaId = createId(),
): CommitInput {
  const fields = { ...details, mime, bytes, sha256 };
  return {
    mutations: [{ entity: 'mediaFile', entityId: mediaId, operation: 'create', fields }],
    filePaths: { [mediaId]: path },
  };
}

/** Builds the mutations that make `file` the cover of `storyId`. */
export function buildCoverCommit(
  storyId: string,
  file: LocalFile,
  details: MediaFileDetails = {},
): CommitInput {
  const coverMediaId = createId();
  return mergeCommits([
    buildMediaFileCommit(file, { ...details, memoryId: null }, coverMediaId),
    { entity: 'story', entityId: storyId, operation: 'update', fields: { coverMediaId } },
  ]);
}

/** Concatenates the mutations and the `filePaths` of `parts`, in order. */
export function mergeCommits(parts: readonly (CommitInput | MutationInput)[]): CommitInput {
  const commits = parts.map((part) => ('mutations' in part ? part : { mutations: [part] }));
  return {
    mutations: commits.flatMap(({ mutations }) => mutations),
    filePaths: Object.fromEntries(
      commits.flatMap(({ filePaths = {} }) => Object.entries(filePaths)),
    ),
  };
}
