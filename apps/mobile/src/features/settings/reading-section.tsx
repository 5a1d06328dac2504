import { accountApi, LANGUAGES, type Language } from '@storytelling/domain';
import { useEffect, useRef } from 'react';
import { useLocale, useMessages } from '../../i18n';
import { useAccount, useEndpointMutation, useLanguagePreference } from '../../shell';
import { Card, ChoiceGroup, Column, spacing, Text } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';
import { TextSizeField } from './text-size-field';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** Sets the language of e-mails to that of this screen. A failure is retried on the next visit. */
function useAccountLanguageSync(): void {
  const { user } = useAccount();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useEndpointMutation(accountApi.updateAccount, {
    scope: { id: 'accountLanguage' },
  });
  const sentLanguageRef = useRef<Language>(null);
  useEffect(() => {
    // Not subscribed to `user`: two devices in different languages would overwrite it in turns.
    if (!isOnline || language === (sentLanguageRef.current ?? user.getState().language)) return;
    sentLanguageRef.current = language;
    updateAccount({ body: { language } }, { onError: () => (sentLanguageRef.current = null) });
  }, [isOnline, language, updateAccount, user]);
}

export function ReadingSection() {
  const t = useMessages(messages);
  const [language, setLanguage] = useLanguagePreference();
  useAccountLanguageSync();
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {t('reading')}
      </Text>
      <Card style={{ gap: spacing.lg }}>
        <ChoiceGroup
          label={t('language')}
          options={[
            { value: null, label: t('deviceLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={setLanguage}
        />
        <TextSizeField />
        <Text variant="quote" color="textMuted">
          {t('textSample')}
        </Text>
      </Card>
    </Column>
  );
}
