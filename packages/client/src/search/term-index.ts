import SearchableMap from 'minisearch/SearchableMap';

/**
 * The alternatives for one word of a query. Each is a prefix of a key, and a key is a term with a
 * trailing space, so a prefix that ends in a space matches one whole term.
 */
export type QueryTerm = readonly string[];

/** Counting stops here, so that a short prefix does not walk the whole vocabulary. */
const MAX_COUNTED_KEYS = 32;

export function createKey(term: string): string {
  return `${term} `;
}

/**
 * An inverted index on MiniSearch's radix tree. `MiniSearch.search` scores every match, so its cost
 * grows with the story; this one yields matches lazily, so the cost follows the page size.
 */
export function createTermIndex() {
  const idsByKey = new SearchableMap<Set<string>>();
  /** A space, then the document's keys. */
  const keyTextById = new Map<string, string>();

  function estimateMatchCount(queryTerm: QueryTerm): number {
    let [matchCount, keyCount] = [0, 0];
    for (const prefix of queryTerm) {
      for (const ids of idsByKey.atPrefix(prefix).values()) {
        if (++keyCount > MAX_COUNTED_KEYS) return keyTextById.size;
        matchCount += ids.size;
      }
    }
    return matchCount;
  }

  function hasMatch(id: string, queryTerm: QueryTerm): boolean {
    const keyText = keyTextById.get(id) ?? '';
    return queryTerm.some((prefix) => keyText.includes(` ${prefix}`));
  }

  return {
    /** Replaces the terms of the document `id`. An empty `terms` removes it. */
    setTerms(id: string, terms: ReadonlySet<string>): void {
      for (const term of keyTextById.get(id)?.trim().split(' ') ?? []) {
        const ids = terms.has(term) ? undefined : idsByKey.get(createKey(term));
        if (ids?.delete(id) && ids.size === 0) idsByKey.delete(createKey(term));
      }
      const keys = Array.from(terms, createKey);
      for (const key of keys) idsByKey.fetch(key, () => new Set()).add(id);
      if (keys.length > 0) keyTextById.set(id, ` ${keys.join('')}`);
      else keyTextById.delete(id);
    },

    listSimilarKeys: (term: string, maxEditDistance: number): string[] => [
      ...idsByKey.fuzzyGet(createKey(term), maxEditDistance).keys(),
    ],

    /** Yields the ids that match all of `queryTerms`, in the order of the rarest term's prefixes. */
    *iterateMatches(queryTerms: readonly QueryTerm[]): Generator<string> {
      const [rarestTerm = [], ...otherTerms] = queryTerms
        .map((queryTerm) => ({ queryTerm, matchCount: estimateMatchCount(queryTerm) }))
        .sort((left, right) => left.matchCount - right.matchCount)
        .map(({ queryTerm }) => queryTerm);
      const visitedIds = new Set<string>();
      for (const prefix of rarestTerm) {
        for (const ids of idsByKey.atPrefix(prefix).values()) {
          for (const id of ids) {
            if (visitedIds.has(id)) continue;
            visitedIds.add(id);
            if (otherTerms.every((queryTerm) => hasMatch(id, queryTerm))) yield id;
          }
        }
      }
    },
  };
}
