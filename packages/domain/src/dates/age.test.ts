import { expect, test } from 'vitest';
import { getAgeAtDate, parsePartialDate } from '.';

test.each([
  ['3 March 1944', '2 March 1962', { years: 17, isApproximate: false }],
  ['3 March 1944', '3 March 1962', { years: 18, isApproximate: false }],
  ['3 March 1944', 'June 1962', { years: 18, isApproximate: false }],
  ['3 March 1944', 'February 1962', { years: 17, isApproximate: false }],
  ['3 March 1944', 'March 1962', { years: 18, isApproximate: true }],
  ['3 March 1944', '1968', { years: 24, isApproximate: true }],
  ['3 March 1944', 'June 1944', { years: 0, isApproximate: false }],
  ['1944', '3 June 1968', { years: 24, isApproximate: true }],
  ['1944', '1945', { years: 1, isApproximate: true }],
  ['29 February 1944', '28 February 1945', { years: 0, isApproximate: false }],
  ['29 February 1944', '1 March 1945', { years: 1, isApproximate: false }],
  ['3 March 1944', '3 March 1944', null],
  ['3 March 1944', '2 March 1944', null],
  ['3 March 1944', '1944', null],
  ['3 March 1944', '1970s', null],
  ['1940s', '1968', null],
])('getAgeAtDate for birth %s and target %s returns %j', (birth, target, expected) => {
  const actual = getAgeAtDate(parsePartialDate(birth, 'en'), parsePartialDate(target, 'en'));
  expect(actual).toEqual(expected);
});
