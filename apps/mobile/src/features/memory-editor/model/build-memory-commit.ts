import {
  buildMediaFileCommit,
  createId,
  listLinks,
  mergeCommits,
  type CommitInput,
  type StoryView,
} from '@storytelling/client';
import { getChangedFields, type MutationInput, type UpdateFields } from '@storytelling/domain';
import { readDateInput } from '../../../ui';
import { buildPlaceChange, getPlaceLabel } from '../../places';
import type { ImageInput, MemoryForm } from './memory-form';
import { buildPhotoCommit } from './photo-commit';

interface CommitContext {
  view: StoryView;
  locale: string;
}

type CommitPart = CommitInput | MutationInput;

function getMemoryFields(
  { view, locale }: CommitContext,
  form: MemoryForm,
  placeId: string | null,
): UpdateFields<'memory'> {
  const { type, title, albumId, place, date: dateInput, eventIds, audio, images, ...fields } = form;
  const { date, datePrecision } = readDateInput(dateInput, locale);
  return {
    ...fields,
    title: type === 'place' && place ? getPlaceLabel(place) : title,
    // The album can be deleted while the editor is open.
    albumId: albumId !== null && view.tables.album.has(albumId) ? albumId : null,
    placeId,
    date,
    datePrecision,
  };
}

function buildLinkChanges(
  view: StoryView,
  memoryId: string,
  initialEventIds: readonly string[],
  eventIds: readonly string[],
): MutationInput[] {
  const removedLinks = initialEventIds
    .filter((eventId) => !eventIds.includes(eventId))
    .flatMap((eventId) => listLinks(view, eventId, memoryId));
  const addedEventIds = eventIds.filter(
    (eventId) => !initialEventIds.includes(eventId) && view.tables.event.has(eventId),
  );
  const entity = 'eventMemory';
  return [
    ...removedLinks.map(({ id }): MutationInput => ({ entity, entityId: id, operation: 'delete' })),
    ...addedEventIds.map((eventId): MutationInput => {
      return { entity, entityId: createId(), operation: 'create', fields: { eventId, memoryId } };
    }),
  ];
}

function buildImageChanges(
  view: StoryView,
  memoryId: string,
  initialImages: readonly ImageInput[],
  images: readonly ImageInput[],
): CommitPart[] {
  const savedFiles = view.tables.mediaFile;
  const isReordered = images.some(
    ({ mediaId }, index) => mediaId !== initialImages[index]?.mediaId,
  );
  const deletions = initialImages
    .filter(
      ({ mediaId }) =>
        savedFiles.has(mediaId) && !images.some((image) => image.mediaId === mediaId),
    )
    .map(({ mediaId }): CommitPart => ({
      entity: 'mediaFile',
      entityId: mediaId,
      operation: 'delete',
    }));
  const writes = images.flatMap(({ mediaId, upload, rotationDegrees }, pageIndex): CommitPart[] => {
    if (upload) {
      const { file, ...details } = upload;
      return [
        buildMediaFileCommit(file, { ...details, memoryId, pageIndex, rotationDegrees }, mediaId),
      ];
    }
    const savedFile = savedFiles.get(mediaId);
    if (!savedFile) return [];
    const initialFields = {
      pageIndex: isReordered ? savedFile.pageIndex : pageIndex,
      rotationDegrees: initialImages.find((image) => image.mediaId === mediaId)?.rotationDegrees,
    };
    const fields = getChangedFields('mediaFile', initialFields, { pageIndex, rotationDegrees });
    return [{ entity: 'mediaFile', entityId: mediaId, operation: 'update', fields }];
  });
  return [...deletions, ...writes];
}

/** Each photo's own date and place take precedence over those of the batch. */
function buildPhotoBatch(context: CommitContext, form: MemoryForm, batchPlaceId: string | null) {
  const { view } = context;
  return form.images.flatMap(({ upload, rotationDegrees, caption, date, place }): CommitPart[] => {
    if (!upload) return [];
    const memoryId = createId();
    const placeChange = buildPlaceChange(view, null, place);
    const photoForm = { ...form, title: caption, date: date.text.trim() ? date : form.date };
    const fields = getMemoryFields(context, photoForm, placeChange?.placeId ?? batchPlaceId);
    return [
      ...(placeChange?.mutations ?? []),
      buildPhotoCommit(memoryId, { ...upload, rotationDegrees }, fields),
      ...buildLinkChanges(view, memoryId, [], form.eventIds),
    ];
  });
}

/** Returns null when the form's place is invalid. */
export function buildCreateCommit(context: CommitContext, form: MemoryForm): CommitInput | null {
  const { view } = context;
  const placeChange = buildPlaceChange(view, null, form.place);
  if (!placeChange) return null;
  const { type, audio } = form;
  if (type === 'photo') {
    return mergeCommits([placeChange, ...buildPhotoBatch(context, form, placeChange.placeId)]);
  }
  const memoryId = createId();
  const fields = { ...getMemoryFields(context, form, placeChange.placeId), type };
  return mergeCommits([
    placeChange,
    { entity: 'memory', entityId: memoryId, operation: 'create', fields },
    ...(audio?.file
      ? [buildMediaFileCommit(audio.file, { memoryId, durationSec: audio.durationSec })]
      : []),
    ...buildImageChanges(view, memoryId, [], form.images),
    ...buildLinkChanges(view, memoryId, [], form.eventIds),
  ]);
}

/** Builds only what differs from `initialForm`. Returns null when the form's place is invalid. */
export function buildUpdateCommit(
  context: CommitContext,
  memoryId: string,
  initialForm: MemoryForm,
  form: MemoryForm,
): CommitInput | null {
  const { view } = context;
  const placeChange = buildPlaceChange(view, initialForm.place, form.place);
  if (!placeChange) return null;
  const fields = getChangedFields(
    'memory',
    getMemoryFields(context, initialForm, initialForm.place?.placeId ?? null),
    getMemoryFields(context, form, placeChange.placeId),
  );
  const { mutations, filePaths } = mergeCommits([
    placeChange,
    { entity: 'memory', entityId: memoryId, operation: 'update', fields },
    ...buildImageChanges(view, memoryId, initialForm.images, form.images),
    ...buildLinkChanges(view, memoryId, initialForm.eventIds, form.eventIds),
  ]);
  const hasEffect = (mutation: MutationInput) =>
    mutation.operation !== 'update' || Object.keys(mutation.fields).length > 0;
  return { mutations: mutations.filter(hasEffect), filePaths };
}
