import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyRowChanges, createRowMaps } from '../replica/row-maps';
import * as selectors from '.';

const DEFAULT_FIELDS = {
  memory: {
    type: 'photo',
    date: null,
    albumId: null,
    placeId: null,
    promptId: null,
    creditName: null,
  },
  membership: { removedAt: null },
};

/** Each change is `[entity, id, fields]`, where null `fields` delete the row. */
function applyChanges(view, changes) {
  const rowChanges = changes.map(([entity, id, fields]) => ({
    entity,
    id,
    row: fields && { id, authorId: 'ana', createdAt: id, ...DEFAULT_FIELDS[entity], ...fields },
  }));
  return { ...view, tables: applyRowChanges(view.tables, rowChanges) };
}

function createView(changes = []) {
  const actor = { userId: 'ana', role: 'owner' };
  return applyChanges({ actor, tables: createRowMaps(() => []) }, changes);
}

const listIds = (rows) => rows.map((row) => row.id);
const describeTimeline = (view) =>
  selectors
    .selectTimeline(view)
    .map((item) =>
      [item.event?.id ?? item.date ?? item.kind, ...listIds(item.memories ?? [])].join(' '),
    );

const STORY_ROWS = [
  ['event', 'wedding', { date: '1968-01-01' }],
  ['event', 'move', { date: '1974-01-01' }],
  ['memory', 'm1', { type: 'quote' }],
  ['memory', 'm2', { date: '1969-05-01' }],
  ['memory', 'm3', { date: '1973-01-01', albumId: 'a1' }],
  ['memory', 'm4', { date: '1971-01-01', albumId: 'a1', authorId: 'ben' }],
  ['memory', 'm5', { type: 'written', promptId: 'p1', authorId: 'ben' }],
  ['album', 'a1', {}],
  ['eventMemory', 'l1', { eventId: 'wedding', memoryId: 'm1' }],
  ['eventMemory', 'l2', { eventId: 'wedding', memoryId: 'm1' }],
  ['eventMemory', 'l3', { eventId: 'wedding', memoryId: 'missing' }],
  ['eventMemory', 'l4', { eventId: 'missing', memoryId: 'm2' }],
];

describe('the timeline', () => {
  test('groups dated memories between events and decades, and ends with the undated ones', () => {
    expect(describeTimeline(createView(STORY_ROWS))).toEqual([
      '1960-01-01',
      'wedding m1',
      'group m2',
      '1970-01-01',
      'group m4 m3',
      'move',
      'undated m5',
    ]);
  });

  test('keeps the memories of a deleted event', () => {
    const view = applyChanges(createView(STORY_ROWS), [['event', 'wedding', null]]);
    expect(describeTimeline(view).at(-1)).toBe('undated m1 m5');
  });

  test('replaces only the item that holds a changed memory', () => {
    const view = createView(STORY_ROWS);
    const before = selectors.selectTimeline(view);
    const after = selectors.selectTimeline(
      applyChanges(view, [['memory', 'm2', { date: '1969-06-01' }]]),
    );
    expect(after.filter((item) => !before.includes(item)).map((item) => item.key)).toEqual([
      'group:wedding',
    ]);
  });
});

test('links are deduplicated, and hidden while a parent is missing', () => {
  const view = createView(STORY_ROWS);
  expect(listIds(selectors.selectEventMemories(view, 'wedding'))).toEqual(['m1']);
  expect(listIds(selectors.selectMemoryEvents(view, 'm1'))).toEqual(['wedding']);
  expect(listIds(selectors.listLinks(view, 'wedding', 'm1'))).toEqual(['l1', 'l2']);
  expect(selectors.selectEventMemories(view, 'missing')).toEqual([]);
  expect(selectors.selectMemoryEvents(view, 'missing')).toEqual([]);
  expect(selectors.selectMemoryEvents(view, 'm2')).toEqual([]);
});

test('files are in page order, and files and comments vanish with their memory', () => {
  const view = createView([
    ['memory', 'm1', {}],
    ['mediaFile', 'f1', { memoryId: 'm1', pageIndex: 1 }],
    ['mediaFile', 'f2', { memoryId: 'm1', pageIndex: 0 }],
    ['comment', 'c1', { memoryId: 'm1' }],
  ]);
  expect(listIds(selectors.selectMemoryFiles(view, 'm1'))).toEqual(['f2', 'f1']);
  expect(listIds(selectors.selectComments(view, 'm1'))).toEqual(['c1']);
  const emptiedView = applyChanges(view, [['memory', 'm1', null]]);
  expect(selectors.selectMemoryFiles(emptiedView, 'm1')).toEqual([]);
  expect(selectors.selectComments(emptiedView, 'm1')).toEqual([]);
});

