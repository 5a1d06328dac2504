import { canManageStory, erasureApi } from '@storytelling/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../../i18n';
import { useAccount, useAction, useClient, useUser } from '../../../shell';
import { useConfirm, useToast } from '../../../ui';
import { useLocalWorkSummary } from '../use-local-work-summary';
import { messages } from './messages';
import { DELETE_STORY } from './owned-story-field';

export function useAccountDeletion() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const client = useClient();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const { email } = useUser();
  const localWork = useLocalWorkSummary();
  const ownedSummaries = useStore(account.storyList).summaries.filter(canManageStory);
  // No story has a default: each one that is deleted was chosen to be.
  const [choiceByStoryId, setChoiceByStoryId] = useState<Record<string, string>>({});
  const [keepContributions, setKeepContributions] = useState(true);

  const listErasedItems = () => [
    t('erased.account', { email }),
    ...ownedSummaries
      .filter(({ story }) => choiceByStoryId[story.id] === DELETE_STORY)
      .map(({ story: { subjectName }, memoryCount: count }) =>
        t('erased.story', { subjectName, memoryCount: tShared('memoryCount', { count }) }),
      ),
    ...(keepContributions ? [] : [t('erased.contributions')]),
    ...localWork,
  ];

  const submit = useAction(async () => {
    if (ownedSummaries.some(({ story }) => !choiceByStoryId[story.id])) return;
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      items: listErasedItems(),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const ownedStories = ownedSummaries.flatMap(({ story: { id: storyId } }) => {
      const choice = choiceByStoryId[storyId];
      return choice ? { storyId, newOwnerId: choice === DELETE_STORY ? null : choice } : [];
    });
    await account.api.call(erasureApi.deleteAccount, { body: { ownedStories, keepContributions } });
    await client.signOut();
    showToast({ message: t('deleted') });
  });

  return {
    ownedSummaries,
    choiceByStoryId,
    setChoice: (storyId: string, choice: string) =>
      setChoiceByStoryId((choices) => ({ ...choices, [storyId]: choice })),
    keepContributions,
    setKeepContributions,
    submit,
  };
}
