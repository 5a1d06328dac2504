import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMutationInput, ROW_ID } from '../../test/mutation-input';
import { ENTITY_NAMES, getDescriptor } from '../entities';
import { OPERATIONS, parseMutation } from '.';

function parseFields(entity, operation, fields) {
  return parseMutation(createMutationInput(entity, operation, fields)).mutation.fields;
}

test('create fills omitted fields with their defaults or null', () => {
  const fields = { mime: 'Audio/WebM; codecs=opus', bytes: 1, sha256: 'A'.repeat(64) };
  expect(parseFields('mediaFile', 'create', fields)).toMatchObject({
    mime: 'audio/webm',
    sha256: 'a'.repeat(64),
    pageIndex: 0,
    rotationDegrees: 0,
    width: null,
  });
});

test('update keeps only the given editable fields', () => {
  const serverFields = { authorId: ROW_ID, storyId: ROW_ID, transcriptSource: 'automatic' };
  const fields = { title: ' Lisbon ', body: ' ', albumId: undefined, ...serverFields };
  expect(parseFields('memory', 'update', fields)).toStrictEqual({ title: 'Lisbon', body: null });
});

test.each(['delete', 'restore', 'purge'])('%s discards fields', (operation) => {
  expect(parseFields('memory', operation, { title: 'Lisbon' })).toEqual({});
});

test.each([
  [{ date: '1968-06-15' }, '1968-06-15', 'day'],
  [{ date: '1968-06-15', datePrecision: 'month' }, '1968-06-01', 'month'],
  [{ date: '1968-06-15', datePrecision: 'decade' }, '1960-01-01', 'decade'],
  [{ date: null }, null, null],
])('stores %j as %s with precision %s', (fields, date, datePrecision) => {
  expect(parseFields('memory', 'update', fields)).toEqual({ date, datePrecision });
});

test.each([
  ['2026-01-01T02:00:00+02:00', '2026-01-01T00:00:00.000Z'],
  ['2026-01-01T00:00:00.123456Z', '2026-01-01T00:00:00.123Z'],
  ['0000-01-01T00:00:00+14:00', '1970-01-01T00:00:00.000Z'],
  ['9999-12-31T23:59:59-12:00', '9999-01-01T00:00:00.000Z'],
])('normalizes updatedAt %s to %s', (updatedAt, expected) => {
  const { mutation } = parseMutation(createMutationInput('memory', 'delete', {}, { updatedAt }));
  expect(mutation.updatedAt).toBe(expected);
});

test.each([
  ['user', 'create', {}, 'entity'],
  ['story', 'create', {}, 'subjectName'],
  ['album', 'update', { name: '  ' }, 'name'],
  ['memory', 'update', { type: 'quote' }, 'type'],
  ['memory', 'update', { constructor: 'x' }, 'constructor'],
  ['memory', 'update', { date: '1941-02-30' }, 'date'],
  ['memory', 'update', { date: '1499-12-31' }, 'MIN_YEAR'],
  ['memory', 'update', { datePrecision: 'year' }, 'date and datePrecision'],
  ['memory', 'update', { date: null, datePrecision: 'year' }, 'date and datePrecision'],
  ['event', 'update', { date: null }, 'date'],
  ['place', 'update', { lat: 10 }, 'lat and lng'],
  ['place', 'update', { lat: 91, lng: 0 }, 'lat'],
])('rejects %s %s with %j, naming %s', (entity, operation, fields, expected) => {
  expect(parseMutation(createMutationInput(entity, operation, fields))).toEqual({
    ok: false,
    detail: expect.stringContaining(expected),
  });
});

test('keeps the detail short and storable whatever the field names', () => {
  const fields = { [`\0${'😀'.repeat(5_000)}`]: 1, ['😀'.repeat(5_000)]: 1 };
  for (const [field, value] of Object.entries(fields)) {
    const { detail } = parseMutation(createMutationInput('memory', 'update', { [field]: value }));
    expect(detail.length).toBeLessThan(1_000);
    expect(detail.isWellFormed()).toBe(true);
    expect(detail).not.toContain('\0');
  }
});

// The device parses a mutation, and the server parses the device's result again.
test('parsing a parsed mutation after a JSON round trip changes nothing', () => {
  const value = fc.oneof(
    fc.constantFrom(null, ROW_ID.toUpperCase(), '1968-06-15', 'decade', 'photo', ' a\0 ', 90),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 1 }).map((json) => JSON.parse(JSON.stringify(json))),
  );
  const inputs = fc.constantFrom(...ENTITY_NAMES).chain((entity) => {
    const field = fc.constantFrom(...Object.keys(getDescriptor(entity).rowSchema.shape));
    return fc
      .tuple(fc.constantFrom(...OPERATIONS), fc.dictionary(field, value, { maxKeys: 3 }))
      .map(([operation, fields]) => createMutationInput(entity, operation, fields));
  });
  fc.assert(
    fc.property(inputs, (input) => {
      const result = parseMutation(input);
      fc.pre(result.ok);
      expect(parseMutation(JSON.parse(JSON.stringify(result.mutation)))).toEqual(result);
    }),
    { seed: 1, numRuns: 3_000 },
  );
});
