import type { Language, User } from '@storytelling/domain';
import pg from 'pg';
import { SQLSTATES } from '../../database';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';

const noticeByLanguage: Record<Language, { subject: string; text: string }> = {
  en: {
    subject: 'Your Family Storytelling address was changed',
    text: 'Your account now signs in with another e-mail address.\n\nIf you did not change it, reply to this e-mail at once.',
  },
  es: {
    subject: 'Tu dirección de Family Storytelling cambió',
    text: 'Tu cuenta ahora inicia sesión con otra dirección de correo.\n\nSi no la cambiaste tú, responde a este correo cuanto antes.',
  },
};

/** Sets the verified address `email`, and notifies the previous one. */
export async function changeEmail(
  { database, mailer, logger }: ServerServices,
  user: User,
  email: string,
): Promise<User> {
  try {
    await database.db.updateTable('appUser').set({ email }).where('id', '=', user.id).execute();
  } catch (error) {
    const isDuplicate =
      error instanceof pg.DatabaseError && error.code === SQLSTATES.uniqueViolation;
    throw isDuplicate
      ? new ProblemError('email_in_use', 'email belongs to another account')
      : error;
  }
  if (email !== user.email) {
    await mailer
      .sendMail({ to: user.email, ...noticeByLanguage[user.language] })
      .catch((error: unknown) =>
        logger.warn({ err: error }, 'SMTP delivery of an address change notice failed'),
      );
  }
  return { ...user, email };
}
