import {
  INVITE_CODE_LENGTH,
  membersApi,
  parseInviteCode,
  removeCodeSeparators,
} from '@storytelling/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { errorMessages, useMessages } from '../../i18n';
import { routes, useAccount, useAction } from '../../shell';
import { Button, Illustration, Screen, Text, TextField, useTheme } from '../../ui';
import { messages } from './messages';

function JoinForm({ linkedCode }: { linkedCode: string | undefined }) {
  const t = useMessages(messages);
  const tError = useMessages(errorMessages);
  const { isNarrow } = useTheme();
  const account = useAccount();
  const navigation = useNavigation();
  const [text, setText] = useState(linkedCode ?? '');
  const code = parseInviteCode(text);

  const join = useAction(async () => {
    if (code === null) return;
    const { storyId } = await account.api.call(membersApi.acceptInvite, { body: { code } });
    await account.synchronize();
    if (navigation.isFocused()) router.replace(routes.timeline(storyId));
  });
  const applyLinkedCode = useEffectEvent(() => join.run());
  useEffect(() => {
    if (linkedCode !== undefined) applyLinkedCode();
  }, [linkedCode]);

  const codeError =
    removeCodeSeparators(text).length < INVITE_CODE_LENGTH
      ? t('inviteCodeIncomplete', { count: INVITE_CODE_LENGTH })
      : tError('inviteInvalid');
  const error = join.isSubmitted && code === null ? codeError : join.errorMessage;
  return (
    <Screen title={t('joinWithCode')} width="form">
      <Illustration name="letter" />
      <Text color="textMuted" align="center">
        {t('joinMessage')}
      </Text>
      <TextField
        label={t('inviteCode')}
        variant={isNarrow ? 'label' : 'code'}
        value={text}
        onChangeText={setText}
        error={error}
        autoFocus={linkedCode === undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => join.run()}
      />
      {error === tError('inviteInvalid') && <Text color="textMuted">{t('requestNewInvite')}</Text>}
      <Button label={t('join')} isBusy={join.isPending} onPress={join.run} />
    </Screen>
  );
}

export function JoinScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinForm key={code} linkedCode={code} />;
}
