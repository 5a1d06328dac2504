import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { answerLinksApi, API_PREFIX } from '@storytelling/domain';
import type { Feature } from '../../feature';
import { ProblemError } from '../../http';
import { listMapOrigins } from '../map';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

export const webAppFeature: Feature = {
  async registerPages(app, { config }) {
    await app.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web creates its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:', ...listMapOrigins(config)],
          mediaSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'blob:', ...listMapOrigins(config)],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await app.register(staticFiles, {
      root: config.WEB_DIRECTORY,
      preCompressed: true,
      cacheControl: false,
      // Without a wildcard route, an unknown API path reaches the API's own 404 handler.
      wildcard: false,
      setHeaders(reply, filePath) {
        reply.header(
          'cache-control',
          CONTENT_HASH_PATTERN.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    // The app routes on the client, so every page path serves the same document.
    app.setNotFoundHandler((request, reply) => {
      const isPagePath =
        ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
      if (!isPagePath) throw new ProblemError('not_found', 'No file matches the path');
      // The browser fetches the answer page's question while the script is still downloading.
      const token = /^\/answer\/(\w+)/.exec(request.url)?.[1];
      if (token !== undefined) {
        const questionPath = API_PREFIX + answerLinksApi.getQuestion.path.replace(':token', token);
        reply.header('link', `<${questionPath}>; rel=preload; as=fetch; crossorigin`);
      }
      return reply.sendFile('index.html');
    });
  },
};
