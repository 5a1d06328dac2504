import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countCodePoints,
  createNullableTextSchema,
  createRequiredTextSchema,
  sanitizeText,
} from './text';

const texts = fc.string({ unit: fc.constantFrom('a', 'é', ' ', '\0', '😀', '\uD83D', '\uDE00') });

test('countCodePoints agrees with string iteration', () => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(countCodePoints(text)).toBe([...text].length);
    }),
    { seed: 1 },
  );
});

test('sanitizeText changes only NUL and lone surrogates', () => {
  fc.assert(
    fc.property(texts, (text) => {
      expect(sanitizeText(text)).toBe(text.split('\0').join('').toWellFormed());
    }),
    { seed: 1 },
  );
});

test.each([createRequiredTextSchema, createNullableTextSchema])(
  '%o counts code points after trimming, and rejects instead of truncating',
  (createSchema) => {
    expect(createSchema(2).parse('\0 😀😀\n')).toBe('😀😀');
    expect(createSchema(2).safeParse('abc').success).toBe(false);
  },
);

test.each(['', ' \n', '\0', '\u00A0'])('blank text %j is null, or invalid if required', (text) => {
  expect(createNullableTextSchema(5).parse(text)).toBeNull();
  expect(createRequiredTextSchema(5).safeParse(text).success).toBe(false);
});
