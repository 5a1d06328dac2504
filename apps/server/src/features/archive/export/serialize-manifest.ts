import type { z } from 'zod';
import { MANIFEST_FORMAT, MANIFEST_VERSION, recordSchemas, type Manifest } from '../manifest';
import type { ArchivedStory } from '../site/site-context';

/** Keeps the fields that `schema` names. It does not validate: stored content always exports. */
function pickFields<S extends z.ZodObject>({ shape }: S, record: z.output<S>): z.output<S> {
  return Object.fromEntries(
    Object.keys(shape).map((field) => [field, record[field]]),
  ) as z.output<S>;
}

function buildManifest({ content, exportedAt, getFile }: ArchivedStory): Manifest {
  const { story, event, memory, comment, album, place, promptAnswer } = recordSchemas;
  return {
    format: MANIFEST_FORMAT,
    version: MANIFEST_VERSION,
    exportedAt,
    language: content.language,
    story: pickFields(story, { ...content.story, cover: content.cover && getFile(content.cover) }),
    events: content.events.map((row) =>
      pickFields(event, { ...row, memoryIds: row.memories.map(({ id }) => id) }),
    ),
    memories: content.memories.map((row) =>
      pickFields(memory, {
        ...row,
        files: row.files.map(getFile),
        comments: row.comments.map((commentRow) => pickFields(comment, commentRow)),
      }),
    ),
    albums: content.albums.map((row) => pickFields(album, row)),
    places: content.places.map((row) => pickFields(place, row)),
    promptAnswers: content.promptAnswers.map((row) => pickFields(promptAnswer, row)),
  };
}

/** Yields story.json with one record a line, so that a large story is never held as one string. */
export function* serializeManifest(story: ArchivedStory): Generator<string> {
  for (const [fieldIndex, [field, value]] of Object.entries(buildManifest(story)).entries()) {
    yield `${fieldIndex === 0 ? '{' : ','}\n  "${field}": `;
    if (!Array.isArray(value) || value.length === 0) {
      yield JSON.stringify(value);
      continue;
    }
    for (const [index, record] of value.entries()) {
      yield `${index === 0 ? '[' : ','}\n    ${JSON.stringify(record)}`;
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
