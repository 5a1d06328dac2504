import { createStore } from 'zustand/vanilla';
import type { ClientServices } from '../services';
import type { ReadonlyStore, StoryView } from '../types';
import {
  findItem,
  listChangedItemIds,
  listFields,
  type GetPromptText,
  type SearchField,
  type SearchItem,
} from './documents';
import { createKey, createTermIndex, type QueryTerm } from './term-index';
import { collectTerms, listQueryWords } from './tokenize';

const SLICE_DURATION_MS = 8;
/** While a large story is indexed, subscribers see partial results at this interval. */
const PUBLISH_INTERVAL_MS = 250;
const MAX_QUERY_WORDS = 32;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

export interface SearchResult {
  item: SearchItem;
  fields: readonly SearchField[];
}

interface SearchResponse {
  /** Title matches first. */
  results: readonly SearchResult[];
  hasMore: boolean;
  /** True when nothing matches the query as typed, so `results` match similar words. */
  isCorrected: boolean;
  queryTerms: readonly QueryTerm[];
}

interface SearchState {
  /** False until every item has been indexed once. */
  isComplete: boolean;
  /** Its identity changes when the index does. */
  searchItems: (query: string, limit: number) => SearchResponse;
}

export interface SearchIndex {
  state: ReadonlyStore<SearchState>;
  /** Indexes what differs from the previous view, in slices of SLICE_DURATION_MS. */
  setView: (view: StoryView) => void;
}

/** The whole word ranks before longer ones. A year has none: "1960" must not find "1960s". */
function createQueryTerm(word: string): QueryTerm {
  return /^\d{4}$/.test(word) ? [createKey(word)] : [createKey(word), word];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_value, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

export function createSearchIndex(
  { clock, scheduler }: Pick<ClientServices, 'clock' | 'scheduler'>,
  getPromptText: GetPromptText,
): SearchIndex {
  const titleIndex = createTermIndex();
  const fullIndex = createTermIndex();
  const pendingIds = new Set<string>();
  let view: StoryView | undefined;
  let publishedAt = 0;

  function findResult(id: string): SearchResult | undefined {
    const item = view && findItem(view, id);
    return view && item && { item, fields: listFields(view, item, getPromptText) };
  }

  function listCorrections(word: string): string[] {
    if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return [];
    const keys = fullIndex.listSimilarKeys(word, 1);
    const allowsTwoTypos = keys.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_TYPOS;
    return [
      ...listTranspositions(word),
      ...(allowsTwoTypos ? fullIndex.listSimilarKeys(word, 2) : keys),
    ];
  }

  function collectResults(queryTerms: readonly QueryTerm[], limit: number) {
    const results = new Map<string, SearchResult>();
    const createPage = (hasMore: boolean) => ({
      results: [...results.values()],
      hasMore,
      queryTerms,
    });
    for (const termIndex of [titleIndex, fullIndex]) {
      for (const id of termIndex.iterateMatches(queryTerms)) {
        const result = results.has(id) ? undefined : findResult(id);
        if (!result) continue;
        if (results.size === limit) return createPage(true);
        results.set(id, result);
      }
    }
    return createPage(false);
  }

  function createState(isComplete: boolean): SearchState {
    return {
      isComplete,
      searchItems(query, limit) {
        const words = listQueryWords(query).slice(0, MAX_QUERY_WORDS);
        const page = collectResults(words.map(createQueryTerm), limit);
        if (page.results.length > 0 || !isComplete) return { ...page, isCorrected: false };
        const queryTerms = words.map((word) => [
          ...createQueryTerm(word),
          ...listCorrections(word),
        ]);
        return { ...collectResults(queryTerms, limit), isCorrected: true };
      },
    };
  }

  const state = createStore(() => createState(false));

  function indexSlice(): void {
    const startedAt = clock.now();
    for (const id of pendingIds) {
      const { item, fields = [] } = findResult(id) ?? {};
      titleIndex.setTerms(id, collectTerms([item?.title ?? '']));
      fullIndex.setTerms(id, collectTerms(fields.map(({ text }) => text)));
      pendingIds.delete(id);
      if (clock.now() - startedAt >= SLICE_DURATION_MS) break;
    }
    const isIdle = pendingIds.size === 0;
    if (!isIdle) scheduler.schedule(indexSlice, 0);
    if (isIdle || startedAt - publishedAt >= PUBLISH_INTERVAL_MS) {
      publishedAt = startedAt;
      state.setState(createState(isIdle || state.getState().isComplete));
    }
  }

  return {
    state,
    setView(nextView) {
      const [previousView, wasIdle] = [view, pendingIds.size === 0];
      view = nextView;
      for (const id of listChangedItemIds(previousView, nextView)) pendingIds.add(id);
      if (wasIdle && (pendingIds.size > 0 || !previousView)) indexSlice();
    },
  };
}
