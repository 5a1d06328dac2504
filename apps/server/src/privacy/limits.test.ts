import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import * as domain from '@storytelling/domain';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { populateStory } from '../../test/privacy/populate-story';
import { startServerWithRoutes } from '../../test/privacy/routes';
import { buildValidRequests, serializeRequest } from '../../test/privacy/valid-requests';

const { server, routes, sendRequest } = await startServerWithRoutes();
const { pool } = server.database;
const story = await populateStory(server);
const { owner } = story;

const sendValidRequest = (route, overrides) =>
  sendRequest(
    route.method,
    { ...serializeRequest(route, buildValidRequests(route, story.values)[0]), ...overrides },
    owner.token,
  );
const buildCreate = (entity, fields) => ({
  entity,
  entityId: randomUUID(),
  operation: 'create',
  fields,
});
const buildFile = (memoryId, mime, bytes) =>
  buildCreate('mediaFile', { memoryId, mime, bytes, sha256: 'a'.repeat(64) });
const matchRefusal = (limit) => ({ status: 422, detail: expect.stringContaining(String(limit)) });

async function createMemory(type) {
  const storyId = await owner.createStory();
  return { storyId, memoryId: await owner.createRow(storyId, 'memory', { type }) };
}

test('every route with a JSON body limits its bytes and its values', async () => {
  const maxBytesByRoute = {
    'POST /stories/:storyId/mutations': domain.MAX_MUTATION_REQUEST_BYTES,
    'POST /stories/:storyId/exports': 1024 * 1024,
    'POST /answer-links/:token/answers': domain.MAX_REQUEST_BYTES + 4 * domain.MAX_BODY_LENGTH,
  };
  for (const route of routes.filter(({ schemas }) => schemas.body)) {
    const maxBytes = maxBytesByRoute[route.name] ?? domain.MAX_REQUEST_BYTES;
    for (const [body, expectedText] of [
      [' '.repeat(maxBytes + 1), `${maxBytes} bytes`],
      ['['.repeat(domain.MAX_JSON_VALUES + 1), `MAX_JSON_VALUES (${domain.MAX_JSON_VALUES})`],
    ]) {
      expect(await sendValidRequest(route, { body }), route.name).toMatchObject({
        status: 413,
        text: expect.stringContaining(expectedText),
      });
    }
  }
});

test('punctuation inside a text does not count as JSON values', async () => {
  const transcript = '\\",[{'.repeat(domain.MAX_JSON_VALUES);
  const memoryId = await owner.createRow(story.storyId, 'memory', { type: 'voice', transcript });
  expect(await owner.pullRow(story.storyId, memoryId)).toMatchObject({ transcript });
});

test('the refusal of a long batch names the limit, and that of many invalid values is short', async () => {
  const pushMutations = async (mutations) =>
    (await owner.request('POST', `/stories/${story.storyId}/mutations`, { mutations })).body;
  const { MAX_MUTATIONS_PER_REQUEST: maxCount } = domain;
  expect(await pushMutations(Array(maxCount + 1).fill({ id: randomUUID() }))).toMatchObject(
    matchRefusal(maxCount),
  );
  expect((await pushMutations(Array(5_000).fill(0))).detail.length).toBeLessThanOrEqual(1_000);
});

test.each([
  ['photo', 'image/jpeg', domain.MAX_IMAGE_BYTES],
  ['voice', 'audio/mp4', domain.MAX_AUDIO_BYTES],
])('the file of a %s memory (%s) has at most %i bytes', async (type, mime, maxBytes) => {
  const { storyId, memoryId } = await createMemory(type);
  const files = [maxBytes, maxBytes + 1].map((bytes) => buildFile(memoryId, mime, bytes));
  expect(await owner.push(storyId, ...files)).toMatchObject([
    { status: 200 },
    matchRefusal(maxBytes),
  ]);
});

test("concurrent requests cannot exceed a story's storage, and a purge frees it", async () => {
  const storyId = await owner.createStory();
  const addRecording = async () => {
    const memory = buildCreate('memory', { type: 'voice' });
    const [, result] = await owner.push(
      storyId,
      memory,
      buildFile(memory.entityId, 'audio/mp4', domain.MAX_AUDIO_BYTES),
    );
    return { ...result, memory };
  };
  const maxCount = Math.floor(domain.MAX_STORY_BYTES / domain.MAX_AUDIO_BYTES);
  const results = await Promise.all(Array.from({ length: maxCount + 2 }, addRecording));
  const refusal = matchRefusal(`MAX_STORY_BYTES (${domain.MAX_STORY_BYTES})`);
  expect(results.filter(({ status }) => status !== 200)).toMatchObject([refusal, refusal]);

  const { memory } = results.find(({ status }) => status === 200);
  await owner.push(storyId, { ...memory, operation: 'delete' }, { ...memory, operation: 'purge' });
  expect(await addRecording()).toMatchObject({ status: 200 });
});

