import { once } from 'node:events';
import {
  answerLinksApi,
  API_PREFIX,
  authApi,
  erasureApi,
  REALTIME_PATH,
} from '@storytelling/domain';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { exportStory, importArchive, readFixture, uploadFile } from '../../test';
import { waitForFailedJob, waitUntilQueueIsIdle } from '../../test/job-queue';
import { listCredentialUrls, populateStory } from '../../test/privacy/populate-story';
import { startServerWithRoutes } from '../../test/privacy/routes';
import { dumpRows, filterLines } from '../../test/privacy/stored-data';
import {
  buildValidRequests,
  findUrlParts,
  serializeRequest,
} from '../../test/privacy/valid-requests';
import { createLogger } from '../logger';

const logLines = [];
const logger = createLogger({ LOG_LEVEL: 'trace' }, { write: (line) => logLines.push(line) });
const { server, routes, sendRequest } = await startServerWithRoutes({ services: { logger } });
const story = await populateStory(server);
const { owner, editor, storyId, inviteCode } = story;
const credentialUrls = await listCredentialUrls(server, story);
const signatures = credentialUrls.flatMap(
  ({ url }) => url.match(/(?<=[=/])[\w-]{43}(?=$|[?&])/g) ?? [],
);
const secrets = [owner.token, editor.token, story.linkToken, ...signatures];
const privateTexts = [
  'marker',
  '@example.test',
  inviteCode,
  story.purchaseToken,
  server.settings.SIGNING_SECRET,
];

function expectCleanLog(expectedMessage) {
  expect(logLines.join()).toContain(expectedMessage);
  expect(filterLines(logLines.splice(0), [...secrets, ...privateTexts])).toEqual([]);
}

async function callEveryRoute(token, methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
  const values = {
    ...story.values,
    email: owner.email,
    code: inviteCode,
    query: owner.marker,
    body: owner.marker,
    token: story.purchaseToken,
  };
  for (const route of routes.filter(({ method }) => methods.includes(method))) {
    for (const parts of buildValidRequests(route, values)) {
      const request = serializeRequest(route, { ...parts, ...findUrlParts(route, credentialUrls) });
      await sendRequest(route.method, request, token);
      if (request.body) await sendRequest(route.method, { ...request, body: owner.marker }, token);
    }
  }
}

/** Resolves once the server has closed or refused the WebSocket. */
async function sendSocketMessages(url, ...messages) {
  const socket = new WebSocket(url.replace('http', 'ws'));
  socket.on('open', () => messages.forEach((message) => socket.send(message)));
  await once(socket, 'close').catch(() => undefined);
}

test('a sign-in logs and stores neither its code nor its token', async () => {
  const { email } = owner;
  await server.call(authApi.requestCode, { body: { email } });
  const code = server.getSignInCode(email);
  const { token } = await server.call(authApi.createSession, { body: { email, code } });
  await server.request('POST', '/auth/sessions', { email, code });
  secrets.push(token);

  const rows = await dumpRows(server);
  expect(
    filterLines(rows, [
      ...secrets,
      ...[token, code].map((text) => Buffer.from(text).toString('hex')),
    ]),
  ).toEqual([]);
  expect([...rows, ...logLines].join()).not.toMatch(new RegExp(`(?<![\\w.]|"pid":)${code}\\b`));
  expectCleanLog('/auth/sessions');
});

test('no route logs a credential, an address or a text, whether it succeeds or refuses', async () => {
  await callEveryRoute(undefined);
  await callEveryRoute(owner.token, ['GET', 'POST', 'PATCH']);
  await importArchive(owner, (await exportStory(owner, storyId)).content);
  for (const path of [
    `/join/${inviteCode}`,
    `/answer/${story.linkToken}`,
    `/${owner.marker}.js`,
    `/%${owner.marker}`,
  ]) {
    for (const prefix of ['', API_PREFIX]) await sendRequest('GET', { path: prefix + path });
  }
  await server.runJob('enqueue_digests');
  await waitUntilQueueIsIdle(server.database);
  expect(signatures.length).toBeGreaterThanOrEqual(6);
  expectCleanLog('Request completed');
});

test('WebSockets log no token, and an upgrade request to another route no URL', async () => {
  const realtimeUrl = server.url + API_PREFIX + REALTIME_PATH;
  await sendSocketMessages(realtimeUrl, owner.token);
  await sendSocketMessages(
    realtimeUrl,
    JSON.stringify({ token: owner.token }),
    owner.marker.repeat(100),
  );
  for (const { url } of credentialUrls) await sendSocketMessages(url);
  expectCleanLog('no websocket handler');
});

test('an error that quotes its input is logged and queued without its message', async () => {
  const { mediaStorage, mailer, database } = server.services;
  const error = new Error(`Failed for ${owner.email}\n    at ${owner.marker}`);
  logger.error(error);
  logger.error({ err: error });
  logger.error({ err: error }, error.message);
  logger.warn(`Reply was already sent in "${story.uploadUrl}"`);

  vi.spyOn(mediaStorage, 'withLocalFile').mockRejectedValue(error);
  await uploadFile(
    owner,
    storyId,
    story.ids.memoryId,
    readFixture('photos/orientation-1.jpg'),
    'image/jpeg',
  );
  expect((await waitForFailedJob(database)).message).not.toContain('marker');

  vi.spyOn(mailer, 'sendMail').mockRejectedValue(error);
  await owner.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: owner.marker, recipientEmail: editor.email },
  });
  for (const method of ['runAsUser', 'readAsUser']) {
    vi.spyOn(database, method).mockImplementation(() =>
      database.pool.query('SELECT $1::uuid', [owner.marker]),
    );
  }
  await callEveryRoute(owner.token, ['GET', 'POST', 'PUT', 'PATCH']);
  vi.restoreAllMocks();
  expect(logLines.join()).toContain('SMTP delivery of a sign-in code failed');
  expectCleanLog('22P02');
});

test('deleting the story and the account logs nothing of them', async () => {
  await owner.call(erasureApi.deleteStory, {
    params: { storyId },
    body: { subjectName: owner.marker },
  });
  await editor.call(erasureApi.deleteAccount, {
    body: { ownedStories: [], keepContributions: false },
  });
  await waitUntilQueueIsIdle(server.database);
  expectCleanLog('DELETE');
});
