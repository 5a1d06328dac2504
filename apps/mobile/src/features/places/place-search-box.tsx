import type { StoryView } from '@storytelling/client';
import { joinDetails, type PlaceResult } from '@storytelling/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { useStory, useSyncStatus } from '../../shell';
import {
  ListGroup,
  ListRow,
  spacing,
  Text,
  TextField,
  useLiveRegion,
  useScrollIntoView,
  type IconComponent,
} from '../../ui';
import { createStoryPlaceSearch, parseCoordinates } from './local-suggestions';
import { messages } from './messages';
import { createResultInput, getAddressDetail, getPlaceLabel, type PlaceInput } from './place-input';
import { usePlaceResults } from './use-place-search';

const ZOOM_BY_KIND: Partial<Record<PlaceResult['kind'], number>> = {
  address: 14,
  county: 7,
  region: 5,
  country: 3,
};

interface Suggestion {
  value: PlaceInput;
  icon: IconComponent;
  /** The map's zoom for a place that is larger or smaller than a town. */
  zoom?: number;
  isRegion?: boolean;
}

const selectPlaces = (view: StoryView) => view.tables.place;

function useSuggestions(text: string) {
  const places = useStory(selectPlaces);
  const { isOnline } = useSyncStatus();
  const searchStoryPlaces = useMemo(() => createStoryPlaceSearch(places.values()), [places]);
  const coordinates = parseCoordinates(text);
  const { status, response } = usePlaceResults(coordinates ? '' : text);

  const storyPlaces = status !== 'idle' || !isOnline ? searchStoryPlaces(text) : [];
  const results = (response?.results ?? []).map((result) => ({
    value: createResultInput(result),
    icon: MapPin,
    zoom: ZOOM_BY_KIND[result.kind],
    isRegion: result.kind === 'region' && !result.isApproximate,
  }));
  const isInStory = ({ label, address }: PlaceInput) =>
    storyPlaces.some((place) => place.label === label && place.address === address);
  const suggestions: Suggestion[] = [
    ...(coordinates ? [{ value: coordinates, icon: MapPin }] : []),
    ...storyPlaces.map((value) => ({ value, icon: BookOpen })),
    ...results.filter(({ value }) => !isInStory(value)),
  ];
  return {
    status: status === 'idle' && !isOnline ? 'failed' : status,
    suggestions,
    attribution: response?.attribution,
  };
}

interface PlaceSearchBoxProps {
  onSelect: (suggestion: Suggestion) => void;
  error?: string | null;
  isAutoFocused: boolean;
}

export function PlaceSearchBox({ onSelect, error, isAutoFocused }: PlaceSearchBoxProps) {
  const t = useMessages(messages);
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const { status, suggestions, attribution } = useSuggestions(text.trim());

  const [viewRef, scrollIntoView] = useScrollIntoView();
  useEffect(() => {
    if (text !== '') scrollIntoView();
  }, [text, status, suggestions.length, scrollIntoView]);

  // Enter chooses the only suggestion, once the search for the submitted text is complete.
  const isChosen = submittedText === text && status !== 'searching' && suggestions.length === 1;
  const selectFirst = useEffectEvent(() => suggestions[0] && onSelect(suggestions[0]));
  useEffect(() => {
    if (isChosen) selectFirst();
  }, [isChosen]);

  const statusMessage = {
    idle: t('searchHint'),
    tooLong: t('queryTooLong'),
    failed: t('searchUnavailable'),
    searching: t('searching'),
    complete:
      suggestions.length > 0 ? t('resultCount', { count: suggestions.length }) : t('noResults'),
  }[status];
  const liveRegionProps = useLiveRegion(status === 'idle' ? null : statusMessage);

  return (
    <View ref={viewRef} style={{ gap: spacing.sm }}>
      <TextField
        label={t('searchLabel')}
        placeholder={t('searchPlaceholder')}
        icon={Search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text)}
        autoFocus={isAutoFocused}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="search"
        error={text ? null : error}
        hint={
          <Text variant="caption" color={error ? 'danger' : 'textMuted'} {...liveRegionProps}>
            {statusMessage}
          </Text>
        }
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('suggestions')}>
          <ListGroup>
            {suggestions.map(({ value, icon, zoom, isRegion }) => (
              <ListRow
                key={`${value.label} ${value.address} ${value.lat} ${zoom}`}
                title={getPlaceLabel(value)}
                description={
                  joinDetails(isRegion && t('region'), getAddressDetail(value)) || undefined
                }
                icon={icon}
                trailing={null}
                onPress={() => onSelect({ value, icon, zoom })}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {suggestions.length > 0 && attribution !== undefined && (
        <Text variant="small" color="textMuted" align="right">
          {t('attribution', { attribution })}
        </Text>
      )}
    </View>
  );
}
