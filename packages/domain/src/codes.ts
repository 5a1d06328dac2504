/** 32 characters: no 0, 1, I or O. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Unifies dashes and removes the invisible formatting characters that apps add to copied text. */
function normalizeCopiedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-');
}

export function removeCodeSeparators(text: string): string {
  return normalizeCopiedText(text).replace(/[\s\p{P}]/gu, '');
}

/** Extracts the invite code from a typed code or a text that holds its link. */
export function parseInviteCode(text: string): string | null {
  const linkedCode = /\/join\/([a-z0-9-]+)/i.exec(normalizeCopiedText(text))?.[1];
  const code = removeCodeSeparators(linkedCode ?? text).toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
