import {
  createId,
  selectMemoryAlbum,
  selectMemoryEvents,
  selectMemoryFiles,
  selectPlace,
  type StoryView,
} from '@storytelling/client';
import {
  DOCUMENT_KINDS,
  MEMORY_TYPES,
  ROTATION_DEGREES,
  type Memory,
  type MemoryType,
} from '@storytelling/domain';
import { z } from 'zod';
import { localFileSchema } from '../../../shell';
import { createDateInput, dateInputSchema } from '../../../ui';
import { audioInputSchema } from '../../audio';
import type { ImportedImage } from '../../capture';
import { createPlaceInput, placeInputSchema } from '../../places';

/** A document's page or a photo. */
const imageInputSchema = z.object({
  mediaId: z.string(),
  rotationDegrees: z.literal(ROTATION_DEGREES),
  /** Null for a file that the memory already has. */
  upload: z
    .object({
      file: localFileSchema,
      width: z.number().nullable(),
      height: z.number().nullable(),
      sourceSha256: z.string(),
    })
    .nullable(),
  // The remaining fields apply to a new photo, which becomes a memory of its own.
  caption: z.string(),
  date: dateInputSchema,
  /** From the file's metadata. It leaves the device only once the user turns it into `place`. */
  position: z.object({ latitude: z.number(), longitude: z.number() }).nullable(),
  place: placeInputSchema.nullable(),
});
export type ImageInput = z.infer<typeof imageInputSchema>;

export const memoryFormSchema = z.object({
  type: z.enum(MEMORY_TYPES),
  title: z.string(),
  body: z.string(),
  quoteSpeaker: z.string(),
  quoteContext: z.string(),
  narratorName: z.string(),
  transcript: z.string(),
  question: z.string().nullable(),
  docKind: z.enum(DOCUMENT_KINDS).nullable(),
  date: dateInputSchema,
  eventIds: z.array(z.string()),
  albumId: z.string().nullable(),
  promptId: z.string().nullable(),
  place: placeInputSchema.nullable(),
  audio: audioInputSchema.nullable(),
  images: z.array(imageInputSchema),
});
export type MemoryForm = z.infer<typeof memoryFormSchema>;

export function createMemoryForm(
  memory: Partial<Memory> & { type: MemoryType },
  locale: string,
): MemoryForm {
  return {
    type: memory.type,
    title: memory.title ?? '',
    body: memory.body ?? '',
    quoteSpeaker: memory.quoteSpeaker ?? '',
    quoteContext: memory.quoteContext ?? '',
    narratorName: memory.narratorName ?? '',
    transcript: memory.transcript ?? '',
    question: memory.question ?? null,
    docKind: memory.docKind ?? null,
    date: createDateInput({ date: null, datePrecision: null, ...memory }, locale),
    eventIds: [],
    albumId: memory.albumId ?? null,
    promptId: memory.promptId ?? null,
    place: null,
    audio: null,
    images: [],
  };
}

export function createEditForm(view: StoryView, memory: Memory, locale: string): MemoryForm {
  const files = memory.type === 'voice' ? [] : selectMemoryFiles(view, memory.id);
  return {
    ...createMemoryForm(memory, locale),
    eventIds: selectMemoryEvents(view, memory.id).map(({ id }) => id),
    albumId: selectMemoryAlbum(view, memory)?.id ?? null,
    place: createPlaceInput(selectPlace(view, memory)),
    images: files.map(({ id, rotationDegrees }) => ({
      mediaId: id,
      rotationDegrees,
      upload: null,
      caption: '',
      date: createDateInput(null, locale),
      position: null,
      place: null,
    })),
  };
}

export function createImageInput(image: ImportedImage, locale: string): ImageInput {
  const { file, width, height, sourceSha256, metadata } = image;
  const { latitude, longitude } = metadata;
  return {
    mediaId: createId(),
    rotationDegrees: 0,
    upload: { file, width, height, sourceSha256 },
    caption: metadata.caption ?? '',
    date: createDateInput(metadata, locale),
    position: latitude === null || longitude === null ? null : { latitude, longitude },
    place: null,
  };
}

export function listFilePaths({ audio, images }: MemoryForm): string[] {
  return [audio, ...images.map(({ upload }) => upload?.file)].flatMap((file) => file?.path ?? []);
}

/**
 * Returns what can be saved as a new memory after the edited one was removed with its files.
 * Without any file left, the text becomes a written memory.
 */
export function detachRemovedFiles(form: MemoryForm): MemoryForm {
  const images = form.images.filter(({ upload }) => upload !== null);
  const requiresFile = ['photo', 'voice', 'document'].includes(form.type);
  if (!requiresFile || images.length > 0) return { ...form, images };
  const body = [form.title, form.body, form.transcript].filter(Boolean).join('\n\n');
  return {
    ...form,
    type: 'written',
    title: '',
    body,
    transcript: '',
    docKind: null,
    albumId: null,
    images,
  };
}
