import {
  entities,
  getMediaKind,
  idSchema,
  MAX_DOCUMENT_PAGES,
  timestampSchema,
  WAVEFORM_PEAK_COUNT,
} from '@storytelling/domain';
import { validateFileName } from 'yauzl';
import { z } from 'zod';
import { MEDIA_KIND_BY_MEMORY_TYPE } from '../sync';

// The schema of story.json, which docs/archive.md describes. Fields are picked by name, so that a
// change to an entity does not change the format. A new field needs a default.

export const MANIFEST_PATH = 'story.json';
export const MANIFEST_FORMAT = 'family-storytelling-archive';
export const MANIFEST_VERSION = 1;

/** As `z.array`, but stops at the first invalid item, so that errors take bounded memory. */
function createListSchema<T extends z.ZodType>(itemSchema: T, maxLength = Infinity) {
  return z
    .array(z.unknown())
    .max(maxLength)
    .transform((items, context) => {
      const values: z.output<T>[] = [];
      for (const [index, item] of items.entries()) {
        const result = itemSchema.safeParse(item);
        if (!result.success) {
          const [issue] = result.error.issues;
          const path = [index, ...(issue?.path ?? [])];
          context.addIssue({ code: 'custom', message: issue?.message, path, continue: false });
          return z.NEVER;
        }
        values.push(result.data);
      }
      return values;
    });
}

const ROW_FIELDS = { id: true, createdAt: true, updatedAt: true } as const;
const creditFields = { authorName: entities.memory.serverFields.creditName };
const mediaFileSchema = entities.mediaFile.rowSchema;

const entrySchema = mediaFileSchema.pick({ mime: true, bytes: true, sha256: true }).extend({
  path: z
    .string()
    .max(1_000)
    .refine((path) => validateFileName(path) === null, 'Path leaves the archive'),
});
export type ManifestEntry = z.infer<typeof entrySchema>;

const fileSchema = mediaFileSchema
  .pick({
    ...ROW_FIELDS,
    pageIndex: true,
    rotationDegrees: true,
    width: true,
    height: true,
    durationSec: true,
    sourceSha256: true,
  })
  .extend({
    waveformPeaks: createListSchema(z.int().min(0).max(100), WAVEFORM_PEAK_COUNT).nullable(),
    content: entrySchema.nullable(),
    original: entrySchema.nullable(),
    missingReason: z.enum(['not_uploaded', 'not_converted', 'unreadable', 'not_found']).nullable(),
  });
export type ManifestFile = z.infer<typeof fileSchema>;

export function listEntries({ content, original }: ManifestFile): ManifestEntry[] {
  return [content, original].filter((entry) => entry !== null);
}

function hasMediaKind(file: ManifestFile, kind: string | undefined): boolean {
  return listEntries(file).every(({ mime }) => getMediaKind(mime) === kind);
}

const commentSchema = entities.comment.rowSchema
  .pick({ ...ROW_FIELDS, body: true })
  .extend(creditFields);

const memorySchema = entities.memory.rowSchema
  .pick({
    ...ROW_FIELDS,
    type: true,
    title: true,
    body: true,
    date: true,
    datePrecision: true,
    quoteSpeaker: true,
    quoteContext: true,
    docKind: true,
    albumId: true,
    placeId: true,
    promptId: true,
    question: true,
    narratorName: true,
    transcript: true,
    transcriptSource: true,
  })
  .extend({
    ...creditFields,
    photoMemoryId: idSchema.nullable().default(null),
    questionText: z.string().nullable(),
    files: createListSchema(fileSchema, MAX_DOCUMENT_PAGES),
    comments: createListSchema(commentSchema),
  })
  .refine(
    ({ type, files }) => files.every((file) => hasMediaKind(file, MEDIA_KIND_BY_MEMORY_TYPE[type])),
    "A file's mime does not match the memory's type",
  );

const eventSchema = entities.event.rowSchema
  .pick({
    ...ROW_FIELDS,
    title: true,
    category: true,
    date: true,
    datePrecision: true,
    description: true,
    placeId: true,
    importKey: true,
  })
  .extend({ ...creditFields, memoryIds: createListSchema(idSchema) });

export const recordSchemas = {
  story: entities.story.rowSchema
    .pick({
      subjectName: true,
      subjectBirthDate: true,
      subjectBirthDatePrecision: true,
      relationLabel: true,
    })
    .extend({
      cover: fileSchema
        .refine((file) => hasMediaKind(file, 'image'), 'Expected an image')
        .nullable(),
    }),
  event: eventSchema,
  memory: memorySchema,
  comment: commentSchema,
  album: entities.album.rowSchema.pick({ ...ROW_FIELDS, name: true }),
  place: entities.place.rowSchema.pick({
    ...ROW_FIELDS,
    label: true,
    address: true,
    lat: true,
    lng: true,
  }),
  promptAnswer: entities.promptAnswer.rowSchema.pick({
    ...ROW_FIELDS,
    promptId: true,
    answeredAt: true,
  }),
};

/** The part that every version shares. */
export const manifestHeaderSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: timestampSchema,
  language: z.string(),
  story: recordSchemas.story,
  events: createListSchema(recordSchemas.event),
  memories: createListSchema(recordSchemas.memory),
  albums: createListSchema(recordSchemas.album),
  places: createListSchema(recordSchemas.place),
  promptAnswers: createListSchema(recordSchemas.promptAnswer),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Lists every file with the id of its memory, which is null for the cover. */
export function listFiles({ story, memories }: Manifest) {
  return [
    ...(story.cover ? [{ file: story.cover, memoryId: null }] : []),
    ...memories.flatMap(({ id, files }) => files.map((file) => ({ file, memoryId: id }))),
  ];
}
