import { DAY_MS, emailSchema, toTimestamp } from '@storytelling/domain';
import { z } from 'zod';
import { OperatorError } from '../../config';
import type { AdminCommand } from '../../feature';

const MAX_GRANT_DAYS = 36_500;
const dayCountSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.int().max(MAX_GRANT_DAYS));

export const grantAccessCommand: AdminCommand = {
  name: 'grant-access',
  usage: `EMAIL DAYS - Give write access for up to ${MAX_GRANT_DAYS} days from now. 0 ends the grant.`,
  async run({ database: { db }, clock }, commandArguments) {
    const parsed = z.tuple([emailSchema, dayCountSchema]).safeParse(commandArguments);
    if (!parsed.success) throw new OperatorError(`Usage: grant-access ${grantAccessCommand.usage}`);
    const [email, dayCount] = parsed.data;
    const { id: userId } = await db
      .selectFrom('appUser')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow(() => new OperatorError(`No account has the address ${email}.`));

    if (dayCount === 0) {
      await db.deleteFrom('accessGrant').where('userId', '=', userId).execute();
      return `${email} has no grant now. Their trial and purchases are unchanged.`;
    }
    const activeUntil = toTimestamp(clock.now() + dayCount * DAY_MS);
    await db
      .insertInto('accessGrant')
      .values({ userId, activeUntil })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ activeUntil }))
      .execute();
    return `${email} has a grant until ${activeUntil}.`;
  },
};
