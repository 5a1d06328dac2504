import { randomUUID } from 'node:crypto';
import { authApi, membersApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { addContent, listCredentialUrls, populateStory } from '../../test/privacy/populate-story';
import { startServerWithRoutes } from '../../test/privacy/routes';
import { dumpRows, filterLines } from '../../test/privacy/stored-data';
import { buildValidRequests, serializeRequest } from '../../test/privacy/valid-requests';
import { waitUntilQueueIsIdle } from '../../test/job-queue';

const REASONS_BY_PUBLIC_ROUTE = {
  'GET /': "The web app's document holds no data",
  'GET /index.html': "The web app's files hold no data",
  'GET /.well-known/apple-app-site-association': 'iOS verifies app links with it',
  'GET /.well-known/assetlinks.json': 'Android verifies app links with it',
  'GET /openapi.json': 'It describes the API and holds no data',
  'GET /health': 'Load balancers call it',
  'POST /auth/codes': 'It starts a sign-in',
  'POST /auth/sessions': 'The e-mailed code is the credential',
  'POST /crash-reports': 'The app can crash before sign-in, and a report holds no free text',
  'GET /realtime': 'The first WebSocket message holds the session token',
  'GET /map/styles': 'It returns settings that the content security policy shows too',
  'GET /map/shapes/:zoom/:x/:y': 'Open data, which the map requests without a session',
  'GET /map/labels/:zoom/:x/:y': 'Open data, which the map requests without a session',
  'GET /map/glyphs/:fontstack/:range': 'An open font, which the map requests without a session',
  'GET /media/:storyId/:mediaId/:fileName': 'The URL is signed for a current member',
  'PUT /media/:storyId/:mediaId/:contentId': "The URL is signed for the file's author",
  'GET /export-files/:storyId/:exportId': "The URL is signed for the export's requester",
  'PUT /import-parts/:importId': 'The URL is signed for the importing user',
  'GET /answer-links/:token': 'The token is the credential of a narrator without an account',
  'GET /answer-links/:token/photo': 'The token gives access to the one photo that it asks about',
  'POST /answer-links/:token/answers': 'The token allows answers to its one question',
  'GET /unsubscribe/digest/:subscriberId/:signature': 'The URL is signed, and only shows a form',
  'POST /unsubscribe/digest/:subscriberId/:signature': 'The URL is signed (RFC 8058)',
  'GET /unsubscribe/questions/:subscriberId/:signature': 'The URL is signed, and only shows a form',
  'POST /unsubscribe/questions/:subscriberId/:signature': 'The URL is signed (RFC 8058)',
  'POST /store-notifications/app-store': 'Apple signs the payload',
  'POST /store-notifications/google-play': 'Google signs the bearer token',
};
const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const { server, routes, sendRequest } = await startServerWithRoutes();
const [story, otherStory] = await Promise.all([populateStory(server), populateStory(server)]);
const { owner, storyId } = story;

const removedMember = otherStory.editor;
await owner.addMember(storyId, removedMember, 'editor');
const removedMemberIds = (await addContent(removedMember, storyId)).ids;
await owner.call(membersApi.removeMember, { params: { storyId, userId: removedMember.id } });
await waitUntilQueueIsIdle(server.database);

const buildRequests = (route, values) =>
  buildValidRequests(route, values).map((parts) => serializeRequest(route, parts));
const hasAnyId = (route, ids) =>
  filterLines([JSON.stringify(buildRequests(route, story.values))], Object.values(ids)).length > 0;
const dumpStoryRows = async () => filterLines(await dumpRows(server), [storyId, owner.id]);

/** Resolves to all that the caller can observe, without the values that differ in every response. */
async function observeResponses(route, ids, token) {
  const responses = [];
  for (const request of buildRequests(route, { ...story.values, ...ids })) {
    const { headers, ...response } = await sendRequest(route.method, request, token);
    responses.push({ ...response, headers: { ...headers, date: null } });
  }
  return JSON.stringify(responses, null, 1).replace(ID_PATTERN, '<id>');
}

test('only the listed routes are public', () => {
  const names = routes
    .filter(({ isPublic }) => isPublic)
    .map(({ name }) => name.replace(/^HEAD/, 'GET'));
  expect([...new Set(names)].sort()).toEqual(Object.keys(REASONS_BY_PUBLIC_ROUTE).sort());
});

test('every other route answers 401 without a session, and after sign-out', async () => {
  const signedOutOwner = await server.createUser(owner.displayName, owner.email);
  await signedOutOwner.call(authApi.deleteCurrentSession, {});
  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    const [request] = buildRequests(route, story.values);
    for (const token of [undefined, signedOutOwner.token]) {
      expect((await sendRequest(route.method, request, token)).status, route.name).toBe(401);
    }
  }
});

