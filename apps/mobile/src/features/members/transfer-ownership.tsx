import { selectActiveMembers } from '@storytelling/client';
import { membersApi } from '@storytelling/domain';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useConfirmedAction, useEndpointMutation, useStory, useStoryId } from '../../shell';
import {
  Avatar,
  Button,
  ConfirmProvider,
  Dialog,
  FieldError,
  ListGroup,
  ListRow,
  Text,
  useTheme,
} from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';

export function useTransferOwnership(onTransferred: () => void) {
  const t = useMessages(messages);
  const storyId = useStoryId();
  const transferOwnership = useEndpointMutation(membersApi.transferOwnership, {
    onSuccess: onTransferred,
  });
  return useConfirmedAction((userId: string, name: string) => ({
    title: t('transferTitle', { name }),
    message: t('transferMessage'),
    confirmLabel: t('makeOwner'),
    onConfirm: () => transferOwnership.mutateAsync({ params: { storyId }, body: { userId } }),
    successMessage: t('transferred', { name }),
  }));
}

function EditorChoices({ onClose }: { onClose: () => void }) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const tShared = useMessages(sharedMessages);
  const storyId = useStoryId();
  const editors = useStory(selectActiveMembers).filter(({ role }) => role === 'editor');
  const transfer = useTransferOwnership(onClose);
  if (editors.length === 0) {
    return (
      <>
        <Text color="textMuted">{t('noEditors')}</Text>
        <Button
          label={t('openMembers')}
          onPress={() => {
            onClose();
            router.push(routes.members(storyId));
          }}
        />
      </>
    );
  }
  return (
    <>
      <Text color="textMuted">{t('chooseOwner')}</Text>
      <ListGroup>
        {editors.map(({ userId, displayName }) => {
          const name = displayName ?? tShared('unnamedMember');
          return (
            <ListRow
              key={userId}
              title={name}
              leading={!isNarrow && <Avatar name={name} size={40} />}
              onPress={() => transfer.run(userId, name)}
            />
          );
        })}
      </ListGroup>
      <FieldError message={transfer.errorMessage} />
    </>
  );
}

export function TransferOwnershipRow() {
  const t = useMessages(messages);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('transfer')}
        description={t('transferHint')}
        isDisabled={!useIsOnline()}
        onPress={() => setIsOpen(true)}
      />
      <Dialog isOpen={isOpen} title={t('transfer')} onClose={closeDialog}>
        <ConfirmProvider>
          <EditorChoices onClose={closeDialog} />
        </ConfirmProvider>
      </Dialog>
    </>
  );
}
