import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  parseInviteCode,
  removeCodeSeparators,
} from './codes';

test.each([
  'abcd2345',
  ' ABCD 2345\n',
  'ABCD–2345',
  'ＡＢＣＤ－２３４５',
  '\u2068ABCD-2345\u2069',
  '“ABCD-2345”.',
  'https://stories.example/join/ABCD2345/?source=mail',
  'Join us (https://stories.example/join/abcd-2345). See you there',
  'https://stories.example/\u200Bjoin/\u200BABCD\u20112345',
])('parseInviteCode reads %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD234O', 'https://stories.example/join/ABCD23456'])(
  'parseInviteCode rejects %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('parseInviteCode reads every formatted code back', () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  fc.assert(
    fc.property(codes, (code) => {
      expect(parseInviteCode(formatInviteCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 1 },
  );
});

test.each([
  '012 345',
  '012\u00A0345\n',
  '\u202A012-345\u202C',
  '\u2066012345\u2069',
  '０１２３４５',
])('removeCodeSeparators reads the sign-in code %j', (text) => {
  expect(removeCodeSeparators(text)).toBe('012345');
});
