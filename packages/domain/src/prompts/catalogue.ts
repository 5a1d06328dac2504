import {
  NAME_PLACEHOLDER,
  PROMPT_THEMES,
  type Prompt,
  type PromptTheme,
  type ThemeTemplates,
} from './prompt';
import { CHILDHOOD_TEMPLATES } from './themes/childhood';
import { FAMILY_TEMPLATES } from './themes/family';
import { LIFE_LESSONS_TEMPLATES } from './themes/life-lessons';
import { LOVE_TEMPLATES } from './themes/love';
import { PLACES_TEMPLATES } from './themes/places';
import { WORK_TEMPLATES } from './themes/work';

const TEMPLATES_BY_THEME: Record<PromptTheme, ThemeTemplates> = {
  childhood: CHILDHOOD_TEMPLATES,
  family: FAMILY_TEMPLATES,
  work: WORK_TEMPLATES,
  love: LOVE_TEMPLATES,
  lifeLessons: LIFE_LESSONS_TEMPLATES,
  places: PLACES_TEMPLATES,
};

const PROMPTS: readonly Prompt[] = PROMPT_THEMES.flatMap((theme) =>
  Object.entries(TEMPLATES_BY_THEME[theme]).map(([key, templates]) => ({
    id: `${theme}-${key}`,
    theme,
    isForRelatives: templates.en.includes(NAME_PLACEHOLDER),
    templates,
  })),
);
const PROMPT_BY_ID = new Map(PROMPTS.map((prompt) => [prompt.id, prompt]));

/** Lists the prompts of `theme`, or of every theme, with each theme's most inviting ones first. */
export function listPrompts(theme?: PromptTheme): readonly Prompt[] {
  return theme ? PROMPTS.filter((prompt) => prompt.theme === theme) : PROMPTS;
}

/** Returns undefined for an unknown `id`, such as one that a newer app version stored. */
export function findPrompt(id: string): Prompt | undefined {
  return PROMPT_BY_ID.get(id);
}
