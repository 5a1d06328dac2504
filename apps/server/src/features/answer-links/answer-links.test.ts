import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { answerLinksApi, API_PREFIX, DAY_MS, erasureApi, membersApi } from '@storytelling/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createPhotoMemory, readFixture } from '../../../test';
import { getAnswerToken } from '../../../test/received-mail';
import { startServerForFile } from '../../../test/server-for-file';
import { createLogger } from '../../logger';
import { MAX_ANSWERS_PER_LINK, MAX_BYTES_PER_LINK } from './add-answer';

const routes = [];
const logLines = [];
const server = await startServerForFile({
  services: {
    logger: createLogger({ LOG_LEVEL: 'trace' }, { write: (line) => logLines.push(line) }),
  },
  configureApp: (app) => app.addHook('onRoute', (route) => void routes.push(route)),
});
let owner, asker, storyId;
beforeEach(async () => {
  server.clock.offsetMs = 0;
  owner = await server.createUser();
  storyId = await owner.createStory();
  asker = await server.createMember(owner, storyId, 'contributor');
});

async function createLink(body = {}, user = asker) {
  const link = await user.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Who taught you to cook?', ...body },
  });
  return { ...link, token: getAnswerToken(link.url) };
}
const getQuestion = ({ token }) => server.call(answerLinksApi.getQuestion, { params: { token } });
const addAnswer = ({ token }, body = { type: 'written', body: 'My aunt' }) =>
  server.call(answerLinksApi.addAnswer, { params: { token }, body });
const listLinks = async (user) =>
  (await user.call(answerLinksApi.listLinks, { params: { storyId } })).links;
const revokeLink = (user, { id }) =>
  user.call(answerLinksApi.revokeLink, { params: { storyId, linkId: id } });
const setAskerRole = (role) =>
  owner.call(membersApi.setMemberRole, { params: { storyId, userId: asker.id }, body: { role } });
const deleteAskerAccount = () =>
  asker.call(erasureApi.deleteAccount, { body: { ownedStories: [], keepContributions: false } });
const listRows = async (name) =>
  (await owner.pull(storyId)).changes
    .filter(({ entity, row }) => entity === name && row)
    .map(({ row }) => row);
const describeRecording = (content) => ({
  type: 'voice',
  file: {
    mime: 'audio/mp4',
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
  },
});

test('opening a link shows only its question and asker, and changes nothing', async () => {
  const link = await createLink();
  const selectRow = () =>
    server.database.db
      .selectFrom('answerLink')
      .selectAll()
      .where('id', '=', link.id)
      .executeTakeFirst();
  const row = await selectRow();
  expect(await getQuestion(link)).toEqual({
    question: 'Who taught you to cook?',
    askerName: 'Marco',
    language: 'en',
    photo: null,
  });
  expect(await selectRow()).toEqual(row);
  expect(row.tokenHash).toEqual(createHash('sha256').update(link.token).digest());
  expect(JSON.stringify(row)).not.toContain(link.token);
});

test("a recording arrives once, after the asker's trial, and outlives their account", async () => {
  server.clock.offsetMs = 29 * DAY_MS;
  const link = await createLink();
  server.clock.offsetMs = 45 * DAY_MS;
  await expect(createLink()).rejects.toMatchObject({ status: 402 });

  const content = readFixture('audio/voice-memo.m4a');
  const answer = describeRecording(content);
  const [{ uploadUrl }] = await Promise.all([addAnswer(link, answer), addAnswer(link, answer)]);
  expect((await fetch(uploadUrl, { method: 'PUT', body: content })).status).toBe(204);
  expect(await addAnswer(link, answer)).toEqual({ uploadUrl: null });
  expect(await listLinks(asker)).toMatchObject([{ answerCount: 1 }]);
  expect(await listRows('memory')).toMatchObject([
    {
      type: 'voice',
      question: link.question,
      narratorName: 'Rosa Alvarez',
      authorId: asker.id,
      isLinkAnswer: true,
    },
  ]);

  await deleteAskerAccount();
  expect(await listRows('memory')).toMatchObject([
    { narratorName: 'Rosa Alvarez', authorId: null },
  ]);
  expect(await listRows('mediaFile')).toMatchObject([answer.file]);
});

