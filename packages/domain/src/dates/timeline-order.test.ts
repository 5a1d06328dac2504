import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareTimelineItems } from '.';

test('compareTimelineItems orders by date, createdAt and id, with undated items last', () => {
  const expected = [
    { date: '1941-03-03', createdAt: '2026-05-01T00:00:00.000Z', id: 'f' },
    { date: '1968-01-01', createdAt: '2026-01-01T00:00:00.000Z', id: 'e' },
    { date: '1968-01-01', createdAt: '2026-02-01T00:00:00.000Z', id: 'c' },
    { date: '1968-01-01', createdAt: '2026-02-01T00:00:00.000Z', id: 'd' },
    { date: null, createdAt: '2025-01-01T00:00:00.000Z', id: 'b' },
    { date: null, createdAt: '2025-02-01T00:00:00.000Z', id: 'a' },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(expected, { minLength: expected.length }), (items) => {
      expect(items.toSorted(compareTimelineItems)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
