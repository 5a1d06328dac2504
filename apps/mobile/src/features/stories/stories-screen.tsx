import { NetworkError, type AccountClient } from '@storytelling/client';
import { router, useIsFocused } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import {
  routes,
  useAccount,
  useOpenEditor,
  usePausableStore,
  useServices,
  useSynchronize,
  useSyncStatus,
} from '../../shell';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  MAX_PINNED_TEXT_SCALE,
  Row,
  Screen,
  spacing,
  useTheme,
} from '../../ui';
import { DraftBanner } from '../drafts';
import { TrialNotice } from '../subscription';
import { messages } from './messages';
import { StoryCard } from './story-card';
import { usePreloadedStory } from './use-preloaded-story';

function NotSavedEntry() {
  const t = useMessages(messages);
  const count = useStore(useAccount().unsavedItems, (items) => items.length);
  if (count === 0) return null;
  return (
    <Card tone="warning" isPadded={false}>
      <ListRow
        icon={TriangleAlert}
        title={t('notSaved')}
        description={t('notSavedCount', { count })}
        onPress={() => router.push(routes.notSaved)}
      />
    </Card>
  );
}

function UpdateBanner() {
  const t = useMessages(messages);
  const { isUpdateAvailable, activate } = useServices().instance;
  if (!useStore(isUpdateAvailable)) return null;
  return (
    <Banner
      tone="success"
      message={t('updateAvailable')}
      action={{ label: t('update'), onPress: activate }}
    />
  );
}

function FirstLoadState() {
  const { isOnline } = useSyncStatus();
  const synchronize = useSynchronize();
  return isOnline ? (
    <LoadingState cardCount={2} />
  ) : (
    <ErrorState error={new NetworkError()} onRetry={synchronize} />
  );
}

const StoryList = memo(function StoryList({ storyList }: Pick<AccountClient, 'storyList'>) {
  const t = useMessages(messages);
  const { isWide, isNarrow, textScale } = useTheme();
  const { width, height } = useWindowDimensions();
  // Two pinned buttons would cover a third of a phone in landscape.
  const isPortrait = height > width;
  const isTextLarge = textScale > MAX_PINNED_TEXT_SCALE;
  const wideCellWidth = isTextLarge ? '50%' : '33.33%';
  const cellWidth = isWide ? wideCellWidth : isPortrait ? '100%' : '50%';
  const openEditor = useOpenEditor();
  const { isLoaded, summaries } = useStore(storyList);
  usePreloadedStory(summaries[0]?.story.id);
  const isEmpty = isLoaded && summaries.length === 0;
  const joinButton = (
    <Button
      label={t('joinWithCode')}
      variant="secondary"
      style={isWide && !isEmpty && { alignSelf: 'flex-start' }}
      onPress={() => router.navigate(routes.join)}
    />
  );
  const isJoinInContent = (isWide ? isTextLarge : isNarrow) && !isEmpty;
  const buttons = (
    <>
      <Button label={t('newStory')} icon={Plus} onPress={() => openEditor(routes.newStory)} />
      {!isJoinInContent && joinButton}
    </>
  );

  return (
    <Screen
      title={t('title')}
      header="large"
      width="grid"
      actions={
        <Row gap="md">
          {isWide && !isEmpty && buttons}
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => router.navigate(routes.settings)}
          />
        </Row>
      }
      footer={!isWide && isPortrait && buttons}
    >
      <UpdateBanner />
      <NotSavedEntry />
      <DraftBanner />
      <TrialNotice />
      {isEmpty && (
        <EmptyState illustration="album" title={t('emptyTitle')} message={t('emptyMessage')}>
          {isWide && buttons}
        </EmptyState>
      )}
      {summaries.length > 0 ? (
        <View style={styles.grid}>
          {summaries.map((summary) => (
            <View key={summary.story.id} style={[styles.cell, { width: cellWidth }]}>
              <StoryCard summary={summary} />
            </View>
          ))}
        </View>
      ) : (
        !isLoaded && <FirstLoadState />
      )}
      {!isWide && !isPortrait && buttons}
      {isJoinInContent && joinButton}
      {isLoaded && (
        <Button
          label={t('importArchive')}
          icon={Archive}
          variant="text"
          isCompact
          style={{ alignSelf: isWide && !isEmpty ? 'flex-start' : 'center' }}
          onPress={() => openEditor(routes.importArchive)}
        />
      )}
    </Screen>
  );
});

export function StoriesScreen() {
  return <StoryList storyList={usePausableStore(useAccount().storyList, !useIsFocused())} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
});
