import { createId } from '@storytelling/client';
import { canManageStory, MAX_NAME_LENGTH, type MediaFile, type Story } from '@storytelling/domain';
import { useLocale, useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  routes,
  useAccount,
  useAction,
  useDraft,
  useLeaveGuard,
  useRequireWriteAccess,
  useStory,
} from '../../shell';
import { DateField, Disclosure, EditorScreen, Text, TextField } from '../../ui';
import { CoverField, useCoverImport } from './cover-field';
import { messages } from './messages';
import { useCoverFile } from './story-cover';
import {
  buildStoryCommit,
  createStoryForm,
  storyFormSchema,
  validateStoryForm,
} from './story-form';

interface StoryEditorProps {
  /** Null creates a story. */
  story: Story | null;
  savedCover: MediaFile | null;
}

function StoryEditor({ story, savedCover }: StoryEditorProps) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const account = useAccount();
  const requireWriteAccess = useRequireWriteAccess();
  const draft = useDraft(
    `story:${story?.id ?? 'new'}`,
    storyFormSchema,
    createStoryForm(story, locale),
    {
      getFilePaths: ({ pickedCover }) => (pickedCover ? [pickedCover.file.path] : []),
    },
  );
  const coverImport = useCoverImport(draft);
  const isPreparingCover = coverImport.progress !== null;
  const leaveEditor = useLeaveGuard(draft);
  const { isNameValid, areDetailsValid } = validateStoryForm(draft.value, locale);

  const save = useAction(async () => {
    if (!isNameValid || !areDetailsValid || isPreparingCover || !requireWriteAccess()) return;
    const storyId = story?.id ?? createId();
    const commit = buildStoryCommit(storyId, draft.value, story && draft.initialValue, locale);
    await account.commit(storyId, { ...commit, draftKey: draft.key });
    leaveEditor(story ? undefined : routes.timeline(storyId));
  });

  return (
    <EditorScreen
      title={t(story ? 'editStory' : 'newStory')}
      onSave={save.run}
      isSaveDisabled={isPreparingCover}
      error={save.errorMessage}
    >
      {!story && <Text variant="question">{t('question')}</Text>}
      <TextField
        label={t('subjectName')}
        variant="story"
        value={draft.value.subjectName}
        onChangeText={(subjectName) => draft.update({ subjectName })}
        maxLength={MAX_NAME_LENGTH}
        error={save.isSubmitted && !isNameValid ? t('subjectNameRequired') : null}
        autoFocus={!story}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Disclosure
        isInitiallyOpen={story !== null || draft.isRestored}
        hasError={save.isSubmitted && !areDetailsValid}
      >
        <TextField
          label={t('relationLabel')}
          hint={t('relationHint')}
          value={draft.value.relationLabel}
          onChangeText={(relationLabel) => draft.update({ relationLabel })}
          maxLength={MAX_NAME_LENGTH}
        />
        <DateField
          label={t('birthDate')}
          value={draft.value.birthDate}
          onChange={(birthDate) => draft.update({ birthDate })}
          isSubmitted={save.isSubmitted}
        />
        <CoverField draft={draft} savedCover={savedCover} coverImport={coverImport} />
      </Disclosure>
    </EditorScreen>
  );
}

export function NewStoryScreen() {
  return <StoryEditor story={null} savedCover={null} />;
}

export function EditStoryScreen() {
  const story = useStory((view) => view.story);
  const canEdit = useStory((view) => canManageStory(view.actor));
  const savedCover = useCoverFile();
  return canEdit ? <StoryEditor story={story} savedCover={savedCover} /> : <ForbiddenScreen />;
}
