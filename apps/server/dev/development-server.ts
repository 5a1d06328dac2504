import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import cors from '@fastify/cors';
import { API_PREFIX } from '@storytelling/domain';
import { isFfmpegAvailable } from '../src/adapters/ffmpeg-availability';
import { parseConfig, type Environment } from '../src/config';
import { resolvePackagePath } from '../src/package-paths';
import { createServices } from '../src/services';
import { startServer } from '../src/start-server';
import { buildServer } from './build-server';
import { DATA_DIRECTORY, getMailPath, INBOX_DIRECTORY } from './data-directory';
import { installFakeStore } from './fake-store';
import { findSignInCode, startInbox, type ReceivedMail } from './inbox';
import { passthroughAudioConverter } from './passthrough-audio-converter';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres';

function loadSigningSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'signing-secret');
  if (!existsSync(secretPath))
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(secretPath, 'utf8');
}

function printMail(mail: ReceivedMail): void {
  const { recipient, subject, text = '' } = mail;
  writeFileSync(getMailPath(recipient), text);
  const code = findSignInCode(mail);
  console.log(
    code ? `Sign-in code for ${recipient}: ${code}` : `E-mail to ${recipient}: ${subject}\n${text}`,
  );
}

/** Starts the API, the worker and an SMTP inbox, for a web app that Expo serves at `webUrl`. */
export async function startDevelopmentServer(settings: Environment, webUrl: string) {
  await createDatabaseIfMissing();
  await buildServer();
  mkdirSync(INBOX_DIRECTORY, { recursive: true });
  const inbox = await startInbox(printMail);
  const config = parseConfig({
    MAIL_FROM: 'Family Storytelling <stories@localhost>',
    SIGNING_SECRET: loadSigningSecret(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    LOG_LEVEL: 'warn',
    MAP_STYLE_URL: 'bundled',
    WEB_DIRECTORY: resolvePackagePath('../mobile/public'),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: inbox.url,
    ...settings,
  });
  const services = createServices(config);
  if (!(await isFfmpegAvailable())) {
    console.log('ffmpeg is not installed, so recordings play as uploaded and have no waveform.');
    services.audioConverter = passthroughAudioConverter;
  }
  const server = await startServer(services, (app) => {
    // Requests carry a bearer token and no cookie, so any origin may send them.
    app.register(cors, {
      origin: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
    installFakeStore(app, services);
    // Invite links point to PUBLIC_URL, but Expo serves the pages.
    app.addHook('onRequest', (request, reply, done) => {
      const isPage = !request.url.startsWith(API_PREFIX) && (request.is404 || request.url === '/');
      if (isPage) reply.redirect(webUrl + request.url);
      else done();
    });
  });
  return { stop: () => Promise.all([server.stop(), inbox.stop()]) };
}
