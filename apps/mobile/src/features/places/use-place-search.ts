import { MAX_PLACE_QUERY_LENGTH, MINUTE_MS, type Position } from '@storytelling/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useLocale } from '../../i18n';
import { useAccount, useServices } from '../../shell';
import { createPinInput, type PlaceInput } from './place-input';

const DEBOUNCE_MS = 150;
const MIN_QUERY_LENGTH = 2;

function usePlaceSearch() {
  const { api } = useAccount();
  const { createPlaceSearch } = useServices();
  return useMemo(() => createPlaceSearch(api), [createPlaceSearch, api]);
}

/** Searches as `text` changes. The previous results stay while the status is `searching`. */
export function usePlaceResults(text: string) {
  const placeSearch = usePlaceSearch();
  const { language, locale } = useLocale();
  const countryCode = locale.split('-')[1] ?? '';
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const search = useQuery({
    queryKey: ['placeSearch', query, language, countryCode],
    queryFn: ({ signal }) => placeSearch.searchPlaces({ query, language, countryCode }, signal),
    enabled: query.length >= MIN_QUERY_LENGTH && query.length <= MAX_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
  });

  if (text.length < MIN_QUERY_LENGTH) return { status: 'idle' } as const;
  if (text.length > MAX_PLACE_QUERY_LENGTH) return { status: 'tooLong' } as const;
  if (search.isError) return { status: 'failed' } as const;
  const isCurrent = text === query && !search.isFetching;
  return { status: isCurrent ? 'complete' : 'searching', response: search.data } as const;
}

/** Returns a function that names a position after its nearest town, if the server finds one. */
export function useDescribePosition(): (position: Position) => Promise<PlaceInput> {
  const placeSearch = usePlaceSearch();
  const { language } = useLocale();
  return useCallback(
    async (position) => {
      const pin = createPinInput(position);
      // A pin is valid without a name, so a failed lookup is not an error.
      const town = await placeSearch.findNearestTown(position, language).catch(() => null);
      return town ? { ...pin, label: town.label, address: town.formattedAddress } : pin;
    },
    [placeSearch, language],
  );
}
