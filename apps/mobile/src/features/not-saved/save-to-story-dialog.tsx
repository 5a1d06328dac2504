import type { UnsavedItem } from '@storytelling/client';
import { canAddContent, type Story } from '@storytelling/domain';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { sharedMessages, useDescribeError, useMessages } from '../../i18n';
import { routes, useAccount, useAction } from '../../shell';
import { Avatar, Button, Dialog, ListGroup, ListRow, Text, useTheme, useToast } from '../../ui';
import { messages } from './messages';

interface SaveToStoryDialogProps {
  items: readonly UnsavedItem[];
  onClose: () => void;
}

export function SaveToStoryDialog({ items, onClose }: SaveToStoryDialogProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const tShared = useMessages(sharedMessages);
  const account = useAccount();
  const showToast = useToast();
  const describeError = useDescribeError();
  const summaries = useStore(account.storyList).summaries.filter(canAddContent);

  const save = useAction(async ({ id: storyId, subjectName }: Story) => {
    const errors: unknown[] = [];
    // Oldest first, as they were made. One item that fails must not hold back the others.
    for (const item of [...items].reverse()) {
      await account.saveUnsavedItem(item.id, storyId).catch((error: unknown) => errors.push(error));
    }
    onClose();
    const action = { label: t('open'), onPress: () => router.navigate(routes.timeline(storyId)) };
    showToast(
      errors.length > 0
        ? { message: t('saveFailed', { count: errors.length, reason: describeError(errors[0]) }) }
        : { message: t('saved', { subjectName }), action },
    );
  });

  return (
    <Dialog isOpen title={t('saveToStory')} onClose={onClose}>
      {summaries.length > 0 ? (
        <>
          <Text color="textMuted">{t('chooseStory', { count: items.length })}</Text>
          <ListGroup>
            {summaries.map(({ story, role }) => (
              <ListRow
                key={story.id}
                leading={!isNarrow && <Avatar name={story.subjectName} size={40} />}
                title={story.subjectName}
                description={tShared(`role.${role}`)}
                isDisabled={save.isPending}
                onPress={() => save.run(story)}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <>
          <Text color="textMuted">{t('noStories')}</Text>
          <Button
            label={t('newStory')}
            onPress={() => {
              onClose();
              router.push(routes.newStory);
            }}
          />
        </>
      )}
    </Dialog>
  );
}
