import {
  authApi,
  emailSchema,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@storytelling/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useAccount, useAction, useEndpointMutation, useServices, useUser } from '../../shell';
import {
  Button,
  FieldError,
  Illustration,
  Row,
  Screen,
  Text,
  TextField,
  useGoBack,
  useToast,
} from '../../ui';
import { authMessages, isCompleteCode } from '../auth';
import { OnlineButton } from '../connection';
import { messages } from './messages';

const REQUEST_KEY = 'emailChangeRequest';
const requestSchema = z.object({ email: z.string(), expiresAtMs: z.number() });

/** The request is stored, since a phone can end the app while the user reads the e-mail. */
function useEmailChangeRequest() {
  const { api, preferences } = useAccount();
  const { clock } = useServices();
  const [mountedAtMs] = useState(clock.now);
  const storedRequest = useStore(preferences.values, (values) => values[REQUEST_KEY]);
  const request = requestSchema.safeParse(storedRequest).data;
  return {
    requestedEmail: request && request.expiresAtMs > mountedAtMs ? request.email : null,
    requestCode: async (email: string) => {
      await api.call(authApi.requestEmailChangeCode, { body: { email } });
      const expiresAtMs = clock.now() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS;
      await preferences.setValue(REQUEST_KEY, { email, expiresAtMs });
    },
    clearRequest: () => preferences.setValue(REQUEST_KEY, undefined),
  };
}

function AddressForm() {
  const t = useMessages(messages);
  const tAuth = useMessages(authMessages);
  const { email: currentEmail } = useUser();
  const { requestCode } = useEmailChangeRequest();
  const [text, setText] = useState('');
  const email = emailSchema.safeParse(text).data;
  const submit = useAction(async () => {
    if (email && email !== currentEmail) await requestCode(email);
  });
  const addressError = email === currentEmail ? t('emailUnchanged') : submit.errorMessage;
  return (
    <>
      <Text color="textMuted" align="center">
        {t('currentEmail', { email: currentEmail })}
      </Text>
      <TextField
        label={t('newEmail')}
        hint={t('newEmailHint')}
        value={text}
        onChangeText={setText}
        error={submit.isSubmitted && !email ? tAuth('emailInvalid') : addressError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit.run()}
      />
      <OnlineButton label={tAuth('sendCode')} isBusy={submit.isPending} onPress={submit.run} />
    </>
  );
}

function CodeForm({ email }: { email: string }) {
  const t = useMessages(messages);
  const tAuth = useMessages(authMessages);
  const goBack = useGoBack();
  const showToast = useToast();
  const changeEmail = useEndpointMutation(authApi.changeEmail);
  const { requestCode, clearRequest } = useEmailChangeRequest();
  const [text, setText] = useState('');
  const digits = { digitCount: SIGN_IN_CODE_LENGTH };

  const submit = useAction(async (code: string = text) => {
    if (!isCompleteCode(code)) return;
    await changeEmail.mutateAsync({ body: { email, code } });
    goBack();
    showToast({ message: t('emailChanged', { email }) });
    await clearRequest();
  });
  const resend = useAction(() =>
    requestCode(email).then(() => showToast({ message: tAuth('codeResent') })),
  );
  const restart = useAction(clearRequest, { hasErrorToast: true });
  const isIncomplete = submit.isSubmitted && !isCompleteCode(text);
  return (
    <>
      <Text color="textMuted" align="center">
        {tAuth('codeMessage', { email })}
      </Text>
      <TextField
        label={tAuth('code', digits)}
        hint={tAuth('codeHint', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
        variant="code"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          if (isCompleteCode(newText)) submit.run(newText);
        }}
        error={isIncomplete ? tAuth('codeIncomplete', digits) : submit.errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit.run()}
      />
      <OnlineButton
        label={t('confirmEmail')}
        isBusy={submit.isPending}
        onPress={() => submit.run()}
      />
      <FieldError message={resend.errorMessage} />
      <Row gap="none" isWrapping justify="center">
        <Button label={tAuth('resendCode')} variant="text" isCompact onPress={resend.run} />
        <Button label={tAuth('changeEmail')} variant="text" isCompact onPress={restart.run} />
      </Row>
    </>
  );
}

export function ChangeEmailScreen() {
  const t = useMessages(messages);
  const { requestedEmail } = useEmailChangeRequest();
  return (
    <Screen title={t('changeEmail')} width="form">
      <Illustration name="letter" width={200} />
      {requestedEmail === null ? <AddressForm /> : <CodeForm email={requestedEmail} />}
    </Screen>
  );
}
