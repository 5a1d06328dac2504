import { randomUUID } from 'node:crypto';
import { DAY_MS, idSchema, toTimestamp } from '@storytelling/domain';
import type { Insertable, Selectable } from 'kysely';
import { z } from 'zod';
import type { Mail } from '../../adapters/mailer';
import { defineStatement, type Connection } from '../../database';
import type { PendingMail } from '../../database/schema.generated';
import { defineJob, enqueueJob, type Job } from '../../jobs';
import type { ServerServices } from '../../services';

/** Longer than all the retries of a job. */
const PENDING_MAIL_TTL_MS = 14 * DAY_MS;

const lockMailStatement = defineStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))');
/** The mailbox does not exist. Any other failure can be the operator's, and is retried. */
const unknownRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-3]\b/),
});

/** Resolves to null when the e-mail no longer applies. */
type RenderMail = (
  services: ServerServices,
  transaction: Connection,
  pendingMail: Selectable<PendingMail>,
) => Promise<Mail | null>;

/** Defines a job that sends one pending e-mail. Repeated and concurrent runs send nothing more. */
export function defineMailJob(name: string, renderMail: RenderMail) {
  return defineJob({
    name,
    payloadSchema: z.object({ mailId: idSchema }),
    // Each run holds a database connection while it waits for the SMTP server.
    maxConcurrency: 1,
    run: (services, { mailId }) =>
      services.database.runAsSystem(async (transaction) => {
        const { db } = transaction;
        // A row lock would block the deletion of the story while the SMTP server stalls.
        await transaction.execute(lockMailStatement, [mailId]);
        const row = await db
          .selectFrom('pendingMail')
          .selectAll()
          .where('id', '=', mailId)
          .executeTakeFirst();
        const mail = row && (await renderMail(services, transaction, row));
        if (mail) {
          // Mailboxes drop the duplicate that a crash before the commit would cause.
          const messageId = `<${mailId}@${new URL(services.config.PUBLIC_URL).hostname}>`;
          const headers = { ...mail.headers, 'Message-ID': messageId };
          await services.mailer.sendMail({ ...mail, headers }).catch((error: unknown) => {
            if (!unknownRecipientSchema.safeParse(error).success) throw error;
            services.logger.warn({ err: error, mailId }, 'The recipient does not exist');
          });
        }
        await db.deleteFrom('pendingMail').where('id', '=', mailId).execute();
      }),
  });
}

export async function enqueueMail(
  transaction: Connection,
  job: Job<{ mailId: string }>,
  pendingMail: Insertable<PendingMail>,
): Promise<void> {
  const mailId = randomUUID();
  await transaction.db
    .insertInto('pendingMail')
    .values({ ...pendingMail, id: mailId })
    .execute();
  await enqueueJob(transaction, job, { mailId });
}

export const purgeUndeliveredMailJob = defineJob({
  name: 'purge_undelivered_mail',
  payloadSchema: z.object({}),
  schedule: '43 3 * * *',
  async run({ clock, database: { db } }) {
    const cutoff = toTimestamp(clock.now() - PENDING_MAIL_TTL_MS);
    await db.deleteFrom('pendingMail').where('createdAt', '<', cutoff).execute();
  },
});