test("a prompt is asked in the link's language, and its answer refers to it", async () => {
  const link = await createLink({
    promptId: 'love-without-words',
    language: 'es',
    narratorName: 'Lupe',
  });
  expect((await getQuestion(link)).question).toMatch(/^¿.*Rosa Alvarez/);
  const body = '😀'.repeat(20_000);
  await addAnswer(link, { type: 'written', body });
  expect(await listRows('memory')).toMatchObject([
    { body, promptId: 'love-without-words', question: null, narratorName: 'Lupe' },
  ]);
});

test('a link serves its own photo until that is deleted, and its answers refer to it', async () => {
  const { memoryId } = await createPhotoMemory(owner, storyId);
  const link = await createLink({ photoMemoryId: memoryId });
  const { photo } = await getQuestion(link);
  expect((await (await fetch(photo.url)).blob()).type).toBe('image/jpeg');
  await addAnswer(link);
  expect((await listRows('memory')).at(-1)).toMatchObject({
    body: 'My aunt',
    photoMemoryId: memoryId,
  });

  const otherStoryRequest = {
    params: { storyId: await owner.createStory() },
    body: { question: 'Who?', photoMemoryId: memoryId },
  };
  await expect(owner.call(answerLinksApi.createLink, otherStoryRequest)).rejects.toMatchObject({
    status: 410,
  });

  for (const operation of ['delete', 'purge']) {
    await owner.push(storyId, { entity: 'memory', entityId: memoryId, operation });
    expect((await getQuestion(link)).photo).toBeNull();
    expect((await fetch(photo.url)).status).toBe(404);
  }
  expect(await listRows('memory')).toMatchObject([{ body: 'My aunt', photoMemoryId: null }]);
});

test.each([
  ['30 days', () => (server.clock.offsetMs = 30 * DAY_MS)],
  ['the asker revokes it', (link) => revokeLink(asker, link)],
  ['the owner revokes it', (link) => revokeLink(owner, link)],
  ['the asker was a viewer', () => setAskerRole('viewer').then(() => setAskerRole('editor'))],
  [
    'the asker is removed',
    () => owner.call(membersApi.removeMember, { params: { storyId, userId: asker.id } }),
  ],
  ["the asker's account is deleted", deleteAskerAccount],
  [
    'the story is deleted',
    () =>
      owner.call(erasureApi.deleteStory, {
        params: { storyId },
        body: { subjectName: 'Rosa Alvarez' },
      }),
  ],
])(
  'a link is invalid, and no answer waits for its file, after %s',
  async (_name, invalidateLink) => {
    const link = await createLink();
    await addAnswer(link, describeRecording(Buffer.from('never uploaded')));
    await invalidateLink(link);
    await expect(getQuestion(link)).rejects.toMatchObject({ code: 'link_invalid' });
    await expect(addAnswer(link)).rejects.toMatchObject({ code: 'link_invalid' });

    await server.runJob('purge_expired_answer_links');
    const memories = server.database.db
      .selectFrom('memory')
      .select('id')
      .where('storyId', '=', storyId);
    expect(await memories.execute()).toEqual([]);
  },
);

test('revoking keeps an answer that arrived, and what members added to one that did not', async () => {
  const link = await createLink();
  const content = readFixture('audio/voice-memo.m4a');
  const { uploadUrl } = await addAnswer(link, { ...describeRecording(content), title: 'uploaded' });
  await fetch(uploadUrl, { method: 'PUT', body: content });
  for (const title of ['commented', 'edited', 'empty'])
    await addAnswer(link, { ...describeRecording(Buffer.from(title)), title });
  const memories = await listRows('memory');
  const getId = (title) => memories.find((memory) => memory.title === title).id;
  await owner.createRow(storyId, 'comment', { memoryId: getId('commented'), body: 'I was there' });
  await owner.push(storyId, {
    entity: 'memory',
    entityId: getId('edited'),
    operation: 'update',
    fields: { transcript: 'Told by phone' },
  });

  await revokeLink(owner, link);
  expect((await listRows('memory')).map(({ title }) => title).sort()).toEqual([
    'commented',
    'edited',
    'uploaded',
  ]);
  expect(await listRows('mediaFile')).toMatchObject([{ memoryId: getId('uploaded') }]);
});

test('an upload fails if its link is revoked just after its last byte', async () => {
  const link = await createLink();
  const content = readFixture('audio/voice-memo.m4a');
  const { uploadUrl } = await addAnswer(link, describeRecording(content));
  const { mediaStorage } = server.services;
  const putObject = mediaStorage.putObject.bind(mediaStorage);
  const spy = vi.spyOn(mediaStorage, 'putObject').mockImplementation(async (key, chunks) => {
    await putObject(key, chunks);
    if (key.includes(storyId)) await revokeLink(owner, link);
  });
  const { status } = await fetch(uploadUrl, { method: 'PUT', body: content });
  spy.mockRestore();
  expect(status).toBe(410);
});

