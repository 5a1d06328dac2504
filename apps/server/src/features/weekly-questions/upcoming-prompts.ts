import { findPrompt, listPrompts, PROMPT_THEMES, type Prompt } from '@storytelling/domain/prompts';
import { defineStatement, type Connection } from '../../database';

const selectAnsweredStatement = defineStatement<{ promptId: string }>(`
  SELECT prompt_id AS "promptId" FROM memory
  WHERE story_id = $1 AND deleted_at IS NULL AND prompt_id IS NOT NULL
  UNION
  SELECT prompt_id FROM prompt_answer WHERE story_id = $1 AND deleted_at IS NULL
`);

export async function listAnsweredPromptIds(
  { execute }: Connection,
  storyId: string,
): Promise<string[]> {
  return (await execute(selectAnsweredStatement, [storyId])).map(({ promptId }) => promptId);
}

/** Takes one prompt of each theme in turn. */
function listDefaultPrompts(isForRelative: boolean): Prompt[] {
  return PROMPT_THEMES.flatMap((theme) =>
    listPrompts(theme)
      .filter(({ isForRelatives }) => isForRelatives === isForRelative)
      .map((prompt, index) => ({ prompt, index })),
  )
    .sort((left, right) => left.index - right.index)
    .map(({ prompt }) => prompt);
}

/** The prompts that a schedule has yet to send, in order. */
export function listUpcomingPrompts(
  schedule: { isForRelative: boolean; orderedPromptIds: string[]; usedPromptIds: string[] },
  answeredPromptIds: string[],
): Prompt[] {
  const excludedIds = new Set([...schedule.usedPromptIds, ...answeredPromptIds]);
  const orderedPrompts = schedule.orderedPromptIds.flatMap((id) => findPrompt(id) ?? []);
  const prompts = new Set([...orderedPrompts, ...listDefaultPrompts(schedule.isForRelative)]);
  return [...prompts].filter(({ id }) => !excludedIds.has(id));
}
