import type { Memory } from '@storytelling/domain';
import { usePromptText } from '../../prompts';

/** The catalogue prompt or the custom question that `memory` answers. */
export function useQuestion({ promptId, question }: Memory): string | null {
  return usePromptText(promptId) ?? question;
}
