import { accountApi, MAX_NAME_LENGTH } from '@storytelling/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useAction, useEndpointMutation, useUser } from '../../shell';
import { Dialog, ListRow, TextField, useToast } from '../../ui';
import { authMessages } from '../auth';
import { OnlineButton } from '../connection';
import { messages } from './messages';

function NameDialog({ initialName, onClose }: { initialName: string; onClose: () => void }) {
  const t = useMessages(messages);
  const tAuth = useMessages(authMessages);
  const tShared = useMessages(sharedMessages);
  const showToast = useToast();
  const updateAccount = useEndpointMutation(accountApi.updateAccount);
  const [displayName, setDisplayName] = useState(initialName);
  const body = accountApi.updateAccount.body.safeParse({ displayName }).data;
  const save = useAction(async () => {
    if (!body) return;
    await updateAccount.mutateAsync({ body });
    onClose();
    showToast({ message: t('nameChanged') });
  });
  return (
    <Dialog
      isOpen
      title={tAuth('nameTitle')}
      onClose={onClose}
      footer={
        <OnlineButton
          label={tShared('save')}
          isBusy={save.isPending}
          error={save.errorMessage}
          onPress={save.run}
        />
      }
    >
      <TextField
        label={tAuth('name')}
        hint={tAuth('nameMessage')}
        value={displayName}
        onChangeText={setDisplayName}
        maxLength={MAX_NAME_LENGTH}
        error={save.isSubmitted && !body ? tAuth('nameRequired') : null}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => save.run()}
      />
    </Dialog>
  );
}

export function NameRow() {
  const tAuth = useMessages(authMessages);
  const name = useUser().displayName ?? '';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        title={tAuth('name')}
        description={name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NameDialog initialName={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}
