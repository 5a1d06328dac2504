import * as vocabulary from './vocabulary';

export interface DateToken {
  /** `number` has one or two digits and may be a day, a month or an abbreviated year. */
  kind:
    'year' | 'month' | 'day' | 'number' | 'shortYear' | 'weekday' | 'decade' | 'range' | 'unknown';
  value: number;
}

/** Applied in order to text in lower case without accents. */
const REWRITE_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // A trailing time of day.
  [
    /(\d)(?:t|,? (?:at |a las? )?)\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.? ?m\.?|z|[+-]\d\d:?\d\d)?$/,
    '$1',
  ],
  // A year with a thousands separator: "marzo de 1.941".
  [/(^|[a-z] )([12])[.,](\d{3})(?!\d)/, '$1$2$3'],
  // Eight digits. Digits 5 and 6 are a month (01 to 12) or a century (15 on), never both.
  [/^(\d{4})(0[1-9]|1[0-2])(\d\d)$/, '$1-$2-$3'],
  [/^(\d\d)(\d\d)(\d{4})$/, '$1-$2-$3'],
  [/(\d) ?'? ?s\b/g, '$1 decade'],
  [/\b(\d\d?)(?: ?(?:st|nd|rd|th)|\.?(?:o|°|ro|ero|er|do))(?![a-z])/g, '$1th '],
  [/\b(twenty|thirty|treinta)(?:[ -]| y )(?=[a-z]{3})/g, '$1'],
  // "mar" abbreviates "martes" when a day and a month name follow.
  [/^mar\b(?=\W+\d\d? (?:de )?(?!del\b)[a-z]{3,}\W+(?:del? )?\d{4})/, 'martes'],
];

const TOKEN_PATTERN = /'\d\d(?!\d)|\d+(?:th)?|[a-z]+|[^\s.,;:/\\_'"()[\]?¿~≈-]/g;

function normalizeDateText(text: string): string {
  const normalized = text
    .replace(/[\u2018\u2019\u02BC\u2032`´]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u201C\u201D]+/g, ' ')
    .trim()
    .toLowerCase();
  return REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalized,
  );
}

function classifyWord(word: string, index: number, words: string[]): DateToken {
  if (/^\d{1,2}$/.test(word)) return { kind: 'number', value: Number(word) };
  if (/^\d{3,4}$/.test(word)) return { kind: 'year', value: Number(word) };
  if (/^\d{1,2}th$/.test(word)) return { kind: 'day', value: parseInt(word, 10) };

  // A Roman numeral is a month only between two other parts, as in "3.III.1941".
  const month =
    vocabulary.MONTH_BY_WORD.get(word) ??
    (index === 1 && words.length === 3 ? vocabulary.MONTH_BY_ROMAN_NUMERAL.get(word) : undefined);
  if (month !== undefined) return { kind: 'month', value: month };
  const day = vocabulary.DAY_BY_WORD.get(word);
  if (day !== undefined) return { kind: 'day', value: day };
  const weekday = vocabulary.WEEKDAY_BY_WORD.get(word);
  if (weekday !== undefined) return { kind: 'weekday', value: weekday };

  if (/^'\d\d$/.test(word) || vocabulary.DECADE_NAMES.has(word)) {
    return { kind: 'shortYear', value: 0 };
  }
  if (vocabulary.DECADE_MARKERS.has(word)) return { kind: 'decade', value: 0 };
  return { kind: vocabulary.RANGE_WORDS.has(word) ? 'range' : 'unknown', value: 0 };
}

function splitWords(text: string): string[] {
  return normalizeDateText(text).match(TOKEN_PATTERN) ?? [];
}

/** Splits `text` into date parts, without punctuation and the words that carry no part. */
export function tokenizeDate(text: string): DateToken[] {
  return splitWords(text)
    .filter((word) => !vocabulary.STOP_WORDS.has(word) && !vocabulary.QUALIFIERS.has(word))
    .map(classifyWord);
}

/** Decides whether `text` has a qualifier that its parsed date loses, as "about 1950" has. */
export function hasDateQualifier(text: string): boolean {
  return /[?~≈]/.test(text) || splitWords(text).some((word) => vocabulary.QUALIFIERS.has(word));
}
