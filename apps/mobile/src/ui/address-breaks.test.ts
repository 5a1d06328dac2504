import { addAddressBreaks } from './address-breaks';

const TEXT = 'See a.b or rosa.alvarez@example.com.';

test('only an e-mail address gets break opportunities, before its punctuation', () => {
  expect(addAddressBreaks(TEXT, false).split('\u200B')).toEqual([
    'See a.b or rosa',
    '.alvarez',
    '@example',
    '.com.',
  ]);
});

test('text that a phone can copy stays unchanged', () => {
  expect(addAddressBreaks(TEXT, true)).toBe(TEXT);
});
