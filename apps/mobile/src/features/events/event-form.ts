import { selectEventMemories, selectPlace, type StoryView } from '@storytelling/client';
import {
  entities,
  EVENT_CATEGORIES,
  getChangedFields,
  type MutationInput,
  type StoryEvent,
} from '@storytelling/domain';
import { z } from 'zod';
import { createDateInput, dateInputSchema, readDateInput } from '../../ui';
import { buildLinkMutations } from '../memories';
import { buildPlaceChange, createPlaceInput, placeInputSchema } from '../places';

export const eventFormSchema = z.object({
  title: z.string(),
  category: z.enum(EVENT_CATEGORIES),
  date: dateInputSchema,
  place: placeInputSchema.nullable(),
  description: z.string(),
  memoryIds: z.array(z.string()),
});
export type EventForm = z.infer<typeof eventFormSchema>;

export function createEventForm(
  view: StoryView,
  event: Partial<StoryEvent>,
  locale: string,
): EventForm {
  const { id, date = null, datePrecision = null, placeId = null } = event;
  return {
    title: event.title ?? '',
    category: event.category ?? 'other',
    date: createDateInput({ date, datePrecision }, locale),
    place: createPlaceInput(selectPlace(view, { placeId })),
    description: event.description ?? '',
    memoryIds: id === undefined ? [] : selectEventMemories(view, id).map((memory) => memory.id),
  };
}

const fieldsSchema = z.object(entities.event.editableFields);

function parseFields(form: EventForm, placeId: string | null, locale: string) {
  return fieldsSchema.safeParse({ ...form, ...readDateInput(form.date, locale), placeId }).data;
}

/** Returns null while `form` is invalid. */
export function buildCreateMutations(
  view: StoryView,
  entityId: string,
  form: EventForm,
  locale: string,
): MutationInput[] | null {
  const placeChange = buildPlaceChange(view, null, form.place);
  const fields = placeChange && parseFields(form, placeChange.placeId, locale);
  if (!fields) return null;
  return [
    ...placeChange.mutations,
    { entity: 'event', entityId, operation: 'create', fields },
    ...buildLinkMutations(view, entityId, [], form.memoryIds),
  ];
}

/** Sends only what differs from `initialValue`. Returns null while `value` is invalid. */
export function buildUpdateMutations(
  view: StoryView,
  entityId: string,
  { initialValue, value }: { initialValue: EventForm; value: EventForm },
  locale: string,
): MutationInput[] | null {
  const placeChange = buildPlaceChange(view, initialValue.place, value.place);
  const editedFields = placeChange && parseFields(value, placeChange.placeId, locale);
  if (!editedFields) return null;
  const initialFields = parseFields(initialValue, initialValue.place?.placeId ?? null, locale);
  const fields = getChangedFields('event', initialFields ?? {}, editedFields);
  const update: MutationInput = { entity: 'event', entityId, operation: 'update', fields };
  return [
    ...placeChange.mutations,
    ...(Object.keys(fields).length > 0 ? [update] : []),
    ...buildLinkMutations(view, entityId, initialValue.memoryIds, value.memoryIds),
  ];
}
