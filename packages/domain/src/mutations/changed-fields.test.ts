import { expect, test } from 'vitest';
import { getChangedFields } from '.';

const memory = { title: 'Lisbon', body: null, date: '1970-01-01', datePrecision: 'year' };

test.each([
  [{}, {}],
  [{ body: '' }, {}],
  [{ title: 'Lisbon ', body: '\n' }, {}],
  [{ title: undefined }, {}],
  [{ title: 'Porto' }, { title: 'Porto' }],
  [{ title: null }, { title: null }],
  [{ datePrecision: 'decade' }, { date: '1970-01-01', datePrecision: 'decade' }],
])('getChangedFields for the memory edit %o returns %o', (edit, expected) => {
  expect(getChangedFields('memory', memory, { ...memory, ...edit })).toStrictEqual(expected);
});

test('getChangedFields returns both coordinates when one changes', () => {
  const place = { label: 'Quito', lat: -0.2, lng: -78.5 };
  expect(getChangedFields('place', place, { ...place, lat: 0 })).toEqual({ lat: 0, lng: -78.5 });
});
