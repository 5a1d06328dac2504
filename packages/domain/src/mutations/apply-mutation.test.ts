import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMutationInput, ROW_ID } from '../../test/mutation-input';
import { SECOND_MS, toTimestamp } from '../time';
import { applyMutation, parseMutation } from '.';

const context = { storyId: 'story', userId: 'author', timestamp: toTimestamp(0) };

function createMutation(operation, fields, second = 0, entity = 'memory') {
  const updatedAt = toTimestamp(second * SECOND_MS);
  return parseMutation(createMutationInput(entity, operation, fields, { updatedAt })).mutation;
}

const creation = createMutation('create', { type: 'voice', title: 'Original' });
const initialRow = Object.freeze(applyMutation(null, creation, context).row);
Object.freeze(initialRow.fieldVersions);

/** Applies `[second, fields]` updates in order, as a user other than the author. */
function applyUpdates(updates, row = initialRow) {
  const supersededTexts = [];
  for (const [second, fields] of updates) {
    const mutation = createMutation('update', fields, second);
    const outcome = applyMutation(row, mutation, { ...context, userId: 'editor' });
    row = outcome.row;
    supersededTexts.push(...outcome.supersededTexts);
  }
  return { row, supersededTexts };
}

test('create takes identity and timestamps from the context', () => {
  const mutation = createMutation('create', { subjectName: 'Inés', ownerId: ROW_ID }, 9, 'story');
  expect(applyMutation(null, mutation, context).row).toMatchObject({
    id: ROW_ID,
    storyId: 'story',
    authorId: 'author',
    ownerId: 'author',
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
  });
});

test.each([
  [
    'create keeps an existing row',
    { ...creation, fields: { title: 'New' } },
    initialRow,
    initialRow,
  ],
  ['update creates no row', createMutation('update', { title: 'New' }), null, null],
  ['delete removes the row', createMutation('delete'), initialRow, null],
  ['purge removes the row', createMutation('purge'), initialRow, null],
  ['restore returns the deleted row', createMutation('restore'), initialRow, initialRow],
])('%s', (_name, mutation, current, row) => {
  expect(applyMutation(current, mutation, context)).toEqual({ row, supersededTexts: [] });
});

describe('update', () => {
  test('merges per field and reports overwritten and losing text', () => {
    expect(
      applyUpdates([
        [2, { title: 'Later' }],
        [1, { title: 'Earlier', body: 'Text' }],
      ]),
    ).toMatchObject({
      row: { title: 'Later', body: 'Text', authorId: 'author', updatedAt: toTimestamp(2_000) },
      supersededTexts: [
        { field: 'title', text: 'Original' },
        { field: 'title', text: 'Earlier' },
      ],
    });
  });

  // The server clamps updatedAt, so consecutive edits of one device can have the same value.
  test('prefers the later arrival when updatedAt is equal', () => {
    const updates = ['B', 'C', 'A'].map((title) => [1, { title }]);
    expect(applyUpdates(updates).row.title).toBe('A');
  });

  test.each([
    [{ transcript: 'Corrected' }, 'person'],
    [{ transcript: null }, 'person'],
    [{ transcript: 'Recognized', title: 'New' }, 'automatic'],
  ])('of an automatic transcript with %j gives transcriptSource %s', (fields, expected) => {
    const row = { ...initialRow, transcript: 'Recognized', transcriptSource: 'automatic' };
    expect(applyUpdates([[1, fields]], row).row.transcriptSource).toBe(expected);
  });
});

describe('concurrent updates', () => {
  const text = fc.constantFrom(null, 'Original', 'A', 'B', 'C');
  const fields = fc
    .tuple(
      fc.record(
        { title: text, body: text, albumId: fc.constantFrom(null, ROW_ID) },
        { requiredKeys: [] },
      ),
      fc.constantFrom(
        {},
        { date: null, datePrecision: null },
        { date: '1970-01-01', datePrecision: 'decade' },
        { date: '1970-01-01', datePrecision: 'day' },
        { date: '1968-06-15', datePrecision: 'day' },
      ),
    )
    .map(([textFields, dateFields]) => ({ ...textFields, ...dateFields }));
  const updateLists = fc.uniqueArray(fc.tuple(fc.nat(100), fields), {
    selector: ([second]) => second,
  });
  const assertProperty = (predicate) =>
    fc.assert(fc.property(updateLists, predicate), { seed: 1, numRuns: 300 });

  test('give each field its latest value in any order of arrival', () => {
    assertProperty((updates) => {
      const sortedUpdates = updates.toSorted(([left], [right]) => left - right);
      const { row } = applyUpdates(updates);
      expect(row).toEqual(applyUpdates(sortedUpdates).row);
      expect(row).toMatchObject(Object.assign({}, ...sortedUpdates.map(([, values]) => values)));
    });
  });

  test('are idempotent', () => {
    assertProperty((updates) => {
      expect(applyUpdates([...updates, ...updates]).row).toEqual(applyUpdates(updates).row);
    });
  });

  test('leave every text either in the row or among the superseded texts', () => {
    assertProperty((updates) => {
      const { row, supersededTexts } = applyUpdates(updates);
      for (const values of [initialRow, ...updates.map(([, update]) => update)]) {
        for (const field of ['title', 'body'].filter((name) => values[name])) {
          const keptTexts = [...supersededTexts, { field, text: row[field] }];
          expect(keptTexts).toContainEqual({ field, text: values[field] });
        }
      }
    });
  });
});
