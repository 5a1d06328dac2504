import { SIGN_IN_CODE_TTL_MINUTES, type Language } from '@storytelling/domain';
import { renderMail, type MailTexts } from '../mail';

const textsByLanguage: Record<Language, MailTexts> = {
  en: {
    subject: 'Your Family Storytelling code',
    title: 'Your code is',
    paragraphs: [
      `Type it into Family Storytelling within ${SIGN_IN_CODE_TTL_MINUTES} minutes. It works once.`,
      'Keep it to yourself: nobody will ever ask you for it.',
    ],
    footer: 'If you did not ask for a code, you can ignore this e-mail.',
  },
  es: {
    subject: 'Tu código de Family Storytelling',
    title: 'Tu código es',
    paragraphs: [
      `Escríbelo en Family Storytelling antes de ${SIGN_IN_CODE_TTL_MINUTES} minutos. Sirve una sola vez.`,
      'No lo compartas: nadie te lo pedirá nunca.',
    ],
    footer: 'Si no pediste un código, puedes ignorar este correo.',
  },
};

export function renderCodeMail(to: string, language: Language, code: string) {
  return renderMail({ to, language, code, ...textsByLanguage[language] });
}
