import path from 'node:path';
import { resolvePackagePath } from '../src/package-paths';

/** Holds the development server's media, signing secret and received e-mails. */
export const DATA_DIRECTORY = resolvePackagePath('../../.data');
export const INBOX_DIRECTORY = path.join(DATA_DIRECTORY, 'inbox');

/** The file that holds the text of the latest e-mail to `recipient`. */
export function getMailPath(recipient: string): string {
  return path.join(INBOX_DIRECTORY, `${encodeURIComponent(recipient)}.txt`);
}
