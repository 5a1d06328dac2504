/** Expands `{key: 'a | b'}` to `[['a', key], ['b', key]]`. */
export function listCases(textsByKey) {
  return Object.entries(textsByKey).flatMap(([key, texts]) =>
    texts.split(/\s*\|\s*/).map((text) => [text, key]),
  );
}
