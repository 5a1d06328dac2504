import type { StoryView } from '@storytelling/client';
import { canAddContent } from '@storytelling/domain';
import { useIsFocused } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import { routes, useOpenEditor, useStory, useSyncStatus } from '../../shell';
import {
  Button,
  Chip,
  Column,
  getContentColumnStyle,
  MAX_PINNED_TEXT_SCALE,
  Row,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { EmptyTab } from '../memories';
import { LocationList } from './location-list';
import { groupByLocation } from './locations';
import { messages } from './messages';
import { StoryMap } from './story-map';

const selectTables = (view: StoryView) => view.tables;
const selectStory = (view: StoryView) => view.story;
const selectCanAdd = (view: StoryView) => canAddContent(view.actor);

function EmptyMap() {
  const t = useMessages(messages);
  const story = useStory(selectStory);
  const canAdd = useStory(selectCanAdd);
  const openEditor = useOpenEditor();
  return (
    <EmptyTab
      illustration="map"
      title={t('emptyTitle')}
      message={canAdd ? t('emptyMessage', { name: story.subjectName }) : t('emptyViewerMessage')}
    >
      {canAdd && (
        <Button
          label={t('addPlace')}
          icon={MapPin}
          onPress={() => openEditor(routes.newMemory(story.id, { type: 'place' }))}
        />
      )}
    </EmptyTab>
  );
}

/** A hidden tab keeps its last result, so that a change elsewhere costs it no work. */
function useLocations() {
  const tables = useStory(selectTables);
  const isFocused = useIsFocused();
  const [shownTables, setShownTables] = useState(tables);
  if (isFocused && tables !== shownTables) setShownTables(tables);
  const { place, memory, event } = shownTables;
  return useMemo(() => groupByLocation({ place, memory, event }), [place, memory, event]);
}

export function MapTab() {
  const t = useMessages(messages);
  const locations = useLocations();
  const { isOnline } = useSyncStatus();
  const { isNarrow } = useTheme();
  const [isListChosen, setIsListChosen] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  if (locations.length === 0) return <EmptyMap />;

  const isList = isListChosen || isUnavailable || !isOnline;
  return (
    <Column gap="sm" isFlexible>
      <Row isWrapping justify="space-between" style={[styles.toolbar, getContentColumnStyle()]}>
        {!isNarrow && <Text variant="label">{t('placeCount', { count: locations.length })}</Text>}
        {isOnline && (
          <Row role="group" aria-label={t('view')}>
            <Chip
              label={t('map')}
              icon={MapIcon}
              isSelected={!isList}
              onPress={() => {
                setIsListChosen(false);
                setIsUnavailable(false);
              }}
            />
            <Chip
              label={t('list')}
              icon={ListIcon}
              isSelected={isList}
              onPress={() => setIsListChosen(true)}
            />
          </Row>
        )}
        {(isUnavailable || !isOnline) && (
          <Text variant="caption" color="textMuted" maxScale={MAX_PINNED_TEXT_SCALE}>
            {t(isOnline ? 'unavailable' : 'offline')}
          </Text>
        )}
      </Row>
      {isList ? (
        <LocationList locations={locations} />
      ) : (
        <StoryMap locations={locations} onUnavailable={() => setIsUnavailable(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.xs },
});
