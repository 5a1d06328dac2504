import { createId, selectAnsweredPrompts } from '@storytelling/client';
import { canAddContent, canEditItem, type MemoryType } from '@storytelling/domain';
import { sharedMessages, useMessages } from '../../i18n';
import {
  AUTO_RECORD_TOKEN,
  routes,
  useAction,
  useCommit,
  useOpenEditor,
  useRequireWriteAccess,
  useStory,
  useStoryId,
} from '../../shell';
import { useToast } from '../../ui';
import { messages } from './messages';

/** The answers to `promptId`, and what the user's role lets them do with it. */
export function usePromptActions(promptId: string) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const storyId = useStoryId();
  const commit = useCommit();
  const openEditor = useOpenEditor();
  const requireWriteAccess = useRequireWriteAccess();
  const showToast = useToast();
  const actor = useStory((view) => view.actor);
  const answers = useStory((view) => selectAnsweredPrompts(view).get(promptId));
  const { memories = [], marks = [] } = answers ?? {};

  const deleteMarks = useAction(
    (markIds: string[]) =>
      commit({
        mutations: markIds.map((entityId) => ({
          entity: 'promptAnswer',
          entityId,
          operation: 'delete',
        })),
      }),
    { hasErrorToast: true },
  );
  const createMark = useAction(
    async () => {
      if (!requireWriteAccess()) return;
      const entityId = createId();
      await commit({
        mutations: [
          { entity: 'promptAnswer', entityId, operation: 'create', fields: { promptId } },
        ],
      });
      showToast({
        message: t('marked'),
        action: { label: tShared('undo'), onPress: () => deleteMarks.run([entityId]) },
        isUndo: true,
      });
    },
    { hasErrorToast: true },
  );

  return {
    isAnswered: answers !== undefined,
    memories,
    canAnswer: canAddContent(actor),
    // A prompt stays answered while a memory refers to it.
    canUnmark:
      memories.length === 0 && marks.length > 0 && marks.every((mark) => canEditItem(actor, mark)),
    openRecorder: () => openEditor(routes.newMemory(storyId, { type: 'voice', promptId })),
    /** For `voice`, the recording starts at once. */
    answerPrompt: (type: MemoryType) =>
      openEditor(
        routes.newMemory(storyId, {
          type,
          promptId,
          autoRecord: type === 'voice' ? AUTO_RECORD_TOKEN : undefined,
        }),
      ),
    askPrompt: () => openEditor(routes.ask(storyId, { promptId })),
    markPrompt: createMark.run,
    unmarkPrompt: () => deleteMarks.run(marks.map(({ id }) => id)),
  };
}
