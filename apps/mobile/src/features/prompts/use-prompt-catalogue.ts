import type { Language } from '@storytelling/domain';
import {
  findPrompt,
  getPromptText,
  listPrompts,
  type PromptTheme,
} from '@storytelling/domain/prompts';
import { useMemo } from 'react';
import { useLocale } from '../../i18n';
import { useStory } from '../../shell';

/** Null for an unknown `promptId`. */
export function findPromptText(promptId: string, language: Language, subjectName: string) {
  const prompt = findPrompt(promptId);
  return prompt ? getPromptText(prompt, language, subjectName) : null;
}

/** The prompt as the open story asks it. Null for a null or unknown id. */
export function usePromptText(promptId: string | null): string | null {
  const { language } = useLocale();
  const subjectName = useStory((view) => view.story.subjectName);
  return promptId === null ? null : findPromptText(promptId, language, subjectName);
}

export interface StoryPrompt {
  id: string;
  text: string;
}

/** The prompts of `theme` as the open story asks them. */
export function useThemePrompts(theme: PromptTheme): StoryPrompt[] {
  const { language } = useLocale();
  const subjectName = useStory((view) => view.story.subjectName);
  return useMemo(
    () =>
      listPrompts(theme).map((prompt) => ({
        id: prompt.id,
        text: getPromptText(prompt, language, subjectName),
      })),
    [theme, language, subjectName],
  );
}
