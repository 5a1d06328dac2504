import { describe, expect, test } from 'vitest';
import { applyRowChanges, createRowMaps } from '../replica/row-maps';
import { createSearchIndex, describeMatch } from '.';

const STORY_ROWS = [
  ['membership', 'member', { userId: 'elena', displayName: 'Elena Ruiz' }],
  ['place', 'town', { label: 'Łódź', address: 'Łódź, Poland' }],
  ['event', 'wedding', { title: 'Wedding', date: '1968-06-15', placeId: 'town' }],
  [
    'event',
    'move',
    { title: 'Move', description: 'By train from Guadalajara', date: '1960-01-01' },
  ],
  ['memory', 'cake', { title: 'The cake', body: "Baked for the wedding at O'Brien's" }],
  ['memory', 'photo', { title: 'Großmutter Käthe', authorId: 'elena' }],
  ['memory', 'quote', { body: 'No doubts', quoteSpeaker: 'Tío José', quoteContext: 'At dinner' }],
  ['memory', 'voice', { transcript: 'One suitcase', narratorName: 'Rosa', promptId: 'kitchen' }],
  ['memory', 'answer', { question: 'Who taught you to swim?' }],
  ['memory', 'chinese', { body: '奶奶1950年在北京大学教书' }],
  ['memory', 'arabic', { body: 'ذهب أَحْمَد إلى المدرسة بالقاهرة' }],
  ['comment', 'remark', { memoryId: 'photo', body: 'Her favourite hat' }],
];

/** Each clock reading takes 1 ms. A change is `[entity, id, fields]`; null `fields` delete. */
function createFixture(rows = STORY_ROWS) {
  const tasks = [];
  let time = 0;
  let view = { actor: {}, tables: createRowMaps(() => []) };
  const index = createSearchIndex(
    { clock: { now: () => time++ }, scheduler: { schedule: (task) => tasks.push(task) } },
    () => 'What did the kitchen smell like?',
  );
  const applyChanges = (changes) => {
    const rowChanges = changes.map(([entity, id, fields]) => {
      const defaults = { id, createdAt: id, authorId: null, date: null, placeId: null };
      return {
        entity,
        id,
        row: fields && { ...defaults, ...(entity === 'memory' && { type: 'written' }), ...fields },
      };
    });
    view = { ...view, tables: applyRowChanges(view.tables, rowChanges) };
    index.setView(view);
  };
  const searchItems = (query, limit = 20) => {
    while (tasks.length > 0) tasks.shift()();
    return index.state.getState().searchItems(query, limit);
  };
  const findIds = (query, limit) => searchItems(query, limit).results.map(({ item }) => item.id);
  applyChanges(rows);
  return { index, tasks, applyChanges, searchItems, findIds };
}

test.each([
  ['wedding', ['wedding', 'cake']],
  ['  WEDD', ['wedding', 'cake']],
  ['cake wedding', ['cake']],
  ['train', ['move']],
  ['suitcase', ['voice']],
  ['tio jose', ['quote']],
  ['dinner', ['quote']],
  ['rosa', ['voice']],
  ['kitchen', ['voice']],
  ['swim', ['answer']],
  ['hat', ['photo']],
  ['ruiz', ['photo']],
  ['lodz', ['wedding']],
  ['poland 1968', ['wedding']],
  ['1960', ['move']],
  ["1960's", ['move', 'wedding']],
  ['1969', []],
  ['grossmutter Ka\u0308the', ['photo']],
  ['obrien', ['cake']],
  ['brien', ['cake']],
  ['weding', ['wedding', 'cake']],
  ['trian', ['move']],
  ['guadalahada', ['move']],
  ['北京', ['chinese']],
  ['京大学', ['chinese']],
  ['书', ['chinese']],
  ['1950', ['chinese']],
  ['南京', []],
  ['احمد', ['arabic']],
  ['مدرسه', ['arabic']],
  ['القاهرة', ['arabic']],
  ['١٩٦٨', ['wedding']],
  ['zeppelin', []],
  ['.*(', []],
  ['', []],
])('"%s" finds %j', (query, expected) => {
  expect(createFixture().findIds(query)).toEqual(expected);
});

test('follows edits and deletions of items, comments, places and member names', () => {
  const { applyChanges, findIds } = createFixture();
  expect(findIds('baked')).toEqual(['cake']);
  applyChanges([
    ['memory', 'cake', { title: 'The pie' }],
    ['event', 'move', null],
    ['place', 'town', { label: 'Kraków' }],
    ['comment', 'remark', null],
  ]);
  expect(['baked', 'train', 'lodz', 'favourite'].flatMap((query) => findIds(query))).toEqual([]);
  applyChanges([['membership', 'member', { userId: 'elena', displayName: 'Elena Soto' }]]);
  expect(['pie', 'krakow', 'soto', 'ruiz'].map((query) => findIds(query))).toEqual([
    ['cake'],
    ['wedding'],
    ['photo'],
    [],
  ]);
});

test('indexes a large story in slices, one change at once, and pages in a stable order', () => {
  const { index, tasks, applyChanges, searchItems, findIds } = createFixture(
    Array.from({ length: 500 }, (_value, id) => ['memory', `m${id}`, { title: `Picnic ${id}` }]),
  );
  expect(index.state.getState().isComplete).toBe(false);
  expect(searchItems('pic', 499).hasMore).toBe(true);
  expect(searchItems('pic', 500).hasMore).toBe(false);
  expect(findIds('pic', 40).slice(0, 20)).toEqual(findIds('pic', 20));
  applyChanges([['memory', 'm7', { title: 'Harvest' }]]);
  expect(tasks).toEqual([]);
  expect(findIds('harvest')).toEqual(['m7']);
});

describe('describeMatch', () => {
  const formatSegments = (segments) =>
    segments?.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
  function formatMatch(query, rows) {
    const { results, queryTerms } = createFixture(rows).searchItems(query);
    const { title, snippet } = describeMatch(results[0].fields, queryTerms);
    return [formatSegments(title), snippet?.fieldName, formatSegments(snippet?.segments)];
  }

  test.each([
    ['kathe hat', ['Großmutter [Käthe]', 'comment', 'Her favourite [hat]']],
    ['siutcase', [expect.stringContaining('kitchen'), 'transcript', 'One [suitcase]']],
    ['jose', ['No doubts', 'speaker', 'Tío [José]']],
    ['swim', [undefined, 'question', 'Who taught you to [swim]?']],
    ['北京大', [undefined, 'text', '奶奶1950年在[北京大]学教书']],
    ['北', [undefined, 'text', '奶奶1950年在[北]京大学教书']],
    ['احمد', [undefined, 'text', 'ذهب [أَحْمَد] إلى المدرسة بالقاهرة']],
  ])('highlights "%s" in the original text', (query, expected) => {
    expect(formatMatch(query)).toEqual(expected);
  });

  test('excerpts a long text around the match', () => {
    const transcript = `${'before '.repeat(9_000)}harbour\n${'after '.repeat(9_000)}`;
    const [, , snippet] = formatMatch('harbour', [['memory', 'long', { transcript }]]);
    expect(snippet).toMatch(/^…(before ){3}\[harbour\] after .{100,130}…$/);
  });
});
