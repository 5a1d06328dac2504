import { MAX_UNANSWERED_QUESTIONS, type Language } from '@storytelling/domain';
import { defineStatement } from '../../database';
import { defineMailJob, renderMail } from '../mail';

const PAUSE_REASONS = ['unanswered', 'accessEnded', 'finished'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

const textsByLanguage: Record<
  Language,
  (name: string) => Record<PauseReason | 'title' | 'action' | 'footer', string>
> = {
  en: (name) => ({
    title: `The weekly questions to ${name} are paused`,
    unanswered: `The last ${MAX_UNANSWERED_QUESTIONS} questions have no answer yet. They may have gone to a spam folder, or ${name} may like a hand with the first one. You can resume whenever you like.`,
    accessEnded:
      'Your free trial or subscription has ended. Subscribe, then resume the questions. The links that were already sent still work.',
    finished: 'Every question on the list has been asked. You can choose more and resume.',
    action: 'See the weekly questions',
    footer: 'You get this message once, because you send these questions.',
  }),
  es: (name) => ({
    title: `Las preguntas semanales para ${name} están en pausa`,
    unanswered: `Las últimas ${MAX_UNANSWERED_QUESTIONS} preguntas siguen sin respuesta. Quizá llegaron al correo no deseado, o a ${name} le vendría bien una mano con la primera. Puedes reanudarlas cuando quieras.`,
    accessEnded:
      'Tu prueba gratuita o tu suscripción terminó. Suscríbete y reanuda las preguntas. Los enlaces ya enviados siguen funcionando.',
    finished: 'Ya se enviaron todas las preguntas de la lista. Puedes elegir más y reanudarlas.',
    action: 'Ver las preguntas semanales',
    footer: 'Recibes este aviso una sola vez, porque tú envías estas preguntas.',
  }),
};

interface PausedSchedule {
  storyId: string;
  recipientName: string;
  status: PauseReason;
  email: string;
  language: Language;
}

const selectPausedStatement = defineStatement<PausedSchedule>(`
  SELECT story_id AS "storyId", recipient_name AS "recipientName", status, email, app_user.language
  FROM question_schedule AS schedule
  JOIN membership USING (story_id)
  JOIN app_user ON app_user.id = membership.user_id
  WHERE schedule.id = $1 AND status = ANY ($2) AND user_id = sender_id AND removed_at IS NULL
`);

export const sendPauseMailJob = defineMailJob(
  'send_pause_mail',
  async ({ config }, { execute }, { scheduleId }) => {
    const [schedule] = await execute(selectPausedStatement, [scheduleId, PAUSE_REASONS]);
    if (!schedule) return null;
    const texts = textsByLanguage[schedule.language](schedule.recipientName);
    return renderMail({
      to: schedule.email,
      language: schedule.language,
      subject: texts.title,
      title: texts.title,
      action: {
        label: texts.action,
        url: `${config.PUBLIC_URL}/stories/${schedule.storyId}/weekly-questions/${scheduleId}`,
      },
      paragraphs: [texts[schedule.status]],
      footer: texts.footer,
    });
  },
);
