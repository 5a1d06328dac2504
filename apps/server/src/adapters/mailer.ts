import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { isLoopbackUrl } from '../loopback';

// Below the client's 15 s timeout, so that a stalled SMTP server yields a 503.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>) {
  // nodemailer reads transport options from the query of its URL.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  // With smtp: this refuses a server that does not offer STARTTLS.
  if (!isLoopbackUrl(url)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href);
  return {
    async sendMail({ to, ...mail }: Mail): Promise<void> {
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}

export type Mailer = ReturnType<typeof createMailer>;
