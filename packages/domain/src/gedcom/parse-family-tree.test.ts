import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGedcom, parseTree, SAMPLE_RECORDS } from '../../test/sample-tree';
import { MAX_GEDCOM_BYTES } from '../limits';
import { filterIndividuals, listTreeEvents, rankIndividuals } from '.';
import { parseFamilyTree } from './parse-family-tree';

const sampleText = createGedcom(SAMPLE_RECORDS);
const sampleTree = parseTree(sampleText);

describe('parseFamilyTree', () => {
  test('lists individuals with names and life years', () => {
    expect(sampleTree.individuals).toMatchObject([
      { xref: '@I1@', name: 'Inés María Quiroga', birthYear: 1944, deathYear: null },
      { xref: '@I2@', name: 'Chidi Okafor', birthYear: null, deathYear: null },
      { xref: '@I3@', name: 'Inés Okafor', birthYear: 1970, deathYear: null },
      { xref: '@I4@', name: 'Tomás Quiroga', birthYear: null, deathYear: 1990 },
    ]);
  });

  test.each([
    ['CRLF line ends', sampleText.replaceAll('\n', '\r\n')],
    ['CR line ends', sampleText.replaceAll('\n', '\r')],
    ['blank lines', `\n${sampleText.replaceAll('\n', '\n \n')}`],
    ['indentation', sampleText.replace(/^\d/gm, (level) => '\t'.repeat(level) + level)],
    ['a byte order mark and a DOS end-of-file mark', `\uFEFF${sampleText.trim()}\x1A`],
    ['decomposed accents', sampleText.normalize('NFD')],
    ['raw line breaks in a note', sampleText.replace('1 GRAD', '1 NOTE a\nb\n0 cats\n1 GRAD')],
  ])('gives the same result with %s', (_variant, text) => {
    const tree = parseTree(text);
    expect(tree.individuals).toEqual(sampleTree.individuals);
    expect(listTreeEvents(tree, '@I1@')).toEqual(listTreeEvents(sampleTree, '@I1@'));
  });

  test.each([
    ['ANSEL', '\xA1ucja /Mu\xE4noz/', 'Łucja Muñoz'],
    ['ANSI', 'Zo\xEB /O\x92Neil/', 'Zoë O’Neil'],
    ['MACINTOSH', 'Ren\x8Ee', 'Renée'],
    ['IBMPC', 'Ren\x82e', 'Renée'],
  ])('decodes charset %s', (charset, encodedName, expected) => {
    const text = createGedcom(`0 @I1@ INDI\n\n1 NAME ${encodedName}`, charset);
    expect(parseTree(Buffer.from(text, 'latin1')).individuals[0].name).toBe(expected);
  });

  test.each([
    ['UTF-8', (text) => Buffer.from(text)],
    ['UTF-16LE', (text) => Buffer.from(text, 'utf16le')],
    ['UTF-16BE', (text) => Buffer.from(text, 'utf16le').swap16()],
  ])('decodes %s in every plane, with or without a byte order mark', (_encoding, encodeText) => {
    const name = 'Олена Łoś 𠮷田';
    const text = createGedcom(`0 @I1@ INDI\n1 NAME ${name}`, 'UNICODE');
    expect(parseTree(encodeText(text)).individuals[0].name).toBe(name);
    expect(parseTree(encodeText(`\uFEFF${text}`)).individuals[0].name).toBe(name);
  });

  test.each([
    ['empty', Buffer.from(' \n')],
    ['too_large', new Uint8Array(MAX_GEDCOM_BYTES + 1)],
    ['zip_archive', Buffer.from('PK\x03\x04tree.ged')],
    ['not_gedcom', Buffer.from('name,born\nInés,1944')],
    ['truncated', Buffer.from(sampleText.slice(0, 300))],
    ['no_individuals', Buffer.from(createGedcom('0 @S1@ SOUR'))],
  ])('fails with reason %s', (reason, bytes) => {
    expect(parseFamilyTree(bytes)).toEqual({ ok: false, reason });
  });

  test('never throws on damaged files', () => {
    const edits = fc.array(fc.tuple(fc.nat(sampleText.length), fc.nat(255)));
    fc.assert(
      fc.property(
        fc.constantFrom('UTF-8', 'ANSEL', 'ANSI', 'EBCDIC'),
        edits,
        (charset, changes) => {
          const bytes = Buffer.from(createGedcom(SAMPLE_RECORDS, charset));
          for (const [offset, value] of changes) bytes[offset] = value;
          expect(() => {
            const result = parseFamilyTree(bytes);
            if (result.ok) listTreeEvents(result.tree, '@I1@');
          }).not.toThrow();
        },
      ),
      { seed: 1, numRuns: 1_000 },
    );
  });

  test('finds the subject among 50,000 individuals', () => {
    const otherRecords = Array.from(
      { length: 49_996 },
      (_, index) =>
        `0 @P${index}@ INDI\n1 NAME Inés /Quiroga/\n1 BIRT\n2 DATE ${1500 + (index % 400)}`,
    );
    const { individuals } = parseTree(createGedcom(otherRecords.join('\n') + SAMPLE_RECORDS));
    const story = { subjectName: 'Inés Quiroga', subjectBirthDate: '1944-01-01' };
    expect(individuals).toHaveLength(50_000);
    expect(rankIndividuals(individuals, story)[0].xref).toBe('@I1@');
  });
});

test.each([
  ['ines okafor', '1944-03-03', '@I1@'],
  ['Inés Okafor', '1971-01-01', '@I3@'],
  ['Abuela Nena', null, '@I1@'],
  ['Tom Quiroga', null, '@I4@'],
])('rankIndividuals for %s born %s puts %s first', (subjectName, subjectBirthDate, expected) => {
  const [first] = rankIndividuals(sampleTree.individuals.toReversed(), {
    subjectName,
    subjectBirthDate,
  });
  expect(first.xref).toBe(expected);
});

test('filterIndividuals matches word prefixes without case or accents', () => {
  const actual = filterIndividuals(sampleTree.individuals, 'OKA ines');
  expect(actual.map(({ xref }) => xref)).toEqual(['@I1@', '@I3@']);
});
