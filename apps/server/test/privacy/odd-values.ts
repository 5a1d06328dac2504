import fc from 'fast-check';

export const SEED = 20_260_230;
const PLACEHOLDER = 'oddValuePlaceholder';

/** JSON texts. Every property of every request gets each of these. */
export const CORE_ODD_JSONS = [
  '"a\\u0000b"',
  '"a\\ud800"',
  '"𠮷田𠮷田"',
  '"2023-02-30"',
  '1e999',
  '9007199254740991',
  'null',
  '{"__proto__":{"isPolluted":true},"constructor":{"prototype":{"isPolluted":true}},"toString":1}',
];

export const ODD_JSONS = [
  ...CORE_ODD_JSONS,
  ...['-1', '-0', '0.5', '5e-324', '2147483648', '1e21', 'true', '[]', '{}', '[null]'],
  '['.repeat(5_000) + ']'.repeat(5_000),
  ...[
    '',
    ' ',
    '\0',
    '\udc00\ud800',
    '\ud83d\0\ude00',
    '\u202e\ufeff\uffff',
    'line\r\nBcc: other@example.test',
    `'"\\%_$1{}<b>`,
    '../..',
    '__proto__',
    'constructor',
    '😀'.repeat(81),
    'x'.repeat(2_001),
    '0000-01-01',
    '1500-01-01',
    '9999-12-31',
    '2023-02-30T00:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999999-23:59',
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  ].map((text) => JSON.stringify(text)),
];

export const oddJsonArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_JSONS) },
  { weight: 1, arbitrary: fc.json({ maxDepth: 2, stringUnit: 'binary' }) },
);

/** Lists the path of `value` and of everything in it. */
export function listPaths(value: unknown, path: string[] = []): string[][] {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    path,
    ...entries.flatMap(([key, child]) =>
      child === undefined ? [] : listPaths(child, [...path, key]),
    ),
  ];
}

/** Returns a copy of `value` in which `substituteJson` or `substituteUrlText` can fill in `path`. */
export function insertPlaceholder(value, [key, ...rest]: string[]) {
  if (key === undefined) return PLACEHOLDER;
  return Object.assign(Array.isArray(value) ? [] : {}, value, {
    [key]: insertPlaceholder(value[key], rest),
  });
}

export function substituteJson(text: string, json: string): string {
  return text.replace(`"${PLACEHOLDER}"`, () => json);
}

/** A lone surrogate becomes invalid UTF-8. */
export function substituteUrlText(url: string, json: string): string {
  const text = json.startsWith('"') ? JSON.parse(json) : json;
  return url.replace(PLACEHOLDER, () =>
    text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80',
  );
}
