import { createId, selectEvents } from '@storytelling/client';
import {
  getYear,
  type MutationInput,
  type PlaceResult,
  type StoryEvent,
} from '@storytelling/domain';
import type { TreeEvent } from '@storytelling/domain/gedcom';
import { router } from 'expo-router';
import { useState } from 'react';
import { useLocale, useMessages } from '../../i18n';
import { routes, useAccount, useAction, useServices, useStory, useStoryId } from '../../shell';
import { createDateInput, readDateInput, useToast, type DateInput } from '../../ui';
import { getEventDescription, getEventTitle } from './event-text';
import { messages } from './messages';
import { resolvePlace } from './resolve-place';

/** For all lookups together. A place that has not been found by then stays in the description. */
const PLACE_SEARCH_TIMEOUT_MS = 10_000;

export interface EventChoice {
  isSelected: boolean;
  /** Only for an event that the tree leaves undated. */
  dateInput: DateInput;
}

export interface EventOffer extends EventChoice {
  event: TreeEvent;
  title: string;
  status: 'new' | 'similar' | 'imported';
}

function getOfferStatus(
  event: TreeEvent,
  storyEvents: readonly StoryEvent[],
  treeKeys: ReadonlySet<string | null>,
) {
  const { importKey, category, date } = event;
  if (storyEvents.some((other) => other.importKey === importKey)) return 'imported';
  // An event that someone typed, or imported from a tree that spells the names differently.
  const isSimilar = (other: StoryEvent) =>
    !treeKeys.has(other.importKey) &&
    other.category === category &&
    category !== 'other' &&
    date !== null &&
    getYear(other) === getYear({ date });
  return storyEvents.some(isSimilar) ? 'similar' : 'new';
}

export function useEventReview(events: readonly TreeEvent[]) {
  const t = useMessages(messages);
  const { locale, language } = useLocale();
  const { createPlaceSearch, scheduler } = useServices();
  const account = useAccount();
  const storyId = useStoryId();
  const showToast = useToast();
  const storyEvents = useStory(selectEvents);
  const [choices, setChoices] = useState<Record<string, Partial<EventChoice>>>({});

  const treeKeys = new Set(events.map(({ importKey }) => importKey));
  const offers = events.map((event): EventOffer => {
    const status = getOfferStatus(event, storyEvents, treeKeys);
    const isMilestone = event.category !== 'other' || event.kind === 'death';
    const {
      isSelected = status === 'new' && isMilestone && event.date !== null,
      dateInput = createDateInput(null, locale),
    } = choices[event.importKey] ?? {};
    const title = getEventTitle(t, event);
    return { event, title, status, dateInput, isSelected: isSelected && status !== 'imported' };
  });
  const selectedOffers = offers.filter(({ isSelected }) => isSelected);
  const readDate = ({ event, dateInput }: EventOffer) =>
    event.date === null ? readDateInput(dateInput, locale) : event;
  const undatedOffer = selectedOffers.find((offer) => readDate(offer).date === null);

  async function buildMutations(
    offer: EventOffer,
    searchPlaces: (query: string) => Promise<PlaceResult[]>,
  ): Promise<MutationInput[]> {
    const { event, title } = offer;
    const { date, datePrecision } = readDate(offer);
    if (date === null) return [];
    const place = await resolvePlace(event, searchPlaces);
    const placeId = createId();
    const description = getEventDescription(t, event, place?.isExact ?? false, locale);
    const { importKey, category } = event;
    const fields = {
      importKey,
      title,
      category,
      date,
      datePrecision,
      description,
      placeId: place && placeId,
    };
    const mutation: MutationInput = {
      entity: 'event',
      entityId: createId(),
      operation: 'create',
      fields,
    };
    return place
      ? [
          { entity: 'place', entityId: placeId, operation: 'create', fields: place.fields },
          mutation,
        ]
      : [mutation];
  }

  const save = useAction(async () => {
    if (undatedOffer) return;
    const placeSearch = createPlaceSearch(account.api);
    const controller = new AbortController();
    const cancelTimeout = scheduler.schedule(() => controller.abort(), PLACE_SEARCH_TIMEOUT_MS);
    const lookups = new Map<string, Promise<PlaceResult[]>>();
    const searchPlaces = (query: string) => {
      const lookup =
        lookups.get(query) ??
        placeSearch.searchPlaces({ query, language }, controller.signal).then(
          ({ results }) => results,
          () => [],
        );
      lookups.set(query, lookup);
      return lookup;
    };
    const mutations = await Promise.all(
      selectedOffers.map((offer) => buildMutations(offer, searchPlaces)),
    );
    cancelTimeout();
    await account.commit(storyId, { mutations: mutations.flat() });
    showToast({ message: t('added', { count: selectedOffers.length }) });
    router.dismissTo(routes.timeline(storyId));
  });

  return {
    offers,
    selectedCount: selectedOffers.length,
    save,
    error:
      save.isSubmitted && undatedOffer
        ? t('missingDate', { title: undatedOffer.title })
        : save.errorMessage,
    updateChoice: ({ importKey }: TreeEvent, changes: Partial<EventChoice>) =>
      setChoices((previous) => ({
        ...previous,
        [importKey]: { ...previous[importKey], ...changes },
      })),
  };
}
