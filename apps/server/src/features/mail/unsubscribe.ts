import { timingSafeEqual } from 'node:crypto';
import { API_PREFIX, languageSchema, type Language } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Config } from '../../config';
import { ProblemError } from '../../http';
import { computeKeyedHash } from '../../keyed-hash';
import { markup } from '../../markup';
import type { ServerServices } from '../../services';
import { renderDocument, STYLES } from './layout';

export interface MailingList {
  /** A path segment. */
  name: string;
  /** Completes "We will no longer e-mail you …". */
  descriptions: Record<Language, string>;
  /** Ignores a subscriber who no longer exists. */
  setSubscribed: (
    services: ServerServices,
    subscriberId: string,
    isSubscribed: boolean,
  ) => Promise<void>;
}

const PAGE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

type PageName = 'confirm' | 'unsubscribe' | 'subscribe';
type PageTexts = Record<PageName, { title: string; message: string; button?: string }>;

const pageTextsByLanguage: Record<Language, (description: string) => PageTexts> = {
  en: (description) => ({
    confirm: {
      title: 'Stop these e-mails?',
      message: `We will no longer e-mail you ${description}.`,
      button: 'Unsubscribe',
    },
    unsubscribe: {
      title: 'You are unsubscribed',
      message: `We will no longer e-mail you ${description}. You can close this page.`,
      button: 'Undo',
    },
    subscribe: {
      title: 'You are subscribed again',
      message: `We will keep e-mailing you ${description}.`,
    },
  }),
  es: (description) => ({
    confirm: {
      title: '¿Dejar de recibir estos correos?',
      message: `Ya no te enviaremos ${description}.`,
      button: 'Darme de baja',
    },
    unsubscribe: {
      title: 'Te diste de baja',
      message: `Ya no te enviaremos ${description}. Puedes cerrar esta página.`,
      button: 'Deshacer',
    },
    subscribe: {
      title: 'Volverás a recibirlos',
      message: `Te seguiremos enviando ${description}.`,
    },
  }),
};

function renderPage(list: MailingList, language: Language, pageName: PageName): string {
  const { title, message, button } = pageTextsByLanguage[language](list.descriptions[language])[
    pageName
  ];
  const action = pageName === 'confirm' ? 'unsubscribe' : 'subscribe';
  return renderDocument(language, title, [
    markup`<h1 style="${STYLES.title}">${title}</h1><p style="${STYLES.paragraph}">${message}</p>`,
    button &&
      markup`<form method="post" action="?language=${language}&amp;action=${action}"><button style="${STYLES.button}">${button}</button></form>`,
  ]);
}

function computeSignature(config: Config, list: MailingList, subscriberId: string): Buffer {
  return computeKeyedHash(config, 'unsubscribe', list.name, subscriberId);
}

/** The URL never expires. `subscriberId` must be URL-safe. */
export function createUnsubscribeUrl(
  config: Config,
  list: MailingList,
  subscriberId: string,
  language: Language,
): string {
  const signature = computeSignature(config, list, subscriberId).toString('base64url');
  return `${config.PUBLIC_URL}${API_PREFIX}/unsubscribe/${list.name}/${subscriberId}/${signature}?language=${language}`;
}

/** RFC 8058: a POST unsubscribes. A GET, which mail scanners send, only shows a form. */
export function registerUnsubscribeRoutes(
  api: FastifyInstance,
  services: ServerServices,
  list: MailingList,
): void {
  api.register((scope, _options, done) => {
    // Mail providers post a form in either of its encodings, and the URL alone identifies the request.
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, next) => next(null));
    scope.withTypeProvider<ZodTypeProvider>().route({
      method: ['GET', 'POST'],
      url: `/unsubscribe/${list.name}/:subscriberId/:signature`,
      config: { access: 'public' },
      schema: {
        summary: `Show the unsubscribe form of the ${list.name} e-mails (GET), or submit it (POST)`,
        params: z.object({ subscriberId: z.string(), signature: z.string() }),
        querystring: z.object({
          language: languageSchema.default('en'),
          action: z.enum(['unsubscribe', 'subscribe']).default('unsubscribe'),
        }),
      },
      async handler(
        { method, params: { subscriberId, signature }, query: { language, action } },
        reply,
      ) {
        const expected = computeSignature(services.config, list, subscriberId);
        const actual = Buffer.from(signature, 'base64url');
        if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
          throw new ProblemError('invalid_signature', 'signature does not match subscriberId');
        }
        if (method === 'POST')
          await list.setSubscribed(services, subscriberId, action === 'subscribe');
        return reply
          .header('content-security-policy', PAGE_POLICY)
          .type('text/html; charset=utf-8')
          .send(renderPage(list, language, method === 'POST' ? action : 'confirm'));
      },
    });
    done();
  });
}
