import { createId } from '@storytelling/client';
import {
  countCodePoints,
  EVENT_CATEGORIES,
  MAX_BODY_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  type StoryEvent,
} from '@storytelling/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { errorMessages, sharedMessages, useLocale, useMessages } from '../../i18n';
import {
  routes,
  useAction,
  useCommit,
  useDraft,
  useLeaveGuard,
  useRequireWriteAccess,
  useStory,
  useStoryId,
} from '../../shell';
import {
  Banner,
  CATEGORY_ICONS,
  ChoiceGroup,
  DateField,
  Disclosure,
  EditorScreen,
  TextField,
} from '../../ui';
import { PlaceField } from '../places';
import { AttachedMemoriesField } from './attached-memories-field';
import {
  buildCreateMutations,
  buildUpdateMutations,
  createEventForm,
  eventFormSchema,
} from './event-form';
import { messages } from './messages';

interface EventEditorProps {
  draftKey: string;
  /** The event to edit, or without an `id` the initial values of a new one. Read on mount. */
  event: Partial<StoryEvent>;
}

export function EventEditor({ draftKey, event }: EventEditorProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const tErrors = useMessages(errorMessages);
  const { locale } = useLocale();
  const storyId = useStoryId();
  const view = useStory((currentView) => currentView);
  const commit = useCommit();
  const requireWriteAccess = useRequireWriteAccess();
  const draft = useDraft(draftKey, eventFormSchema, createEventForm(view, event, locale));
  const form = draft.value;
  const isRemoved = event.id !== undefined && !view.tables.event.has(event.id);

  const [savedEventId, setSavedEventId] = useState<string | null>(null);
  const isSaved = savedEventId !== null;
  useLeaveGuard({ isDirty: draft.isDirty && !isSaved, discard: draft.discard });
  useEffect(() => {
    if (savedEventId !== null) router.dismissTo(routes.timeline(storyId, { savedEventId }));
  }, [savedEventId, storyId]);

  const [newEventId] = useState(createId);
  const eventId = event.id === undefined || isRemoved ? newEventId : event.id;
  const buildMutations = () =>
    eventId === newEventId
      ? buildCreateMutations(view, eventId, form, locale)
      : buildUpdateMutations(view, eventId, draft, locale);
  const save = useAction(async () => {
    const mutations = buildMutations();
    if (isSaved || !mutations || !requireWriteAccess()) return;
    await commit({ mutations, draftKey });
    setSavedEventId(eventId);
  });
  const isInvalid = save.isSubmitted && buildMutations() === null;

  return (
    <EditorScreen
      title={t(event.id === undefined ? 'newTitle' : 'editTitle')}
      saveLabel={isRemoved ? t('saveAsNew') : undefined}
      onSave={save.run}
      isSaving={save.isPending}
      error={isInvalid ? t('invalid') : save.errorMessage}
    >
      {isRemoved && <Banner message={tErrors('removed')} />}
      <TextField
        label={t('title')}
        placeholder={t('titleHint')}
        value={form.title}
        onChangeText={(title) => draft.update({ title })}
        maxLength={MAX_EVENT_TITLE_LENGTH}
        error={save.isSubmitted && form.title.trim() === '' ? t('titleRequired') : null}
      />
      <DateField
        label={t('date')}
        value={form.date}
        onChange={(date) => draft.update({ date })}
        isRequired
        isSubmitted={save.isSubmitted}
      />
      <ChoiceGroup
        label={t('category')}
        options={EVENT_CATEGORIES.map((value) => ({
          value,
          label: tShared(`category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={form.category}
        onChange={(category) => draft.update({ category })}
      />
      <AttachedMemoriesField
        memoryIds={form.memoryIds}
        onChange={(memoryIds) => draft.update({ memoryIds })}
      />
      <Disclosure
        isInitiallyOpen={form.place !== null || form.description !== ''}
        hasError={
          isInvalid && (form.place !== null || countCodePoints(form.description) > MAX_BODY_LENGTH)
        }
      >
        <PlaceField value={form.place} onChange={(place) => draft.update({ place })} />
        <TextField
          label={t('description')}
          variant="story"
          multiline
          value={form.description}
          onChangeText={(description) => draft.update({ description })}
          maxLength={MAX_BODY_LENGTH}
        />
      </Disclosure>
    </EditorScreen>
  );
}
