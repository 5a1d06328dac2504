import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findSignInCode, startInbox, type ReceivedMail } from '../dev/inbox';
import { createTemporaryDatabase } from '../dev/temporary-database';

/** Creates a database, a media directory and an SMTP inbox, and the settings that point to them. */
export async function createTestEnvironment(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const mails: ReceivedMail[] = [];
  const [database, inbox, mediaDirectory] = await Promise.all([
    createTemporaryDatabase(templateName),
    startInbox((mail) => mails.push(mail)),
    mkdtemp(path.join(tmpdir(), 'storytelling-media-')),
  ]);
  return {
    settings: {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'stories@example.test',
      SIGNING_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: mediaDirectory,
      MAP_STYLE_URL: 'bundled',
      DATABASE_POOL_SIZE: '5',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    },
    mails,
    stopInbox: inbox.stop,
    /** Returns the code in the latest e-mail to `email`. */
    getSignInCode(email: string) {
      const mail = mails.findLast(({ recipient }) => recipient === email);
      return mail && findSignInCode(mail);
    },
    async dispose() {
      await Promise.all([
        database.drop(),
        inbox.stop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
