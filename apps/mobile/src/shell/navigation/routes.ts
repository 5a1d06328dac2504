import { createId } from '@storytelling/client';
import type { EventCategory, MemoryType } from '@storytelling/domain';

type Query = Readonly<Record<string, string | null | undefined>>;

export function appendQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function defineStoryPath<Q extends Query = Query>(suffix: string) {
  return (storyId: string, query?: Q) => appendQuery(`/stories/${storyId}${suffix}`, query);
}

function defineItemPath(collection: string, suffix = '') {
  return (storyId: string, itemId: string) =>
    `/stories/${storyId}/${collection}/${itemId}${suffix}`;
}

/** The value of `autoRecord`. It differs per launch, so no outside link can start the microphone. */
export const AUTO_RECORD_TOKEN = createId();

/** The path of every screen, for `router.push` and its like. */
export const routes = {
  stories: '/',
  signIn: '/sign-in',
  signInAndOpen: (path: string) => appendQuery('/sign-in', { next: path }),
  join: '/join',
  joinWithCode: (code: string) => `/join/${code}`,
  settings: '/settings',
  settingsPage: (page: string) => `/settings/${page}`,
  paywall: '/paywall',
  notSaved: '/not-saved',
  answer: (token: string) => `/answer/${token}`,
  newStory: '/stories/new',
  importArchive: '/import-archive',

  timeline: defineStoryPath(''),
  memories: defineStoryPath('/memories'),
  albums: defineStoryPath('/albums'),
  map: defineStoryPath('/map'),
  prompts: defineStoryPath('/prompts'),

  newMemory: defineStoryPath<{
    type: MemoryType;
    eventId?: string;
    promptId?: string;
    albumId?: string;
    autoRecord?: string;
  }>('/memories/new'),
  memory: defineItemPath('memories'),
  editMemory: defineItemPath('memories', '/edit'),
  newEvent: defineStoryPath<{ category?: EventCategory }>('/events/new'),
  event: defineItemPath('events'),
  editEvent: defineItemPath('events', '/edit'),
  album: defineItemPath('albums'),
  members: defineStoryPath<{ action?: 'invite' }>('/members'),
  storySettings: defineStoryPath('/settings'),
  editStory: defineStoryPath('/edit'),
  search: defineStoryPath('/search'),
  deleted: defineStoryPath('/deleted'),
  import: defineStoryPath('/import'),
  familyTree: defineStoryPath('/family-tree'),
  export: defineStoryPath('/export'),
  book: defineStoryPath('/book'),
  ask: defineStoryPath<{ promptId?: string; memoryId?: string }>('/ask'),
  sentQuestions: defineStoryPath('/sent-questions'),
  newSchedule: defineStoryPath('/weekly-questions/new'),
  schedule: defineItemPath('weekly-questions'),
  editSchedule: defineItemPath('weekly-questions', '/edit'),
} as const;
