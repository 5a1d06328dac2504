// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@storytelling/domain';
import { createInstance } from 'i18next';

type Catalogue = Record<string, string>;
type PluralSuffix = '_zero' | '_one' | '_other';

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;
type MessageKey<Key> = Key extends `${infer Base}${PluralSuffix}` ? Base : Key & string;
type ParameterName<C extends Catalogue, Key extends string> =
  | Placeholder<C[(Key | `${Key}${PluralSuffix}`) & keyof C]>
  | (`${Key}_other` extends keyof C ? 'count' : never);
type MessageArguments<Name extends string> = [Name] extends [never]
  ? []
  : [parameters: { [N in Name]: N extends 'count' ? number : string | number }];

/** Maps to `never` each key or placeholder of `Translated` that `Source` does not declare. */
type CheckedTranslation<Source extends Catalogue, Translated> = {
  [Key in keyof Translated]: Key extends keyof Source
    ? [Placeholder<Translated[Key]>] extends [ParameterName<Source, MessageKey<Key>>]
      ? unknown
      : never
    : never;
};

export interface Messages<C extends Catalogue = Catalogue> {
  namespace: string;
  en: C;
}

/** The type of `useMessages(messages)`, written `Translate<typeof messages>`. */
export type Translate<M extends Messages> = <Key extends MessageKey<keyof M['en']>>(
  key: Key,
  ...parameters: MessageArguments<ParameterName<M['en'], Key>>
) => string;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

const i18next = createInstance();
void i18next.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
});

/**
 * Registers a feature's messages under a unique `namespace`. `{{name}}` is a parameter, and the
 * keys `key_one`, `key_other` and optionally `key_zero` are the plural forms of `key` for `count`.
 */
export function defineMessages<
  const Source extends Catalogue,
  const Translated extends Record<keyof Source, string>,
>(
  namespace: string,
  catalogues: { en: Source; es: Translated & NoInfer<CheckedTranslation<Source, Translated>> },
): Messages<Source> {
  for (const language of LANGUAGES) {
    const catalogue: Catalogue = catalogues[language];
    // CLDR gives Spanish a `many` category for whole millions, which reads as `other` in digits.
    const manyForms = Object.entries(catalogue).map(
      ([key, text]) => [key.replace(/_other$/, '_many'), text] as const,
    );
    i18next.addResourceBundle(language, namespace, {
      ...Object.fromEntries(manyForms),
      ...catalogue,
    });
  }
  return { namespace, en: catalogues.en };
}

export function createTranslate<M extends Messages>(
  { namespace }: M,
  language: Language,
  formatCount: (count: number) => string,
): Translate<M> {
  return (key: string, parameters: Record<string, string | number> = {}) => {
    const count = typeof parameters.count === 'number' ? parameters.count : undefined;
    // Only a plural form needs `t`, which is many times slower than a lookup.
    const template =
      count === undefined
        ? String(i18next.getResource(language, namespace, key))
        : i18next.t(key, { lng: language, ns: namespace, count, skipInterpolation: true });
    // One pass over the template: i18next's own interpolation rescans the inserted user text.
    return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
      name === 'count' && count !== undefined ? formatCount(count) : String(parameters[name]),
    );
  };
}
