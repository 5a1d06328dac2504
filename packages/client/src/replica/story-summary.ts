import { isAddedBy, type Memory, type StoryEvent } from '@storytelling/domain';
import type { StorySummary, StoryTables } from '../types';
import type { StoryRecord } from './records';

/** Returns null while the story row has not arrived. */
export function summarizeStory(
  tables: StoryTables,
  { id, initialRole, visitedAt }: StoryRecord,
  userId: string,
): StorySummary | null {
  const story = tables.story.get(id);
  if (!story) return null;

  let latest: Memory | StoryEvent | undefined;
  let newMemoryCount = 0;
  for (const memory of tables.memory.values()) {
    if (!latest || memory.createdAt >= latest.createdAt) latest = memory;
    if (visitedAt !== null && memory.createdAt > visitedAt && !isAddedBy(memory, userId)) {
      newMemoryCount += 1;
    }
  }
  for (const event of tables.event.values()) {
    if (!latest || event.createdAt >= latest.createdAt) latest = event;
  }
  const findMembership = (memberId: string | null) =>
    [...tables.membership.values()].find((membership) => membership.userId === memberId);

  return {
    story,
    role: findMembership(userId)?.role ?? initialRole,
    coverFile: tables.mediaFile.get(story.coverMediaId ?? '') ?? null,
    memoryCount: tables.memory.size,
    newMemoryCount,
    lastActivity: latest
      ? {
          type: 'type' in latest ? latest.type : 'event',
          authorId: latest.authorId,
          authorName:
            ('type' in latest && latest.isLinkAnswer ? latest.narratorName : latest.creditName) ??
            findMembership(latest.authorId)?.displayName ??
            null,
          createdAt: latest.createdAt,
        }
      : null,
  };
}

export function listSummaries(records: Iterable<StoryRecord>): StorySummary[] {
  const getActivityTime = ({ lastActivity, story }: StorySummary) =>
    Date.parse((lastActivity ?? story).createdAt);
  return [...records]
    .flatMap(({ summary }) => summary ?? [])
    .sort((left, right) => getActivityTime(right) - getActivityTime(left));
}
