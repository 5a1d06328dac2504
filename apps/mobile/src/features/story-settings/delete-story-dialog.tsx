import { erasureApi, matchesSubjectName } from '@storytelling/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { routes, useAction, useEndpointMutation, useStory } from '../../shell';
import { Button, Card, Dialog, SaveAttemptContext, Text, TextField, useToast } from '../../ui';
import { OnlineButton } from '../connection';
import { messages } from './messages';

export function DeleteStoryDialog({ onClose }: { onClose: () => void }) {
  const t = useMessages(messages);
  const showToast = useToast();
  const { id: storyId, subjectName } = useStory((view) => view.story);
  const deleteStory = useEndpointMutation(erasureApi.deleteStory);
  const [typedName, setTypedName] = useState('');
  const isMatch = matchesSubjectName(typedName, subjectName);
  const submit = useAction(async () => {
    if (!isMatch) return;
    await deleteStory.mutateAsync({ params: { storyId }, body: { subjectName: typedName } });
    onClose();
    router.dismissTo(routes.stories);
    showToast({ message: t('storyDeleted', { subjectName }) });
  });

  return (
    <Dialog
      isOpen
      title={t('deleteTitle')}
      onClose={onClose}
      footer={
        <OnlineButton
          label={t('deleteConfirm')}
          variant="danger"
          isBusy={deleteStory.isPending}
          error={submit.errorMessage}
          onPress={submit.run}
        />
      }
    >
      <Text>{t('deleteWarning')}</Text>
      <Card tone="accent">
        <Text variant="heading" headingLevel={3}>
          {t('exportOfferTitle')}
        </Text>
        <Text variant="caption">{t('exportOfferMessage')}</Text>
        <Button
          label={t('exportStory')}
          icon={Download}
          variant="secondary"
          isCompact
          onPress={() => {
            onClose();
            router.push(routes.export(storyId));
          }}
        />
      </Card>
      <SaveAttemptContext value={submit.saveAttempt}>
        <TextField
          label={t('typeName', { subjectName })}
          value={typedName}
          onChangeText={setTypedName}
          error={submit.isSubmitted && !isMatch ? t('nameMismatch', { subjectName }) : null}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      </SaveAttemptContext>
    </Dialog>
  );
}