test('only the asker and the owner see and revoke a link, and a viewer creates none', async () => {
  const link = await createLink();
  const editor = await server.createMember(owner, storyId, 'editor');
  await expect(revokeLink(editor, link)).rejects.toMatchObject({ status: 404 });
  expect(await listLinks(editor)).toEqual([]);
  expect(await listLinks(asker)).toMatchObject([{ id: link.id, url: link.url }]);
  expect(await listLinks(owner)).toMatchObject([{ id: link.id, url: null }]);
  await setAskerRole('viewer');
  await expect(createLink()).rejects.toMatchObject({ status: 403 });
});

test('a refused answer stores nothing', async () => {
  const link = await createLink();
  const { file } = describeRecording(Buffer.from('audio'));
  await expect(addAnswer(link, { type: 'photo', file })).rejects.toMatchObject({ code: 'invalid' });
  await expect(
    addAnswer(link, { type: 'voice', file: { ...file, bytes: MAX_BYTES_PER_LINK + 1 } }),
  ).rejects.toMatchObject({ code: 'limit_exceeded' });
  expect(await listRows('memory')).toEqual([]);

  await server.database.db
    .updateTable('answerLink')
    .set({ answerCount: MAX_ANSWERS_PER_LINK - 1 })
    .where('id', '=', link.id)
    .execute();
  await addAnswer(link);
  await addAnswer(link);
  await expect(addAnswer(link, { type: 'written', body: 'More' })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
  expect(await listRows('memory')).toHaveLength(1);
});

test('a retry reports that the file was rejected', async () => {
  const link = await createLink();
  const content = Buffer.from('<html></html>');
  const { uploadUrl } = await addAnswer(link, describeRecording(content));
  await fetch(uploadUrl, { method: 'PUT', body: content });
  await expect(addAnswer(link, describeRecording(content))).rejects.toMatchObject({ status: 415 });
});

test('a token opens no other registered route, and never reaches the log', async () => {
  const { memoryId, mediaId } = await createPhotoMemory(owner, storyId, {
    title: 'Private caption',
  });
  const link = await createLink({}, owner);
  const { token } = link;
  const values = { storyId, memoryId, mediaId, linkId: link.id, userId: owner.id };
  const tokenRoutes = [];

  const sendRequest = async (method, url, credential) => {
    const path = url.replace(/:(\w+)/g, (_match, name) => values[name] ?? credential);
    const fields = { token: credential, code: credential, signature: credential, userId: owner.id };
    const hasBody = method !== 'GET';
    const response = await fetch(`${server.url}${path}?${new URLSearchParams(fields)}`, {
      method,
      headers: {
        authorization: `Bearer ${credential}`,
        ...(hasBody && { 'content-type': 'application/json' }),
      },
      body: hasBody
        ? JSON.stringify({ ...fields, email: owner.email, type: 'written', body: 'Text' })
        : undefined,
    });
    expect(await response.text(), url).not.toMatch(/Private caption|Rosa Alvarez|@example\.test/);
    return response.status;
  };
  for (const { method: methods, url, config } of routes.filter(({ url }) =>
    url.startsWith(API_PREFIX),
  )) {
    for (const method of [methods].flat().filter((name) => name !== 'HEAD')) {
      const status = await sendRequest(method, url, token);
      if (config?.access !== 'public') expect(status, url).toBe(401);
      else if (status !== (await sendRequest(method, url, 'f'.repeat(token.length))))
        tokenRoutes.push(`${method} ${url}`);
    }
  }
  expect(tokenRoutes).toEqual([
    'GET /api/v1/answer-links/:token',
    'GET /api/v1/answer-links/:token/photo',
    'POST /api/v1/answer-links/:token/answers',
  ]);

  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${API_PREFIX}/realtime`);
  const socketMessages = [];
  socket.on('message', (message) => socketMessages.push(message));
  socket.on('open', () => socket.send(JSON.stringify({ token })));
  await once(socket, 'close');
  expect(socketMessages).toEqual([]);

  expect((await fetch(link.url)).headers.get('referrer-policy')).toBe('no-referrer');
  expect(logLines.join()).toContain('/answer-links/:token');
  expect(logLines.join()).not.toContain(token);
});
