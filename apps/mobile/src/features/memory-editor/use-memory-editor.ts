import { router } from 'expo-router';
import { useState } from 'react';
import { useLocale, useMessages } from '../../i18n';
import {
  routes,
  useAction,
  useCommit,
  useLeaveGuard,
  useServices,
  useStory,
  useViewGetter,
} from '../../shell';
import { useToast } from '../../ui';
import { messages } from './messages';
import { buildCreateCommit, buildUpdateCommit } from './model/build-memory-commit';
import { detachRemovedFiles, type MemoryForm } from './model/memory-form';
import { hasRequiredContent, isMemoryFormValid } from './model/validate-memory-form';
import { useMemoryDraft } from './use-memory-draft';

export interface MemoryEditorOptions {
  draftKey: string;
  /** Null creates a memory. */
  memoryId: string | null;
  initialForm: MemoryForm;
}

export interface EditorProps {
  editor: ReturnType<typeof useMemoryEditor>;
}

export function useMemoryEditor({ draftKey, memoryId, initialForm }: MemoryEditorOptions) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const { recorder } = useServices();
  const commit = useCommit();
  const showToast = useToast();
  const getView = useViewGetter();
  const draft = useMemoryDraft(draftKey, initialForm);
  const leaveEditor = useLeaveGuard({
    isDirty: draft.isDirty,
    discard: async () => {
      await recorder.stopRecording();
      await draft.closeDraft(draft.discard);
    },
  });
  const [rejectedForm, setRejectedForm] = useState<MemoryForm | null>(null);
  const memory = useStory(
    (view) => (memoryId !== null && view.tables.memory.get(memoryId)) || null,
  );
  const isRemoved = memoryId !== null && memory === null;

  // Write access is not checked here: without it the outbox holds the work until a purchase.
  const save = useAction(async (continueEditing?: () => void) => {
    if (draft.isClosed()) return;
    if (isRemoved) draft.update(detachRemovedFiles);
    const form = draft.getValue();
    const view = getView();
    const context = { view, locale };
    const input = memory
      ? buildUpdateCommit(context, memory.id, draft.initialValue, form)
      : buildCreateCommit(context, form);
    if (!input || !isMemoryFormValid(form, locale)) return setRejectedForm(form);
    await draft.closeDraft(() => commit({ ...input, draftKey }));
    if (continueEditing) {
      showToast({ message: t('saved') });
      draft.reopenDraft();
      return continueEditing();
    }
    const [createdId, ...otherIds] = input.mutations
      .filter(({ entity, operation }) => entity === 'memory' && operation === 'create')
      .map(({ entityId }) => entityId);
    const storyId = view.story.id;
    const path =
      createdId &&
      (otherIds.length > 0 ? routes.memories(storyId) : routes.memory(storyId, createdId));
    showToast({
      message: t('saved'),
      action:
        path && !isRemoved ? { label: t('view'), onPress: () => router.navigate(path) } : undefined,
    });
    leaveEditor(isRemoved ? path : undefined);
  });

  const form = draft.value;
  const invalidMessage = rejectedForm === form ? t('invalid') : null;
  return {
    draft,
    form,
    memory,
    isNew: memoryId === null,
    isRemoved,
    /** Closes the editor after the commit, or calls `continueEditing` if it is given. */
    saveMemory: save.run,
    isSaving: save.isPending,
    isSubmitted: save.isSubmitted,
    isContentMissing: save.isSubmitted && !hasRequiredContent(form),
    hasSaveFailed: save.errorMessage !== null,
    errorMessage: save.errorMessage
      ? t('saveFailed', { reason: save.errorMessage })
      : invalidMessage,
  };
}
