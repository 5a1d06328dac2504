import { z } from 'zod';
import { calendarDateSchema, datePrecisionSchema } from '../dates/partial-date';
import * as limits from '../limits';
import { getMediaKind, isSupportedMime, normalizeMime } from '../media-types';
import { idSchema, sha256Schema, timestampSchema } from '../scalars';
import { countCodePoints, createNullableTextSchema, createRequiredTextSchema } from '../text';
import { defineEntity, type EntityDescriptor, type EntityName } from './descriptor';
import * as enums from './enums';

const nullableNameSchema = createNullableTextSchema(limits.MAX_NAME_LENGTH);
/** The original author's name on a row that was imported from an archive. */
const creditFields = { creditName: nullableNameSchema };

const story = defineEntity({
  immutableFields: {},
  editableFields: {
    subjectName: createRequiredTextSchema(limits.MAX_NAME_LENGTH),
    subjectBirthDate: calendarDateSchema.nullable(),
    subjectBirthDatePrecision: datePrecisionSchema.nullable(),
    relationLabel: nullableNameSchema,
    coverMediaId: idSchema.nullable(),
  },
  serverFields: { ownerId: idSchema.nullable() },
  defaults: {},
  dateFields: ['subjectBirthDate', 'subjectBirthDatePrecision'],
  revisionFields: ['subjectName', 'relationLabel'],
  references: { coverMediaId: { entity: 'mediaFile', isParent: false } },
  deriveFields: (_changedFields, row, isNew) => (isNew ? { ownerId: row.authorId } : {}),
});

const membership = defineEntity({
  immutableFields: {},
  editableFields: {},
  serverFields: {
    userId: idSchema,
    role: z.enum(enums.ROLES),
    displayName: nullableNameSchema,
    joinedAt: timestampSchema,
    /** A former member's row stays, so that their memories keep their name. */
    removedAt: timestampSchema.nullable(),
  },
  defaults: {},
});

const album = defineEntity({
  immutableFields: {},
  editableFields: { name: createRequiredTextSchema(limits.MAX_NAME_LENGTH) },
  serverFields: {},
  defaults: {},
  revisionFields: ['name'],
});

const place = defineEntity({
  immutableFields: {},
  editableFields: {
    label: createRequiredTextSchema(limits.MAX_PLACE_LABEL_LENGTH),
    address: createNullableTextSchema(limits.MAX_ADDRESS_LENGTH),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
  },
  serverFields: {},
  defaults: {},
  fieldGroups: [['lat', 'lng']],
  revisionFields: ['label', 'address'],
});

const memory = defineEntity({
  immutableFields: { type: z.enum(enums.MEMORY_TYPES) },
  editableFields: {
    /** Also a photo's caption. */
    title: createNullableTextSchema(limits.MAX_CAPTION_LENGTH),
    /** Also a quote's text and a place's note. */
    body: createNullableTextSchema(limits.MAX_BODY_LENGTH),
    quoteSpeaker: nullableNameSchema,
    quoteContext: createNullableTextSchema(limits.MAX_QUOTE_CONTEXT_LENGTH),
    docKind: z.enum(enums.DOCUMENT_KINDS).nullable(),
    albumId: idSchema.nullable(),
    placeId: idSchema.nullable(),
    date: calendarDateSchema.nullable(),
    datePrecision: datePrecisionSchema.nullable(),
    promptId: createNullableTextSchema(limits.MAX_KEY_LENGTH),
    /** The question that this memory answers, when it is not a catalogue prompt. */
    question: createNullableTextSchema(limits.MAX_QUESTION_LENGTH),
    narratorName: nullableNameSchema,
    transcript: createNullableTextSchema(limits.MAX_TRANSCRIPT_LENGTH),
  },
  serverFields: {
    ...creditFields,
    transcriptSource: z.enum(enums.TRANSCRIPT_SOURCES).nullable(),
    /** Sent through an answer link: the author only asked. */
    isLinkAnswer: z.boolean(),
    /** The photo that the link asked about. */
    photoMemoryId: idSchema.nullable(),
  },
  defaults: { isLinkAnswer: false },
  dateFields: ['date', 'datePrecision'],
  revisionFields: [
    'title',
    'body',
    'quoteSpeaker',
    'quoteContext',
    'question',
    'narratorName',
    'transcript',
  ],
  references: {
    albumId: { entity: 'album', isParent: false },
    placeId: { entity: 'place', isParent: false },
  },
  findViolation({ type, title, body }) {
    if (type !== 'photo' && countCodePoints(title ?? '') > limits.MAX_MEMORY_TITLE_LENGTH) {
      return `title exceeds MAX_MEMORY_TITLE_LENGTH (${limits.MAX_MEMORY_TITLE_LENGTH})`;
    }
    if (type === 'quote' && body === null) return 'body is required when type is quote';
    if (type === 'quote' && countCodePoints(body ?? '') > limits.MAX_QUOTE_LENGTH) {
      return `body exceeds MAX_QUOTE_LENGTH (${limits.MAX_QUOTE_LENGTH})`;
    }
    return null;
  },
  // A transcript that a person cleared also counts as theirs, so no job fills it again.
  deriveFields: ({ transcript }, _row, isNew) =>
    transcript === undefined || (isNew && transcript === null)
      ? {}
      : { transcriptSource: 'person' as const },
});

