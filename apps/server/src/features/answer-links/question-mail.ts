import { ANSWER_LINK_TTL_DAYS, languageSchema, type Language } from '@storytelling/domain';
import { createUnsubscribeUrl, defineMailJob, renderMail } from '../mail';
import { findLinkUrl } from './link-token';
import { getSubscriberId, hasUnsubscribed, questionList } from './recipients';

const getEnglishTexts = (askerName = 'A family member') => ({
  overline: `${askerName} asks`,
  photoOverline: `${askerName} asks about a photo`,
  action: 'Answer this question',
  help: 'Tap the button, press Record and just talk. You can also write, or add a photo. You need no account and no app.',
  privacy: `The link is just for you and works for ${ANSWER_LINK_TTL_DAYS} days. A reply to this e-mail does not reach the story.`,
  footer: `${askerName} is collecting family memories and sent you this question.`,
  weeklyFooter: `${askerName} is collecting family memories and sends you one question a week.`,
  unsubscribe: 'Unsubscribe',
});

const textsByLanguage: Record<Language, typeof getEnglishTexts> = {
  en: getEnglishTexts,
  es: (askerName = 'Un familiar') => ({
    overline: `${askerName} te pregunta`,
    photoOverline: `${askerName} te pregunta por una foto`,
    action: 'Responder a la pregunta',
    help: 'Toca el botón, pulsa Grabar y habla con calma. También puedes escribir o añadir una foto. No necesitas cuenta ni aplicación.',
    privacy: `El enlace es solo para ti y sirve durante ${ANSWER_LINK_TTL_DAYS} días. Si contestas a este correo, tu respuesta no llegará a la historia.`,
    footer: `${askerName} está reuniendo recuerdos de la familia y te envió esta pregunta.`,
    weeklyFooter: `${askerName} está reuniendo recuerdos de la familia y te envía una pregunta cada semana.`,
    unsubscribe: 'Darme de baja',
  }),
};

export const sendQuestionMailJob = defineMailJob(
  'send_question_mail',
  async ({ config }, transaction, { linkId, scheduleId, recipientEmail }) => {
    const link = await transaction.db
      .selectFrom('answerLink')
      .innerJoin('appUser', 'appUser.id', 'askerId')
      .selectAll('answerLink')
      .select('displayName')
      .where('answerLink.id', '=', linkId)
      .executeTakeFirst();
    const url = link && findLinkUrl(config, link);
    if (!url || recipientEmail === null) return null;
    const recipient = { storyId: link.storyId, recipientEmail };
    if (await hasUnsubscribed(transaction, recipient)) return null;

    const language = languageSchema.parse(link.language);
    const texts = textsByLanguage[language](link.displayName ?? undefined);
    const overline = link.photoMemoryId === null ? texts.overline : texts.photoOverline;
    return renderMail({
      to: recipientEmail,
      language,
      subject: `${overline}: ${link.question}`,
      overline,
      title: link.question,
      action: { label: texts.action, url },
      paragraphs: [texts.help],
      footer: `${scheduleId === null ? texts.footer : texts.weeklyFooter} ${texts.privacy}`,
      unsubscribe: {
        label: texts.unsubscribe,
        url: createUnsubscribeUrl(config, questionList, getSubscriberId(recipient), language),
      },
    });
  },
);
