import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { waitUntilQueueIsIdle } from '../../test/job-queue';
import {
  CORE_ODD_JSONS,
  insertPlaceholder,
  listPaths,
  oddJsonArbitrary,
  SEED,
  substituteJson,
  substituteUrlText,
} from '../../test/privacy/odd-values';
import { listCredentialUrls, populateStory } from '../../test/privacy/populate-story';
import { startServerWithRoutes } from '../../test/privacy/routes';
import {
  buildValidRequests,
  findUrlParts,
  serializeRequest,
} from '../../test/privacy/valid-requests';

const RANDOM_RUNS_PER_PATH = 3;
const ODD_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': ';;' },
  {
    'content-type': 'application/json; charset=utf-16',
    'content-encoding': 'gzip',
    'accept-encoding': '__proto__;q=x',
    range: `bytes=${'9'.repeat(400)}-`,
  },
];
const ODD_BODIES = ['{"a":', '\ufeff[]', Buffer.from([0x22, 0xff, 0xfe, 0x22]), ''];

// The mailer is a stub because the SMTP inbox delays each greeting by 100 ms.
const { server, routes, sendRequest } = await startServerWithRoutes({
  services: { mailer: { sendMail: () => Promise.resolve() } },
});
const credentialUrls = await listCredentialUrls(server, await populateStory(server));
let story = await populateStory(server);

const buildRequests = (route) =>
  buildValidRequests(route, {
    ...story.values,
    recipientEmail: `${randomUUID()}@example.test`,
  }).map((parts) => ({ ...parts, ...findUrlParts(route, credentialUrls) }));

async function expectNoServerError(route, request) {
  const { status, text } = await sendRequest(route.method, request, story.owner.token);
  expect(status, text).toBeLessThan(500);
  // A refusal by a rate limit, or a deleted fixture, would keep later input from the handler.
  if (status === 429) {
    await server.database.pool.query('DELETE FROM rate_limit; DELETE FROM sign_in_code');
    await expectNoServerError(route, request);
  } else if (status < 300 && !route.isPublic && ['DELETE', 'PUT'].includes(route.method)) {
    story = await populateStory(server);
  }
}

test.each(routes.filter(({ method }) => method !== 'HEAD'))(
  '$name answers odd input without a server error',
  async (route) => {
    const targets = buildRequests(route).flatMap((parts, variantIndex) =>
      listPaths(parts)
        .filter((path) => path.length > 1 || path[0] === 'body')
        .map((path) => ({ variantIndex, path })),
    );
    const examples = targets.flatMap((target) => CORE_ODD_JSONS.map((json) => [target, json]));
    if (targets.length > 0) {
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...targets), oddJsonArbitrary, (target, json) => {
          const parts = insertPlaceholder(buildRequests(route)[target.variantIndex], target.path);
          const { path, body } = serializeRequest(route, parts);
          return expectNoServerError(route, {
            path: substituteUrlText(path, json),
            body: body && substituteJson(body, json),
          });
        }),
        {
          seed: SEED,
          examples,
          numRuns: examples.length + targets.length * RANDOM_RUNS_PER_PATH,
          endOnFailure: true,
        },
      );
    }

    const hasBody = route.method !== 'GET';
    for (const overrides of [
      ...(hasBody ? ODD_BODIES : []).map((body) => ({ body })),
      ...ODD_HEADERS.map((headers) => ({ headers })),
    ]) {
      const { path, body = hasBody ? 'x' : undefined } = serializeRequest(
        route,
        buildRequests(route)[0],
      );
      await expectNoServerError(route, { path: `${path}&__proto__=1&%=%`, body, ...overrides });
    }
  },
);

test('the accepted input fails no job and pollutes no prototype', async () => {
  await waitUntilQueueIsIdle(server.database);
  const { rows } = await server.database.pool.query(
    'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  expect(rows).toEqual([]);
  expect({}).not.toHaveProperty('isPolluted');
});
