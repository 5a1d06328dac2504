import { addAddressBreaks } from './address-breaks';

const TEXT = 'See a.b or rosa.alvarez@example.com.';

test('only an e-mail address gets break opportunities, before its punctuation', () => {
  expect(addAddressBreaks(TEXT, 2, false).split('\u200B')).toEqual([
    'See a.b or rosa',
    '.alvarez',
    '@example',
    '.com.',
  ]);
});

test('an address that fits on a line stays whole', () => {
  expect(addAddressBreaks(TEXT, 25, false)).toBe(TEXT);
});

test('text that a phone can copy stays unchanged', () => {
  expect(addAddressBreaks(TEXT, 2, true)).toBe(TEXT);
});
