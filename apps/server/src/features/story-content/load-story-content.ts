import {
  compareTimelineItems,
  ENTITY_NAMES,
  groupBy,
  type EntityName,
  type Language,
  type Row,
  type Story,
} from '@storytelling/domain';
import { findPrompt, getPromptText } from '@storytelling/domain/prompts';
import { defineStatement, type Connection, type Database } from '../../database';
import { getRowJsonSql, toSnakeCase } from '../sync';
import type { ContentEvent, ContentMemory, StoryContent } from './story-content';

type StoryRows = { [E in EntityName]: Row<E>[] };

async function selectLiveRows({ execute }: Connection, storyId: string): Promise<StoryRows> {
  const rows: Record<string, unknown[]> = {};
  for (const entity of ENTITY_NAMES) {
    const statement = defineStatement<{ row: unknown }>(`
      SELECT ${getRowJsonSql(entity)}::json AS row FROM ${toSnakeCase(entity)}
      WHERE story_id = $1 AND deleted_at IS NULL ORDER BY created_at, id
    `);
    rows[entity] = (await execute(statement, [storyId])).map(({ row }) => row);
  }
  return rows as StoryRows;
}

/** Returns a function that lists the items with a key, in their order in `items`. */
function createLookup<T>(items: T[], getKey: (item: T) => string | null) {
  const groups = groupBy(items, getKey);
  return (key: string | null): T[] => groups.get(key) ?? [];
}

function resolveContent(rows: StoryRows, story: Story, language: Language): StoryContent {
  const listMembers = createLookup(rows.membership, ({ userId }) => userId);
  const listPlaces = createLookup(rows.place, ({ id }) => id);
  const listAlbums = createLookup(rows.album, ({ id }) => id);
  const listFiles = createLookup(rows.mediaFile, ({ memoryId }) => memoryId);
  const listComments = createLookup(rows.comment, ({ memoryId }) => memoryId);
  const listLinks = createLookup(rows.eventMemory, ({ eventId }) => eventId);
  const liveMemoryIds = new Set<string | null>(rows.memory.map(({ id }) => id));
  const addCredit = <T extends Row<'memory' | 'event' | 'comment'>>(row: T) => ({
    ...row,
    authorName: row.creditName ?? listMembers(row.authorId)[0]?.displayName ?? null,
  });

  const memories = rows.memory.sort(compareTimelineItems).map((memory): ContentMemory => {
    const prompt = memory.promptId === null ? undefined : findPrompt(memory.promptId);
    return {
      ...addCredit(memory),
      questionText:
        memory.question ?? (prompt ? getPromptText(prompt, language, story.subjectName) : null),
      photoMemoryId: liveMemoryIds.has(memory.photoMemoryId) ? memory.photoMemoryId : null,
      promptTheme: prompt?.theme ?? null,
      place: listPlaces(memory.placeId)[0] ?? null,
      album: listAlbums(memory.albumId)[0] ?? null,
      files: listFiles(memory.id).sort((left, right) => left.pageIndex - right.pageIndex),
      comments: listComments(memory.id).map(addCredit),
    };
  });
  const listMemories = createLookup(memories, ({ id }) => id);
  const listPhotos = createLookup(memories, ({ type, albumId }) =>
    type === 'photo' ? albumId : null,
  );

  const events = rows.event.sort(compareTimelineItems).map((event): ContentEvent => {
    const linkedMemories = listLinks(event.id).flatMap(({ memoryId }) => listMemories(memoryId));
    return {
      ...addCredit(event),
      place: listPlaces(event.placeId)[0] ?? null,
      memories: [...new Set(linkedMemories)].sort(compareTimelineItems),
    };
  });
  const attachedMemories = new Set(events.flatMap((event) => event.memories));
  const unattachedMemories = memories.filter((memory) => !attachedMemories.has(memory));

  return {
    language,
    story,
    cover: rows.mediaFile.find(({ id }) => id === story.coverMediaId) ?? null,
    events,
    memories,
    timeline: [
      ...events.map((item) => ({ kind: 'event' as const, item })),
      ...unattachedMemories
        .filter(({ date }) => date !== null)
        .map((item) => ({ kind: 'memory' as const, item })),
    ].sort((left, right) => compareTimelineItems(left.item, right.item)),
    undatedMemories: unattachedMemories.filter(({ date }) => date === null),
    albums: rows.album.map((album) => ({ ...album, memories: listPhotos(album.id) })),
    places: rows.place,
    promptAnswers: rows.promptAnswer,
  };
}

/** Reads one snapshot under the row-level security of `userId`. Null unless they are a member. */
export async function loadStoryContent(
  database: Database,
  { storyId, userId, language }: { storyId: string; userId: string; language: Language },
): Promise<StoryContent | null> {
  const rows = await database.readAsUser(userId, (snapshot) => selectLiveRows(snapshot, storyId));
  const [story] = rows.story;
  return story ? resolveContent(rows, story, language) : null;
}
