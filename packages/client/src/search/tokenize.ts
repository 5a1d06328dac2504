/** Thai, Lao, kana, Han and Hangul, in which spaces do not delimit the words to search for. */
const UNSPACED_RANGES =
  '\\u0E00-\\u0EFF\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF\\uAC00-\\uD7AF\\u{20000}-\\u{3FFFF}';
const WORD_CHARACTERS = `(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}]){1,100}`;
const TOKEN_PATTERN = new RegExp(
  `([${UNSPACED_RANGES}])(?=([${UNSPACED_RANGES}])?)|${WORD_CHARACTERS}(?:['’]${WORD_CHARACTERS})?`,
  'gu',
);
const ASCII_WORD_PATTERN = /^\w+$/;
const ARABIC_ARTICLE_PATTERN = /^(?:[وف]?[بك]?ال|[وف]?لل)(?=..)/;
const ARABIC_PARTICLE_PATTERN = /^[وفبل](?=...)/;

/** Letters that people type interchangeably and that NFKD does not decompose. */
const FOLDED_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

export interface Token {
  /** UTF-16 offsets in the original text. */
  start: number;
  end: number;
  /** The whole token first, then the other forms that find it. */
  terms: [string, ...string[]];
  /** An unspaced character, paired with the next one if there is one. */
  isBigram: boolean;
}

function foldWord(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\s\u0640]/gu, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function listWordTerms(word: string): Token['terms'] {
  if (ASCII_WORD_PATTERN.test(word)) return [word.toLowerCase()];
  const parts = foldWord(word).split(/['’]/);
  const term = parts.join('');
  return [
    term,
    ...parts,
    term.replace(ARABIC_ARTICLE_PATTERN, ''),
    term.replace(ARABIC_PARTICLE_PATTERN, ''),
  ];
}

export function* iterateTokens(text: string): Generator<Token> {
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [word, character, nextCharacter = ''] = match;
    const isBigram = character !== undefined;
    yield {
      start: match.index,
      end: match.index + word.length + nextCharacter.length,
      terms: isBigram ? [character + nextCharacter] : listWordTerms(word),
      isBigram,
    };
  }
}

export function collectTerms(texts: readonly string[]): Set<string> {
  const terms = new Set<string>();
  for (const token of iterateTokens(texts.join('\n'))) {
    for (const term of token.terms) terms.add(term);
  }
  terms.delete('');
  return terms;
}

export function listQueryWords(query: string): string[] {
  const words = [...iterateTokens(query)]
    // The last character of an unspaced run is already in the preceding bigram.
    .filter((token, index, tokens) => token.end !== tokens[index - 1]?.end)
    .map(({ terms }) => terms[0].replace(ARABIC_ARTICLE_PATTERN, ''));
  return [...new Set(words)].filter(Boolean);
}
