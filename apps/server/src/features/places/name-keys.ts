/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '&': 'and',
};

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    sta: 'santa',
    sto: 'santo',
    ft: 'fort',
    mt: 'mount',
    cd: 'ciudad',
    pto: 'puerto',
    gral: 'general',
  }),
);
const DIRECTIONS = new Map(Object.entries({ n: 'north', s: 'south', e: 'east', w: 'west' }));

/** Most names match this and need no Unicode processing. */
const ASCII_WORD_PATTERN = /^[a-z\d]*$/i;
export const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’`´]*|&/gu;

/** Lowercases `word` and removes its accents and apostrophes. */
export function foldWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßłøđðþæœıħς&]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]|[ʹʻʼ]/gu, '');
}

/** Joins folded `words` without spaces, so that "La Crosse" and "Lacrosse" share a key. */
export function joinWords(words: readonly string[]): string {
  return words
    .map((word, index) => {
      // Only a word before a longer one is an abbreviation: not the last "st", nor "n y".
      if ((words[index + 1]?.length ?? 0) < 2) return word;
      return ABBREVIATIONS.get(word) ?? (index === 0 ? DIRECTIONS.get(word) : word) ?? word;
    })
    .join('');
}

export function createNameKey(name: string): string {
  if (ASCII_WORD_PATTERN.test(name)) return name.toLowerCase();
  return joinWords((name.match(WORD_PATTERN) ?? []).map(foldWord));
}

/** Merges doubled letters, vowels, and consonants that English and Spanish spellers confuse. */
export function createPhoneticKey(key: string): string | null {
  if (!/^[a-z]{6,}$/.test(key)) return null;
  return key
    .replace(/ph/g, 'f')
    .replace(/h/g, '')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/[vw]/g, 'b')
    .replace(/[eiouy]/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

/** Lists the keys that differ from `key` by one inserted, deleted, replaced or transposed letter. */
export function listSingleEdits(key: string): string[] {
  const edits = new Set<string>();
  // Editing code units would split a surrogate pair, which PostgreSQL refuses.
  const characters = [...key];
  for (let index = 0; index <= characters.length; index++) {
    const head = characters.slice(0, index).join('');
    const [first = '', second = ''] = characters.slice(index);
    const rest = characters.slice(index + 2).join('');
    edits.add(head + second + rest);
    edits.add(head + second + first + rest);
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.add(head + letter + first + second + rest);
      edits.add(head + letter + second + rest);
    }
  }
  edits.delete(key);
  return [...edits];
}
