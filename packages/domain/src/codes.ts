/** 32 characters: no 0, 1, I or O. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
// Whitespace, dashes, and the invisible formatting characters that mail apps add to copied text.
const SEPARATOR_PATTERN = /[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060\u2212]/g;

export function removeCodeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** Extracts the invite code from a typed code or a text that holds its link. */
export function parseInviteCode(text: string): string | null {
  const linkedCode = /\/join\/([a-z0-9-]+)/i.exec(text)?.[1];
  const code = removeCodeSeparators(linkedCode ?? text).toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
