import { expect, test } from 'vitest';
import { listCases } from '../../test/list-cases';
import { parseGedcomDate } from './gedcom-date';

test.each(
  listCases({
    '1941-03-03 day exact': `03 MAR 1941 | 3 March 1941 | Mar. 3, 1941 | 1941-03-03 | 3/3/1941
      | @#DGREGORIAN@ 3 MAR 1941 | 3 de marzo de 1941`,
    '1941-01-01 year exact': '1941',
    '1941-03-03 day approximate': `ABT 3 MAR 1941 | BEF 3 MAR 1941 | INT 3 MAR 1941 (her birthday)
      | FROM 3 MAR 1941 TO 1950 | @#DJULIAN@ 3 MAR 1941 | 3 Mar 1941-5 Apr 1950`,
    '1941-03-01 month approximate': 'EST MAR 1941 | BET 3 MAR 1941 AND 9 MAR 1941',
    '1941-01-01 year approximate': `Abt. 1941 | about 1941 | CAL 1941 | c1941 | 1941? | Aft. 1941
      | BET 1941 AND 1945 | Bet. 1941–1945 | BET 1 JAN AND 31 AUG 1941 | 1941-1945 | TO 1941
      | BET 3 MAR 1941 AND 5 APR 1941 | 3/4/1941 | 31 FEB 1941 | 3 März 1941 | (summer 1941)`,
    '1732-02-11 day approximate': '11 FEB 1731/32',
  }),
)('parseGedcomDate reads %j as %s', (text, expected) => {
  const [date, datePrecision, accuracy] = expected.split(' ');
  expect(parseGedcomDate(text)).toEqual({
    date,
    datePrecision,
    isApproximate: accuracy === 'approximate',
  });
});

test.each([
  '',
  'Unknown',
  '3 MAR',
  '3/4/41',
  'ABT 1200',
  '1600 B.C.',
  '@#DHEBREW@ 5701',
  '4 ADR 5701',
])('parseGedcomDate returns null for %j', (text) => {
  expect(parseGedcomDate(text)).toBeNull();
});
