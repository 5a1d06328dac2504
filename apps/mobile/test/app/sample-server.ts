import { createId } from '@storytelling/client';
import { API_PREFIX, toTimestamp, type Role, type User } from '@storytelling/domain';
import { createSampleChanges, SAMPLE_IDS } from './sample-story';

/** A `fetch` that serves sign-in and the sample story. Every other request gets no response. */
export function createSampleFetch(role: Role, userFields: Partial<User>) {
  const timestamp = toTimestamp(Date.now());
  const epoch = createId();
  const user = {
    id: createId(),
    email: 'elena@example.test',
    displayName: 'Elena',
    language: 'en',
    isDigestEnabled: true,
    createdAt: timestamp,
    trialStartedAt: timestamp,
    entitlementActiveUntil: null,
    ...userFields,
  };
  const changes = createSampleChanges(user.id, role);
  const sequence = changes.length;
  const memberships = [{ storyId: SAMPLE_IDS.story, role, headSequence: sequence }];
  const bodyByPath = {
    '/auth/sessions': { token: createId(), user, sessions: [] },
    '/account': { user, memberships, removedStoryIds: [], serverTime: timestamp, epoch },
    '/answer-links/sample': { question: 'Why?', askerName: 'Elena', language: 'en', photo: null },
    '/imports': { imports: [] },
    [`/stories/${SAMPLE_IDS.story}/deleted-items`]: { items: [] },
    [`/stories/${SAMPLE_IDS.story}/exports`]: { exports: [] },
    [`/stories/${SAMPLE_IDS.story}/question-schedules`]: {
      schedules: [
        {
          id: SAMPLE_IDS.schedule,
          senderId: user.id,
          recipientName: 'Rosa',
          recipientEmail: null,
          isForRelative: false,
          weekday: 0,
          timeZone: 'America/Chicago',
          language: 'es',
          status: 'active',
          nextSendAt: timestamp,
          upcomingQuestions: [{ promptId: 'love-song', text: '¿Qué canción?' }],
        },
      ],
    },
    [`/stories/${SAMPLE_IDS.story}/changes`]: {
      changes,
      cursor: 'head',
      hasMore: false,
      sequence,
      epoch,
    },
  };

  return async (url: string) => {
    const body = bodyByPath[new URL(url).pathname.slice(API_PREFIX.length)];
    if (!body) throw new TypeError(`The sample server has no response for ${url}`);
    return { status: 200, text: async () => JSON.stringify(body) };
  };
}
