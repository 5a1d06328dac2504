import type { Memory, PromptAnswer } from '@storytelling/domain';
import { createSelector, EMPTY_LIST } from './memoize';
import { compareCreation, createGroupIndex } from './table-index';

export interface AnsweredPrompt {
  /** The memories that refer to the prompt, oldest first. */
  memories: readonly Memory[];
  /** The rows that mark it as answered. Removing the mark deletes them all. */
  marks: readonly PromptAnswer[];
}

type AnsweredPrompts = ReadonlyMap<string, AnsweredPrompt>;

const selectMemoriesByPromptId = createGroupIndex('memory', (row) => row.promptId, compareCreation);
const selectMarksByPromptId = createGroupIndex(
  'promptAnswer',
  (row) => row.promptId,
  compareCreation,
);

/** By prompt id. An unanswered prompt is absent. */
export const selectAnsweredPrompts = createSelector(
  (view) => [selectMemoriesByPromptId(view), selectMarksByPromptId(view)],
  ([memoriesByPromptId, marksByPromptId], previous?: AnsweredPrompts): AnsweredPrompts => {
    const answeredPrompts = new Map<string, AnsweredPrompt>();
    for (const promptId of [...memoriesByPromptId.keys(), ...marksByPromptId.keys()]) {
      const memories = memoriesByPromptId.get(promptId) ?? EMPTY_LIST;
      const marks = marksByPromptId.get(promptId) ?? EMPTY_LIST;
      const entry = previous?.get(promptId);
      const isUnchanged = entry?.memories === memories && entry.marks === marks;
      answeredPrompts.set(promptId, isUnchanged ? entry : { memories, marks });
    }
    return answeredPrompts;
  },
);
