const SYSTEM_FILE_PATTERN = /^(\..*|thumbs\.db|desktop\.ini|picasa\.ini|__macosx|@eadir)$/i;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}<>:"/\\|?*%#]+/gu;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;

export function isUserFile({ name }: { name: string }): boolean {
  return !SYSTEM_FILE_PATTERN.test(name);
}

/** Orders "scan 2" before "scan 10". */
export function sortByName<T extends { name: string }>(entries: readonly T[]): T[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...entries].sort((first, second) => collator.compare(first.name, second.name));
}

export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/^[\s.]+/, '');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'file'}${extension}`;
}
