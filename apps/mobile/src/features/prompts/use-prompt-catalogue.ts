import type * as PromptCatalogue from '@storytelling/domain/prompts';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLocale } from '../../i18n';
import { useStory } from '../../shell';

/** Loads the catalogue on demand, which keeps its 600 texts out of the first web bundle. */
export function usePromptCatalogue({ isEnabled = true } = {}) {
  return useQuery<typeof PromptCatalogue>({
    queryKey: ['promptCatalogue'],
    queryFn: async () => await import('@storytelling/domain/prompts'),
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** The prompt as the open story asks it. Null while loading, and for a null or unknown id. */
export function usePromptText(promptId: string | null): string | null {
  const { language } = useLocale();
  const subjectName = useStory((view) => view.story.subjectName);
  const { data: catalogue } = usePromptCatalogue({ isEnabled: promptId !== null });
  const prompt = promptId === null ? undefined : catalogue?.findPrompt(promptId);
  return catalogue && prompt ? catalogue.getPromptText(prompt, language, subjectName) : null;
}

export interface StoryPrompt {
  id: string;
  text: string;
}

/** The prompts of `theme` as the open story asks them. `prompts` is undefined while loading. */
export function useThemePrompts(theme: PromptCatalogue.PromptTheme) {
  const { language } = useLocale();
  const subjectName = useStory((view) => view.story.subjectName);
  const { data: catalogue, error, refetch } = usePromptCatalogue();
  const prompts = useMemo(
    () =>
      catalogue?.listPrompts(theme).map((prompt): StoryPrompt => ({
        id: prompt.id,
        text: catalogue.getPromptText(prompt, language, subjectName),
      })),
    [catalogue, theme, language, subjectName],
  );
  return { themes: catalogue?.PROMPT_THEMES ?? [], prompts, error, refetch };
}
