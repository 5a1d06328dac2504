import type * as PromptCatalogue from '@storytelling/domain/prompts';
import { useQuery } from '@tanstack/react-query';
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
