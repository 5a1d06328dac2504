import { ENTITY_NAMES } from '@storytelling/domain';
import {
  deleteConfirmedRows,
  listEntries,
  listOwnFiles,
  listUnsavedPaths,
  type StoryTransaction,
} from '../replica';
import { recordUnsavedItems } from '../unsaved';
import { recordMissingRows } from './epoch-change';

/** Erases the story from the device, after copying what the server lacks to "Not saved". */
export async function removeStory(
  story: StoryTransaction,
  reason: 'storyGone' | 'missingAfterRestore',
) {
  const { transaction, tables, storyId, initialView } = story;
  const entries = listEntries(tables, storyId);
  const ownFiles = listOwnFiles(tables).filter((ownFile) => ownFile.storyId === storyId);
  const listedPaths = new Set(listUnsavedPaths(tables));
  const failures = [
    ...entries
      .filter((entry) => !entry.acknowledgement)
      .map((entry) => ({ item: entry.item, reason, entry })),
    ...ownFiles
      .filter(
        ({ mediaId, file }) => tables.uploads.records.has(mediaId) && !listedPaths.has(file.path),
      )
      .map(({ item }) => ({ item, reason })),
  ];
  recordUnsavedItems(story, failures);
  if (reason === 'missingAfterRestore') {
    recordMissingRows(
      story,
      ENTITY_NAMES.flatMap((entity) =>
        [...initialView[entity].keys()].map((id) => ({ entity, id })),
      ),
    );
  }
  entries.forEach(story.deleteEntry);
  for (const { mediaId } of ownFiles) story.deleteOwnFile(mediaId);
  tables.stories.delete(transaction, storyId);
  await deleteConfirmedRows(transaction, storyId);
  return { hasFailures: failures.length > 0, filePaths: ownFiles.map(({ file }) => file.path) };
}
