import { createHash } from 'node:crypto';
import { DAY_MS } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';
import { enforceRateLimit, ProblemError, type RateLimit } from '../../http';
import type { ServerServices } from '../../services';
import type { MailingList } from '../mail';

const MAILS_PER_USER: RateLimit = {
  name: 'question e-mails per user',
  maxCount: 30,
  windowMs: DAY_MS,
};
const MAILS_PER_CLIENT: RateLimit = {
  name: 'question e-mails per client address',
  maxCount: 200,
  windowMs: DAY_MS,
};
const MAILS_PER_RECIPIENT: RateLimit = {
  name: 'question e-mails per recipient',
  maxCount: 15,
  windowMs: DAY_MS,
};

interface Recipient {
  storyId: string;
  recipientEmail: string;
}

const selectOptOutStatement = defineStatement<object>(
  'SELECT FROM question_opt_out WHERE story_id = $1 AND email_hash = $2',
);
const deleteOptOutStatement = defineStatement(
  'DELETE FROM question_opt_out WHERE story_id = $1 AND email_hash = $2',
);
const insertOptOutStatement = defineStatement(`
  INSERT INTO question_opt_out (story_id, email_hash) SELECT id, $2 FROM story WHERE id = $1
  ON CONFLICT DO NOTHING
`);

function getOptOutKey({ storyId, recipientEmail }: Recipient): string[] {
  return [storyId, createHash('sha256').update(storyId).update(recipientEmail).digest('base64url')];
}

export function getSubscriberId(recipient: Recipient): string {
  return getOptOutKey(recipient).join('~');
}

/** Every question that one story e-mails to one address, weekly or not. */
export const questionList: MailingList = {
  name: 'questions',
  descriptions: {
    en: 'questions for this family story',
    es: 'preguntas para esta historia familiar',
  },
  async setSubscribed({ database }, subscriberId, isSubscribed) {
    await database.execute(
      isSubscribed ? deleteOptOutStatement : insertOptOutStatement,
      subscriberId.split('~'),
    );
  },
};

export async function hasUnsubscribed(
  { execute }: Connection,
  recipient: Recipient,
): Promise<boolean> {
  return (await execute(selectOptOutStatement, getOptOutKey(recipient))).length > 0;
}

/** Counts one request to e-mail `recipient`. Rejects past a limit, or if they have unsubscribed. */
export async function authorizeRecipient(
  services: ServerServices,
  sender: { userId: string; clientAddress: string },
  recipient: Recipient,
): Promise<void> {
  await enforceRateLimit(services, MAILS_PER_USER, sender.userId);
  await enforceRateLimit(services, MAILS_PER_CLIENT, sender.clientAddress);
  if (await hasUnsubscribed(services.database, recipient)) {
    throw new ProblemError(
      'recipient_unsubscribed',
      "recipientEmail has unsubscribed from this story's questions",
    );
  }
  // Every subaddress reaches the same mailbox.
  await enforceRateLimit(
    services,
    MAILS_PER_RECIPIENT,
    recipient.recipientEmail.replace(/\+[^@]*/, ''),
  );
}
