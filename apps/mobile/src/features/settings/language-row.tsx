import { LANGUAGES } from '@storytelling/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { LANGUAGE_NAMES, useLocale, useMessages } from '../../i18n';
import { useLanguagePreference } from '../../shell';
import { ChoiceGroup, Dialog, ListRow } from '../../ui';
import { messages } from './messages';

export function LanguageRow() {
  const t = useMessages(messages);
  const { language } = useLocale();
  const [preferredLanguage, setPreferredLanguage] = useLanguagePreference();
  const [isOpen, setIsOpen] = useState(false);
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
          isSelectionManual
          onChange={(value) => {
            setPreferredLanguage(value);
            setIsOpen(false);
          }}
        />
      </Dialog>
    </>
  );
}
