import { hasWriteAccess, type Role, type User } from '@storytelling/domain';
import { findPrompt, type Prompt } from '@storytelling/domain/prompts';
import { defineStatement, type Connection } from '../../database';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';

const lockStoryStatement = defineStatement('SELECT lock_story_as($1, $2)');

/** Runs `body` as the user with the story locked. A role below `minimumRole` is forbidden. */
export function runAsMember<T>(
  { database }: ServerServices,
  { userId, storyId, minimumRole }: { userId: string; storyId: string; minimumRole: Role },
  body: (transaction: Connection) => Promise<T>,
): Promise<T> {
  return database.runAsUser(userId, async (transaction) => {
    await transaction.execute(lockStoryStatement, [storyId, minimumRole]);
    return body(transaction);
  });
}

export function requireWriteAccess({ clock }: ServerServices, user: User): void {
  if (!hasWriteAccess(user, clock.now())) {
    throw new ProblemError('entitlement_required', 'Asking requires a trial or an entitlement');
  }
}

export function requirePrompt(promptId: string): Prompt {
  const prompt = findPrompt(promptId);
  if (!prompt) throw new ProblemError('invalid', 'promptId is not in the catalogue');
  return prompt;
}
