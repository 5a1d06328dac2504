import type { Language, User } from '@storytelling/domain';
import pg from 'pg';
import { SQLSTATES } from '../../database';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';
import { renderMail, type MailTexts } from '../mail';

const noticeByLanguage: Record<Language, MailTexts> = {
  en: {
    subject: 'Your Family Storytelling address was changed',
    title: 'Your account now signs in with another e-mail address',
    paragraphs: ['If you did not change it, reply to this e-mail at once.'],
    footer: 'You get this message once, at the address that you used before.',
  },
  es: {
    subject: 'Tu dirección de Family Storytelling cambió',
    title: 'Tu cuenta ahora inicia sesión con otra dirección de correo',
    paragraphs: ['Si no la cambiaste tú, responde a este correo cuanto antes.'],
    footer: 'Recibes este aviso una sola vez, en la dirección que usabas antes.',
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
      .sendMail(
        renderMail({ to: user.email, language: user.language, ...noticeByLanguage[user.language] }),
      )
      .catch((error: unknown) =>
        logger.warn({ err: error }, 'SMTP delivery of an address change notice failed'),
      );
  }
  return { ...user, email };
}
