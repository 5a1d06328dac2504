import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const sha256Schema = z.hash('sha256').toLowerCase();
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
