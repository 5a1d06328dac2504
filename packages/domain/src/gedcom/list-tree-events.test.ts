import { expect, test } from 'vitest';
import { createGedcom, parseTree, SAMPLE_RECORDS } from '../../test/sample-tree';
import { MAX_KEY_LENGTH } from '../limits';
import { listTreeEvents } from '.';

function listEvents(records, xref = '@I1@') {
  return listTreeEvents(parseTree(createGedcom(records)), xref);
}

function listImportKeys(records, xref) {
  return listEvents(records, xref).map(({ importKey }) => importKey);
}

test('lists own, family and child events in date order, with undated events last', () => {
  expect(listEvents(SAMPLE_RECORDS)).toMatchObject([
    {
      category: 'birth',
      date: '1944-03-03',
      datePrecision: 'day',
      isApproximate: false,
      place: 'Córdoba, Argentina',
      position: { latitude: -31.4166667, longitude: -64.1833333 },
    },
    { category: 'graduation', date: '1962-01-01', dateText: 'ABT 1962', isApproximate: true },
    { category: 'career', detail: 'Piano tuner', date: '1966-06-01', datePrecision: 'month' },
    { category: 'wedding', kind: 'marriage', relatedName: 'Chidi Okafor', date: '1968-06-15' },
    { category: 'child', kind: 'childBirth', relatedName: 'Inés Okafor', date: '1970-07-20' },
    { category: 'move', kind: 'residence', place: 'Leeds, England', position: null },
    { category: 'other', kind: 'other', detail: 'First concert' },
    { category: 'education', detail: 'Night school', date: null, datePrecision: null },
  ]);
});

test('importKey has a fixed format', () => {
  expect(listImportKeys(SAMPLE_RECORDS).slice(0, 5)).toEqual([
    'gedcom:ines:birth::1',
    'gedcom:ines:graduation::1962::1',
    'gedcom:ines:occupation::1966:piano-tuner:1',
    'gedcom:ines:marriage:chidi:1',
    'gedcom:ines:childBirth:ines:1970::1',
  ]);
});

test('importKey survives new xrefs, reordered records and refined facts', () => {
  const records = SAMPLE_RECORDS.split(/^(?=0 )/m)
    .toReversed()
    .join('')
    .replaceAll('@I', '@P90')
    .replace('Inés María /Quiroga/', 'INES /Quiroga Paz/')
    .replace('3 MAR 1944', '4 March 1943')
    .replace('ABT 1962', 'Dec. 1962\n2 PLAC Rosario');
  expect(listImportKeys(records, '@P901@')).toEqual(listImportKeys(SAMPLE_RECORDS));
});

test('similar events get distinct keys within MAX_KEY_LENGTH, and identical ones merge', () => {
  const longText = 'x'.repeat(500);
  const events = ['MAY', 'JUN', 'JUN'].map((month) => `1 MARC ${longText}\n2 DATE ${month} 1950`);
  const keys = listImportKeys(
    `0 @I1@ INDI\n1 NAME ${longText}\n0 @I2@ INDI\n1 NAME ${longText}
    0 @F1@ FAM\n1 WIFE @I1@\n1 WIFE @I2@\n${events.join('\n')}`,
  );
  expect(keys).toHaveLength(2);
  expect(keys[0]).not.toBe(keys[1]);
  expect(keys[1].length).toBeLessThanOrEqual(MAX_KEY_LENGTH);
});
