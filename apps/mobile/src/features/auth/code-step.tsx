import { ApiError } from '@storytelling/client';
import {
  removeCodeSeparators,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@storytelling/domain';
import { useState } from 'react';
import { useLocale, useMessages } from '../../i18n';
import { useAction, useClient } from '../../shell';
import { Button, FieldError, Row, TextField, useToast } from '../../ui';
import { messages } from './messages';
import { SignInStep } from './sign-in-step';
import { useCodeRequest } from './use-code-request';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export function isCompleteCode(text: string): boolean {
  return CODE_PATTERN.test(removeCodeSeparators(text));
}

export function CodeStep({ email }: { email: string }) {
  const t = useMessages(messages);
  const client = useClient();
  const { language } = useLocale();
  const showToast = useToast();
  const { requestCode, clearRequest } = useCodeRequest();
  const [text, setText] = useState('');

  const submit = useAction(async (code: string = text) => {
    // An incomplete code would use up one of the server's attempts.
    if (!isCompleteCode(code)) return;
    await client.signIn({ email, code, language });
    clearRequest();
  });
  const resend = useAction(async () => {
    await requestCode(email);
    showToast({ message: t('codeResent') });
  });

  const isRejected = submit.error instanceof ApiError && submit.error.code === 'invalid_code';
  const incompleteMessage =
    submit.isSubmitted && !isCompleteCode(text)
      ? t('codeIncomplete', { digitCount: SIGN_IN_CODE_LENGTH })
      : null;
  return (
    <SignInStep
      illustration="letter"
      title={t('codeTitle')}
      message={t('codeMessage', { email })}
      submitLabel={t('signIn')}
      submit={submit}
      error={isRejected ? null : submit.error}
      field={
        <TextField
          label={t('code', { digitCount: SIGN_IN_CODE_LENGTH })}
          variant="code"
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            if (isCompleteCode(newText)) submit.run(newText);
          }}
          hint={t('codeHint', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
          error={isRejected ? submit.errorMessage : incompleteMessage}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
      }
    >
      <FieldError message={resend.errorMessage} />
      <Row gap="none" isWrapping justify="center">
        <Button
          label={t('resendCode')}
          variant="text"
          isCompact
          isBusy={resend.isPending}
          onPress={resend.run}
        />
        <Button label={t('changeEmail')} variant="text" isCompact onPress={clearRequest} />
      </Row>
    </SignInStep>
  );
}
