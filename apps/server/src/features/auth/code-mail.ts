import { SIGN_IN_CODE_TTL_MINUTES, type Language } from '@storytelling/domain';

export const codeMailByLanguage: Record<
  Language,
  (code: string) => { subject: string; text: string }
> = {
  en: (code) => ({
    subject: 'Your Family Storytelling code',
    text: [
      `Your code is ${code}`,
      `Type it into Family Storytelling within ${SIGN_IN_CODE_TTL_MINUTES} minutes. It works once.`,
      'Keep it to yourself: nobody will ever ask you for it.',
      'If you did not ask for a code, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
  es: (code) => ({
    subject: 'Tu código de Family Storytelling',
    text: [
      `Tu código es ${code}`,
      `Escríbelo en Family Storytelling antes de ${SIGN_IN_CODE_TTL_MINUTES} minutos. Sirve una sola vez.`,
      'No lo compartas: nadie te lo pedirá nunca.',
      'Si no pediste un código, puedes ignorar este correo.',
    ].join('\n\n'),
  }),
};
