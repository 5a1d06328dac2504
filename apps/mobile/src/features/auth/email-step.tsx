import { ApiError } from '@storytelling/client';
import { emailSchema } from '@storytelling/domain';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { routes, useAction, useSession } from '../../shell';
import { Button, TextField, useGoBack } from '../../ui';
import { messages } from './messages';
import { SignInStep } from './sign-in-step';
import { useCodeRequest } from './use-code-request';

export function EmailStep({ returnPath }: { returnPath: string | null }) {
  const t = useMessages(messages);
  const session = useSession();
  const goBack = useGoBack();
  const { requestCode, openCodeStep } = useCodeRequest();
  const isExpired = session.status === 'expired';
  const [text, setText] = useState(isExpired ? session.account.user.getState().email : '');
  const email = emailSchema.safeParse(text).data;
  const submit = useAction(async () => {
    if (email) await requestCode(email);
  });

  // The codes that used up the limit can still be valid.
  const isRateLimited = submit.error instanceof ApiError && submit.error.code === 'rate_limited';
  const isInvited = returnPath?.startsWith(routes.joinWithCode(''));
  const greeting = isExpired ? 'expired' : isInvited ? 'invited' : 'welcome';
  return (
    <SignInStep
      illustration="photos"
      title={t(`${greeting}Title`)}
      message={t(`${greeting}Message`)}
      submitLabel={t('sendCode')}
      submit={submit}
      error={submit.error}
      field={
        <TextField
          label={t('email')}
          value={text}
          onChangeText={setText}
          hint={t('emailHint')}
          error={submit.isSubmitted && !email ? t('emailInvalid') : null}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submit.run()}
        />
      }
    >
      {isRateLimited && email && (
        <Button
          label={t('enterReceivedCode')}
          variant="secondary"
          onPress={() => openCodeStep(email)}
        />
      )}
      {isExpired && <Button label={t('notNow')} variant="text" onPress={goBack} />}
    </SignInStep>
  );
}