const pixelCountSchema = z.int().min(1).max(1_000_000).nullable();

const mediaFile = defineEntity({
  immutableFields: {
    /** Null for a story's cover. */
    memoryId: idSchema.nullable(),
    mime: z
      .string()
      .overwrite(normalizeMime)
      .refine(isSupportedMime, 'Media type is not supported'),
    bytes: z.int().min(1).max(limits.MAX_AUDIO_BYTES),
    sha256: sha256Schema,
    /** The checksum of the picked file before downscaling, for duplicate detection. */
    sourceSha256: sha256Schema.nullable(),
    // The device's measurements serve for layout until the media job replaces them.
    width: pixelCountSchema,
    height: pixelCountSchema,
    durationSec: z.number().min(0).max(limits.MAX_AUDIO_DURATION_SEC).nullable(),
  },
  editableFields: {
    pageIndex: z
      .int()
      .min(0)
      .max(limits.MAX_DOCUMENT_PAGES - 1),
    /** Clockwise rotation applied at display time. Stored files never change. */
    rotationDegrees: z.literal(enums.ROTATION_DEGREES),
  },
  serverFields: {
    status: z.enum(enums.MEDIA_STATUSES),
    rejectionReason: z.enum(enums.REJECTION_REASONS).nullable(),
    /** A restore found the upload missing or damaged. A device that has it sends it again. */
    isUploadLost: z.boolean(),
    /** Base64. */
    thumbHash: z.string().nullable(),
    /** WAVEFORM_PEAK_COUNT integers from 0 to 100. */
    waveformPeaks: z.array(z.int()).nullable(),
  },
  defaults: { pageIndex: 0, rotationDegrees: 0, status: 'pending', isUploadLost: false },
  references: { memoryId: { entity: 'memory', isParent: true } },
  findViolation({ mime, bytes, memoryId }) {
    if (getMediaKind(mime) === 'audio') {
      return memoryId === null ? 'memoryId is required for an audio file' : null;
    }
    return bytes > limits.MAX_IMAGE_BYTES
      ? `bytes ${bytes} exceeds MAX_IMAGE_BYTES (${limits.MAX_IMAGE_BYTES})`
      : null;
  },
});

const event = defineEntity({
  immutableFields: {
    /** Identifies the family tree record that this event came from, for duplicate detection. */
    importKey: createNullableTextSchema(limits.MAX_KEY_LENGTH),
  },
  editableFields: {
    title: createRequiredTextSchema(limits.MAX_EVENT_TITLE_LENGTH),
    category: z.enum(enums.EVENT_CATEGORIES),
    date: calendarDateSchema,
    datePrecision: datePrecisionSchema,
    placeId: idSchema.nullable(),
    description: createNullableTextSchema(limits.MAX_BODY_LENGTH),
  },
  serverFields: creditFields,
  defaults: {},
  dateFields: ['date', 'datePrecision'],
  revisionFields: ['title', 'description'],
  references: { placeId: { entity: 'place', isParent: false } },
});

const eventMemory = defineEntity({
  immutableFields: { eventId: idSchema, memoryId: idSchema },
  editableFields: {},
  serverFields: {},
  defaults: {},
  references: {
    eventId: { entity: 'event', isParent: true },
    memoryId: { entity: 'memory', isParent: true },
  },
});

const promptAnswer = defineEntity({
  immutableFields: { promptId: createRequiredTextSchema(limits.MAX_KEY_LENGTH) },
  editableFields: {},
  serverFields: { answeredAt: timestampSchema },
  defaults: {},
  deriveFields: (_changedFields, row) => ({ answeredAt: row.createdAt }),
});

const comment = defineEntity({
  immutableFields: { memoryId: idSchema },
  editableFields: { body: createRequiredTextSchema(limits.MAX_COMMENT_LENGTH) },
  serverFields: creditFields,
  defaults: {},
  revisionFields: ['body'],
  references: { memoryId: { entity: 'memory', isParent: true } },
});

export const entities = {
  story,
  membership,
  album,
  place,
  memory,
  mediaFile,
  event,
  eventMemory,
  promptAnswer,
  comment,
};

/** Returns the descriptor of `entity` with its field types erased, for entity-agnostic code. */
export function getDescriptor(entity: EntityName): EntityDescriptor {
  return entities[entity];
}
