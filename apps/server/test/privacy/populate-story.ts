import { randomBytes, randomUUID } from 'node:crypto';
import {
  answerLinksApi,
  API_PREFIX,
  archiveImportsApi,
  authApi,
  DAY_MS,
  entitlementsApi,
  exportsApi,
  feedbackApi,
  membersApi,
  weeklyQuestionsApi,
} from '@storytelling/domain';
import { listPrompts } from '@storytelling/domain/prompts';
import { getSubscriberId, questionList } from '../../src/features/answer-links/recipients';
import { digestList } from '../../src/features/digest/digest-mail';
import { createUnsubscribeUrl } from '../../src/features/mail';
import { waitForExport } from '../test-exports';
import { declareFile, getDownloadUrl, readFixture, waitUntilReady } from '../test-media';
import type { TestServer } from '../test-server';

const photo = readFixture('photos/orientation-1.jpg');
const promptId = listPrompts()[0].id;

/** Creates a user whose name, address and every text and file hold their unique `marker`. */
export async function createMarkedUser(server: TestServer) {
  const marker = `marker${randomBytes(6).toString('hex')}`;
  return { ...(await server.createUser(marker, `${marker}@example.test`)), marker };
}
type MarkedUser = Awaited<ReturnType<typeof createMarkedUser>>;

/** Adds one of everything that an editor can add to a story. */
export async function addContent(user: MarkedUser, storyId: string, text = user.marker) {
  const params = { storyId };
  const [albumId, placeId, memoryId, eventId] = Array.from({ length: 4 }, () => randomUUID());
  const results = await user.push(
    storyId,
    ...[
      { entity: 'album', entityId: albumId, fields: { name: text } },
      { entity: 'place', entityId: placeId, fields: { label: text, lat: 1, lng: 2 } },
      {
        entity: 'memory',
        entityId: memoryId,
        fields: { type: 'photo', title: `First ${text}`, albumId, placeId },
      },
      { entity: 'memory', entityId: memoryId, operation: 'update', fields: { title: text } },
      {
        entity: 'event',
        entityId: eventId,
        fields: { title: text, category: 'move', date: '1968-01-01' },
      },
      { entity: 'eventMemory', fields: { eventId, memoryId } },
      { entity: 'comment', fields: { memoryId, body: text } },
      { entity: 'promptAnswer', fields: { promptId: text } },
    ].map((mutation) => ({ entityId: randomUUID(), operation: 'create', ...mutation })),
  );
  const rejection = results.find(({ status }) => status !== 200);
  if (rejection) throw new Error(`A mutation answered ${rejection.status}: ${rejection.detail}`);
  const content = Buffer.concat([photo, Buffer.from(text)]);
  const { mediaId, url: uploadUrl } = await declareFile(
    user,
    storyId,
    memoryId,
    content,
    'image/jpeg',
  );
  await fetch(uploadUrl, { method: 'PUT', body: content });
  await waitUntilReady(user, storyId, mediaId);

  const recipientEmail = `${user.marker}-recipient@example.test`;
  const link = await user.call(answerLinksApi.createLink, {
    params,
    body: { question: user.marker, photoMemoryId: memoryId, recipientEmail },
  });
  const schedule = await user.call(weeklyQuestionsApi.createSchedule, {
    params,
    body: {
      recipientEmail,
      recipientName: user.marker,
      isForRelative: false,
      weekday: 0,
      timeZone: 'UTC',
      language: 'en',
    },
  });
  const storyExport = await user.call(exportsApi.createExport, { params, body: { format: 'zip' } });
  return {
    ids: {
      albumId,
      placeId,
      memoryId,
      eventId,
      mediaId,
      linkId: link.id,
      scheduleId: schedule.id,
      exportId: storyExport.id,
    },
    uploadUrl,
    recipientEmail,
    linkToken: link.url.split('/').at(-1),
  };
}

/** Adds one of everything that belongs to an account and to no story. */
export async function addAccountData(user: MarkedUser) {
  const { marker } = user;
  await user.call(feedbackApi.sendFeedback, {
    body: { category: 'idea', message: marker, appVersion: '1' },
  });
  const purchaseToken = `fake:${user.id}:${Date.now() + 30 * DAY_MS}`;
  await user.call(entitlementsApi.submitPurchase, {
    body: { store: 'googlePlay', token: purchaseToken },
  });
  const { id: importId, uploadUrl } = await user.call(archiveImportsApi.createImport, {
    body: { bytes: marker.length },
  });
  const partUrl = `${uploadUrl}&partIndex=0`;
  await fetch(partUrl, { method: 'PUT', body: marker });
  const { sessions } = await user.call(authApi.listSessions, {});
  return { ids: { importId, sessionId: sessions[0].id }, partUrl, purchaseToken };
}

/** Creates a story with an owner and an editor. `ids` and `values` are keyed by request property. */
export async function populateStory(server: TestServer) {
  const [owner, editor] = await Promise.all([createMarkedUser(server), createMarkedUser(server)]);
  const storyId = await owner.createStory({ subjectName: owner.marker });
  await owner.addMember(storyId, editor, 'editor');
  const [content, account, invite] = await Promise.all([
    addContent(owner, storyId),
    addAccountData(owner),
    owner.call(membersApi.createInvite, { params: { storyId }, body: { role: 'viewer' } }),
  ]);
  const { memoryId, mediaId } = content.ids;
  const ids = {
    ...content.ids,
    ...account.ids,
    storyId,
    inviteId: invite.id,
    userId: editor.id,
    newOwnerId: editor.id,
    entityId: memoryId,
    excludedIds: memoryId,
    photoMemoryId: memoryId,
    mediaIds: mediaId,
    coverMediaId: mediaId,
  };
  const values = {
    ...ids,
    subjectName: owner.marker,
    promptId,
    orderedPromptIds: promptId,
    skippedPromptId: promptId,
    id: randomUUID(),
    entity: 'memory',
    operation: 'update',
    fields: { title: 'Edited' },
    updatedAt: new Date().toISOString(),
  };
  return { ...content, ...account, owner, editor, storyId, ids, values, inviteCode: invite.code };
}

/** Resolves to a working URL for each route whose URL is its credential. */
export async function listCredentialUrls(
  server: TestServer,
  story: Awaited<ReturnType<typeof populateStory>>,
) {
  const { config } = server.services;
  const { owner, storyId, ids } = story;
  const linkUrl = `${server.url}${API_PREFIX}/answer-links/${story.linkToken}`;
  const unsubscribeUrls = [
    createUnsubscribeUrl(config, questionList, getSubscriberId(story), 'en'),
    createUnsubscribeUrl(config, digestList, owner.id, 'en'),
  ];
  const urlsByMethod = {
    GET: [
      await getDownloadUrl(owner, storyId, ids.mediaId),
      (await waitForExport(owner, storyId, ids.exportId)).url,
      linkUrl,
      `${linkUrl}/photo`,
      ...unsubscribeUrls,
    ],
    PUT: [story.uploadUrl, story.partUrl],
    POST: [`${linkUrl}/answers`, ...unsubscribeUrls],
  };
  return Object.entries(urlsByMethod).flatMap(([method, urls]) =>
    urls.map((url) => ({ method, url })),
  );
}
