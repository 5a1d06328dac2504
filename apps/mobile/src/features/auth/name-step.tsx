import type { AccountClient } from '@storytelling/client';
import { accountApi, MAX_NAME_LENGTH } from '@storytelling/domain';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useAction } from '../../shell';
import { TextField } from '../../ui';
import { messages } from './messages';
import { SignInStep } from './sign-in-step';

export function NameStep({ account }: { account: AccountClient }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const [displayName, setDisplayName] = useState('');
  const body = accountApi.updateAccount.body.safeParse({ displayName }).data;
  const submit = useAction(async () => {
    if (!body) return;
    await account.api.call(accountApi.updateAccount, { body });
    await account.synchronize();
  });
  return (
    <SignInStep
      illustration="conversation"
      title={t('nameTitle')}
      message={t('nameMessage')}
      submitLabel={tShared('continue')}
      submit={submit}
      error={submit.error}
      field={
        <TextField
          label={t('name')}
          value={displayName}
          onChangeText={setDisplayName}
          maxLength={MAX_NAME_LENGTH}
          error={submit.isSubmitted && !body ? t('nameRequired') : null}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => submit.run()}
        />
      }
    />
  );
}
