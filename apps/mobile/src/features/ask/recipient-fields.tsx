import { emailSchema, LANGUAGES, MAX_NAME_LENGTH, type Language } from '@storytelling/domain';
import { LANGUAGE_NAMES, useMessages } from '../../i18n';
import { ChoiceGroup, TextField } from '../../ui';
import { messages } from './messages';

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** An error shows only after an attempt to submit. */
  isSubmitted: boolean;
}

export function NameField({ isSubmitted, ...fieldProps }: FieldProps) {
  const t = useMessages(messages);
  return (
    <TextField
      {...fieldProps}
      label={t('name')}
      hint={t('nameHint')}
      autoCapitalize="words"
      autoComplete="off"
      maxLength={MAX_NAME_LENGTH}
      error={isSubmitted && fieldProps.value.trim() === '' ? t('nameRequired') : null}
    />
  );
}

export function EmailField({ isSubmitted, ...fieldProps }: FieldProps) {
  const t = useMessages(messages);
  return (
    <TextField
      {...fieldProps}
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      error={
        isSubmitted && !emailSchema.safeParse(fieldProps.value).success ? t('emailInvalid') : null
      }
    />
  );
}

export function LanguageField(props: { value: Language; onChange: (language: Language) => void }) {
  const t = useMessages(messages);
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return <ChoiceGroup {...props} label={t('language')} options={options} />;
}
