import { accountApi, LANGUAGES, type Language } from '@storytelling/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, useState } from 'react';
import { useLocale, useMessages } from '../../i18n';
import { useAccount, useEndpointMutation, useLanguagePreference } from '../../shell';
import { ChoiceGroup, Dialog, ListRow } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';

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

export function LanguageRow() {
  const t = useMessages(messages);
  const { language } = useLocale();
  const [preferredLanguage, setPreferredLanguage] = useLanguagePreference();
  const [isOpen, setIsOpen] = useState(false);
  useAccountLanguageSync();
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <Dialog isOpen={isOpen} title={t('language')} onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          label={t('language')}
          isLabelHidden
          layout="rows"
          options={[
            { value: null, label: t('deviceLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={preferredLanguage}
          onChange={(value) => {
            setPreferredLanguage(value);
            setIsOpen(false);
          }}
        />
      </Dialog>
    </>
  );
}
