import { languageSchema, type Language } from '@storytelling/domain';
import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { createTranslate, type Messages, type Translate } from './define-messages';

/** Each in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

interface Locale {
  language: Language;
  /** A BCP 47 tag of `language` and the device's region, such as `es-MX`. */
  locale: string;
  formatNumber: (value: number) => string;
}

function createLocale(language: Language, regionCode: string | null): Locale {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  // The first instance loads the locale data, which the first screen does not need.
  let numberFormat: Intl.NumberFormat | undefined;
  const formatNumber = (value: number) =>
    (numberFormat ??= new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })).format(value);
  return { language, locale, formatNumber };
}

const LocaleContext = createContext(createLocale('en', null));

interface LocaleProviderProps {
  /** Overrides the device's language unless null. */
  preferredLanguage: Language | null;
  children: ReactNode;
}

export function LocaleProvider({ preferredLanguage, children }: LocaleProviderProps) {
  const deviceLocales = useLocales();
  const deviceLanguage = deviceLocales
    .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
    .find((language) => language !== undefined);
  const language = preferredLanguage ?? deviceLanguage ?? 'en';
  const { regionCode } = deviceLocales[0];
  const locale = useMemo(() => createLocale(language, regionCode), [language, regionCode]);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useMessages<M extends Messages>(messages: M): Translate<M> {
  const { language, formatNumber } = useLocale();
  return useMemo(
    () => createTranslate(messages, language, formatNumber),
    [messages, language, formatNumber],
  );
}