test('a dangling albumId or placeId counts as none', () => {
  const view = applyChanges(createView(STORY_ROWS), [['album', 'a1', null]]);
  expect(selectors.selectMemoryAlbum(view, view.tables.memory.get('m3'))).toBeNull();
  expect(selectors.selectAlbumPhotos(view, 'a1')).toEqual([]);
  expect(selectors.selectPlace(view, { placeId: 'missing' })).toBeNull();
});

test('an author is named by creditName first, and keeps their name after leaving', () => {
  const view = createView([
    ['membership', 'r1', { userId: 'ben', role: 'editor', displayName: 'Ben', removedAt: '2027' }],
    ['membership', 'r2', { userId: 'eva', role: 'viewer', displayName: 'Eva' }],
    ['membership', 'r3', { userId: 'ana', role: 'owner', displayName: 'Ana' }],
  ]);
  expect(selectors.selectAuthorName(view, { authorId: 'ana', creditName: 'Rosa' })).toBe('Rosa');
  expect(selectors.selectAuthorName(view, { authorId: 'ben' })).toBe('Ben');
  expect(selectors.selectAuthorName(view, { authorId: null })).toBeNull();
  expect(listIds(selectors.selectActiveMembers(view))).toEqual(['r3', 'r2']);
});

test('the feed is newest first and filters by type and author', () => {
  const view = createView(STORY_ROWS);
  const authorKey = selectors
    .selectFeedAuthors(view)
    .find(({ authorId }) => authorId === 'ben').key;
  expect(listIds(selectors.selectFeed(view))).toEqual(['m5', 'm4', 'm3', 'm2', 'm1']);
  expect(listIds(selectors.selectFeed(view, { authorKey }))).toEqual(['m5', 'm4']);
  expect(listIds(selectors.selectFeed(view, { authorKey, type: 'photo' }))).toEqual(['m4']);
});

test('a prompt is answered by a mark or by a live memory', () => {
  const view = createView([...STORY_ROWS, ['promptAnswer', 'pa1', { promptId: 'p2' }]]);
  expect(selectors.selectAnsweredPrompts(view).get('p1').memories).toHaveLength(1);
  const prompts = selectors.selectAnsweredPrompts(applyChanges(view, [['memory', 'm5', null]]));
  expect([...prompts.keys()]).toEqual(['p2']);
});

const SELECTIONS = [
  selectors.selectTimeline,
  selectors.selectFeed,
  selectors.selectFeedAuthors,
  selectors.selectAlbums,
  selectors.selectAnsweredPrompts,
  (view) => selectors.selectFeed(view, { type: 'quote' }),
  (view) => selectors.selectMemoryEvents(view, 'm1'),
  (view) => selectors.selectEventMemories(view, 'wedding'),
];

test('a new photo changes the identity of only the timeline and the unfiltered feed', () => {
  const view = createView(STORY_ROWS);
  const before = SELECTIONS.map((select) => select(view));
  const changedView = applyChanges(view, [['memory', 'm6', {}]]);
  expect(SELECTIONS.filter((select, index) => select(changedView) !== before[index])).toEqual([
    selectors.selectTimeline,
    selectors.selectFeed,
  ]);
});

test('patched results equal those computed from scratch', () => {
  const memoryId = fc.constantFrom('m1', 'm2', 'm3', 'm4', 'm5', 'm6');
  const eventId = fc.constantFrom('wedding', 'move');
  const date = fc.constantFrom('1959-01-01', '1968-01-01', '1968-06-01', '1974-01-01');
  const memoryFields = fc.record({
    date: fc.option(date),
    type: fc.constantFrom('photo', 'quote'),
    albumId: fc.constantFrom('a1', null),
    promptId: fc.constantFrom('p1', null),
    authorId: fc.constantFrom('ana', 'ben', null),
  });
  const createChange = (entity, id, fields) => fc.tuple(fc.constant(entity), id, fc.option(fields));
  const change = fc.oneof(
    createChange('memory', memoryId, memoryFields),
    createChange('event', eventId, fc.record({ date })),
    createChange(
      'eventMemory',
      fc.constantFrom('l1', 'l2', 'l3'),
      fc.record({ eventId, memoryId }),
    ),
  );
  const property = fc.property(fc.array(fc.array(change)), (batches) => {
    let view = createView(STORY_ROWS);
    for (const batch of batches) {
      view = applyChanges(view, batch);
      const uncachedView = { ...view, actor: { ...view.actor } };
      for (const select of SELECTIONS) expect(select(view)).toEqual(select(uncachedView));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