test.each([
  { caller: 'a caller without a session', token: undefined },
  { caller: 'a non-member', token: otherStory.owner.token },
  { caller: 'a removed member', token: removedMember.token, ownRowIds: removedMemberIds },
  {
    caller: 'the owner of another story',
    token: otherStory.owner.token,
    scope: { storyId: otherStory.storyId },
  },
])(
  "the story's ids give $caller what random ids give, and change nothing",
  async ({ token, ownRowIds, scope = {} }) => {
    const foreignEntries = Object.entries(story.ids).filter(([name]) => !(name in scope));
    const randomIds = Object.fromEntries(foreignEntries.map(([name]) => [name, randomUUID()]));
    const routesWithIds = routes.filter((route) =>
      hasAnyId(route, Object.fromEntries(foreignEntries)),
    );
    const expectedRows = await dumpStoryRows();

    expect(routesWithIds.length).toBeGreaterThan(15);
    for (const route of routesWithIds) {
      const actual = await observeResponses(route, { ...ownRowIds, ...scope }, token);
      expect(actual, route.name).toBe(
        await observeResponses(route, { ...randomIds, ...scope }, token),
      );
      expect(actual, route.name).not.toContain('marker');
    }
    expect(await dumpStoryRows()).toEqual(expectedRows);
  },
);

test('the same requests succeed for the owner', async () => {
  const sessionRoutes = routes.filter((route) => !route.isPublic && hasAnyId(route, story.ids));
  for (const route of sessionRoutes) {
    const isDestructive = ['DELETE', 'PUT'].includes(route.method);
    const fixture = isDestructive ? await populateStory(server) : story;
    for (const request of buildRequests(route, fixture.values)) {
      const { status, text } = await sendRequest(route.method, request, fixture.owner.token);
      expect(status, `${route.name} ${text}`).toBeLessThan(300);
    }
  }
});

test("a member's signed URLs and answer links stop working on removal", async () => {
  const fixture = await populateStory(server);
  const params = { storyId: fixture.storyId, userId: fixture.owner.id };
  const storyUrls = (await listCredentialUrls(server, fixture)).filter(
    ({ method, url }) => method === 'GET' && !url.includes('/unsubscribe/'),
  );
  const listSuccesses = () =>
    Promise.all(storyUrls.map(async ({ url }) => (await fetch(url, { method: 'HEAD' })).ok));
  expect(new Set(await listSuccesses())).toEqual(new Set([true]));
  await fixture.owner.call(membersApi.transferOwnership, {
    params,
    body: { userId: fixture.editor.id },
  });
  await fixture.editor.call(membersApi.removeMember, { params });
  expect(new Set(await listSuccesses())).toEqual(new Set([false]));
});

test("no route shows a member another member's address, or an address that they entered", async () => {
  const fixture = await populateStory(server);
  for (const route of routes.filter(({ method, isPublic }) => method === 'GET' && !isPublic)) {
    const [request] = buildRequests(route, fixture.values);
    const { text } = await sendRequest('GET', request, fixture.editor.token);
    expect(filterLines([text], [fixture.owner.email, fixture.recipientEmail]), route.name).toEqual(
      [],
    );
  }
});
