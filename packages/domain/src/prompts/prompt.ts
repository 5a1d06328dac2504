import type { Language } from '../scalars';

export const PROMPT_THEMES = [
  'childhood',
  'family',
  'work',
  'love',
  'lifeLessons',
  'places',
] as const;
export type PromptTheme = (typeof PROMPT_THEMES)[number];

export const NAME_PLACEHOLDER = '{name}';

type Templates = Readonly<Record<Language, string>>;

/** A theme's prompts in display order. Stored ids contain the keys, so a key never changes. */
export type ThemeTemplates = Readonly<Record<string, Templates>>;

export interface Prompt {
  id: string;
  theme: PromptTheme;
  /** True when it asks a relative about the subject by name, false when it asks the subject. */
  isForRelatives: boolean;
  templates: Templates;
}

export function getPromptText(prompt: Prompt, language: Language, subjectName: string): string {
  // A replacer function keeps "$&" in subjectName literal.
  return prompt.templates[language].replaceAll(NAME_PLACEHOLDER, () => subjectName);
}
