export { formatDuration } from '@storytelling/domain';
export { createTranslate, defineMessages, type Translate } from './define-messages';
export { LANGUAGE_NAMES, LocaleProvider, useLocale, useMessages } from './locale';
export { sharedMessages } from './shared-messages';
export { errorMessages, useDescribeError } from './use-describe-error';
export { useFormat } from './use-format';