test.each(['written', 'imported'])(
  '%s stories have limited text, and a purge frees it',
  async (origin) => {
    const { storyId, memoryId } = await createMemory('voice');
    const revisionBytes = 1024 * 1024;
    const usedBytes = domain.MAX_STORY_TEXT_BYTES - revisionBytes;
    // Copies of a stored text are not compressed again.
    await pool.query(`
    INSERT INTO revision (story_id, entity, entity_id, field, text, created_at)
    VALUES ('${storyId}', 'memory', '${memoryId}', 'body', repeat('x', ${revisionBytes - domain.ROW_OVERHEAD_BYTES}), now());
    INSERT INTO revision (story_id, entity, entity_id, field, text, created_at)
    SELECT story_id, entity, entity_id, field, text, created_at
    FROM revision, generate_series(2, ${usedBytes / revisionBytes}) WHERE story_id = '${storyId}';
    UPDATE story_counter SET text_bytes = ${origin === 'imported' ? 0 : usedBytes} WHERE story_id = '${storyId}';
  `);
    const transcript = '語'.repeat(domain.MAX_TRANSCRIPT_LENGTH);
    const addTranscript = () =>
      owner.push(storyId, buildCreate('memory', { type: 'voice', transcript }));
    expect(await addTranscript()).toMatchObject([{ status: 200 }]);
    expect(await addTranscript()).toMatchObject([
      matchRefusal(`MAX_STORY_TEXT_BYTES (${domain.MAX_STORY_TEXT_BYTES})`),
    ]);

    await owner.push(
      storyId,
      ...['delete', 'purge'].map((operation) => ({
        entity: 'memory',
        entityId: memoryId,
        operation,
      })),
    );
    expect(await addTranscript()).toMatchObject([{ status: 200 }]);
  },
);

test("a user's own stories are limited, for a new story and for an import", async () => {
  const user = await server.createUser();
  await owner.addMember(await owner.createStory(), user, 'editor');
  await pool.query(
    `INSERT INTO story (id, story_id, owner_id, subject_name)
     SELECT id, id, $1, 'Rosa' FROM (SELECT gen_random_uuid() AS id FROM generate_series(2, $2)) AS ids`,
    [user.id, domain.MAX_OWNED_STORIES],
  );
  await user.createStory();
  const refusal = { ...matchRefusal(domain.MAX_OWNED_STORIES), code: 'story_limit_exceeded' };
  const creation = buildCreate('story', { subjectName: 'Luis' });
  expect(
    await user.push(creation.entityId, creation, buildCreate('memory', { type: 'photo' })),
  ).toMatchObject([refusal, refusal]);
  await expect(
    user.call(domain.archiveImportsApi.createImport, { body: { bytes: 1 } }),
  ).rejects.toMatchObject(refusal);
});

test('a restore cannot exceed the pages of a document', async () => {
  const { storyId, memoryId } = await createMemory('document');
  const [page, ...otherPages] = Array.from({ length: domain.MAX_DOCUMENT_PAGES + 1 }, () =>
    buildFile(memoryId, 'image/png', 1),
  );
  const results = await owner.push(storyId, page, { ...page, operation: 'delete' }, ...otherPages, {
    ...page,
    operation: 'restore',
  });
  expect(results.slice(-2)).toMatchObject([{ status: 200 }, matchRefusal('MAX_DOCUMENT_PAGES')]);
});

test.each([
  ['POST /auth/codes', '150 codes per client address in 3600 s'],
  ['POST /account/email-codes', '150 codes per client address in 3600 s'],
  ['POST /auth/sessions', '300 sign-in attempts per client address in 3600 s'],
  ['PUT /account/email', '300 sign-in attempts per client address in 3600 s'],
  ['POST /invites/accept', '30 invite attempts per user in 3600 s'],
  ['POST /stories/:storyId/invites', '500 invites per user in 86400 s'],
  ['POST /stories/:storyId/answer-links', '200 answer links per user in 86400 s'],
  ['POST /stories/:storyId/question-schedules', '30 question e-mails per user in 86400 s'],
  ['POST /stories/:storyId/exports', '50 exports in 86400 s'],
  ['POST /imports', '20 imports in 86400 s'],
  ['POST /entitlement/purchases', '120 submitted purchases per user in 3600 s'],
  ['POST /feedback', '100 feedback messages per user in 86400 s'],
  ['POST /crash-reports', '100 crash reports per client address in 3600 s'],
  ['GET /places/search', '3000 place lookups in 300 s'],
  ['GET /places/nearest', '3000 place lookups in 300 s'],
])('%s allows %s', async (routeName, expectedText) => {
  const route = routes.find(({ name }) => name === routeName);
  onTestFinished(() => pool.query('DELETE FROM rate_limit'));
  expect((await sendValidRequest(route)).status).not.toBe(429);
  await pool.query('UPDATE rate_limit SET hit_count = $1', [parseInt(expectedText)]);
  expect(await sendValidRequest(route)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    text: expect.stringContaining(expectedText),
  });
});

test("a user's WebSockets are limited, without affecting another user", async () => {
  async function openSocket({ token }) {
    const socket = new WebSocket(
      server.url.replace('http', 'ws') + domain.API_PREFIX + domain.REALTIME_PATH,
    );
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.send(JSON.stringify({ token, hasControlMessages: true }));
    return (await Promise.race([once(socket, 'message'), once(socket, 'close')])).join();
  }
  const { MAX_WEBSOCKETS_PER_USER: maxCount } = domain;
  const outcomes = await Promise.all(
    Array(maxCount + 1)
      .fill(owner)
      .map(openSocket),
  );
  expect(outcomes.filter((outcome) => !outcome.includes('ready'))).toEqual([
    `1013,Limit exceeded: MAX_WEBSOCKETS_PER_USER (${maxCount})`,
  ]);
  expect(await openSocket(story.editor)).toContain('ready');
});
